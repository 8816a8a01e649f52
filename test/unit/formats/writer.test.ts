import { expect, test } from 'vitest';

import { writeEpub } from '@/books/writer/writeEpub';
import { readWrittenEpub } from '@/test/support/formats/convert';

function writeChapter(bodyMarkup) {
  const chapters = [{ title: 'One', bodyMarkup }];
  return writeEpub({ identifier: 'urn:test', title: 'A', author: 'B', language: 'en', css: '', chapters });
}

test('starts the archive with an uncompressed mimetype entry', async () => {
  expect(Buffer.from(await writeChapter('a')).toString('latin1', 30, 58)).toBe(
    'mimetypeapplication/epub+zip',
  );
});

test.each([
  ['an inline element around blocks', '<b><p>a</p><p>b</p></b>', '<p><b>a</b></p><p><b>b</b></p>'],
  ['blocks in a heading', '<h1><div>a</div><div>b</div></h1>', '<h1><span>a</span><br/><span>b</span></h1>'],
  [
    'a list directly in a list',
    '<ul><li>a</li><ul><li>b</li></ul></ul>',
    '<ul><li>a<ul><li>b</li></ul></li></ul>',
  ],
  ['a cell outside a table', '<td colspan="2">a</td>', '<div>a</div>'],
  ['obsolete elements', '<center><tt>a</tt></center>', '<div class="center"><code>a</code></div>'],
  ['scripts and event handlers', '<p onclick="f()">a<script>f()</script></p>', '<p>a</p>'],
  ['a script URL', '<a href="javascript:f()">a</a>', '<a>a</a>'],
  ['a link without a target', '<a href="#missing">a</a>', '<a>a</a>'],
  [
    'an unencoded URL',
    '<a href="http://example.org/a b|c">a</a>',
    '<a href="http://example.org/a%20b%7Cc">a</a>',
  ],
  ['a remote image', 'a<img src="http://example.org/a.png">', 'a'],
  ['control characters', '<p>a\x01b</p>', '<p>ab</p>'],
])('repairs %s', async (_, bodyMarkup, expectedMarkup) => {
  expect(readWrittenEpub(await writeChapter(bodyMarkup)).markup).toBe(`<span id="id0"/>${expectedMarkup}`);
});
