import * as z from 'zod';
import { create } from 'zustand';

import { getDatabase, insertRow } from '@/services/database';

export const FONT_SIZE_RANGE = { minimum: 12, maximum: 32, step: 1 };
export const ZOOM_RANGE = { minimum: 50, maximum: 400, step: 10 };

export const readingPrefsSchema = z.object({
  layout: z.enum(['paged', 'vertical']).default('paged'),
  /** Null follows the interface theme. */
  theme: z.enum(['light', 'dark', 'amoled', 'sepia']).nullable().default(null),
  fontSize: z.int().min(FONT_SIZE_RANGE.minimum).max(FONT_SIZE_RANGE.maximum).default(17),
  zoom: z.int().min(ZOOM_RANGE.minimum).max(ZOOM_RANGE.maximum).default(100),
  autoScrollSpeed: z.int().min(1).max(10).default(4),
});

export type ReadingPrefs = z.infer<typeof readingPrefsSchema>;

export const useReadingPrefs = create<ReadingPrefs>(() => readingPrefsSchema.parse({}));

export async function loadReadingPrefs(): Promise<void> {
  const [row] = await getDatabase().queryRows('SELECT * FROM readingPrefs WHERE bookId IS NULL');
  useReadingPrefs.setState(readingPrefsSchema.parse(row ?? {}));
}

/** Updates the store first, so that the page changes without waiting for the database. */
export function saveReadingPrefs(changes: Partial<ReadingPrefs>): Promise<void> {
  useReadingPrefs.setState(changes);
  return getDatabase().runTransaction(async (transaction) => {
    await transaction.runStatement('DELETE FROM readingPrefs WHERE bookId IS NULL');
    await insertRow(transaction, 'readingPrefs', { ...useReadingPrefs.getState(), updatedAt: Date.now() });
  });
}
