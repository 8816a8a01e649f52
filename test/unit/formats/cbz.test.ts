import { expect, test } from 'vitest';

import { createPng } from '@/test/support/books';
import { convertBook } from '@/test/support/formats/convert';
import { createCbz } from '@/test/support/formats/documents';

/** Returns a comic in which the width of each page identifies it. */
function createComic(widthsByPath, otherFiles = {}) {
  const pages = Object.entries(widthsByPath).map(([path, width]) => [path, createPng('red', width, 10)]);
  return createCbz({ ...Object.fromEntries(pages), ...otherFiles });
}

function listViewportWidths({ chapters, readText }) {
  return chapters.map((_, index) => Number(/width=(\d+)/.exec(readText(`chapter-${index}.xhtml`))[1]));
}

test('orders pages naturally', async () => {
  const book = await convertBook(createComic({ 'p10.png': 4, 'P2.png': 2, 'p2-b.png': 3, 'p1.png': 1 }));
  expect(listViewportWidths(book)).toEqual([1, 2, 3, 4]);
});

test('skips macOS metadata entries', async () => {
  const book = await convertBook(createComic({ '1.png': 1, '__MACOSX/._1.png': 2 }));
  expect(listViewportWidths(book)).toEqual([1]);
});

test('declares a fixed layout', async () => {
  expect((await convertBook(createComic({ '1.png': 1 }))).packageDocument).toContain('pre-paginated');
});

test('lists directories as chapters', async () => {
  const { toc } = await convertBook(
    createComic({ 'Part 10/1.png': 1, 'Part 2/1.png': 1, 'Part 2/2.png': 1 }),
  );
  expect(toc).toEqual(['Part 2', 'Part 10']);
});

test('reads the page direction from ComicInfo.xml', async () => {
  const comicInfo = { 'ComicInfo.xml': '<ComicInfo><Manga>YesAndRightToLeft</Manga></ComicInfo>' };
  expect((await convertBook(createComic({ '1.png': 1 }, comicInfo))).packageDocument).toContain(
    'direction="rtl"',
  );
});
