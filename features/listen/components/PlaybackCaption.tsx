import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import { usePlaybackProgress } from '../hooks/usePlayback';
import { usePlayer, type Playback } from '../store';

/** The chapter and percentage, or the failure that stopped playback. */
export function PlaybackCaption({ playback }: { playback: Playback }) {
  const { t } = useTranslation();
  const { chapterLabel, percentLabel } = usePlaybackProgress(playback);
  const hasFailed = usePlayer((state) => state.hasFailed);
  const hasSleepTimer = usePlayer((state) => state.sleepTimer !== null);
  if (hasFailed) {
    return (
      <Text role="alert" variant="caption" color="error" className="shrink">
        {t('listen.failed')}
      </Text>
    );
  }
  return (
    <View className="shrink flex-row items-center gap-2">
      <Text variant="label" color="secondary" numberOfLines={1} className="shrink">
        {chapterLabel || t('listen.listening')}
      </Text>
      <Text variant="caption" color="secondary">
        {percentLabel}
      </Text>
      {hasSleepTimer && <Icon name="moon" size={14} color="primary" />}
    </View>
  );
}
