import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LARGE_FONT_SCALE, useIsLargeText } from './useIsLargeText';

const SCREEN_MARGIN = 16;
const COLUMN_GAP = 12;
const MIN_COVER_WIDTH = 104;

/** Returns the metrics of a full-width cover grid whose cells center their cover. */
export function useCoverGrid() {
  const { left, right } = useSafeAreaInsets();
  const listPadding = SCREEN_MARGIN - COLUMN_GAP / 2;
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const minCellWidth = MIN_COVER_WIDTH * (isLargeText ? LARGE_FONT_SCALE : 1) + COLUMN_GAP;
  const listWidth = width - left - right - listPadding * 2;
  const columnCount = Math.max(Math.floor(listWidth / minCellWidth), isLargeText ? 2 : 3);
  return { columnCount, listPadding, coverWidth: Math.floor(listWidth / columnCount - COLUMN_GAP) };
}
