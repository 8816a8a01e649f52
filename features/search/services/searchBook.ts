import { findMatches, getFoldedSection } from '@/books/search/matching';
import type { SectionText, TextRange } from '@/books/text/types';
import { loadManifest, loadTextChunk } from '@/services/content/preparedFiles';
import type { Book } from '@/services/library/books';

export const MAX_MATCH_COUNT = 5000;
/** Half of what the cache of prepared files holds. */
const MAX_PRELOADED_LENGTH = 4_000_000;
const CONCURRENT_READ_COUNT = 4;

export interface SearchMatch {
  /** The zero-based ordinal among the matches in the book. */
  readonly index: number;
  readonly range: TextRange;
  /** The source of the excerpt, which is created only for a row on screen. */
  readonly section: SectionText;
}

/** Yields the sections of `book` in reading order, a few text chunks at a time. */
async function* loadSectionBatches(book: Book): AsyncGenerator<SectionText[]> {
  const chunkIndexes = [...(await loadManifest(book)).chunkStartIndexes.keys()];
  while (chunkIndexes.length > 0) {
    const reads = chunkIndexes.splice(0, CONCURRENT_READ_COUNT).map((index) => loadTextChunk(book, index));
    yield (await Promise.all(reads)).flat();
  }
}

/** Yields batches of matches in reading order, and stops at `MAX_MATCH_COUNT`. */
export async function* searchBook(book: Book, pattern: RegExp): AsyncGenerator<SearchMatch[]> {
  let matchCount = 0;
  let sectionCount = 0;
  for await (const sections of loadSectionBatches(book)) {
    yield sections.flatMap((section) => {
      const sectionIndex = sectionCount++;
      return findMatches(section, pattern, MAX_MATCH_COUNT - matchCount).map(({ start, end }) => ({
        index: matchCount++,
        range: { start: { sectionIndex, offset: start }, end: { sectionIndex, offset: end } },
        section,
      }));
    });
    if (matchCount >= MAX_MATCH_COUNT) return;
  }
}

/** Loads and folds the text of `book`, so that this work overlaps with typing the query. */
export async function preloadSearchText(book: Book): Promise<void> {
  let preloadedLength = 0;
  for await (const sections of loadSectionBatches(book)) {
    for (const section of sections) preloadedLength += getFoldedSection(section).text.length;
    if (preloadedLength >= MAX_PRELOADED_LENGTH) return;
  }
}
