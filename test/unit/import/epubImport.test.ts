import { loadImage } from '@napi-rs/canvas';
import { describe, expect, test } from 'vitest';

import { loadManifest } from '@/services/content/preparedFiles';
import { getAdapter } from '@/services/device';
import { createChapterBody, createEpub, createEpubFiles, createPng, createZip } from '@/test/support/books';
import { importBook, loadAllSections, setUpTemporaryLibrary } from '@/test/support/library';

setUpTemporaryLibrary();

async function importTexts(options) {
  return (await loadAllSections(await importBook(createEpub(options)))).map(({ text }) => text);
}

async function importToc(options) {
  return (await loadManifest(await importBook(createEpub(options)))).toc;
}

function createEncryptionFiles(algorithm, path) {
  const entry = `<EncryptionMethod Algorithm="${algorithm}"/><CipherData><CipherReference URI="${path}"/></CipherData>`;
  return {
    'META-INF/encryption.xml': `<encryption><EncryptedData>${entry}</EncryptedData></encryption>`,
    'OEBPS/font.otf': 'font',
  };
}

test('fills the book from the package metadata', async () => {
  const book = await importBook(createEpub({ title: ' Tom  &amp; Ada ', author: 'Ọbị', language: 'ig' }));
  expect(book).toMatchObject({
    title: 'Tom & Ada',
    author: 'Ọbị',
    language: 'ig',
    format: 'epub',
    progress: 0,
    hasTextLayer: true,
    pageCount: 21,
  });
});

test('imports an EPUB that was zipped with its enclosing directory', async () => {
  const entries = Object.entries(createEpubFiles()).map(([path, content]) => [`My Book/${path}`, content]);
  expect(
    await importBook({ name: 'book.zip', buffer: await createZip(Object.fromEntries(entries)) }),
  ).toMatchObject({ title: 'Test Book' });
});

describe('cover selection', () => {
  const WIDTHS = { declared: 210, named: 220, firstPage: 230 };
  const files = {
    'OEBPS/art.png': createPng('red', WIDTHS.declared),
    'OEBPS/cover.png': createPng('red', WIDTHS.named),
    'OEBPS/plate.png': createPng('red', WIDTHS.firstPage),
  };
  const declaredItem = '<item id="a" href="art.png" media-type="image/png" properties="cover-image"/>';
  const namedItem = '<item id="b" href="cover.png" media-type="image/png"/>';

  test.each([
    ['declared', namedItem + declaredItem],
    ['named', namedItem],
    ['firstPage', ''],
  ])('selects the %s image when no better one exists', async (kind, items) => {
    const { coverPath } = await importBook(
      createEpub({ files, items, chapters: ['<img src="plate.png"/>'] }),
    );
    const cover = await loadImage(await getAdapter('files').readBytes(coverPath, 0, 1e6));
    expect(cover.width).toBe(WIDTHS[kind]);
  });

  test('stores no cover for a book without images', async () => {
    expect(await importBook(createEpub())).toMatchObject({ coverPath: null, thumbnailPath: null });
  });
});

describe('table of contents', () => {
  test('resolves percent-encoded links from a navigation document in a subdirectory', async () => {
    const toc = await importToc({
      navPath: 'toc/nav.xhtml',
      navItems: '<li><a href="../chapter%32.xhtml">Two</a></li>',
    });
    expect(toc).toEqual([{ label: 'Two', depth: 0, position: { sectionIndex: 1, offset: 0 } }]);
  });

  test('keeps an entry whose target is missing', async () => {
    expect(await importToc({ navItems: '<li><a href="missing.xhtml">Missing</a></li>' })).toEqual([
      { label: 'Missing', depth: 0, position: null },
    ]);
  });

  test('resolves a fragment to its text offset', async () => {
    const [entry] = await importToc({
      chapters: ['<p>One</p><a id="two"/><p>Two</p>'],
      navItems: '<li><a href="chapter1.xhtml#two">Two</a></li>',
    });
    expect(entry.position).toEqual({ sectionIndex: 0, offset: 4 });
  });

  test('is derived from headings when the book has none', async () => {
    expect((await importToc({ navItems: '' })).map(({ label }) => label)).toEqual([
      'Chapter 1',
      'Chapter 2',
      'Chapter 3',
    ]);
  });
});

describe('text layer', () => {
  test('decodes HTML entities in XHTML', async () => {
    expect(await importTexts({ chapters: ['<p>caf&eacute; &mdash; &amp;lt;</p>'] })).toEqual(['café — &lt;']);
  });

  test('reads a chapter in HTML syntax', async () => {
    expect(await importTexts({ chapters: ['<P>One<br>two<p>Three'] })).toEqual(['One two\nThree']);
  });

  test('splits a long chapter at headings', async () => {
    const chapter = Array.from({ length: 8 }, (_, index) => createChapterBody(index, 60)).join('');
    const firstLines = (await importTexts({ chapters: [`<div>${chapter}</div>`] })).map(
      (text) => text.split('\n')[0],
    );
    expect(firstLines).toEqual(Array.from({ length: 8 }, (_, index) => `Chapter ${index}`));
  });
});

describe('encryption', () => {
  test('accepts obfuscated fonts', async () => {
    const files = createEncryptionFiles('http://www.idpf.org/2008/embedding', 'OEBPS/font.otf');
    expect(await importBook(createEpub({ files }))).toMatchObject({ isDrmFree: true });
  });

  test('rejects an encrypted chapter as protected', async () => {
    const files = createEncryptionFiles(
      'http://www.w3.org/2001/04/xmlenc#aes128-cbc',
      'OEBPS/chapter1.xhtml',
    );
    await expect(importBook(createEpub({ files }))).rejects.toMatchObject({ code: 'protected' });
  });
});
