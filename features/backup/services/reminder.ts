import { getDatabase } from '@/services/database';
import { getItemAt } from '@/utils/arrays';

const REMINDER_CHANGE_COUNT = 20;

/** True when at least `REMINDER_CHANGE_COUNT` books and annotations changed after `lastBackupAt`. */
export async function isBackupDue(lastBackupAt: number | null): Promise<boolean> {
  const timestamp = lastBackupAt ?? 0;
  const rows = await getDatabase().queryRows<{ changeCount: number }>(
    'SELECT (SELECT count(*) FROM books WHERE updatedAt > ?) + (SELECT count(*) FROM annotations WHERE updatedAt > ?) AS changeCount',
    [timestamp, timestamp],
  );
  return getItemAt(rows, 0).changeCount >= REMINDER_CHANGE_COUNT;
}
