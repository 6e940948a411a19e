import type { Direction, ErrorCode, Trip } from '@school-transport/types';
import { BUS_CHECK_WITHIN_MS, isForgotten } from './trip-times';

type Timed = Pick<Trip, 'state' | 'startedAt'>;

function byStart(a: Timed, b: Timed): number {
  return Date.parse(a.startedAt) - Date.parse(b.startedAt);
}

/** The open trips and today's completed ones, oldest first. */
export function tripsInView<T extends Timed & Pick<Trip, 'date'>>(
  trips: readonly T[],
  today: string,
): T[] {
  return trips
    .filter(({ state, date }) => state === 'in_progress' || (state !== 'void' && date === today))
    .sort(byStart);
}

/** The trip that a bus shows: the latest open one, else today's latest that was not cancelled. */
export function currentTrip<T extends Timed & Pick<Trip, 'date'>>(
  trips: readonly T[],
  today: string,
): T | null {
  const inView = tripsInView(trips, today);
  return inView.filter(({ state }) => state === 'in_progress').at(-1) ?? inView.at(-1) ?? null;
}

/** With no current trip, an earlier day's that has just ended: it can still be checked or resumed. */
export function justEndedTrip(
  trips: readonly Trip[],
  today: string,
  now: number,
): Trip | undefined {
  if (currentTrip(trips, today)) return undefined;
  return trips
    .filter(({ state, date }) => state === 'completed' && date < today)
    .filter(({ endedAt }) => endedAt && now - Date.parse(endedAt) <= BUS_CHECK_WITHIN_MS)
    .sort(byStart)
    .at(-1);
}

export function directionsRun(trips: readonly Trip[], today: string): Direction[] {
  return trips
    .filter((trip) => trip.state === 'completed' && trip.date === today)
    .map((trip) => trip.direction);
}

/** What must be ended before a driver may tap Start. */
export function startBlockedBy(
  trips: readonly Trip[],
  direction: Direction,
  now: number,
): ErrorCode | undefined {
  const open = trips.filter(({ state }) => state === 'in_progress');
  if (open.some((trip) => isForgotten(trip, now))) return 'earlier_trip_open';
  return open.some((trip) => trip.direction !== direction) ? 'other_trip_running' : undefined;
}
