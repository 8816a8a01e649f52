import { expect, test } from 'vitest';

import { listBundledItems } from '@/features/discover/services/bundledIndex';
import { SUBJECTS } from '@/features/discover/services/catalogue';
import { createOverview, filterItems, getDefaultLanguage } from '@/features/discover/services/filterItems';

const items = listBundledItems();

function listTitles(filter) {
  return filterItems(items, { query: '', language: null, subject: null, ...filter }).map(
    ({ title }) => title,
  );
}

test('item IDs are unique', () => {
  expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
});

test('every URL is HTTPS', () => {
  const urls = items.flatMap(({ fileUrl, coverUrl, pageUrl }) => [fileUrl, coverUrl, pageUrl]);
  expect(new Set(urls.map((url) => new URL(url).protocol))).toEqual(new Set(['https:']));
});

test('the index uses exactly the declared subjects', () => {
  expect(new Set(items.flatMap(({ subjects }) => subjects))).toEqual(new Set(SUBJECTS));
});

test('a query matches words of the title and the author in any order, without diacritics', () => {
  expect(listTitles({ query: 'HUGO miserables' })).toContain('Les Misérables');
});

test('the language and subject filters combine', () => {
  expect(listTitles({ language: 'de', subject: 'children' })).toEqual([
    'Max und Moritz: Eine Bubengeschichte in sieben Streichen',
  ]);
});

test.each([
  ['fr', 'fr'],
  ['ig', null],
])('the interface language %s selects the language filter %s', (uiLanguage, expected) => {
  expect(getDefaultLanguage(items, uiLanguage)).toBe(expected);
});

test('the overview shows no item twice', () => {
  const { featuredItems, sections } = createOverview(items);
  const shownItems = [...featuredItems, ...sections.flatMap((section) => section.items)];
  expect(new Set(shownItems).size).toBe(shownItems.length);
});
