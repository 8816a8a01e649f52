import pLimit from 'p-limit';

import { getAdapter } from '@/services/device';

import { reloadDaysFrom } from '../store';
import { getEpochDay, getUtcOffsetMinutes, splitByDay, type EpochDay, type TimeInterval } from './localDays';
import { writeSession } from './queries';
import { EMPTY_TOTALS, type ReadingTotals } from './totals';

/** A longer pause starts a new session. */
const MAX_SESSION_GAP_MS = 60_000;

/** Continuous reading of one book on one calendar day. */
interface OpenSession extends TimeInterval {
  id: string;
  bookId: string;
  epochDay: EpochDay;
  durationMs: number;
  listeningMs: number;
  pagesRead: number;
  savedTotals: ReadingTotals;
}

function getTimeZone(): string {
  return getAdapter('localization').getTimeZone();
}

async function saveSession(session: OpenSession): Promise<void> {
  const { epochDay, savedTotals } = session;
  const totals = {
    seconds: Math.round(session.durationMs / 1000),
    listeningSeconds: Math.round(session.listeningMs / 1000),
    pagesRead: session.pagesRead,
  };
  const increment = {
    seconds: totals.seconds - savedTotals.seconds,
    listeningSeconds: totals.listeningSeconds - savedTotals.listeningSeconds,
    pagesRead: totals.pagesRead - savedTotals.pagesRead,
  };
  if (increment.seconds === 0 && increment.pagesRead === 0) return;
  const utcOffsetMinutes = getUtcOffsetMinutes(session.endedAt, getTimeZone());
  await writeSession({ ...session, ...totals }, { epochDay, utcOffsetMinutes, ...increment });
  session.savedTotals = totals;
  await reloadDaysFrom(epochDay);
}

/** Groups time and pages into sessions, and keeps each in memory until it is saved. */
export class SessionLog {
  private sessions: OpenSession[] = [];
  private readonly enqueueTask = pLimit(1);

  addTime(bookId: string, interval: TimeInterval, isListening: boolean): void {
    for (const { startedAt, endedAt, epochDay } of splitByDay(interval, getTimeZone())) {
      const session = this.openSession(bookId, startedAt, epochDay);
      session.endedAt = endedAt;
      session.durationMs += endedAt - startedAt;
      if (isListening) session.listeningMs += endedAt - startedAt;
    }
  }

  addPages(bookId: string, pageCount: number): void {
    if (pageCount === 0) return;
    const now = Date.now();
    this.openSession(bookId, now, getEpochDay(now, getTimeZone())).pagesRead += pageCount;
  }

  /** After a failure, the next call saves what this one could not. */
  saveSessions(): Promise<void> {
    return this.enqueueTask(async () => {
      const sessions = [...this.sessions];
      for (const session of sessions) await saveSession(session);
      // The last session stays, because it may have grown during the save.
      this.sessions.splice(0, sessions.length - 1);
    });
  }

  private openSession(bookId: string, startedAt: number, epochDay: EpochDay): OpenSession {
    const lastSession = this.sessions.at(-1);
    const isContinuation =
      lastSession?.bookId === bookId &&
      lastSession.epochDay === epochDay &&
      Math.abs(startedAt - lastSession.endedAt) <= MAX_SESSION_GAP_MS;
    if (isContinuation) return lastSession;
    const session = {
      id: getAdapter('random').createUuid(),
      bookId,
      epochDay,
      startedAt,
      endedAt: startedAt,
      durationMs: 0,
      listeningMs: 0,
      pagesRead: 0,
      savedTotals: EMPTY_TOTALS,
    };
    this.sessions.push(session);
    return session;
  }
}
