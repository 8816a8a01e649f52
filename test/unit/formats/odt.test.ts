import { expect, test } from 'vitest';

import { createPng } from '@/test/support/books';
import { convertBook } from '@/test/support/formats/convert';
import { createOdt } from '@/test/support/formats/documents';

const styles = `
<style:style style:name="Base"><style:text-properties fo:font-style="italic"/></style:style>
<style:style style:name="T1" style:parent-style-name="Base"/>
<text:list-style style:name="L1"><text:list-level-style-number text:level="1" style:num-format="a"/></text:list-style>`;

test.each([
  [
    'inherited emphasis',
    '<text:p><text:span text:style-name="T1">a</text:span></text:p>',
    '<p><em>a</em></p>',
  ],
  [
    'a paragraph without its comment',
    '<text:p>a<office:annotation><text:p>b</text:p></office:annotation></text:p>',
    '<p>a</p>',
  ],
  [
    'a numbered list',
    '<text:list text:style-name="L1"><text:list-item><text:p>a</text:p></text:list-item></text:list>',
    '<ol type="a" start="1"><li><p>a</p></li></ol>',
  ],
  [
    'a table with a spanning cell',
    '<table:table><table:table-row><table:table-cell table:number-columns-spanned="2">a</table:table-cell><table:covered-table-cell/></table:table-row></table:table>',
    '<table><tbody><tr><td colspan="2">a</td></tr></tbody></table>',
  ],
  [
    'a link to a bookmark',
    '<text:p><text:a xlink:href="#the%20end">a</text:a><text:bookmark text:name="the end"/></text:p>',
    '<p><a href="chapter-0.xhtml#id0">a</a><span id="id0"/></p>',
  ],
  [
    'an image',
    '<draw:frame><draw:image xlink:href="Pictures/a.png"/><svg:title>Map</svg:title></draw:frame>',
    '<figure><img src="image-0.png" alt="Map"/></figure>',
  ],
])('converts %s', async (_, body, expectedMarkup) => {
  const { markup } = await convertBook(createOdt(body, { styles, files: { 'Pictures/a.png': createPng() } }));
  expect(markup).toBe(expectedMarkup);
});

test('nests the contents by outline level', async () => {
  const body = '<text:h text:outline-level="1">One</text:h><text:h text:outline-level="3">Dawn</text:h>';
  expect((await convertBook(createOdt(body))).toc).toEqual(['One', '  Dawn']);
});

test('keeps the citation of a footnote as its label', async () => {
  const body =
    '<text:p>a<text:note><text:note-citation>†</text:note-citation><text:note-body><text:p>Note</text:p></text:note-body></text:note></text:p>';
  expect((await convertBook(createOdt(body))).markup).toMatch(/"noteref"[^>]*>†<.*"footnote".*Note/);
});

test('rejects a password-protected file', async () => {
  const files = {
    'META-INF/manifest.xml': '<manifest:file-entry><manifest:encryption-data/></manifest:file-entry>',
  };
  await expect(convertBook(createOdt('', { files }))).rejects.toMatchObject({ code: 'protected' });
});
