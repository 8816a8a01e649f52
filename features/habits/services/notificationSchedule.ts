import type { LocalNotification, NotificationChannelId } from '@/services/device/notifications';
import { i18n } from '@/services/i18n';
import type { AppSettings } from '@/services/settings';

import { getEpochDay, getTimestamp, getUtcOffsetMinutes, type EpochDay } from './localDays';
import { computeStreak } from './streak';
import { getDayTotals, isReadingDay, type RecordedDay } from './totals';

export const STREAK_ALERT_TIME = '21:00';
const DAYS_AHEAD = 7;

interface ScheduleInput extends Pick<AppSettings, 'reminderTime' | 'streakAlerts'> {
  days: readonly RecordedDay[];
  now: number;
  timeZone: string;
}

export function getNotificationId(channelId: NotificationChannelId, epochDay: EpochDay): string {
  return `${channelId}-${epochDay}`;
}

function getAlertText(streakLength: number): Pick<LocalNotification, 'title' | 'body'> {
  return streakLength > 0
    ? {
        title: i18n.t('habits.status.atRisk.title', { count: streakLength }),
        body: i18n.t('habits.status.atRisk.message'),
      }
    : { title: i18n.t('habits.status.noStreak.title'), body: i18n.t('habits.status.noStreak.message') };
}

/**
 * No code runs when a notification is due, so the schedule assumes that nothing more is read.
 * It is replaced as soon as today becomes a reading day.
 */
export function createSchedule({
  days,
  now,
  timeZone,
  reminderTime,
  streakAlerts,
}: ScheduleInput): LocalNotification[] {
  const today = getEpochDay(now, timeZone);
  const utcOffsetMinutes = getUtcOffsetMinutes(now, timeZone);
  const isReminderRedundant = streakAlerts && reminderTime === STREAK_ALERT_TIME;
  const schedule: LocalNotification[] = [];

  for (let epochDay = today; epochDay <= today + DAYS_AHEAD; epochDay++) {
    if (isReadingDay(getDayTotals(days, epochDay))) continue;
    const createTrigger = (channelId: NotificationChannelId, time: string) => ({
      id: getNotificationId(channelId, epochDay),
      channelId,
      triggerAt: getTimestamp(epochDay, time, timeZone),
    });
    if (reminderTime !== null && !isReminderRedundant) {
      schedule.push({
        ...createTrigger('reminder', reminderTime),
        title: i18n.t('habits.reminders.notificationTitle'),
        body: i18n.t('habits.reminders.notificationBody'),
      });
    }
    if (streakAlerts) {
      const streak = computeStreak(days, { epochDay, utcOffsetMinutes });
      schedule.push({ ...createTrigger('streak', STREAK_ALERT_TIME), ...getAlertText(streak.current) });
    }
  }
  return schedule.filter(({ triggerAt }) => triggerAt > now);
}
