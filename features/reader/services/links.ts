import { create } from 'zustand';

import { EXTERNAL_URL_PATTERN } from '@/books/epub/preparedContent';
import { loadAnchorIndex } from '@/services/content/preparedFiles';
import { getSession } from '@/services/reading/session';
import { goToPosition } from '@/services/reading/surface';
import type { LinkTarget } from '@/webview/reader/protocol';

/** The external URL that awaits the user's confirmation. */
export const usePendingLink = create<{ url: string | null }>(() => ({ url: null }));

export function dismissPendingLink(): void {
  usePendingLink.setState({ url: null });
}

export async function followLink(target: LinkTarget): Promise<void> {
  const session = getSession();
  if (!session) return;
  if (target.type === 'external') {
    if (EXTERNAL_URL_PATTERN.test(target.url)) usePendingLink.setState({ url: target.url });
    return;
  }
  const anchor = (await loadAnchorIndex(session.book))[target.anchorKey];
  if (anchor) await goToPosition({ sectionIndex: anchor[0], offset: anchor[1] });
}
