import { Asset } from 'expo-asset';

import wordnetManifest from '@/assets/generated/wordnet.json';
import wordnetArchive from '@/assets/generated/wordnet.zip';
import { STAGING_ROOT } from '@/books/storageLayout';
import { openDatabase, type Database } from '@/services/database/connection';
import { createLazyDatabase } from '@/services/database/lazyDatabase';
import { getAdapter } from '@/services/device';

const FILE_NAME = 'wordnet.db';
const WORKING_DIRECTORY = `${STAGING_ROOT}/wordnet`;

async function installWordnet(): Promise<void> {
  const files = getAdapter('files');
  const archivePath = `${WORKING_DIRECTORY}/wordnet.zip`;
  const { localUri, uri } = await Asset.fromModule(wordnetArchive).downloadAsync();
  try {
    await files.copyFromUri(localUri ?? uri, archivePath);
    await getAdapter('archives').extractEntries(archivePath, WORKING_DIRECTORY);
    await getAdapter('sqlite').installDatabase(`${WORKING_DIRECTORY}/${FILE_NAME}`, FILE_NAME);
  } finally {
    await files.deletePath(WORKING_DIRECTORY);
  }
}

async function openWordnet(): Promise<Database> {
  const database = await openDatabase(FILE_NAME, { isDerived: true });
  const [row] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
  if (row?.user_version === wordnetManifest.version) return database;
  await database.closeDatabase();
  await installWordnet();
  return openDatabase(FILE_NAME, { isDerived: true });
}

/** Installed from the bundled archive on first use, and again when the bundled version changes. */
export const wordnetDatabase = createLazyDatabase(openWordnet);
