import { create } from 'zustand';

import type { SelectedPassage } from '@/services/reading/selection';

interface DictionaryState {
  sheet: { type: 'definition' | 'mentions'; passage: SelectedPassage } | null;
}

export const useDictionaryStore = create<DictionaryState>(() => ({ sheet: null }));

export function closeDictionarySheet(): void {
  useDictionaryStore.setState({ sheet: null });
}
