import type { SessionLog } from './sessionLog';

/** In order of precedence: time during which both are active counts once, as listening. */
const ACTIVITY_KINDS = ['listening', 'reading'] as const;
type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/** How long an activity counts after its latest event: a spoken sentence, or an interaction with the page. */
const IDLE_TIMEOUTS_MS: Record<ActivityKind, number> = { listening: 3 * 60_000, reading: 5 * 60_000 };

function getMonotonicTime(): number {
  return Math.round(performance.now());
}

/** Measures with the monotonic clock, so that setting the device clock adds no time. It uses no timers. */
export class ActivityTimer {
  private readonly activities = new Map<ActivityKind, { bookId: string; expiresAt: number }>();
  private loggedUntil = 0;

  constructor(private readonly sessionLog: SessionLog) {}

  /** Starts the activity, or restarts its idle timeout. */
  renewActivity(kind: ActivityKind, bookId: string): void {
    const now = getMonotonicTime();
    const activity = this.activities.get(kind);
    // Scrolling renews several times a second, so a running activity is extended without time zone lookups.
    const isRunning = activity?.bookId === bookId && activity.expiresAt >= now;
    if (!isRunning) this.logElapsedTime();
    this.activities.set(kind, { bookId, expiresAt: now + IDLE_TIMEOUTS_MS[kind] });
  }

  stopActivity(kind: ActivityKind): void {
    this.logElapsedTime();
    this.activities.delete(kind);
  }

  logElapsedTime(): void {
    const now = getMonotonicTime();
    const clockOffset = Date.now() - now;
    for (const kind of ACTIVITY_KINDS) {
      const activity = this.activities.get(kind);
      if (!activity) continue;
      const end = Math.min(now, activity.expiresAt);
      if (end <= this.loggedUntil) continue;
      const interval = { startedAt: this.loggedUntil + clockOffset, endedAt: end + clockOffset };
      this.sessionLog.addTime(activity.bookId, interval, kind === 'listening');
      this.loggedUntil = end;
    }
    this.loggedUntil = now;
  }
}
