import { logError } from '@/utils/logging';

import type { SectionSource, SectionView, ViewLayout } from '../types';
import { FailedView } from './failedView';

interface CacheEntry {
  layout: ViewLayout;
  promise: Promise<SectionView>;
  /** Set once `promise` has resolved. */
  view?: SectionView;
}

/** Holds the views near the reading position and lays each one out again when the layout has changed. */
export class ViewCache {
  private readonly entries = new Map<number, CacheEntry>();

  constructor(
    private readonly source: SectionSource,
    private readonly onRetry: () => void,
  ) {}

  /** Never rejects: a section that cannot be loaded gets a `FailedView`. */
  loadView(sectionIndex: number, layout: ViewLayout): Promise<SectionView> {
    const previousEntry = this.entries.get(sectionIndex);
    if (previousEntry?.layout === layout) return previousEntry.promise;
    const entry: CacheEntry = {
      layout,
      promise: this.layOutView(sectionIndex, layout, previousEntry).then((view) => (entry.view = view)),
    };
    this.entries.set(sectionIndex, entry);
    return entry.promise;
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

  private async layOutView(sectionIndex: number, layout: ViewLayout, previousEntry: CacheEntry | undefined) {
    let view: SectionView | undefined;
    try {
      view = await (previousEntry?.promise ?? this.source.createView(sectionIndex));
      await view.applyLayout(layout);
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
