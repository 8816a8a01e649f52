/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationChannelId = 'reminder' | 'streak';

export interface LocalNotification {
  id: string;
  channelId: NotificationChannelId;
  title: string;
  body: string;
  /** Unix milliseconds. */
  triggerAt: number;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Creates or renames a category that Android lists in the system settings. */
  configureChannel(id: NotificationChannelId, name: string): Promise<void>;
  /** Cancels every pending notification and schedules those of `schedule` that are in the future. */
  replaceSchedule(schedule: readonly LocalNotification[]): Promise<void>;
  /** Removes a delivered notification. Has no effect for any other `id`. */
  dismissNotification(id: string): Promise<void>;
  /** Also reports the press that launched the app. Returns a function that removes `listener`. */
  addPressListener(listener: () => void): () => void;
}
