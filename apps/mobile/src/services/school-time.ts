import { schoolDay, wallClock } from '@school-transport/rules';
import { calendar } from '../strings/calendar';

const TIME = 'HH:mm';

/** "07:42", on the school's clock. */
export function timeOfDay(at: string, utcOffsetMinutes: number): string {
  return wallClock(at, utcOffsetMinutes).format(TIME);
}

/** "Tue 5 Jan, 07:42", on the school's clock. */
export function dayAndTime(at: string, utcOffsetMinutes: number): string {
  const day = dayName(schoolDay(at, utcOffsetMinutes));
  return calendar.dayAndTime(day, timeOfDay(at, utcOffsetMinutes));
}

/** "Tue 5 Jan", for a trip's date. */
export function dayName(day: string): string {
  const date = wallClock(day, 0);
  const { weekdays, months } = calendar;
  return calendar.day(weekdays[date.day()] ?? '', date.date(), months[date.month()] ?? '');
}

/** The time, with its day unless that is `today`. */
export function timeSeenOn(today: string, at: string, utcOffsetMinutes: number): string {
  return (schoolDay(at, utcOffsetMinutes) === today ? timeOfDay : dayAndTime)(at, utcOffsetMinutes);
}

export function when(at: string, now: number, utcOffsetMinutes: number): string {
  return timeSeenOn(schoolDay(now, utcOffsetMinutes), at, utcOffsetMinutes);
}
