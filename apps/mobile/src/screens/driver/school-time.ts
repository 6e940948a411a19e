import { schoolDay, wallClock } from '@school-transport/rules';

export function timeOfDay(at: string, utcOffsetMinutes: number): string {
  return wallClock(at, utcOffsetMinutes).format('HH:mm');
}

export function dateAndTime(at: string, utcOffsetMinutes: number): string {
  return wallClock(at, utcOffsetMinutes).format('ddd D MMM, HH:mm');
}

/** The time, with its date unless that is today's. */
export function when(at: string, now: number, utcOffsetMinutes: number): string {
  const today = schoolDay(at, utcOffsetMinutes) === schoolDay(now, utcOffsetMinutes);
  return (today ? timeOfDay : dateAndTime)(at, utcOffsetMinutes);
}
