import { currentTrip, defaultDirection, schoolDay } from '@school-transport/rules';
import type { Direction, Trip } from '@school-transport/types';
import type { ShownBoard } from '../../services/trip-queue';

export interface Today {
  trip: Trip | null;
  directionsRun: Direction[];
  usualDirection: Direction;
}

/** What of a snapshot still holds now. One cached yesterday must not pass for today's. */
export function todayOn(board: ShownBoard, now: number): Today {
  const offset = board.school.utcOffsetMinutes;
  const takenAt = Date.parse(board.serverTime);
  // `now` is read only now and then, so a fresh snapshot can be ahead of it.
  const latest = Math.max(now, takenAt);
  const today = schoolDay(latest, offset);
  return {
    trip: currentTrip(board.trip ? [board.trip] : [], today),
    directionsRun: board.school.today === today ? board.directionsRun : [],
    usualDirection: defaultDirection(latest, offset),
  };
}
