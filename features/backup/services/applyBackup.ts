import { BOOKS_ROOT, CACHE_ROOT } from '@/books/storageLayout';
import { finishFileOperations, scheduleDeletion } from '@/services/backup/fileOperations';
import { resumePreparation, waitForPreparation } from '@/services/content/preparationQueue';
import { clearParsedFiles } from '@/services/content/preparedFiles';
import { getDatabase, type SqlExecutor } from '@/services/database';
import { createSnapshot } from '@/services/database/snapshots';
import { listContributions } from '@/services/features';
import { loadBooks, unloadBooks } from '@/services/library/books';
import { loadCollections } from '@/services/library/collections';
import { finishPendingDeletions } from '@/services/library/deleteBooks';
import { logError } from '@/utils/logging';

import type { LibraryRecords } from './format';
import { matchBooks, mergeBooks } from './mergeBooks';
import { mergeCollections } from './mergeCollections';
import { mergeTable } from './mergeTable';
import { getRowSelection, readRecords } from './readRecords';

export type RestoreMode = 'merge' | 'replace';

/** What exists only in the current library, and what Replace would therefore delete. */
export interface ReplaceLosses {
  bookTitles: string[];
  annotationCount: number;
}

export async function findReplaceLosses(incoming: LibraryRecords): Promise<ReplaceLosses> {
  const local = await readRecords(getDatabase());
  const keptBooks = new Set(matchBooks(local.books, incoming.books).values());
  const listAnnotations = ({ recordsByType }: LibraryRecords) => recordsByType.annotations ?? [];
  const incomingTimestamps = new Map(
    listAnnotations(incoming).map(({ id, updatedAt }) => [id, Number(updatedAt)]),
  );
  return {
    bookTitles: local.books.filter((book) => !keptBooks.has(book)).map(({ title }) => title),
    annotationCount: listAnnotations(local).filter(
      ({ id, updatedAt }) => Number(updatedAt) > (incomingTimestamps.get(id) ?? -1),
    ).length,
  };
}

async function clearLibrary(transaction: SqlExecutor): Promise<void> {
  const { recordsByType } = await readRecords(transaction);
  for (const recordType of listContributions('backupRecordTypes')) {
    const { name, getDirectory } = recordType;
    if (getDirectory)
      for (const record of recordsByType[name] ?? [])
        await scheduleDeletion(transaction, getDirectory(record));
    await transaction.runStatement(`DELETE ${getRowSelection(recordType)}`);
  }
  await transaction.executeScript(
    'INSERT OR IGNORE INTO pendingBookDeletions SELECT id FROM books; DELETE FROM books; DELETE FROM collections;',
  );
  for (const root of [BOOKS_ROOT, CACHE_ROOT]) await scheduleDeletion(transaction, root);
}

async function mergeLibrary(transaction: SqlExecutor, incoming: LibraryRecords): Promise<void> {
  const local = await readRecords(transaction);
  const localBookIds = await mergeBooks(transaction, local.books, incoming.books);
  const getLocalBookId = (bookId: string) => localBookIds.get(bookId) ?? bookId;
  const incomingCollections = incoming.collections.map((collection) => ({
    ...collection,
    bookIds: collection.bookIds.map(getLocalBookId),
  }));
  await mergeCollections(transaction, local.collections, incomingCollections);

  const recordTypes = listContributions('backupRecordTypes');
  for (const recordType of recordTypes) {
    await mergeTable(transaction, recordType, {
      localRecords: local.recordsByType[recordType.name] ?? [],
      incomingRecords: incoming.recordsByType[recordType.name] ?? [],
      getLocalBookId,
    });
  }
  for (const { reconcileSql } of recordTypes) if (reconcileSql) await transaction.executeScript(reconcileSql);
}

/** Writes the records and schedules every file change in one transaction. A failure changes nothing. */
export async function commitRestore(incoming: LibraryRecords, mode: RestoreMode): Promise<void> {
  for (const { suspendWrites } of listContributions('backupRecordTypes')) await suspendWrites?.();
  await getDatabase().runTransaction(async (transaction) => {
    if (mode === 'replace') await clearLibrary(transaction);
    await mergeLibrary(transaction, incoming);
  });
}

/** Moves the files of a committed restore and reloads the stores. After a failure it can be called again. */
export async function finishRestore(): Promise<void> {
  // Queued preparations skip unloaded books, so none writes to the cache while files move.
  unloadBooks();
  await waitForPreparation();
  try {
    await finishFileOperations();
  } finally {
    clearParsedFiles();
    await Promise.all([loadBooks(), loadCollections()]);
    for (const { reloadStore } of listContributions('backupRecordTypes')) await reloadStore?.();
  }
  await finishPendingDeletions();
  await createSnapshot(getDatabase()).catch((error: unknown) => logError('createSnapshot', error));
  resumePreparation().catch((error: unknown) => logError('resumePreparation', error));
}
