import { create } from 'zustand';

import type { TextPosition } from '@/books/text/types';

/** A dialog, sheet or viewer that is opened from the page or the overflow menu. */
export type ReaderPanel =
  | { type: 'goToPage' }
  | { type: 'pageGrid' }
  | { type: 'externalLink'; url: string }
  | { type: 'footnote'; text: string; position: TextPosition }
  | { type: 'image'; uri: string; description: string };

export const useReaderPanel = create<{ panel: ReaderPanel | null }>(() => ({ panel: null }));

export function openPanel(panel: ReaderPanel): void {
  useReaderPanel.setState({ panel });
}

export function closePanel(): void {
  useReaderPanel.setState({ panel: null });
}
