import { getChunkIndex } from '@/books/manifest';
import { BLOCK_SEPARATOR, type SectionText, type TextRange } from '@/books/text/types';
import type { Book } from '@/services/library/books';

import { loadManifest, loadSectionText, loadTextChunk } from './preparedFiles';

interface IndexedSectionText extends SectionText {
  readonly sectionIndex: number;
}

/** Yields the text of each section from `startSectionIndex` on, loading one chunk at a time. */
export async function* iterateSections(
  book: Book,
  startSectionIndex = 0,
): AsyncGenerator<IndexedSectionText> {
  const manifest = await loadManifest(book);
  const startChunkIndex = getChunkIndex(manifest, startSectionIndex);
  for (const [chunkIndex, chunkStartIndex] of manifest.chunkStartIndexes.entries()) {
    if (chunkIndex < startChunkIndex) continue;
    for (const [index, sectionText] of (await loadTextChunk(book, chunkIndex)).entries()) {
      const sectionIndex = chunkStartIndex + index;
      if (sectionIndex >= startSectionIndex) yield { ...sectionText, sectionIndex };
    }
  }
}

function sliceText({ text }: SectionText, start: number, end: number): string {
  return text.slice(start, end);
}

/** Returns the text in `range`. Sections are joined by `BLOCK_SEPARATOR`. */
export async function loadRangeText(
  book: Book,
  { start, end }: TextRange,
  sliceSection = sliceText,
): Promise<string> {
  const parts: string[] = [];
  for (let sectionIndex = start.sectionIndex; sectionIndex <= end.sectionIndex; sectionIndex++) {
    const section = await loadSectionText(book, sectionIndex);
    const startOffset = sectionIndex === start.sectionIndex ? start.offset : 0;
    const endOffset = sectionIndex === end.sectionIndex ? end.offset : section.text.length;
    parts.push(sliceSection(section, startOffset, endOffset));
  }
  return parts.join(BLOCK_SEPARATOR);
}
