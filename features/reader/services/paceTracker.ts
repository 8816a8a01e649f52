import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { EPUB_PAGE_WEIGHT, getChunkIndex, type BookManifest } from '@/books/manifest';
import type { TextPosition } from '@/books/text/types';
import { loadTextChunk } from '@/services/content/preparedFiles';
import { getAdapter } from '@/services/device';
import type { Book } from '@/services/library/books';
import { getSession, useReaderSession, type ReaderSession } from '@/services/reading/session';
import { sumBy } from '@/utils/arrays';
import { logError } from '@/utils/logging';
import type { LocationReport } from '@/webview/reader/protocol';

import {
  addPaceSample,
  countCharactersBefore,
  getDefaultPace,
  type BookLength,
  type PaceSample,
} from './readingPace';

/** The nominal length of a page of a scan or a comic. */
const IMAGE_PAGE_LENGTH = 750;
/** Scrolling reports in bursts, so a sample spans several reports. */
const MIN_SAMPLE_SECONDS = 20;

type PacesByKey = Record<string, PaceSample | undefined>;

export const usePaces = create(
  persist((): PacesByKey => ({}), { name: 'reading-pace', storage: createJSONStorage(() => AsyncStorage) }),
);

/** Null until the open book has been measured. */
export const useBookLength = create<{ length: BookLength | null }>(() => ({ length: null }));

let sampleStart: { position: TextPosition; time: number } | null = null;

/** Books in one language share a pace. A book without text or without a language has its own. */
function getPaceKey({ id, language, hasTextLayer }: Book): string {
  return (hasTextLayer && language?.split('-')[0]) || id;
}

export function getBookPace(paces: PacesByKey, book: Book): PaceSample {
  return paces[getPaceKey(book)] ?? getDefaultPace(book.language);
}

async function measurePageLength(
  book: Book,
  manifest: BookManifest,
  position: TextPosition,
): Promise<number> {
  if (!book.hasTextLayer) return IMAGE_PAGE_LENGTH;
  if (manifest.format === 'epub') return EPUB_PAGE_WEIGHT;
  const pages = await loadTextChunk(book, getChunkIndex(manifest, position.sectionIndex));
  return sumBy(pages, ({ text }) => text.length || IMAGE_PAGE_LENGTH) / pages.length;
}

async function measureBookLength({ id, book, manifest, position }: ReaderSession): Promise<void> {
  if (!manifest || !position) return;
  const charactersPerPage = await measurePageLength(book, manifest, position);
  if (getSession()?.id === id) useBookLength.setState({ length: { manifest, charactersPerPage } });
}

function recordReport(book: Book, { position, cause }: LocationReport): void {
  if (cause === 'layout') return;
  const { length } = useBookLength.getState();
  const time = Date.now();
  if (cause === 'turn' && sampleStart && length) {
    const seconds = (time - sampleStart.time) / 1000;
    if (seconds < MIN_SAMPLE_SECONDS) return;
    const characterCount =
      countCharactersBefore(length, position) - countCharactersBefore(length, sampleStart.position);
    usePaces.setState((paces) => ({
      [getPaceKey(book)]: addPaceSample(getBookPace(paces, book), { characterCount, seconds }),
    }));
  }
  sampleStart = { position, time };
}

export function startPaceTracker(): void {
  getAdapter('lifecycle').addListener(() => {
    sampleStart = null;
  });
  useReaderSession.subscribe(({ session }, { session: previousSession }) => {
    if (session?.id !== previousSession?.id) useBookLength.setState({ length: null });
    if (session?.hasPainted && !previousSession?.hasPainted)
      measureBookLength(session).catch((error: unknown) =>
        logError(`measureBookLength(${session.book.id})`, error),
      );
    if (session?.report && session.report !== previousSession?.report)
      recordReport(session.book, session.report);
  });
}
