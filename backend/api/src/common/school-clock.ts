import {
  addDays,
  endOfDay,
  HOUR_MS,
  MINUTE_MS,
  schoolDay,
  type DaySpan,
} from '@school-transport/rules';
import type { SchoolClock } from '@school-transport/types';
import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezonePlugin);

/** Every zone changes its offset on a quarter of an hour, UTC. */
const STEADY_MS = 15 * MINUTE_MS;
const MAX_REMEMBERED = 10_000;
const offsets = new Map<string, number>();

/** Remembered, because the timezone plugin takes longer than the rest of a request. */
export function utcOffsetMinutes(timezone: string, at: number): number {
  const quarter = Math.floor(at / STEADY_MS);
  const key = `${timezone} ${quarter}`;
  let offset = offsets.get(key);
  if (offset === undefined) {
    if (offsets.size >= MAX_REMEMBERED) offsets.clear();
    // Adding 0 turns UTC's negative zero into zero.
    offset =
      dayjs(quarter * STEADY_MS)
        .tz(timezone)
        .utcOffset() + 0;
    offsets.set(key, offset);
  }
  return offset;
}

export function schoolClock(timezone: string, now: number): SchoolClock {
  const offset = utcOffsetMinutes(timezone, now);
  return { timezone, utcOffsetMinutes: offset, today: schoolDay(now, offset) };
}

/** A date's first and last moments. Clocks change at night, so each end has its own offset. */
export function daySpan(timezone: string, date: string): DaySpan {
  const endOf = (day: string): number => {
    const atNoon = utcOffsetMinutes(timezone, endOfDay(day, 0) - 12 * HOUR_MS);
    return endOfDay(day, utcOffsetMinutes(timezone, endOfDay(day, atNoon)));
  };
  return { date, startsAt: endOf(addDays(date, -1)) + 1, endsAt: endOf(date) };
}
