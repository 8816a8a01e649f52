import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { durationsMs } from '@/constants/tokens';

import { Button } from './Button';
import { Overlay, useOverlayProgress } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onClose(): void;
  /** Replaces `onClose` for the scrim and the Back action, which can be triggered by accident. */
  onDismiss?(): void;
  /** At most one input field. */
  children?: ReactNode;
}

function DialogPanel({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const progress = useOverlayProgress();
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * 8 }],
  }));
  return (
    <Animated.View style={[styles.panel, transitionStyle]}>
      <View
        role="dialog"
        aria-label={title}
        className="shrink rounded-dialog border border-divider bg-surface"
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-6">
          <Text role="heading" variant="sheet-title">
            {title}
          </Text>
          {message ? <Text color="secondary">{message}</Text> : null}
          {children}
          <View className="mt-2 flex-row flex-wrap gap-3">
            <Button variant="secondary" label={t('common.cancel')} onPress={onClose} className="grow" />
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={onConfirm}
              className="grow"
            />
          </View>
        </ScrollView>
      </View>
    </Animated.View>
  );
}

/** A confirmation or a single-field prompt that is open while it is mounted. */
export function Dialog(props: DialogProps) {
  return (
    <Overlay onClose={props.onDismiss ?? props.onClose} enterDurationMs={durationsMs.popoverEnter}>
      <DialogPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { marginVertical: 'auto', alignSelf: 'center', width: '90%', maxWidth: 400, maxHeight: '90%' },
});
