import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { ALL_BOOKS_FILTER, type BookFilter } from './services/filterBooks';
import { getDefaultSortOrder, type SortOrder } from './services/sortBooks';

interface LibraryViewState {
  viewMode: 'grid' | 'list';
  sortOrder: SortOrder;
  filter: BookFilter;
}

export const useLibraryView = create(
  persist(
    (): LibraryViewState => ({
      viewMode: 'grid',
      sortOrder: getDefaultSortOrder('addedAt'),
      filter: ALL_BOOKS_FILTER,
    }),
    {
      name: 'library-view',
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);

export function updateLibraryView(changes: Partial<LibraryViewState>): void {
  useLibraryView.setState(changes);
}

/** `selectedIds` is null outside selection mode. */
export const useBookSelection = create<{ selectedIds: ReadonlySet<string> | null }>(() => ({
  selectedIds: null,
}));

export function selectBooks(bookIds: Iterable<string>): void {
  useBookSelection.setState({ selectedIds: new Set(bookIds) });
}

export function toggleBookSelection(bookId: string): void {
  const selectedIds = new Set(useBookSelection.getState().selectedIds);
  if (!selectedIds.delete(bookId)) selectedIds.add(bookId);
  useBookSelection.setState({ selectedIds });
}

export function endSelection(): void {
  useBookSelection.setState({ selectedIds: null });
}

export const useBookDetails = create<{ bookId: string | null }>(() => ({ bookId: null }));

export function openBookDetails(bookId: string): void {
  useBookDetails.setState({ bookId });
}

export function closeBookDetails(): void {
  useBookDetails.setState({ bookId: null });
}
