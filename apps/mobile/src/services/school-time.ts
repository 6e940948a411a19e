import { schoolDay, wallClock } from '@school-transport/rules';

const DAY = 'ddd D MMM';
const TIME = 'HH:mm';

/** "07:42", on the school's clock. */
export function timeOfDay(at: string, utcOffsetMinutes: number): string {
  return wallClock(at, utcOffsetMinutes).format(TIME);
}

/** "Tue 5 Jan, 07:42", on the school's clock. */
export function dayAndTime(at: string, utcOffsetMinutes: number): string {
  return wallClock(at, utcOffsetMinutes).format(`${DAY}, ${TIME}`);
}

/** "Tue 5 Jan", for a trip's date. */
export function dayName(day: string): string {
  return wallClock(day, 0).format(DAY);
}

/** The time, with its day unless that is `today`. */
export function timeSeenOn(today: string, at: string, utcOffsetMinutes: number): string {
  return (schoolDay(at, utcOffsetMinutes) === today ? timeOfDay : dayAndTime)(at, utcOffsetMinutes);
}

export function when(at: string, now: number, utcOffsetMinutes: number): string {
  return timeSeenOn(schoolDay(now, utcOffsetMinutes), at, utcOffsetMinutes);
}
