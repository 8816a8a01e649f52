import { START_POSITION } from '@/books/text/positions';
import type { TextPosition } from '@/books/text/types';
import { resolveLocation } from '@/services/content/locations';
import { loadManifest } from '@/services/content/preparedFiles';
import { findBook, type Book } from '@/services/library/books';
import { navigation } from '@/services/navigation';
import { logError } from '@/utils/logging';

import { flushProgress } from './progress';
import { activateBookPrefs } from './readingPrefs';
import { updateSession, useReaderSession } from './session';

let nextSessionId = 0;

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
  navigation.navigate('Reader', undefined, { pop: true });
}
