import type { Book } from '@/services/library/books';
import type { Collection } from '@/services/library/collections';
import { getReadingStatus, type ReadingStatus } from '@/services/library/readingStatus';

export type BookFilter =
  { type: 'all' } | { type: 'status'; status: ReadingStatus } | { type: 'collection'; collectionId: string };

export const ALL_BOOKS_FILTER: BookFilter = { type: 'all' };

/** Replaces a stored filter whose collection no longer exists. */
export function resolveFilter(filter: BookFilter, collections: readonly Collection[]): BookFilter {
  const isStale = filter.type === 'collection' && !collections.some(({ id }) => id === filter.collectionId);
  return isStale ? ALL_BOOKS_FILTER : filter;
}

export function filterBooks(
  books: readonly Book[],
  filter: BookFilter,
  collections: readonly Collection[],
): readonly Book[] {
  if (filter.type === 'all') return books;
  if (filter.type === 'status') return books.filter((book) => getReadingStatus(book) === filter.status);
  const collection = collections.find(({ id }) => id === filter.collectionId);
  return books.filter(({ id }) => collection?.bookIds.has(id));
}

export function countBooksByStatus(books: readonly Book[]): Record<ReadingStatus, number> {
  const counts = { reading: 0, unread: 0, finished: 0 };
  for (const book of books) counts[getReadingStatus(book)]++;
  return counts;
}
