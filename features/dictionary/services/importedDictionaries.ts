import { createLazyDatabase, openWithSchema } from '@/services/database/lazyDatabase';
import { getAdapter } from '@/services/device';

import type { DictionaryEntry } from './entries';
import { decodeDefinition } from './stardictFormat';
import { cleanWord, createLookupKey, listKeyVariants, listRegularBaseForms } from './wordForms';

/** Holds the uncompressed .dict file of each dictionary, named by its ID. */
export const DICTIONARIES_ROOT = 'dictionaries';

const MAX_ENTRY_COUNT = 20;
/** An elided French or Italian article or pronoun, as in "l'homme". */
const ELISION = /^[a-z]{1,6}'/;

const SCHEMA = `
  CREATE TABLE IF NOT EXISTS dictionaries (
    id INTEGER PRIMARY KEY, name TEXT NOT NULL, typeSequence TEXT NOT NULL, wordCount INTEGER NOT NULL, contentHash TEXT NOT NULL
  );
  CREATE TABLE IF NOT EXISTS words (
    key TEXT, dictionaryId INTEGER REFERENCES dictionaries ON DELETE CASCADE, headword TEXT, byteOffset INTEGER, byteCount INTEGER,
    PRIMARY KEY (key, dictionaryId, byteOffset)
  ) WITHOUT ROWID;`;

export const importedDatabase = createLazyDatabase(() => openWithSchema('dictionaries.db', SCHEMA));

export interface ImportedDictionary {
  id: number;
  name: string;
  typeSequence: string;
  wordCount: number;
}

interface WordRow extends ImportedDictionary {
  headword: string;
  byteOffset: number;
  byteCount: number;
}

export function getDefinitionsPath(dictionaryId: number): string {
  return `${DICTIONARIES_ROOT}/${dictionaryId}.dict`;
}

export async function listImportedDictionaries(): Promise<ImportedDictionary[]> {
  return (await importedDatabase.getDatabase()).queryRows('SELECT * FROM dictionaries ORDER BY id');
}

export async function deleteDictionary(dictionaryId: number): Promise<void> {
  const database = await importedDatabase.getDatabase();
  await database.runStatement('DELETE FROM dictionaries WHERE id = ?', [dictionaryId]);
  await getAdapter('files').deletePath(getDefinitionsPath(dictionaryId));
  await database.executeScript('VACUUM');
}

/** Keys have no diacritics, so the rows spelled exactly as `preferredHeadword` rank first. */
async function queryWords(keys: string[], preferredHeadword = ''): Promise<WordRow[]> {
  return (await importedDatabase.getDatabase()).queryRows(
    `SELECT * FROM words JOIN dictionaries ON id = dictionaryId WHERE key IN (SELECT value FROM json_each(?))
     ORDER BY headword = ? DESC, id LIMIT ?`,
    [JSON.stringify(keys), preferredHeadword, MAX_ENTRY_COUNT],
  );
}

async function readEntry(row: WordRow): Promise<DictionaryEntry> {
  const bytes = await getAdapter('files').readBytes(
    getDefinitionsPath(row.id),
    row.byteOffset,
    row.byteCount,
  );
  return {
    headword: row.headword,
    partOfSpeech: null,
    senses: [{ definition: await decodeDefinition(bytes, row.typeSequence), examples: [], synonyms: [] }],
    dictionaryName: row.name,
    languageCode: null,
  };
}

export async function findImportedEntries(word: string): Promise<DictionaryEntry[]> {
  const key = createLookupKey(word);
  let rows = await queryWords([key], cleanWord(word).toLowerCase());
  if (rows.length === 0) {
    const baseKeys = listRegularBaseForms(key).map((form) => form.key);
    rows = await queryWords([...listKeyVariants(key), key.replace(ELISION, ''), ...baseKeys]);
  }
  return Promise.all(rows.map(readEntry));
}

export async function findImportedHeadwords(keys: string[]): Promise<string[]> {
  return (await queryWords(keys)).map(({ headword }) => headword);
}
