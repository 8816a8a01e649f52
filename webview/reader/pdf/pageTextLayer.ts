import { TextLayer, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { buildPageText } from '@/books/pdf/pageText';
import { readTextContent } from '@/books/pdf/pdfText';
import type { TextRun } from '@/books/text/textBuilder';
import { getItemAt } from '@/utils/arrays';

/** The canvas that pdf.js measures text on keeps every shaped string, and replacing it is slow. */
const PAGES_PER_CLEANUP = 20;

let renderedPageCount = 0;

export interface PositionedRun extends TextRun<Node> {
  /** The top of the line, as a fraction of the page height. */
  readonly top: number;
}

export interface PageTextLayer {
  readonly element: HTMLElement;
  readonly runs: readonly PositionedRun[];
}

export async function readPageText(page: PDFPageProxy) {
  const textContent = await readTextContent(page);
  const items = textContent.items.filter((item) => 'str' in item);
  const { text, runs } = buildPageText(items);
  return { textContent, items, runs, textLength: text.length };
}

export type PageText = Awaited<ReturnType<typeof readPageText>>;

/** Creates the transparent text that selection, marks and screen readers use. It scales with `--scale-factor`. */
export async function renderTextLayer(
  page: PDFPageProxy,
  { textContent, items, runs }: PageText,
  scale: number,
): Promise<PageTextLayer> {
  const element = Object.assign(document.createElement('div'), { className: 'pdf-text' });
  const viewport = page.getViewport({ scale });
  const textLayer = new TextLayer({ textContentSource: textContent, container: element, viewport });
  await textLayer.render();
  renderedPageCount++;
  if (renderedPageCount % PAGES_PER_CLEANUP === 0) TextLayer.cleanup();

  const positionedRuns = runs.flatMap((run) => {
    const source = textLayer.textDivs[run.source]?.firstChild;
    const { transform, height } = getItemAt(items, run.source);
    const [, baseline] = viewport.convertToViewportPoint(transform[4], transform[5]);
    return source ? { ...run, source, top: (baseline - height * scale) / viewport.height } : [];
  });
  return { element, runs: positionedRuns };
}
