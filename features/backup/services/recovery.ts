import { BOOKS_ROOT, getBookPaths, TEXT_SOURCE_FILE_NAME } from '@/books/storageLayout';
import { importFile } from '@/features/import';
import { getDatabase, replaceLibraryDatabase } from '@/services/database';
import { createSnapshot, findLatestSnapshot, type Snapshot } from '@/services/database/snapshots';
import { getAdapter } from '@/services/device';
import { deleteFilesIfOrphaned } from '@/services/library/bookFiles';
import { findBook, useBookStore } from '@/services/library/books';
import { deleteBooks } from '@/services/library/deleteBooks';
import { logError } from '@/utils/logging';

const SNAPSHOT_INTERVAL_MS = 24 * 60 * 60 * 1000;
/** Exists from the start of a recovery until the rows agree with the book directories. */
const RECOVERY_MARKER_PATH = 'recovery-pending';

export async function createDailySnapshot(): Promise<void> {
  if (useBookStore.getState().books.length === 0) return;
  const snapshotAge = Math.abs(Date.now() - ((await findLatestSnapshot())?.createdAt ?? 0));
  if (snapshotAge >= SNAPSHOT_INTERVAL_MS) await createSnapshot(getDatabase());
}

/** Replaces the damaged database with `snapshot`, or with an empty one. The app must then start again. */
export async function recoverDatabase(snapshot: Snapshot | null): Promise<void> {
  await getAdapter('files').writeFile(RECOVERY_MARKER_PATH, '');
  await replaceLibraryDatabase(snapshot);
}

async function importBookDirectory(bookId: string): Promise<void> {
  const files = getAdapter('files');
  const { bookDirectory } = getBookPaths(bookId);
  const names = (await files.listDirectory(bookDirectory)).map((entry) => entry.name);
  const name = [TEXT_SOURCE_FILE_NAME, 'book.epub', 'book.pdf'].find((candidate) =>
    names.includes(candidate),
  );
  if (name)
    await importFile({
      file: { uri: files.getUri(`${bookDirectory}/${name}`), name, size: null },
      source: 'import',
      allowDuplicate: true,
    });
  await deleteFilesIfOrphaned(bookId);
}

/** After a recovery, removes the books that were deleted since the snapshot and imports those added since. */
export async function reconcileRecoveredLibrary(): Promise<void> {
  const files = getAdapter('files');
  if (!(await files.hasPath(RECOVERY_MARKER_PATH))) return;
  const storedIds = new Set((await files.listDirectory(BOOKS_ROOT)).map(({ name }) => name));
  await deleteBooks(
    useBookStore
      .getState()
      .books.map(({ id }) => id)
      .filter((id) => !storedIds.has(id)),
  );
  for (const bookId of storedIds) {
    if (!findBook(bookId))
      await importBookDirectory(bookId).catch((error: unknown) =>
        logError(`importBookDirectory(${bookId})`, error),
      );
  }
  await files.deletePath(RECOVERY_MARKER_PATH);
}
