import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

/** A calendar date as the number of days since 1970-01-01. It belongs to no time zone. */
export type EpochDay = number;

/** Unix milliseconds. `endedAt` is exclusive. */
export interface TimeInterval {
  startedAt: number;
  endedAt: number;
}

/** Returns the wall-clock time at `timestamp`, in whole minutes, as if it were a UTC timestamp. */
function getWallClockTime(timestamp: number, timeZone: string): number {
  return Date.parse(formatInTimeZone(timestamp, timeZone, "yyyy-MM-dd'T'HH:mm:00'Z'"));
}

export function getEpochDay(timestamp: number, timeZone: string): EpochDay {
  return Math.floor(getWallClockTime(timestamp, timeZone) / millisecondsInDay);
}

export function getUtcOffsetMinutes(timestamp: number, timeZone: string): number {
  return (
    getWallClockTime(timestamp, timeZone) / millisecondsInMinute -
    Math.floor(timestamp / millisecondsInMinute)
  );
}

/** Returns a date whose UTC fields are those of `epochDay`. */
export function getUtcDate(epochDay: EpochDay): Date {
  return new Date(epochDay * millisecondsInDay);
}

/** Returns when the clock shows `time` (HH:mm). A time that a clock change skips moves forward with the clock. */
export function getTimestamp(epochDay: EpochDay, time: string, timeZone: string): number {
  const dateTime = `${getUtcDate(epochDay).toISOString().slice(0, 10)}T${time}:00`;
  const timestamp = fromZonedTime(dateTime, timeZone).getTime();
  // `fromZonedTime` moves a skipped time backward, possibly into the previous day.
  const skippedMs = Date.parse(`${dateTime}Z`) - getWallClockTime(timestamp, timeZone);
  return timestamp + Math.max(skippedMs, 0);
}

/** Steps by minutes, because a day starts on a minute boundary in every zone, but not always at 00:00. */
export function splitByDay(
  { startedAt, endedAt }: TimeInterval,
  timeZone: string,
): (TimeInterval & { epochDay: EpochDay })[] {
  let part = { startedAt, endedAt, epochDay: getEpochDay(startedAt, timeZone) };
  const parts = [part];
  const firstBoundary = (Math.floor(startedAt / millisecondsInMinute) + 1) * millisecondsInMinute;
  for (let boundary = firstBoundary; boundary < endedAt; boundary += millisecondsInMinute) {
    const epochDay = getEpochDay(boundary, timeZone);
    if (epochDay === part.epochDay) continue;
    part.endedAt = boundary;
    part = { startedAt: boundary, endedAt, epochDay };
    parts.push(part);
  }
  return parts;
}
