import { setImmediate as waitForPendingTasks } from 'node:timers/promises';

import { beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import {
  setDailyReminder,
  setStreakAlerts,
  synchronizeReminders,
} from '@/features/habits/services/reminders';
import { installAdapters } from '@/services/device';
import { i18n } from '@/services/i18n';
import { saveSetting } from '@/services/settings';

import { readSession, setClock, setForeground, setUpTracking } from './support';

let permission;
let schedule;

async function getNextNotification() {
  await waitForPendingTasks();
  return schedule[0];
}

setUpTracking();

beforeAll(() => {
  installAdapters({
    notifications: {
      getPermission: async () => permission,
      requestPermission: async () => (permission = 'granted'),
      configureChannel: async () => undefined,
      dismissNotification: async () => undefined,
      replaceSchedule: async (newSchedule) => void (schedule = newSchedule),
    },
  });
  synchronizeReminders();
});

beforeEach(() => setStreakAlerts(true));

test("reading cancels today's alert and words tomorrow's for the streak", async () => {
  await readSession(1);
  expect(await getNextNotification()).toMatchObject({
    triggerAt: Date.parse('2026-06-11T21:00Z'),
    title: 'Keep your 1-day streak',
  });
});

test('a language change replaces the text of pending notifications', async () => {
  onTestFinished(() => i18n.changeLanguage('en'));
  await i18n.changeLanguage('es');
  expect((await getNextNotification()).title).toBe('Empieza una racha hoy');
});

test('a time zone change moves the alert to local 21:00', async () => {
  setClock('2026-06-10T12:00Z', 'America/New_York');
  expect((await getNextNotification()).triggerAt).toBe(Date.parse('2026-06-10T21:00-04:00'));
});

test('a revoked permission clears the schedule on return to the foreground', async () => {
  setForeground(false);
  permission = 'denied';
  setForeground(true);
  expect(await getNextNotification()).toBeUndefined();
});

test('the reminder keeps its time when it is turned off and on', async () => {
  await saveSetting('reminderTime', '13:30');
  await setDailyReminder(false);
  await setDailyReminder(true);
  expect((await getNextNotification()).triggerAt).toBe(Date.parse('2026-06-10T13:30Z'));
});
