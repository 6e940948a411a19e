import type {
  ChildRef,
  ChildState,
  CorrectionKind,
  Direction,
  FlagKind,
  Ride,
  Run,
} from '@school-transport/types';
import { childState, hasBoarded } from '../child-state';
import { isForgotten } from '../trip-times';
import { decidingRecord, recordsByChild, standingOf, type Standing } from '../records';
import { LATE_REFUSALS } from '../refusals';
import type {
  ChildFacts,
  CorrectionLine,
  RefusalFacts,
  RiderFacts,
  SchoolFacts,
  TripFacts,
} from './facts';
import { isStatus, statedWithNoTrip, type Stated } from './no-trip';
import { runOfTrip, type Runs } from './runs';

/** Why a ride leaves its child unaccounted for. */
export interface Gap {
  kind: FlagKind;
  since: number;
  /** What a correction that closes it must name. */
  subject: string;
}

/** One child on one run. */
export interface DayRide {
  run: Run;
  trip?: TripFacts;
  /** Absent where the child is only listed for the run. */
  rider?: RiderFacts;
  child: ChildRef;
  state: ChildState;
  standing: Standing;
  /** Names the present state, so that closing a flag on it does not close the next. */
  subject: string;
  gap?: Gap;
  /** How a transporter closed its flag. */
  resolved?: CorrectionKind;
}

/** Everything of one child on one day, whichever buses they rode. */
export interface ChildDay {
  date: string;
  child: ChildRef;
  /** Absent for a guest with no match. */
  student?: ChildFacts;
  rides: DayRide[];
}

const NOT_MARKED = childState({ direction: 'to_school', state: 'completed' });

export function refOf({ id, name, classSection }: ChildRef): ChildRef {
  return { id, name, classSection };
}

export function isRecorded({ state }: DayRide): boolean {
  return state.status !== 'not_marked';
}

export function ridesOf(day: ChildDay, direction: Direction): DayRide[] {
  return day.rides.filter(({ run }) => run.direction === direction);
}

function isRidingIn(day: ChildDay, now: number): boolean {
  return ridesOf(day, 'to_school').some(
    ({ state, trip }) => state.status === 'on_bus' && trip !== undefined && !isForgotten(trip, now),
  );
}

/**
 * The last boarding to school, once the child is not known to be on that bus still. A transporter's
 * word that another bus took them stands in for a boarding.
 */
export function rideIn(day: ChildDay, now: number): DayRide | undefined {
  if (isRidingIn(day, now)) return undefined;
  const rides = ridesOf(day, 'to_school');
  const boardings = rides.filter(({ state }) => hasBoarded(state.status));
  return boardings.at(-1) ?? rides.find(({ resolved }) => resolved === 'arrived');
}

/** The rides that say where a child is. Plans for the way home do not, while they are riding in. */
export function tellingRides(day: ChildDay, now: number): DayRide[] {
  const told = day.rides.filter((ride) => isRecorded(ride) || ride.resolved);
  return isRidingIn(day, now) ? told.filter(({ state }) => hasBoarded(state.status)) : told;
}

export function riderIdOf({ rider, child }: DayRide): string {
  return rider?.id ?? child.id;
}

/** A run of which nothing is recorded for the child. */
export function blankRide(
  runs: Runs,
  child: ChildRef,
  wanted: Omit<Run, 'tripId' | 'busNumber'>,
): DayRide {
  const { busId, date, direction } = wanted;
  const [run, trip] = [runs.runOf(busId, date, direction), runs.tripOf(busId, date, direction)];
  return { run, trip, child, state: NOT_MARKED, standing: {}, subject: '' };
}

function rideWithNoTrip({ line, status }: Stated<CorrectionLine>, child: ChildRef): DayRide {
  const { busId, busNumber, date, direction } = line;
  return {
    run: { busId, busNumber, date, direction, tripId: null },
    child,
    state: { ...NOT_MARKED, status, corrected: isStatus(line.finding) },
    standing: {},
    subject: `${line.id} ${child.id}`,
  };
}

export function childDays({ trips, children, corrections }: SchoolFacts): ChildDay[] {
  const students = new Map(children.map((child) => [child.id, child]));
  const days = new Map<string, ChildDay>();
  const dayOf = (date: string, key: string, child: ChildRef, student?: ChildFacts): ChildDay => {
    let day = days.get(date + key);
    if (!day) days.set(date + key, (day = { date, child, student, rides: [] }));
    return day;
  };

  for (const trip of trips) {
    if (trip.riders.length === 0) continue;
    const run = runOfTrip(trip);
    const records = recordsByChild(trip.records);
    for (const rider of trip.riders) {
      const ofRider = records.get(rider.id) ?? [];
      const state = childState(trip, ofRider);
      // Being listed on a cancelled trip is no ride, and nor is a guest's boarding that was undone.
      const isOnlyListed = state.status === 'not_marked' && !state.corrected;
      if (isOnlyListed && (rider.guest || trip.state === 'void')) continue;
      // A guest's id was chosen by a phone, so it must not be taken for a student's.
      const student = students.get(rider.guest ? (rider.matchedTo ?? '') : rider.id);
      const child = student ? refOf(student) : { ...refOf(rider), guest: rider.guest };
      const standing = standingOf(ofRider);
      const subject = `${trip.id} ${decidingRecord(standing)?.id}`;
      const { rides } = dayOf(trip.date, student?.id ?? trip.id + rider.id, child, student);
      rides.push({ run, trip, rider, child, state, standing, subject });
    }
  }

  for (const stated of statedWithNoTrip(corrections)) {
    const student = students.get(stated.line.childId ?? '');
    if (!student) continue;
    const day = dayOf(stated.line.date, student.id, refOf(student), student);
    day.rides.push(rideWithNoTrip(stated, day.child));
  }
  return [...days.values()];
}

export function isLateAction({ reason, review }: RefusalFacts): boolean {
  return !review && LATE_REFUSALS.includes(reason);
}

export function rideView(ride: DayRide): Ride {
  const { trip, rider } = ride;
  const lateTaps =
    rider && trip?.refusals.some((tap) => tap.studentId === rider.id && isLateAction(tap));
  return {
    ...ride.run,
    ...ride.state,
    tripState: ride.trip?.state ?? null,
    riderId: riderIdOf(ride),
    ...(ride.rider?.guest && { guestName: ride.rider.name }),
    flag: ride.gap?.kind ?? null,
    resolved: ride.resolved !== undefined,
    ...(lateTaps && { lateTaps }),
  };
}

/** The morning before the afternoon, then in the order of boarding. */
export function byRideOrder(a: DayRide, b: DayRide): number {
  const order = ({ run, standing, trip }: DayRide): string =>
    [
      run.date,
      run.direction === 'to_school' ? 1 : 2,
      standing.boarding?.markedAt ?? '0',
      trip?.startedAt,
      run.busNumber,
    ].join();
  const [first, second] = [order(a), order(b)];
  return first < second ? -1 : Number(first > second);
}
