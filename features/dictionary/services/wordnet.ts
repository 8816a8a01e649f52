import type { SqlExecutor } from '@/services/database';

import type { DictionaryEntry, PartOfSpeech, Sense } from './entries';
import { createLookupKey, listKeyVariants, listRegularBaseForms, type BaseForm } from './wordForms';

/** The word as written ranks first unless a base form is this many times more frequent. */
const EXACT_MATCH_WEIGHT = 4;

interface SenseRow {
  key: string;
  partOfSpeech: PartOfSpeech;
  /** Separated by `|`. */
  words: string;
  gloss: string;
  frequency: number;
}

function parseSense({ key, words, gloss }: SenseRow): Sense {
  const [definition = ''] = gloss.split(/[;:] *"/, 1);
  return {
    definition: definition.replaceAll('`', "'"),
    examples: [...gloss.slice(definition.length).matchAll(/"([^"]+)"/g)].map(([, example = '']) => example),
    synonyms: words.split('|').filter((word) => createLookupKey(word) !== key),
  };
}

function groupSenses(rows: SenseRow[], exactKey: string): DictionaryEntry[] {
  const groups = new Map<string, { entry: DictionaryEntry; score: number }>();
  for (const row of rows) {
    const { key, partOfSpeech, words, frequency } = row;
    const groupKey = `${key}|${partOfSpeech}`;
    const group = groups.get(groupKey) ?? {
      score: 0,
      entry: {
        headword: words.split('|').find((word) => createLookupKey(word) === key) ?? key,
        partOfSpeech,
        senses: [],
        dictionaryName: 'WordNet',
        languageCode: 'en',
      },
    };
    group.entry.senses.push(parseSense(row));
    group.score += (frequency + 1) * (key === exactKey ? EXACT_MATCH_WEIGHT : 1);
    groups.set(groupKey, group);
  }
  return [...groups.values()].sort((first, second) => second.score - first.score).map(({ entry }) => entry);
}

function querySenses(database: SqlExecutor, key: string): Promise<SenseRow[]> {
  const forms: BaseForm[] = [{ key, partOfSpeech: null }, ...listRegularBaseForms(key)];
  return database.queryRows(
    `WITH forms (key, partOfSpeech) AS (
       SELECT value ->> 'key', value ->> 'partOfSpeech' FROM json_each(?)
       UNION SELECT key, partOfSpeech FROM irregularForms WHERE form = ?
     )
     SELECT senses.key, synsets.partOfSpeech, words, gloss, frequency
     FROM forms CROSS JOIN senses ON senses.key = forms.key CROSS JOIN synsets ON id = synsetId
     WHERE forms.partOfSpeech IS NULL OR forms.partOfSpeech = synsets.partOfSpeech
     ORDER BY senseNumber`,
    [JSON.stringify(forms), key],
  );
}

/** Returns the entries of `key` and of its base forms, the most frequent first. */
export async function findWordnetEntries(database: SqlExecutor, key: string): Promise<DictionaryEntry[]> {
  for (const variant of listKeyVariants(key)) {
    const rows = await querySenses(database, variant);
    if (rows.length > 0) return groupSenses(rows, variant);
  }
  return [];
}

/** Returns those of `keys` that have an entry, the most frequent first. */
export async function filterWordnetKeys(database: SqlExecutor, keys: string[]): Promise<string[]> {
  const rows = await database.queryRows<{ key: string }>(
    `SELECT key FROM senses WHERE key IN (SELECT value FROM json_each(?))
     GROUP BY key ORDER BY sum(frequency + 1) DESC`,
    [JSON.stringify(keys)],
  );
  return rows.map(({ key }) => key);
}
