import { expect, test } from 'vitest';

import {
  findRoute,
  listPacks,
  listSourceLanguages,
  listTargetLanguages,
  matchSourceLanguage,
} from '@/features/translate/services/catalog';
import { isMemoryLow } from '@/features/translate/services/packs';
import { installAdapters } from '@/services/device';
import { getLanguageName } from '@/services/i18n/languageNames';

test.each(['en', 'fr', 'ig', 'zh'])('more than 100 targets have a route from %s', (source) => {
  expect(listTargetLanguages(source).filter((target) => findRoute(source, target)).length).toBeGreaterThan(
    100,
  );
});

test('every interface language is a target from English', () => {
  expect(listTargetLanguages('en')).toEqual(expect.arrayContaining(['fr', 'es', 'pt', 'ig', 'zh']));
});

test('every offered target has a route', () => {
  expect(listTargetLanguages('de').filter((target) => !findRoute('de', target))).toEqual([]);
});

test('a language without a model has no targets', () => {
  expect(listTargetLanguages('tlh')).toEqual([]);
});

test('a route between two other languages pivots on English', () => {
  expect(findRoute('fr', 'ig')).toMatchObject([
    { source: 'fr', target: 'en' },
    { source: 'en', target: 'ig' },
  ]);
});

test('every language has a display name', () => {
  const languages = [...listSourceLanguages(), ...listTargetLanguages('en')];
  expect(languages.filter((code) => getLanguageName(code, 'en') === code)).toEqual([]);
});

test("every pack is on its publisher's host", () => {
  expect(new Set(listPacks().map(({ url }) => new URL(url).origin))).toEqual(
    new Set(['https://object.pouta.csc.fi']),
  );
});

test.each([
  ['en-GB', 'en'],
  ['no', 'nb'],
  ['zh-Hant', 'zh'],
  ['und', null],
])('matches the tag %s to %s', (tag, expected) => {
  expect(matchSourceLanguage(tag)).toBe(expected);
});

test.each([
  [2e9, 'en', true],
  [4e9, 'en', false],
  [4e9, 'de', true],
  [null, 'de', false],
])('with %s bytes of memory and source %s, isMemoryLow is %s', (totalBytes, source, expected) => {
  installAdapters({ hardware: { getTotalMemoryBytes: () => totalBytes } });
  expect(isMemoryLow(findRoute(source, 'fr'))).toBe(expected);
});
