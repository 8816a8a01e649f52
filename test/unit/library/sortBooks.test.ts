import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { CollationIndex } from '@/features/library/services/collationIndex';
import { sortBooks } from '@/features/library/services/sortBooks';

function sortTitles(titles, language) {
  const books = titles.map((title) => ({ title, addedAt: 0 }));
  return sortBooks(books, { field: 'title', direction: 'ascending' }, language).map(({ title }) => title);
}

test.each([
  [
    'accented initials with their base letter',
    'en',
    ['Echo', 'Émile', 'Fable', 'Oak', 'Ọja', 'Omen', 'Zebra'],
  ],
  ['digits as numbers', 'en', ['Book 1', 'Book 2', 'Book 10']],
  ['without regard to case', 'en', ['apple', 'Banana', 'cherry']],
  ['ñ after n', 'es', ['Nube', 'Ñandú', 'Oso']],
  ['without leading punctuation', 'es', ['Agua', '¿Quién?', 'Sol']],
  ['ọ after o', 'ig', ['Ozi', 'Ọja', 'Pụta']],
  ['by pinyin', 'zh', ['边城', '《红楼梦》', '三体', '围城']],
])('titles sort %s in %s', (_, language, expectedTitles) => {
  expect(sortTitles([...expectedTitles].reverse(), language)).toEqual(expectedTitles);
});

test.each(['ascending', 'descending'])('an unknown author is last in %s order', (direction) => {
  const books = ['Ada', '', 'Zed'].map((author) => ({ title: 'Title', author }));
  expect(sortBooks(books, { field: 'author', direction }, 'en').at(-1).author).toBe('');
});

test('incrementally added strings rank in the order of the collator', () => {
  const { compare } = new Intl.Collator('fr', { numeric: true });
  const textsArbitrary = fc.array(
    fc.string({ unit: fc.constantFrom(...'aAéEzọ 0129-中') }).map((text) => text.trimStart()),
  );
  fc.assert(
    fc.property(textsArbitrary, textsArbitrary, (initialTexts, addedTexts) => {
      const index = new CollationIndex('fr');
      index.getRanks(initialTexts);
      const expectedOrder = [...initialTexts, ...addedTexts]
        .sort(compare)
        .filter((text, position, texts) => position === 0 || compare(texts[position - 1], text) !== 0);
      const ranks = index.getRanks(expectedOrder);
      expect(ranks).toEqual([...ranks].sort((first, second) => first - second));
    }),
  );
});

const manyTitles = Array.from({ length: 3000 }, (_, index) => `Title ${index}`);

function countComparisons(action) {
  const getterSpy = vi.spyOn(Intl.Collator.prototype, 'compare', 'get');
  action();
  return getterSpy.mock.calls.length;
}

test('sorting 3,000 unchanged titles again calls no collator', () => {
  sortTitles(manyTitles, 'pt');
  expect(countComparisons(() => sortTitles(manyTitles, 'pt'))).toBe(0);
});

test('adding a title to 3,000 costs a logarithmic number of comparisons', () => {
  sortTitles(manyTitles, 'pt');
  const comparisonCount = countComparisons(() => sortTitles([...manyTitles, 'Title 1500b'], 'pt'));
  expect(comparisonCount).toBeGreaterThan(0);
  expect(comparisonCount).toBeLessThan(16);
});
