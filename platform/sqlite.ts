import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_FILE_SUFFIXES, type Sqlite } from '@/services/device/sqlite';
import { encodePath } from '@/utils/paths';

export const sqlite: Sqlite = {
  async openConnection(fileName) {
    // By default the library shares one connection per file, and with it any open transaction.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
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
};
