import type { ChildRecord, Direction, ErrorCode, Trip } from '@school-transport/types';
import { fitsDirection, isExplanation, PART_OF } from './records';
import { DAY_MS, MINUTE_MS, toInstant } from './time';
import { busChecksOf, closingBusCheck, FORGOTTEN_AFTER_MS, mayStillDrive } from './trip-times';
import { startBlockedBy } from './trips-in-view';

const RESUME_WINDOW_MS = 30 * MINUTE_MS;
const OLDEST_START_MS = 90 * DAY_MS;
/** Starts, Resumes and changes of direction in 24 hours. A week with no signal needs about 20. */
export const MAX_DAILY_STARTS = 100;
const MAX_OTHER_BUS_CHECKS = 20;

/** Allows for two phones' clocks, and for a last tap on one while the other ends the trip. */
const OVERLAP_MS = 2 * MINUTE_MS;

/** A Start, an End or the like. With `at`, it was tapped earlier and is only being reported. */
export type TripCommand = { at?: string } & (
  | ({ type: 'start'; id?: string } & Pick<Trip, 'busId' | 'date' | 'direction' | 'sessionId'>)
  | { type: 'end'; busChecked: boolean }
  | { type: 'switch'; direction: Direction }
  | { type: 'cancel' | 'resume' | 'still_driving' }
);
type Command<Type> = Extract<TripCommand, { type: Type }>;

/** A Start, a Resume or a change of direction. A `late_start` found its run already completed. */
export interface Opening {
  id: string;
  kind: 'start' | 'late_start' | 'resume' | 'switch';
  tappedAt: string;
}

/** The trip that a command names. A Start names one only if it is a repeat. */
export interface NamedTrip {
  trip: Trip;
  records: readonly ChildRecord[];
  /** Those of `records` that a phone other than the sender made. */
  otherPhonesRecords: readonly ChildRecord[];
  openings: readonly Opening[];
}

export interface TripFactsAtTap {
  now: number;
  /** At least the bus's open trips, and those from the date of the trip in question on. */
  trips: readonly Trip[];
  named?: NamedTrip;
  /** How many openings the bus has sent in the last 24 hours. */
  recentOpenings: number;
  newId: () => string;
}

export interface TripChange {
  /** `amended` changes only a time or a bus check. */
  event: 'started' | 'joined' | 'ended' | 'cancelled' | 'resumed' | 'switched' | 'amended';
  trip: Trip;
  /** Absent for a new trip. */
  was?: Trip;
  opening?: Opening;
  /** After a switch: a void trip that records the direction in which it was started. */
  voided?: Trip;
  /** The ids of the records that no longer stand. */
  undone?: string[];
}

/** What to store, and what to tell the phone. A refused command may still leave something. */
export interface TripDecision {
  change?: TripChange;
  refused?: ErrorCode;
}

/** The time to record for a tap: its own, but never one that has not yet come. */
export function tapTime(at: string | undefined, now: number): number {
  return at === undefined ? now : Math.min(Date.parse(at), now);
}

/** A Start joins the bus's trip for that run, which takes the earlier start, or makes a new one. */
function start(facts: TripFactsAtTap, command: Command<'start'>): TripDecision {
  const { trips, named, now } = facts;
  const { id = facts.newId(), busId, date, direction, sessionId } = command;
  if (named) {
    const wasLate = named.openings.some((it) => it.id === id && it.kind === 'late_start');
    return wasLate ? { refused: 'trip_already_run' } : {};
  }
  const at = tapTime(command.at, now);
  if (now - at > OLDEST_START_MS) return { refused: 'start_too_old' };
  // A Start with a time has already happened, so it is stored even beside another open trip.
  const blocked = !command.at && startBlockedBy(trips, direction, now);
  if (blocked) return { refused: blocked };

  const sameWay = trips.filter((trip) => trip.direction === direction && trip.state !== 'void');
  const acrossMidnight = ({ state, startedAt }: Trip): boolean =>
    state === 'in_progress' && Math.abs(at - Date.parse(startedAt)) <= FORGOTTEN_AFTER_MS;
  const was = sameWay.find((trip) => trip.date === date) ?? sameWay.find(acrossMidnight);
  const startedAt = toInstant(at);
  const opening = { id, kind: 'start', tappedAt: startedAt } as const;
  if (!was) {
    const run = { id, busId, date, direction, sessionId, startedAt };
    const unset = { endedAt: null, busCheckedAt: null, resumedAt: null };
    return {
      change: { event: 'started', trip: { ...run, state: 'in_progress', ...unset }, opening },
    };
  }
  if (!command.id && !command.at) return was.endedAt ? { refused: 'trip_already_run' } : {};
  const trip = startedAt < was.startedAt ? { ...was, startedAt } : was;
  if (was.state === 'in_progress') return { change: { event: 'joined', trip, was, opening } };
  // Its id still names the trip, so that the marks behind it are kept as late ones.
  const late = { ...opening, kind: 'late_start' } as const;
  return { change: { event: 'amended', trip, was, opening: late }, refused: 'trip_already_run' };
}

/** The trip with every one of these checks kept, and `busCheckedAt` as the one that it shows. */
function withBusChecks(trip: Trip, checks: string[], busCheckedAt: string | null): Trip {
  const others = [...new Set(checks)].filter((at) => at !== busCheckedAt).sort();
  const kept = others.slice(-MAX_OTHER_BUS_CHECKS);
  const { otherBusChecks: _, ...rest } = trip;
  return { ...rest, busCheckedAt, ...(kept.length > 0 && { otherBusChecks: kept }) };
}

/** Ending twice is harmless. Every empty-bus check is kept, whether or not its End stands. */
function end(named: NamedTrip, command: Command<'end'>, at: string): TripDecision {
  const { trip: was, records, otherPhonesRecords } = named;
  const known = busChecksOf(was);
  const isRepeat = command.at ? known.includes(at) : was.busCheckedAt !== null;
  const isNewCheck = command.busChecked && !isRepeat;
  const checked = isNewCheck ? withBusChecks(was, [...known, at], was.busCheckedAt) : was;
  const onlyCheck: TripDecision = isNewCheck
    ? { change: { event: 'amended', trip: checked, was } }
    : {};
  const isResumedSince = was.resumedAt !== null && at < was.resumedAt;
  if (isResumedSince || (was.endedAt && !isNewCheck)) return onlyCheck;

  // Another phone marked a child after this End, so the trip goes on and the bus was not empty.
  const isOvertaken = otherPhonesRecords.some(
    ({ undone, kind, markedAt }) =>
      !undone && !isExplanation(kind) && Date.parse(markedAt) - Date.parse(at) > OVERLAP_MS,
  );
  if (isOvertaken) return was.busCheckedAt ? onlyCheck : { ...onlyCheck, refused: 'trip_went_on' };

  const shown = command.busChecked
    ? (closingBusCheck(checked, records) ?? was.busCheckedAt ?? at)
    : null;
  const trip = withBusChecks(was, busChecksOf(checked), shown);
  if (was.endedAt) return { change: { event: 'amended', trip, was } };
  return { change: { event: 'ended', trip: { ...trip, state: 'completed', endedAt: at }, was } };
}

/** Whether a record prevents a Cancel. A transporter's explanation does not. */
function bindsTrip({ undone, kind, correctionId }: ChildRecord): boolean {
  return !undone && (kind === 'boarded' || !correctionId);
}

/** A running trip with no driver's record can be cancelled, which frees its run. */
function cancel(
  { trip: was, records, openings }: NamedTrip,
  tapped: string,
  at: string,
): TripDecision {
  const binding = records.filter(bindsTrip);
  // If another phone tapped Start after this Cancel, the trip stays, with that start time.
  const [startedAt] = openings
    .filter(
      ({ kind, tappedAt }) => (kind === 'start' || kind === 'late_start') && tappedAt > tapped,
    )
    .map(({ tappedAt }) => tappedAt)
    .sort();
  const times = [was.endedAt, ...binding.map(({ markedAt }) => markedAt)];
  if (startedAt && !times.some((time) => time && time < startedAt)) {
    const change = { event: 'amended', trip: { ...was, startedAt }, was } as const;
    return { refused: 'trip_went_on', ...(startedAt !== was.startedAt && { change }) };
  }
  if (was.endedAt) return { refused: 'trip_closed' };
  if (binding.length > 0) return { refused: 'trip_has_marks' };
  return { change: { event: 'cancelled', trip: { ...was, state: 'void', endedAt: at }, was } };
}

/** The last moment for a Resume. A check added long after the End can be undone as well. */
export function resumeDeadline({ endedAt, busCheckedAt, resumeUntil }: Trip): number {
  const timeOf = (at?: string | null): number => (at ? Date.parse(at) : 0);
  const lastEnd = Math.max(timeOf(endedAt), timeOf(busCheckedAt));
  return Math.max(lastEnd + RESUME_WINDOW_MS, timeOf(resumeUntil));
}

/** Undoes an End and its bus check. If tapped before the End, it withdraws only earlier checks. */
function resume({ trips, newId }: TripFactsAtTap, was: Trip, at: string): TripDecision {
  if (!was.endedAt) return {};
  const unchecked = { ...withBusChecks(was, busChecksOf(was), null), resumedAt: at };
  const opening = { id: newId(), kind: 'resume', tappedAt: at } as const;
  if (at < was.endedAt) {
    const isStale = was.busCheckedAt !== null && was.busCheckedAt <= at;
    return isStale ? { change: { event: 'amended', trip: unchecked, was, opening } } : {};
  }
  const startedSince = ({ state, startedAt }: Trip): boolean =>
    state !== 'void' && startedAt > was.startedAt && startedAt <= at;
  if (trips.some(startedSince)) return { refused: 'later_trip_started' };
  if (Date.parse(at) > resumeDeadline(was)) return { refused: 'too_late_to_resume' };
  const trip = { ...unchecked, state: 'in_progress', endedAt: null } as const;
  return { change: { event: 'resumed', trip, was, opening } };
}

/** The trip keeps its id and its boardings, so that another phone's unsent taps still find it. */
function switchTo(
  { trips, newId }: TripFactsAtTap,
  { trip: was, records }: NamedTrip,
  direction: Direction,
  at: string,
): TripDecision {
  if (was.direction === direction) return {};
  if (was.switchedAt && at <= was.switchedAt) return { refused: 'trip_went_on' };
  if (was.endedAt) return { refused: 'trip_closed' };
  const standing = records.filter(({ undone }) => !undone);
  const misfits = standing.filter(({ kind }) => !fitsDirection(kind, direction));
  if (misfits.some(({ kind }) => PART_OF[kind] === 'leaving')) return { refused: 'trip_has_drops' };
  if (standing.some(({ correctionId }) => correctionId)) return { refused: 'trip_corrected' };
  const takesRun = (other: Trip): boolean =>
    other.date === was.date && other.direction === direction && other.state !== 'void';
  if (trips.some(takesRun)) return { refused: 'direction_taken' };
  const trip = { ...was, direction, switchedAt: at };
  const opening = { id: newId(), kind: 'switch', tappedAt: at } as const;
  const voided = { ...was, id: newId(), state: 'void', endedAt: at } as const;
  const undone = misfits.map(({ id }) => id);
  return { change: { event: 'switched', trip, was, opening, voided, undone } };
}

function stillDriving(was: Trip, at: string): TripDecision {
  if (was.endedAt || at <= (was.stillDrivingAt ?? '')) return {};
  if (!mayStillDrive(was, Date.parse(at))) return { refused: 'trip_too_long' };
  return { change: { event: 'amended', trip: { ...was, stillDrivingAt: at }, was } };
}

function decide(facts: TripFactsAtTap, command: TripCommand): TripDecision {
  if (command.type === 'start') return start(facts, command);
  const { named, now } = facts;
  if (!named) return { refused: 'unknown_trip' };
  const { trip } = named;
  if (trip.state === 'void') return command.type === 'cancel' ? {} : { refused: 'trip_closed' };
  const tapped = toInstant(tapTime(command.at, now));
  const at = tapped < trip.startedAt ? trip.startedAt : tapped;
  switch (command.type) {
    case 'end':
      return end(named, command, at);
    case 'cancel':
      return cancel(named, tapped, at);
    case 'resume':
      return resume(facts, trip, at);
    case 'switch':
      return switchTo(facts, named, command.direction, at);
    case 'still_driving':
      return stillDriving(trip, at);
  }
}

/** What a command does to a bus's trips. The server, the fake and the phone only store its answer. */
export function decideTrip(facts: TripFactsAtTap, command: TripCommand): TripDecision {
  const decision = decide(facts, command);
  const isFlood = decision.change?.opening && facts.recentOpenings >= MAX_DAILY_STARTS;
  return isFlood ? { refused: 'too_many_trips' } : decision;
}
