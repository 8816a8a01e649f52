import { sumBy } from '@/utils/arrays';

import type { SectionSource, SectionView, Size, ViewLayout } from '../types';
import { findSpreadStarts, hasTwoPages } from './fixedPages';
import { showView } from './stage';
import type { ViewCache } from './viewCache';

/** What one screen of the paged layout shows: one section, or two facing fixed-size pages. */
export interface Spread {
  readonly firstIndex: number;
  readonly lastIndex: number;
  /** In reading order. */
  readonly views: readonly SectionView[];
}

/** Groups the sections into spreads for one layout, and loads and positions their views. */
export class SpreadLoader {
  private readonly spreadStarts: ReadonlySet<number>;
  private readonly halfLayout: ViewLayout;

  constructor(
    private readonly source: SectionSource,
    private readonly viewCache: ViewCache,
    readonly layout: ViewLayout,
  ) {
    this.spreadStarts = hasTwoPages(layout) ? findSpreadStarts(source) : new Set();
    this.halfLayout = { ...layout, size: { ...layout.size, width: Math.floor(layout.size.width / 2) } };
  }

  /** Returns the sections of the spread that contains `sectionIndex`, or none when it is outside the book. */
  listSectionIndexes(sectionIndex: number): number[] {
    if (sectionIndex < 0 || sectionIndex >= this.source.sectionCount) return [];
    if (this.spreadStarts.has(sectionIndex)) return [sectionIndex, sectionIndex + 1];
    return this.spreadStarts.has(sectionIndex - 1) ? [sectionIndex - 1, sectionIndex] : [sectionIndex];
  }

  /** `requiredOffset` allows a partial layout, as in `SectionView.applyLayout`. */
  async loadSpread(sectionIndex: number, requiredOffset?: number): Promise<Spread> {
    const indexes = this.listSectionIndexes(sectionIndex);
    const layout = this.getViewLayout(indexes);
    const views = await Promise.all(
      indexes.map((index) => this.viewCache.loadView(index, layout, requiredOffset)),
    );
    return { firstIndex: Math.min(...indexes), lastIndex: Math.max(...indexes), views };
  }

  /** Returns the views of a spread if all of them are laid out, and an empty array otherwise. */
  findReadyViews(sectionIndex: number): SectionView[] {
    const indexes = this.listSectionIndexes(sectionIndex);
    const layout = this.getViewLayout(indexes);
    const views = indexes.flatMap((index) => this.viewCache.findReadyView(index, layout) ?? []);
    return views.length === indexes.length ? views : [];
  }

  /** Returns the size of the window, extended to contain zoomed `views`. */
  getStageSize(views: readonly SectionView[]): Size {
    const { width, height } = this.layout.size;
    return {
      width: Math.max(width, getTotalWidth(views)),
      height: Math.max(height, ...views.map(({ size }) => size.height)),
    };
  }

  /** Centers `views` side by side, shifted horizontally by `dragOffset`. */
  showViews(views: readonly SectionView[], dragOffset: number): void {
    const { width, height } = this.getStageSize(views);
    let left = Math.floor((width - getTotalWidth(views)) / 2) + dragOffset;
    for (const view of this.source.direction === 'ltr' ? views : [...views].reverse()) {
      showView(view, left, Math.floor((height - view.size.height) / 2));
      left += view.size.width;
    }
  }

  private getViewLayout(sectionIndexes: readonly number[]): ViewLayout {
    return sectionIndexes.length === 2 ? this.halfLayout : this.layout;
  }
}

function getTotalWidth(views: readonly SectionView[]): number {
  return sumBy(views, ({ size }) => size.width);
}
