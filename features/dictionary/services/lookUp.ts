import type { SqlExecutor } from '@/services/database';

import { MAX_SUGGESTION_COUNT, type DictionaryEntry } from './entries';
import { findImportedEntries, findImportedHeadwords } from './importedDictionaries';
import { createLookupKey, listSingleEdits, removeClitic } from './wordForms';
import { filterWordnetKeys, findWordnetEntries } from './wordnet';

const MIN_AFFIX_FREE_LENGTH = 4;

interface LookupResult {
  entries: DictionaryEntry[];
  /** Empty unless `entries` is. */
  suggestions: string[];
}

/** Returns the words of `key`, and what remains of `key` without a prefix or a suffix. */
function listFragments(key: string): string[] {
  const fragments = key.split(' ');
  for (let length = MIN_AFFIX_FREE_LENGTH; length < key.length; length++)
    fragments.push(key.slice(0, length), key.slice(-length));
  return fragments;
}

async function suggestWords(wordnet: SqlExecutor, key: string): Promise<string[]> {
  const findWords = async (keys: string[]) =>
    (await Promise.all([findImportedHeadwords(keys), filterWordnetKeys(wordnet, keys)])).flat();
  const similarWords = await findWords(listSingleEdits(key));
  const fragments = (await findWords(listFragments(key))).sort(
    (first, second) => second.length - first.length,
  );
  return [...new Set([...similarWords, ...fragments])].slice(0, MAX_SUGGESTION_COUNT);
}

/** Searches every dictionary. Imported ones rank first unless `languageCode` is English. */
export async function lookUpWord(
  wordnet: SqlExecutor,
  word: string,
  languageCode: string,
): Promise<LookupResult> {
  const key = createLookupKey(word);
  if (key === '') return { entries: [], suggestions: [] };
  const [englishEntries, importedEntries] = await Promise.all([
    findWordnetEntries(wordnet, key),
    findImportedEntries(word),
  ]);
  const entries =
    languageCode === 'en' ? [...englishEntries, ...importedEntries] : [...importedEntries, ...englishEntries];
  return { entries, suggestions: entries.length > 0 ? [] : await suggestWords(wordnet, removeClitic(key)) };
}
