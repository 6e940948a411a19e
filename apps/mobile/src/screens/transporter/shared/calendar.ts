import { schoolDay } from '@school-transport/rules';
import { dayName, timeSeenOn } from '../../../services/school-time';

/** The school's days, as they stand for one reply. */
export interface Calendar {
  utcOffsetMinutes: number;
  today: string;
  /** The day on which the reply arrived. Before `today`, it says nothing about today. */
  fetchedOn: string;
}

export function calendarOf(utcOffsetMinutes: number, fetchedAt: number, now: number): Calendar {
  return {
    utcOffsetMinutes,
    today: schoolDay(now, utcOffsetMinutes),
    fetchedOn: schoolDay(fetchedAt, utcOffsetMinutes),
  };
}

/** Names a day, unless it is today. */
export function otherDay(day: string, { today }: Calendar): string | undefined {
  return day === today ? undefined : dayName(day);
}

/** The school's time of day, with the day unless that is today. */
export function timeOf(at: string, { utcOffsetMinutes, today }: Calendar): string {
  return timeSeenOn(today, at, utcOffsetMinutes);
}
