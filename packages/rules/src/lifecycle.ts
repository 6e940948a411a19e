import type { ChildRecord, Direction, ErrorCode, StartTrip, Trip } from '@school-transport/types';
import { isExplanation } from './records';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from './time';

export const FORGOTTEN_AFTER_MS = 3 * HOUR_MS;
export const RESUME_WINDOW_MS = 30 * MINUTE_MS;
const OLDEST_START_MS = 90 * DAY_MS;
/** Starts and Resumes that a bus may send in 24 hours. A week with no signal needs about 20. */
export const MAX_DAILY_STARTS = 100;

/** For two phones' clocks, and a last tap on one while the other ends the trip. */
const OVERLAP_MS = 2 * MINUTE_MS;

/** The trip as it should now be stored (the same object if nothing changes), or why not. */
export type TripRuling = { trip: Trip } | { refused: ErrorCode };

export type WantedTrip = Pick<Trip, 'id' | 'busId' | 'date' | 'direction' | 'sessionId'>;

type Timed = Pick<Trip, 'state' | 'startedAt'>;

export function byStart(a: Timed, b: Timed): number {
  return Date.parse(a.startedAt) - Date.parse(b.startedAt);
}

/** An open trip so old that it must not pass for the current one. */
export function isForgotten(trip: Timed, now: number): boolean {
  return trip.state === 'in_progress' && now - Date.parse(trip.startedAt) > FORGOTTEN_AFTER_MS;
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

/** A Start with a time was tapped earlier. That trip has run, and is stored beside an open one. */
export function startRefusal(
  trips: readonly Trip[],
  { direction, at }: StartTrip,
  now: number,
): ErrorCode | undefined {
  if (!at) return startBlockedBy(trips, direction, now);
  return now - Date.parse(at) > OLDEST_START_MS ? 'start_too_old' : undefined;
}

/**
 * The trip that a Start belongs to: the bus's trip for that run, with the earlier start, or a new
 * one. If it is completed, the Start cannot stand, and the marks behind it are kept as late ones.
 * `trips` holds the bus's open trips and those of the Start's date.
 */
export function startTrip(trips: readonly Trip[], wanted: WantedTrip, at: number): Trip {
  const sameWay = trips.filter(
    ({ direction, state }) => direction === wanted.direction && state !== 'void',
  );
  const acrossMidnight = ({ state, startedAt }: Trip): boolean =>
    state === 'in_progress' && Math.abs(at - Date.parse(startedAt)) <= FORGOTTEN_AFTER_MS;
  const run = sameWay.find(({ date }) => date === wanted.date) ?? sameWay.find(acrossMidnight);
  const startedAt = toInstant(at);
  if (run) return at < Date.parse(run.startedAt) ? { ...run, startedAt } : run;
  const unset = { endedAt: null, busCheckedAt: null, resumedAt: null };
  return { ...wanted, state: 'in_progress', startedAt, ...unset };
}

function notBeforeStart({ startedAt }: Trip, at: number): string {
  return toInstant(Math.max(at, Date.parse(startedAt)));
}

/**
 * Ending twice is harmless, and a second phone's empty-bus check is kept if the first made none.
 * An End from before the last Resume has already been undone.
 */
export function endTrip(trip: Trip, busChecked: boolean, at: number): TripRuling {
  if (trip.state === 'void') return { refused: 'trip_closed' };
  const tappedAt = notBeforeStart(trip, at);
  if (trip.resumedAt && tappedAt < trip.resumedAt) return { trip };
  const busCheckedAt = trip.busCheckedAt ?? (busChecked ? tappedAt : null);
  if (trip.state === 'completed' && busCheckedAt === trip.busCheckedAt) return { trip };
  return { trip: { ...trip, state: 'completed', endedAt: trip.endedAt ?? tappedAt, busCheckedAt } };
}

/**
 * Whether an End arrives after another phone has gone on marking. It would shut that phone out, and
 * its check would vouch for a bus that had children on it later.
 */
export function isEndOvertaken(
  trip: Trip,
  { busChecked, at }: { busChecked: boolean; at: number },
  otherPhonesRecords: readonly ChildRecord[],
): boolean {
  const ruling = endTrip(trip, busChecked, at);
  const isLaterMark = ({ undone, kind, markedAt }: ChildRecord): boolean =>
    !undone && !isExplanation(kind) && Date.parse(markedAt) - at > OVERLAP_MS;
  return 'trip' in ruling && ruling.trip !== trip && otherPhonesRecords.some(isLaterMark);
}

/**
 * A Cancel that arrives after another phone's later Start takes back only the Starts before it.
 * Gives the trip as it goes on, if it does. `starts` holds the times of all that made or joined it.
 */
export function outlivingCancel(
  trip: Trip,
  records: readonly ChildRecord[],
  starts: readonly string[],
  at: number,
): Trip | undefined {
  const [startedAt] = starts.filter((start) => Date.parse(start) > at).sort();
  if (!startedAt || trip.state === 'void') return undefined;
  const ranBefore =
    (trip.endedAt !== null && trip.endedAt < startedAt) ||
    records.some((record) => bindsTrip(record) && record.markedAt < startedAt);
  if (ranBefore) return undefined;
  return startedAt === trip.startedAt ? trip : { ...trip, startedAt };
}

/** A transporter's explanation alone does not make it a trip that ran. */
function bindsTrip({ undone, kind, correctionId }: ChildRecord): boolean {
  return !undone && (kind === 'boarded' || !correctionId);
}

/**
 * A running trip on which nobody has boarded, and of which a driver has said nothing, can be
 * cancelled. That frees its date and direction.
 */
export function cancelTrip(trip: Trip, records: readonly ChildRecord[], at: number): TripRuling {
  if (trip.state === 'void') return { trip };
  if (trip.state === 'completed') return { refused: 'trip_closed' };
  if (records.some(bindsTrip)) return { refused: 'trip_has_marks' };
  return { trip: { ...trip, state: 'void', endedAt: notBeforeStart(trip, at) } };
}

/**
 * Undoes an End, and with it the empty-bus check. A Resume from before the trip's End leaves it
 * ended, and still withdraws any check made before it. `trips` holds the bus's later trips.
 */
export function resumeTrip(trip: Trip, trips: readonly Trip[], at: number): TripRuling {
  if (trip.state === 'void') return { refused: 'trip_closed' };
  const resumedAt = notBeforeStart(trip, at);
  if (!trip.endedAt) return { trip };
  if (resumedAt < trip.endedAt) {
    const isStale = trip.busCheckedAt !== null && trip.busCheckedAt <= resumedAt;
    return { trip: isStale ? { ...trip, resumedAt, busCheckedAt: null } : trip };
  }
  const startedSince = ({ state, startedAt }: Trip): boolean =>
    state !== 'void' && startedAt > trip.startedAt && startedAt <= resumedAt;
  if (trips.some(startedSince)) return { refused: 'later_trip_started' };
  // A second phone's End may have added the check long after the first, and can be undone as well.
  const lastEnd = Math.max(Date.parse(trip.endedAt), Date.parse(trip.busCheckedAt ?? trip.endedAt));
  if (at - lastEnd > RESUME_WINDOW_MS) return { refused: 'too_late_to_resume' };
  return { trip: { ...trip, state: 'in_progress', endedAt: null, busCheckedAt: null, resumedAt } };
}

/** The time to record for a tap: its own, but never one that has not yet come. */
export function tapTime(at: string | undefined, now: number): number {
  return at === undefined ? now : Math.min(Date.parse(at), now);
}
