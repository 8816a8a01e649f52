import Svg, { Path } from 'react-native-svg';

import { BRAND_MARK_PATH, BRAND_MARK_SIZE } from '@/constants/brandMark';
import { fixedColors } from '@/constants/tokens';

/** Hidden from screen readers, because the app name always accompanies it. */
export function BrandMark({ size, color = fixedColors.white }: { size: number; color?: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`}>
      <Path d={BRAND_MARK_PATH} fill={color} />
    </Svg>
  );
}
