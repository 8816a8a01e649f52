import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useCollapsingHeader } from './CollapsingHeaderProvider';

/** The list leaves this much space for the row. */
export const STICKY_ROW_HEIGHT = 52;

interface StickyRowProps {
  /** The height of the list content above the row. */
  offset?: number;
  children: ReactNode;
}

/** Scrolls with its sibling ScreenList until it reaches the header, and then stays below it. */
export function StickyRow({ offset = 0, children }: StickyRowProps) {
  const { collapsibleHeight, scrollState } = useCollapsingHeader();
  const positionStyle = useAnimatedStyle(() => {
    const { scrollOffset, collapsedHeight } = scrollState.get();
    return { transform: [{ translateY: -Math.min(scrollOffset, offset + collapsedHeight) }] };
  });
  return (
    <Animated.View style={[styles.row, { top: collapsibleHeight + offset }, positionStyle]}>
      <View className="flex-1 justify-center bg-background">{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, height: STICKY_ROW_HEIGHT, zIndex: 1 },
});
