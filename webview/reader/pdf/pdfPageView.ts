import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { OffsetRange } from '@/books/text/extractText';
import { findFloorIndex } from '@/utils/arrays';
import { logError } from '@/utils/logging';

import { waitForPaint } from '../layout/animation';
import { findWholePageOffsets, fitPage } from '../layout/fixedPages';
import { createSectionElement, resizeElement } from '../layout/stage';
import {
  createMarkContainer,
  publishSection,
  unpublishSection,
  type RenderedSection,
} from '../text/renderedSections';
import type { SectionView, Size, ViewLayout } from '../types';
import { PageColors } from './pageColors';
import { PageImage } from './pageImage';
import { createLinkElements } from './pageLinks';
import { readPageText, renderTextLayer, type PageText, type PositionedRun } from './pageTextLayer';

/** Lines of adjacent columns within this fraction of the page height count as level with each other. */
const LEVEL_TOLERANCE = 0.03;

export class PdfPageView implements SectionView {
  readonly element = createSectionElement();
  readonly pageCount = 1;
  size: Size = { width: 0, height: 0 };
  private readonly image: PageImage;
  private readonly colors: PageColors;
  private runs: readonly PositionedRun[] = [];
  private pageText: PageText | undefined;
  private textLayerCreation: Promise<RenderedSection> | undefined;
  private renderedSection: RenderedSection | undefined;

  constructor(
    private readonly pdf: PDFDocumentProxy,
    private readonly page: PDFPageProxy,
  ) {
    this.image = new PageImage(page);
    this.colors = new PageColors(page, this.image);
    this.element.classList.add('pdf-page');
    this.element.append(this.image.element);
  }

  /** Only the first layout waits for the rendering. A later one stretches the old pixels in the meantime. */
  async applyLayout(layout: ViewLayout): Promise<void> {
    const pageSize = this.page.getViewport({ scale: 1 });
    this.size = fitPage(pageSize, layout);
    const scale = this.size.width / pageSize.width;
    resizeElement(this.element, this.size);
    this.element.style.setProperty('--scale-factor', String(scale));

    const rendering = this.image.renderAtScale(scale);
    if (this.pageText) rendering.catch((error: unknown) => logError('renderAtScale', error));
    else [this.pageText] = await Promise.all([readPageText(this.page), rendering]);
    const { pageText } = this;
    this.element.dataset.recolor = await this.colors.selectMode(layout.settings, pageText.textLength);

    // Scrolling to a position needs the lines of the text layer. A page that fits the screen paints first.
    if (layout.settings.layout === 'vertical' || layout.settings.zoom > 100)
      return this.publishTextLayer(pageText, scale);
    waitForPaint()
      .then(() => this.publishTextLayer(pageText, scale))
      .catch((error: unknown) => logError('publishTextLayer', error));
  }

  showPage(): void {
    requestAnimationFrame(() => this.image.renderDetail());
  }

  getPageOffsets(): OffsetRange {
    return { start: 0, end: this.pageText?.textLength ?? 0 };
  }

  getLineTop(textOffset: number): number {
    const run = this.runs[findFloorIndex(this.runs, (candidate) => candidate.textOffset <= textOffset)];
    return run && textOffset > 0 ? run.top * this.size.height : 0;
  }

  findOffsetsBetween(top: number, bottom: number): OffsetRange | null {
    const { height } = this.size;
    const visibleRuns = this.runs.filter((run) => run.top * height >= top - 1 && run.top * height < bottom);
    const highestTop = Math.min(...visibleRuns.map((run) => run.top));
    const firstRun = visibleRuns.find((run) => run.top <= highestTop + LEVEL_TOLERANCE);
    const lastRun = visibleRuns.at(-1);
    if (!firstRun || !lastRun) return findWholePageOffsets(top, this.size, 0);
    return { start: top <= 0 ? 0 : firstRun.textOffset, end: lastRun.textOffset + lastRun.length };
  }

  disposeView(): void {
    if (this.renderedSection) unpublishSection(this.renderedSection);
    this.image.disposeImage();
    this.element.remove();
    this.page.cleanup();
  }

  private async publishTextLayer(pageText: PageText, scale: number): Promise<void> {
    if (!this.element.isConnected) return;
    this.textLayerCreation ??= this.addTextAndLinks(pageText, scale);
    this.renderedSection = await this.textLayerCreation;
    if (this.element.isConnected) publishSection(this.renderedSection);
  }

  private async addTextAndLinks(pageText: PageText, scale: number): Promise<RenderedSection> {
    const { element, runs } = await renderTextLayer(this.page, pageText, scale);
    const markContainer = createMarkContainer(document);
    this.element.append(markContainer, element);
    this.runs = runs;
    // Closing the book rejects this request. A page is also readable without its links.
    createLinkElements(this.pdf, this.page).then(
      (links) => this.element.append(...links),
      (error: unknown) => this.element.isConnected && logError('createLinkElements', error),
    );
    return { sectionIndex: this.page.pageNumber - 1, runs, document, markContainer };
  }
}
