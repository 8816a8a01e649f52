import { getAdapter } from '@/services/device';
import { CodedError } from '@/utils/codedError';

import { openDatabase, type Database } from './connection';
import { migrations } from './migrations';
import {
  createSnapshot,
  DAMAGED_DATABASE_CODE,
  findLatestSnapshot,
  restoreSnapshot,
  type Snapshot,
} from './snapshots';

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
  if (schemaVersion === 0 && (await findLatestSnapshot())) {
    throw new CodedError(DAMAGED_DATABASE_CODE, 'The database is empty although a snapshot exists');
  }
  if (schemaVersion > 0 && schemaVersion < migrations.length) await createSnapshot(database);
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

/** Replaces the library database with `snapshot`, or deletes it. Call `openLibraryDatabase` afterwards. */
export async function replaceLibraryDatabase(snapshot: Snapshot | null): Promise<void> {
  await closeLibraryDatabase();
  if (snapshot) await restoreSnapshot(snapshot, LIBRARY_FILE_NAME);
  else await getAdapter('sqlite').deleteDatabase(LIBRARY_FILE_NAME);
}

export function getDatabase(): Database {
  if (!libraryDatabase) throw new Error('getDatabase was called before openLibraryDatabase');
  return libraryDatabase;
}
