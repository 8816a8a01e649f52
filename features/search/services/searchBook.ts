import { findMatches, getFoldedSection } from '@/books/search/matching';
import type { SectionText, TextRange } from '@/books/text/types';
import { loadManifest, loadTextChunk } from '@/services/content/preparedFiles';
import type { Book } from '@/services/library/books';

export const MAX_MATCH_COUNT = 5000;
/** About a million characters, which fits the cache of prepared files. */
const PRELOADED_CHUNK_COUNT = 20;

export interface SearchMatch {
  /** The zero-based ordinal among the matches in the book. */
  readonly index: number;
  readonly range: TextRange;
  /** The source of the excerpt, which is created only for a row on screen. */
  readonly section: SectionText;
}

/** Yields the matches of each text chunk in reading order, and stops at `MAX_MATCH_COUNT`. */
export async function* searchBook(book: Book, pattern: RegExp): AsyncGenerator<SearchMatch[]> {
  let matchCount = 0;
  for (const [chunkIndex, chunkStartIndex] of (await loadManifest(book)).chunkStartIndexes.entries()) {
    const sections = await loadTextChunk(book, chunkIndex);
    yield sections.flatMap((section, indexInChunk) => {
      const sectionIndex = chunkStartIndex + indexInChunk;
      return findMatches(section, pattern, MAX_MATCH_COUNT - matchCount).map(({ start, end }) => ({
        index: matchCount++,
        range: { start: { sectionIndex, offset: start }, end: { sectionIndex, offset: end } },
        section,
      }));
    });
    if (matchCount >= MAX_MATCH_COUNT) return;
  }
}

/** Loads and folds the first chunks of `book`, so that this work overlaps with typing the query. */
export async function preloadSearchText(book: Book): Promise<void> {
  const chunkCount = Math.min((await loadManifest(book)).chunkStartIndexes.length, PRELOADED_CHUNK_COUNT);
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    for (const section of await loadTextChunk(book, chunkIndex)) getFoldedSection(section);
  }
}
