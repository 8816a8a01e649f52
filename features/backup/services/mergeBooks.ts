import { getBookPaths } from '@/books/storageLayout';
import { scheduleDeletion, scheduleReplacement } from '@/services/backup/fileOperations';
import { insertRow, updateRow, type SqlExecutor } from '@/services/database';
import { getAdapter } from '@/services/device';
import type { Book } from '@/services/library/books';

import type { BookRecord } from './format';
import { matchItems, selectNewer } from './matching';
import { EXTRACTED_DIRECTORY } from './openBackup';

/** Returns the local book of each incoming book that has one: by ID, then by content. */
export function matchBooks(
  localBooks: readonly BookRecord[],
  incomingBooks: readonly BookRecord[],
): Map<BookRecord, BookRecord> {
  // Both devices must pair several copies of one file in the same way.
  const sortById = (books: readonly BookRecord[]) =>
    [...books].sort((first, second) => (first.id < second.id ? -1 : 1));
  return matchItems(sortById(localBooks), sortById(incomingBooks), [
    ({ id }) => id,
    ({ fileSize, contentHash }) => `${fileSize} ${contentHash}`,
  ]);
}

function convertRecordToBook({ fileName, coverFileName, thumbnailFileName, ...fields }: BookRecord): Book {
  const { bookDirectory } = getBookPaths(fields.id);
  return {
    ...fields,
    filePath: `${bookDirectory}/${fileName}`,
    coverPath: coverFileName && `${bookDirectory}/${coverFileName}`,
    thumbnailPath: thumbnailFileName && `${bookDirectory}/${thumbnailFileName}`,
  };
}

function getDetails({ title, author, language, coverFileName, thumbnailFileName, updatedAt }: BookRecord) {
  return { title, author, language, coverFileName, thumbnailFileName, updatedAt };
}

function getReadingState({ progress, location, locationUpdatedAt }: BookRecord) {
  return { progress, location, locationUpdatedAt };
}

function mergeDetails(local: BookRecord, incoming: BookRecord) {
  const isEdited = (book: BookRecord) => book.updatedAt > book.addedAt;
  // An edit outranks a later import of the same file, whose details are only the file's metadata.
  if (isEdited(local) !== isEdited(incoming)) return getDetails(isEdited(local) ? local : incoming);
  const direction = isEdited(local) ? 1 : -1;
  return selectNewer(getDetails(local), getDetails(incoming), ({ updatedAt }) => direction * updatedAt);
}

function mergeBook(local: BookRecord, incoming: BookRecord): BookRecord {
  return {
    ...local,
    ...mergeDetails(local, incoming),
    ...selectNewer(
      getReadingState(local),
      getReadingState(incoming),
      ({ locationUpdatedAt }) => locationUpdatedAt ?? 0,
    ),
    addedAt: Math.min(local.addedAt, incoming.addedAt),
    lastOpenedAt: Math.max(local.lastOpenedAt ?? 0, incoming.lastOpenedAt ?? 0) || null,
  };
}

async function mergeBookFiles(
  transaction: SqlExecutor,
  local: BookRecord,
  merged: BookRecord,
  sourceDirectory: string,
): Promise<void> {
  const { bookDirectory } = getBookPaths(local.id);
  const listFileNames = (book: BookRecord) =>
    [book.fileName, book.coverFileName, book.thumbnailFileName].filter((name) => name !== null);
  for (const name of listFileNames(local)) {
    if (!listFileNames(merged).includes(name))
      await scheduleDeletion(transaction, `${bookDirectory}/${name}`);
  }
  for (const name of listFileNames(merged)) {
    const path = `${bookDirectory}/${name}`;
    if (!(await getAdapter('files').hasPath(path)))
      await scheduleReplacement(transaction, `${sourceDirectory}/${name}`, path);
  }
}

/** Returns the local ID of each incoming book, by its ID in the backup. */
export async function mergeBooks(
  transaction: SqlExecutor,
  localBooks: BookRecord[],
  incomingBooks: BookRecord[],
): Promise<Map<string, string>> {
  const matches = matchBooks(localBooks, incomingBooks);
  for (const incoming of incomingBooks) {
    const local = matches.get(incoming);
    const sourceDirectory = `${EXTRACTED_DIRECTORY}/${incoming.id}`;
    if (local) {
      const merged = mergeBook(local, incoming);
      await updateRow(transaction, 'books', local.id, convertRecordToBook(merged));
      await mergeBookFiles(transaction, local, merged, sourceDirectory);
    } else {
      await insertRow(transaction, 'books', convertRecordToBook(incoming));
      await scheduleReplacement(transaction, sourceDirectory, getBookPaths(incoming.id).bookDirectory);
    }
  }
  return new Map(incomingBooks.map((book) => [book.id, (matches.get(book) ?? book).id]));
}
