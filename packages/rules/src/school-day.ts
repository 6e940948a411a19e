import type { Direction } from '@school-transport/types';
import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { DAY_MS, toInstant } from './time';

dayjs.extend(utc);

/**
 * The school's wall clock at a moment, for reading and formatting only. It needs the offset and no
 * timezone database, which Hermes lacks; the server works the offset out.
 */
export function wallClock(at: number | string, utcOffsetMinutes: number): Dayjs {
  return dayjs.utc(at).add(utcOffsetMinutes, 'minute');
}

export function schoolDay(at: number | string, utcOffsetMinutes: number): string {
  return wallClock(at, utcOffsetMinutes).format('YYYY-MM-DD');
}

/** The last millisecond of a school day. */
export function endOfDay(day: string, utcOffsetMinutes: number): number {
  return dayjs.utc(day).add(1, 'day').subtract(utcOffsetMinutes, 'minute').valueOf() - 1;
}

export function addDays(day: string, days: number): string {
  return toInstant(Date.parse(day) + days * DAY_MS).slice(0, 10);
}

export function defaultDirection(now: number, utcOffsetMinutes: number): Direction {
  return wallClock(now, utcOffsetMinutes).hour() < 12 ? 'to_school' : 'from_school';
}
