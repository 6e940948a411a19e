import { wallClock } from '@school-transport/rules';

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
