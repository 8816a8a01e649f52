import {
  RenderingCancelledException,
  type PDFPageProxy,
  type RenderTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { positionInPage, type PageRegion } from './pageRegion';

/** A zero size frees the backing store immediately, which garbage collection does not. */
function releaseCanvas(canvas: HTMLCanvasElement | null): void {
  canvas?.remove();
  if (canvas) Object.assign(canvas, { width: 0, height: 0 });
}

/** One rendering of a page region. The previous one stays visible, stretched, until the next is complete. */
export class PageCanvas {
  canvas: HTMLCanvasElement | null = null;
  private renderTask: RenderTask | undefined;

  constructor(
    private readonly page: PDFPageProxy,
    private readonly insertCanvas: (canvas: HTMLCanvasElement) => void,
  ) {}

  /** `scale` is in device pixels per PDF unit. Cancels a rendering that is in progress. */
  async renderRegion(region: PageRegion, scale: number): Promise<void> {
    this.renderTask?.cancel();
    const { width, height } = this.page.getViewport({ scale });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: Math.round(width * region.width),
      height: Math.round(height * region.height),
    });
    const canvasContext = canvas.getContext('2d', { alpha: false });
    if (!canvasContext) throw new Error(`Cannot allocate a ${canvas.width}x${canvas.height} canvas`);
    const viewport = this.page.getViewport({
      scale,
      offsetX: -width * region.left,
      offsetY: -height * region.top,
    });
    try {
      this.renderTask = this.page.render({ canvasContext, viewport });
      await this.renderTask.promise;
    } catch (error) {
      releaseCanvas(canvas);
      if (error instanceof RenderingCancelledException) return;
      throw error;
    }
    releaseCanvas(this.canvas);
    positionInPage(canvas, region);
    this.insertCanvas(canvas);
    this.canvas = canvas;
  }

  clearCanvas(): void {
    this.renderTask?.cancel();
    releaseCanvas(this.canvas);
    this.canvas = null;
  }
}
