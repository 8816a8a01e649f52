import { getAdapter } from '@/services/device';
import { addSentenceListener, useReadAloud } from '@/services/reading/readAloud';
import { useIsReaderFocused } from '@/services/reading/readerFocus';
import { useSelection } from '@/services/reading/selection';
import { getSession, useReaderSession, type ReaderSession } from '@/services/reading/session';
import { showErrorToast } from '@/services/toasts';

import { ActivityTimer } from './activityTimer';
import { PageCounter } from './pageCounter';
import { SessionLog } from './sessionLog';

/** The most reading time that a kill can lose. */
const SAVE_INTERVAL_MS = 15_000;
const MIN_LISTENING_SAVE_INTERVAL_MS = 5000;

const sessionLog = new SessionLog();
const activityTimer = new ActivityTimer(sessionLog);
let pageCounter: PageCounter | null = null;
let saveInterval: ReturnType<typeof setInterval> | null = null;
let hasSaveFailed = false;

/** Saves the time and the pages so far. Consecutive failures show one message. */
export async function saveActivity(): Promise<void> {
  activityTimer.logElapsedTime();
  try {
    await sessionLog.saveSessions();
    hasSaveFailed = false;
  } catch (error) {
    if (!hasSaveFailed) showErrorToast(error);
    hasSaveFailed = true;
  }
}

/** While a book is in front, each call counts as an interaction. */
function updateReadingActivity(): void {
  const session = getSession();
  if (
    session?.status === 'ready' &&
    useIsReaderFocused.getState() &&
    getAdapter('lifecycle').isForeground()
  ) {
    activityTimer.renewActivity('reading', session.book.id);
    saveInterval ??= setInterval(saveActivity, SAVE_INTERVAL_MS);
  } else if (saveInterval !== null) {
    clearInterval(saveInterval);
    saveInterval = null;
    activityTimer.stopActivity('reading');
    void saveActivity();
  }
}

function countPages(session: ReaderSession | null, previousSession: ReaderSession | null): void {
  if (previousSession && previousSession.id !== session?.id) {
    sessionLog.addPages(previousSession.book.id, pageCounter?.countFinalPages() ?? 0);
    pageCounter = null;
  }
  if (!session?.manifest || !session.report || session.report === previousSession?.report) return;
  pageCounter ??= new PageCounter(session.manifest);
  sessionLog.addPages(session.book.id, pageCounter.countMove(session.report));
}

export function trackReading(): void {
  useReaderSession.subscribe(({ session }, previousState) => {
    countPages(session, previousState.session);
    const isFirstPaint = session?.hasPainted && !previousState.session?.hasPainted;
    if (!isFirstPaint) updateReadingActivity();
  });
  useIsReaderFocused.subscribe(updateReadingActivity);
  useSelection.subscribe(updateReadingActivity);
  getAdapter('lifecycle').addListener(updateReadingActivity);
}

/** Driven by sentence events, because timers stop in the background. */
export function trackListening(): void {
  let lastSaveTime = 0;
  addSentenceListener(({ bookId }) => {
    activityTimer.renewActivity('listening', bookId);
    if (performance.now() - lastSaveTime < MIN_LISTENING_SAVE_INTERVAL_MS) return;
    lastSaveTime = performance.now();
    void saveActivity();
  });
  useReadAloud.subscribe(({ bookId, isPlaying }) => {
    if (isPlaying && bookId !== null) activityTimer.renewActivity('listening', bookId);
    else activityTimer.stopActivity('listening');
    void saveActivity();
  });
}
