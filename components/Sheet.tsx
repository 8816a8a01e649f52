import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs, shadows } from '@/constants/tokens';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

import { MAX_HEADER_FONT_SCALE } from './HeaderCard';
import { IconButton } from './IconButton';
import { layerStyles } from './layerStyles';
import { Overlay, useOverlayProgress } from './Overlay';
import { Text } from './Text';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;
const ENTER_DISTANCE = 320;
/** Larger than any system bar and smaller than any keyboard. */
const MIN_KEYBOARD_HEIGHT = 120;
/** With less height above the keyboard, a pinned footer would cover the focused field. */
const MIN_HEIGHT_FOR_PINNED_FOOTER = 340;

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Pinned below the body, normally the main button. */
  footer?: ReactNode;
  /**
   * `content` scrolls and pads the body. `short` does the same and leaves more of the screen visible.
   * `full` has a fixed height, for a body that is its own list.
   */
  height?: 'content' | 'short' | 'full';
  hasScrim?: boolean;
}

function SheetPanel({ title, onClose, children, footer, height = 'content' }: SheetProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [availableHeight, setAvailableHeight] = useState(windowHeight);
  const isKeyboardOpen = windowHeight - availableHeight >= MIN_KEYBOARD_HEIGHT;
  const fillsHeight = (useIsCompactHeight() && height !== 'short') || isKeyboardOpen;
  const maxHeight = fillsHeight ? '100%' : '85%';
  const isFooterPinned =
    height === 'full' || !isKeyboardOpen || availableHeight >= MIN_HEIGHT_FOR_PINNED_FOOTER;
  const progress = useOverlayProgress();
  const dragOffset = useSharedValue(0);
  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => dragOffset.set(Math.max(translationY, 0)),
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, { duration: durationsMs.sheet }));
    },
  });
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get() * 2, 1),
    transform: [{ translateY: (1 - progress.get()) * ENTER_DISTANCE + dragOffset.get() }],
  }));

  return (
    <View
      className="flex-1"
      style={[layerStyles.boxNone, fillsHeight && { paddingTop: top + 8 }]}
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      <Animated.View
        style={[styles.panel, height === 'full' ? { height: maxHeight } : { maxHeight }, transitionStyle]}
      >
        <View
          role="dialog"
          aria-label={title}
          className="shrink grow rounded-t-sheet border border-b-0 border-divider bg-surface"
          style={{ paddingBottom: isKeyboardOpen ? 0 : bottom, boxShadow: shadows.floating }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="pb-1 pl-5 pr-2.5 pt-2">
              <View className="h-1 w-10 self-center rounded-full bg-outline" />
              <View className="flex-row items-center gap-2 pt-1">
                <Text
                  role="heading"
                  variant="sheet-title"
                  className="flex-1"
                  numberOfLines={2}
                  maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                >
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} color="secondary" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {height === 'full' ? (
            <View className="flex-1">{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              style={height === 'short' && styles.shortBody}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-5 pb-5 pt-1"
            >
              {children}
              {!isFooterPinned && footer}
            </ScrollView>
          )}
          {footer && isFooterPinned && (
            <View className="gap-2 border-t border-divider px-5 py-3">{footer}</View>
          )}
        </View>
      </Animated.View>
    </View>
  );
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet(props: SheetProps) {
  return (
    <Overlay onClose={props.onClose} hasScrim={props.hasScrim} enterDurationMs={durationsMs.sheet}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: 'auto', alignSelf: 'center', width: '100%', maxWidth: 560 },
  shortBody: { maxHeight: 360 },
});
