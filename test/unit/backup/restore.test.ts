import { readFile } from 'node:fs/promises';

import JSZip from 'jszip';
import { describe, expect, test, vi } from 'vitest';

import { deleteAnnotationRow } from '@/features/annotations/services/annotationRows';
import { findReplaceLosses } from '@/features/backup/services/applyBackup';
import { openBackup } from '@/features/backup/services/openBackup';
import { getDatabase } from '@/services/database';
import { getAdapter } from '@/services/device';
import { updateBook } from '@/services/library/books';

import {
  addBook,
  addNote,
  createBackupFile,
  OPERATION_OPTIONS,
  populateLibrary,
  readLibraryState,
  restoreBackupFile,
  setUpInstallations,
  startInstallation,
  writePickedFile,
} from './support';

setUpInstallations();

/** Backs up the current installation and starts an empty one. */
async function moveToSecondInstallation() {
  const backupFile = await createBackupFile();
  await startInstallation('second');
  return backupFile;
}

test.each(['merge', 'replace'])(
  '%s into an empty installation reproduces every record and file',
  async (mode) => {
    await populateLibrary('Atlas');
    const expectedState = await readLibraryState();
    await restoreBackupFile(await moveToSecondInstallation(), mode);
    expect(await readLibraryState()).toEqual(expectedState);
  },
);

describe('with an annotated book that the backup lacks', () => {
  async function createScenario() {
    await populateLibrary('Atlas');
    const backupState = await readLibraryState();
    const backupFile = await moveToSecondInstallation();
    await populateLibrary('Local');
    return { backupFile, backupState };
  }

  test('merge keeps the notes of both books', async () => {
    await restoreBackupFile((await createScenario()).backupFile);
    expect((await readLibraryState()).annotations.map(({ noteText }) => noteText).sort()).toEqual([
      'A note on Atlas',
      'A note on Local',
    ]);
  });

  test('the losses of replace name the book and count its notes', async () => {
    const { records } = await openBackup((await createScenario()).backupFile, OPERATION_OPTIONS);
    expect(await findReplaceLosses(records)).toEqual({ bookTitles: ['Local'], annotationCount: 1 });
  });

  test('replace leaves only the content of the backup', async () => {
    const { backupFile, backupState } = await createScenario();
    await restoreBackupFile(backupFile, 'replace');
    expect(await readLibraryState()).toEqual(backupState);
  });
});

describe('merge', () => {
  test('attaches notes to the local book with the same content', async () => {
    await populateLibrary('Atlas');
    const backupFile = await moveToSecondInstallation();
    const localBook = await addBook('Atlas');
    await restoreBackupFile(backupFile);
    expect(await readLibraryState()).toMatchObject({
      books: [{ id: localBook.id }],
      annotations: [{ bookId: localBook.id }],
    });
  });

  test('keeps two copies of one file in a backup as two books', async () => {
    await addBook('Atlas');
    await addBook('Atlas');
    const backupFile = await moveToSecondInstallation();
    await addBook('Atlas');
    await restoreBackupFile(backupFile);
    expect((await readLibraryState()).books).toHaveLength(2);
  });

  test('selects the location and the details of a book independently', async () => {
    const { id, addedAt } = await addBook('Atlas');
    await updateBook(id, { progress: 0.9, locationUpdatedAt: addedAt + 20 });
    const backupFile = await createBackupFile();
    await updateBook(id, {
      title: 'Renamed',
      updatedAt: addedAt + 30,
      progress: 0.1,
      locationUpdatedAt: addedAt + 10,
    });
    await restoreBackupFile(backupFile);
    expect((await readLibraryState()).books).toMatchObject([{ title: 'Renamed', progress: 0.9 }]);
  });

  test('prefers an edited title to that of a later import of the same file', async () => {
    const { id, addedAt } = await addBook('Atlas');
    await updateBook(id, { title: 'Renamed', updatedAt: addedAt + 1 });
    const backupFile = await moveToSecondInstallation();
    await addBook('Atlas');
    await restoreBackupFile(backupFile);
    expect((await readLibraryState()).books).toMatchObject([{ title: 'Renamed' }]);
  });

  test('does not restore a note that was deleted after the backup', async () => {
    const note = await addNote((await addBook('Atlas')).id, 'Deleted later');
    const backupFile = await createBackupFile();
    await deleteAnnotationRow(getDatabase(), note);
    await restoreBackupFile(backupFile);
    expect((await readLibraryState()).annotations).toEqual([]);
  });
});

describe('verification', () => {
  async function modifyJsonEntry(zip, path, modifyValue) {
    zip.file(path, JSON.stringify(modifyValue(JSON.parse(await zip.file(path).async('string')))));
  }

  async function hashEntry(zip, path) {
    return Buffer.from(
      await crypto.subtle.digest('SHA-256', await zip.file(path).async('uint8array')),
    ).toString('hex');
  }

  /** Recomputes every checksum, so that only the content of the archive can be rejected. */
  async function updateChecksums(zip) {
    const entries = zip.filter((path, { dir }) => !dir && !['manifest.json', 'files.json'].includes(path));
    const describeEntry = async (entry) => ({
      path: entry.name,
      size: (await entry.async('uint8array')).length,
      sha256: await hashEntry(zip, entry.name),
    });
    zip.file('files.json', JSON.stringify(await Promise.all(entries.map(describeEntry))));
    const checksum = await hashEntry(zip, 'files.json');
    await modifyJsonEntry(zip, 'manifest.json', (manifest) => ({ ...manifest, checksum }));
  }

  async function modifyBookRecord(zip, changes) {
    await modifyJsonEntry(zip, 'records.json', (records) => ({
      ...records,
      books: [{ ...records.books[0], ...changes }],
    }));
    await updateChecksums(zip);
  }

  async function reverseBookBytes(zip) {
    const [entry] = zip.file(/book\.epub$/);
    zip.file(entry.name, (await entry.async('uint8array')).reverse());
  }

  test.each([
    ['a ZIP without a manifest', 'foreign', (zip) => zip.remove('manifest.json')],
    [
      'a later version',
      'newer',
      (zip) => modifyJsonEntry(zip, 'manifest.json', (manifest) => ({ ...manifest, version: 2 })),
    ],
    ['a modified book file', 'damaged', reverseBookBytes],
    ['a missing book file', 'damaged', (zip) => zip.remove(zip.file(/book\.epub$/)[0].name)],
    [
      'an entry path with a parent segment',
      'damaged',
      (zip) => updateChecksums(zip.file('../outside', 'text', { createFolders: false })),
    ],
    [
      'a record with a path as its file name',
      'damaged',
      (zip) => modifyBookRecord(zip, { fileName: '../other/book.epub' }),
    ],
    ['a note whose book is missing', 'damaged', (zip) => modifyBookRecord(zip, { id: crypto.randomUUID() })],
  ])('rejects %s as %s', async (_, code, modifyArchive) => {
    await populateLibrary('Atlas');
    const zip = await JSZip.loadAsync(await readFile(new URL((await createBackupFile()).uri)));
    await modifyArchive(zip);
    const file = await writePickedFile(await zip.generateAsync({ type: 'nodebuffer' }));
    await expect(openBackup(file, OPERATION_OPTIONS)).rejects.toMatchObject({ code });
  });

  test('rejects a truncated backup as damaged', async () => {
    const content = await readFile(new URL((await createBackupFile()).uri));
    await expect(
      openBackup(await writePickedFile(content.subarray(0, 200)), OPERATION_OPTIONS),
    ).rejects.toMatchObject({ code: 'damaged' });
  });

  test('rejects a backup that exceeds the free space', async () => {
    const backupFile = await createBackupFile();
    vi.spyOn(getAdapter('files'), 'getFreeBytes').mockResolvedValue(1000);
    await expect(openBackup(backupFile, OPERATION_OPTIONS)).rejects.toMatchObject({ code: 'lowStorage' });
  });
});
