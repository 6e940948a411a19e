import type { Direction, ErrorCode, Trip } from '@school-transport/types';
import { HOUR_MS, toInstant } from './time';

export const FORGOTTEN_AFTER_MS = 3 * HOUR_MS;

/** The trip as it should now be stored (the same object if nothing changes), or why not. */
export type TripRuling = { trip: Trip } | { refused: ErrorCode };

/** An open trip so old that it must not pass for the current one. */
export function isForgotten(trip: Pick<Trip, 'state' | 'startedAt'>, now: number): boolean {
  return trip.state === 'in_progress' && now - Date.parse(trip.startedAt) > FORGOTTEN_AFTER_MS;
}

/** The trip that a bus shows: the open one, else today's latest that was not cancelled. */
export function currentTrip<T extends Pick<Trip, 'state' | 'date' | 'startedAt'>>(
  trips: readonly T[],
  today: string,
): T | null {
  const open = trips.find((trip) => trip.state === 'in_progress');
  const ended = trips
    .filter((trip) => trip.state === 'completed' && trip.date === today)
    .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt));
  return open ?? ended.at(-1) ?? null;
}

export function directionsRun(trips: readonly Trip[], today: string): Direction[] {
  return trips
    .filter((trip) => trip.state === 'completed' && trip.date === today)
    .map((trip) => trip.direction);
}

/** Joins the running trip or makes a new one. `trips` holds the bus's open trip and today's. */
export function beginTrip(
  trips: readonly Trip[],
  wanted: Pick<Trip, 'id' | 'busId' | 'date' | 'direction' | 'sessionId'>,
  now: number,
): TripRuling {
  const open = trips.find((trip) => trip.state === 'in_progress');
  if (open) {
    if (isForgotten(open, now)) return { refused: 'earlier_trip_open' };
    return open.direction === wanted.direction ? { trip: open } : { refused: 'other_trip_running' };
  }
  if (directionsRun(trips, wanted.date).includes(wanted.direction)) {
    return { refused: 'trip_already_run' };
  }
  const startedAt = toInstant(now);
  return {
    trip: { ...wanted, state: 'in_progress', startedAt, endedAt: null, busCheckedAt: null },
  };
}

/** Ending twice is harmless. A second phone's empty-bus check is kept if the first made none. */
export function finishTrip(trip: Trip, busChecked: boolean, now: number): TripRuling {
  if (trip.state === 'void') return { refused: 'trip_closed' };
  const busCheckedAt = trip.busCheckedAt ?? (busChecked ? toInstant(now) : null);
  if (trip.state === 'completed' && busCheckedAt === trip.busCheckedAt) return { trip };
  const endedAt = trip.endedAt ?? toInstant(now);
  return { trip: { ...trip, state: 'completed', endedAt, busCheckedAt } };
}

/** A running trip with no standing marks can be cancelled, which frees its date and direction. */
export function voidTrip(trip: Trip, hasStandingMarks: boolean, now: number): TripRuling {
  if (trip.state === 'void') return { trip };
  if (trip.state === 'completed') return { refused: 'trip_closed' };
  if (hasStandingMarks) return { refused: 'trip_has_marks' };
  return { trip: { ...trip, state: 'void', endedAt: toInstant(now) } };
}
