import { loadSectionText, restoreEpubSection } from '@/services/content/preparedFiles';
import { findBook, type Book } from '@/services/library/books';
import { fileRangeHandlers } from '@/services/pages/fileRanges';
import { PageConnection } from '@/services/pages/pageConnection';
import { setGestureZoom, useReadingPrefs } from '@/services/reading/readingPrefs';
import { reportLocation } from '@/services/reading/session';
import { loadTranslatedSentences, useTranslatedText } from '@/services/reading/translatedText';
import { readerHostMethods, readerMethods, type LocationReport } from '@/webview/reader/protocol';

import { toggleBars, useReaderState } from '../store';
import { pauseAutoScroll } from './autoScroll';
import { followLink } from './links';
import { reportSelection } from './selectionReports';

/** The latest report that the page sent from behind the native view. */
let withheldReport: { sessionId: number; report: LocationReport } | null = null;

export const readerConnection = new PageConnection('reader', readerMethods, readerHostMethods, {
  ...fileRangeHandlers,
  loadTranslatedSentences,
  reportSelection,
  reportLocation({ sessionId, report }) {
    if (useReaderState.getState().renderer === 'web') reportLocation(sessionId, report);
    else withheldReport = { sessionId, report };
  },
  reportCenterTap: toggleBars,
  reportLinkPress: followLink,
  reportZoom: setGestureZoom,
  reportAutoScrollPause: pauseAutoScroll,
  async restoreSection({ bookId, sectionIndex }) {
    const book = findBook(bookId);
    if (book?.format === 'epub') await restoreEpubSection(book, sectionIndex);
    if (book?.format === 'pdf') await loadSectionText(book, sectionIndex);
  },
});

export const readerPage = readerConnection.client;

/** Called when the page replaces the native view, whose reports have no text range. */
export function publishWithheldReport(): void {
  if (withheldReport) reportLocation(withheldReport.sessionId, { ...withheldReport.report, cause: 'layout' });
  withheldReport = null;
}

export function isBookReflowed({ format, hasTextLayer }: Book): boolean {
  const isTranslated = useTranslatedText.getState().translatedText !== null;
  return format === 'pdf' && hasTextLayer && (useReadingPrefs.getState().isPdfReflowed || isTranslated);
}

/** Returns the parameters of `openBook` that identify the content. */
export function describeBook(book: Book, isReflowed = isBookReflowed(book)) {
  const { id, format, filePath, fileSize, language } = book;
  const reflow = isReflowed ? { language } : undefined;
  return { bookId: id, format, file: { path: filePath, size: fileSize }, reflow };
}
