import { expect, test, vi } from 'vitest';

import { startExport } from '@/features/backup/services/backupJob';
import { exportBackup } from '@/features/backup/services/exportBackup';
import { DEVICE_SETTING_NAMES } from '@/features/backup/services/preferenceRecords';
import { getDatabase } from '@/services/database';
import { installAdapters } from '@/services/device';
import { listFiles } from '@/services/listFiles';
import { saveSetting, useSettings } from '@/services/settings';

import { addBook, readLibraryState, RECORD_TYPES, setUpInstallations } from './support';

setUpInstallations();

/** Tables that hold derived data, work in progress or the identity of the installation. */
const EXCLUDED_TABLES = [
  'catalogueBooks',
  'installation',
  'pendingBookDeletions',
  'pendingFileOperations',
  'pendingImports',
  'preparedBooks',
  'unpackedBooks',
];

test('every table is either backed up or excluded', async () => {
  const tables = await getDatabase().queryRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const backedUpTables = [
    'books',
    'collections',
    'bookCollections',
    ...RECORD_TYPES.map(({ table }) => table),
  ];
  expect(tables.map(({ name }) => name).sort()).toEqual([...backedUpTables, ...EXCLUDED_TABLES].sort());
});

test.each(RECORD_TYPES)(
  'the $name record has a field for every column of its table',
  async ({ table, schema }) => {
    const columns = await getDatabase().queryRows('SELECT name FROM pragma_table_info(?)', [table]);
    expect(Object.keys(schema.shape)).toEqual(
      expect.arrayContaining(columns.map(({ name }) => name).filter((name) => !name.endsWith('Path'))),
    );
  },
);

test('every setting is either backed up or excluded', async () => {
  for (const [name, value] of Object.entries(useSettings.getState())) await saveSetting(name, value);
  const backedUpNames = (await readLibraryState()).settings.map(({ name }) => name);
  expect([...backedUpNames, ...DEVICE_SETTING_NAMES].sort()).toEqual(
    Object.keys(useSettings.getState()).sort(),
  );
});

test('an export that is cancelled while packing leaves no file', async () => {
  await addBook('Atlas');
  const controller = new AbortController();
  const onProgress = (step, fraction) => step === 'pack' && fraction > 0 && controller.abort();
  await expect(
    exportBackup('staging/backup.zip', { signal: controller.signal, onProgress }),
  ).rejects.toThrow();
  expect(await listFiles('staging')).toEqual([]);
});

test.each([
  ['a confirmed upload sets', async () => true, expect.any(Number)],
  ['a cancelled upload does not set', async () => false, null],
  ['a failed upload does not set', () => Promise.reject(new Error('Injected failure')), null],
])('%s lastCloudBackupAt', async (_, uploadBackup, expectedValue) => {
  vi.spyOn(console, 'warn').mockReturnValue();
  installAdapters({ cloudBackup: { uploadBackup }, wakeLock: { acquireLock: () => () => undefined } });
  await startExport('cloud');
  expect(useSettings.getState().lastCloudBackupAt).toEqual(expectedValue);
});
