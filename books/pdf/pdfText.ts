import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

import { containsLetter } from '@/books/text/characters';
import type { SectionText } from '@/books/text/types';
import { clampNumber } from '@/utils/numbers';

import { buildPageText, type PageText } from './pageText';
import { markRunningHeaders } from './runningHeaders';

export const PAGES_PER_CHUNK = 20;
/** Running headers are detected by comparing at least this many pages. */
const MIN_COMPARED_PAGE_COUNT = 6;
const SAMPLE_PAGE_COUNT = 12;

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

/** Reads the stream directly: `getTextContent` iterates it asynchronously, which WebKit does not support. */
export async function readTextContent(page: PDFPageProxy): Promise<TextContent> {
  const content: TextContent = { items: [], styles: {}, lang: null };
  const reader: ReadableStreamDefaultReader<TextContent> = page.streamTextContent().getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    content.items.push(...chunk.value.items);
    Object.assign(content.styles, chunk.value.styles);
    content.lang ??= chunk.value.lang;
  }
  return content;
}

/** A page that pdf.js cannot parse has no text, so that one damaged page does not fail the book. */
async function readPageText(pdf: PDFDocumentProxy, pageIndex: number): Promise<PageText> {
  const content = await pdf
    .getPage(pageIndex + 1)
    .then(readTextContent)
    .catch(() => null);
  return buildPageText(content?.items.filter((item) => 'str' in item) ?? []);
}

export async function readTextChunk(pdf: PDFDocumentProxy, chunkIndex: number): Promise<SectionText[]> {
  const startIndex = chunkIndex * PAGES_PER_CHUNK;
  const endIndex = Math.min(startIndex + PAGES_PER_CHUNK, pdf.numPages);
  const firstComparedIndex = clampNumber(endIndex - MIN_COMPARED_PAGE_COUNT, 0, startIndex);
  const pages = await Promise.all(
    Array.from({ length: endIndex - firstComparedIndex }, (_, index) =>
      readPageText(pdf, firstComparedIndex + index),
    ),
  );
  return markRunningHeaders(pages).slice(startIndex - firstComparedIndex);
}

/** Checks evenly spaced pages. Preparation reads every page and corrects a false negative. */
export async function sampleForText(pdf: PDFDocumentProxy): Promise<boolean> {
  const step = Math.ceil(pdf.numPages / SAMPLE_PAGE_COUNT);
  for (let pageIndex = 0; pageIndex < pdf.numPages; pageIndex += step) {
    if (containsLetter((await readPageText(pdf, pageIndex)).text)) return true;
  }
  return false;
}
