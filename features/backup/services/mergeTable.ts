import { scheduleDeletion, scheduleReplacement } from '@/services/backup/fileOperations';
import type { BackupRecord, BackupRecordType, TableRow } from '@/services/backup/recordType';
import { insertRow, type SqlExecutor } from '@/services/database';
import type { SqlValue } from '@/services/device/sqlite';

import { ATTACHMENTS_DIRECTORY } from './format';
import { selectNewer } from './matching';
import { EXTRACTED_DIRECTORY } from './openBackup';

interface TableMerge {
  localRecords: BackupRecord[];
  incomingRecords: BackupRecord[];
  getLocalBookId(incomingBookId: string): string;
}

function selectLastUpdated(first: BackupRecord, second: BackupRecord): BackupRecord {
  return selectNewer(first, second, ({ updatedAt }) => Number(updatedAt));
}

export async function mergeTable(
  transaction: SqlExecutor,
  recordType: BackupRecordType,
  { localRecords, incomingRecords, getLocalBookId }: TableMerge,
): Promise<void> {
  const { table, keyFields, convertRecord, getDirectory, mergeRecords = selectLastUpdated } = recordType;
  const getKeyValues = (record: BackupRecord) => keyFields.map((field) => record[field] as SqlValue);
  const keyCondition = keyFields.map((field) => `${field} IS ?`).join(' AND ');
  const localByKey = new Map(localRecords.map((record) => [JSON.stringify(getKeyValues(record)), record]));

  for (const original of incomingRecords) {
    const incoming =
      typeof original.bookId === 'string'
        ? { ...original, bookId: getLocalBookId(original.bookId) }
        : original;
    const local = localByKey.get(JSON.stringify(getKeyValues(incoming)));
    const merged = local ? mergeRecords(local, incoming) : incoming;
    if (merged === local) continue;
    if (local)
      await transaction.runStatement(`DELETE FROM ${table} WHERE ${keyCondition}`, getKeyValues(local));
    await insertRow(transaction, table, convertRecord?.(merged) ?? (merged as TableRow));
    if (!getDirectory) continue;
    if (local) await scheduleDeletion(transaction, getDirectory(local));
    await scheduleReplacement(
      transaction,
      `${EXTRACTED_DIRECTORY}/${ATTACHMENTS_DIRECTORY}/${getDirectory(original)}`,
      getDirectory(merged),
    );
  }
}
