import { CodedError } from '@/utils/codedError';

import { openDatabase, type Database } from './connection';
import { migrations } from './migrations';

export type { Database, SqlExecutor } from './connection';
export { insertRow, updateRow } from './rows';

const LIBRARY_FILE_NAME = 'library.db';

let libraryDatabase: Database | null = null;

async function applyMigrations(database: Database): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new CodedError('newerDatabase', `Schema version ${schemaVersion} exceeds ${migrations.length}`);
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${sql}\nPRAGMA user_version = ${index + 1};`),
    );
  }
}

export async function openLibraryDatabase(): Promise<void> {
  libraryDatabase ??= await openDatabase(LIBRARY_FILE_NAME);
  await applyMigrations(libraryDatabase);
}

export async function closeLibraryDatabase(): Promise<void> {
  const database = libraryDatabase;
  libraryDatabase = null;
  await database?.closeDatabase();
}

export function getDatabase(): Database {
  if (!libraryDatabase) throw new Error('getDatabase was called before openLibraryDatabase');
  return libraryDatabase;
}
