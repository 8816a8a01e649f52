import { STAGING_ROOT } from '@/books/storageLayout';
import type { SqlExecutor } from '@/services/database';
import { getAdapter } from '@/services/device';
import type { PickedFile } from '@/services/device/system';
import { readFileBytes } from '@/services/readFileBytes';
import { getItemAt } from '@/utils/arrays';

import { getDefinitionsPath, importedDatabase } from './importedDictionaries';
import { stageDictionaries, type StardictPaths } from './stardictFiles';
import {
  iterateIndex,
  iterateSynonyms,
  parseInfo,
  StardictError,
  type IndexRecord,
  type StardictInfo,
} from './stardictFormat';
import { createLookupKey } from './wordForms';

const BATCH_SIZE = 2000;

/** Inserts the headwords and the synonyms, and returns the number of headwords. */
async function insertWords(
  transaction: SqlExecutor,
  dictionaryId: number,
  paths: StardictPaths,
  info: StardictInfo,
): Promise<number> {
  const batch: [string, ...IndexRecord][] = [];
  const flushBatch = () =>
    transaction.runStatement(
      'INSERT OR IGNORE INTO words SELECT value ->> 0, ?, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)',
      [dictionaryId, JSON.stringify(batch.splice(0))],
    );
  const definitionsByteCount = await getAdapter('files').getSize(paths.definitions);
  const records: IndexRecord[] = [];
  for (const record of iterateIndex(await readFileBytes(paths.index), info)) {
    const [headword, offset, byteCount] = record;
    if (offset + byteCount > definitionsByteCount)
      throw new StardictError('damaged', `Record ${records.length} ends outside the .dict file`);
    records.push(record);
    batch.push([createLookupKey(headword), ...record]);
    if (batch.length === BATCH_SIZE) await flushBatch();
  }
  for (const [word, recordIndex] of paths.synonyms
    ? iterateSynonyms(await readFileBytes(paths.synonyms))
    : []) {
    const record = records[recordIndex];
    if (record) batch.push([createLookupKey(word), ...record]);
    if (batch.length === BATCH_SIZE) await flushBatch();
  }
  await flushBatch();
  return records.length;
}

async function installDictionary(paths: StardictPaths): Promise<void> {
  const files = getAdapter('files');
  const info = parseInfo(await files.readText(paths.info));
  const contentHash = await files.hashFile(paths.definitions);
  const database = await importedDatabase.getDatabase();
  await database.runTransaction(async (transaction) => {
    const duplicates = await transaction.queryRows('SELECT id FROM dictionaries WHERE contentHash = ?', [
      contentHash,
    ]);
    if (duplicates.length > 0) return;
    const rows = await transaction.queryRows<{ id: number }>(
      'INSERT INTO dictionaries VALUES (NULL, ?, ?, 0, ?) RETURNING id',
      [info.name, info.typeSequence, contentHash],
    );
    const { id } = getItemAt(rows, 0);
    const wordCount = await insertWords(transaction, id, paths, info);
    if (wordCount === 0) throw new StardictError('damaged', 'The .idx file is empty');
    await transaction.runStatement('UPDATE dictionaries SET wordCount = ? WHERE id = ?', [wordCount, id]);
    await files.movePath(paths.definitions, getDefinitionsPath(id));
  });
}

/** Imports the dictionaries in `pickedFiles`, which are loose parts or ZIP archives. Duplicates are skipped. */
export async function importDictionaries(pickedFiles: PickedFile[]): Promise<void> {
  const directory = `${STAGING_ROOT}/${getAdapter('random').createUuid()}`;
  try {
    for (const paths of await stageDictionaries(pickedFiles, directory)) await installDictionary(paths);
  } finally {
    await getAdapter('files').deletePath(directory);
  }
}
