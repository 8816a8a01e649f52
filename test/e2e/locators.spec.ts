import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { prepareEpub } from '@/books/epub/prepareEpub';
import { openPublication } from '@/books/epub/publication';
import { formatCfi, parseCfi } from '@/books/locators/cfi';
import { convertCfiPointToOffset, convertOffsetToCfiPoint, findSectionIndex } from '@/books/locators/cfiMap';
import { getBookPaths } from '@/books/storageLayout';
import { bundleScript } from '@/scripts/runtime/bundleScript';

import { createEpubFiles, createXhtml } from '../support/books';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };
/** Long enough that a few occurrences split the chapter into several sections. */
const LONG_TEXT = `@${'filler '.repeat(3000)}@${'filler '.repeat(3000)}@`;

const nodeArbitrary = fc.letrec((reference) => ({
  node: fc.oneof(
    { maxDepth: 4 },
    fc.constantFrom(
      '@',
      ' @ @',
      '\r\n  @\t',
      '&amp;@',
      '&#160;@',
      '😀@',
      '<![CDATA[<@]]>',
      '<!-- comment -->',
      '<br/>',
      '<script>let a;</script>',
      '<style>p {}</style>',
      '<img alt=""/>',
      LONG_TEXT,
    ),
    reference('element'),
  ),
  element: fc
    .tuple(
      fc.constantFrom(
        '<p>$</p>',
        '<div>$</div>',
        '<em>$</em>',
        '<h2>$</h2>',
        '<noscript>$</noscript>',
        '<table><tr><td>$</td></tr></table>',
      ),
      fc.array(reference('node'), { maxLength: 4 }),
    )
    .map(([template, children]) => template.split('$').join(children.join(''))),
})).node;

/** Each `@` becomes a distinct Han character, which identifies one position in every representation. */
const bodyArbitrary = fc.array(nodeArbitrary, { minLength: 1, maxLength: 8 }).map((nodes) => {
  let codePoint = 0x4e00;
  return nodes.join('').replaceAll('@', () => String.fromCodePoint(codePoint++));
});

async function prepareChapter(body) {
  const files = createEpubFiles({ chapters: [body] });
  const publication = await openPublication({
    entries: Object.keys(files).map((path) => ({ path, size: 0, isEncrypted: false })),
    readEntry: async (path) => Buffer.from(files[path]),
  });
  const outputs = new Map();
  const { manifest } = await prepareEpub(
    publication,
    'book',
    async (path, value) => void outputs.set(path, value),
  );
  const paths = getBookPaths('book');
  const readChunks = (getPath) =>
    manifest.chunkStartIndexes.flatMap((_, chunkIndex) => outputs.get(getPath(chunkIndex)));
  const cfiMaps = readChunks(paths.getCfiChunk);
  const sections = readChunks(paths.getTextChunk).map(({ text }, index) => ({
    text,
    cfiMap: cfiMaps[index],
    markup: outputs.get(paths.getSection(index)).markup,
  }));
  return { manifest, sections };
}

function assertForEveryBody(predicate) {
  return fc.assert(fc.asyncProperty(bodyArbitrary, predicate), PROPERTY_OPTIONS);
}

function listCharacterCfis(page, body) {
  return page.evaluate((markup) => window.listCharacterCfis(markup), createXhtml(body));
}

test.beforeEach(async ({ page }) => {
  await page.addScriptTag({
    content: Buffer.from(await bundleScript('test/e2e/support/domOracle.ts')).toString(),
  });
});

test('a text offset maps to the CFI of the same character in the original DOM', ({ page }) =>
  assertForEveryBody(async (body) => {
    const { sections } = await prepareChapter(body);
    for (const [character, expectedCfi] of await listCharacterCfis(page, body)) {
      const { text, cfiMap } = sections.find((section) => section.text.includes(character));
      expect(formatCfi(convertOffsetToCfiPoint(cfiMap, 0, text.indexOf(character), 'start'))).toBe(
        expectedCfi,
      );
    }
  }));

test('a CFI from the original DOM maps to the text offset of the same character', ({ page }) =>
  assertForEveryBody(async (body) => {
    const { manifest, sections } = await prepareChapter(body);
    for (const [expectedCharacter, cfi] of await listCharacterCfis(page, body)) {
      const { start } = parseCfi(cfi);
      const { text, cfiMap } = sections[findSectionIndex(manifest, start)];
      expect(text[convertCfiPointToOffset(cfiMap, start)]).toBe(expectedCharacter);
    }
  }));

test('the DOM of a prepared section has the stored text', ({ page }) =>
  assertForEveryBody(async (body) => {
    for (const { text, markup } of (await prepareChapter(body)).sections) {
      expect(await page.evaluate((sectionMarkup) => window.readRenderedText(sectionMarkup), markup)).toBe(
        text,
      );
    }
  }));

test('a text offset maps to the DOM range of the same character in a prepared section', ({ page }) =>
  assertForEveryBody(async (body) => {
    for (const { text, markup } of (await prepareChapter(body)).sections) {
      const matches = [...text.matchAll(/\p{Script=Han}/gu)];
      const characters = await page.evaluate(
        (args) => window.readRenderedCharacters(...args),
        [markup, matches.map(({ index }) => index)],
      );
      expect(characters).toEqual(matches.map(([character]) => character));
    }
  }));
