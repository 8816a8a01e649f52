import { create } from 'zustand';

import type { Utterance } from '@/books/speech/utterances';

interface ReadAloudState {
  /** The book in the player, also while it is paused. */
  bookId: string | null;
  isPlaying: boolean;
}

export interface SentenceEvent {
  bookId: string;
  utterance: Utterance;
}

/** Replaces what is spoken for a book, for example with its translation. */
export interface SpeechOverride {
  language: string;
  /** May wait until the text exists. An empty string skips the sentence. Must not use a timer or a WebView. */
  loadText(utterance: Utterance): Promise<string>;
}

/** Written only by the player. */
export const useReadAloud = create<ReadAloudState>(() => ({ bookId: null, isPlaying: false }));

/** Overrides by book ID. */
export const useSpeechOverrides = create<Record<string, SpeechOverride | undefined>>(() => ({}));

const sentenceListeners = new Set<(event: SentenceEvent) => void>();

/** Calls `listener` when a sentence starts, also in the background. Returns a function that removes it. */
export function addSentenceListener(listener: (event: SentenceEvent) => void): () => void {
  sentenceListeners.add(listener);
  return () => sentenceListeners.delete(listener);
}

export function emitSentenceEvent(event: SentenceEvent): void {
  sentenceListeners.forEach((listener) => listener(event));
}

/** If the book is in the player, its current sentence restarts with the new text and language. */
export function setSpeechOverride(bookId: string, override: SpeechOverride | undefined): void {
  useSpeechOverrides.setState({ [bookId]: override });
}
