import { expect, test } from 'vitest';

import { findMentions } from '@/features/dictionary/services/mentions';

import { createEpub } from '../../support/books';
import { importBook, setUpTemporaryLibrary } from '../../support/library';

setUpTemporaryLibrary();

const importChapters = (texts) => importBook(createEpub({ chapters: texts.map((text) => `<p>${text}</p>`) }));
const listSectionIndexes = (mentions) => mentions.map(({ position }) => position.sectionIndex);

test('returns the first and the latest mentions before endPosition', async () => {
  const book = await importChapters(Array(10).fill('Then Ada left.'));

  const { first, latest } = await findMentions(book, 'Ada', { sectionIndex: 7, offset: 0 });

  expect([listSectionIndexes(first), listSectionIndexes(latest)]).toEqual([
    [0, 1],
    [6, 5, 4],
  ]);
});

test('an excerpt ends at endPosition', async () => {
  const book = await importChapters(['Ada is the murderer.']);

  const { first } = await findMentions(book, 'Ada', { sectionIndex: 0, offset: 3 });

  expect(first[0].excerpt).toEqual({ before: '', match: 'Ada', after: '' });
});

test.each([
  ['Will', 'Will will see William and Will’s dog.'],
  ['悟空', '那悟空笑道，孙悟空来也。'],
])('counts only whole occurrences of %s', async (name, text) => {
  const book = await importChapters([text]);

  expect((await findMentions(book, name, { sectionIndex: 1, offset: 0 })).totalCount).toBe(2);
});
