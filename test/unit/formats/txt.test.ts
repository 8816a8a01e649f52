import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { expect, test } from 'vitest';

import { matchHeading } from '@/books/formats/headings/matchHeading';
import { convertBook } from '@/test/support/formats/convert';
import { createTxt } from '@/test/support/formats/documents';

const FRENCH = 'L’été, nous allions à la rivière où les enfants du village pêchaient près du vieux moulin.';
const SIMPLIFIED = '那一年的春天来得很早，我们都在河边的小学里读书，每天看着船从门前经过。';
const TRADITIONAL = '那一年的春天來得很早，我們都在河邊的小學裡讀書，每天看著船從門前經過。';
const RUSSIAN = 'Летом мы ходили на реку, где деревенские дети ловили рыбу около старой мельницы.';
const WRAPPED_LINES = [
  'The ferry left the harbour a little after six, and by the time',
  'the lamps were lit along the quay it was only a smudge against',
  'the headland.',
];

function repeatParagraph(paragraph, count = 30) {
  return Array(count).fill(paragraph).join('\n\n');
}

test.each([
  ['UTF-8 with a BOM', FRENCH, (text) => `\ufeff${text}`],
  ['UTF-16LE with a BOM', SIMPLIFIED, (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['UTF-16LE without a BOM', FRENCH, (text) => Buffer.from(text, 'utf16le')],
  ['UTF-16BE with a BOM', FRENCH, (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
  ['GBK', SIMPLIFIED, createMultibyteEncoder('gbk')],
  ['Big5', TRADITIONAL, createMultibyteEncoder('big5')],
  ['Windows-1252', FRENCH, createSinglebyteEncoder('windows-1252')],
  ['Windows-1251', RUSSIAN, createSinglebyteEncoder('windows-1251')],
])('decodes %s', async (_, paragraph, encodeText) => {
  const { markup } = await convertBook(createTxt(encodeText(repeatParagraph(paragraph))));
  expect(markup).toBe(`<p>${paragraph}</p>`.repeat(30));
});

test('an invalid line in UTF-8 damages no other line', async () => {
  const damagedLine = Buffer.from('Bad \xff\xfe\x80\x81\xe9\xe8\xe0\xc3 line\n\n', 'latin1');
  const { markup } = await convertBook(
    createTxt(Buffer.concat([damagedLine, Buffer.from(repeatParagraph(FRENCH, 200))])),
  );
  expect(markup).toContain(`<p>${FRENCH}</p>`.repeat(200));
});

test.each([
  ['LF', '\n'],
  ['CRLF', '\r\n'],
  ['CR', '\r'],
])('rejoins hard-wrapped paragraphs with %s line endings', async (_, lineEnding) => {
  const { markup } = await convertBook(createTxt([...WRAPPED_LINES, '', ...WRAPPED_LINES].join(lineEnding)));
  expect(markup).toBe(`<p>${WRAPPED_LINES.join(' ')}</p>`.repeat(2));
});

test('separates hard-wrapped paragraphs that are marked only by indentation', async () => {
  const { markup } = await convertBook(createTxt(`   ${WRAPPED_LINES.join('\n')}\n`.repeat(2)));
  expect(markup).toBe(`<p>${WRAPPED_LINES.join(' ')}</p>`.repeat(2));
});

test('rejoins hard-wrapped Chinese without spaces', async () => {
  const paragraph = SIMPLIFIED.repeat(4);
  expect((await convertBook(createTxt(paragraph.replace(/.{30}/g, '$&\n')))).markup).toBe(
    `<p>${paragraph}</p>`,
  );
});

test('keeps the lines of a stanza in a hard-wrapped text', async () => {
  const prose = repeatParagraph(WRAPPED_LINES.join('\n'), 3);
  const { markup } = await convertBook(createTxt(`${prose}\n\nThe tide comes in,\nthe tide goes out`));
  expect(markup).toContain('<div class="verse"><p>The tide comes in,</p><p>the tide goes out</p></div>');
});

test.each([
  'CHAPTER XIV',
  'Chapter Twenty-One: The Ferry',
  'Chapitre premier',
  'DEUXIÈME PARTIE',
  'Capítulo 3. El río',
  'Capítulo Três',
  'Isi nke Abụọ',
  'Isi 12',
  '第一章风起',
  '第12章：归来',
  '第一百零八回　英雄聚义，好汉归山',
])('matches the heading "%s"', (line) => {
  expect(matchHeading(line)).not.toBeNull();
});

test.each([
  'Chapter 3 was the hardest to write.',
  'Part of me wanted to stay',
  'Book lovers',
  'La première partie était longue.',
  '第一回合他就输了',
  '第三章的内容很重要，大家要记住。',
  '这是他第一次来，读到第二章就停了。',
])('does not match the prose "%s"', (line) => {
  expect(matchHeading(line)).toBeNull();
});

test('nests chapters below parts', async () => {
  const { toc } = await convertBook(
    createTxt(['Part One', 'Chapter 1', FRENCH, 'Chapter 2', FRENCH].join('\n\n')),
  );
  expect(toc).toEqual(['Part One', '  Chapter 1', '  Chapter 2']);
});

test('does not turn a printed table of contents into chapters', async () => {
  const headings = ['Chapter 1', 'Chapter 2', 'Chapter 3'];
  const lines = [...headings, ...headings.flatMap((heading) => [heading, FRENCH])];
  expect((await convertBook(createTxt(lines.join('\n\n')))).toc).toEqual(headings);
});

test('divides a long chapter into files of bounded size', async () => {
  const { chapters } = await convertBook(createTxt(repeatParagraph(FRENCH, 10_000)));
  expect(Math.max(...chapters.map(({ length }) => length))).toBeLessThan(320_000);
});

test.each([
  ['fr', FRENCH],
  ['zh', SIMPLIFIED],
  [
    'ig',
    'Ụmụaka niile nọ n’obodo anyị na-aga ụlọ akwụkwọ kwa ụbọchị, ha na-enwekwa obi ụtọ mgbe ha na-agụ akwụkwọ.',
  ],
])('detects the language %s', async (language, paragraph) => {
  expect((await convertBook(createTxt(repeatParagraph(paragraph)))).metadata.language).toBe(language);
});

test('derives the title from the file name', async () => {
  expect((await convertBook(createTxt(FRENCH, 'Le_moulin.txt'))).metadata.title).toBe('Le moulin');
});

test.each([
  ['zh', `${SIMPLIFIED}她叫ユキ。`],
  ['ja', 'その年の春は早く来て、私たちは毎日川を行く船を見ていた。'],
])('detects %s in a text with kana', async (language, paragraph) => {
  expect((await convertBook(createTxt(repeatParagraph(paragraph)))).metadata.language).toBe(language);
});
