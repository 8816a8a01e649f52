import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useTheme } from '@/components/theme';
import { Touchable } from '@/components/Touchable';

import { setPlaying, skipSentence } from '../services/player';
import { usePlayer } from '../store';

export function PlayButton({ size }: { size: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPlaying = usePlayer((state) => state.isPlaying);
  const isBuffering = usePlayer((state) => state.isPlaying && state.isBuffering);
  return (
    <Touchable
      aria-label={t(isPlaying ? 'listen.pause' : 'listen.play')}
      aria-busy={isBuffering}
      onPress={() => setPlaying(!isPlaying)}
      className="items-center justify-center rounded-full bg-primary"
      style={{ width: size, height: size }}
    >
      {isBuffering ? (
        <ActivityIndicator aria-hidden color={colors['on-primary']} />
      ) : (
        <Icon name={isPlaying ? 'pause' : 'play'} size={Math.round(size * 0.45)} color="on-primary" />
      )}
    </Touchable>
  );
}

export function TransportControls({ isLarge }: { isLarge?: boolean }) {
  const { t } = useTranslation();
  return (
    <View className={`flex-row items-center justify-center ${isLarge ? 'gap-8' : 'gap-1'}`}>
      <IconButton
        icon="play-skip-back-outline"
        label={t('listen.previous')}
        onPress={() => skipSentence(-1)}
      />
      <PlayButton size={isLarge ? 72 : 52} />
      <IconButton icon="play-skip-forward-outline" label={t('listen.next')} onPress={() => skipSentence(1)} />
    </View>
  );
}
