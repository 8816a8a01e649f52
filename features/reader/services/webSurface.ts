import { restoreEpubSection } from '@/services/content/preparedFiles';
import { findBook, type Book } from '@/services/library/books';
import { fileRangeHandlers } from '@/services/pages/fileRanges';
import { PageConnection } from '@/services/pages/pageConnection';
import { setGestureZoom } from '@/services/reading/readingPrefs';
import { reportLocation } from '@/services/reading/session';
import { readerHostMethods, readerMethods } from '@/webview/reader/protocol';

import { toggleBars, useReaderState } from '../store';
import { pauseAutoScroll } from './autoScroll';
import { followLink } from './links';
import { reportSelection } from './selectionReports';

export const readerConnection = new PageConnection('reader', readerMethods, readerHostMethods, {
  ...fileRangeHandlers,
  reportSelection,
  reportLocation({ sessionId, report }) {
    if (useReaderState.getState().renderer === 'web') reportLocation(sessionId, report);
  },
  reportCenterTap: toggleBars,
  reportLinkPress: followLink,
  reportZoom: setGestureZoom,
  reportAutoScrollPause: pauseAutoScroll,
  async restoreSection({ bookId, sectionIndex }) {
    const book = findBook(bookId);
    if (book) await restoreEpubSection(book, sectionIndex);
  },
});

export const readerPage = readerConnection.client;

/** Returns the parameters of `openBook` that identify the content. */
export function describeBook({ id, format, filePath, fileSize }: Book) {
  return { bookId: id, format, file: { path: filePath, size: fileSize } };
}
