import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { getItemAt } from '@/utils/arrays';

import { useDayFormatters } from '../hooks/useDayFormatters';
import { listCalendarMonths, type CalendarMonth } from '../services/calendar';
import { isReadingDay, sumTotals } from '../services/totals';
import type { ReadingHistory } from '../store';
import { listIntensityStyles, MonthGrid } from './MonthGrid';
import { MetricRow, StatsCard } from './StatsCard';

function IntensityLegend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row flex-wrap items-center justify-end gap-1">
      <Text variant="tab" color="tertiary" className="mr-1">
        {t('habits.calendar.noReading')}
      </Text>
      {listIntensityStyles(useTheme().colors).map(({ color, opacity }, level) => (
        <View key={level} className="h-2.5 w-2.5 rounded-[3px]" style={{ backgroundColor: color, opacity }} />
      ))}
      <Text variant="tab" color="tertiary" className="ml-1">
        {t('habits.goal.reached')}
      </Text>
    </View>
  );
}

export function CalendarCard({ history, goalMinutes }: { history: ReadingHistory; goalMinutes: number }) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const { formatMonth, formatMonthYear } = useDayFormatters();
  const [yearOffset, setYearOffset] = useState(0);

  const today = history.today.epochDay;
  const months = listCalendarMonths(history.days, today, yearOffset);
  const days = months.flatMap((month) => month.days);
  const totals = sumTotals(days);
  const firstDay = getItemAt(days, 0).epochDay;
  const lastDay = getItemAt(days, days.length - 1).epochDay;
  const hasEarlierDays = (history.days[0]?.epochDay ?? today) < firstDay;

  function describeMonth(month: CalendarMonth): string {
    return t('habits.calendar.monthSummary', {
      month: formatMonthYear(month.firstDay),
      days: t('habits.dayCount', { count: month.days.filter(isReadingDay).length }),
      total: formatDuration(sumTotals(month.days).seconds),
    });
  }

  return (
    <StatsCard
      title={t('habits.calendar.title')}
      subtitle={`${formatMonthYear(firstDay)} – ${formatMonthYear(lastDay)}`}
      accessory={
        (hasEarlierDays || yearOffset > 0) && (
          <View className="-mr-2 flex-row">
            <IconButton
              icon="chevron-back"
              label={t('habits.calendar.previousYear')}
              disabled={!hasEarlierDays}
              onPress={() => setYearOffset(yearOffset + 1)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('habits.calendar.nextYear')}
              disabled={yearOffset === 0}
              onPress={() => setYearOffset(yearOffset - 1)}
            />
          </View>
        )
      }
    >
      <View className="-mx-1.5 -mb-2 flex-row flex-wrap gap-y-1.5">
        {months.map((month) => (
          <View
            key={month.firstDay}
            accessible
            role="img"
            aria-label={describeMonth(month)}
            className="w-1/4 gap-1 px-1.5"
          >
            <Text variant="tab" color="secondary" numberOfLines={1}>
              {formatMonth(month.firstDay)}
            </Text>
            <MonthGrid month={month} today={today} goalMinutes={goalMinutes} />
          </View>
        ))}
      </View>
      <IntensityLegend />
      <MetricRow
        metrics={[
          { label: t('habits.calendar.readingDays'), value: formatNumber(days.filter(isReadingDay).length) },
          { label: t('habits.pages'), value: formatNumber(totals.pagesRead) },
          { label: t('habits.calendar.time'), value: formatDuration(totals.seconds) },
        ]}
      />
    </StatsCard>
  );
}
