import { useBookStore, type Book } from '@/services/library/books';
import { loadSavedPosition } from '@/services/reading/openBook';
import { activateBookPrefs } from '@/services/reading/readingPrefs';
import { getSession } from '@/services/reading/session';

import { useReaderState } from '../store';
import { describeBook, readerPage } from './webSurface';

function findLastReadBook(): Book | undefined {
  const openedBooks = useBookStore.getState().books.filter(({ lastOpenedAt }) => lastOpenedAt !== null);
  return openedBooks.sort((first, second) => (second.lastOpenedAt ?? 0) - (first.lastOpenedAt ?? 0))[0];
}

/**
 * Lays out the most recently read book in the hidden reader, because most sessions continue it. This also
 * loads the fonts and compiles the code that any other book needs.
 */
export async function preloadLastBook(): Promise<void> {
  const book = findLastReadBook();
  // A scan opens in the native view.
  if (!book || (book.format === 'pdf' && !book.hasTextLayer)) return;
  const position = await loadSavedPosition(book);
  if (getSession()) return;
  activateBookPrefs(book.id);
  const settings = useReaderState.getState().displaySettings;
  if (settings) await readerPage.openBook({ ...describeBook(book), sessionId: null, position, settings });
}
