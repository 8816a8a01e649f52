import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { BookCover } from '@/components/Cover';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { fontFamilies } from '@/constants/tokens';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { openBook } from '@/services/reading/openBook';

import { useOpenBookPlayback, usePlaybackProgress } from '../hooks/usePlayback';
import { setOpenSheet, usePlayer, type Playback } from '../store';
import { SleepTimerChips } from './SleepTimerChips';
import { SpeedSlider } from './SpeedSlider';
import { TransportControls } from './TransportControls';
import { VoiceSheet } from './VoiceSheet';

function BookSummary({ playback }: { playback: Playback }) {
  const { t } = useTranslation();
  const { book, utterance } = playback;
  const { progress, percentLabel, chapterLabel } = usePlaybackProgress(playback);
  const isBookOpen = useOpenBookPlayback() !== null;

  function showBook(): void {
    setOpenSheet(null);
    openBook(book, utterance.range.start);
  }

  return (
    <View className="flex-row gap-4 rounded-group bg-primary-container p-4">
      <BookCover book={book} width={96} />
      <View className="flex-1 justify-center gap-1.5">
        <Text variant="sheet-title" numberOfLines={2}>
          {book.title}
        </Text>
        <Text variant="label" color="secondary" numberOfLines={1}>
          {chapterLabel || book.author}
        </Text>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <ProgressBar value={progress} />
          </View>
          <Text variant="caption" color="secondary">
            {percentLabel}
          </Text>
        </View>
        {!isBookOpen && (
          <Button isCompact icon="book-outline" label={t('listen.openBook')} onPress={showBook} />
        )}
      </View>
    </View>
  );
}

export function PlayerSheet({ playback, onClose }: { playback: Playback; onClose(): void }) {
  const { t } = useTranslation();
  const voiceName = usePlayer((state) => state.voice?.name);
  const hasFailed = usePlayer((state) => state.hasFailed);
  const isCompactHeight = useIsCompactHeight();
  const [isVoiceSheetOpen, setIsVoiceSheetOpen] = useState(false);
  return (
    <>
      <Sheet
        title={t('listen.listening')}
        onClose={onClose}
        footer={<TransportControls isLarge={!isCompactHeight} />}
      >
        <BookSummary playback={playback} />
        {hasFailed && <Banner variant="error" message={t('listen.failed')} />}
        <Text
          testID="spoken-sentence"
          numberOfLines={3}
          className="min-h-[66px] font-normal"
          style={{ fontFamily: fontFamilies.serif }}
        >
          {playback.utterance.text}
        </Text>
        <SpeedSlider />
        <Touchable
          onPress={() => setIsVoiceSheetOpen(true)}
          className="min-h-12 flex-row items-center gap-2 rounded-input bg-surface-variant px-3"
        >
          <Icon name="person-circle-outline" color="primary" />
          <Text>{t('listen.voice')}</Text>
          <Text variant="item-title" color="secondary" numberOfLines={1} className="flex-1 text-right">
            {voiceName}
          </Text>
          <Icon name="chevron-forward" size={18} color="tertiary" />
        </Touchable>
        <SleepTimerChips />
      </Sheet>
      {isVoiceSheetOpen && <VoiceSheet playback={playback} onClose={() => setIsVoiceSheetOpen(false)} />}
    </>
  );
}
