import type { EpochDay } from './localDays';
import { isReadingDay, type RecordedDay } from './totals';

export interface Streak {
  readonly current: number;
  readonly best: number;
  readonly lastReadDate: EpochDay | null;
}

/** A flight that moves the clock forward this far has crossed the date line and skips most of a date. */
const DATE_LINE_OFFSET_MINUTES = 12 * 60;

export type ZonedDay = Pick<RecordedDay, 'epochDay' | 'utcOffsetMinutes'>;

function hasMissedDayBetween(earlierDay: ZonedDay, laterDay: ZonedDay): boolean {
  const hasSkippedDate = laterDay.utcOffsetMinutes - earlierDay.utcOffsetMinutes >= DATE_LINE_OFFSET_MINUTES;
  return laterDay.epochDay - earlierDay.epochDay > (hasSkippedDate ? 2 : 1);
}

/** `days` is sorted by `epochDay`. */
export function computeStreak(days: readonly RecordedDay[], today: ZonedDay): Streak {
  let lastDay: RecordedDay | null = null;
  let length = 0;
  let best = 0;
  for (const day of days) {
    // Travel can move the date back by one day. A later date was recorded by an incorrect clock.
    if (day.epochDay > today.epochDay + 1) break;
    if (!isReadingDay(day)) continue;
    length = lastDay && !hasMissedDayBetween(lastDay, day) ? length + 1 : 1;
    best = Math.max(best, length);
    lastDay = day;
  }
  const current = lastDay && !hasMissedDayBetween(lastDay, today) ? length : 0;
  return { current, best, lastReadDate: lastDay?.epochDay ?? null };
}
