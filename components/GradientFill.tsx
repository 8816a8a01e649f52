import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import type { Gradient } from '@/constants/tokens';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = { diagonal: { x: 1, y: 1 }, horizontal: { x: 1, y: 0 } };

/** Fills its parent, which must clip it with `overflow-hidden` to round the corners. */
export function GradientFill({
  colors,
  direction = 'diagonal',
}: {
  colors: Gradient;
  direction?: keyof typeof END_POINTS;
}) {
  return (
    <LinearGradient
      colors={colors}
      start={START_POINT}
      end={END_POINTS[direction]}
      style={StyleSheet.absoluteFill}
    />
  );
}
