import { createContext, use, type ReactNode } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

import { INITIAL_SCROLL_STATE, type ScrollState } from './scrollState';

const SEARCH_ROW_HEIGHT = 56;

interface CollapsingHeader {
  /** The height that the header loses when it collapses. It is 0 in a short window. */
  collapsibleHeight: number;
  scrollState: SharedValue<ScrollState>;
}

const CollapsingHeaderContext = createContext<CollapsingHeader | null>(null);

export function useCollapsingHeader(): CollapsingHeader {
  const header = use(CollapsingHeaderContext);
  if (!header) throw new Error('useCollapsingHeader was called outside a CollapsingHeaderProvider');
  return header;
}

/**
 * Connects a SearchHeader and a StickyRow to the ScreenList below them. Both overlap the list and move
 * by transforms on the UI thread, so scrolling never changes the list's frame or offset.
 */
export function CollapsingHeaderProvider({ children }: { children: ReactNode }) {
  const collapsibleHeight = useIsCompactHeight() ? 0 : SEARCH_ROW_HEIGHT;
  const scrollState = useSharedValue(INITIAL_SCROLL_STATE);
  return (
    <CollapsingHeaderContext value={{ collapsibleHeight, scrollState }}>{children}</CollapsingHeaderContext>
  );
}
