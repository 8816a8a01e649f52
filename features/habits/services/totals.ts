import { findFloorIndex, sumBy } from '@/utils/arrays';

import type { EpochDay } from './localDays';

export interface ReadingTotals {
  /** Includes `listeningSeconds`. */
  readonly seconds: number;
  readonly listeningSeconds: number;
  readonly pagesRead: number;
}

export interface DayTotals extends ReadingTotals {
  readonly epochDay: EpochDay;
}

export interface RecordedDay extends DayTotals {
  readonly utcOffsetMinutes: number;
}

export const EMPTY_TOTALS: ReadingTotals = { seconds: 0, listeningSeconds: 0, pagesRead: 0 };

const MIN_READING_DAY_SECONDS = 60;

export function isReadingDay({ seconds }: ReadingTotals): boolean {
  return seconds >= MIN_READING_DAY_SECONDS;
}

export function getMinutes({ seconds }: ReadingTotals): number {
  return Math.floor(seconds / 60);
}

export function isGoalReached(totals: ReadingTotals, goalMinutes: number): boolean {
  return getMinutes(totals) >= goalMinutes;
}

export function sumTotals(items: readonly ReadingTotals[]): ReadingTotals {
  return {
    seconds: sumBy(items, ({ seconds }) => seconds),
    listeningSeconds: sumBy(items, ({ listeningSeconds }) => listeningSeconds),
    pagesRead: sumBy(items, ({ pagesRead }) => pagesRead),
  };
}

/** `days` is sorted by `epochDay`. A day without a record has empty totals. */
export function getDayTotals(days: readonly DayTotals[], epochDay: EpochDay): DayTotals {
  const day = days[findFloorIndex(days, (candidate) => candidate.epochDay <= epochDay)];
  return day?.epochDay === epochDay ? day : { epochDay, ...EMPTY_TOTALS };
}

/** Returns the totals of the `dayCount` consecutive days that end on `lastDay`. */
export function listDayTotals(days: readonly DayTotals[], lastDay: EpochDay, dayCount: number): DayTotals[] {
  return Array.from({ length: dayCount }, (_, index) => getDayTotals(days, lastDay - dayCount + 1 + index));
}
