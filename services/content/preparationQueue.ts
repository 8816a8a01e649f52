import pLimit from 'p-limit';

import { resolveOutlineOffsets } from '@/books/pdf/outlineOffsets';
import { CACHE_VERSION_NAME } from '@/books/storageLayout';
import { containsLetter } from '@/books/text/characters';
import { getDatabase } from '@/services/database';
import { runJournaled } from '@/services/library/bookFiles';
import { findBook, updateBook, type Book } from '@/services/library/books';
import { scheduleTask } from '@/services/scheduler';
import { logError } from '@/utils/logging';

import { ensureEpubPreparation } from './epubPreparation';
import { loadManifest, loadTextChunk, saveManifest } from './preparedFiles';
import { deleteAllUnpackedBooks, evictUnpackedBooks, recordUnpackedSize } from './unpackedBooks';

const enqueueTask = pLimit(1);
const pendingBookIds = new Set<string>();

/** Each chunk is a separate file, so an interrupted run resumes at the first missing chunk. */
async function preparePdf(book: Book): Promise<void> {
  let hasTextLayer = false;
  const manifest = await loadManifest(book);
  let { toc } = manifest;
  for (const [chunkIndex, startPageIndex] of manifest.chunkStartIndexes.entries()) {
    if (!findBook(book.id)) return;
    const pages = await scheduleTask('indexing', () => loadTextChunk(book, chunkIndex));
    hasTextLayer ||= pages.some(({ text }) => containsLetter(text));
    toc = resolveOutlineOffsets(toc, pages, startPageIndex);
  }
  if (toc.length > 0) await saveManifest(book, { ...manifest, toc });
  await updateBook(book.id, { hasTextLayer });
}

async function prepareBook(bookId: string): Promise<void> {
  const book = findBook(bookId);
  if (!book) return;
  // The journal deletes the files written here if the book is deleted in the meantime.
  await runJournaled(bookId, () =>
    book.format === 'pdf'
      ? preparePdf(book)
      : scheduleTask('indexing', () => ensureEpubPreparation(book).completion),
  );
  if (!findBook(bookId)) return;
  if (book.format === 'epub') await recordUnpackedSize(bookId);
  await getDatabase().runStatement(
    'INSERT OR REPLACE INTO preparedBooks (bookId, cacheVersion) SELECT id, ? FROM books WHERE id = ?',
    [CACHE_VERSION_NAME, bookId],
  );
  await evictUnpackedBooks();
}

/** Prepares the book in the background. After a failure, the first read of a missing file retries. */
export function enqueuePreparation(bookId: string): void {
  pendingBookIds.add(bookId);
  enqueueTask(() => prepareBook(bookId).finally(() => pendingBookIds.delete(bookId))).catch(
    (error: unknown) => logError(`prepareBook(${bookId})`, error),
  );
}

export function isPreparationPending(bookId: string): boolean {
  return pendingBookIds.has(bookId);
}

/** Resolves once every book enqueued so far has been processed. */
export function waitForPreparation(): Promise<void> {
  return enqueueTask(() => undefined);
}

/** Runs in the queue, so that it deletes no file that a preparation is reading. */
export function clearUnpackedCache(): Promise<void> {
  return enqueueTask(deleteAllUnpackedBooks);
}

/** Enqueues every book whose preparation was interrupted or used another cache version. */
export async function resumePreparation(): Promise<void> {
  const rows = await getDatabase().queryRows<{ id: string }>(
    `SELECT id FROM books WHERE id NOT IN (SELECT bookId FROM preparedBooks WHERE cacheVersion = ?)
     ORDER BY lastOpenedAt DESC, addedAt DESC`,
    [CACHE_VERSION_NAME],
  );
  for (const { id } of rows) enqueuePreparation(id);
  await enqueueTask(() => evictUnpackedBooks());
}
