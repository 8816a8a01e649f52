import pLimit from 'p-limit';

import { createCollapsedRange } from '@/books/text/positions';
import type { TextPosition } from '@/books/text/types';
import { trackEvent } from '@/services/analytics';
import { createLocation } from '@/services/content/locations';
import { getAdapter } from '@/services/device';
import { updateBook, type Book } from '@/services/library/books';
import { showErrorToast } from '@/services/toasts';

const SAVE_INTERVAL_MS = 2000;

export interface ProgressUpdate {
  book: Book;
  position: TextPosition;
  progress: number;
  /** True for the page at which a book first opens. It has no timestamp, so a merged backup outranks it. */
  isInitial?: boolean;
}

const enqueueTask = pLimit(1);
let pendingUpdate: ProgressUpdate | null = null;
let throttleTimeout: ReturnType<typeof setTimeout> | null = null;

/** Saves immediately, after any earlier save. Uses no timer, so it also works in the background. */
export function saveProgress({ book, position, progress, isInitial }: ProgressUpdate): Promise<void> {
  return enqueueTask(async () => {
    const location = await createLocation(book, createCollapsedRange(position));
    await updateBook(book.id, { location, progress, ...(!isInitial && { locationUpdatedAt: Date.now() }) });
  }).catch(showErrorToast);
}

/** Saves the throttled update, if any, and resolves once every save has finished. */
export function flushProgress(): Promise<void> {
  const update = pendingUpdate;
  pendingUpdate = null;
  return update ? saveProgress(update) : enqueueTask(() => undefined);
}

/** Saves at most once per `SAVE_INTERVAL_MS`: immediately if possible, otherwise when the interval ends. */
export function scheduleProgressSave(update: ProgressUpdate): void {
  pendingUpdate = update;
  if (throttleTimeout) return;
  void flushProgress();
  throttleTimeout = setTimeout(() => {
    throttleTimeout = null;
    if (pendingUpdate) scheduleProgressSave(pendingUpdate);
  }, SAVE_INTERVAL_MS);
}

export function flushProgressOnBackground(): void {
  getAdapter('lifecycle').addListener((isForeground) => {
    if (!isForeground) void flushProgress();
  });
}

export function recordBookOpened(book: Book): void {
  trackEvent('book_opened');
  updateBook(book.id, { lastOpenedAt: Date.now() }).catch(showErrorToast);
}
