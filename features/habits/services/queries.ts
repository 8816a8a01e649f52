import { getDatabase } from '@/services/database';

import type { EpochDay, TimeInterval } from './localDays';
import type { ReadingTotals, RecordedDay } from './totals';

interface ReadingSession extends ReadingTotals, TimeInterval {
  id: string;
  bookId: string;
}

export interface BookTotals extends ReadingTotals {
  bookId: string;
}

const TOTALS_COLUMNS =
  'sum(seconds) AS seconds, sum(listeningSeconds) AS listeningSeconds, sum(pagesRead) AS pagesRead';

/** Returns the days from `firstDay` on, in ascending order, each summed over all installations. */
export function queryDays(firstDay: EpochDay): Promise<RecordedDay[]> {
  return getDatabase().queryRows(
    `SELECT epochDay, max(utcOffsetMinutes) AS utcOffsetMinutes, ${TOTALS_COLUMNS}
     FROM readingDays WHERE epochDay >= ? GROUP BY epochDay ORDER BY epochDay`,
    [firstDay],
  );
}

/** Returns the books that were read for at least one minute, longest first. */
export function queryTotalsByBook(): Promise<BookTotals[]> {
  return getDatabase().queryRows(
    `SELECT bookId, ${TOTALS_COLUMNS} FROM readingSessions
     GROUP BY bookId HAVING sum(seconds) >= 60 ORDER BY sum(seconds) DESC`,
  );
}

export async function queryBookTotals(bookId: string): Promise<ReadingTotals | undefined> {
  const [totals] = await getDatabase().queryRows<ReadingTotals>(
    `SELECT ${TOTALS_COLUMNS} FROM readingSessions WHERE bookId = ? GROUP BY bookId`,
    [bookId],
  );
  return totals;
}

/** Stores `session`, unless its book was deleted, and adds `dayIncrement` to the daily totals atomically. */
export function writeSession(session: ReadingSession, dayIncrement: RecordedDay): Promise<void> {
  const listCounters = (totals: ReadingTotals) => [totals.seconds, totals.listeningSeconds, totals.pagesRead];
  return getDatabase().runTransaction(async (transaction) => {
    await transaction.runStatement(
      `INSERT OR REPLACE INTO readingSessions (id, startedAt, endedAt, seconds, listeningSeconds, pagesRead, bookId)
       SELECT ?, ?, ?, ?, ?, ?, id FROM books WHERE id = ?`,
      [session.id, session.startedAt, session.endedAt, ...listCounters(session), session.bookId],
    );
    await transaction.runStatement(
      `INSERT INTO readingDays (installationId, epochDay, utcOffsetMinutes, seconds, listeningSeconds, pagesRead)
       VALUES ((SELECT id FROM installation), ?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET
         utcOffsetMinutes = excluded.utcOffsetMinutes,
         seconds = seconds + excluded.seconds,
         listeningSeconds = listeningSeconds + excluded.listeningSeconds,
         pagesRead = pagesRead + excluded.pagesRead`,
      [dayIncrement.epochDay, dayIncrement.utcOffsetMinutes, ...listCounters(dayIncrement)],
    );
  });
}
