import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, Notifications } from '@/services/device/notifications';

/** iOS converts a date to an interval in whole seconds, and rejects an interval that is not positive. */
const MIN_DELAY_MS = 2000;

/** On Android 13 and later, only `status` reflects the app-wide switch. `granted` does not. */
function convertPermission({ status, canAskAgain }: NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const notifications: Notifications = {
  getPermission: async () => convertPermission(await getPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestPermissionsAsync()),
  openSystemSettings: () => Linking.openSettings(),
  async configureChannel(id, name) {
    if (Platform.OS !== 'android') return;
    await setNotificationChannelAsync(id, { name, importance: AndroidImportance.DEFAULT });
  },
  async replaceSchedule(schedule) {
    await cancelAllScheduledNotificationsAsync();
    for (const { id, channelId, title, body, triggerAt } of schedule) {
      if (triggerAt - Date.now() < MIN_DELAY_MS) continue;
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId },
      });
    }
  },
  dismissNotification: (id) => dismissNotificationAsync(id),
  addPressListener(listener) {
    function handleResponse(): void {
      clearLastNotificationResponse();
      listener();
    }
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    if (getLastNotificationResponse()) handleResponse();
    return () => subscription.remove();
  },
};
