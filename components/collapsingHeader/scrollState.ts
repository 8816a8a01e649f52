import type { SharedValue } from 'react-native-reanimated';

export interface ScrollState {
  /** Negative while the list bounces at its top. */
  scrollOffset: number;
  /** The part of the header's height that is hidden. */
  collapsedHeight: number;
}

export const INITIAL_SCROLL_STATE: ScrollState = { scrollOffset: 0, collapsedHeight: 0 };

export function expandHeader(scrollState: SharedValue<ScrollState>): void {
  scrollState.modify((state) => {
    'worklet';
    return { ...state, collapsedHeight: 0 };
  });
}

/** Collapses the header by the distance scrolled down, and expands it by the distance scrolled up. */
export function getNextScrollState(
  previousState: ScrollState,
  scrollOffset: number,
  maxScrollOffset: number,
  collapsibleHeight: number,
): ScrollState {
  'worklet';
  const limitValue = (value: number, maxValue: number) => Math.max(Math.min(value, maxValue), 0);
  // A bounce at either end of the list must not move the header.
  const boundedOffset = limitValue(scrollOffset, maxScrollOffset);
  const distance = boundedOffset - limitValue(previousState.scrollOffset, maxScrollOffset);
  const maxCollapsedHeight = Math.min(collapsibleHeight, boundedOffset);
  return {
    scrollOffset,
    collapsedHeight: limitValue(previousState.collapsedHeight + distance, maxCollapsedHeight),
  };
}
