import { mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import sqlite from 'node-sqlite3-wasm';

import { DATABASE_FILE_SUFFIXES, type Sqlite, type SqlValue } from '@/services/device/sqlite';

/** `databaseDirectory` is directly below the storage root. */
export function createNodeSqlite(databaseDirectory: string): Sqlite {
  const rootDirectory = path.dirname(databaseDirectory);
  return {
    async installDatabase(sourcePath, fileName) {
      mkdirSync(databaseDirectory, { recursive: true });
      renameSync(path.join(rootDirectory, sourcePath), path.join(databaseDirectory, fileName));
    },
    async openConnection(fileName) {
      mkdirSync(databaseDirectory, { recursive: true });
      const database = new sqlite.Database(path.join(databaseDirectory, fileName));
      // This VFS has no shared memory, so WAL mode requires exclusive locking.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      return {
        executeScript: async (sql) => database.exec(sql),
        queryRows: async <Row>(sql: string, params?: SqlValue[]) => database.all(sql, params) as Row[],
        closeConnection: async () => database.close(),
      };
    },
    async deleteDatabase(fileName) {
      for (const suffix of DATABASE_FILE_SUFFIXES)
        rmSync(path.join(databaseDirectory, fileName + suffix), { force: true });
    },
  };
}
