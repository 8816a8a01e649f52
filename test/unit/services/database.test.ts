import { expect, test } from 'vitest';

import { getDatabase, openLibraryDatabase } from '@/services/database';
import { setUpTemporaryLibrary } from '@/test/support/library';

setUpTemporaryLibrary();

test('a rollback does not undo a concurrent statement', async () => {
  const insertSetting = (executor, name) =>
    executor.runStatement("INSERT INTO settings VALUES (?, '1', 0)", [name]);
  const failedTransaction = getDatabase().runTransaction(async (transaction) => {
    await insertSetting(transaction, 'inside');
    throw new Error('Injected failure');
  });
  await Promise.allSettled([failedTransaction, insertSetting(getDatabase(), 'outside')]);
  expect(await getDatabase().queryRows('SELECT name FROM settings')).toEqual([{ name: 'outside' }]);
});

test('a database with a newer schema version is rejected', async () => {
  await getDatabase().executeScript('PRAGMA user_version = 999');
  await expect(openLibraryDatabase()).rejects.toMatchObject({ code: 'newerDatabase' });
});
