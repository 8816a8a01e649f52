import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { expect, test } from 'vitest';

import { createPng, createZip } from '@/test/support/books';
import { convertBook } from '@/test/support/formats/convert';
import { createFb2, createFb2Xml } from '@/test/support/formats/documents';

const BODY = '<body><section><p>Привет</p></section></body>';

test.each([
  ['koi8-r', createSinglebyteEncoder('koi8-r')],
  ['windows-1251', createSinglebyteEncoder('windows-1251')],
  ['UTF-16', (xml) => Buffer.from(`\ufeff${xml}`, 'utf16le')],
])('decodes the declared encoding %s', async (encoding, encodeText) => {
  const buffer = encodeText(createFb2Xml(BODY, { encoding }));
  expect((await convertBook({ name: 'book.fb2', buffer })).markup).toContain('<p>Привет</p>');
});

test('reads a zipped file', async () => {
  const buffer = await createZip({ 'book.fb2': createFb2Xml(BODY) });
  expect((await convertBook({ name: 'book.fb2.zip', buffer })).markup).toContain('<p>Привет</p>');
});

test('reads the title-info metadata', async () => {
  const titleInfo =
    '<author><first-name>Ada</first-name><last-name>Obi</last-name></author><book-title>Tides</book-title><lang>ru</lang>';
  const { metadata } = await convertBook(createFb2(BODY, { titleInfo }));
  expect(metadata).toEqual({ title: 'Tides', author: 'Ada Obi', language: 'ru' });
});

test('declares the coverpage image as the cover', async () => {
  const binary = `<binary id="c.png" content-type="image/png">${createPng().toString('base64')}</binary>`;
  const titleInfo = '<coverpage><image l:href="#c.png"/></coverpage>';
  expect((await convertBook(createFb2(BODY + binary, { titleInfo }))).packageDocument).toContain(
    'cover-image',
  );
});

test('nests the contents like the sections', async () => {
  const body =
    '<body><section><title><p>One</p><p>Dawn</p></title><section><title><p>A</p></title></section></section></body>';
  expect((await convertBook(createFb2(body))).toc).toEqual(['One Dawn', '  A']);
});

test('treats the prose inside an oversized title as paragraphs', async () => {
  const paragraph = `<p>${'The tide came in. '.repeat(40)}</p>`;
  const body = `<body><section><title><p>III</p>${paragraph}</title></section></body>`;
  expect((await convertBook(createFb2(body))).markup).toContain(`<span>III</span></h1>${paragraph}`);
});

test('converts a stanza to verse', async () => {
  const { markup } = await convertBook(
    createFb2('<body><poem><stanza><v>a</v><v>b</v></stanza></poem></body>'),
  );
  expect(markup).toContain('<div class="verse"><p>a</p><p>b</p></div>');
});

test('links a reference to its footnote in the notes body', async () => {
  const bodies =
    '<body><p>a<a l:href="#n">1</a></p></body><body name="notes"><section id="n"><p>Note</p></section></body>';
  const { markup } = await convertBook(createFb2(bodies));
  expect(markup).toMatch(
    /"noteref"[^>]*href="chapter-1.xhtml#(id\d)".*<aside epub:type="footnote" id="\1">.*Note/,
  );
});

test('rejects a truncated file', async () => {
  const { name, buffer } = createFb2(BODY);
  await expect(convertBook({ name, buffer: buffer.subarray(0, -30) })).rejects.toMatchObject({
    code: 'damagedBook',
  });
});
