import * as z from 'zod';

import { defineRecordType } from '@/services/backup/recordType';
import { loadReadingPrefs, readingPrefsSchema } from '@/services/reading/readingPrefs';
import { loadSettings, type AppSettings } from '@/services/settings';

/** These describe this installation. Every other setting is backed up. */
export const DEVICE_SETTING_NAMES: readonly string[] = ['lastCloudBackupAt'] satisfies (keyof AppSettings)[];

export const preferenceRecordTypes = [
  defineRecordType({
    name: 'settings',
    schema: z.object({
      name: z.string().refine((name) => !DEVICE_SETTING_NAMES.includes(name)),
      value: z.json(),
      updatedAt: z.int(),
    }),
    table: 'settings',
    keyFields: ['name'],
    rowFilter: `name NOT IN (${DEVICE_SETTING_NAMES.map((name) => `'${name}'`).join(', ')})`,
    convertRow: (row) => ({ ...row, value: JSON.parse(String(row.value)) }),
    convertRecord: (record) => ({ ...record, value: JSON.stringify(record.value) }),
    reloadStore: loadSettings,
  }),
  defineRecordType({
    name: 'readingPrefs',
    schema: readingPrefsSchema.extend({ bookId: z.uuid().nullable(), updatedAt: z.int() }),
    table: 'readingPrefs',
    keyFields: ['bookId'],
    reloadStore: loadReadingPrefs,
  }),
];
