import type { TextPosition } from '@/books/text/types';
import { logError } from '@/utils/logging';
import { clampNumber } from '@/utils/numbers';

import type { LocationReport, TurnStep } from '../protocol';
import type { SectionSource, SectionView, ViewLayout } from '../types';
import { animateValue } from './animation';
import { ViewCache } from './viewCache';

/** Adjacent sections are laid out after this delay, so that they do not postpone the visible page. */
const PRELOAD_DELAY_MS = 120;
/** The fraction of a drag that is shown when there is no page in that direction. */
const EDGE_DRAG_FACTOR = 0.25;

interface Page {
  view: SectionView;
  sectionIndex: number;
  pageIndex: number;
}

function positionView({ element }: SectionView, isVisible: boolean, translateX = 0): void {
  element.style.visibility = isVisible ? 'visible' : '';
  element.style.transform = translateX === 0 ? '' : `translateX(${translateX}px)`;
}

/** The paged layout for both formats. The caller must not run two asynchronous methods concurrently. */
export class Paginator {
  private readonly views: ViewCache;
  private currentPage: Page | null = null;
  /** The adjacent section that the current drag has exposed. */
  private exposedView: SectionView | undefined;
  private preloadTimeout: number | undefined;

  constructor(
    private readonly source: SectionSource,
    public layout: ViewLayout,
    /** Changed only by a turn or a jump, so that repeated relayouts cannot drift. */
    private position: TextPosition,
    private readonly onLocationChange: (report: LocationReport) => void,
  ) {
    this.views = new ViewCache(source);
  }

  /** Returns the turn that moves to the page on `side` of the current one. */
  getStepToward(side: 'left' | 'right'): TurnStep {
    return (side === 'right') === (this.source.direction === 'ltr') ? 1 : -1;
  }

  async goToPosition(position: TextPosition, cause: LocationReport['cause']): Promise<void> {
    const sectionIndex = clampNumber(position.sectionIndex, 0, this.source.sectionCount - 1);
    const view = await this.loadView(sectionIndex);
    this.displayPage(
      { view, sectionIndex, pageIndex: view.findPageIndex?.(position.offset) ?? 0 },
      cause,
      position.offset,
    );
  }

  applyLayout(layout: ViewLayout): Promise<void> {
    this.layout = layout;
    return this.goToPosition(this.position, 'layout');
  }

  async turnPage(step: TurnStep): Promise<void> {
    const page = this.currentPage;
    if (!page) return;
    if (this.hasPageInSection(page, step))
      return this.displayPage({ ...page, pageIndex: page.pageIndex + step }, 'turn');
    const sectionIndex = page.sectionIndex + step;
    if (!this.hasSection(sectionIndex)) return this.showDrag(0);
    const view = await this.loadView(sectionIndex);
    this.displayPage({ view, sectionIndex, pageIndex: step === 1 ? 0 : view.pageCount - 1 }, 'turn');
  }

  /** Moves the page by `dragOffset` pixels and exposes the adjacent page. */
  showDrag(dragOffset: number): void {
    const page = this.currentPage;
    if (!page) return;
    const step = this.getDragStep(dragOffset);
    const staysInSection = dragOffset === 0 || this.hasPageInSection(page, step);
    if (this.exposedView) positionView(this.exposedView, false);
    this.exposedView = staysInSection
      ? undefined
      : this.views.findReadyView(page.sectionIndex + step, this.layout);

    page.view.showPage?.(page.pageIndex, staysInSection ? dragOffset : 0);
    positionView(
      page.view,
      true,
      staysInSection ? 0 : dragOffset * (this.exposedView ? 1 : EDGE_DRAG_FACTOR),
    );
    if (this.exposedView) {
      this.exposedView.showPage?.(step === 1 ? 0 : this.exposedView.pageCount - 1, 0);
      positionView(this.exposedView, true, dragOffset - Math.sign(dragOffset) * this.layout.size.width);
    }
  }

  /** Animates from `dragOffset` to the adjacent page when `turnsPage`, and back otherwise. */
  async finishDrag(dragOffset: number, turnsPage: boolean): Promise<void> {
    const endOffset = turnsPage ? Math.sign(dragOffset) * this.layout.size.width : 0;
    await animateValue(dragOffset, endOffset, (offset) => this.showDrag(offset));
    if (turnsPage) await this.turnPage(this.getDragStep(dragOffset));
    else this.showDrag(0);
  }

  disposePaginator(): void {
    clearTimeout(this.preloadTimeout);
    this.currentPage = null;
    this.views.retainViews([]);
    this.source.disposeSource();
  }

  private getDragStep(dragOffset: number): TurnStep {
    return this.getStepToward(dragOffset < 0 ? 'right' : 'left');
  }

  private hasSection(sectionIndex: number): boolean {
    return sectionIndex >= 0 && sectionIndex < this.source.sectionCount;
  }

  private hasPageInSection({ view, pageIndex }: Page, step: TurnStep): boolean {
    return pageIndex + step >= 0 && pageIndex + step < view.pageCount;
  }

  private loadView(sectionIndex: number): Promise<SectionView> {
    return this.views.loadView(sectionIndex, this.layout);
  }

  private displayPage(page: Page, cause: LocationReport['cause'], anchorOffset?: number): void {
    const { view, sectionIndex, pageIndex } = page;
    const previousView = this.currentPage?.view;
    if (previousView && previousView !== view) positionView(previousView, false);
    this.currentPage = page;
    this.showDrag(0);

    const { start, end } = view.getVisibleOffsets(pageIndex);
    this.position = { sectionIndex, offset: anchorOffset ?? start };
    this.onLocationChange({
      position: this.position,
      visibleRange: { start: { sectionIndex, offset: start }, end: { sectionIndex, offset: end } },
      isAtEnd: !this.hasPageInSection(page, 1) && !this.hasSection(sectionIndex + 1),
      cause,
    });
    if (previousView !== view || cause === 'layout') this.preloadNeighbors(sectionIndex);
  }

  private preloadNeighbors(sectionIndex: number): void {
    const neighborIndexes = [sectionIndex + 1, sectionIndex - 1].filter((index) => this.hasSection(index));
    this.views.retainViews([sectionIndex, ...neighborIndexes]);
    clearTimeout(this.preloadTimeout);
    this.preloadTimeout = window.setTimeout(() => {
      for (const index of neighborIndexes)
        this.loadView(index).catch((error: unknown) => logError(`loadView(${index})`, error));
    }, PRELOAD_DELAY_MS);
  }
}
