import { expect, test } from 'vitest';

import { convertBook } from '@/test/support/formats/convert';
import { createTxt } from '@/test/support/formats/documents';

const TITLES = Array.from({ length: 600 }, (_, index) => `Chapter ${index + 1}`);
const PARAGRAPH = 'The tide came in and went out again. '.repeat(5);

function convertChapters(titles) {
  return convertBook(createTxt(titles.map((title) => `${title}\n\n${PARAGRAPH}`).join('\n\n')));
}

const packedBook = await convertChapters(TITLES);

test('very many short chapters share files', () => {
  expect(packedBook.chapters).toHaveLength(4);
});

test('every packed chapter is in the table of contents', () => {
  expect(packedBook.toc).toEqual(TITLES);
});

test('a packed chapter starts a page unless it starts a file', () => {
  const pageBreaks = packedBook.markup.match(/<section style="break-before:column"><h1/g);
  expect(pageBreaks).toHaveLength(TITLES.length - packedBook.chapters.length);
});

test('each chapter of an ordinary book has its own file', async () => {
  expect((await convertChapters(TITLES.slice(0, 60))).chapters).toHaveLength(60);
});
