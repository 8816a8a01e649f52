import { EXTERNAL_URL_PATTERN } from '@/books/epub/preparedContent';
import { findNoteRange } from '@/books/text/footnotes';
import type { TextPosition } from '@/books/text/types';
import { loadPassageText } from '@/services/content/passageText';
import { loadAnchorIndex, loadSectionText } from '@/services/content/preparedFiles';
import { getAdapter } from '@/services/device';
import type { Book } from '@/services/library/books';
import { getSession } from '@/services/reading/session';
import { clearReturnPosition, goToPosition } from '@/services/reading/surface';
import { showErrorToast } from '@/services/toasts';
import type { LinkTarget } from '@/webview/reader/protocol';

import { openPanel } from './panels';

/** Offers a return to the link itself, also directly after another jump. */
export function goToLinkTarget(position: TextPosition): Promise<void> {
  clearReturnPosition();
  return goToPosition(position);
}

/** Shows a note in a sheet, and jumps to any other target. */
async function followAnchor(book: Book, link: Extract<LinkTarget, { type: 'anchor' }>): Promise<void> {
  const anchor = (await loadAnchorIndex(book))[link.anchorKey];
  if (!anchor) return;
  const [sectionIndex, start, end] = anchor;
  const note = findNoteRange(await loadSectionText(book, sectionIndex), { start, end }, link);
  if (!note) return goToLinkTarget({ sectionIndex, offset: start });
  const position = { sectionIndex, offset: note.start };
  const text = await loadPassageText(book, { start: position, end: { sectionIndex, offset: note.end } });
  if (text === '') return goToLinkTarget(position);
  openPanel({ type: 'footnote', text, position });
}

export async function followLink(target: LinkTarget): Promise<void> {
  const session = getSession();
  if (!session) return;
  switch (target.type) {
    case 'anchor':
      return followAnchor(session.book, target).catch(showErrorToast);
    case 'position':
      return goToLinkTarget(target.position);
    case 'image':
      return openPanel({
        type: 'image',
        uri: getAdapter('files').getUri(target.path),
        description: target.description,
      });
    case 'external':
      if (EXTERNAL_URL_PATTERN.test(target.url)) openPanel({ type: 'externalLink', url: target.url });
  }
}
