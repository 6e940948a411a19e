import { schoolDay } from '@school-transport/rules';
import { useMemo } from 'react';
import { useNow } from '../../../hooks/use-now';
import { dayName, timeSeenOn } from '../../../services/school-time';

/** What it takes to write a reply's times and days on the school's clock. */
export interface Calendar {
  utcOffsetMinutes: number;
  today: string;
  /** The day on which the reply arrived. If that is before `today`, the reply is out of date. */
  fetchedOn: string;
}

export function calendarOf(utcOffsetMinutes: number, fetchedAt: number, now: number): Calendar {
  return {
    utcOffsetMinutes,
    today: schoolDay(now, utcOffsetMinutes),
    fetchedOn: schoolDay(fetchedAt, utcOffsetMinutes),
  };
}

/** The same object until one of its days changes. `clock` is missing until a reply has come. */
export function useCalendar(
  clock: { utcOffsetMinutes: number } | undefined,
  { dataUpdatedAt }: { dataUpdatedAt: number },
): Calendar {
  const utcOffsetMinutes = clock?.utcOffsetMinutes ?? 0;
  const { today, fetchedOn } = calendarOf(utcOffsetMinutes, dataUpdatedAt, useNow());
  return useMemo(
    () => ({ utcOffsetMinutes, today, fetchedOn }),
    [utcOffsetMinutes, today, fetchedOn],
  );
}

/** Names a day, unless it is today. */
export function otherDay(day: string, { today }: Calendar): string | undefined {
  return day === today ? undefined : dayName(day);
}

/** The school's time of day, with the day unless that is today. */
export function timeOf(at: string, { utcOffsetMinutes, today }: Calendar): string {
  return timeSeenOn(today, at, utcOffsetMinutes);
}
