import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { shadows } from '@/constants/tokens';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

import { useOpenBookPlayback, usePlaybackProgress, useSpeedLabel } from '../hooks/usePlayback';
import { stopReading } from '../services/player';
import { setOpenSheet, usePlayer, type Playback } from '../store';
import { MiniPlayer } from './MiniPlayer';
import { PlaybackCaption } from './PlaybackCaption';
import { PlayerSheets } from './PlayerSheets';
import { TransportControls } from './TransportControls';

function SpeedButton() {
  const { t } = useTranslation();
  const speedLabel = useSpeedLabel();
  return (
    <Touchable
      aria-label={`${t('listen.speed')} ${speedLabel}`}
      onPress={() => setOpenSheet('speed')}
      className="min-h-11 justify-center"
    >
      <View className="min-w-12 items-center rounded-full border-[1.5px] border-primary px-2 py-1">
        <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
          {speedLabel}
        </Text>
      </View>
    </Touchable>
  );
}

function BarContent({ playback }: { playback: Playback }) {
  const { t } = useTranslation();
  const { progress } = usePlaybackProgress(playback);
  const isSingleRow = useIsCompactHeight();
  const rowClass = `flex-row items-center ${isSingleRow ? 'flex-1' : ''}`;
  return (
    <View
      className="overflow-hidden rounded-dialog border border-divider bg-surface"
      style={{ boxShadow: shadows.menu }}
    >
      <ProgressBar value={progress} />
      <View className={`pl-3 pr-1 ${isSingleRow ? 'flex-row-reverse gap-4 py-1' : 'pb-2'}`}>
        <View className={rowClass}>
          <Touchable
            aria-label={t('listen.openPlayer')}
            onPress={() => setOpenSheet('player')}
            className="min-h-11 flex-1 flex-row items-center gap-2"
          >
            <Icon name="chevron-up" size={18} color="secondary" />
            <PlaybackCaption playback={playback} />
          </Touchable>
          <IconButton icon="close" color="secondary" label={t('listen.stop')} onPress={stopReading} />
        </View>
        <View className={rowClass}>
          <View className="flex-1 items-start">
            <SpeedButton />
          </View>
          <TransportControls />
          <View className="ml-2 flex-1 items-end">
            <IconButton
              icon="person-circle-outline"
              label={t('listen.voice')}
              onPress={() => setOpenSheet('voices')}
            />
          </View>
        </View>
      </View>
    </View>
  );
}

export function ReadAloudBar() {
  const playback = usePlayer((state) => state.playback);
  const isBookOpen = useOpenBookPlayback() !== null;
  if (!playback) return null;
  if (!isBookOpen) return <MiniPlayer playback={playback} />;
  return (
    <View className="w-full max-w-2xl self-center px-4 pb-2 pt-1">
      <BarContent playback={playback} />
      <PlayerSheets playback={playback} />
    </View>
  );
}
