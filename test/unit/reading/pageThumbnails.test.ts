import { stat } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { loadImage } from '@napi-rs/canvas';
import { expect, test } from 'vitest';

import { loadPageThumbnail } from '@/features/reader/services/pageThumbnails';

import { createPdf } from '../../support/books';
import { importBook, setUpTemporaryLibrary } from '../../support/library';

setUpTemporaryLibrary();

async function loadThumbnailPath(book) {
  return fileURLToPath(await loadPageThumbnail(book, 2, new AbortController().signal));
}

test('a thumbnail has the aspect ratio of its page', async () => {
  const image = await loadImage(await loadThumbnailPath(await importBook(createPdf())));

  expect(image.width / image.height).toBeCloseTo(420 / 595, 2);
});

test('a second request reuses the rendered file', async () => {
  const book = await importBook(createPdf());
  const firstFile = await stat(await loadThumbnailPath(book));

  const secondFile = await stat(await loadThumbnailPath(book));

  expect(secondFile.mtimeMs).toBe(firstFile.mtimeMs);
});

test('an aborted request renders nothing', async () => {
  const book = await importBook(createPdf());

  expect(await loadPageThumbnail(book, 2, AbortSignal.abort())).toBeNull();
});
