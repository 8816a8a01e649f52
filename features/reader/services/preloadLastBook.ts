import { findLastOpenedBook, useBookStore } from '@/services/library/books';
import { loadSavedPosition } from '@/services/reading/openBook';
import { activateBookPrefs } from '@/services/reading/readingPrefs';
import { getSession } from '@/services/reading/session';

import { useReaderState } from '../store';
import { describeBook, readerPage } from './webSurface';

/**
 * Lays out the most recently read book in the hidden reader, because most sessions continue it. This also
 * loads the fonts and compiles the code that any other book needs.
 */
export async function preloadLastBook(): Promise<void> {
  const book = findLastOpenedBook(useBookStore.getState().books);
  // A scan opens in the native view.
  if (!book || (book.format === 'pdf' && !book.hasTextLayer)) return;
  const position = await loadSavedPosition(book);
  if (getSession()) return;
  activateBookPrefs(book.id);
  const settings = useReaderState.getState().displaySettings;
  if (settings) await readerPage.openBook({ ...describeBook(book), sessionId: null, position, settings });
}
