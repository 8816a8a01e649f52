import { createContext, use, useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { create } from 'zustand';

import { durationsMs } from '@/constants/tokens';
import { useBackHandler } from '@/hooks/useBackHandler';

import { layerStyles } from './layerStyles';
import { ThemedView, useTheme, type Theme } from './theme';

interface OverlayProps {
  onClose(): void;
  enterDurationMs: number;
  hasScrim?: boolean;
  children: ReactNode;
}

interface OverlayEntry extends OverlayProps {
  id: string;
  theme: Theme;
  /** True while the exit animation runs, after the owner has unmounted. */
  isClosing: boolean;
}

const useOverlayStore = create<{ entries: readonly OverlayEntry[] }>(() => ({ entries: [] }));
const ProgressContext = createContext<SharedValue<number> | null>(null);

function updateEntries(update: (entries: readonly OverlayEntry[]) => OverlayEntry[]): void {
  useOverlayStore.setState(({ entries }) => ({ entries: update(entries) }));
}

export function clearOverlays(): void {
  updateEntries(() => []);
}

export function hasOpenOverlay(): boolean {
  return useOverlayStore.getState().entries.length > 0;
}

export function useHasOpenOverlay(): boolean {
  return useOverlayStore(({ entries }) => entries.some(({ isClosing }) => !isClosing));
}

/** Returns the transition of the enclosing overlay: 0 when closed and 1 when open. */
export function useOverlayProgress(): SharedValue<number> {
  const progress = use(ProgressContext);
  if (!progress) throw new Error('useOverlayProgress was called outside an Overlay');
  return progress;
}

/**
 * Renders `children` modally in OverlayHost for as long as it is mounted. The theme is carried over;
 * other React contexts, including navigation, are not.
 */
export function Overlay(props: OverlayProps) {
  const id = useId();
  const theme = useTheme();
  useBackHandler(props.onClose);
  // KeyboardAvoidingView does not avoid a keyboard that was already open when it mounted.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => {
    const newEntry = { ...props, id, theme, isClosing: false };
    updateEntries((entries) =>
      entries.some((entry) => entry.id === id)
        ? entries.map((entry) => (entry.id === id ? newEntry : entry))
        : [...entries, newEntry],
    );
  }, [id, props, theme]);
  useLayoutEffect(
    () => () =>
      updateEntries((entries) =>
        entries.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
      ),
    [id],
  );
  return null;
}

function OverlayLayer({ entry, isTopmost }: { entry: OverlayEntry; isTopmost: boolean }) {
  const { id, theme, isClosing, enterDurationMs, hasScrim = true, onClose, children } = entry;
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => {
    const duration = isClosing ? durationsMs.popoverExit : enterDurationMs;
    progress.set(withTiming(isClosing ? 0 : 1, { duration, easing: Easing.out(Easing.cubic) }));
    if (!isClosing) return;
    const timeout = setTimeout(
      () => updateEntries((entries) => entries.filter((other) => other.id !== id)),
      duration,
    );
    return () => clearTimeout(timeout);
  }, [enterDurationMs, id, isClosing, progress]);

  return (
    <ThemedView
      theme={theme}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      className="absolute inset-0 overflow-hidden"
      style={isClosing && layerStyles.nonInteractive}
    >
      {hasScrim && (
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: theme.colors.scrim }, scrimStyle]}
        />
      )}
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[{ flex: 1 }, isClosing ? layerStyles.nonInteractive : layerStyles.boxNone]}
      >
        <ProgressContext value={progress}>{children}</ProgressContext>
      </KeyboardAvoidingView>
    </ThemedView>
  );
}

/** Mounted once, above the navigator and the reader. A native modal would appear below the reader layer. */
export function OverlayHost() {
  const entries = useOverlayStore((state) => state.entries);
  const topmostEntry = entries.filter(({ isClosing }) => !isClosing).at(-1);
  return entries.map((entry) => (
    <OverlayLayer key={entry.id} entry={entry} isTopmost={entry === topmostEntry} />
  ));
}
