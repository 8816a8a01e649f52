import { getAdapter } from '@/services/device';
import { getItemAt } from '@/utils/arrays';
import { CodedError, getErrorMessage } from '@/utils/codedError';
import { getParentPath } from '@/utils/paths';

import { openDatabase, type Database } from './connection';

export const DAMAGED_DATABASE_CODE = 'damagedDatabase';

/** A new snapshot replaces the older file, so an interrupted one never leaves the library without any. */
const SNAPSHOT_FILE_NAMES = ['snapshot-a.db', 'snapshot-b.db'] as const;

export interface Snapshot {
  readonly fileName: string;
  readonly createdAt: number;
}

export function isDamagedDatabaseError(error: unknown): boolean {
  if (error instanceof CodedError) return error.code === DAMAGED_DATABASE_CODE;
  return /disk image is malformed|malformed database schema|not a database/i.test(getErrorMessage(error));
}

async function runWithDatabase<Result>(
  fileName: string,
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(fileName);
  try {
    return await task(database);
  } finally {
    await database.closeDatabase();
  }
}

/** Uses VACUUM INTO, because a file copy of a database in WAL mode can be inconsistent. */
async function copyDatabase(source: Database, fileName: string): Promise<void> {
  await getAdapter('sqlite').deleteDatabase(fileName);
  const { file: sourcePath } = getItemAt(await source.queryRows<{ file: string }>('PRAGMA database_list'), 0);
  await source.runStatement('VACUUM INTO ?', [`${getParentPath(sourcePath)}/${fileName}`]);
}

/** Returns no element for a missing, incomplete or damaged file. */
function readSnapshot(fileName: string): Promise<Snapshot[]> {
  const queryInfo = (database: Database) =>
    database.queryRows<Snapshot>('SELECT ? AS fileName, createdAt FROM snapshotInfo', [fileName]);
  return runWithDatabase(fileName, queryInfo).catch(() => []);
}

export async function findLatestSnapshot(): Promise<Snapshot | null> {
  const snapshots = (await Promise.all(SNAPSHOT_FILE_NAMES.map(readSnapshot))).flat();
  return snapshots.sort((first, second) => second.createdAt - first.createdAt)[0] ?? null;
}

/** Copies `database`. Throws `DAMAGED_DATABASE_CODE` instead of replacing a snapshot with a damaged copy. */
export async function createSnapshot(database: Database): Promise<void> {
  const { quick_check: checkResult } = getItemAt(
    await database.queryRows<{ quick_check: string }>('PRAGMA quick_check(1)'),
    0,
  );
  if (checkResult !== 'ok')
    throw new CodedError(DAMAGED_DATABASE_CODE, `quick_check returned: ${checkResult}`);
  const [firstName, secondName] = SNAPSHOT_FILE_NAMES;
  const fileName = (await findLatestSnapshot())?.fileName === firstName ? secondName : firstName;
  await copyDatabase(database, fileName);
  // This table marks the copy as complete.
  await runWithDatabase(fileName, (snapshot) =>
    snapshot.executeScript(
      `DROP TABLE IF EXISTS snapshotInfo; CREATE TABLE snapshotInfo AS SELECT ${Date.now()} AS createdAt`,
    ),
  );
}

/** Replaces the closed database `fileName` with the content of `snapshot`. */
export async function restoreSnapshot(snapshot: Snapshot, fileName: string): Promise<void> {
  await runWithDatabase(snapshot.fileName, (database) => copyDatabase(database, fileName));
  await runWithDatabase(fileName, (database) => database.executeScript('DROP TABLE snapshotInfo'));
}
