import { describe, expect, test, vi } from 'vitest';

import { exportBackup } from '@/features/backup/services/exportBackup';
import { openBackup } from '@/features/backup/services/openBackup';
import { waitForPreparation } from '@/services/content/preparationQueue';
import { closeLibraryDatabase, openLibraryDatabase } from '@/services/database';
import { getAdapter, installAdapters } from '@/services/device';
import { deleteBooks } from '@/services/library/deleteBooks';

import {
  addBook,
  copyInstallation,
  createBackupFile,
  OPERATION_OPTIONS,
  populateLibrary,
  readLibraryState,
  restoreBackupFile,
  setUpInstallations,
  startInstallation,
} from './support';

setUpInstallations();

const TIMEOUT_MS = 300_000;
const WRITING_METHODS = {
  files: ['writeFile', 'copyFile', 'copyRange', 'copyFromUri', 'movePath', 'deletePath'],
  archives: ['extractEntries'],
  archiveWriter: ['writeArchive'],
};

function interceptMethods(target, methodNames, beforeCall) {
  const wrappers = methodNames.map((name) => [
    name,
    async (...args) => {
      beforeCall(...args);
      return target[name](...args);
    },
  ]);
  return { ...target, ...Object.fromEntries(wrappers) };
}

/** Fails the write with index `failingIndex`. After a kill, no later write takes effect either. */
async function injectFault(fault, failingIndex) {
  const counter = { writeCount: 0 };
  function countWrite() {
    const index = counter.writeCount++;
    if (index === failingIndex || (fault === 'kill' && index > failingIndex))
      throw new Error(`ENOSPC at write ${index}`);
  }
  for (const [name, methodNames] of Object.entries(WRITING_METHODS))
    installAdapters({ [name]: interceptMethods(getAdapter(name), methodNames, countWrite) });
  const sqlite = getAdapter('sqlite');
  let isOpen = false;
  const countStatement = (sql) => isOpen && !/^\s*SELECT/.test(sql) && countWrite();
  const openConnection = async (fileName) =>
    interceptMethods(await sqlite.openConnection(fileName), ['executeScript', 'queryRows'], countStatement);
  installAdapters({ sqlite: { ...sqlite, openConnection } });
  await closeLibraryDatabase();
  await openLibraryDatabase();
  isOpen = true;
  return counter;
}

/** Runs `operation` on a copy of the first installation once per write, failing that write, and restarts. */
async function* iterateRecoveredStates(fault, operation) {
  vi.spyOn(console, 'warn').mockReturnValue();
  for (let failingIndex = 0, hasFailed = true; hasFailed; failingIndex++) {
    const name = `copy-${failingIndex}`;
    await copyInstallation('first', name);
    await startInstallation(name);
    const counter = await injectFault(fault, failingIndex);
    await operation().catch(() => undefined);
    await waitForPreparation();
    hasFailed = counter.writeCount > failingIndex;
    await startInstallation(name);
    yield readLibraryState();
  }
}

describe.each(['kill', 'full disk'])('after a %s at any write', { timeout: TIMEOUT_MS }, (fault) => {
  test('an import has stored either the row and its file, or neither', async () => {
    const bookCounts = new Set();
    for await (const { books, hashesByPath } of iterateRecoveredStates(fault, () => addBook('Atlas'))) {
      expect(hashesByPath).toEqual(
        Object.fromEntries(books.map(({ id, contentHash }) => [`books/${id}/book.epub`, contentHash])),
      );
      bookCounts.add(books.length);
    }
    expect(bookCounts).toEqual(new Set([0, 1]));
  });

  test('a deletion is either complete or absent', async () => {
    const { id } = await populateLibrary('Atlas');
    const oldState = await readLibraryState();
    const newState = {
      ...oldState,
      books: [],
      annotations: [],
      readingSessions: [],
      translations: [],
      hashesByPath: {},
      collections: [{ ...oldState.collections[0], bookIds: [] }],
    };
    for await (const state of iterateRecoveredStates(fault, () => deleteBooks([id])))
      expect([oldState, newState]).toContainEqual(state);
  });

  test('an export has changed nothing, and any output is a valid backup', async () => {
    await populateLibrary('Atlas');
    const oldState = await readLibraryState();
    for await (const state of iterateRecoveredStates(fault, () =>
      exportBackup('output.zip', OPERATION_OPTIONS),
    )) {
      expect(state).toEqual(oldState);
      const files = getAdapter('files');
      if (await files.hasPath('output.zip'))
        await openBackup({ uri: files.getUri('output.zip'), size: null }, OPERATION_OPTIONS);
    }
  });

  test.each(['merge', 'replace'])(
    'a %s restore leaves the library entirely old or entirely new',
    async (mode) => {
      await startInstallation('source');
      await populateLibrary('Incoming');
      const backupFile = await createBackupFile();
      await startInstallation('first');
      await populateLibrary('Local');
      const oldState = await readLibraryState();
      await copyInstallation('first', 'reference');
      await startInstallation('reference');
      await restoreBackupFile(backupFile, mode);
      const newState = await readLibraryState();
      for await (const state of iterateRecoveredStates(fault, () => restoreBackupFile(backupFile, mode)))
        expect([oldState, newState]).toContainEqual(state);
    },
  );
});
