import { findMatches, findPageBreakMatch, getFoldedSection } from '@/books/search/matching';
import type { OffsetRange } from '@/books/text/extractText';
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
  /** The section in which the match starts. An excerpt is created only for a row on screen. */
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

function createRange(
  startSectionIndex: number,
  endSectionIndex: number,
  { start, end }: OffsetRange,
): TextRange {
  return {
    start: { sectionIndex: startSectionIndex, offset: start },
    end: { sectionIndex: endSectionIndex, offset: end },
  };
}

/** Yields the cumulative matches in reading order after each batch, and stops at `MAX_MATCH_COUNT`. */
export async function* searchBook(book: Book, pattern: RegExp): AsyncGenerator<SearchMatch[]> {
  const matches: SearchMatch[] = [];
  const addMatch = (section: SectionText, range: TextRange) =>
    matches.push({ index: matches.length, range, section });
  let sectionIndex = 0;
  let previousPage: SectionText | null = null;
  for await (const sections of loadSectionBatches(book)) {
    for (const section of sections) {
      const breakOffsets = previousPage && findPageBreakMatch(previousPage, section, pattern);
      if (previousPage && breakOffsets)
        addMatch(previousPage, createRange(sectionIndex - 1, sectionIndex, breakOffsets));
      for (const offsets of findMatches(section, pattern, MAX_MATCH_COUNT - matches.length))
        addMatch(section, createRange(sectionIndex, sectionIndex, offsets));
      if (book.format === 'pdf') previousPage = section;
      sectionIndex++;
    }
    yield matches.slice(0, MAX_MATCH_COUNT);
    if (matches.length >= MAX_MATCH_COUNT) return;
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
