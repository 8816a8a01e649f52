import { expect, test } from 'vitest';

import { CONVERTED_FORMATS } from '@/books/detectFormat';
import { SAMPLE_BOOKS } from '@/dev/samples/sampleBooks';
import { writeSampleBook } from '@/dev/samples/writeSampleBook';

import { importBook, loadAllSections, setUpTemporaryLibrary } from '../../support/library';

setUpTemporaryLibrary();

test('the samples cover every supported format', () => {
  expect(new Set(SAMPLE_BOOKS.map(({ format }) => format))).toEqual(
    new Set(['epub', 'pdf', ...CONVERTED_FORMATS]),
  );
});

test.each(SAMPLE_BOOKS)('the $format sample $title imports with its title and text', async (sample) => {
  const book = await importBook(writeSampleBook(sample));
  const text = (await loadAllSections(book)).map((section) => section.text).join(' ');
  expect(book).toMatchObject({ title: sample.title, originalFormat: sample.format });
  for (const paragraph of sample.chapters.flatMap(({ paragraphs }) => paragraphs))
    expect(text).toContain(paragraph);
});
