import type { Direction } from '@school-transport/types';
import { median } from 'es-toolkit';
import { addDays } from '../school-day';
import { USUAL_MINUTES } from '../trip-times';
import type { Habit } from './facts';

/** A bus's usual length is the median of its `most` latest trips, once it has made `fewest`. */
export const TRIPS_TIMED = { most: 10, fewest: 3 };
/** Unless the school sets longer. */
export const LONGEST_USUAL_MINUTES = 120;
const GRACE_MINUTES = 15;

/** One bus's past in one direction. */
export interface History {
  /** Of its latest trips, newest first: from the first boarding until End reached the server. */
  lengths: number[];
  /** On `sameWeekdays`: when its Start reached the server, in minutes from midnight. */
  starts: number[];
}

/** The days by which a run is expected on this one. */
export function sameWeekdays(date: string): string[] {
  return [1, 2, 3].map((weeks) => addDays(date, -7 * weeks));
}

export function usualMinutes(
  direction: Direction,
  lengths: number[],
  longest: number | null,
): number {
  if (lengths.length < TRIPS_TIMED.fewest) return USUAL_MINUTES[direction];
  const usual = Math.round(median(lengths.slice(0, TRIPS_TIMED.most)));
  return Math.min(usual, longest ?? LONGEST_USUAL_MINUTES) + GRACE_MINUTES;
}

export function habitOf(
  direction: Direction,
  { lengths, starts }: History,
  longest: number | null,
): Habit {
  const minutes = usualMinutes(direction, lengths, longest);
  return starts.length > 0 ? { minutes, startMinute: median(starts) } : { minutes };
}
