import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BookCover } from '@/components/Cover';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useReaderSession } from '@/services/reading/session';

import { usePlaybackProgress } from '../hooks/usePlayback';
import { stopReading } from '../services/player';
import { setOpenSheet, usePlayer, type Playback } from '../store';
import { PlaybackCaption } from './PlaybackCaption';
import { PlayerSheets } from './PlayerSheets';
import { PlayButton } from './TransportControls';

/** The player outside its own book. */
export function MiniPlayer({ playback }: { playback: Playback }) {
  const { t } = useTranslation();
  const { progress } = usePlaybackProgress(playback);
  return (
    <View>
      <ProgressBar value={progress} />
      <View className="flex-row items-center gap-1 py-1.5 pl-4 pr-2">
        <Touchable
          aria-label={t('listen.openPlayer')}
          onPress={() => setOpenSheet('player')}
          className="min-h-11 flex-1 flex-row items-center gap-3 pr-2"
        >
          <BookCover book={playback.book} width={30} />
          <View className="flex-1">
            <Text variant="item-title" numberOfLines={1}>
              {playback.book.title}
            </Text>
            <PlaybackCaption playback={playback} />
          </View>
        </Touchable>
        <PlayButton size={44} />
        <IconButton icon="close" color="secondary" label={t('listen.stop')} onPress={stopReading} />
      </View>
      <PlayerSheets playback={playback} />
    </View>
  );
}

export function TabBarPlayer() {
  const { left, right } = useSafeAreaInsets();
  const isReaderOpen = useReaderSession(({ session }) => session !== null);
  const playback = usePlayer((state) => (isReaderOpen ? null : state.playback));
  if (!playback) return null;
  return (
    <View className="bg-surface" style={{ paddingLeft: left, paddingRight: right }}>
      <MiniPlayer playback={playback} />
    </View>
  );
}
