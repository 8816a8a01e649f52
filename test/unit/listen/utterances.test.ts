import { PDFDocument } from 'pdf-lib';
import { expect, test } from 'vitest';

import { getBookPaths } from '@/books/storageLayout';
import { START_POSITION } from '@/books/text/positions';
import { completeTextLayer, iterateUtterances } from '@/features/listen/services/utteranceSource';
import { getAdapter } from '@/services/device';
import { useBookStore } from '@/services/library/books';

import { createEpub, createPdf } from '../../support/books';
import { importBook, setUpTemporaryLibrary } from '../../support/library';

setUpTemporaryLibrary();

async function listSpokenTexts(inputFile) {
  const texts = [];
  for await (const { text } of iterateUtterances(await importBook(inputFile), START_POSITION))
    texts.push(text);
  return texts;
}

/** Each element of `pages` is the body lines of a page, which also has a running head and a page number. */
async function createPrintedPdf(pages) {
  const pdf = await PDFDocument.create();
  for (const [index, lines] of pages.entries()) {
    const page = pdf.addPage([420, 595]);
    page.drawText('THE HARBOUR', { x: 160, y: 565, size: 9 });
    page.drawText(lines.join('\n'), { x: 40, y: 500, size: 14, lineHeight: 18 });
    page.drawText(String(index + 1), { x: 205, y: 25, size: 9 });
  }
  return { name: 'printed.pdf', buffer: Buffer.from(await pdf.save()) };
}

test.each([
  ['lines of punctuation', '<p>One.</p><p>* * *</p><p>…</p><p>Two.</p>', ['One.', 'Two.']],
  ['a dot leader', '<p>Tides . . . . . . . . 12</p>', ['Tides…', '12']],
  ['titles', '<p>Dr. Lee met Mrs. Roe.</p>', ['Dr. Lee met Mrs. Roe.']],
  ['an inline drop cap', '<p><span style="float:left">T</span>he end.</p>', ['The end.']],
  ['a block drop cap', '<div style="float:left">T</div><p>he end.</p>', ['The end.']],
  ['ruby', '<p><ruby>漢<rp>(</rp><rt>かん</rt><rp>)</rp></ruby>字。</p>', ['漢字。']],
  [
    'a note marker',
    '<p>It rained.<a epub:type="noteref" href="#n">1</a> We left.</p>',
    ['It rained.', 'We left.'],
  ],
  ['a page number', '<p>It rai<span epub:type="pagebreak">12</span>ned.</p>', ['It rained.']],
  ['a footnote', '<p>One.</p><aside epub:type="footnote">Note.</aside><p>Two.</p>', ['One.', 'Two.']],
])('speaks only the body text of an EPUB with %s', async (_, body, expected) => {
  expect(await listSpokenTexts(createEpub({ chapters: [body] }))).toEqual(expected);
});

test('speaks the body of a PDF in whole sentences with hyphenated words rejoined', async () => {
  const pdf = createPrintedPdf([
    ['The keeper walked down to the har-', 'bour at dawn. He waited for the little'],
    ['ferry until noon. Then the old light-'],
    ['house was lit again.'],
    ['Nobody came.'],
  ]);
  expect(await listSpokenTexts(pdf)).toEqual([
    'The keeper walked down to the harbour at dawn.',
    'He waited for the little ferry until noon.',
    'Then the old lighthouse was lit again.',
    'Nobody came.',
  ]);
});

test('speaks every page of a PDF without terminal punctuation once', async () => {
  expect(await listSpokenTexts(createPdf({ pages: ['apples', 'pears', 'plums'] }))).toEqual([
    'apples',
    'pears',
    'plums',
  ]);
});

test('extracts the text chunks that a PDF does not have yet', async () => {
  const unpreparedBook = { ...(await importBook(createPdf())), id: getAdapter('random').createUuid() };
  useBookStore.setState({ books: [unpreparedBook] });
  await completeTextLayer(unpreparedBook, START_POSITION);
  expect(await getAdapter('files').hasPath(getBookPaths(unpreparedBook.id).getTextChunk(0))).toBe(true);
});
