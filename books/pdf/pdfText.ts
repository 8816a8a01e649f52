import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

import { containsLetter } from '@/books/text/characters';
import type { SectionText } from '@/books/text/types';

import { buildPageText } from './pageText';

export const PAGES_PER_CHUNK = 20;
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
async function readPageText(pdf: PDFDocumentProxy, pageIndex: number): Promise<SectionText> {
  const content = await pdf
    .getPage(pageIndex + 1)
    .then(readTextContent)
    .catch(() => null);
  const { text, spans } = buildPageText(content?.items.filter((item) => 'str' in item) ?? []);
  return { text, spans };
}

export async function readTextChunk(pdf: PDFDocumentProxy, chunkIndex: number): Promise<SectionText[]> {
  const startIndex = chunkIndex * PAGES_PER_CHUNK;
  const pageCount = Math.min(PAGES_PER_CHUNK, pdf.numPages - startIndex);
  return Promise.all(Array.from({ length: pageCount }, (_, index) => readPageText(pdf, startIndex + index)));
}

/** Checks evenly spaced pages. Preparation reads every page and corrects a false negative. */
export async function sampleForText(pdf: PDFDocumentProxy): Promise<boolean> {
  const step = Math.ceil(pdf.numPages / SAMPLE_PAGE_COUNT);
  for (let pageIndex = 0; pageIndex < pdf.numPages; pageIndex += step) {
    if (containsLetter((await readPageText(pdf, pageIndex)).text)) return true;
  }
  return false;
}
