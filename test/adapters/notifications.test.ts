import { Platform } from 'react-native';

import { localization } from '@/platform/localization';
import { notifications } from '@/platform/notifications';

import { notificationModules } from './support/habitModules';
import { localizationModule } from './support/systemModules';

const {
  ExpoNotificationChannelManager: channelManager,
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationsEmitter: emitter,
} = notificationModules;

const RESPONSE = { notification: { request: { identifier: 'streak-1', content: {} } } };

function createNotification(triggerAt) {
  return { id: 'streak-1', channelId: 'streak', title: 'Title', body: 'Body', triggerAt };
}

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: true, canAskAgain: false }, 'denied'],
])('getPermission converts %j to %s', async (nativeStatus, expectedPermission) => {
  permissions.getPermissionsAsync.mockResolvedValueOnce(nativeStatus);
  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('replaceSchedule schedules a date trigger on the channel', async () => {
  const triggerAt = Date.now() + 3_600_000;
  await notifications.replaceSchedule([createNotification(triggerAt)]);
  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'streak-1',
    { title: 'Title', body: 'Body', sound: true },
    expect.objectContaining({ type: 'date', timestamp: triggerAt, channelId: 'streak' }),
  );
});

test('replaceSchedule cancels the pending notifications', async () => {
  await notifications.replaceSchedule([]);
  expect(scheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('replaceSchedule skips a time that has passed', async () => {
  await notifications.replaceSchedule([createNotification(Date.now())]);
  expect(scheduler.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('configureChannel calls the native module on Android only', async () => {
  await notifications.configureChannel('streak', 'Streak alerts');
  expect(channelManager.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('the press listener receives presses until it is removed', () => {
  const listener = jest.fn();
  const removeListener = notifications.addPressListener(listener);
  emitter.emit('onDidReceiveNotificationResponse', RESPONSE);
  removeListener();
  emitter.emit('onDidReceiveNotificationResponse', RESPONSE);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the press listener consumes the press that launched the app', () => {
  emitter.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
  const listener = jest.fn();
  const removeListener = notifications.addPressListener(listener);
  removeListener();
  expect(listener).toHaveBeenCalledTimes(1);
  expect(emitter.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('getTimeZone returns the zone of the device calendar', () => {
  expect(localization.getTimeZone()).toBe('Europe/London');
});

test('getTimeZone returns a UTC offset when Intl rejects the zone', () => {
  localizationModule.getCalendars.mockReturnValueOnce([{ timeZone: 'Invalid/Zone' }]);
  expect(localization.getTimeZone()).toMatch(/^[+-]\d\d:\d\d$/);
});
