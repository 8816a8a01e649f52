import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  getEpochDay,
  getTimestamp,
  getUtcOffsetMinutes,
  splitByDay,
} from '@/features/habits/services/localDays';
import { createSchedule } from '@/features/habits/services/notificationSchedule';
import { computeStreak } from '@/features/habits/services/streak';

const RUN_OPTIONS = { seed: 9, numRuns: 150 };
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Each zone with the date of a clock change, if it has any. Santiago and Havana skip midnight. */
const ZONE_DATES = [
  ['Europe/London', '2026-03-29'],
  ['America/New_York', '2026-11-01'],
  ['America/Los_Angeles', '2026-03-08'],
  ['America/Santiago', '2026-09-06'],
  ['America/Santiago', '2026-04-05'],
  ['America/Havana', '2026-03-08'],
  ['Australia/Lord_Howe', '2026-10-04'],
  ['Asia/Kathmandu', '2026-12-31'],
  ['Pacific/Kiritimati', '2028-02-29'],
  ['Africa/Lagos', '2026-06-15'],
];

/** Sessions in the six days before `now`. About one in six is read in another zone. */
const scenarioArbitrary = fc.constantFrom(...ZONE_DATES).chain(([timeZone, date]) =>
  fc.integer({ min: -4 * 1440, max: 4 * 1440 }).chain((minuteOffset) => {
    const now = Date.parse(date) + minuteOffset * MINUTE_MS;
    const session = fc.record({
      startedAt: fc
        .noBias(fc.integer({ min: 540, max: 6 * 4320 }))
        .map((stepCount) => now - stepCount * 20_000),
      seconds: fc.constantFrom(20, 40, 60, 600, 10_800),
      timeZone: fc.oneof(
        { weight: 5, arbitrary: fc.constant(timeZone) },
        { weight: 1, arbitrary: fc.constantFrom(...ZONE_DATES.map(([zone]) => zone)) },
      ),
    });
    return fc.array(session, { maxLength: 14, size: 'max' }).map((sessions) => ({ now, timeZone, sessions }));
  }),
);

function createDays(sessions) {
  const daysByEpochDay = new Map();
  for (const { startedAt, seconds, timeZone } of sessions) {
    for (const part of splitByDay({ startedAt, endedAt: startedAt + seconds * 1000 }, timeZone)) {
      daysByEpochDay.set(part.epochDay, {
        epochDay: part.epochDay,
        utcOffsetMinutes: getUtcOffsetMinutes(part.endedAt - 1, timeZone),
        seconds: (daysByEpochDay.get(part.epochDay)?.seconds ?? 0) + (part.endedAt - part.startedAt) / 1000,
      });
    }
  }
  return [...daysByEpochDay.values()].sort((first, second) => first.epochDay - second.epochDay);
}

// The reference uses only Intl and date strings, and walks the calendar backward one date at a time.
const clockFormats = new Map(
  ZONE_DATES.map(([timeZone]) => [
    timeZone,
    new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  ]),
);

function readClock(timestamp, timeZone) {
  const [date, time] = clockFormats.get(timeZone).format(timestamp).split(' ');
  const offsetMinutes = Math.ceil((Date.parse(`${date}T${time}Z`) - timestamp) / MINUTE_MS);
  return { date, time, offsetMinutes };
}

function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

function getReferenceDays(sessions) {
  const daysByDate = new Map();
  for (const { startedAt, seconds, timeZone } of sessions) {
    for (let elapsedSeconds = 0; elapsedSeconds < seconds; elapsedSeconds += 20) {
      const clock = readClock(startedAt + elapsedSeconds * 1000, timeZone);
      daysByDate.set(clock.date, { ...clock, seconds: (daysByDate.get(clock.date)?.seconds ?? 0) + 20 });
    }
  }
  return new Map([...daysByDate].filter(([, { seconds }]) => seconds >= 60));
}

function countDaysBefore(readingDays, day) {
  const previousDay = readingDays.get(addDays(day.date, -1));
  if (previousDay) return 1 + countDaysBefore(readingDays, previousDay);
  const dayBeforeFlight = readingDays.get(addDays(day.date, -2));
  const hasCrossedDateLine = dayBeforeFlight && day.offsetMinutes - dayBeforeFlight.offsetMinutes >= 720;
  return hasCrossedDateLine ? 1 + countDaysBefore(readingDays, dayBeforeFlight) : 0;
}

function getReferenceStreak(readingDays, today) {
  const tomorrow = addDays(today.date, 1);
  const latestDay = readingDays.get(tomorrow) ?? readingDays.get(today.date);
  const lengths = [...readingDays.values()]
    .filter(({ date }) => date <= tomorrow)
    .map((day) => 1 + countDaysBefore(readingDays, day));
  return {
    current: latestDay ? 1 + countDaysBefore(readingDays, latestDay) : countDaysBefore(readingDays, today),
    best: Math.max(0, ...lengths),
  };
}

/** Returns the instants of the coming week at which the clock shows `time` on a date without reading. */
function listReferenceTriggers({ now, timeZone }, readingDays, time) {
  const stepMs = 15 * MINUTE_MS;
  const lastDate = addDays(readClock(now, timeZone).date, 7);
  return Array.from(
    { length: (9 * DAY_MS) / stepMs },
    (_, index) => (Math.floor(now / stepMs) + 1 + index) * stepMs,
  )
    .map((triggerAt) => ({ triggerAt, ...readClock(triggerAt, timeZone) }))
    .filter((clock) => clock.time === time && clock.date <= lastDate && !readingDays.has(clock.date));
}

test('the streak matches the reference', () => {
  const property = fc.property(scenarioArbitrary, ({ now, timeZone, sessions }) => {
    const today = {
      epochDay: getEpochDay(now, timeZone),
      utcOffsetMinutes: getUtcOffsetMinutes(now, timeZone),
    };
    expect(computeStreak(createDays(sessions), today)).toMatchObject(
      getReferenceStreak(getReferenceDays(sessions), readClock(now, timeZone)),
    );
  });
  fc.assert(property, RUN_OPTIONS);
});

test('the times and titles of streak alerts match the reference', () => {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    const readingDays = getReferenceDays(scenario.sessions);
    const { offsetMinutes } = readClock(scenario.now, scenario.timeZone);
    const expectedAlerts = listReferenceTriggers(scenario, readingDays, '21:00').map(
      ({ triggerAt, date }) => {
        const { current } = getReferenceStreak(readingDays, { date, offsetMinutes });
        return { triggerAt, title: current > 0 ? `Keep your ${current}-day streak` : 'Start a streak today' };
      },
    );
    const days = createDays(scenario.sessions);
    expect(createSchedule({ ...scenario, days, reminderTime: null, streakAlerts: true })).toMatchObject(
      expectedAlerts,
    );
  });
  fc.assert(property, RUN_OPTIONS);
});

test('the times of reminders match the reference', () => {
  const property = fc.property(
    scenarioArbitrary,
    fc.constantFrom('03:00', '07:15', '22:45'),
    (scenario, reminderTime) => {
      const expectedTriggers = listReferenceTriggers(
        scenario,
        getReferenceDays(scenario.sessions),
        reminderTime,
      );
      const schedule = createSchedule({
        ...scenario,
        days: createDays(scenario.sessions),
        reminderTime,
        streakAlerts: false,
      });
      expect(schedule).toMatchObject(expectedTriggers.map(({ triggerAt }) => ({ triggerAt })));
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

test.each([
  ['America/Santiago', '2026-09-06', '00:30', '01:30'],
  ['Europe/London', '2026-03-29', '01:30', '02:30'],
])('a skipped time in %s on %s moves from %s to %s', (timeZone, date, time, expectedTime) => {
  const timestamp = getTimestamp(Date.parse(date) / DAY_MS, time, timeZone);
  expect(readClock(timestamp, timeZone)).toMatchObject({ date, time: expectedTime });
});
