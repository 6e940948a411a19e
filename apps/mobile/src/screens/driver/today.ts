import { currentTrip, defaultDirection, schoolDay } from '@school-transport/rules';
import type { Board, Direction, Trip } from '@school-transport/types';

export interface Today {
  trip: Trip | null;
  directionsRun: Direction[];
  usualDirection: Direction;
}

/** What of a snapshot still holds now. One cached yesterday must not pass for today's. */
export function todayOn(board: Board, now: number): Today {
  const offset = board.school.utcOffsetMinutes;
  const takenAt = Date.parse(board.serverTime);
  // `now` is read only now and then, so a fresh snapshot can be ahead of it.
  const latest = Math.max(now, takenAt);
  const today = schoolDay(latest, offset);
  return {
    trip: currentTrip(board.trip ? [board.trip] : [], today),
    directionsRun: schoolDay(takenAt, offset) === today ? board.directionsRun : [],
    usualDirection: defaultDirection(latest, offset),
  };
}
