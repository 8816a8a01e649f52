import type { OffsetRange } from '@/books/text/extractText';
import { OBJECT_CHARACTER } from '@/books/text/types';
import { skipBlockSeparator } from '@/books/text/positions';
import { clampNumber } from '@/utils/numbers';

import { resizeElement } from '../layout/stage';
import { findCharacterRect, findFirstOffset } from '../text/characterRects';
import { publishSection } from '../text/renderedSections';
import type { SectionView, ViewLayout } from '../types';
import { DeferredContent } from './deferredContent';
import { FrameView } from './frameView';
import { computeGeometry, type ColumnFlow } from './reflowGeometry';
import { createLayoutCss, DEFAULT_CSS } from './reflowStyles';

/** The space after a chapter in the vertical layout. */
const CHAPTER_GAP_EM = 3;

export class ReflowableView extends FrameView implements SectionView {
  pageCount = 1;
  onPageRequest?: (pageIndex: number) => void;
  private columnFlow: ColumnFlow = 'ltr';
  private pageStride = 1;
  private shownPageIndex = 0;
  /** The scroll distance that `showPage` produced. Any other value was set by the browser. */
  private expectedScrollDistance = 0;
  private readonly pageStartOffsets = new Map<number, number>();
  private readonly hasOwnLanguage = this.section.root.matches('[*|lang]');
  private readonly inlineWritingMode = this.section.root.style.writingMode;
  private readonly layoutStyle = this.frame.document.createElement('style');
  /** Extends the scrollable area over the trailing margin of the last page. */
  private readonly spacer = this.frame.document.createElement('reader-spacer');

  private readonly deferredContent = new DeferredContent(this.frame.document.body);

  get isPartial(): boolean {
    return this.deferredContent.runCount !== undefined;
  }

  async applyLayout(layout: ViewLayout, requiredOffset?: number): Promise<void> {
    const { documentElement: root, fonts } = this.frame.document;
    // A relayout can clamp the scroll offset, which is not a request for another page.
    this.frame.document.removeEventListener('scroll', this.handleScroll);
    const hasNewContent = await this.applyTranslation(layout);
    this.deferredContent.restoreContent();
    if (requiredOffset !== undefined && !layout.settings.translation)
      this.deferredContent.deferAfterOffset(this.sectionText.runs, requiredOffset, layout);
    this.resizeView(layout, layout.size);
    this.moveSpacer(0);
    this.updateStyles(layout);
    if (!this.layoutStyle.isConnected) this.installStyles(layout);
    else if (hasNewContent) this.updateColumnFlow(layout);
    await this.loadImages();
    // A font starts to load only when a layout needs it.
    root.getBoundingClientRect();
    if (fonts.status === 'loading') await fonts.ready;

    const scrollSize = this.columnFlow === 'vertical' ? this.measureRowsHeight() : root.scrollWidth;
    this.pageCount = Math.max(Math.ceil((scrollSize - 1) / this.pageStride), 1);
    this.pageStartOffsets.clear();
    // The last page of a partial layout is incomplete.
    if (this.isPartial && this.findPageIndex(requiredOffset ?? 0) === this.pageCount - 1)
      return this.applyLayout(layout);
    if (layout.settings.layout === 'paged') {
      this.moveSpacer(this.pageCount * this.pageStride - 1);
      if (this.pageCount === 1 && this.sectionText.text === OBJECT_CHARACTER) this.shrinkToImage();
    } else {
      this.resizeView(layout, { width: layout.size.width, height: this.measureScrolledHeight(layout) });
      this.showPage(0, 0);
    }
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
    this.shownPageIndex = pageIndex;
    this.expectedScrollDistance = this.getScrollDistance();
    this.frame.document.addEventListener('scroll', this.handleScroll);
  }

  findPageIndex(textOffset: number, scrollDistance = this.getScrollDistance()): number {
    if (textOffset === 0) return 0;
    const rect = findCharacterRect(this.sectionText.runs, textOffset, this.deferredContent.runCount);
    if (!rect) return this.pageCount - 1;
    const distances = { ltr: rect.left, rtl: this.pageStride - rect.right, vertical: rect.top + 1 };
    const distance = distances[this.columnFlow] + scrollDistance;
    return clampNumber(Math.floor(distance / this.pageStride), 0, this.pageCount - 1);
  }

  getPageOffsets(pageIndex: number): OffsetRange {
    return { start: this.getPageStartOffset(pageIndex), end: this.getPageStartOffset(pageIndex + 1) };
  }

  getReadingOffset(startOffset: number): number {
    return skipBlockSeparator(this.sectionText.text, startOffset);
  }

  getLineTop(textOffset: number): number {
    if (this.columnFlow === 'vertical') return this.findPageIndex(textOffset) * this.pageStride;
    if (textOffset === 0) return 0;
    return findCharacterRect(this.sectionText.runs, textOffset)?.top ?? this.size.height;
  }

  /** A line, an image or a row of vertical text is included when its middle is. */
  findOffsetsBetween(top: number, bottom: number): OffsetRange | null {
    const { runs, text } = this.sectionText;
    const findOffsetBelow = (distance: number) =>
      this.columnFlow === 'vertical'
        ? this.getPageStartOffset(Math.round(distance / this.pageStride))
        : findFirstOffset(0, text.length, (offset) => {
            const rect = findCharacterRect(runs, offset);
            return !rect || rect.top + rect.height / 2 >= distance;
          });
    const start = top <= 0 ? 0 : findOffsetBelow(top);
    return top > 0 && start === text.length ? null : { start, end: findOffsetBelow(bottom) };
  }

  override disposeView(): void {
    this.frame.document.removeEventListener('scroll', this.handleScroll);
    super.disposeView();
  }

  /** A screen reader or the Tab key scrolls to content on another page. A selection drag must not. */
  private readonly handleScroll = (): void => {
    const change = this.getScrollDistance() - this.expectedScrollDistance;
    if (Math.abs(change) < 1) return;
    const pagePosition = this.getScrollDistance() / this.pageStride;
    const isAdjacent = Math.abs(change) < this.pageStride;
    const pageIndex = isAdjacent ? this.shownPageIndex + Math.sign(change) : Math.round(pagePosition);
    if (this.frame.document.getSelection()?.isCollapsed === false) this.showPage(this.shownPageIndex, 0);
    else this.onPageRequest?.(clampNumber(pageIndex, 0, this.pageCount - 1));
  };

  private getScrollDistance(): number {
    return this.columnFlow === 'vertical' ? this.frame.window.scrollY : Math.abs(this.frame.window.scrollX);
  }

  /** Returns the offset of the first character on the page `pageIndex` or later. */
  private getPageStartOffset(pageIndex: number): number {
    const { length } = this.sectionText.text;
    if (pageIndex <= 0) return 0;
    if (pageIndex >= this.pageCount) return length;
    const offsets = this.pageStartOffsets;
    const scrollDistance = this.getScrollDistance();
    const startOffset =
      offsets.get(pageIndex) ??
      findFirstOffset(
        offsets.get(pageIndex - 1) ?? 0,
        offsets.get(pageIndex + 1) ?? length,
        (offset) => this.findPageIndex(offset, scrollDistance) >= pageIndex,
      );
    offsets.set(pageIndex, startOffset);
    return startOffset;
  }

  /** Uses a transform, because any other change would lay out all columns again. */
  private moveSpacer(distance: number): void {
    const offsets = { ltr: `${distance}px, 0`, rtl: `${-distance}px, 0`, vertical: `0, ${distance}px` };
    this.spacer.style.transform = `translate(${offsets[this.columnFlow]})`;
  }

  private updateStyles(layout: ViewLayout): void {
    const geometry = computeGeometry(layout, this.columnFlow);
    this.pageStride = geometry.pageStride;
    const { root, bookLanguage } = this.section;
    // Replacing the stylesheet matches every rule again, which a change of font size does not need.
    const css = createLayoutCss(layout, geometry);
    if (this.layoutStyle.textContent !== css) this.layoutStyle.textContent = css;
    root.style.setProperty('font-size', `${layout.settings.fontSize}px`, 'important');
    // Hyphenation needs a language. EPUB forbids applying that of the package to content for other purposes.
    if (this.hasOwnLanguage) return;
    if (layout.settings.isJustified && bookLanguage) root.lang = bookLanguage;
    else root.removeAttribute('lang');
  }

  private installStyles(layout: ViewLayout): void {
    const frameDocument = this.frame.document;
    frameDocument.head.prepend(
      Object.assign(frameDocument.createElement('style'), { textContent: DEFAULT_CSS }),
      this.layoutStyle,
    );
    this.section.root.append(this.spacer);
    this.updateColumnFlow(layout);
  }

  private updateColumnFlow(layout: ViewLayout): void {
    const { document: frameDocument, window: frameWindow } = this.frame;
    frameDocument.documentElement.style.writingMode = this.inlineWritingMode;
    // The columns belong to the root element, and books often set these two properties on the body.
    const { writingMode, direction } = frameWindow.getComputedStyle(frameDocument.body);
    const previousFlow = this.columnFlow;
    if (writingMode.startsWith('vertical')) this.columnFlow = 'vertical';
    else this.columnFlow = direction === 'rtl' ? 'rtl' : 'ltr';
    // Assigning equal values would cost another style calculation.
    const rootStyle = frameWindow.getComputedStyle(frameDocument.documentElement);
    if (rootStyle.writingMode !== writingMode || rootStyle.direction !== direction)
      Object.assign(frameDocument.documentElement.style, { writingMode, direction });
    if (this.columnFlow !== previousFlow) this.updateStyles(layout);
  }

  /** The paginator centers a view that is smaller than the screen. */
  private shrinkToImage(): void {
    const rect = findCharacterRect(this.sectionText.runs, 0);
    if (!rect) return;
    this.size = { ...this.size, height: Math.min(Math.ceil(rect.top + rect.bottom), this.size.height) };
    resizeElement(this.element, this.size);
  }

  /** `scrollHeight` is at least the height of the frame, which can exceed that of the rows. */
  private measureRowsHeight(): number {
    const range = this.frame.document.createRange();
    range.selectNodeContents(this.frame.document.body);
    return range.getBoundingClientRect().bottom + this.frame.window.scrollY;
  }

  private measureScrolledHeight({ settings }: ViewLayout): number {
    if (this.columnFlow === 'vertical') return this.pageCount * this.pageStride;
    const gap = this.section.endsChapter ? settings.fontSize * CHAPTER_GAP_EM : 0;
    return Math.max(this.section.root.offsetHeight, this.frame.document.body.scrollHeight, 1) + gap;
  }
}
