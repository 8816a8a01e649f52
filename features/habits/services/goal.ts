import { trackEvent } from '@/services/analytics';
import { getAdapter } from '@/services/device';
import { i18n } from '@/services/i18n';
import { useSettings } from '@/services/settings';
import { showToast } from '@/services/toasts';

import { useHistoryStore } from '../store';
import { isGoalReached } from './totals';

/** Gives feedback at the moment when today's reading reaches the goal. */
export function watchDailyGoal(): void {
  useHistoryStore.subscribe(({ history }, { history: previousHistory }) => {
    if (!history || history.today.epochDay !== previousHistory?.today.epochDay) return;
    const { dailyMinutes } = useSettings.getState();
    if (isGoalReached(previousHistory.today, dailyMinutes) || !isGoalReached(history.today, dailyMinutes))
      return;
    trackEvent('goal_reached');
    if (!getAdapter('lifecycle').isForeground()) return;
    getAdapter('haptics').playEffect('success');
    showToast({ message: i18n.t('habits.goal.reachedToday') });
  });
}
