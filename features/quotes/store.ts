import { create } from 'zustand';

import type { SelectedPassage } from '@/services/reading/selection';

export const useQuoteStore = create<{ passage: SelectedPassage | null }>(() => ({ passage: null }));

export function closeQuoteSheet(): void {
  useQuoteStore.setState({ passage: null });
}
