import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import { DERIVED_DATABASES_ROOT } from '@/books/storageLayout';
import { DATABASE_FILE_SUFFIXES, type Sqlite } from '@/services/device/sqlite';
import { encodePath } from '@/utils/paths';

import { files } from './files';
import { ensureDirectory, getAbsolutePath } from './storagePaths';

export const sqlite: Sqlite = {
  async openConnection(fileName, { isDerived } = {}) {
    if (isDerived) await ensureDirectory(DERIVED_DATABASES_ROOT);
    const directory = isDerived ? getAbsolutePath(DERIVED_DATABASES_ROOT) : undefined;
    // By default the library shares one connection per file, and with it any open transaction.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true }, directory);
    return {
      executeScript: (sql) => database.execAsync(sql),
      queryRows: (sql, params = []) => database.getAllAsync(sql, params),
      closeConnection: () => database.closeAsync(),
    };
  },
  // A stale write-ahead log would be replayed into the next database of the same name.
  async deleteDatabase(fileName) {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      const file = new File(`file://${encodePath(`${defaultDatabaseDirectory}/${fileName}${suffix}`)}`);
      if (file.exists) file.delete();
    }
  },
  installDatabase: (sourcePath, fileName) =>
    files.movePath(sourcePath, `${DERIVED_DATABASES_ROOT}/${fileName}`),
};
