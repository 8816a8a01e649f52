import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { Text, type ContentColor } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { listeningColors } from '@/constants/tokens';
import { useFormatters } from '@/hooks/useFormatters';

import { useDayFormatters } from '../hooks/useDayFormatters';
import { getMinutes, isGoalReached, isReadingDay, listDayTotals, sumTotals } from '../services/totals';
import type { ReadingHistory } from '../store';
import { BarChart } from './BarChart';
import { MetricRow, StatsCard } from './StatsCard';

const DAY_COUNTS = [7, 30] as const;
/** The 30-day axis names the middle day of each group of this many days. */
const DAYS_PER_LABEL = 5;

function LabelRow({ labels, color }: { labels: string[]; color: ContentColor }) {
  return (
    <View className="flex-row">
      {labels.map((label, index) => (
        <Text
          key={index}
          variant="tab"
          color={color}
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

export function TimeChartCard({ history, goalMinutes }: { history: ReadingHistory; goalMinutes: number }) {
  const { t } = useTranslation();
  const { name, colors } = useTheme();
  const { formatDuration, formatNumber } = useFormatters();
  const { formatWeekday, formatMonthDay, formatLongDay } = useDayFormatters();
  const [dayCount, setDayCount] = useState<(typeof DAY_COUNTS)[number]>(7);

  const isWeek = dayCount === 7;
  const days = listDayTotals(history.days, history.today.epochDay, dayCount);
  const { seconds, listeningSeconds } = sumTotals(days);
  const longestDay = days.reduce((longest, day) => (day.seconds > longest.seconds ? day : longest));
  const goal = formatDuration(goalMinutes * 60);
  const goalDayCount = days.filter((day) => isGoalReached(day, goalMinutes)).length;
  const summary = isReadingDay(longestDay)
    ? t('habits.chart.summary', {
        dayCount,
        goalDayCount,
        total: formatDuration(seconds),
        longestDay: formatLongDay(longestDay.epochDay),
        longestTime: formatDuration(longestDay.seconds),
      })
    : t('habits.chart.empty', { dayCount });
  const axisLabels = isWeek
    ? days.map(({ epochDay }) => formatWeekday(epochDay))
    : days
        .filter((_, index) => index % DAYS_PER_LABEL === Math.floor(DAYS_PER_LABEL / 2))
        .map(({ epochDay }) => formatMonthDay(epochDay));

  return (
    <StatsCard
      title={t('habits.chart.title')}
      accessory={
        <View className="max-w-[50%] flex-row items-center gap-1.5">
          <View className="h-0.5 w-1.5 bg-success" />
          <View className="-ml-0.5 h-0.5 w-1.5 bg-success" />
          <Text variant="label" color="success" className="shrink">
            {t('habits.chart.goal', { goal })}
          </Text>
        </View>
      }
    >
      <SegmentedControl
        label={t('habits.chart.period')}
        options={DAY_COUNTS.map((count) => ({ value: count, label: t('habits.dayCount', { count }) }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <View accessible role="img" aria-label={summary} className="gap-1.5">
        {isWeek && <LabelRow color="secondary" labels={days.map((day) => formatNumber(getMinutes(day)))} />}
        <BarChart days={days} goalMinutes={goalMinutes} cornerRadius={isWeek ? 8 : 3} />
        <LabelRow color="tertiary" labels={axisLabels} />
      </View>
      <MetricRow
        metrics={[
          {
            label: t('habits.reading'),
            value: formatDuration(seconds - listeningSeconds),
            color: colors.primary,
          },
          {
            label: t('habits.listening'),
            value: formatDuration(listeningSeconds),
            color: listeningColors[name],
          },
          { label: t('habits.chart.average'), value: formatDuration(seconds / dayCount) },
        ]}
      />
      <Text aria-hidden variant="caption" color="secondary">
        {summary}
      </Text>
    </StatsCard>
  );
}
