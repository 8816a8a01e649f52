import { setImmediate as waitForPendingTasks } from 'node:timers/promises';

import { beforeAll, beforeEach, expect, test } from 'vitest';

import { synchronizeActivityIcon } from '@/features/habits/services/activityIcon';
import { installAdapters } from '@/services/device';
import { saveSetting } from '@/services/settings';

import { readSession, setForeground, setUpTracking } from './support';

let iconName;
let isBusy;

async function enterBackground() {
  setForeground(false);
  await waitForPendingTasks();
}

setUpTracking();

beforeAll(() => {
  installAdapters({
    appIcon: { requiredAppState: 'background', setIcon: async (name) => void (iconName = name) },
  });
  synchronizeActivityIcon(() => isBusy);
});

beforeEach(() => {
  iconName = null;
  isBusy = false;
});

test('the default settings select the default icon', async () => {
  await readSession(1);
  await enterBackground();
  expect(iconName).toBe('Default');
});

test.each([
  [0, 'Resting'],
  [1, 'Reading'],
  [3, 'Streak'],
])('a streak of %i selects the %s icon', async (dayCount, expectedName) => {
  await saveSetting('activityIcon', true);
  for (let index = 0; index < dayCount; index++) await readSession(1, `2026-06-1${index}T12:00Z`);
  await enterBackground();
  expect(iconName).toBe(expectedName);
});

test('the icon does not change outside the required app state', async () => {
  await saveSetting('activityIcon', true);
  await waitForPendingTasks();
  expect(iconName).toBeNull();
});

test('the icon does not change while the app is busy', async () => {
  await saveSetting('activityIcon', true);
  isBusy = true;
  await enterBackground();
  expect(iconName).toBeNull();
});
