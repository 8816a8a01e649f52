import type { Book } from '@/services/library/books';
import { getItemAt } from '@/utils/arrays';

import { CollationIndex } from './collationIndex';

export const SORT_FIELDS = ['lastRead', 'title', 'author', 'addedAt', 'progress'] as const;
export type SortField = (typeof SORT_FIELDS)[number];

export interface SortOrder {
  field: SortField;
  direction: 'ascending' | 'descending';
}

/** A title such as `¿Quién?` or `《红楼梦》` sorts by its first letter. */
const LEADING_PUNCTUATION = /^[\s"'‘“«([¡¿….《「]+/;

const collationIndexes = new Map<string, CollationIndex>();

export function getDefaultSortOrder(field: SortField): SortOrder {
  return { field, direction: field === 'title' || field === 'author' ? 'ascending' : 'descending' };
}

export function getTextRanks(books: readonly Book[], field: 'title' | 'author', language: string): number[] {
  const indexKey = `${language}:${field}`;
  const collationIndex = collationIndexes.get(indexKey) ?? new CollationIndex(language);
  collationIndexes.set(indexKey, collationIndex);
  return collationIndex.getRanks(books.map((book) => book[field].replace(LEADING_PUNCTUATION, '')));
}

function getSortKeys(books: readonly Book[], field: SortField, language: string): number[] {
  if (field === 'title' || field === 'author') return getTextRanks(books, field, language);
  return books.map((book) => (field === 'lastRead' ? (book.lastOpenedAt ?? 0) : book[field]));
}

/**
 * Sorts text by the collation of `language`, with digits compared as numbers. One author's books are
 * ordered by title, with unknown authors last in both directions. Other ties put the newest book first.
 */
export function sortBooks(books: readonly Book[], { field, direction }: SortOrder, language: string): Book[] {
  const sign = direction === 'ascending' ? 1 : -1;
  const sortKeys = getSortKeys(books, field, language);
  const titleRanks = field === 'author' ? getTextRanks(books, 'title', language) : null;
  return books
    .map((book, index) => ({
      book,
      key: field === 'author' && !book.author ? Number.MAX_SAFE_INTEGER : sign * getItemAt(sortKeys, index),
      tieBreaker: titleRanks ? getItemAt(titleRanks, index) : -book.addedAt,
    }))
    .sort((first, second) => first.key - second.key || first.tieBreaker - second.tieBreaker)
    .map(({ book }) => book);
}
