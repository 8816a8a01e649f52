import { logError } from '@/utils/logging';

import type { SectionSource, SectionView, ViewLayout } from '../types';
import { FailedView } from './failedView';

interface CacheEntry {
  layout: ViewLayout;
  /** Set when the layout was allowed to be partial. */
  requiredOffset?: number;
  promise: Promise<SectionView>;
  /** Set once `promise` has resolved. */
  view?: SectionView;
}

function isComplete({ requiredOffset, view }: CacheEntry): boolean {
  return view ? !view.isPartial : requiredOffset === undefined;
}

function getSpareKey(sectionIndex: number, layout: ViewLayout): string {
  return JSON.stringify([sectionIndex, layout]);
}

/** Holds the views near the reading position and lays each one out again when the layout has changed. */
export class ViewCache {
  private readonly entries = new Map<number, CacheEntry>();
  /** Hidden views in layouts that are likely to be requested next. */
  private readonly spareViews = new Map<string, Promise<SectionView>>();

  constructor(
    private readonly source: SectionSource,
    private readonly onRetry: () => void,
  ) {}

  /** Never rejects: a section that cannot be loaded gets a `FailedView`. */
  loadView(sectionIndex: number, layout: ViewLayout, requiredOffset?: number): Promise<SectionView> {
    const previousEntry = this.entries.get(sectionIndex);
    if (previousEntry?.layout === layout && isComplete(previousEntry)) return previousEntry.promise;
    const promise =
      this.swapWithSpareView(sectionIndex, layout) ??
      this.layOutView(sectionIndex, layout, previousEntry, requiredOffset);
    const entry: CacheEntry = {
      layout,
      requiredOffset,
      promise: promise.then((view) => (entry.view = view)),
    };
    this.entries.set(sectionIndex, entry);
    return entry.promise;
  }

  /** Lays out a spare view of the section in each of `layouts`, and disposes all other spare views. */
  setSpareLayouts(sectionIndex: number, layouts: readonly ViewLayout[]): void {
    this.disposeSpareViews(layouts.map((layout) => getSpareKey(sectionIndex, layout)));
    for (const layout of layouts) {
      const key = getSpareKey(sectionIndex, layout);
      if (!this.spareViews.has(key)) this.spareViews.set(key, this.layOutView(sectionIndex, layout));
    }
  }

  disposeSpareViews(retainedKeys: readonly string[] = []): void {
    for (const [key, promise] of this.spareViews) {
      if (retainedKeys.includes(key)) continue;
      this.spareViews.delete(key);
      void promise.then((view) => view.disposeView());
    }
  }

  findReadyView(sectionIndex: number, layout: ViewLayout): SectionView | undefined {
    const entry = this.entries.get(sectionIndex);
    return entry?.layout === layout ? entry.view : undefined;
  }

  /** Disposes every view whose section is not in `sectionIndexes`. */
  retainViews(sectionIndexes: readonly number[]): void {
    for (const [sectionIndex, entry] of this.entries) {
      if (!sectionIndexes.includes(sectionIndex)) this.disposeEntry(sectionIndex, entry);
    }
  }

  disposeFailedViews(): void {
    for (const [sectionIndex, entry] of this.entries) {
      if (entry.view instanceof FailedView) this.disposeEntry(sectionIndex, entry);
    }
  }

  private disposeEntry(sectionIndex: number, { promise }: CacheEntry): void {
    this.entries.delete(sectionIndex);
    void promise.then((view) => view.disposeView());
  }

  /** Returns the spare view for `layout`, if any. The view that it replaces becomes a spare view. */
  private swapWithSpareView(sectionIndex: number, layout: ViewLayout): Promise<SectionView> | undefined {
    const entry = this.entries.get(sectionIndex);
    const key = getSpareKey(sectionIndex, layout);
    const spareView = this.spareViews.get(key);
    if (!spareView) return undefined;
    this.spareViews.delete(key);
    if (entry) this.spareViews.set(getSpareKey(sectionIndex, entry.layout), entry.promise);
    return spareView;
  }

  private async layOutView(
    sectionIndex: number,
    layout: ViewLayout,
    previousEntry?: CacheEntry,
    requiredOffset?: number,
  ) {
    let view: SectionView | undefined;
    try {
      view = await (previousEntry?.promise ?? this.source.createView(sectionIndex));
      await view.applyLayout(layout, requiredOffset);
    } catch (error) {
      // Closing a book rejects the loads that are still in progress.
      if (this.entries.has(sectionIndex)) logError(`loadView(${sectionIndex})`, error);
      view?.disposeView();
      view = new FailedView(this.onRetry);
      await view.applyLayout(layout);
    }
    return view;
  }
}
