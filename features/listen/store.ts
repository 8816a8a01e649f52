import { create } from 'zustand';

import type { BookManifest } from '@/books/manifest';
import type { Utterance } from '@/books/speech/utterances';
import type { TextPosition } from '@/books/text/types';
import { findTocIndex } from '@/books/toc';
import type { Book } from '@/services/library/books';
import { useReadAloud } from '@/services/reading/readAloud';

import type { Voice } from './services/voices';

type SleepTimer = { type: 'minutes'; minutes: number; endTime: number } | { type: 'chapterEnd' };

/** The book in the player and its current sentence. */
export interface Playback {
  readonly book: Book;
  readonly manifest: BookManifest;
  readonly language: string;
  readonly utterance: Utterance;
}

interface PlayerState {
  playback: Playback | null;
  /** The estimated position of the voice inside the current sentence. */
  spokenPosition: TextPosition | null;
  voice: Voice | null;
  isPlaying: boolean;
  isBuffering: boolean;
  hasFailed: boolean;
  /** False after the user has moved the page away from the current sentence. */
  isFollowing: boolean;
  sleepTimer: SleepTimer | null;
  openSheet: 'player' | 'speed' | 'voices' | null;
}

export const usePlayer = create<PlayerState>(() => ({
  playback: null,
  spokenPosition: null,
  voice: null,
  isPlaying: false,
  isBuffering: false,
  hasFailed: false,
  isFollowing: true,
  sleepTimer: null,
  openSheet: null,
}));

export function updatePlayer(changes: Partial<PlayerState>): void {
  usePlayer.setState(changes);
  const { playback, isPlaying } = usePlayer.getState();
  const bookId = playback?.book.id ?? null;
  const publishedState = useReadAloud.getState();
  if (publishedState.bookId !== bookId || publishedState.isPlaying !== isPlaying) {
    useReadAloud.setState({ bookId, isPlaying });
  }
}

export function setOpenSheet(openSheet: PlayerState['openSheet']): void {
  updatePlayer({ openSheet });
}

export function getChapterLabel({ manifest, utterance }: Playback): string {
  return manifest.toc[findTocIndex(manifest.toc, utterance.range.start)]?.label ?? '';
}
