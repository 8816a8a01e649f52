import { clampNumber } from '@/utils/numbers';

import type { SectionShape, SectionSource, SectionView, ViewLayout } from '../types';
import { fitPage } from './fixedPages';
import { SectionHeights } from './sectionHeights';
import { hideView, resizeStage, setReadingOrder, showView, viewport } from './stage';
import type { ViewCache } from './viewCache';

/** Browsers limit the height of an element, so the stage covers only this much of a long book. */
const MAX_STAGE_HEIGHT_PX = 1_000_000;
const PAGE_GAP_PX = 8;
/** Sections within this many screens of the visible one are loaded. */
const PRELOAD_SCREEN_COUNT = 1;
const AVERAGE_CHARACTER_WIDTH_EM = 0.6;

function estimateHeight(shape: SectionShape, layout: ViewLayout): number {
  if (shape.type === 'fixed')
    return fitPage({ width: shape.aspectRatio, height: 1 }, layout).height + PAGE_GAP_PX;
  const { fontSize, lineSpacing } = layout.settings;
  const lineCount = (shape.characterCount * fontSize * AVERAGE_CHARACTER_WIDTH_EM) / layout.size.width;
  return Math.round(Math.max((lineCount * fontSize * lineSpacing) / 100, layout.size.height / 2));
}

/**
 * A virtual list of all sections for one layout. Only the sections near the screen have a view.
 *
 * When a section above the screen gets its real height, `origin` absorbs the difference. Adjusting
 * `scrollTop` instead would interrupt momentum scrolling in WebKit.
 */
export class SectionStack {
  readonly heights: SectionHeights;
  readonly views = new Map<number, SectionView>();
  /** The distance from the start of the book to the top of the stage. */
  private origin = 0;
  private requestedIndexes: readonly number[] = [];
  private readonly width: number;

  constructor(
    private readonly source: SectionSource,
    private readonly viewCache: ViewCache,
    readonly layout: ViewLayout,
  ) {
    const shapes = Array.from({ length: source.sectionCount }, (_, index) => source.getSectionShape(index));
    this.heights = new SectionHeights(shapes.map((shape) => estimateHeight(shape, layout)));
    const zoom = shapes.some(({ type }) => type === 'fixed') ? Math.max(layout.settings.zoom, 100) : 100;
    this.width = Math.round((layout.size.width * zoom) / 100);
  }

  getScrollDistance(): number {
    return this.origin + viewport.scrollTop;
  }

  getMaxScrollDistance(): number {
    return Math.max(this.heights.getTotalHeight() - this.layout.size.height, 0);
  }

  /** Scrolls, and moves the stage along the book when too little of it remains on either side. */
  scrollToDistance(requestedDistance: number): void {
    const distance = clampNumber(requestedDistance, 0, this.getMaxScrollDistance());
    const centeredOrigin = Math.max(Math.round(distance - MAX_STAGE_HEIGHT_PX / 2), 0);
    const tolerance = centeredOrigin === 0 ? 0 : MAX_STAGE_HEIGHT_PX / 4;
    if (Math.abs(this.origin - centeredOrigin) > tolerance) {
      this.origin = centeredOrigin;
      this.positionViews();
    }
    if (this.getScrollDistance() !== distance) viewport.scrollTop = distance - this.origin;
  }

  centerHorizontally(): void {
    viewport.scrollLeft = (this.width - this.layout.size.width) / 2;
  }

  listVisibleSections(marginScreenCount = 0): number[] {
    const top = this.getScrollDistance();
    const { height } = this.layout.size;
    const margin = marginScreenCount * height;
    return this.heights.listSectionsBetween(top - margin, top + height + margin);
  }

  /** Loads the sections near the screen, the visible ones first, and disposes all others. */
  async loadNearbySections(): Promise<void> {
    const indexes = [...this.listVisibleSections(), ...this.listVisibleSections(PRELOAD_SCREEN_COUNT)];
    if (indexes.every((index) => this.requestedIndexes.includes(index))) return;
    await this.loadSections(indexes);
    // Sections that are shorter than their estimate bring further ones into range.
    if (this.requestedIndexes === indexes) await this.loadNearbySections();
  }

  /** Makes `sectionIndexes` the only sections with a view. */
  async loadSections(sectionIndexes: readonly number[]): Promise<void> {
    this.removeViewsExcept(sectionIndexes);
    this.viewCache.retainViews(sectionIndexes);
    const loads = sectionIndexes.map(async (index) => {
      const view = await this.viewCache.loadView(index, this.layout);
      if (this.requestedIndexes.includes(index) && this.viewCache.findReadyView(index, this.layout) === view)
        this.addView(index, view);
    });
    await Promise.all(loads);
  }

  removeViewsExcept(sectionIndexes: readonly number[]): void {
    this.requestedIndexes = sectionIndexes;
    for (const [index, view] of this.views) {
      if (sectionIndexes.includes(index)) continue;
      hideView(view);
      this.views.delete(index);
    }
  }

  private addView(sectionIndex: number, view: SectionView): void {
    if (this.views.has(sectionIndex)) return;
    const anchorIndex = this.listVisibleSections().find((index) => this.views.has(index));
    const isAboveScreen =
      sectionIndex < (anchorIndex ?? this.heights.findSectionIndex(this.getScrollDistance()));
    const gap = this.source.getSectionShape(sectionIndex).type === 'fixed' ? PAGE_GAP_PX : 0;
    const heightChange = this.heights.setHeight(sectionIndex, view.size.height + gap);
    if (isAboveScreen) this.origin += heightChange;
    this.views.set(sectionIndex, view);
    this.positionViews();
  }

  private positionViews(): void {
    const height = Math.min(this.heights.getTotalHeight() - this.origin, MAX_STAGE_HEIGHT_PX);
    resizeStage({ width: this.width, height }, this.layout);
    const entries = [...this.views].sort(([first], [second]) => first - second);
    for (const [index, view] of entries)
      showView(
        view,
        Math.floor((this.width - view.size.width) / 2),
        this.heights.getTop(index) - this.origin,
      );
    setReadingOrder(entries.map(([, view]) => view));
  }
}
