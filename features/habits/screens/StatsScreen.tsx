import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { HeaderAction, HeaderCard } from '@/components/HeaderCard';
import { Screen } from '@/components/Screen';
import { useSettings } from '@/services/settings';
import { showErrorToast } from '@/services/toasts';

import { BookTimeCard } from '../components/BookTimeCard';
import { CalendarCard } from '../components/CalendarCard';
import { FinishedBooksCard } from '../components/FinishedBooksCard';
import { GoalSheet } from '../components/GoalSheet';
import { StatsTiles } from '../components/StatsTiles';
import { StreakCard } from '../components/StreakCard';
import { TimeChartCard } from '../components/TimeChartCard';
import { useDayFormatters } from '../hooks/useDayFormatters';
import { loadReadingHistory, useHistoryStore, type ReadingHistory } from '../store';

const MIN_TWO_COLUMN_WIDTH = 720;

function StatsContent({ history, onGoalPress }: { history: ReadingHistory; onGoalPress(): void }) {
  const goalMinutes = useSettings(({ dailyMinutes }) => dailyMinutes);
  const { width, fontScale } = useWindowDimensions();
  const todayCards = (
    <>
      <StatsTiles history={history} goalMinutes={goalMinutes} onGoalPress={onGoalPress} />
      <StreakCard history={history} />
    </>
  );
  const chartCards = (
    <>
      <TimeChartCard history={history} goalMinutes={goalMinutes} />
      <CalendarCard history={history} goalMinutes={goalMinutes} />
    </>
  );
  const bookCards = (
    <>
      <FinishedBooksCard />
      <BookTimeCard />
    </>
  );
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  return (
    <ScrollView contentContainerClassName="w-full max-w-5xl flex-row gap-2.5 self-center p-2.5">
      <View className="flex-1 gap-2.5">
        {todayCards}
        {!hasTwoColumns && chartCards}
        {bookCards}
      </View>
      {hasTwoColumns && <View className="flex-1 gap-2.5">{chartCards}</View>}
    </ScrollView>
  );
}

function StatsPlaceholder({ hasLoadFailed }: { hasLoadFailed: boolean }) {
  const { t } = useTranslation();
  if (hasLoadFailed) {
    return (
      <EmptyState
        illustration="alert-circle-outline"
        title={t('app.errorTitle')}
        message={t('habits.loadFailed')}
      >
        <Button label={t('common.retry')} onPress={() => loadReadingHistory().catch(showErrorToast)} />
      </EmptyState>
    );
  }
  return (
    <View className="gap-2.5 p-2.5">
      <View className="h-72 rounded-group bg-surface-variant" />
      <View className="h-40 rounded-group bg-surface-variant" />
    </View>
  );
}

export function StatsScreen() {
  const { t } = useTranslation();
  const { formatLongDay } = useDayFormatters();
  const { history, hasLoadFailed } = useHistoryStore();
  const [isGoalSheetOpen, setIsGoalSheetOpen] = useState(false);
  const openGoalSheet = () => setIsGoalSheetOpen(true);
  return (
    <Screen>
      <HeaderCard
        title={t('habits.tab')}
        subtitle={history ? formatLongDay(history.today.epochDay) : undefined}
        actions={
          <HeaderAction icon="flag-outline" label={t('habits.goal.set')} onPress={openGoalSheet} showsLabel />
        }
      />
      {history ? (
        <StatsContent history={history} onGoalPress={openGoalSheet} />
      ) : (
        <StatsPlaceholder hasLoadFailed={hasLoadFailed} />
      )}
      {isGoalSheetOpen && <GoalSheet onClose={() => setIsGoalSheetOpen(false)} />}
    </Screen>
  );
}
