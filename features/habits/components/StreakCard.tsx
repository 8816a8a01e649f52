import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { GradientFill } from '@/components/GradientFill';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { appIconGradients } from '@/constants/tokens';
import { findLastOpenedBook, useBookStore } from '@/services/library/books';

import { useDayFormatters } from '../hooks/useDayFormatters';
import { continueReading } from '../services/continueReading';
import { isReadingDay, listDayTotals, type DayTotals } from '../services/totals';
import type { ReadingHistory } from '../store';
import { StatsCard } from './StatsCard';

function getStreakStatus({ today, streak }: ReadingHistory) {
  if (isReadingDay(today)) return 'safe';
  if (streak.current > 0) return 'atRisk';
  return streak.lastReadDate === null ? 'firstDay' : 'noStreak';
}

function DayDot({ day, isToday }: { day: DayTotals; isToday: boolean }) {
  const { formatWeekday } = useDayFormatters();
  const hasRead = isReadingDay(day);
  const fillClass = isToday && !hasRead ? 'border-2 border-dashed border-warning' : 'bg-surface-variant';
  return (
    <View className="flex-1 items-center gap-1.5">
      <View className={`h-9 w-9 items-center justify-center overflow-hidden rounded-full ${fillClass}`}>
        {hasRead && <GradientFill colors={appIconGradients.Streak} />}
        {(hasRead || isToday) && (
          <Icon name={hasRead ? 'flame' : 'flame-outline'} size={18} color={hasRead ? 'white' : 'warning'} />
        )}
      </View>
      <Text
        variant="tab"
        color={isToday ? 'foreground' : 'tertiary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {formatWeekday(day.epochDay)}
      </Text>
    </View>
  );
}

export function StreakCard({ history }: { history: ReadingHistory }) {
  const { t } = useTranslation();
  const hasCurrentBook = useBookStore(({ books }) => findLastOpenedBook(books) !== undefined);
  const { days, today, streak } = history;
  const week = listDayTotals(days, today.epochDay, 7);
  const status = getStreakStatus(history);
  return (
    <StatsCard
      title={t(`habits.status.${status}.title`, { count: streak.current })}
      subtitle={t(`habits.status.${status}.message`)}
    >
      <View
        accessible
        role="img"
        aria-label={t('habits.weekSummary', { dayCount: week.filter(isReadingDay).length })}
        className="-mx-1 flex-row"
      >
        {week.map((day) => (
          <DayDot key={day.epochDay} day={day} isToday={day.epochDay === today.epochDay} />
        ))}
      </View>
      {status !== 'safe' && (
        <Button
          icon="book-outline"
          label={t(hasCurrentBook ? 'habits.continueReading' : 'habits.chooseBook')}
          onPress={continueReading}
        />
      )}
    </StatsCard>
  );
}
