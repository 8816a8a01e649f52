import { create } from 'zustand';

import { getProgress, type BookManifest } from '@/books/manifest';
import { comparePositions } from '@/books/text/positions';
import type { TextPosition } from '@/books/text/types';
import type { Book } from '@/services/library/books';
import type { LocationReport } from '@/webview/reader/protocol';

import { flushProgress, scheduleProgressSave } from './progress';

const FIRST_PAINT_DELAY_MS = 80;

/** One opening of a book in the reader. */
export interface ReaderSession {
  readonly id: number;
  /** The book as it was when the session started. */
  readonly book: Book;
  readonly status: 'loading' | 'ready' | 'failed';
  /** Both are null until the manifest is loaded and the saved location is resolved. */
  readonly manifest: BookManifest | null;
  readonly position: TextPosition | null;
  /** Null until a page is displayed. */
  readonly report: LocationReport | null;
  readonly progress: number;
  /** True once the first page has had time to paint. Work that the page does not need waits for it. */
  readonly hasPainted?: boolean;
  /** True once opening has taken long enough to need a progress indicator. */
  readonly isSlowToOpen?: boolean;
  /** The reader offers a return to the origin of this jump. */
  readonly lastJump?: { readonly origin: TextPosition; readonly target: TextPosition };
}

export const useReaderSession = create<{ session: ReaderSession | null }>(() => ({ session: null }));

export function getSession(): ReaderSession | null {
  return useReaderSession.getState().session;
}

/** Has no effect when the session `sessionId` has ended. */
export function updateSession(sessionId: number, changes: Partial<ReaderSession>): void {
  const session = getSession();
  if (session?.id === sessionId) useReaderSession.setState({ session: { ...session, ...changes } });
}

/** Records the page that a surface displays. Only a turn, a jump or a first opening is saved. */
export function reportLocation(sessionId: number, report: LocationReport): void {
  const session = getSession();
  if (session?.id !== sessionId || !session.manifest) return;
  const { book, manifest } = session;
  const progress = report.isAtEnd ? 1 : getProgress(manifest, report.position);
  // Keeping the identity of an unchanged position saves a render of everything that displays it.
  const isUnchanged = session.position && comparePositions(session.position, report.position) === 0;
  const position = isUnchanged ? session.position : report.position;
  updateSession(sessionId, { status: 'ready', position, report, progress });

  const isFirstReport = session.report === null;
  if (isFirstReport) setTimeout(() => updateSession(sessionId, { hasPainted: true }), FIRST_PAINT_DELAY_MS);
  const hasMoved = report.cause === 'turn' || report.cause === 'jump';
  if (hasMoved || (isFirstReport && book.location === '')) {
    scheduleProgressSave({
      book,
      position: report.position,
      progress,
      isInitial: !hasMoved && !report.isAtEnd,
    });
  }
}

export function endSession(): void {
  void flushProgress();
  useReaderSession.setState({ session: null });
}
