import type { TextRange } from '@/books/text/types';

import { addTapInterceptor } from '../input/tapInterceptors';
import type { SelectionReport } from '../protocol';
import { subscribeToSections } from '../text/renderedSections';
import { getVisibleBounds, listDisplayedSections, listRangeRects } from './geometry';
import type { MarkLayer } from './markLayer';
import { listPageRects, readSelectedRange, readSelectedTranslation } from './selectedRange';

/** The page receives no pointer events for the system's selection handles, so reports are debounced. */
const REPORT_DELAY_MS = 200;
/** Keeps a report within the message length of the bridge. */
const MAX_PAGE_RECT_COUNT = 2000;

/** Reports the selected text, or the pressed mark, whenever it is on screen and not changing. */
export class SelectionTracker {
  private readonly observedDocuments = new WeakSet<Document>();
  /** The document that contains the selection or the pressed mark. */
  private activeDocument: Document | null = null;
  private pressedRange: TextRange | null = null;
  private isMouseDown = false;
  private isReported = false;
  private reportTimeout: number | undefined;

  constructor(
    private readonly markLayer: MarkLayer,
    private readonly onReport: (report: SelectionReport | null) => void,
  ) {
    this.observeDocument(document);
    addTapInterceptor((event) => this.handleTap(event));
    subscribeToSections({
      onLayout: (section) => {
        this.observeDocument(section.document);
        if (section.document === this.activeDocument) this.scheduleReport();
      },
    });
  }

  clearSelection(): void {
    this.activeDocument?.getSelection()?.removeAllRanges();
    this.resetState();
  }

  private resetState(): void {
    this.activeDocument = null;
    this.pressedRange = null;
    this.sendReport(null);
  }

  private observeDocument(target: Document): void {
    if (this.observedDocuments.has(target)) return;
    this.observedDocuments.add(target);
    target.addEventListener('selectionchange', () => this.handleSelectionChange(target));
    target.addEventListener('scroll', () => this.handleScroll(), { capture: true, passive: true });
    target.addEventListener('pointerdown', ({ pointerType, button }) => {
      this.isMouseDown = pointerType === 'mouse' && button === 0;
      // Each frame has a selection of its own, which a press elsewhere does not collapse.
      if (target !== this.activeDocument && !this.pressedRange) this.clearSelection();
    });
    for (const type of ['pointerup', 'pointercancel']) {
      target.addEventListener(type, () => {
        if (this.isMouseDown && !this.pressedRange) this.scheduleReport();
        this.isMouseDown = false;
      });
    }
  }

  private handleSelectionChange(target: Document): void {
    if (target.getSelection()?.isCollapsed === false) {
      this.activeDocument = target;
      this.pressedRange = null;
      this.scheduleReport();
    } else if (target === this.activeDocument && !this.pressedRange) {
      this.resetState();
    }
  }

  private handleScroll(): void {
    if (this.pressedRange) this.resetState();
    else this.scheduleReport();
  }

  /** A tap dismisses a visible report, and otherwise reports the mark under it. */
  private handleTap(event: PointerEvent): boolean {
    const wasReported = this.isReported;
    this.clearSelection();
    if (wasReported) return true;
    const mark = this.markLayer.findPressedMark(event);
    if (!mark || !event.view) return false;
    this.activeDocument = event.view.document;
    this.pressedRange = mark.range;
    this.sendReport(this.createReport());
    return true;
  }

  private scheduleReport(): void {
    if (!this.activeDocument) return;
    this.sendReport(null);
    clearTimeout(this.reportTimeout);
    this.reportTimeout = window.setTimeout(() => {
      if (!this.isMouseDown) this.sendReport(this.createReport());
    }, REPORT_DELAY_MS);
  }

  private createReport(): SelectionReport | null {
    if (!this.activeDocument) return null;
    const range = this.pressedRange ?? readSelectedRange(this.activeDocument);
    if (!range) return null;
    const sections = listDisplayedSections(this.activeDocument);
    const rects = sections.flatMap((section) => listRangeRects(section, range));
    const bounds = getVisibleBounds(this.activeDocument, rects);
    const pageRects = sections.flatMap((section) => listPageRects(section, range));
    const translatedText = readSelectedTranslation(this.activeDocument);
    return bounds && { range, bounds, translatedText, pageRects: pageRects.slice(0, MAX_PAGE_RECT_COUNT) };
  }

  private sendReport(report: SelectionReport | null): void {
    if (report || this.isReported) this.onReport(report);
    this.isReported = report !== null;
  }
}
