import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { openTab } from '@/services/navigation';
import { useSettings } from '@/services/settings';

import { getMinutes } from '../services/totals';
import { useHistoryStore } from '../store';
import { GoalRing } from './GoalRing';
import { ValueTile } from './ValueTile';

export function StreakTile() {
  const { t } = useTranslation();
  const streakLength = useHistoryStore(({ history }) => history?.streak.current);
  return (
    <ValueTile
      isCompact
      gradient="orange"
      icon={streakLength ? 'flame' : 'flame-outline'}
      label={t('habits.streak')}
      value={streakLength === undefined ? ' ' : t('habits.dayCount', { count: streakLength })}
      onPress={() => openTab('Stats')}
    />
  );
}

export function TodayGoalTile() {
  const { t } = useTranslation();
  const goalMinutes = useSettings(({ dailyMinutes }) => dailyMinutes);
  const minutes = useHistoryStore(({ history }) => (history ? getMinutes(history.today) : undefined));
  const fraction = (minutes ?? 0) / goalMinutes;
  return (
    <ValueTile
      isCompact
      gradient="violet"
      icon={
        <GoalRing fraction={fraction} size={32} strokeWidth={4}>
          {fraction >= 1 && <Icon name="checkmark" size={18} color="white" />}
        </GoalRing>
      }
      label={t('habits.goal.today')}
      value={minutes === undefined ? ' ' : t('habits.goal.progress', { minutes, goalMinutes })}
      onPress={() => openTab('Stats')}
    />
  );
}
