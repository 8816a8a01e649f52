import type * as z from 'zod';

import type { SqlValue } from '@/services/device/sqlite';

export type BackupRecord = Readonly<Record<string, unknown>>;
export type TableRow = Record<string, SqlValue | boolean>;

/** One kind of record in a backup. A `bookId` field is rewritten when its book has another ID here. */
export interface BackupRecordType<Item extends BackupRecord = BackupRecord> {
  /** The key in `records.json`. With `schema`, it is part of the backup format. */
  name: string;
  schema: z.ZodType<Item>;
  table: string;
  /** The fields that identify a record across devices. Each is also a column of `table`. */
  keyFields: readonly string[];
  /** An SQL condition that selects the rows to back up. By default, all rows are. */
  rowFilter?: string;
  /** Conversions for a table whose columns differ from the fields of the record. */
  convertRow?(row: TableRow): unknown;
  convertRecord?(record: Item): TableRow;
  /** Must be commutative and idempotent. By default the record with the later `updatedAt` is kept. */
  mergeRecords?(first: Item, second: Item): Item;
  /** The storage directory whose files belong to `record`. */
  getDirectory?(record: Item): string;
  /** Runs in the restore transaction, after the records of every type are written. */
  reconcileSql?: string;
  /** Stops background work that writes these records, before a restore. */
  suspendWrites?(): Promise<void>;
  /** Reloads in-memory state after a restore. */
  reloadStore?(): void | Promise<void>;
}

/** Infers `Item` from `schema`, so that the callbacks are typed. */
export function defineRecordType<Item extends BackupRecord>(
  recordType: BackupRecordType<Item>,
): BackupRecordType {
  return recordType;
}
