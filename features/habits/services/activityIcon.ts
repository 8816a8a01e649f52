import pLimit from 'p-limit';

import type { ActivityIconName } from '@/constants/appIcons';
import { getAdapter } from '@/services/device';
import { useReaderSession } from '@/services/reading/session';
import { useSettings } from '@/services/settings';
import { logError } from '@/utils/logging';

import { getHistory, useHistoryStore } from '../store';

const MIN_STREAK_ICON_DAYS = 3;

export function selectActivityIcon(streakLength: number): ActivityIconName {
  if (streakLength === 0) return 'Resting';
  return streakLength < MIN_STREAK_ICON_DAYS ? 'Reading' : 'Streak';
}

/** Keeps the app icon in line with the streak. A change is postponed while `isAppBusy` returns true. */
export function synchronizeActivityIcon(isAppBusy: () => boolean): void {
  const appIcon = getAdapter('appIcon');
  const lifecycle = getAdapter('lifecycle');
  const enqueueTask = pLimit(1);

  async function updateIcon(): Promise<void> {
    const history = getHistory();
    const appState = lifecycle.isForeground() ? 'foreground' : 'background';
    if (!history || appState !== appIcon.requiredAppState || isAppBusy()) return;
    const { activityIcon } = useSettings.getState();
    await appIcon.setIcon(activityIcon ? selectActivityIcon(history.streak.current) : 'Default');
  }

  function enqueueIconUpdate(): void {
    enqueueTask(updateIcon).catch((error: unknown) => logError('updateIcon', error));
  }

  useHistoryStore.subscribe(enqueueIconUpdate);
  useSettings.subscribe(enqueueIconUpdate);
  useReaderSession.subscribe(({ session }) => {
    if (!session) enqueueIconUpdate();
  });
  lifecycle.addListener(enqueueIconUpdate);
}
