import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';

import { setSleepTimer } from '../services/sleepTimer';
import { usePlayer } from '../store';

const OPTIONS = [null, 5, 15, 30, 45, 60, 'chapterEnd'] as const;

export function SleepTimerChips() {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const sleepTimer = usePlayer((state) => state.sleepTimer);
  const selectedOption = sleepTimer && (sleepTimer.type === 'minutes' ? sleepTimer.minutes : sleepTimer.type);
  return (
    <View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="label" color="secondary">
          {t('listen.sleep.title')}
        </Text>
        {sleepTimer?.type === 'minutes' && (
          <Text variant="label">{t('listen.sleep.stopsAt', { time: formatTime(sleepTimer.endTime) })}</Text>
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-2 pt-1">
        {OPTIONS.map((option) => (
          <Chip
            key={String(option)}
            label={
              typeof option === 'number' ? formatDuration(option * 60) : t(`listen.sleep.${option ?? 'off'}`)
            }
            isSelected={option === selectedOption}
            onPress={() => setSleepTimer(option)}
          />
        ))}
      </View>
    </View>
  );
}
