import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useHasOpenOverlay } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { shadows } from '@/constants/tokens';
import { getAdapter } from '@/services/device';
import { AUTO_SCROLL_SPEED_RANGE, saveReadingPrefs, useReadingPrefs } from '@/services/reading/readingPrefs';
import { showErrorToast } from '@/services/toasts';

import { useAutoScrollDriver } from '../hooks/useAutoScrollDriver';
import { pauseAutoScroll, startAutoScroll, stopAutoScroll, useAutoScroll } from '../services/autoScroll';

function changeSpeed(autoScrollSpeed: number): void {
  getAdapter('haptics').playEffect('selection');
  saveReadingPrefs({ autoScrollSpeed }).catch(showErrorToast);
}

function PillControls({ isRunning }: { isRunning: boolean }) {
  const { t } = useTranslation();
  const speed = useReadingPrefs((prefs) => prefs.autoScrollSpeed);
  const hasOpenOverlay = useHasOpenOverlay();
  useAutoScrollDriver(isRunning && !hasOpenOverlay);
  const label = t('layout.autoScroll.speed');
  return (
    <View
      role="toolbar"
      aria-label={t('layout.autoScroll.title')}
      className="mb-3 flex-row items-center self-center rounded-full border border-divider bg-surface px-1"
      style={{ boxShadow: shadows.floating }}
    >
      <IconButton
        icon={isRunning ? 'pause' : 'play'}
        color="primary"
        label={t(isRunning ? 'layout.autoScroll.pause' : 'layout.autoScroll.resume')}
        onPress={isRunning ? pauseAutoScroll : startAutoScroll}
      />
      <View className="mx-1 h-6 w-px bg-divider" />
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={speed <= AUTO_SCROLL_SPEED_RANGE.minimum}
        onPress={() => changeSpeed(speed - 1)}
      />
      <Text variant="label" aria-live="polite" maxFontSizeMultiplier={1.3} className="min-w-16 text-center">
        {t('layout.autoScroll.speedValue', { speed })}
      </Text>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        disabled={speed >= AUTO_SCROLL_SPEED_RANGE.maximum}
        onPress={() => changeSpeed(speed + 1)}
      />
      <View className="mx-1 h-6 w-px bg-divider" />
      <IconButton
        icon="close"
        color="tertiary"
        label={t('layout.autoScroll.stop')}
        onPress={stopAutoScroll}
      />
    </View>
  );
}

/** Docked below the page, so that it covers no line of the paged layout. Leaving the reader stops it. */
export function AutoScrollPill() {
  const status = useAutoScroll((state) => state.status);
  useEffect(() => stopAutoScroll, []);
  return status === 'off' ? null : <PillControls isRunning={status === 'running'} />;
}
