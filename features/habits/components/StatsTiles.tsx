import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Tile, TileGroup } from '@/components/Tile';
import { useFormatters } from '@/hooks/useFormatters';

import { getMinutes } from '../services/totals';
import type { ReadingHistory } from '../store';
import { GoalRing } from './GoalRing';
import { ValueTile } from './ValueTile';

/** A longer total omits its minutes, so that it fits on one line. */
const MAX_DETAILED_HOURS = 9;

interface GoalTileProps {
  minutes: number;
  goalMinutes: number;
  onPress(): void;
}

function GoalTile({ minutes, goalMinutes, onPress }: GoalTileProps) {
  const { t } = useTranslation();
  const isReached = minutes >= goalMinutes;
  const label = t(isReached ? 'habits.goal.reached' : 'habits.goal.today');
  return (
    <Tile
      gradient="violet"
      accessibilityLabel={t('habits.goal.ringLabel', { label, minutes, goalMinutes })}
      onPress={onPress}
      className="grow items-center justify-center gap-2.5 px-1 py-3.5"
    >
      <GoalRing fraction={minutes / goalMinutes} size={124} strokeWidth={11}>
        <Text variant="display" color="white" maxFontSizeMultiplier={1.2}>
          {minutes}
        </Text>
        <Text variant="caption" color="white" maxFontSizeMultiplier={1.2} className="px-2 text-center">
          {t('habits.goal.ofMinutes', { goalMinutes })}
        </Text>
      </GoalRing>
      <View className="max-w-full flex-row items-center gap-1">
        {isReached && <Icon name="checkmark-circle" size={18} color="white" />}
        <Text variant="tile" color="white" className="shrink text-center">
          {label}
        </Text>
      </View>
    </Tile>
  );
}

interface StatsTilesProps {
  history: ReadingHistory;
  goalMinutes: number;
  onGoalPress(): void;
}

export function StatsTiles({
  history: { today, streak, allTimeTotals },
  goalMinutes,
  onGoalPress,
}: StatsTilesProps) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const hours = Math.floor(allTimeTotals.seconds / 3600);
  const totalTime =
    hours > MAX_DETAILED_HOURS
      ? t('common.duration.hours', { hours: formatNumber(hours) })
      : formatDuration(allTimeTotals.seconds);
  return (
    <TileGroup>
      <View className="flex-1 gap-[9px]">
        <View className="flex-row gap-[9px]">
          <View className="flex-1">
            <GoalTile minutes={getMinutes(today)} goalMinutes={goalMinutes} onPress={onGoalPress} />
          </View>
          <View className="flex-1 gap-[9px]">
            <ValueTile
              gradient="orange"
              icon={streak.current > 0 ? 'flame' : 'flame-outline'}
              label={t('habits.currentStreak')}
              value={t('habits.dayCount', { count: streak.current })}
            />
            <ValueTile
              gradient="teal"
              icon="book-outline"
              label={t('habits.pagesToday')}
              value={formatNumber(today.pagesRead)}
            />
          </View>
        </View>
        <View className="flex-row gap-[9px]">
          <ValueTile
            gradient="brown"
            icon="trophy-outline"
            label={t('habits.bestStreak')}
            value={t('habits.dayCount', { count: streak.best })}
            className="flex-1"
          />
          <ValueTile
            gradient="green"
            icon="time-outline"
            label={t('habits.totalTime')}
            value={totalTime}
            className="flex-1"
          />
        </View>
      </View>
    </TileGroup>
  );
}
