import { expect, test } from 'vitest';

import { findTranslationErrors, findUnusedKeys } from '@/scripts/locales/findLocaleErrors';
import { i18n } from '@/services/i18n';
import { getFormatters } from '@/services/i18n/formatters';
import { matchUiLanguage } from '@/services/i18n/uiLanguage';

test.each([
  [['pt-BR'], 'pt'],
  [['de-DE', 'zh-Hans-CN', 'fr'], 'zh'],
  [['de-DE'], 'en'],
])('the device languages %j select %s', (languageTags, expectedLanguage) => {
  expect(matchUiLanguage(languageTags)).toBe(expectedLanguage);
});

test.each([
  ['en', '0 books'],
  ['fr', '0 livre'],
  ['ig', 'Akwụkwọ 0'],
])('zero takes the plural form of %s', (lng, expectedText) => {
  expect(i18n.t('library.bookCount', { count: 0, lng })).toBe(expectedText);
});

test.each([
  ['formatBytes', 1_540_000, 'fr', '1,5 Mo'],
  ['formatBytes', 999_999, 'en', '1 MB'],
  ['formatDate', new Date(2026, 7, 3), 'ig', '3 Ọgọ 2026'],
  ['formatDate', new Date(2026, 11, 31), 'zh', '2026年12月31日'],
  ['formatWeekday', new Date(2026, 7, 1), 'fr', 'sam.'],
  ['formatDuration', 7500, 'zh', '2 小时 5 分钟'],
  ['formatLanguage', 'de', 'es', 'Alemán'],
  ['formatLanguage', 'en_GB', 'en', 'English (United Kingdom)'],
  ['formatLanguage', 'qqq', 'en', 'qqq'],
])('%s formats %s in %s as %s', (formatterName, value, language, expectedText) => {
  expect(getFormatters(language)[formatterName](value)).toBe(expectedText);
});

test.each([
  ['missing key a.b', { a: { b: 'B' } }, {}],
  ['unexpected key c', {}, { c: 'C' }],
  ['a must have the placeholders [{{name}}]', { a: 'Hi {{name}}' }, { a: 'Salut {{nom}}' }],
  ['missing key a_many', { a_one: 'A', a_other: 'As' }, { a_one: 'A', a_other: 'As' }],
])('the locale check reports "%s"', (expectedError, englishTree, frenchTree) => {
  expect(findTranslationErrors(englishTree, frenchTree, 'fr')).toEqual([expectedError]);
});

test('the locale check reports a key that no string or template literal references', () => {
  const englishTree = { a: { quoted: 'A', unused: 'B', states: { done: 'C' } } };
  expect(findUnusedKeys(englishTree, "t('a.quoted'); t(`a.states.${state}`)")).toEqual(['a.unused']);
});
