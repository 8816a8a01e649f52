import { parseCfi } from '@/books/locators/cfi';
import { parsePageLocation } from '@/books/locators/pageLocation';
import { findLastOpenedBook, useBookStore, type Book } from '@/services/library/books';
import { loadSavedPosition } from '@/services/reading/openBook';
import { activateBookPrefs } from '@/services/reading/readingPrefs';
import { getSession } from '@/services/reading/session';

import { useReaderState } from '../store';
import { describeBook, readerPage } from './webSurface';

/** A scan opens in the native view, so the page does not need it. */
function isScan({ format, hasTextLayer }: Book): boolean {
  return format === 'pdf' && !hasTextLayer;
}

/** Needs no file read. The spine index of an EPUB is also its section index unless a chapter was split. */
function estimateSavedSectionIndex({ location }: Book): number {
  return parseCfi(location)?.start.spineIndex ?? parsePageLocation(location)?.start.sectionIndex ?? 0;
}

/** Lets the page read the files of `book` while the app loads its manifest and resolves its location. */
export async function prefetchBook(book: Book): Promise<void> {
  if (isScan(book)) return;
  const position = { sectionIndex: estimateSavedSectionIndex(book), offset: 0 };
  await readerPage.prefetchBook({ ...describeBook(book), position });
}

/**
 * Lays out the most recently read book in the hidden reader, because most sessions continue it. This also
 * loads the fonts and compiles the code that any other book needs.
 */
export async function preloadLastBook(): Promise<void> {
  const book = findLastOpenedBook(useBookStore.getState().books);
  if (!book || isScan(book)) return;
  const position = await loadSavedPosition(book);
  if (getSession()) return;
  activateBookPrefs(book.id);
  const settings = useReaderState.getState().displaySettings;
  if (settings) await readerPage.openBook({ ...describeBook(book), sessionId: null, position, settings });
}
