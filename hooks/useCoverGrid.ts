import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SCREEN_MARGIN = 16;
const COLUMN_GAP = 12;
const MIN_COVER_WIDTH = 104;
const MIN_COLUMN_COUNT = 3;

/** Returns the metrics of a full-width cover grid whose cells center their cover. */
export function useCoverGrid() {
  const { left, right } = useSafeAreaInsets();
  const listPadding = SCREEN_MARGIN - COLUMN_GAP / 2;
  const listWidth = useWindowDimensions().width - left - right - listPadding * 2;
  const columnCount = Math.max(Math.floor(listWidth / (MIN_COVER_WIDTH + COLUMN_GAP)), MIN_COLUMN_COUNT);
  return { columnCount, listPadding, coverWidth: Math.floor(listWidth / columnCount - COLUMN_GAP) };
}
