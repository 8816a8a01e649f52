import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { logError } from '@/utils/logging';
import { clampNumber } from '@/utils/numbers';

import { addScrollEndListener } from '../layout/stage';
import { PageCanvas } from './pageCanvas';
import { WHOLE_PAGE, type PageRegion } from './pageRegion';

/** WebKit on iOS limits the total memory of all canvases, and several pages are rendered at a time. */
const MAX_CANVAS_PIXELS = 5_000_000;

function findVisibleRegion(element: HTMLElement): PageRegion | null {
  const rect = element.getBoundingClientRect();
  const left = clampNumber(-rect.left / rect.width, 0, 1);
  const top = clampNumber(-rect.top / rect.height, 0, 1);
  const width = clampNumber((innerWidth - rect.left) / rect.width, 0, 1) - left;
  const height = clampNumber((innerHeight - rect.top) / rect.height, 0, 1) - top;
  const isVisible = width * rect.width >= 1 && height * rect.height >= 1;
  return isVisible && getComputedStyle(element).visibility === 'visible'
    ? { left, top, width, height }
    : null;
}

/**
 * The pixels of a PDF page. A zoomed page exceeds the canvas limit, so a second canvas covers its visible
 * part at the resolution of the screen.
 */
export class PageImage {
  readonly element = Object.assign(document.createElement('div'), { className: 'pdf-image' });
  readonly wholePage: PageCanvas;
  private readonly detail: PageCanvas;
  /** Both are in device pixels per PDF unit. */
  private readonly maxScale: number;
  private screenScale = 0;
  private readonly removeScrollEndListener = addScrollEndListener(() => this.renderDetail());

  constructor(page: PDFPageProxy) {
    const { width, height } = page.getViewport({ scale: 1 });
    this.maxScale = Math.sqrt(MAX_CANVAS_PIXELS / (width * height));
    this.wholePage = new PageCanvas(page, (canvas) => this.element.prepend(canvas));
    this.detail = new PageCanvas(page, (canvas) => this.element.append(canvas));
  }

  /** `scale` is in CSS pixels per PDF unit. */
  async renderAtScale(scale: number): Promise<void> {
    const previousScale = Math.min(this.screenScale, this.maxScale);
    this.screenScale = scale * devicePixelRatio;
    const wholePageScale = Math.min(this.screenScale, this.maxScale);
    if (wholePageScale !== previousScale) await this.wholePage.renderRegion(WHOLE_PAGE, wholePageScale);
  }

  renderDetail(): void {
    const region = this.screenScale > this.maxScale ? findVisibleRegion(this.element) : null;
    if (!region) return this.detail.clearCanvas();
    this.detail
      .renderRegion(region, this.screenScale)
      .catch((error: unknown) => logError('renderDetail', error));
  }

  disposeImage(): void {
    this.removeScrollEndListener();
    this.wholePage.clearCanvas();
    this.detail.clearCanvas();
  }
}
