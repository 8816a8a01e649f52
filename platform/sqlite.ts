import { openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite } from '@/services/device/sqlite';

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
};
