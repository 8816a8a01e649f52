import type { NotificationPermission, Notifications } from '@/services/device/notifications';

function getPermission(): NotificationPermission {
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Shows web notifications, for as long as the tab stays open. */
export function createNotifications(): Notifications {
  const pressEvents = new EventTarget();
  const deliveredById = new Map<string, Notification>();
  let timeoutIds: number[] = [];
  return {
    getPermission: async () => getPermission(),
    requestPermission: () => Notification.requestPermission().then(getPermission),
    // A page cannot open the settings of the browser.
    openSystemSettings: async () => alert('Allow notifications in the site settings of this browser.'),
    configureChannel: async () => undefined,
    async replaceSchedule(schedule) {
      timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
      timeoutIds = schedule.map(({ id, title, body, triggerAt }) =>
        window.setTimeout(() => {
          const notification = new Notification(title, { body, tag: id });
          notification.onclick = () => pressEvents.dispatchEvent(new Event('press'));
          deliveredById.set(id, notification);
        }, triggerAt - Date.now()),
      );
    },
    dismissNotification: async (id) => deliveredById.get(id)?.close(),
    addPressListener(listener) {
      pressEvents.addEventListener('press', listener);
      return () => pressEvents.removeEventListener('press', listener);
    },
  };
}
