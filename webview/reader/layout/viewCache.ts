import type { SectionSource, SectionView, ViewLayout } from '../types';

interface CacheEntry {
  layout: ViewLayout;
  promise: Promise<SectionView>;
  /** Set once `promise` has resolved. */
  view?: SectionView;
}

/** Holds the views near the reading position and lays each one out again when the layout has changed. */
export class ViewCache {
  private readonly entries = new Map<number, CacheEntry>();

  constructor(private readonly source: SectionSource) {}

  loadView(sectionIndex: number, layout: ViewLayout): Promise<SectionView> {
    const previousEntry = this.entries.get(sectionIndex);
    if (previousEntry?.layout === layout) return previousEntry.promise;
    const promise = (previousEntry?.promise ?? this.source.createView(sectionIndex)).then(async (view) => {
      await view.applyLayout(layout);
      entry.view = view;
      return view;
    });
    const entry: CacheEntry = { layout, promise };
    this.entries.set(sectionIndex, entry);
    // A failed entry is removed so that the next request retries.
    promise.catch(() => this.entries.get(sectionIndex) === entry && this.entries.delete(sectionIndex));
    return promise;
  }

  findReadyView(sectionIndex: number, layout: ViewLayout): SectionView | undefined {
    const entry = this.entries.get(sectionIndex);
    return entry?.layout === layout ? entry.view : undefined;
  }

  /** Disposes every view whose section is not in `sectionIndexes`. */
  retainViews(sectionIndexes: readonly number[]): void {
    for (const [sectionIndex, { promise }] of this.entries) {
      if (sectionIndexes.includes(sectionIndex)) continue;
      this.entries.delete(sectionIndex);
      promise.then((view) => view.disposeView()).catch(() => undefined);
    }
  }
}
