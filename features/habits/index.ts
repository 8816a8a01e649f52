import { getAdapter } from '@/services/device';
import type { FeatureDescriptor } from '@/services/features';

import { BookTimeSection } from './components/BookTimeSection';
import { DateWatcher } from './components/DateWatcher';
import { StreakTile, TodayGoalTile } from './components/LibraryTiles';
import { RemindersGroup } from './components/RemindersGroup';
import { StatsScreen } from './screens/StatsScreen';
import { synchronizeActivityIcon } from './services/activityIcon';
import { historyRecordTypes } from './services/backupRecords';
import { isAppBusy } from './services/busyState';
import { continueReading } from './services/continueReading';
import { watchDailyGoal } from './services/goal';
import { synchronizeReminders } from './services/reminders';
import { trackListening, trackReading } from './services/tracking';
import { loadReadingHistory } from './store';

export const habitsFeature: FeatureDescriptor = {
  tabs: [
    {
      name: 'Stats',
      labelKey: 'habits.tab',
      icon: 'stats-chart-outline',
      activeIcon: 'stats-chart',
      Screen: StatsScreen,
    },
  ],
  rootLayers: [DateWatcher],
  libraryTiles: [StreakTile, TodayGoalTile],
  bookDetailsSections: [BookTimeSection],
  settingsGroups: [{ order: 50, Group: RemindersGroup }],
  backupRecordTypes: historyRecordTypes,
  startupTasks: [
    loadReadingHistory,
    trackReading,
    trackListening,
    watchDailyGoal,
    synchronizeReminders,
    () => synchronizeActivityIcon(isAppBusy),
    () => void getAdapter('notifications').addPressListener(continueReading),
  ],
};
