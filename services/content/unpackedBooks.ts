import { getBookPaths, UNPACKED_ROOT } from '@/books/storageLayout';
import { getDatabase } from '@/services/database';
import { getAdapter } from '@/services/device';
import { findBook } from '@/services/library/books';
import { createSingleFlight } from '@/utils/singleFlight';

const MAX_UNPACKED_BYTES = 512 * 1024 * 1024;

const runSingleFlight = createSingleFlight<void>();

/** Stores the size of the unpacked directory of `bookId`. Has no effect before the book's row exists. */
export async function recordUnpackedSize(bookId: string): Promise<void> {
  const byteCount = await getAdapter('files').getSize(getBookPaths(bookId).unpackedDirectory);
  await getDatabase().runStatement(
    'INSERT OR REPLACE INTO unpackedBooks (bookId, byteCount) SELECT id, ? FROM books WHERE id = ?',
    [byteCount, bookId],
  );
}

/** Extracts the EPUB at `archivePath` into the cache of `bookId`, unless it is already there. */
export function ensureArchiveExtracted(bookId: string, archivePath: string): Promise<void> {
  return runSingleFlight(bookId, async () => {
    const files = getAdapter('files');
    const archives = getAdapter('archives');
    const { archiveDirectory, archiveEntries } = getBookPaths(bookId);
    if (await files.hasPath(archiveEntries)) return;
    await files.deletePath(archiveDirectory);
    await archives.extractEntries(archivePath, archiveDirectory);
    if (findBook(bookId)) await recordUnpackedSize(bookId);
    await files.writeFile(`${archiveEntries}.part`, JSON.stringify(await archives.listEntries(archivePath)));
    await files.movePath(`${archiveEntries}.part`, archiveEntries);
  });
}

async function deleteUnpackedBook(bookId: string): Promise<void> {
  const { unpackedDirectory, archiveEntries } = getBookPaths(bookId);
  // The entry list marks a complete extraction, so it is deleted first.
  await getAdapter('files').deletePath(archiveEntries);
  await getAdapter('files').deletePath(unpackedDirectory);
  await getDatabase().runStatement('DELETE FROM unpackedBooks WHERE bookId = ?', [bookId]);
}

/**
 * Deletes unpacked books, least recently read first, until the rest fit in `maxBytes`. The most recently
 * read book always stays, because it may be open.
 */
export async function evictUnpackedBooks(maxBytes = MAX_UNPACKED_BYTES): Promise<void> {
  const rows = await getDatabase().queryRows<{ bookId: string }>(
    `SELECT bookId FROM (
       SELECT bookId, row_number() OVER recency AS rowNumber, sum(byteCount) OVER recency AS totalBytes
       FROM unpackedBooks JOIN books ON id = bookId
       WINDOW recency AS (ORDER BY lastOpenedAt DESC, addedAt DESC, id)
     ) WHERE rowNumber > 1 AND totalBytes > ?`,
    [maxBytes],
  );
  for (const { bookId } of rows) await deleteUnpackedBook(bookId);
}

/** Call only while no book is open. A directory without a book belongs to a running import, and stays. */
export async function deleteAllUnpackedBooks(): Promise<void> {
  for (const { name } of await getAdapter('files').listDirectory(UNPACKED_ROOT)) {
    if (findBook(name)) await deleteUnpackedBook(name);
  }
}
