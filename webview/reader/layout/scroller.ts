import { createCollapsedRange } from '@/books/text/positions';
import type { TextPosition, TextRange } from '@/books/text/types';

import type { LocationReport, TurnStep } from '../protocol';
import type { SectionNavigator, SectionSource, ViewLayout } from '../types';
import { SectionStack } from './sectionStack';
import { addScrollEndListener, viewport } from './stage';
import type { ViewCache } from './viewCache';

const REPORT_INTERVAL_MS = 250;
/** Sections off screen are loaded after this delay, so that they do not postpone the visible ones. */
const PRELOAD_DELAY_MS = 200;
/** A turn scrolls by this fraction of the screen, so that the last line stays visible. */
const TURN_FRACTION = 0.9;

/** The vertical layout for both formats. */
export class Scroller implements SectionNavigator {
  private stack: SectionStack;
  /** The value of `getDistanceInSection` when `position` was determined. */
  private reportedDistance = 0;
  /** The distance from the line of `position` to the top of the screen, as a fraction of the section. */
  private anchorShift = 0;
  private isPositioning = true;
  private reportTimeout: number | undefined;
  private preloadTimeout: number | undefined;
  private readonly removeScrollEndListener = addScrollEndListener(() => this.handleScrollEnd());

  constructor(
    private readonly source: SectionSource,
    private readonly viewCache: ViewCache,
    layout: ViewLayout,
    public position: TextPosition,
    private readonly onLocationChange: (report: LocationReport) => void,
  ) {
    this.stack = new SectionStack(source, viewCache, layout);
    viewport.addEventListener('scroll', this.handleScroll);
  }

  get layout(): ViewLayout {
    return this.stack.layout;
  }

  goToPosition(position: TextPosition, cause: LocationReport['cause']): Promise<void> {
    this.position = position;
    this.anchorShift = 0;
    return this.showPosition(cause);
  }

  applyLayout(layout: ViewLayout): Promise<void> {
    this.reportScroll();
    this.stack.removeViewsExcept([]);
    this.stack = new SectionStack(this.source, this.viewCache, layout);
    return this.showPosition('layout');
  }

  async turnPage(step: TurnStep): Promise<void> {
    this.scrollBy(Math.round(step * this.layout.size.height * TURN_FRACTION));
    this.reportScroll();
  }

  scrollBy(distance: number): void {
    if (this.isStable()) this.stack.scrollToDistance(Math.round(this.stack.getScrollDistance()) + distance);
  }

  disposeNavigator(): void {
    this.reportScroll();
    this.isPositioning = true;
    clearTimeout(this.preloadTimeout);
    viewport.removeEventListener('scroll', this.handleScroll);
    this.removeScrollEndListener();
    this.stack.removeViewsExcept([]);
  }

  /** False while the scroll offset results from a jump or a resize, not from the user. */
  private isStable(): boolean {
    const { width, height } = this.layout.size;
    return !this.isPositioning && width === innerWidth && height === innerHeight;
  }

  private readonly handleScroll = (): void => {
    if (!this.hasScrolled()) return;
    this.scheduleReport();
    void this.stack.loadNearbySections().then(() => this.scheduleReport());
  };

  private handleScrollEnd(): void {
    if (!this.isStable()) return;
    this.stack.scrollToDistance(this.stack.getScrollDistance());
    this.reportScroll();
  }

  private async showPosition(cause: LocationReport['cause']): Promise<void> {
    const { stack } = this;
    const { sectionIndex } = this.position;
    this.isPositioning = true;
    clearTimeout(this.preloadTimeout);
    // Each pass replaces estimated heights with real ones, which may bring further sections on screen.
    const requiredIndexes = new Set([sectionIndex]);
    do {
      await stack.loadSections([...requiredIndexes]);
      const shift = this.anchorShift * stack.heights.getHeight(sectionIndex);
      stack.scrollToDistance(
        Math.round(this.getLineDistance() + Math.max(shift, -this.layout.size.height / 2)),
      );
      stack.listVisibleSections().forEach((index) => requiredIndexes.add(index));
    } while (requiredIndexes.size > stack.views.size);
    stack.centerHorizontally();
    this.isPositioning = false;
    this.reportLocation(this.findVisibleRange() ?? createCollapsedRange(this.position), cause);
    this.preloadTimeout = window.setTimeout(() => void stack.loadNearbySections(), PRELOAD_DELAY_MS);
  }

  private getLineDistance(): number {
    const { sectionIndex, offset } = this.position;
    const { heights, views } = this.stack;
    return heights.getTop(sectionIndex) + (views.get(sectionIndex)?.getLineTop(offset) ?? 0);
  }

  /** Unlike the scroll distance, this does not change when an earlier section gets its real height. */
  private getDistanceInSection(): number {
    return this.stack.getScrollDistance() - this.stack.heights.getTop(this.position.sectionIndex);
  }

  /** Returns null when no loaded section has content on screen. */
  private findVisibleRange(): TextRange | null {
    const { heights, views } = this.stack;
    const ranges = this.stack.listVisibleSections().flatMap((sectionIndex) => {
      const top = this.stack.getScrollDistance() - heights.getTop(sectionIndex);
      const offsets = views.get(sectionIndex)?.findOffsetsBetween(top, top + this.layout.size.height);
      return offsets ? { sectionIndex, ...offsets } : [];
    });
    const [first] = ranges;
    const last = ranges.at(-1);
    if (!first || !last) return null;
    return {
      start: { sectionIndex: first.sectionIndex, offset: first.start },
      end: { sectionIndex: last.sectionIndex, offset: last.end },
    };
  }

  private scheduleReport(): void {
    this.reportTimeout ??= window.setTimeout(() => {
      // The report consumes an offset whose scroll event may still be pending, and that event is then ignored.
      this.handleScroll();
      this.reportScroll();
    }, REPORT_INTERVAL_MS);
  }

  private reportScroll(): void {
    clearTimeout(this.reportTimeout);
    this.reportTimeout = undefined;
    const visibleRange = this.hasScrolled() && this.findVisibleRange();
    if (!visibleRange) return;
    this.position = visibleRange.start;
    const sectionHeight = this.stack.heights.getHeight(this.position.sectionIndex);
    this.anchorShift = (this.stack.getScrollDistance() - this.getLineDistance()) / sectionHeight;
    this.reportLocation(visibleRange, 'turn');
  }

  private hasScrolled(): boolean {
    return this.isStable() && Math.abs(this.getDistanceInSection() - this.reportedDistance) >= 1;
  }

  private reportLocation(visibleRange: TextRange, cause: LocationReport['cause']): void {
    this.reportedDistance = this.getDistanceInSection();
    const isAtEnd = this.stack.getScrollDistance() >= this.stack.getMaxScrollDistance() - 1;
    this.onLocationChange({ position: this.position, visibleRange, isAtEnd, cause });
  }
}
