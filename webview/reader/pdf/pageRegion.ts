import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** A part of a page. All values are fractions of the page size. */
export interface PageRegion {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

export const WHOLE_PAGE: PageRegion = { left: 0, top: 0, width: 1, height: 1 };

/** `rect` holds two opposite corners in PDF units. */
export function convertRectToRegion(page: PDFPageProxy, rect: number[]): PageRegion {
  const viewport = page.getViewport({ scale: 1 });
  const [x1, y1, x2, y2] = viewport.convertToViewportRectangle(rect);
  return {
    left: Math.min(x1, x2) / viewport.width,
    top: Math.min(y1, y2) / viewport.height,
    width: Math.abs(x2 - x1) / viewport.width,
    height: Math.abs(y2 - y1) / viewport.height,
  };
}

export function positionInPage({ style }: HTMLElement, region: PageRegion): void {
  for (const [property, fraction] of Object.entries(region))
    style.setProperty(property, `${fraction * 100}%`);
}
