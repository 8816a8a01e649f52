import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { getAdapter } from '@/services/device';

import { getEpochDay, getUtcOffsetMinutes, type EpochDay } from './services/localDays';
import { queryDays } from './services/queries';
import { computeStreak, type Streak, type ZonedDay } from './services/streak';
import { getDayTotals, sumTotals, type ReadingTotals, type RecordedDay } from './services/totals';

export interface ReadingHistory {
  /** Every day with a record, in ascending order. */
  readonly days: readonly RecordedDay[];
  /** Its `utcOffsetMinutes` is the current offset of the device. */
  readonly today: RecordedDay;
  readonly streak: Streak;
  readonly allTimeTotals: ReadingTotals;
}

/** An in-memory copy of the daily totals. `history` is null until the first load succeeds. */
export const useHistoryStore = create<{ history: ReadingHistory | null; hasLoadFailed: boolean }>(() => ({
  history: null,
  hasLoadFailed: false,
}));

export function getHistory(): ReadingHistory | null {
  return useHistoryStore.getState().history;
}

function getCurrentDay(): ZonedDay {
  const now = Date.now();
  const timeZone = getAdapter('localization').getTimeZone();
  return { epochDay: getEpochDay(now, timeZone), utcOffsetMinutes: getUtcOffsetMinutes(now, timeZone) };
}

function publishDays(days: readonly RecordedDay[]): void {
  const currentDay = getCurrentDay();
  const today = { ...getDayTotals(days, currentDay.epochDay), ...currentDay };
  const history = { days, today, streak: computeStreak(days, today), allTimeTotals: sumTotals(days) };
  useHistoryStore.setState({ history, hasLoadFailed: false });
}

/** Call this again after writing to the `readingDays` table, as a restore does. */
export async function loadReadingHistory(): Promise<void> {
  try {
    publishDays(await queryDays(0));
  } catch (error) {
    useHistoryStore.setState({ hasLoadFailed: true });
    throw error;
  }
}

export async function reloadDaysFrom(firstDay: EpochDay): Promise<void> {
  const changedDays = await queryDays(firstDay);
  const history = getHistory();
  if (history) publishDays(history.days.filter(({ epochDay }) => epochDay < firstDay).concat(changedDays));
}

/** Updates the history when the date or the UTC offset has changed. */
export function refreshToday(): void {
  const history = getHistory();
  if (!history) return;
  const { epochDay, utcOffsetMinutes } = history.today;
  if (!shallow({ epochDay, utcOffsetMinutes }, getCurrentDay())) publishDays(history.days);
}
