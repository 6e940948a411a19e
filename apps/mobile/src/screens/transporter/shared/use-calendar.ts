import { useMemo } from 'react';
import { useNow } from '../../../hooks/use-now';
import { calendarOf, type Calendar } from './calendar';

/** The same object until one of its days changes, as `today` does at the school's midnight. */
export function useCalendar(utcOffsetMinutes: number, fetchedAt: number): Calendar {
  const { today, fetchedOn } = calendarOf(utcOffsetMinutes, fetchedAt, useNow());
  return useMemo(
    () => ({ utcOffsetMinutes, today, fetchedOn }),
    [utcOffsetMinutes, today, fetchedOn],
  );
}
