import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { SortOrder } from './services/sortBooks';

interface LibraryViewState {
  viewMode: 'grid' | 'list';
  sortOrder: SortOrder;
}

export const useLibraryView = create(
  persist(
    (): LibraryViewState => ({ viewMode: 'grid', sortOrder: { field: 'addedAt', direction: 'descending' } }),
    {
      name: 'library-view',
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);

export function updateLibraryView(changes: Partial<LibraryViewState>): void {
  useLibraryView.setState(changes);
}
