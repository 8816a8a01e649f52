import type { OffsetRange } from '@/books/text/extractText';
import { findFloorIndex, getItemAt } from '@/utils/arrays';
import { clampNumber } from '@/utils/numbers';

import { createDomRange } from '../text/domText';
import { publishSection } from '../text/renderedSections';
import type { SectionView, ViewLayout } from '../types';
import { FrameView } from './frameView';
import { createLayoutCss, DEFAULT_CSS, getSideMargin } from './reflowStyles';

/** Columns advance in the inline direction, which is downwards in a vertical writing mode. */
type ColumnFlow = 'ltr' | 'rtl' | 'vertical';

export class ReflowableView extends FrameView implements SectionView {
  pageCount = 1;
  private columnFlow: ColumnFlow = 'ltr';
  /** The distance between the starts of two consecutive pages, in pixels. */
  private pageStride = 1;
  private readonly pageStartOffsets = new Map<number, number>();
  private readonly layoutStyle = this.frame.document.createElement('style');
  /** Extends the scrollable area over the trailing margin of the last page. */
  private readonly spacer = this.frame.document.createElement('reader-spacer');

  async applyLayout(layout: ViewLayout): Promise<void> {
    const { documentElement: root, fonts } = this.frame.document;
    this.frame.box.resizeContent(layout.size, layout);
    this.resizeFrame(layout.size);
    this.spacer.remove();
    this.layoutStyle.textContent = createLayoutCss(layout);
    if (!this.layoutStyle.isConnected) this.installStyles();
    await this.waitForImages();
    // A font starts to load only when a layout needs it.
    root.getBoundingClientRect();
    if (fonts.status === 'loading') await fonts.ready;

    const isVertical = this.columnFlow === 'vertical';
    this.pageStride = isVertical ? layout.size.height + getSideMargin(layout) * 2 : layout.size.width;
    this.pageCount = Math.max(
      Math.ceil(((isVertical ? root.scrollHeight : root.scrollWidth) - 1) / this.pageStride),
      1,
    );
    this.pageStartOffsets.clear();
    this.spacer.style.cssText = `position: absolute; inset-block-start: 0; inset-inline-start: 0; block-size: 1px; inline-size: ${this.pageCount * this.pageStride}px`;
    root.append(this.spacer);
    publishSection(this.renderedSection);
  }

  showPage(pageIndex: number, dragOffset: number): void {
    const distance = pageIndex * this.pageStride;
    if (this.columnFlow === 'vertical') {
      this.frame.window.scrollTo(0, distance);
      this.frame.iframe.style.transform = `translateX(${dragOffset}px)`;
    } else {
      this.frame.window.scrollTo((this.columnFlow === 'rtl' ? -distance : distance) - dragOffset, 0);
    }
  }

  findPageIndex(textOffset: number): number {
    if (textOffset === 0) return 0;
    const rect = this.findCharacterRect(textOffset);
    if (!rect) return this.pageCount - 1;
    const { scrollX, scrollY } = this.frame.window;
    const distances = {
      ltr: rect.left + scrollX,
      rtl: this.pageStride - rect.right - scrollX,
      vertical: rect.top + scrollY + 1,
    };
    return clampNumber(Math.floor(distances[this.columnFlow] / this.pageStride), 0, this.pageCount - 1);
  }

  getVisibleOffsets(pageIndex: number): OffsetRange {
    return { start: this.getPageStartOffset(pageIndex), end: this.getPageStartOffset(pageIndex + 1) };
  }

  private installStyles(): void {
    const { document: frameDocument, window: frameWindow } = this.frame;
    frameDocument.head.prepend(
      Object.assign(frameDocument.createElement('style'), { textContent: DEFAULT_CSS }),
      this.layoutStyle,
    );
    // The columns belong to the root element, and books often set these two properties on the body.
    const { writingMode, direction } = frameWindow.getComputedStyle(frameDocument.body);
    Object.assign(frameDocument.documentElement.style, { writingMode, direction });
    if (writingMode.startsWith('vertical')) this.columnFlow = 'vertical';
    else if (direction === 'rtl') this.columnFlow = 'rtl';
  }

  /** Returns the box of the first rendered character at or after `textOffset`. */
  private findCharacterRect(textOffset: number): DOMRect | undefined {
    const { runs } = this.sectionText;
    for (
      let index = findFloorIndex(runs, (run) => run.textOffset <= textOffset);
      index < runs.length;
      index++
    ) {
      const run = getItemAt(runs, index);
      const offset = Math.max(textOffset, run.textOffset);
      if (offset >= run.textOffset + run.length) continue;
      // After a hyphenated line break, the first box is the hyphen on the previous line.
      const rect = [...(createDomRange([run], offset, offset + 1)?.getClientRects() ?? [])].at(-1);
      if (rect) return rect;
    }
    return undefined;
  }

  /** Binary search for the first text offset that is on page `pageIndex` or later. */
  private getPageStartOffset(pageIndex: number): number {
    if (pageIndex === 0) return 0;
    if (pageIndex >= this.pageCount) return this.sectionText.text.length;
    const cachedOffset = this.pageStartOffsets.get(pageIndex);
    if (cachedOffset !== undefined) return cachedOffset;
    let low = this.pageStartOffsets.get(pageIndex - 1) ?? 0;
    let high = this.pageStartOffsets.get(pageIndex + 1) ?? this.sectionText.text.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.findPageIndex(middle) >= pageIndex) high = middle;
      else low = middle + 1;
    }
    this.pageStartOffsets.set(pageIndex, low);
    return low;
  }
}
