import type { BackupRecord, BackupRecordType, TableRow } from '@/services/backup/recordType';
import type { SqlExecutor } from '@/services/database';
import { listContributions } from '@/services/features';
import { queryBooks, type Book } from '@/services/library/books';
import { queryCollections } from '@/services/library/collections';
import { getBaseName } from '@/utils/paths';

import type { BookRecord, LibraryRecords } from './format';

function convertBookToRecord({ filePath, coverPath, thumbnailPath, ...fields }: Book): BookRecord {
  return {
    ...fields,
    fileName: getBaseName(filePath),
    coverFileName: coverPath && getBaseName(coverPath),
    thumbnailFileName: thumbnailPath && getBaseName(thumbnailPath),
  };
}

export function getRowSelection({ table, rowFilter = 'TRUE' }: BackupRecordType): string {
  return `FROM ${table} WHERE ${rowFilter}`;
}

async function readTable(executor: SqlExecutor, recordType: BackupRecordType): Promise<BackupRecord[]> {
  const rows = await executor.queryRows<TableRow>(
    `SELECT * ${getRowSelection(recordType)} ORDER BY ${recordType.keyFields.join(', ')}`,
  );
  return rows.map((row) => recordType.schema.parse(recordType.convertRow?.(row) ?? row));
}

/** Reads everything that a backup holds. Pass a transaction for a consistent result. */
export async function readRecords(executor: SqlExecutor): Promise<LibraryRecords> {
  const recordsByType: LibraryRecords['recordsByType'] = {};
  for (const recordType of listContributions('backupRecordTypes'))
    recordsByType[recordType.name] = await readTable(executor, recordType);
  return {
    books: (await queryBooks(executor)).map(convertBookToRecord),
    collections: (await queryCollections(executor)).map(({ nameKey, bookIds, ...fields }) => ({
      ...fields,
      bookIds: [...bookIds],
    })),
    recordsByType,
  };
}
