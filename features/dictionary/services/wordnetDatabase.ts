import wordnetManifest from '@/assets/generated/wordnet.json';
import wordnetArchive from '@/assets/generated/wordnet.zip';
import { installBundledArchive } from '@/services/bundledArchives';
import { openDatabase, type Database } from '@/services/database/connection';
import { createLazyDatabase } from '@/services/database/lazyDatabase';
import { getAdapter } from '@/services/device';

const FILE_NAME = 'wordnet.db';

function installWordnet(): Promise<void> {
  return installBundledArchive(wordnetArchive, (extractedDirectory) =>
    getAdapter('sqlite').installDatabase(`${extractedDirectory}/${FILE_NAME}`, FILE_NAME),
  );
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
