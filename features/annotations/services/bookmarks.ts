import pLimit from 'p-limit';

import { getTextAfter } from '@/books/search/excerpt';
import { comparePositions, createCollapsedRange, skipBlockSeparator } from '@/books/text/positions';
import type { TextPosition } from '@/books/text/types';
import { createLocation } from '@/services/content/locations';
import { loadSectionText } from '@/services/content/preparedFiles';
import type { Book } from '@/services/library/books';
import type { ReaderSession } from '@/services/reading/session';
import type { LocationReport } from '@/webview/reader/protocol';

import { useAnnotationStore, type AnnotationEntry } from '../store';
import { createAnnotation, deleteAnnotation } from './annotations';

/** Toggles run serially, so that a double tap does not create two bookmarks. */
const enqueueTask = pLimit(1);

function isOnCurrentPage({ book, report }: ReaderSession, position: TextPosition): boolean {
  if (!report) return false;
  // The native PDF view reports pages, not text offsets.
  if (book.format === 'pdf') return position.sectionIndex === report.position.sectionIndex;
  const { start, end } = report.visibleRange;
  const isVisible = comparePositions(start, position) <= 0 && comparePositions(position, end) < 0;
  return isVisible || comparePositions(position, report.position) === 0;
}

export function listPageBookmarks(entries: readonly AnnotationEntry[], session: ReaderSession) {
  return entries.filter(
    ({ annotation, range }) =>
      annotation.type === 'bookmark' && range && isOnCurrentPage(session, range.start),
  );
}

/** After a jump, the reading position can be in the middle of a sentence. */
function getBookmarkPosition({ position, visibleRange }: LocationReport): TextPosition {
  return visibleRange.start.sectionIndex === position.sectionIndex ? visibleRange.start : position;
}

async function createBookmark(book: Book, position: TextPosition): Promise<void> {
  const section = book.hasTextLayer ? await loadSectionText(book, position.sectionIndex) : null;
  const offset = skipBlockSeparator(section?.text ?? '', position.offset);
  const range = createCollapsedRange({ ...position, offset });
  const excerpt = section ? getTextAfter(section, offset).trim() : '';
  await createAnnotation(
    {
      bookId: book.id,
      type: 'bookmark',
      colour: 'yellow',
      location: await createLocation(book, range),
      quote: null,
      pageRects: [],
      selectedText: excerpt || null,
    },
    range,
  );
}

/** Deletes the bookmarks of the displayed page, or creates one when it has none. */
export function toggleBookmark(session: ReaderSession): Promise<void> {
  return enqueueTask(async () => {
    const bookmarks = listPageBookmarks(useAnnotationStore.getState().entries, session);
    for (const { annotation } of bookmarks) await deleteAnnotation(annotation);
    if (bookmarks.length === 0 && session.report)
      await createBookmark(session.book, getBookmarkPosition(session.report));
  });
}
