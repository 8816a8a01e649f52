import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, fixedColors, shadows } from '@/constants/tokens';
import { dismissToast, useToastStore } from '@/services/toasts';

import { layerStyles } from './layerStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TAB_BAR_CLEARANCE = 80;

function CurrentToast() {
  const toast = useToastStore((state) => state.toast);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(dismissToast, toast.action ? durationsMs.toastWithAction : durationsMs.toast);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;

  function runAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <View
      className="mx-4 mt-auto items-center"
      style={[layerStyles.boxNone, { marginBottom: bottom + TAB_BAR_CLEARANCE }]}
    >
      <View
        role="status"
        className="min-h-11 max-w-full flex-row items-center gap-3 rounded-sheet border border-white/20 px-5"
        style={{ backgroundColor: fixedColors.inverseSurface, boxShadow: shadows.floating }}
      >
        <Text variant="item-title" color="white" className="shrink py-2">
          {message}
        </Text>
        {action && (
          <Touchable onPress={runAction} className="min-h-11 min-w-11 justify-center">
            <Text variant="item-title" style={{ color: fixedColors.inversePrimary }}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** Stays mounted, so that it knows the keyboard's height before a toast appears. */
export function ToastHost() {
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, layerStyles.boxNone]}>
      <CurrentToast />
    </KeyboardAvoidingView>
  );
}
