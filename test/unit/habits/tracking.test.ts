import { afterEach, describe, expect, test, vi } from 'vitest';

import { getPageCount } from '@/books/manifest';
import { queryBookTotals } from '@/features/habits/services/queries';
import { getHistory, loadReadingHistory } from '@/features/habits/store';
import { getDatabase } from '@/services/database';
import { emitSentenceEvent, useReadAloud } from '@/services/reading/readAloud';
import { useIsReaderFocused } from '@/services/reading/readerFocus';

import {
  advanceSeconds,
  closeReader,
  fixture,
  openReader,
  readMinutes,
  readSession,
  setClock,
  setForeground,
  setUpTracking,
  showPage,
} from './support';

setUpTracking();

describe('time', () => {
  test('a book left open overnight counts five idle minutes', async () => {
    openReader();
    await advanceSeconds(20 * 3600);
    expect((await closeReader()).allTimeTotals.seconds).toBe(300);
  });

  test('a page turn resumes counting after the idle timeout', async () => {
    openReader();
    await advanceSeconds(3600);
    showPage(1);
    await advanceSeconds(40);
    expect((await closeReader()).today.seconds).toBe(340);
  });

  test('the stored session lags by less than 30 seconds while the book is open', async () => {
    openReader();
    await readMinutes(30);
    await advanceSeconds(29);
    expect((await queryBookTotals(fixture.book.id)).seconds).toBeGreaterThanOrEqual(30 * 60);
  });

  test.each([
    ['in the background', setForeground],
    ['below a pushed screen', useIsReaderFocused.setState],
  ])('time %s is not counted', async (_name, setVisible) => {
    openReader();
    await advanceSeconds(20);
    setVisible(false);
    await advanceSeconds(100);
    setVisible(true);
    await advanceSeconds(5);
    expect((await closeReader()).today.seconds).toBe(25);
  });

  test.each(['2026-06-10T15:00Z', '2026-06-10T09:00Z'])(
    'setting the clock to %s adds no time',
    async (time) => {
      openReader();
      await advanceSeconds(20);
      setClock(time);
      await advanceSeconds(20);
      expect((await closeReader()).today.seconds).toBe(40);
    },
  );

  test('time over local midnight is split between two days', async () => {
    const { days } = await readSession(5, '2026-06-10T23:57:50+01:00', 'Africa/Lagos');
    expect(days.map(({ seconds }) => seconds)).toEqual([130, 170]);
  });

  test('the next save stores the time of a failed save once', async () => {
    vi.spyOn(console, 'warn').mockReturnValue();
    vi.spyOn(getDatabase(), 'runTransaction').mockRejectedValueOnce(new Error('database or disk is full'));
    expect((await readSession(1)).today.seconds).toBe(60);
  });
});

describe('listening', () => {
  /** Speaks sentences of ten seconds each. */
  async function speakSentences(sentenceCount) {
    useReadAloud.setState({ bookId: fixture.book.id, isPlaying: true });
    for (let index = 0; index < sentenceCount; index++) {
      emitSentenceEvent({ bookId: fixture.book.id });
      await advanceSeconds(10);
    }
  }

  const pauseSpeech = () => useReadAloud.setState({ isPlaying: false });
  afterEach(pauseSpeech);

  test('background listening is saved without a timer', async () => {
    setForeground(false);
    await speakSentences(12);
    expect(vi.getTimerCount()).toBe(0);
    expect(await queryBookTotals(fixture.book.id)).toMatchObject({ seconds: 110, listeningSeconds: 110 });
  });

  test('listening with the book in front counts once', async () => {
    openReader();
    await advanceSeconds(20);
    await speakSentences(6);
    pauseSpeech();
    await advanceSeconds(20);
    expect((await closeReader()).today).toMatchObject({ seconds: 100, listeningSeconds: 60 });
  });

  test('a stalled player stops counting after three minutes', async () => {
    await speakSentences(1);
    await advanceSeconds(3600);
    expect((await closeReader()).today.listeningSeconds).toBe(180);
  });
});

describe('pages', () => {
  async function countPages(pageIndexes, secondsPerMove, cause) {
    openReader();
    for (const pageIndex of pageIndexes) {
      await advanceSeconds(secondsPerMove);
      showPage(pageIndex, cause);
    }
    return (await closeReader()).today.pagesRead;
  }

  test.each([1, 4, 200])('the same text counts three pages at %i moves per page', async (movesPerPage) => {
    const pageIndexes = Array.from(
      { length: 3 * movesPerPage },
      (_, index) => (index + 1) / movesPerPage + 0.01,
    );
    expect(await countPages(pageIndexes, 50 / movesPerPage)).toBe(3);
  });

  test('rapid turns count no pages', async () => {
    expect(await countPages([1.1, 2.1, 3.1, 4.1, 5.1, 6.1, 7.1], 2)).toBe(0);
  });

  test('jumps count no pages', async () => {
    expect(await countPages([1.1, 9.1], 60, 'jump')).toBe(0);
  });

  test('a fast scroll counts only the page that was visible', async () => {
    expect(await countPages([6.1], 120)).toBe(1);
  });

  test('turning back and forward counts a page once', async () => {
    expect(await countPages([1.1, 0, 1.1], 60)).toBe(1);
  });

  test('the last page counts when the book is closed', async () => {
    openReader();
    showPage(getPageCount(fixture.manifest) - 1, 'jump', true);
    await advanceSeconds(15);
    expect((await closeReader()).today.pagesRead).toBe(1);
  });
});

describe('streak', () => {
  test.each([
    [59, 0],
    [60, 1],
  ])('%i seconds of reading give a streak of %i', async (seconds, expectedLength) => {
    openReader();
    await advanceSeconds(seconds);
    expect((await closeReader()).streak.current).toBe(expectedLength);
  });

  test.each([
    ['2026-06-11T23:59Z', 1],
    ['2026-06-12T00:00Z', 0],
  ])('after reading on June 10, the streak at %s is %i', async (time, expectedLength) => {
    await readSession(1);
    setClock(time);
    expect(getHistory().streak).toMatchObject({ current: expectedLength, best: 1 });
  });

  test.each([
    ['a clock change', '2026-10-24T00:05+01:00', 'Europe/London', '2026-10-25T23:50Z', 'Europe/London'],
    [
      'a flight west',
      '2026-06-10T08:00+01:00',
      'Europe/London',
      '2026-06-11T22:00-07:00',
      'America/Los_Angeles',
    ],
    [
      'a date skipped in flight',
      '2026-06-10T21:00-07:00',
      'America/Los_Angeles',
      '2026-06-12T08:00+10:00',
      'Australia/Sydney',
    ],
    [
      'a flight into the previous date',
      '2026-06-11T00:30+12:00',
      'Pacific/Auckland',
      '2026-06-10T13:00-10:00',
      'Pacific/Honolulu',
    ],
  ])('the streak continues across %s', async (_name, firstTime, firstZone, secondTime, secondZone) => {
    await readSession(2, firstTime, firstZone);
    expect((await readSession(2, secondTime, secondZone)).streak.current).toBe(2);
  });
});

describe('daily totals', () => {
  test('deleting a book deletes its sessions and keeps the streak', async () => {
    await readSession(2);
    await getDatabase().runStatement('DELETE FROM books');
    await loadReadingHistory();
    expect(await queryBookTotals(fixture.book.id)).toBeUndefined();
    expect(getHistory()).toMatchObject({ today: { seconds: 120 }, streak: { current: 1 } });
  });

  test('the row of another installation is summed and never modified', async () => {
    await readSession(2);
    await getDatabase().runStatement("UPDATE readingDays SET installationId = 'other'");
    expect((await readSession(1)).today.seconds).toBe(180);
    expect(
      await getDatabase().queryRows("SELECT seconds FROM readingDays WHERE installationId = 'other'"),
    ).toEqual([{ seconds: 120 }]);
  });
});
