import { useWindowDimensions } from 'react-native';

/** Above this font scale, text in side-by-side columns breaks inside words. */
export const LARGE_FONT_SCALE = 1.4;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
