import pLimit from 'p-limit';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { trackActiveWork } from '@/services/activeWork';
import { getAdapter } from '@/services/device';
import type { NotificationChannelId, NotificationPermission } from '@/services/device/notifications';
import { i18n } from '@/services/i18n';
import { saveSetting, useSettings } from '@/services/settings';
import { logError } from '@/utils/logging';

import { getHistory, useHistoryStore } from '../store';
import { createSchedule, getNotificationId } from './notificationSchedule';
import { isReadingDay } from './totals';

const CHANNEL_IDS: NotificationChannelId[] = ['reminder', 'streak'];

/** Null until the system has been asked. */
export const useNotificationPermission = create<{ permission: NotificationPermission | null }>(() => ({
  permission: null,
}));

const enqueueTask = pLimit(1);
let scheduledDependencies: unknown[] = [];

async function configureChannels(): Promise<void> {
  for (const id of CHANNEL_IDS) {
    await getAdapter('notifications').configureChannel(id, i18n.t(`habits.reminders.channels.${id}`));
  }
}

/** Replaces the pending notifications when a value that they depend on has changed. */
async function updateSchedule(): Promise<void> {
  const history = getHistory();
  const { permission } = useNotificationPermission.getState();
  if (!history || !permission) return;
  const { days, today, streak } = history;
  const { reminderTime, streakAlerts } = useSettings.getState();
  const timeZone = getAdapter('localization').getTimeZone();
  const hasReadToday = isReadingDay(today);
  const dependencies = [
    permission,
    reminderTime,
    streakAlerts,
    i18n.language,
    timeZone,
    today.epochDay,
    hasReadToday,
    streak.current,
  ];
  if (shallow(dependencies, scheduledDependencies)) return;

  const notifications = getAdapter('notifications');
  const schedule =
    permission === 'granted'
      ? createSchedule({ days, now: Date.now(), timeZone, reminderTime, streakAlerts })
      : [];
  scheduledDependencies = [];
  if (schedule.length > 0) await configureChannels();
  await notifications.replaceSchedule(schedule);
  scheduledDependencies = dependencies;
  if (!hasReadToday) return;
  for (const id of CHANNEL_IDS)
    await notifications.dismissNotification(getNotificationId(id, today.epochDay));
}

function enqueueScheduleUpdate(): void {
  enqueueTask(updateSchedule).catch((error: unknown) => logError('updateSchedule', error));
}

function refreshPermission(): void {
  getAdapter('notifications')
    .getPermission()
    .then(
      (permission) => useNotificationPermission.setState({ permission }),
      (error: unknown) => logError('getPermission', error),
    );
}

async function requestPermission(): Promise<void> {
  // Android 13 shows its prompt only after a channel exists.
  await configureChannels();
  const permission = await trackActiveWork(getAdapter('notifications').requestPermission());
  useNotificationPermission.setState({ permission });
}

/** The choice is saved even when permission is refused, so it applies as soon as permission is granted. */
export async function setDailyReminder(isEnabled: boolean): Promise<void> {
  if (isEnabled) await requestPermission();
  const { reminderTime, lastReminderTime } = useSettings.getState();
  const time = reminderTime ?? lastReminderTime;
  await saveSetting('lastReminderTime', time);
  await saveSetting('reminderTime', isEnabled ? time : null);
}

export async function setStreakAlerts(isEnabled: boolean): Promise<void> {
  if (isEnabled) await requestPermission();
  await saveSetting('streakAlerts', isEnabled);
}

export function synchronizeReminders(): void {
  useHistoryStore.subscribe(enqueueScheduleUpdate);
  useSettings.subscribe(enqueueScheduleUpdate);
  useNotificationPermission.subscribe(enqueueScheduleUpdate);
  i18n.on('languageChanged', enqueueScheduleUpdate);
  getAdapter('lifecycle').addListener((isForeground) => {
    if (isForeground) refreshPermission();
  });
  refreshPermission();
}
