function createEventEmitter() {
  const listeners = new Set();
  return {
    addListener(eventName, callback) {
      const listener = { eventName, callback };
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit(eventName, payload) {
      for (const listener of listeners) if (listener.eventName === eventName) listener.callback(payload);
    },
  };
}

const createAsyncMock = (result) => jest.fn(async () => result);

export const notificationModules = {
  // A standalone build has no ExpoGo module. expo-notifications warns when it finds one.
  ExpoGo: null,
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: createAsyncMock(null) },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: createAsyncMock({ status: 'undetermined', canAskAgain: true }),
    requestPermissionsAsync: createAsyncMock({ status: 'granted', canAskAgain: true }),
  },
  ExpoNotificationPresenter: { dismissNotificationAsync: createAsyncMock() },
  ExpoNotificationScheduler: {
    cancelAllScheduledNotificationsAsync: createAsyncMock(),
    scheduleNotificationAsync: jest.fn(async (identifier) => identifier),
  },
  ExpoNotificationsEmitter: {
    ...createEventEmitter(),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  },
  ExpoNotificationsHandlerModule: createEventEmitter(),
  ExpoPushTokenManager: createEventEmitter(),
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: createAsyncMock(null) },
};

export const appIconModule = {
  supportsAlternateIcons: true,
  getAppIconName: jest.fn(() => null),
  setAlternateAppIcon: jest.fn(async (name) => name),
};

export const pickerModules = {
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: { open: createAsyncMock({ action: 'dismissedAction' }) },
};
