import { getPageCount, getPageIndex, type BookManifest } from '@/books/manifest';
import type { LocationReport } from '@/webview/reader/protocol';

/** A page that is left sooner was not read. A PDF page can be a slide or a comic page with few words. */
const MIN_PAGE_DURATIONS_MS = { epub: 10_000, pdf: 4000 };

/** Counts the pages that are read during one opening of a book. Each page counts at most once. */
export class PageCounter {
  private readonly countedIndexes = new Set<number>();
  private report: LocationReport | null = null;
  private pageEnteredAt = 0;

  constructor(private readonly manifest: BookManifest) {}

  /** Returns the number of pages that the move to `report` has finished. */
  countMove(report: LocationReport): number {
    const pageIndex = getPageIndex(this.manifest, report.position);
    const pageCount = report.cause === 'turn' ? this.countPagesBefore(pageIndex) : 0;
    const isSamePage =
      this.report !== null && pageIndex === getPageIndex(this.manifest, this.report.position);
    if (!isSamePage) this.pageEnteredAt = performance.now();
    this.report = report;
    return pageCount;
  }

  /** No turn leaves the last screen of a book, so its pages are counted when the user leaves the reader. */
  countFinalPages(): number {
    return this.report?.isAtEnd ? this.countPagesBefore(getPageCount(this.manifest)) : 0;
  }

  private countPagesBefore(endIndex: number): number {
    if (!this.report) return 0;
    const { manifest, countedIndexes } = this;
    const firstIndex = getPageIndex(manifest, this.report.position);
    const lastVisibleIndex = getPageIndex(manifest, this.report.visibleRange.end);
    const elapsedMs = performance.now() - this.pageEnteredAt;
    const maxPageCount = Math.floor(elapsedMs / MIN_PAGE_DURATIONS_MS[manifest.format]);
    const limitIndex = Math.min(endIndex, lastVisibleIndex + 1, firstIndex + maxPageCount);
    const previousCount = countedIndexes.size;
    for (let index = firstIndex; index < limitIndex; index++) countedIndexes.add(index);
    return countedIndexes.size - previousCount;
  }
}
