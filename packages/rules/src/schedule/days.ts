import type { Days, Weekday } from '@school-transport/types';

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
