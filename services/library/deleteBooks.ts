import pLimit from 'p-limit';

import { getDatabase } from '@/services/database';
import { logError } from '@/utils/logging';

import { deleteFilesIfOrphaned } from './bookFiles';
import { useBookStore } from './books';
import { loadCollections } from './collections';

const enqueueTask = pLimit(1);

/** Deletes the files of deleted books. It also runs at startup, to finish an interrupted deletion. */
export function finishPendingDeletions(): Promise<void> {
  return enqueueTask(async () => {
    const database = getDatabase();
    const rows = await database.queryRows<{ bookId: string }>('SELECT bookId FROM pendingBookDeletions');
    for (const { bookId } of rows) {
      try {
        await deleteFilesIfOrphaned(bookId);
        await database.runStatement('DELETE FROM pendingBookDeletions WHERE bookId = ?', [bookId]);
      } catch (error) {
        logError(`deleteFilesIfOrphaned(${bookId})`, error);
      }
    }
  });
}

/** Deletes the books and every row that references them in one transaction, and then their files. */
export async function deleteBooks(bookIds: readonly string[]): Promise<void> {
  const params = [JSON.stringify(bookIds)];
  await getDatabase().runTransaction(async (transaction) => {
    await transaction.runStatement(
      'INSERT OR IGNORE INTO pendingBookDeletions SELECT value FROM json_each(?)',
      params,
    );
    await transaction.runStatement('DELETE FROM books WHERE id IN (SELECT value FROM json_each(?))', params);
  });
  const deletedIds = new Set(bookIds);
  useBookStore.setState(({ books }) => ({ books: books.filter(({ id }) => !deletedIds.has(id)) }));
  await loadCollections();
  await finishPendingDeletions();
}
