import type { Book } from '@/services/library/books';
import { getItemAt } from '@/utils/arrays';

import { CollationIndex } from './collationIndex';

export const SORT_FIELDS = ['lastRead', 'title', 'author', 'addedAt', 'progress'] as const;
export type SortField = (typeof SORT_FIELDS)[number];

export interface SortOrder {
  field: SortField;
  direction: 'ascending' | 'descending';
}

const collationIndexes = new Map<string, CollationIndex>();
const newestFirstByBooks = new WeakMap<readonly Book[], readonly Book[]>();

export function getDefaultSortOrder(field: SortField): SortOrder {
  return { field, direction: field === 'title' || field === 'author' ? 'ascending' : 'descending' };
}

export function getTextRanks(books: readonly Book[], field: 'title' | 'author', language: string): number[] {
  const indexKey = `${language}:${field}`;
  const collationIndex = collationIndexes.get(indexKey) ?? new CollationIndex(language);
  collationIndexes.set(indexKey, collationIndex);
  return collationIndex.getRanks(books.map((book) => book[field]));
}

/** Every other order starts from this one, so it is computed once for each state of the library. */
function sortByNewest(books: readonly Book[]): readonly Book[] {
  const sortedBooks =
    newestFirstByBooks.get(books) ?? [...books].sort((first, second) => second.addedAt - first.addedAt);
  newestFirstByBooks.set(books, sortedBooks);
  return sortedBooks;
}

/** A stable sort by integer `ranks`. A typed array sorts in native code, without a call for each comparison. */
function sortByRank(books: readonly Book[], ranks: readonly number[], sign: number): Book[] {
  const { length } = books;
  const keys = new Float64Array(ranks).map((rank, index) => sign * rank * length + index).sort();
  return [...keys].map((key) => getItemAt(books, key - Math.floor(key / length) * length));
}

/**
 * Sorts text by the collation of `language`, with digits compared as numbers. One author's books are
 * ordered by title, with unknown authors last in both directions. Other ties put the newest book first.
 */
export function sortBooks(books: readonly Book[], { field, direction }: SortOrder, language: string): Book[] {
  const sign = direction === 'ascending' ? 1 : -1;
  const sortByText = (items: readonly Book[], textField: 'title' | 'author', textSign: number) =>
    sortByRank(items, getTextRanks(items, textField, language), textSign);
  const newestFirst = sortByNewest(books);
  if (field === 'title') return sortByText(newestFirst, 'title', sign);
  if (field === 'author') {
    const sortedBooks = sortByText(sortByText(newestFirst, 'title', 1), 'author', sign);
    return [...sortedBooks.filter(({ author }) => author), ...sortedBooks.filter(({ author }) => !author)];
  }
  const getKey = (book: Book) => (field === 'lastRead' ? (book.lastOpenedAt ?? 0) : book[field]);
  return [...newestFirst].sort((first, second) => sign * (getKey(first) - getKey(second)));
}
