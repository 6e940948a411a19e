import type { Days, Weekday } from '@school-transport/types';
import { range } from 'es-toolkit';
import { addDays } from '../school-day';

export const WEEKDAYS: readonly Weekday[] = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

export const EVERY_DAY: Days = { firstDay: null, lastDay: null, weekdays: null };

export function weekdayOf(date: string): Weekday {
  return WEEKDAYS[(new Date(date).getUTCDay() + 6) % 7] as Weekday;
}

export function coversDay({ firstDay, lastDay, weekdays }: Days, date: string): boolean {
  return (
    (firstDay === null || firstDay <= date) &&
    (lastDay === null || date <= lastDay) &&
    (weekdays === null || weekdays.includes(weekdayOf(date)))
  );
}

/** The days that are covered in the first week of them, from `date` on. */
export function firstWeekOf(days: Days, date: string): string[] {
  const first = days.firstDay !== null && days.firstDay > date ? days.firstDay : date;
  return range(WEEKDAYS.length)
    .map((day) => addDays(first, day))
    .filter((day) => coversDay(days, day));
}

/** The first day that both cover, from `date` on. */
export function firstSharedDay(a: Days, b: Days, date: string): string | undefined {
  const from = b.firstDay !== null && b.firstDay > date ? b.firstDay : date;
  return firstWeekOf(a, from).find((day) => coversDay(b, day));
}
