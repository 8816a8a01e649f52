import { CACHE_ROOT, CACHE_VERSION_NAME, getBookPaths, STAGING_ROOT } from '@/books/storageLayout';
import { getDatabase } from '@/services/database';
import { getAdapter } from '@/services/device';
import { listContributions } from '@/services/features';
import { logError } from '@/utils/logging';

/** Holds one empty file, named by book ID, for each import or deletion in progress. */
const JOURNAL_DIRECTORY = `${STAGING_ROOT}/journal`;

/** Unless `bookId` has a row, deletes the book's files and what features store for it. */
export async function deleteFilesIfOrphaned(bookId: string): Promise<void> {
  const rows = await getDatabase().queryRows('SELECT id FROM books WHERE id = ?', [bookId]);
  if (rows.length > 0) return;
  const cleanupResults = await Promise.allSettled(
    listContributions('bookCleanupTasks').map(async (task) => task(bookId)),
  );
  const { bookDirectory, preparedDirectory, unpackedDirectory } = getBookPaths(bookId);
  for (const directory of [bookDirectory, preparedDirectory, unpackedDirectory])
    await getAdapter('files').deletePath(directory);
  for (const result of cleanupResults) if (result.status === 'rejected') throw result.reason;
}

/**
 * Runs `task`, which inserts or deletes the row of `bookId`, and then deletes the book's files if it has
 * no row. If the process is killed first, `cleanUpStorage` does the same on the next start.
 */
export async function runJournaled<Result>(
  bookId: string,
  task: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  const files = getAdapter('files');
  const journalPath = `${JOURNAL_DIRECTORY}/${bookId}`;
  const stagingDirectory = `${STAGING_ROOT}/${bookId}`;

  async function finishJournal(): Promise<void> {
    await deleteFilesIfOrphaned(bookId);
    await files.deletePath(stagingDirectory);
    await files.deletePath(journalPath);
  }

  await files.writeFile(journalPath, '');
  try {
    return await task(stagingDirectory);
  } finally {
    await finishJournal().catch((error: unknown) => logError('finishJournal', error));
  }
}

/** Deletes the files of interrupted operations and of other cache versions. Runs before any other write. */
export async function cleanUpStorage(): Promise<void> {
  const files = getAdapter('files');
  for (const { name } of await files.listDirectory(JOURNAL_DIRECTORY)) {
    await deleteFilesIfOrphaned(name).catch((error: unknown) => logError('cleanUpStorage', error));
  }
  await files.deletePath(STAGING_ROOT);
  for (const { name } of await files.listDirectory(CACHE_ROOT)) {
    if (name !== CACHE_VERSION_NAME) await files.deletePath(`${CACHE_ROOT}/${name}`);
  }
}
