import type { ConnectionOptions } from '@/services/device/sqlite';

import { openDatabase, type Database } from './connection';

/** Calls `open` on first use, and again after a failure or `closeDatabase`. */
export function createLazyDatabase(open: () => Promise<Database>) {
  let pendingDatabase: Promise<Database> | null = null;
  return {
    getDatabase(): Promise<Database> {
      pendingDatabase ??= open().catch((error: unknown) => {
        pendingDatabase = null;
        throw error;
      });
      return pendingDatabase;
    },
    async closeDatabase(): Promise<void> {
      const database = await pendingDatabase;
      pendingDatabase = null;
      await database?.closeDatabase();
    },
  };
}

/** `schema` runs at every opening, so it must be idempotent. */
export async function openWithSchema(
  fileName: string,
  schema: string,
  options?: ConnectionOptions,
): Promise<Database> {
  const database = await openDatabase(fileName, options);
  await database.executeScript(schema);
  return database;
}
