import type { Book } from '@/services/library/books';

export const SORT_FIELDS = ['lastRead', 'title', 'author', 'addedAt', 'progress'] as const;
export type SortField = (typeof SORT_FIELDS)[number];

export interface SortOrder {
  field: SortField;
  direction: 'ascending' | 'descending';
}

export function getDefaultSortOrder(field: SortField): SortOrder {
  return { field, direction: field === 'title' || field === 'author' ? 'ascending' : 'descending' };
}

/** Sorts text by the collation of `language`, with digits compared as numbers. Ties are ordered by title. */
export function sortBooks(books: readonly Book[], { field, direction }: SortOrder, language: string): Book[] {
  const collator = new Intl.Collator(language, { numeric: true });
  const comparators: Record<SortField, (first: Book, second: Book) => number> = {
    title: (first, second) => collator.compare(first.title, second.title),
    author: (first, second) =>
      Number(!first.author) - Number(!second.author) || collator.compare(first.author, second.author),
    addedAt: (first, second) => first.addedAt - second.addedAt,
    progress: (first, second) => first.progress - second.progress,
    lastRead: (first, second) => (first.lastOpenedAt ?? 0) - (second.lastOpenedAt ?? 0),
  };
  const sign = direction === 'ascending' ? 1 : -1;
  return [...books].sort(
    (first, second) => sign * comparators[field](first, second) || comparators.title(first, second),
  );
}
