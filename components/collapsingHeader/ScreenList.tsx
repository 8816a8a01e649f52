import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';

import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';

import { useCollapsingHeader } from './CollapsingHeaderProvider';
import { expandHeader, getNextScrollState, INITIAL_SCROLL_STATE } from './scrollState';

// `createAnimatedComponent` drops the type parameter.
const AnimatedFlashList = Animated.createAnimatedComponent(FlashList) as typeof FlashList;

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to its top when this value changes. */
  resetKey?: unknown;
}

/** The main list of a screen with a SearchHeader. */
export function ScreenList<Item>({ resetKey, contentContainerStyle, ...listProps }: ScreenListProps<Item>) {
  const { collapsibleHeight, scrollState } = useCollapsingHeader();
  // A screen reader cannot reach a collapsed search field.
  const maxCollapsedHeight = useIsScreenReaderEnabled() ? 0 : collapsibleHeight;
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [resetKey]);
  useEffect(() => () => scrollState.set(INITIAL_SCROLL_STATE), [scrollState]);
  useEffect(() => expandHeader(scrollState), [scrollState, maxCollapsedHeight]);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset, contentSize, layoutMeasurement }) => {
    const maxScrollOffset = contentSize.height - layoutMeasurement.height;
    scrollState.set(
      getNextScrollState(scrollState.get(), contentOffset.y, maxScrollOffset, maxCollapsedHeight),
    );
  });

  return (
    <AnimatedFlashList
      {...listProps}
      ref={listRef}
      onScroll={handleScroll}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[contentContainerStyle, { paddingTop: collapsibleHeight }]}
    />
  );
}
