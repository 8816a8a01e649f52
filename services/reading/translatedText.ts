import { create } from 'zustand';

import type { TranslatedSentence, TranslationDisplay } from '@/webview/reader/protocol';

export interface TranslatedText {
  display: TranslationDisplay;
  /** Returns the sentences of a section that have a translation, in reading order. */
  loadSentences(sectionIndex: number): Promise<TranslatedSentence[]>;
}

/** The translation that the reader displays for the open book, or null for the original text alone. */
export const useTranslatedText = create<{ translatedText: TranslatedText | null }>(() => ({
  translatedText: null,
}));

export async function loadTranslatedSentences(sectionIndex: number): Promise<TranslatedSentence[]> {
  return useTranslatedText.getState().translatedText?.loadSentences(sectionIndex) ?? [];
}
