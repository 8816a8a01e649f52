import { copyFile, cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { afterEach, beforeEach } from 'vitest';

import { installNodeAdapters } from '@/dev/node/nodeDevice';
import { insertAnnotationRow } from '@/features/annotations/services/annotationRows';
import { annotationRecordTypes } from '@/features/annotations/services/backupRecords';
import { commitRestore } from '@/features/backup/services/applyBackup';
import { exportBackup } from '@/features/backup/services/exportBackup';
import { openBackup } from '@/features/backup/services/openBackup';
import { preferenceRecordTypes } from '@/features/backup/services/preferenceRecords';
import { readRecords } from '@/features/backup/services/readRecords';
import { historyRecordTypes } from '@/features/habits/services/backupRecords';
import { writeSession } from '@/features/habits/services/queries';
import { importFile } from '@/features/import/services/importFile';
import { translationRecordType } from '@/features/translate/services/backupRecords';
import { deleteBookTranslations } from '@/features/translate/services/deletion';
import { insertTranslation, updateTranslation } from '@/features/translate/services/translations';
import { waitForPreparation } from '@/services/content/preparationQueue';
import { closeLibraryDatabase, getDatabase } from '@/services/database';
import { getAdapter } from '@/services/device';
import { registerFeatures } from '@/services/features';
import { updateBook } from '@/services/library/books';
import { addBooksToCollection, saveCollection } from '@/services/library/collections';
import { finishPendingDeletions } from '@/services/library/deleteBooks';
import { openLibrary } from '@/services/library/openLibrary';
import { listFiles } from '@/services/listFiles';
import { saveDefaultPrefs } from '@/services/reading/readingPrefs';
import { saveSetting } from '@/services/settings';
import { createEpub } from '@/test/support/books';

export const RECORD_TYPES = [
  ...annotationRecordTypes,
  ...historyRecordTypes,
  ...preferenceRecordTypes,
  translationRecordType,
];
export const OPERATION_OPTIONS = { signal: new AbortController().signal, onProgress() {} };
const USER_DATA_ROOTS = ['books', 'translations'];

let temporaryDirectory = '';

export function getInstallationPath(name) {
  return path.join(temporaryDirectory, name);
}

/** Closes the current installation and starts the one called `name`, creating it if needed. */
export async function startInstallation(name) {
  await waitForPreparation();
  await closeLibraryDatabase();
  installNodeAdapters(getInstallationPath(name));
  await openLibrary();
  await finishPendingDeletions();
}

export async function copyInstallation(sourceName, destinationName) {
  await closeLibraryDatabase();
  await cp(getInstallationPath(sourceName), getInstallationPath(destinationName), { recursive: true });
}

export function setUpInstallations() {
  beforeEach(async () => {
    temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'leafkeep-test-'));
    registerFeatures([{ backupRecordTypes: RECORD_TYPES, bookCleanupTasks: [deleteBookTranslations] }]);
    await startInstallation('first');
  });
  afterEach(async () => {
    await waitForPreparation();
    await closeLibraryDatabase();
    await rm(temporaryDirectory, { recursive: true });
  });
}

export async function writePickedFile(content) {
  const filePath = getInstallationPath(crypto.randomUUID());
  await writeFile(filePath, content);
  return { uri: pathToFileURL(filePath).href, name: 'file', size: content.length };
}

export async function addBook(title) {
  const { buffer } = await createEpub({ title, chapters: [`<p>The text of ${title}.</p>`] });
  const { book } = await importFile({
    file: await writePickedFile(buffer),
    source: 'import',
    allowDuplicate: true,
  });
  await waitForPreparation();
  return book;
}

export async function addNote(bookId, noteText) {
  const annotation = {
    id: crypto.randomUUID(),
    bookId,
    type: 'note',
    colour: 'yellow',
    location: 'epubcfi(/6/2!/4/2,/1:0,/1:3)',
    quote: { prefix: '', exact: 'The', suffix: ' text' },
    pageRects: [],
    selectedText: 'The',
    noteText,
    draftText: null,
    createdAt: Date.now(),
    updatedAt: Date.now(),
  };
  await insertAnnotationRow(getDatabase(), annotation);
  return annotation;
}

export function addReading(bookId, seconds) {
  const totals = { seconds, listeningSeconds: 0, pagesRead: 1 };
  return writeSession(
    { id: crypto.randomUUID(), bookId, startedAt: 0, endedAt: seconds * 1000, ...totals },
    { epochDay: 20_000, utcOffsetMinutes: 0, ...totals },
  );
}

/** Adds one record of every kind. */
export async function populateLibrary(title) {
  const book = await addBook(title);
  await addNote(book.id, `A note on ${title}`);
  await addReading(book.id, 600);
  await updateBook(book.id, {
    location: 'epubcfi(/6/2!/4/2/1:4)',
    progress: 0.25,
    locationUpdatedAt: Date.now(),
  });
  await addBooksToCollection(await saveCollection({ kind: 'collection', name: `${title} list` }), [book.id]);
  const translation = await insertTranslation(book.id, 'en', 'fr');
  await getAdapter('files').writeFile(`${translation.outputPath}/0.json`, '[]');
  await updateTranslation(translation.id, { state: 'paused', sizeBytes: 2 });
  await saveDefaultPrefs({ fontSize: 22 });
  await saveSetting('dailyMinutes', 30);
  return book;
}

export async function createBackupFile() {
  await exportBackup('staging/backup.zip', OPERATION_OPTIONS);
  const file = await writePickedFile('');
  await copyFile(fileURLToPath(getAdapter('files').getUri('staging/backup.zip')), fileURLToPath(file.uri));
  return file;
}

export async function restoreBackupFile(file, mode = 'merge') {
  await commitRestore((await openBackup(file, OPERATION_OPTIONS)).records, mode);
  await closeLibraryDatabase();
  await openLibrary();
}

/** Returns every record, and the hash of every user file by path. */
export async function readLibraryState() {
  const hashesByPath = {};
  for (const root of USER_DATA_ROOTS) {
    for (const name of await listFiles(root))
      hashesByPath[`${root}/${name}`] = await getAdapter('files').hashFile(`${root}/${name}`);
  }
  const { books, collections, recordsByType } = await readRecords(getDatabase());
  return { books, collections, ...recordsByType, hashesByPath };
}
