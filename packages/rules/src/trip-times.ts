import type { ChildRecord, Direction, Trip } from '@school-transport/types';
import { PART_OF } from './records';
import { HOUR_MS, MINUTE_MS } from './time';

/** A trip's usual length, until a bus has made enough trips to show its own. */
export const USUAL_MINUTES: Record<Direction, number> = { to_school: 90, from_school: 90 };

export const FORGOTTEN_AFTER_MS = 3 * HOUR_MS;
/** The driver's phone asks this long before a trip is overdue. */
export const ASK_SOONER_MS = 10 * MINUTE_MS;
/** After "Still driving" or a Resume, the driver is not asked for this long. */
const STILL_DRIVING_MS = 20 * MINUTE_MS;
const LONGEST_TRIP_MS = 12 * HOUR_MS;
export const BUS_CHECK_WITHIN_MS = 2 * HOUR_MS;

type Timed = Pick<ChildRecord, 'kind' | 'markedAt' | 'undone' | 'untimed'>;
type Checked = Pick<Trip, 'busCheckedAt' | 'otherBusChecks' | 'resumedAt'>;

/** An open trip so old that it must not pass for the current one. */
export function isForgotten(trip: Pick<Trip, 'state' | 'startedAt'>, now: number): boolean {
  return trip.state === 'in_progress' && now - Date.parse(trip.startedAt) > FORGOTTEN_AFTER_MS;
}

export function mayStillDrive({ startedAt }: Pick<Trip, 'startedAt'>, now: number): boolean {
  return now - Date.parse(startedAt) <= LONGEST_TRIP_MS;
}

/** When an open trip becomes overdue. One that nobody has boarded has until it is forgotten. */
export function overdueAt(
  trip: Pick<Trip, 'startedAt' | 'stillDrivingAt' | 'resumedAt'>,
  records: readonly Timed[],
  usualMinutes: number,
): number {
  const boardings = records
    .filter(({ kind, undone }) => kind === 'boarded' && !undone)
    .map(({ markedAt }) => Date.parse(markedAt));
  const usual =
    boardings.length > 0
      ? Math.min(...boardings) + usualMinutes * MINUTE_MS
      : Date.parse(trip.startedAt) + FORGOTTEN_AFTER_MS;
  const extended = [trip.stillDrivingAt, trip.resumedAt].map((at) =>
    at ? Date.parse(at) + STILL_DRIVING_MS + ASK_SOONER_MS : usual,
  );
  return Math.max(usual, ...extended);
}

/** Every empty-bus check of the trip, oldest first. */
export function busChecksOf({ busCheckedAt, otherBusChecks = [] }: Checked): string[] {
  return [...otherBusChecks, ...(busCheckedAt ? [busCheckedAt] : [])].sort();
}

/** When a child last got on or off, if that is known. */
export function lastDoorTime(records: readonly Timed[]): number | undefined {
  const times = records
    .filter(({ kind, undone, untimed }) => !undone && !untimed && PART_OF[kind] !== 'excuse')
    .map(({ markedAt }) => Date.parse(markedAt));
  return times.length > 0 ? Math.max(...times) : undefined;
}

/** The first check that no Resume withdrew and after which no child got on or off. */
export function closingBusCheck(trip: Checked, records: readonly Timed[]): string | undefined {
  const last = lastDoorTime(records) ?? 0;
  return busChecksOf(trip).find((at) => Date.parse(at) >= last && at > (trip.resumedAt ?? ''));
}

/** A check counts only if it follows the last boarding or drop, and within two hours of it. */
export function isBusChecked(trip: Checked, records: readonly Timed[]): boolean {
  const check = closingBusCheck(trip, records);
  const last = lastDoorTime(records) ?? Infinity;
  return check !== undefined && Date.parse(check) - last <= BUS_CHECK_WITHIN_MS;
}
