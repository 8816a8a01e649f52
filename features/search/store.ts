import { create } from 'zustand';

import type { SearchMatch } from './services/searchBook';

interface SearchState {
  isSheetOpen: boolean;
  /** The query that `matches` belong to. */
  query: string;
  status: 'idle' | 'searching' | 'done' | 'failed';
  matches: readonly SearchMatch[];
  /** The match that was last shown on the page. */
  activeMatch: SearchMatch | null;
}

export const useSearchStore = create<SearchState>(() => ({
  isSheetOpen: false,
  query: '',
  status: 'idle',
  matches: [],
  activeMatch: null,
}));

export function openSearchSheet(): void {
  useSearchStore.setState({ isSheetOpen: true });
}

export function closeSearchSheet(): void {
  useSearchStore.setState({ isSheetOpen: false });
}
