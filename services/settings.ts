import * as z from 'zod';
import { create } from 'zustand';

import { PROVIDER_IDS } from '@/constants/aiProviders';
import { UI_LANGUAGES } from '@/constants/languages';
import { SPEECH_SPEED_RANGE } from '@/constants/speech';
import { getDatabase } from '@/services/database';

export const DAILY_MINUTES_RANGE = { minimum: 5, maximum: 600, step: 5 };

const timeOfDaySchema = z.iso.time({ precision: -1 });

/** Each field falls back to its default when the stored value is missing or invalid. */
export const appSettingsSchema = z.object({
  /** Model IDs by provider ID. */
  aiModels: z.record(z.string(), z.string()).catch({}),
  aiProvider: z.enum(PROVIDER_IDS).catch('default'),
  analyticsEnabled: z.boolean().catch(true),
  /** By language code, or by `bookId:languageCode` for a voice of another language. */
  preferredVoiceIds: z.record(z.string(), z.string()).catch({}),
  speechSpeed: z.number().min(SPEECH_SPEED_RANGE.minimum).max(SPEECH_SPEED_RANGE.maximum).catch(1),
  activityIcon: z.boolean().catch(false),
  dailyMinutes: z.int().min(DAILY_MINUTES_RANGE.minimum).max(DAILY_MINUTES_RANGE.maximum).catch(15),
  /** HH:mm. Null turns the daily reminder off. */
  reminderTime: timeOfDaySchema.nullable().catch(null),
  /** The value that `reminderTime` gets when the reminder is turned on. */
  lastReminderTime: timeOfDaySchema.catch('19:00'),
  /** Set only after the cloud drive has confirmed a save. */
  lastCloudBackupAt: z.int().nullable().catch(null),
  streakAlerts: z.boolean().catch(false),
  /** The target language that was selected last. */
  translationLanguage: z.string().nullable().catch(null),
  /** Null follows the device language. */
  uiLanguage: z.enum(UI_LANGUAGES).nullable().catch(null),
  /** Null follows the device color scheme. */
  uiTheme: z.enum(['light', 'dark', 'amoled']).nullable().catch(null),
  volumeKeysPaging: z.boolean().catch(false),
});

export type AppSettings = z.infer<typeof appSettingsSchema>;

export const useSettings = create<AppSettings>(() => appSettingsSchema.parse({}));

export async function loadSettings(): Promise<void> {
  const rows = await getDatabase().queryRows<{ name: string; value: string }>(
    'SELECT name, value FROM settings',
  );
  const storedValues = Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
  useSettings.setState(appSettingsSchema.parse(storedValues));
}

export async function saveSetting<Name extends keyof AppSettings>(
  name: Name,
  value: AppSettings[Name],
): Promise<void> {
  await getDatabase().runStatement(
    'INSERT OR REPLACE INTO settings (name, value, updatedAt) VALUES (?, ?, ?)',
    [name, JSON.stringify(value), Date.now()],
  );
  useSettings.setState({ [name]: value });
}
