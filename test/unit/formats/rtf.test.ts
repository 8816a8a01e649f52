import { expect, test } from 'vitest';

import { createPng } from '@/test/support/books';
import { convertBook } from '@/test/support/formats/convert';
import { createRtf } from '@/test/support/formats/documents';

const { raw } = String;

test.each([
  ['the document code page', raw`\ansicpg1251 \'c4\'e0`, '<p>Да</p>'],
  ['a font character set', raw`{\fonttbl{\f0\fcharset0 A;}{\f1\fcharset161 B;}}\f0\'e9\f1\'d9`, '<p>éΩ</p>'],
  ['a double-byte character with a literal trail byte', raw`\ansicpg932 \'83A`, '<p>ア</p>'],
  ['Unicode escapes with fallback text', "\\uc2\\u35199\\'ce\\'f7\\uc1\\u-10179?\\u-8704?", '<p>西😀</p>'],
  ['group-scoped emphasis', raw`a{\i b{\b c}}d`, '<p>a<em>b</em><strong><em>c</em></strong>d</p>'],
  ['escaped markup characters', raw`<b>\{&\}`, '<p>&lt;b&gt;{&amp;}</p>'],
  ['hidden text, headers and unknown destinations', raw`{\header H}{\*\unknown U}a{\v b}`, '<p>a</p>'],
  [
    'a hyperlink field',
    raw`{\field{\*\fldinst HYPERLINK "https://example.org/"}{\fldrslt site}}.`,
    '<p><a href="https://example.org/">site</a>.</p>',
  ],
  [
    'a nested list',
    raw`{\listtext 1.\tab}\ilvl0 a\par{\listtext\bullet\tab}\ilvl1 b\par`,
    '<ol start="1"><li>a<ul><li>b</li></ul></li></ol>',
  ],
  [
    'a table with a spanning cell',
    raw`\trowd\cellx200\intbl a\cell\row\trowd\cellx100\cellx200 b\cell c\cell\row\pard`,
    '<table><tbody><tr><td colspan="2"><p>a</p></td></tr><tr><td><p>b</p></td><td><p>c</p></td></tr></tbody></table>',
  ],
  [
    'a picture',
    raw`{\pict\pngblip ${createPng().toString('hex')}}`,
    '<p><img src="image-0.png" alt=""/></p>',
  ],
])('converts %s', async (_, body, expectedMarkup) => {
  expect((await convertBook(createRtf(body))).markup).toBe(expectedMarkup);
});

test('reads headings from styles and outline levels', async () => {
  const body = raw`{\stylesheet{\s1 heading 1;}}\s1 One\par\pard\outlinelevel1 Two\par\pard Text`;
  expect((await convertBook(createRtf(body))).toc).toEqual(['One', '  Two']);
});

test('moves a footnote out of its paragraph', async () => {
  const { markup } = await convertBook(createRtf(raw`a\chftn{\footnote\chftn Note}b`));
  expect(markup).toMatch(/^<p>a<sup>.*<\/sup>b<\/p>.*<aside epub:type="footnote".*Note/);
});

test('rejects a truncated file', async () => {
  const { name, buffer } = createRtf(raw`{\b One}\par Two`);
  await expect(convertBook({ name, buffer: buffer.subarray(0, -2) })).rejects.toMatchObject({
    code: 'damagedBook',
  });
});
