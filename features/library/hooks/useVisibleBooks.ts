import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Book } from '@/services/library/books';
import { useCollectionStore } from '@/services/library/collections';
import { searchBooks } from '@/utils/searchBooks';

import { filterBooks, resolveFilter, type BookFilter } from '../services/filterBooks';
import { sortBooks } from '../services/sortBooks';
import { useLibraryView } from '../store';

export function useActiveFilter(): BookFilter {
  const filter = useLibraryView((state) => state.filter);
  return useCollectionStore(({ collections }) => resolveFilter(filter, collections));
}

/** A search covers the whole library, so a `query` that is not empty replaces the filter. */
export function useVisibleBooks(books: readonly Book[], query: string): readonly Book[] {
  const { language } = useTranslation().i18n;
  const sortOrder = useLibraryView((state) => state.sortOrder);
  const collections = useCollectionStore((state) => state.collections);
  const filter = useActiveFilter();
  const sortedBooks = useMemo(() => sortBooks(books, sortOrder, language), [books, sortOrder, language]);
  return query ? searchBooks(sortedBooks, query) : filterBooks(sortedBooks, filter, collections);
}
