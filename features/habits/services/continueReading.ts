import { findLastOpenedBook, useBookStore } from '@/services/library/books';
import { openTab } from '@/services/navigation';
import { openBook } from '@/services/reading/openBook';
import { useIsReaderFocused } from '@/services/reading/readerFocus';

/** Shows the book that was opened last, or the library when there is none. */
export function continueReading(): void {
  if (useIsReaderFocused.getState()) return;
  const book = findLastOpenedBook(useBookStore.getState().books);
  if (book) openBook(book);
  else openTab('Library');
}
