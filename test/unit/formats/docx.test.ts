import { expect, test } from 'vitest';

import { createPng } from '@/test/support/books';
import { convertBook } from '@/test/support/formats/convert';
import { createDocx, createDocxParagraph } from '@/test/support/formats/documents';

test('reads the core properties', async () => {
  const properties = '<dc:title>Tides</dc:title><dc:creator>Ada</dc:creator><dc:language>pt-BR</dc:language>';
  const { metadata } = await convertBook(createDocx(createDocxParagraph('Text'), { properties }));
  expect(metadata).toEqual({ title: 'Tides', author: 'Ada', language: 'pt-BR' });
});

test('treats a custom style with an outline level as a heading', async () => {
  const styles =
    '<w:style w:type="paragraph" w:styleId="Scene"><w:name w:val="Scene"/><w:pPr><w:outlineLvl w:val="1"/></w:pPr></w:style>';
  const body = createDocxParagraph('One', 'Heading1') + createDocxParagraph('Dawn', 'Scene');
  expect((await convertBook(createDocx(body, { styles }))).toc).toEqual(['One', '  Dawn']);
});

test('finds chapters in a document without heading styles', async () => {
  const body = ['Chapter 1', 'Text.', 'Chapter 2', 'Text.'].map((text) => createDocxParagraph(text)).join('');
  expect((await convertBook(createDocx(body))).toc).toEqual(['Chapter 1', 'Chapter 2']);
});

test('ends a chapter with its footnotes', async () => {
  const body = `${createDocxParagraph('One', 'Heading1')}<w:p><w:r><w:t>a</w:t><w:footnoteReference w:id="2"/></w:r></w:p>${createDocxParagraph('Two', 'Heading1')}`;
  const footnotes = `<w:footnote w:id="2">${createDocxParagraph('Note')}</w:footnote>`;
  const { chapters } = await convertBook(createDocx(body, { footnotes }));
  expect(chapters[0]).toMatch(/"noteref".*<aside epub:type="footnote".*Note/);
});

test('copies an image unchanged', async () => {
  const files = {
    'word/media/a.png': createPng(),
    'word/_rels/document.xml.rels':
      '<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships"><Relationship Id="a" Type="image" Target="media/a.png"/></Relationships>',
  };
  const book = await convertBook(
    createDocx('<w:p><w:r><w:pict><v:imagedata r:id="a"/></w:pict></w:r></w:p>', { files }),
  );
  expect(Buffer.from(book.files['EPUB/image-0.png'])).toEqual(files['word/media/a.png']);
});

test('merges consecutive runs only when their properties are equal', async () => {
  const createRun = (text, properties = '') => `<w:r><w:rPr>${properties}</w:rPr><w:t>${text}</w:t></w:r>`;
  const runs = [['a'], ['b'], ['c', '<w:i/>'], ['d', '<w:i/>'], ['e', '<w:b/>'], ['f']];
  const body = `<w:p>${runs.map((run) => createRun(...run)).join('')}</w:p>`;
  expect((await convertBook(createDocx(body))).markup).toBe('<p>ab<em>cd</em><strong>e</strong>f</p>');
});
