import { START_POSITION } from '@/books/text/positions';
import type { TextPosition } from '@/books/text/types';
import { resolveLocation } from '@/services/content/locations';
import { loadManifest } from '@/services/content/preparedFiles';
import { findBook, type Book } from '@/services/library/books';
import { navigation } from '@/services/navigation';
import { logError } from '@/utils/logging';

import { flushProgress, recordBookOpened } from './progress';
import { useIsReaderFocused } from './readerFocus';
import { activateBookPrefs } from './readingPrefs';
import { updateSession, useReaderSession } from './session';

/**
 * A book that takes longer gets a progress indicator, and the Reader route, which the Back action needs.
 * Rendering them delays the page, so each value exceeds an ordinary opening on a slow phone. The route also
 * makes the reader visible, in case a transparent WebView withholds the animation frames that pdf.js needs.
 */
const SLOW_OPEN_THRESHOLDS_MS = { epub: 400, pdf: 700 };

let nextSessionId = 0;

/**
 * Shows the reader together with its first page. Navigating and updating the book re-render the screens
 * below it, so they wait until that page has painted.
 */
function showReaderWhenReady(sessionId: number, book: Book): void {
  let hasNavigated = false;
  const timeout = setTimeout(() => {
    updateSession(sessionId, { isSlowToOpen: true });
    navigateToReader();
  }, SLOW_OPEN_THRESHOLDS_MS[book.format]);

  function navigateToReader(): void {
    if (!hasNavigated) navigation.navigate('Reader', undefined, { pop: true });
    hasNavigated = true;
  }

  const unsubscribe = useReaderSession.subscribe(({ session }) => {
    const isCurrent = session?.id === sessionId;
    if (isCurrent && session.status !== 'loading') useIsReaderFocused.setState(true);
    if (isCurrent && session.status === 'failed') navigateToReader();
    if (isCurrent && !session.hasPainted) return;
    unsubscribe();
    clearTimeout(timeout);
    if (!isCurrent) return;
    navigateToReader();
    recordBookOpened(book);
  });
}

export async function loadSavedPosition(book: Book): Promise<TextPosition> {
  await flushProgress();
  const range = await resolveLocation(book, (findBook(book.id) ?? book).location);
  return range?.start ?? START_POSITION;
}

/** Shows `book` in the reader at `targetPosition`, or at its saved location. */
export function openBook(book: Book, targetPosition?: TextPosition): void {
  const id = nextSessionId++;
  activateBookPrefs(book.id);
  Promise.all([loadManifest(book), targetPosition ?? loadSavedPosition(book), flushProgress()]).then(
    ([manifest, position]) => updateSession(id, { manifest, position }),
    (error: unknown) => {
      logError(`openBook(${book.id})`, error);
      updateSession(id, { status: 'failed' });
    },
  );
  useReaderSession.setState({
    session: {
      id,
      book,
      status: 'loading',
      manifest: null,
      position: null,
      report: null,
      progress: book.progress,
    },
  });
  showReaderWhenReady(id, book);
}
