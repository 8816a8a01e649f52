import { millisecondsInDay, monthsInYear } from 'date-fns/constants';

import { getUtcDate, type EpochDay } from './localDays';
import { getMinutes, isReadingDay, listDayTotals, type DayTotals } from './totals';

export interface CalendarMonth {
  firstDay: EpochDay;
  days: DayTotals[];
}

/** Returns the twelve months that end `yearOffset` years before the month of `today`. */
export function listCalendarMonths(
  days: readonly DayTotals[],
  today: EpochDay,
  yearOffset: number,
): CalendarMonth[] {
  const date = getUtcDate(today);
  const getFirstDay = (index: number) =>
    Date.UTC(date.getUTCFullYear() - yearOffset - 1, date.getUTCMonth() + 1 + index) / millisecondsInDay;
  return Array.from({ length: monthsInYear }, (_, index) => {
    const firstDay = getFirstDay(index);
    const nextFirstDay = getFirstDay(index + 1);
    return { firstDay, days: listDayTotals(days, nextFirstDay - 1, nextFirstDay - firstDay) };
  });
}

/** Returns 0 without reading, 1 below half of the goal, 2 below the goal, and 3 from the goal on. */
export function getIntensityLevel(day: DayTotals, goalMinutes: number): number {
  return isReadingDay(day) ? Math.min(1 + Math.floor((2 * getMinutes(day)) / goalMinutes), 3) : 0;
}
