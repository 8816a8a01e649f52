import { foldPlainText } from '@/books/search/foldSection';
import { collapseWhitespace } from '@/utils/strings';

import type { PartOfSpeech } from './entries';

export interface BaseForm {
  key: string;
  /** Null matches every part of speech. */
  partOfSpeech: PartOfSpeech | null;
}

const INVISIBLE_CHARACTERS = /\u00ad\s*|[\u200b\u2060\ufeff]/g;
const OUTER_PUNCTUATION = /^[^\p{L}\p{N}]+|[^\p{L}\p{M}\p{N}]+$/gu;
const CLITIC = /(?:['’](?:s|d|ll|m|re|ve)|n['’]t)$/i;

const SUFFIX_RULES: [PartOfSpeech, RegExp, string][] = [
  ['noun', /([^s])s$/, '$1'],
  ['noun', /(s|x|z|ch|sh|o)es$/, '$1'],
  ['noun', /ies$/, 'y'],
  ['noun', /ves$/, 'f'],
  ['noun', /ives$/, 'ife'],
  ['noun', /men$/, 'man'],
  ['noun', /ses$/, 'sis'],
  ['noun', /ae$/, 'a'],
  ['verb', /([^s])s$/, '$1'],
  ['verb', /(s|x|z|ch|sh|o)es$/, '$1'],
  ['verb', /ie[sd]$/, 'y'],
  ['verb', /ying$/, 'ie'],
  ['verb', /(ed|ing|eth|est)$/, 'e'],
  ['verb', /(ed|ing|eth|est)$/, ''],
  ['verb', /(.)\1(ed|ing|eth)$/, '$1'],
  ['verb', /ck(ed|ing)$/, 'c'],
  ['adjective', /i(er|est)$/, 'y'],
  ['adjective', /(er|est)$/, 'e'],
  ['adjective', /(er|est)$/, ''],
  ['adjective', /(.)\1(er|est)$/, '$1'],
];
/** One short syllable doubles its last consonant before a suffix, so "hoping" is not a form of "hop". */
const UNDOUBLED_FORM = /^([^aeiou]*[aeiou][^aeiouwxy])(?:ed|ing|er|est|eth)$/;

/** Removes soft hyphens, and the quotes and punctuation around `text`. */
export function cleanWord(text: string): string {
  return collapseWhitespace(text.replace(INVISIBLE_CHARACTERS, '')).replace(OUTER_PUNCTUATION, '');
}

/** Removes a possessive or a contracted verb from the end of `word`. */
export function removeClitic(word: string): string {
  return word.replace(CLITIC, '');
}

/** Stored in the dictionary databases, so a change requires a migration of the imported dictionaries. */
export function createLookupKey(text: string): string {
  return foldPlainText(cleanWord(text)).replace(/[\s_-]+/g, ' ');
}

/** Returns `key`, and `key` without a clitic and without spaces, as for "to-morrow". */
export function listKeyVariants(key: string): string[] {
  return [...new Set([key, removeClitic(key), key.replaceAll(' ', '')])];
}

/** Returns every base form that a regular English inflection could have turned into `key`. */
export function listRegularBaseForms(key: string): BaseForm[] {
  const excludedKey = UNDOUBLED_FORM.exec(key)?.[1];
  return SUFFIX_RULES.filter(([, suffix]) => suffix.test(key))
    .map(([partOfSpeech, suffix, replacement]) => ({ partOfSpeech, key: key.replace(suffix, replacement) }))
    .filter((form) => form.key.length > 1 && form.key !== excludedKey);
}

/** Returns the strings that are one deletion, transposition, substitution or insertion away from `key`. */
export function listSingleEdits(key: string): string[] {
  const letters = [...new Set(`abcdefghijklmnopqrstuvwxyz${key}`)];
  return Array.from({ length: key.length + 1 }, (_, index) => {
    const [head, tail] = [key.slice(0, index), key.slice(index)];
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...letters.flatMap((letter) => [head + letter + tail.slice(1), head + letter + tail]),
    ];
  }).flat();
}
