import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Overlay, useOverlayProgress } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { durationsMs, shadows } from '@/constants/tokens';
import { listContributions } from '@/services/features';
import type { ReaderMenuAction } from '@/services/reading/contributions';
import { useReaderSession } from '@/services/reading/session';

import { hideBars } from '../store';

const TOP_OFFSET = 52;
const EDGE_MARGIN = 10;

interface MenuPanelProps {
  actions: ReaderMenuAction[];
  onSelect(action: ReaderMenuAction): void;
}

function MenuPanel({ actions, onSelect }: MenuPanelProps) {
  const { t } = useTranslation();
  const { top, right } = useSafeAreaInsets();
  const progress = useOverlayProgress();
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * 8 }],
  }));
  return (
    <Animated.View
      style={[styles.panel, { top: top + TOP_OFFSET, right: right + EDGE_MARGIN }, transitionStyle]}
    >
      <View
        role="menu"
        aria-label={t('reader.more')}
        className="shrink rounded-input border border-divider bg-surface"
        style={{ boxShadow: shadows.floating }}
      >
        <ScrollView contentContainerClassName="p-1.5">
          {actions.map((action) => (
            <Touchable
              key={action.labelKey}
              role="menuitem"
              onPress={() => onSelect(action)}
              className="min-h-12 flex-row items-center gap-3 rounded-input px-3 py-2 active:bg-surface-variant"
            >
              <Icon name={action.icon} size={20} color="secondary" />
              <Text className="shrink">{t(action.labelKey)}</Text>
            </Touchable>
          ))}
        </ScrollView>
      </View>
    </Animated.View>
  );
}

export function OverflowMenu() {
  const { t } = useTranslation();
  const session = useReaderSession((state) => state.session);
  const [isOpen, setIsOpen] = useState(false);
  if (!session) return null;
  const actions = listContributions('readerMenuActions').filter(
    (action) => action.isAvailable?.(session) ?? true,
  );
  return (
    <>
      <IconButton icon="ellipsis-vertical" label={t('reader.more')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Overlay onClose={() => setIsOpen(false)} hasScrim={false} enterDurationMs={durationsMs.popoverEnter}>
          <MenuPanel
            actions={actions}
            onSelect={(action) => {
              hideBars();
              action.onPress(session);
            }}
          />
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', minWidth: 220, maxWidth: 320, maxHeight: '75%' },
});
