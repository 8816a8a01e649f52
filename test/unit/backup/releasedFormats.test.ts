import { copyFile, mkdir, readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import expectedRecords from '../../fixtures/version1/records.json';
import {
  getInstallationPath,
  readLibraryState,
  restoreBackupFile,
  setUpInstallations,
  startInstallation,
  writePickedFile,
} from './support';

setUpInstallations();

// These files were written by version 1.0.0. Never regenerate them.
const FIXTURE_DIRECTORY = 'test/fixtures/version1';

test('a version 1 backup restores every record', async () => {
  await restoreBackupFile(await writePickedFile(await readFile(`${FIXTURE_DIRECTORY}/backup.zip`)));
  expect(await readLibraryState()).toMatchObject(expectedRecords);
});

test('a version 1 database opens with every record', async () => {
  await mkdir(getInstallationPath('released/SQLite'), { recursive: true });
  await copyFile(`${FIXTURE_DIRECTORY}/library.db`, getInstallationPath('released/SQLite/library.db'));
  await startInstallation('released');
  expect(await readLibraryState()).toMatchObject(expectedRecords);
});
