import { TextLayer, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { buildPageText } from '@/books/pdf/pageText';
import { readTextContent } from '@/books/pdf/pdfText';
import type { OffsetRange } from '@/books/text/extractText';

import { SectionBox } from '../layout/sectionBox';
import {
  createMarkContainer,
  publishSection,
  unpublishSection,
  type RenderedSection,
} from '../text/renderedSections';
import type { SectionView, ViewLayout } from '../types';

/** WebKit on iOS rejects a canvas above 16,777,216 pixels, and three pages are rendered at a time. */
const MAX_CANVAS_PIXELS = 8_000_000;

/** A zero size frees the backing store immediately, which garbage collection does not. */
function releaseCanvas(canvas: HTMLCanvasElement | null): void {
  canvas?.remove();
  if (canvas) Object.assign(canvas, { width: 0, height: 0 });
}

export class PdfPageView implements SectionView {
  readonly pageCount = 1;
  private readonly box = new SectionBox();
  readonly element = this.box.element;
  private canvas: HTMLCanvasElement | null = null;
  private renderedScale = 0;
  private textLength = 0;
  private renderedSection: RenderedSection | undefined;
  private textLayerRendering: Promise<void> | undefined;

  constructor(private readonly page: PDFPageProxy) {}

  async applyLayout(layout: ViewLayout): Promise<void> {
    const scale = this.box.fitPage(this.page.getViewport({ scale: 1 }), layout);
    this.box.content.style.setProperty('--scale-factor', String(scale));
    this.textLayerRendering ??= this.renderTextLayer(scale);
    await Promise.all([this.renderCanvas(scale), this.textLayerRendering]);
    if (this.renderedSection) publishSection(this.renderedSection);
  }

  getVisibleOffsets(): OffsetRange {
    return { start: 0, end: this.textLength };
  }

  disposeView(): void {
    if (this.renderedSection) unpublishSection(this.renderedSection);
    releaseCanvas(this.canvas);
    this.element.remove();
    this.page.cleanup();
  }

  /** The previous canvas stays visible, stretched, until the new one is complete. */
  private async renderCanvas(scale: number): Promise<void> {
    if (scale === this.renderedScale) return;
    const { width, height } = this.page.getViewport({ scale: 1 });
    const viewport = this.page.getViewport({
      scale: Math.min(scale * devicePixelRatio, Math.sqrt(MAX_CANVAS_PIXELS / (width * height))),
    });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    const canvasContext = canvas.getContext('2d', { alpha: false });
    if (!canvasContext) throw new Error(`Cannot allocate a ${canvas.width}x${canvas.height} canvas`);
    await this.page.render({ canvasContext, viewport }).promise;
    releaseCanvas(this.canvas);
    this.box.content.prepend(canvas);
    this.canvas = canvas;
    this.renderedScale = scale;
  }

  private async renderTextLayer(scale: number): Promise<void> {
    const textContent = await readTextContent(this.page);
    const container = Object.assign(document.createElement('div'), { className: 'pdf-text' });
    const textLayer = new TextLayer({
      textContentSource: textContent,
      container,
      viewport: this.page.getViewport({ scale }),
    });
    await textLayer.render();
    this.box.content.append(container);
    const { text, runs } = buildPageText(textContent.items.filter((item) => 'str' in item));
    this.textLength = text.length;
    this.renderedSection = {
      sectionIndex: this.page.pageNumber - 1,
      runs: runs.flatMap((run) => {
        const source = textLayer.textDivs[run.source]?.firstChild;
        return source ? [{ ...run, source }] : [];
      }),
      document,
      markContainer: this.box.content.insertBefore(createMarkContainer(document), container),
    };
  }
}
