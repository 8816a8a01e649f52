import { expect, test } from 'vitest';

import { decompressPalmDoc } from '@/books/formats/mobi/palmDoc';
import { createPng } from '@/test/support/books';
import { convertBook } from '@/test/support/formats/convert';
import {
  createKf8,
  createKf8Records,
  createMobi,
  createMobiRecords,
  createPalmDatabase,
} from '@/test/support/formats/mobi';

const MULTI_RECORD_PARAGRAPH = `<p>${'Ọ bụ 西游记. '.repeat(20)}</p>`;

test.each([
  ['no', 1],
  ['PalmDOC', 2],
  ['HUFF/CDIC', 17480],
])('reads text records with %s compression', async (_, compression) => {
  const { markup } = await convertBook(createMobi({ text: MULTI_RECORD_PARAGRAPH, compression }));
  expect(markup).toBe(MULTI_RECORD_PARAGRAPH);
});

test('PalmDOC expands an overlapping back reference', () => {
  expect(Buffer.from(decompressPalmDoc(Uint8Array.of(0x61, 0x62, 0x80, 0x12))).toString()).toBe('abababa');
});

test('PalmDOC expands a space pair', () => {
  expect(Buffer.from(decompressPalmDoc(Uint8Array.of(0xe1))).toString()).toBe(' a');
});

test('decodes Windows-1252', async () => {
  const text = Buffer.from('<p>\x93Caf\xe9\x94</p>', 'latin1');
  expect((await convertBook(createMobi({ text, codePage: 1252 }))).markup).toBe('<p>“Café”</p>');
});

test.each([1, 2])('rejects encryption type %i as protected', async (encryption) => {
  await expect(convertBook(createMobi({ text: '<p>A</p>', encryption }))).rejects.toMatchObject({
    code: 'protected',
  });
});

test('reads the EXTH metadata', async () => {
  const { metadata } = await convertBook(
    createMobi({ text: '<p>A</p>', exth: { 100: 'Ada', 503: 'Tides', 524: 'fr' } }),
  );
  expect(metadata).toEqual({ title: 'Tides', author: 'Ada', language: 'fr' });
});

test('uses the EXTH cover record as the cover', async () => {
  const images = [createPng('red'), createPng('blue')];
  const { files } = await convertBook(createMobi({ text: '<p>A</p>', images, exth: { 201: 1 } }));
  expect(Buffer.from(files['EPUB/image-0.png'])).toEqual(images[1]);
});

test('resolves a filepos link as a byte offset', async () => {
  const prefix = '<p>西游 <a filepos=0000000000>next</a></p><mbp:pagebreak/>';
  const offset = String(Buffer.byteLength(prefix)).padStart(10, '0');
  const { chapters } = await convertBook(
    createMobi({ text: `${prefix.replace(/0{10}/, offset)}<p>Target</p>` }),
  );
  expect(chapters).toEqual(['<p>西游 <a href="chapter-1.xhtml#id0">next</a></p>', '<p id="id0">Target</p>']);
});

test('orders a nested NCX index depth first', async () => {
  const toc = [
    { label: 'One', offset: 0 },
    { label: 'Two', offset: 16 },
    { label: 'One A', offset: 8, parentIndex: 0 },
  ];
  const book = await convertBook(createMobi({ text: '<p>1</p><p>A</p><p>2</p>', toc }));
  expect(book.toc).toEqual(['One', '  One A', 'Two']);
});

test('accepts paragraphs whose inline elements are never closed', async () => {
  const { markup } = await convertBook(createMobi({ text: '<p><i>line'.repeat(150) }));
  expect(markup).toBe('<p><i>line</i></p>'.repeat(150));
});

test('resolves a KF8 position link', async () => {
  const bodies = ['<p><a href="kindle:pos:fid:0001:off:0000000008">next</a></p>', '<p>A</p><p>B</p>'];
  expect((await convertBook(createKf8({ bodies }))).chapters[1]).toBe('<p>A</p><p id="id0">B</p>');
});

test('keeps the valid rules of a KF8 stylesheet', async () => {
  const css = '@font-face { src: url(kindle:embed:0009) } .verse { margin: 1em; direction: rtl }';
  const { readText } = await convertBook(createKf8({ bodies: ['<p class="verse">A</p>'], css }));
  expect(readText('style-1.css')).toBe('.verse{margin:1em}');
});

test('marks the target of a superscript link as a footnote', async () => {
  const bodies = [
    '<p>Text<sup><a href="kindle:pos:fid:0001:off:0000000000">1</a></sup></p>',
    '<p>The note</p>',
  ];
  const { chapters } = await convertBook(createKf8({ bodies }));
  expect(chapters[1]).toBe('<p epub:type="footnote" id="id0">The note</p>');
});

test('reads the KF8 book of a combined file, with the images of the MOBI 6 book', async () => {
  const oldRecords = createMobiRecords({ text: '<p>Old</p>', images: [createPng()], exth: { 121: 4 } });
  const newRecords = createKf8Records({
    bodies: ['<p>New<img src="kindle:embed:0001?mime=image/png"/></p>'],
  });
  const { markup } = await convertBook(
    createPalmDatabase([...oldRecords, Buffer.from('BOUNDARY'), ...newRecords]),
  );
  expect(markup).toBe('<p>New<img src="image-0.png" alt=""/></p>');
});
