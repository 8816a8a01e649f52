import type { PDFDocumentProxy } from 'pdfjs-dist';

import type { PdfManifest, TocEntry } from '@/books/manifest';
import { normalizeLanguageTag, normalizeMetadataValue, type BookMetadata } from '@/books/metadata';

import { PAGES_PER_CHUNK } from './pdfText';

type OutlineItem = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>[number];

/** Returns the page index of a named or explicit destination, or null when it refers to no page. */
export async function resolveDestination(
  pdf: PDFDocumentProxy,
  destination: OutlineItem['dest'],
): Promise<number | null> {
  try {
    const [target] =
      (typeof destination === 'string' ? await pdf.getDestination(destination) : destination) ?? [];
    const pageIndex = typeof target === 'number' ? target : await pdf.getPageIndex(target);
    return pageIndex >= 0 && pageIndex < pdf.numPages ? pageIndex : null;
  } catch {
    return null;
  }
}

async function flattenOutline(
  pdf: PDFDocumentProxy,
  items: OutlineItem[],
  depth: number,
): Promise<TocEntry[]> {
  const subtrees = items.map(async (item) => {
    const pageIndex = await resolveDestination(pdf, item.dest);
    const position = pageIndex === null ? null : { sectionIndex: pageIndex, offset: 0 };
    return [
      { label: normalizeMetadataValue(item.title) ?? '', depth, position },
      ...(await flattenOutline(pdf, item.items, depth + 1)),
    ];
  });
  return (await Promise.all(subtrees)).flat();
}

export async function readPdfManifest(pdf: PDFDocumentProxy): Promise<PdfManifest> {
  const preferences: { Direction?: string } | null = await pdf.getViewerPreferences();
  const pageLabels = (await pdf.getPageLabels()) ?? [];
  return {
    format: 'pdf',
    pageCount: pdf.numPages,
    direction: preferences?.Direction === 'R2L' ? 'rtl' : 'ltr',
    toc: await flattenOutline(pdf, (await pdf.getOutline()) ?? [], 0),
    pageLabels: pageLabels.map((label, sectionIndex) => ({ label, position: { sectionIndex, offset: 0 } })),
    chunkStartIndexes: Array.from(
      { length: Math.ceil(pdf.numPages / PAGES_PER_CHUNK) },
      (_, index) => index * PAGES_PER_CHUNK,
    ),
  };
}

/** Reads the document information dictionary, and the XMP metadata for values that it lacks. */
export async function readPdfMetadata(pdf: PDFDocumentProxy): Promise<BookMetadata> {
  const { info, metadata } = await pdf.getMetadata();
  const { Title, Author, Language } = info as Record<string, unknown>;
  const readXmpValue = (name: string) => normalizeMetadataValue([metadata?.get(name)].flat()[0]);
  return {
    title: normalizeMetadataValue(Title) ?? readXmpValue('dc:title'),
    author: normalizeMetadataValue(Author) ?? readXmpValue('dc:creator'),
    language: normalizeLanguageTag(Language ?? readXmpValue('dc:language')),
  };
}
