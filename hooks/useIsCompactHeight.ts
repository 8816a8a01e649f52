import { useWindowDimensions } from 'react-native';

/** The upper bound of Material Design's compact height class, which contains phones in landscape. */
const COMPACT_HEIGHT = 480;

export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
