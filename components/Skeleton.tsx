import { useEffect } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useTheme } from './theme';

const PULSE_DURATION_MS = 800;

/** A pulsing block that represents loading content. Set its size and radius with `className` or `style`. */
export function Skeleton({ className = '', style }: Pick<ViewProps, 'className' | 'style'>) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View aria-hidden className={`overflow-hidden ${className}`} style={style}>
      <Animated.View style={[{ flex: 1, backgroundColor: colors.divider }, pulseStyle]} />
    </View>
  );
}
