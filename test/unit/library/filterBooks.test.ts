import { expect, test } from 'vitest';

import { countBooksByStatus, resolveFilter } from '@/features/library/services/filterBooks';
import { searchBooks } from '@/utils/searchBooks';

const books = [
  { title: 'Akụkọ Ọdịnala', author: 'Nkechi Eze', progress: 0, lastOpenedAt: null },
  { title: 'L’Œuvre', author: 'Émile Zola', progress: 0, lastOpenedAt: 1 },
  { title: '红楼梦', author: '曹雪芹', progress: 0.5, lastOpenedAt: 2 },
  { title: 'C++ (2nd edition)', author: '', progress: 1, lastOpenedAt: 3 },
];

test.each([
  ['akuko odi', 'Akụkọ Ọdịnala'],
  ['EMILE', 'L’Œuvre'],
  ["zola l'oeuvre", 'L’Œuvre'],
  ['红楼', '红楼梦'],
  ['++ (', 'C++ (2nd edition)'],
])('the query "%s" matches only %s', (query, expectedTitle) => {
  expect(searchBooks(books, query).map(({ title }) => title)).toEqual([expectedTitle]);
});

test('each book counts toward exactly one status', () => {
  expect(countBooksByStatus(books)).toEqual({ unread: 1, reading: 2, finished: 1 });
});

test('a filter on a deleted collection resolves to all books', () => {
  expect(resolveFilter({ type: 'collection', collectionId: 'deleted' }, [])).toEqual({ type: 'all' });
});
