import { describe, expect, test } from 'vitest';

import { createLocation, createLocator, resolveLocation, resolveLocator } from '@/services/content/locations';
import { createEpub, createPdf } from '@/test/support/books';
import { importBook, setUpTemporaryLibrary } from '@/test/support/library';

setUpTemporaryLibrary();

function createRange(startSectionIndex, startOffset, endSectionIndex, endOffset) {
  return {
    start: { sectionIndex: startSectionIndex, offset: startOffset },
    end: { sectionIndex: endSectionIndex, offset: endOffset },
  };
}

test('formats an EPUB range as a range CFI', async () => {
  const book = await importBook(createEpub({ chapters: ['<p>One <em>two</em></p>'] }));
  expect(await createLocation(book, createRange(0, 1, 0, 6))).toBe('epubcfi(/6/2!/4/2,/1:1,/2/1:2)');
});

describe.each([
  ['EPUB', createEpub],
  ['PDF', createPdf],
])('%s', (_, createBook) => {
  test('a locator across sections resolves to its range', async () => {
    const book = await importBook(createBook());
    const range = createRange(0, 2, 1, 4);
    expect(await resolveLocator(book, await createLocator(book, range))).toEqual(range);
  });

  test('a locator with a shifted location is found by its quote', async () => {
    const book = await importBook(createBook());
    const range = createRange(1, 0, 1, 4);
    const { quote } = await createLocator(book, range);
    expect(
      await resolveLocator(book, { quote, location: await createLocation(book, createRange(1, 2, 1, 6)) }),
    ).toEqual(range);
  });

  test('a malformed location resolves to null', async () => {
    expect(await resolveLocation(await importBook(createBook()), 'epubcfi(')).toBeNull();
  });
});
