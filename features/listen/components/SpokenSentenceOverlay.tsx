import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { layerStyles } from '@/components/layerStyles';
import { useTheme } from '@/components/theme';
import { shadows } from '@/constants/tokens';
import { setMarks } from '@/services/reading/marks';

import { useOpenBookPlayback } from '../hooks/usePlayback';
import { updatePlayer, usePlayer } from '../store';
import { listenToDisplayedPage } from './ListenButton';

const MARK_GROUP_NAME = 'speech';
const MARK_OPACITY = 0.18;

/** Marks the spoken sentence, and offers a return to it after the user has moved the page. */
export function SpokenSentenceOverlay() {
  const { t } = useTranslation();
  const color = useTheme().colors.primary;
  const range = useOpenBookPlayback()?.utterance.range;
  const isFollowing = usePlayer((state) => state.isFollowing);

  useEffect(() => {
    setMarks(MARK_GROUP_NAME, range ? [{ id: MARK_GROUP_NAME, range, color, opacity: MARK_OPACITY }] : []);
  }, [color, range]);

  if (!range || isFollowing) return null;
  return (
    <View className="absolute inset-x-4 bottom-2 items-center" style={layerStyles.boxNone}>
      <View
        className="flex-row flex-wrap justify-center rounded-dialog border border-divider bg-surface"
        style={{ boxShadow: shadows.menu }}
      >
        <Button
          isCompact
          variant="text"
          icon="return-down-back-outline"
          label={t('listen.backToSentence')}
          onPress={() => updatePlayer({ isFollowing: true })}
        />
        <Button
          isCompact
          variant="text"
          icon="play-outline"
          label={t('listen.readFromHere')}
          onPress={listenToDisplayedPage}
        />
      </View>
    </View>
  );
}
