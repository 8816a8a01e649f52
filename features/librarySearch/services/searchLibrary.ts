import { UNSPACED_CHARACTER } from '@/books/pdf/lineJoins';
import { createLocatedExcerpt, type LocatedExcerpt } from '@/books/search/locatedExcerpt';
import { createSearchPattern, findMatches, MAX_QUERY_LENGTH } from '@/books/search/matching';
import { isTermBoundary } from '@/books/search/terms';
import { loadManifest, loadSectionText } from '@/services/content/preparedFiles';
import { findBook, type Book } from '@/services/library/books';

import { findCandidates } from './searchIndex';

export const RESULT_PAGE_SIZE = 5;
const EXCERPTS_PER_BOOK = 3;

export interface BookResult {
  book: Book;
  excerpts: LocatedExcerpt[];
}

export function isSearchableQuery(query: string): boolean {
  return query.length <= MAX_QUERY_LENGTH && (query.length > 1 || UNSPACED_CHARACTER.test(query));
}

async function findExcerpts(
  book: Book,
  sectionIndexes: number[],
  pattern: RegExp,
): Promise<LocatedExcerpt[]> {
  const manifest = await loadManifest(book);
  const excerpts: LocatedExcerpt[] = [];
  for (const sectionIndex of new Set(sectionIndexes)) {
    const section = await loadSectionText(book, sectionIndex);
    for (const range of findMatches(section, pattern)) {
      if (!isTermBoundary(section.text, range.start)) continue;
      excerpts.push(createLocatedExcerpt(manifest, { ...range, section, sectionIndex }));
      if (excerpts.length === EXCERPTS_PER_BOOK) return excerpts;
    }
  }
  return excerpts;
}

/** Yields each indexed book that contains `query` at the start of a word, with its first matches. */
export async function* searchLibrary(query: string, signal?: AbortSignal): AsyncGenerator<BookResult> {
  const pattern = createSearchPattern(query);
  if (!pattern) return;
  for (const { bookId, sectionIndexes } of await findCandidates(query)) {
    if (signal?.aborted) return;
    const book = findBook(bookId);
    if (!book) continue;
    const excerpts = await findExcerpts(book, sectionIndexes, pattern);
    if (excerpts.length > 0) yield { book, excerpts };
  }
}
