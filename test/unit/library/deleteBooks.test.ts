import { afterEach, expect, test, vi } from 'vitest';

import { getBookPaths } from '@/books/storageLayout';
import { getDatabase } from '@/services/database';
import { getAdapter } from '@/services/device';
import { registerFeatures } from '@/services/features';
import { useBookStore } from '@/services/library/books';
import { deleteBooks, finishPendingDeletions } from '@/services/library/deleteBooks';

import { createEpub } from '../../support/books';
import { importBook, setUpTemporaryLibrary } from '../../support/library';

setUpTemporaryLibrary();
afterEach(() => registerFeatures([]));

function checkDirectories(bookId) {
  const { bookDirectory, preparedDirectory, unpackedDirectory } = getBookPaths(bookId);
  return Promise.all(
    [bookDirectory, preparedDirectory, unpackedDirectory].map((path) => getAdapter('files').hasPath(path)),
  );
}

test('deleting a book deletes all of its directories', async () => {
  const book = await importBook(createEpub());
  await deleteBooks([book.id]);
  expect(await checkDirectories(book.id)).toEqual([false, false, false]);
});

test('deleting a book keeps the other books', async () => {
  const deletedBook = await importBook(createEpub({ title: 'Deleted' }));
  const keptBook = await importBook(createEpub({ title: 'Kept' }));
  await deleteBooks([deletedBook.id]);
  expect(useBookStore.getState().books).toEqual([keptBook]);
  expect(await checkDirectories(keptBook.id)).toEqual([true, true, true]);
});

test('every bookId column cascades from the books table', async () => {
  const tables = await getDatabase().queryRows(
    `SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'bookId' AND NOT EXISTS (
       SELECT 1 FROM pragma_foreign_key_list(tables.name) WHERE "from" = 'bookId' AND on_delete = 'CASCADE')`,
  );
  expect(tables).toEqual([{ name: 'pendingBookDeletions' }]);
});

test('deleting a book runs the cleanup task of each feature', async () => {
  const book = await importBook(createEpub());
  const cleanupTask = vi.fn();
  registerFeatures([{ bookCleanupTasks: [cleanupTask] }]);
  await deleteBooks([book.id]);
  expect(cleanupTask).toHaveBeenCalledExactlyOnceWith(book.id);
});

test('a deletion interrupted after its transaction finishes on the next start', async () => {
  const book = await importBook(createEpub());
  vi.spyOn(console, 'warn').mockReturnValue();
  vi.spyOn(getAdapter('files'), 'deletePath').mockRejectedValueOnce(new Error('Interrupted'));
  await deleteBooks([book.id]);
  expect(await checkDirectories(book.id)).toContain(true);
  await finishPendingDeletions();
  expect(await checkDirectories(book.id)).toEqual([false, false, false]);
});
