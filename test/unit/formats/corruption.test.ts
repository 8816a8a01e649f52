import fc from 'fast-check';
import { XMLValidator } from 'fast-xml-parser';
import { unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { BookError } from '@/books/errors';
import { createPng } from '@/test/support/books';
import { convertBook } from '@/test/support/formats/convert';
import {
  createCbz,
  createDocx,
  createDocxParagraph,
  createFb2,
  createOdt,
  createRtf,
  createTxt,
} from '@/test/support/formats/documents';
import { createKf8, createMobi } from '@/test/support/formats/mobi';

const PROPERTY_OPTIONS = { seed: 20200101, numRuns: 150 };
const MAX_OUTPUT_LENGTH = 100_000;

const image = createPng('red', 2, 2);
const toc = [
  { label: 'One', position: [0, 0] },
  { label: 'Two', position: [1, 0], offset: 20, parentIndex: 0 },
];
const mobiOptions = { toc, images: [image], exth: { 100: 'Ada', 201: 0, 524: 'en' } };
const mobiText =
  '<h1>One</h1><p>é<sup><a filepos=0000000070>1</a></sup><img recindex="1"></p><mbp:pagebreak/><p width="-1em">Two</p>';

const SAMPLES = {
  'PalmDOC MOBI': createMobi({ ...mobiOptions, text: mobiText }),
  'HUFF/CDIC MOBI': createMobi({ ...mobiOptions, text: mobiText, compression: 17480 }),
  KF8: createKf8({
    ...mobiOptions,
    css: 'p { background: url(kindle:embed:0001) }',
    bodies: [
      '<p>é<a href="kindle:pos:fid:0001:off:0000000000">*</a></p>',
      '<p>Two</p><svg viewBox="0 0 1 1"></svg>',
    ],
  }),
  RTF: createRtf(
    String.raw`{\fonttbl{\f0\fcharset134 A;}}{\stylesheet{\s1 heading 1;}}\s1\'ce\'f7\par\pard\uc1{\i a}{\footnote b}{\listtext 1.}\ilvl1 c\par\trowd\clvmrg\cellx9\intbl d\cell\row{\pict\bin2 ab}{\pict ${image.toString('hex')}}`,
  ),
  FB2: createFb2(
    `<body><section><title><p>One</p></title><p>é<a l:href="#n">1</a></p><image l:href="#i"/></section></body><body name="notes"><section id="n"><p>Note</p></section></body><binary id="i">${image.toString('base64')}</binary>`,
  ),
  TXT: createTxt(
    'Chapter 1\n\nIt was _late_, and the ferry had left\nthe harbour.\n\n第二章 归来\n\n  a\n  b\n',
  ),
  ODT: createOdt(
    '<text:h text:outline-level="2">One</text:h><text:list><text:list-item><text:p text:style-name="P">a<text:s text:c="2"/><text:note><text:note-body>b</text:note-body></text:note></text:p></text:list-item></text:list>',
    { styles: '<style:style style:name="P" style:parent-style-name="P"/>' },
  ),
  DOCX: createDocx(createDocxParagraph('One', 'Heading1') + createDocxParagraph('Text')),
  CBZ: createCbz({ '1.png': image, 'ComicInfo.xml': '<ComicInfo><Title>One</Title></ComicInfo>' }),
};

/** Applies `damageBytes` to the file or, for a ZIP, to one entry, so that the damage reaches the parser. */
function damageFile({ name, buffer }, entrySeed, damageBytes) {
  if (!/\.(odt|docx|cbz)$/.test(name)) return { name, buffer: damageBytes(new Uint8Array(buffer)) };
  const entries = unzipSync(new Uint8Array(buffer));
  const path = Object.keys(entries)[entrySeed % Object.keys(entries).length];
  return { name, buffer: zipSync({ ...entries, [path]: damageBytes(entries[path]) }) };
}

async function expectBookOrBookError(file) {
  const result = await convertBook(file).catch((error) => error);
  if (result instanceof BookError) return;
  if (result instanceof Error) throw result;
  expect(result.markup.length).toBeLessThan(MAX_OUTPUT_LENGTH);
  expect(XMLValidator.validate(`<body>${result.markup}</body>`)).toBe(true);
}

const seeds = fc.noBias(fc.nat());
const byteValues = fc.oneof(fc.nat(255), fc.constantFrom(0, 0xff, ...Buffer.from('<>{}\\"9-')));

describe.each(Object.entries(SAMPLES))('%s', (_, sample) => {
  test('the undamaged sample converts', async () => {
    expect((await convertBook(sample)).markup).not.toBe('');
  });

  test('a truncated file yields a book or a BookError', async () => {
    const property = fc.asyncProperty(seeds, seeds, async (entrySeed, lengthSeed) => {
      await expectBookOrBookError(
        damageFile(await sample, entrySeed, (bytes) => bytes.subarray(0, lengthSeed % bytes.length)),
      );
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a corrupted file yields a book or a BookError', async () => {
    const editLists = fc.array(fc.tuple(seeds, byteValues), { minLength: 1, maxLength: 8 });
    const property = fc.asyncProperty(seeds, editLists, async (entrySeed, edits) => {
      const file = damageFile(await sample, entrySeed, (bytes) => {
        for (const [offsetSeed, value] of edits) bytes[offsetSeed % bytes.length] = value;
        return bytes;
      });
      await expectBookOrBookError(file);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
