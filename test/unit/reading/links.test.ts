import { beforeEach, expect, test, vi } from 'vitest';

import { followLink } from '@/features/reader/services/links';
import { closePanel, useReaderPanel } from '@/features/reader/services/panels';
import { useReaderSession } from '@/services/reading/session';
import { setActiveSurface } from '@/services/reading/surface';

import { createEpub } from '../../support/books';
import { importBook, setUpTemporaryLibrary } from '../../support/library';

setUpTemporaryLibrary();

const goToPosition = vi.fn(async () => undefined);

beforeEach(() => {
  closePanel();
  goToPosition.mockClear();
  setActiveSurface({ goToPosition });
});

/** Follows a link to the element with the ID `target` in `markup`. */
async function followLinkInto(markup, { label = '1', isNoteReference = false } = {}) {
  const book = await importBook(
    createEpub({
      chapters: ['<p><a href="chapter2.xhtml#target">1</a></p>', `<p>Before.</p>${markup}<p>After.</p>`],
    }),
  );
  useReaderSession.setState({ session: { id: 0, book } });
  await followLink({ type: 'anchor', anchorKey: '1#target', label, isNoteReference });
}

test.each([
  [
    'an EPUB 3 footnote of two paragraphs',
    '<aside id="target" epub:type="footnote"><p>One.</p><p>Two.</p></aside>',
    {},
    'One.\nTwo.',
  ],
  [
    'an endnote, without its backlink',
    '<ol><li id="target" epub:type="endnote">One. <a epub:type="backlink">↩</a></li></ol>',
    {},
    'One.',
  ],
  [
    'a paragraph that starts with the anchor',
    '<p><a id="target"/>[1] One.</p>',
    { label: '[1]' },
    '[1] One.',
  ],
  [
    'a paragraph with a bracket before the anchor',
    '<p>[<a id="target">*</a>] One.</p>',
    { label: '*' },
    '[*] One.',
  ],
  ['a note whose symbol is a separate block', '<dl><dt id="target">1</dt><dd>One.</dd></dl>', {}, '1\nOne.'],
  [
    'the unnumbered target of a superscript link',
    '<ol><li id="target">One.</li></ol>',
    { isNoteReference: true },
    'One.',
  ],
])('shows %s as a footnote', async (_, markup, link, expectedText) => {
  await followLinkInto(markup, link);

  expect(useReaderPanel.getState().panel).toMatchObject({ type: 'footnote', text: expectedText });
});

test.each([
  ['a numbered heading', '<h2 id="target">1</h2>', {}],
  ['a note reference inside a paragraph', '<p>Text<a id="target">1</a></p>', { isNoteReference: true }],
  ['a page marker', '<p><span id="target" epub:type="pagebreak">1</span>Text.</p>', {}],
  ['a numbered paragraph from a worded link', '<p id="target">1. Terms.</p>', { label: 'the terms' }],
])('jumps to %s', async (_, markup, link) => {
  await followLinkInto(markup, link);

  expect(goToPosition).toHaveBeenCalledWith(expect.objectContaining({ sectionIndex: 1 }));
});

test('ignores an external link with an unsupported scheme', async () => {
  useReaderSession.setState({ session: { id: 0 } });

  await followLink({ type: 'external', url: 'tel:123' });

  expect(useReaderPanel.getState().panel).toBeNull();
});
