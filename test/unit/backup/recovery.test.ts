import { writeFile } from 'node:fs/promises';

import { expect, test, vi } from 'vitest';

import {
  createDailySnapshot,
  reconcileRecoveredLibrary,
  recoverDatabase,
} from '@/features/backup/services/recovery';
import { closeLibraryDatabase } from '@/services/database';
import { migrations } from '@/services/database/migrations';
import { findLatestSnapshot, isDamagedDatabaseError } from '@/services/database/snapshots';
import { deleteBooks } from '@/services/library/deleteBooks';

import {
  addBook,
  getInstallationPath,
  populateLibrary,
  readLibraryState,
  setUpInstallations,
  startInstallation,
} from './support';

// The index of the feature also imports React Native, which Node cannot load.
vi.mock('@/features/import', () => import('@/features/import/services/importFile'));

setUpInstallations();

const INVALID_CONTENT = 'invalid '.repeat(1000);

async function overwriteDatabase(content) {
  await closeLibraryDatabase();
  await writeFile(getInstallationPath('first/SQLite/library.db'), content);
}

async function damageAndRecover() {
  await overwriteDatabase(INVALID_CONTENT);
  await recoverDatabase(await findLatestSnapshot());
  await startInstallation('first');
  await reconcileRecoveredLibrary();
  return readLibraryState();
}

test.each([
  ['overwritten', INVALID_CONTENT],
  ['truncated to 0 bytes', ''],
])('a database that was %s is reported as damaged', async (_, content) => {
  await addBook('Atlas');
  await createDailySnapshot();
  await overwriteDatabase(content);
  await expect(startInstallation('first')).rejects.toSatisfy(isDamagedDatabaseError);
});

test('recovery restores the records of the daily snapshot', async () => {
  await populateLibrary('Atlas');
  await createDailySnapshot();
  const expectedState = await readLibraryState();
  expect(await damageAndRecover()).toEqual(expectedState);
});

test('recovery applies the imports and deletions that followed the snapshot', async () => {
  const deletedBook = await addBook('Deleted');
  await createDailySnapshot();
  await deleteBooks([deletedBook.id]);
  await addBook('Added');
  expect((await damageAndRecover()).books).toMatchObject([{ title: 'Added' }]);
});

test('a second snapshot is not taken on the same day', async () => {
  await addBook('Atlas');
  await createDailySnapshot();
  const expectedSnapshot = await findLatestSnapshot();
  await createDailySnapshot();
  expect(await findLatestSnapshot()).toEqual(expectedSnapshot);
});

test('a migration is preceded by a snapshot', async () => {
  migrations.push('CREATE TABLE later (id TEXT);');
  await startInstallation('first').finally(() => migrations.pop());
  expect(await findLatestSnapshot()).not.toBeNull();
});
