import { afterAll, afterEach, beforeAll, beforeEach, vi } from 'vitest';
import { createStore } from 'zustand';

import { getPagePosition } from '@/books/manifest';
import { saveActivity, trackListening, trackReading } from '@/features/habits/services/tracking';
import { getHistory, loadReadingHistory, refreshToday } from '@/features/habits/store';
import { loadManifest } from '@/services/content/preparedFiles';
import { installAdapters } from '@/services/device';
import { flushProgress } from '@/services/reading/progress';
import { useIsReaderFocused } from '@/services/reading/readerFocus';
import { endSession, getSession, reportLocation, useReaderSession } from '@/services/reading/session';

import { createEpub } from '../../support/books';
import { importBook, setUpTemporaryLibrary } from '../../support/library';

const foregroundState = createStore(() => true);
const lifecycle = { isForeground: foregroundState.getState, addListener: foregroundState.subscribe };
let currentTimeZone = 'UTC';
let nextSessionId = 0;

export const fixture = { book: null, manifest: null };

export const setForeground = foregroundState.setState;

/** Sets the wall clock without advancing the monotonic clock. */
export function setClock(isoTime, timeZone = currentTimeZone) {
  vi.setSystemTime(isoTime);
  currentTimeZone = timeZone;
  refreshToday();
}

/** Gives each test a library with one book, a running tracker and a controlled clock. */
export function setUpTracking() {
  setUpTemporaryLibrary();
  beforeAll(() => {
    vi.useFakeTimers({ toFake: ['Date', 'performance', 'setInterval', 'clearInterval'] });
    installAdapters({ lifecycle, localization: { getTimeZone: () => currentTimeZone } });
    trackReading();
    trackListening();
  });
  beforeEach(async () => {
    installAdapters({ lifecycle });
    setForeground(true);
    setClock('2026-06-10T12:00Z', 'UTC');
    fixture.book = await importBook(createEpub());
    fixture.manifest = await loadManifest(fixture.book);
    await loadReadingHistory();
  });
  afterEach(closeReader);
  afterAll(() => vi.useRealTimers());
}

export function showPage(pageIndex, cause = 'turn', isAtEnd = false) {
  const position = getPagePosition(fixture.manifest, pageIndex);
  const end = getPagePosition(fixture.manifest, pageIndex + 0.5);
  reportLocation(getSession().id, { position, visibleRange: { start: position, end }, isAtEnd, cause });
}

export function openReader() {
  useReaderSession.setState({
    session: { id: nextSessionId++, ...fixture, status: 'loading', report: null },
  });
  useIsReaderFocused.setState(true);
  showPage(0, 'restore');
}

/** Returns the history once everything is saved. */
export async function closeReader() {
  useIsReaderFocused.setState(false);
  endSession();
  await Promise.all([saveActivity(), flushProgress()]);
  return getHistory();
}

export function advanceSeconds(seconds) {
  return vi.advanceTimersByTimeAsync(seconds * 1000);
}

/** Turns a fifth of a page after each minute. */
export async function readMinutes(minuteCount) {
  for (let minute = 1; minute <= minuteCount; minute++) {
    await advanceSeconds(60);
    showPage(minute / 5);
  }
}

export async function readSession(minuteCount, isoTime, timeZone) {
  if (isoTime) setClock(isoTime, timeZone);
  openReader();
  await readMinutes(minuteCount);
  return closeReader();
}
