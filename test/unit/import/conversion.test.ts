import { randomBytes } from 'node:crypto';

import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { describe, expect, test, vi } from 'vitest';

import { getBookPaths } from '@/books/storageLayout';
import { changeTextEncoding, loadEncodingOptions } from '@/features/import/services/textEncoding';
import { resolveLocation } from '@/services/content/locations';
import { loadManifest } from '@/services/content/preparedFiles';
import { getAdapter } from '@/services/device';
import { findBook } from '@/services/library/books';
import { converterConnection } from '@/services/pages/converter';
import { saveProgress } from '@/services/reading/progress';
import { createPng } from '@/test/support/books';
import { createCbz, createDocx, createDocxParagraph, createTxt } from '@/test/support/formats/documents';
import { importBook, loadAllSections, setUpTemporaryLibrary } from '@/test/support/library';
import { sumBy } from '@/utils/arrays';

setUpTemporaryLibrary();

test('records the format and size of the file before conversion', async () => {
  const file = await createDocx(createDocxParagraph('Text'));
  expect(await importBook(file)).toMatchObject({
    format: 'epub',
    originalFormat: 'docx',
    fileSize: file.buffer.length,
  });
});

test('stores only the EPUB of a converted DOCX', async () => {
  const book = await importBook(createDocx(createDocxParagraph('Text')));
  const entries = await getAdapter('files').listDirectory(getBookPaths(book.id).bookDirectory);
  expect(entries.map(({ name }) => name)).toEqual(['book.epub']);
});

test('does not send the pages of a comic across the bridge', async () => {
  const receiveMessage = vi.spyOn(converterConnection, 'receiveMessage');
  await importBook(createCbz({ 'Page [1].png': Buffer.concat([createPng(), randomBytes(5_000_000)]) }));
  expect(sumBy(receiveMessage.mock.calls, ([message]) => message.length)).toBeLessThan(50_000);
});

test('transcodes an image that EPUB does not allow', async () => {
  const redPixelBmp = Buffer.from(
    '424d3a0000000000000036000000280000000100000001000000010018000000000004000000000000000000000000000000000000000000ff00',
    'hex',
  );
  const { sections } = await loadManifest(await importBook(createCbz({ '1.bmp': redPixelBmp })));
  expect(sections).toMatchObject([{ viewport: { width: 1, height: 1 } }]);
});

describe('changing the encoding of a TXT', () => {
  const PARAGRAPH = 'Летом мы ходили на реку, где деревенские дети ловили рыбу около старой мельницы.';

  /** chardet does not know this DOS code page, so the import decodes it wrongly. */
  function importMisreadText() {
    return importBook(createTxt(createSinglebyteEncoder('ibm866')(`${PARAGRAPH}\n\n`.repeat(400))));
  }

  test('previews the text in each encoding', async () => {
    const { previews } = await loadEncodingOptions(await importMisreadText());
    expect(previews.find(({ encoding }) => encoding === 'ibm866').text).toContain(PARAGRAPH);
  });

  test('replaces text that was already loaded', async () => {
    const book = await importMisreadText();
    await loadAllSections(book);
    await changeTextEncoding(book, 'ibm866');
    expect((await loadAllSections(book))[0].text).toContain(PARAGRAPH);
  });

  test('stores the chosen encoding', async () => {
    const book = await importMisreadText();
    await changeTextEncoding(book, 'ibm866');
    expect((await loadEncodingOptions(book)).currentEncoding).toBe('ibm866');
  });

  test('detects the language again', async () => {
    const book = await importMisreadText();
    await changeTextEncoding(book, 'ibm866');
    expect(findBook(book.id).language).toBe('ru');
  });

  test('keeps the reading position', async () => {
    const book = await importMisreadText();
    const offset = Math.floor((await loadAllSections(book))[0].text.length / 2);
    await saveProgress({ book, position: { sectionIndex: 0, offset }, progress: 0.5 });
    await changeTextEncoding(findBook(book.id), 'ibm866');
    const { start } = await resolveLocation(book, findBook(book.id).location);
    expect(start.offset / (await loadAllSections(book))[0].text.length).toBeCloseTo(0.5, 2);
  });
});
