import { EXTERNAL_URL_PATTERN } from '@/books/epub/preparedContent';
import type { TextPosition } from '@/books/text/types';
import { loadAnchorIndex } from '@/services/content/preparedFiles';
import { getSession } from '@/services/reading/session';
import { clearReturnPosition, goToPosition } from '@/services/reading/surface';
import type { LinkTarget } from '@/webview/reader/protocol';

import { openPanel } from './panels';

/** Offers a return to the link itself, also directly after another jump. */
export function goToLinkTarget(position: TextPosition): Promise<void> {
  clearReturnPosition();
  return goToPosition(position);
}

export async function followLink(target: LinkTarget): Promise<void> {
  const session = getSession();
  if (!session) return;
  if (target.type === 'external') {
    if (EXTERNAL_URL_PATTERN.test(target.url)) openPanel({ type: 'externalLink', url: target.url });
    return;
  }
  if (target.type === 'position') return goToPosition(target.position);
  if (target.type !== 'anchor') return;
  const anchor = (await loadAnchorIndex(session.book))[target.anchorKey];
  if (anchor) await goToLinkTarget({ sectionIndex: anchor[0], offset: anchor[1] });
}
