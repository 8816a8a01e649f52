import { updateBook, type Book } from './books';

export const READING_STATUSES = ['reading', 'unread', 'finished'] as const;
export type ReadingStatus = (typeof READING_STATUSES)[number];

export function getReadingStatus({ progress, lastOpenedAt }: Book): ReadingStatus {
  if (progress === 1) return 'finished';
  return progress === 0 && lastOpenedAt === null ? 'unread' : 'reading';
}

/** Keeps the saved location. */
export function markBookFinished(bookId: string): Promise<void> {
  return updateBook(bookId, { progress: 1, locationUpdatedAt: Date.now() });
}

/** Resets the location, so that the book opens at its start. */
export function markBookUnread(bookId: string): Promise<void> {
  return updateBook(bookId, { progress: 0, location: '', lastOpenedAt: null, locationUpdatedAt: Date.now() });
}

/** Undoes a status change. The parameter is the book as it was before the change. */
export function restoreReadingStatus({ id, progress, location, lastOpenedAt }: Book): Promise<void> {
  return updateBook(id, { progress, location, lastOpenedAt, locationUpdatedAt: Date.now() });
}
