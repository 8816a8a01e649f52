import type { TextPosition } from '@/books/text/types';
import { getItemAt } from '@/utils/arrays';

import type { LocationReport, TurnStep } from '../protocol';
import type { SectionNavigator, SectionSource, SectionView, ViewLayout } from '../types';
import { animateValue, waitForPaint } from './animation';
import { SpreadLoader, type Spread } from './spreadLoader';
import { hideView, resizeStage, setReadingOrder, viewport } from './stage';
import type { ViewCache } from './viewCache';

/** The rest of the section and its neighbors are laid out after this delay, not before the visible page. */
const PRELOAD_DELAY_MS = 200;
/** The fraction of a drag that is shown when there is no page in that direction. */
const EDGE_DRAG_FACTOR = 0.25;

interface Page extends Spread {
  readonly pageIndex: number;
}

function getPageCount({ views }: Spread): number {
  return getItemAt(views, 0).pageCount;
}

function hasPageInSpread(page: Page, step: TurnStep): boolean {
  return page.pageIndex + step >= 0 && page.pageIndex + step < getPageCount(page);
}

function getAdjacentIndex({ firstIndex, lastIndex }: Spread, step: TurnStep): number {
  return step === 1 ? lastIndex + 1 : firstIndex - 1;
}

/** The paged layout for both formats. */
export class Paginator implements SectionNavigator {
  private spreads: SpreadLoader;
  private currentPage: Page | null = null;
  /** The adjacent spread that the current drag has exposed. */
  private exposedViews: SectionView[] = [];
  private preloadTimeout: number | undefined;

  constructor(
    private readonly source: SectionSource,
    private readonly viewCache: ViewCache,
    layout: ViewLayout,
    public position: TextPosition,
    private readonly onLocationChange: (report: LocationReport) => void,
  ) {
    this.spreads = new SpreadLoader(source, viewCache, layout);
  }

  get layout(): ViewLayout {
    return this.spreads.layout;
  }

  /** Returns the turn that moves to the page on `side` of the current one. */
  getStepToward(side: 'left' | 'right'): TurnStep {
    return (side === 'right') === (this.source.direction === 'ltr') ? 1 : -1;
  }

  async goToPosition(position: TextPosition, cause: LocationReport['cause']): Promise<void> {
    const spread = await this.spreads.loadSpread(position.sectionIndex, position.offset);
    const view = getItemAt(spread.views, position.sectionIndex - spread.firstIndex);
    const page = { ...spread, pageIndex: view.findPageIndex?.(position.offset) ?? 0 };
    this.displayPage(page);
    this.position = position;
    if (cause === 'layout') void this.reportAfterPaint(page, cause);
    else this.reportPage(page, cause);
    const { width, height } = this.spreads.getStageSize(spread.views);
    if (width > this.layout.size.width || height > this.layout.size.height)
      viewport.scrollTo((width - this.layout.size.width) / 2, view.getLineTop(position.offset));
  }

  applyLayout(layout: ViewLayout): Promise<void> {
    this.spreads = new SpreadLoader(this.source, this.viewCache, layout);
    return this.goToPosition(this.position, 'layout');
  }

  async turnPage(step: TurnStep): Promise<void> {
    const page = this.currentPage;
    if (!page) return;
    // Completes a partial layout.
    await this.spreads.loadSpread(page.firstIndex);
    if (hasPageInSpread(page, step)) return this.turnToPage({ ...page, pageIndex: page.pageIndex + step });
    if (!this.hasAdjacentSpread(page, step)) return this.showDrag(0);
    const spread = await this.spreads.loadSpread(getAdjacentIndex(page, step));
    viewport.scrollTop = 0;
    await this.turnToPage({ ...spread, pageIndex: step === 1 ? 0 : getPageCount(spread) - 1 });
  }

  /** Moves the page by `dragOffset` pixels and exposes the adjacent page. */
  showDrag(dragOffset: number): void {
    const page = this.currentPage;
    if (!page) return;
    const step = this.getDragStep(dragOffset);
    const staysInSpread = dragOffset === 0 || hasPageInSpread(page, step);
    this.exposedViews.forEach(hideView);
    this.exposedViews = staysInSpread ? [] : this.spreads.findReadyViews(getAdjacentIndex(page, step));

    const dragFactor = this.exposedViews.length > 0 ? 1 : EDGE_DRAG_FACTOR;
    for (const view of page.views) view.showPage?.(page.pageIndex, staysInSpread ? dragOffset : 0);
    this.spreads.showViews(page.views, staysInSpread ? 0 : dragOffset * dragFactor);
    for (const view of this.exposedViews) view.showPage?.(step === 1 ? 0 : view.pageCount - 1, 0);
    this.spreads.showViews(this.exposedViews, dragOffset - Math.sign(dragOffset) * this.layout.size.width);
  }

  /** Animates from `dragOffset` to the adjacent page when `turnsPage`, and back otherwise. */
  async finishDrag(dragOffset: number, turnsPage: boolean): Promise<void> {
    const endOffset = turnsPage ? Math.sign(dragOffset) * this.layout.size.width : 0;
    await animateValue(dragOffset, endOffset, (offset) => this.showDrag(offset));
    if (turnsPage) await this.turnPage(this.getDragStep(dragOffset));
    else this.showDrag(0);
  }

  disposeNavigator(): void {
    clearTimeout(this.preloadTimeout);
    this.currentPage?.views.forEach(hideView);
    this.currentPage = null;
  }

  private getDragStep(dragOffset: number): TurnStep {
    return this.getStepToward(dragOffset < 0 ? 'right' : 'left');
  }

  private hasAdjacentSpread(page: Page, step: TurnStep): boolean {
    return this.spreads.listSectionIndexes(getAdjacentIndex(page, step)).length > 0;
  }

  private turnToPage(page: Page): Promise<void> {
    this.displayPage(page);
    return this.reportAfterPaint(page, 'turn');
  }

  private displayPage(page: Page): void {
    if (this.currentPage?.views !== page.views) this.enterSpread(page);
    this.currentPage = page;
    this.showDrag(0);
  }

  /** Measuring the text of the page and calling the app would delay the frame that shows it. */
  private async reportAfterPaint(page: Page, cause: LocationReport['cause']): Promise<void> {
    await waitForPaint();
    if (this.currentPage === page) this.reportPage(page, cause);
  }

  private reportPage(page: Page, cause: LocationReport['cause']): void {
    const { views, firstIndex, lastIndex, pageIndex } = page;
    const start = { sectionIndex: firstIndex, offset: getItemAt(views, 0).getPageOffsets(pageIndex).start };
    const lastView = getItemAt(views, views.length - 1);
    if (cause === 'turn')
      this.position = { ...start, offset: views[0]?.getReadingOffset?.(start.offset) ?? start.offset };
    this.onLocationChange({
      position: this.position,
      visibleRange: {
        start,
        end: { sectionIndex: lastIndex, offset: lastView.getPageOffsets(pageIndex).end },
      },
      isAtEnd: !hasPageInSpread(page, 1) && !this.hasAdjacentSpread(page, 1),
      cause,
    });
  }

  private enterSpread(spread: Spread): void {
    this.currentPage?.views.forEach(hideView);
    resizeStage(this.spreads.getStageSize(spread.views), this.layout);
    setReadingOrder(spread.views);
    getItemAt(spread.views, 0).onPageRequest = (pageIndex) => {
      if (this.currentPage?.views === spread.views) void this.turnToPage({ ...spread, pageIndex });
    };
    this.preloadNeighbors(spread);
  }

  private async completeLayout(sectionIndex: number): Promise<void> {
    await this.spreads.loadSpread(sectionIndex);
    this.showDrag(0);
  }

  private preloadNeighbors({ firstIndex, lastIndex, views }: Spread): void {
    const neighborIndexes = [lastIndex + 1, firstIndex - 1].flatMap((index) =>
      this.spreads.listSectionIndexes(index),
    );
    this.viewCache.retainViews([firstIndex, lastIndex, ...neighborIndexes]);
    clearTimeout(this.preloadTimeout);
    this.preloadTimeout = window.setTimeout(() => {
      if (views.some(({ isPartial }) => isPartial)) void this.completeLayout(firstIndex);
      for (const index of neighborIndexes) void this.spreads.loadSpread(index);
    }, PRELOAD_DELAY_MS);
  }
}
