import type { ChildState, ChildStatus, FlagKind, Run, Tapped } from '@school-transport/types';
import { groupBy } from 'es-toolkit';
import { childState, hasBoarded } from '../child-state';
import { standingRecords, type RecordsByPart } from '../records';
import { LATE_REFUSALS } from '../refusals';
import type {
  CorrectionLine,
  Excerpt,
  RecordFacts,
  RefusalFacts,
  RiderFacts,
  TripFacts,
} from './facts';
import { isStatus, statedWithNoTrip } from './lines';

/** All that is stored of one child on one run. */
export interface DayRide {
  run: Run;
  trip?: TripFacts;
  /** Absent where the child is not on the trip's list. */
  rider?: RiderFacts;
  /** The child's id on the trip, which is not their own where they rode as a guest. */
  riderId: string;
  /** Null for a guest with no match. */
  childId: string | null;
  guestName?: string;
  /** With nothing recorded, its status is what a plan says. */
  state: ChildState;
  recorded: ChildStatus;
  standing: RecordsByPart<RecordFacts>;
  refusals: RefusalFacts[];
  lines: CorrectionLine[];
}

const NOT_MARKED = childState({ direction: 'to_school', state: 'completed' });

/** These may name a child, but say nothing of where they are. */
const ASIDES: readonly (FlagKind | null)[] = ['guest_unmatched', 'ride_changed', 'late_action'];

/** Whether a flag that names a child leaves them unaccounted for. */
export function isAboutWhereabouts(kind: FlagKind | null): boolean {
  return kind !== null && !ASIDES.includes(kind);
}

export function runOfTrip({ busId, busNumber, date, direction, id }: TripFacts): Run {
  return { busId, busNumber, date, direction, tripId: id };
}

export function tappedOf({ action }: RefusalFacts): Tapped {
  return action === 'guest' ? 'boarded' : action;
}

export function awaitsReview({ review }: RefusalFacts): boolean {
  return !review || review === 'disputed';
}

export function isLateAction({ reason, review }: RefusalFacts): boolean {
  return !review && LATE_REFUSALS.includes(reason);
}

/** A driver has boarded the child, and not just a transporter's word. */
export function isTappedAboard({ standing: { boarding } }: DayRide): boolean {
  return boarding !== undefined && !boarding.untimed;
}

/** The answers that left the record as it was. A later correction of the ride takes them back. */
export function answersOf({ lines }: DayRide): CorrectionLine[] {
  let answers: CorrectionLine[] = [];
  for (const line of lines) {
    if (line.flag === 'late_action') continue;
    if (line.finding === 'reopened' || isStatus(line.finding)) answers = [];
    else if (isAboutWhereabouts(line.flag)) answers.push(line);
  }
  return answers;
}

/** A run of which nothing is recorded for the child. */
export function blankRide(run: Run, childId: string, trip?: TripFacts): DayRide {
  const nothing = { state: NOT_MARKED, standing: {}, refusals: [], lines: [] };
  return { run, trip, riderId: childId, childId, recorded: 'not_marked', ...nothing };
}

function ridesOfTrip(trip: TripFacts, lines: readonly CorrectionLine[]): DayRide[] {
  const run = runOfTrip(trip);
  const records = groupBy(trip.records, ({ studentId }) => studentId);
  const refusals = groupBy(trip.refusals, ({ studentId }) => studentId ?? '');
  const linesOf = groupBy(lines, ({ riderId }) => riderId ?? '');
  const rides = trip.riders.map((rider): DayRide => {
    const ofRider = records[rider.id];
    const state = childState(trip, ofRider, rider.plan);
    return {
      run,
      trip,
      rider,
      riderId: rider.id,
      // A guest's id was chosen by a phone, so it must not be taken for a student's.
      childId: rider.guest ? (rider.matchedTo ?? null) : rider.id,
      guestName: rider.guest ? rider.name : undefined,
      state,
      recorded: rider.plan ? childState(trip, ofRider).status : state.status,
      standing: standingRecords(ofRider ?? []),
      refusals: refusals[rider.id] ?? [],
      lines: linesOf[rider.id] ?? [],
    };
  });
  for (const [id, taps] of Object.entries(refusals)) {
    if (trip.riders.some((rider) => rider.id === id)) continue;
    const guestName = taps.find((tap) => tap.guestName)?.guestName;
    if (!guestName && !taps.some(({ isStudent }) => isStudent)) continue;
    const whom = { childId: guestName ? null : id, guestName };
    rides.push({
      ...blankRide(run, id, trip),
      ...whom,
      refusals: taps,
      lines: linesOf[id] ?? [],
    });
  }
  return rides;
}

function ridesWithNoTrip(all: readonly CorrectionLine[]): DayRide[] {
  return statedWithNoTrip(all).map(({ line, status, lines }) => {
    const { busId, busNumber, date, direction, childId } = line;
    const ride = blankRide({ busId, busNumber, date, direction, tripId: null }, childId ?? '');
    const corrected = hasBoarded(status) || (isStatus(line.finding) && line.was !== 'not_marked');
    return { ...ride, state: { ...NOT_MARKED, status, corrected }, recorded: status, lines };
  });
}

/** A ride for each rider, and for anyone else whom a refused tap or a correction names. */
export function ridesIn({ trips, lines }: Pick<Excerpt, 'trips' | 'lines'>): DayRide[] {
  const linesOf = groupBy(lines, ({ tripId }) => tripId ?? 'no trip');
  return [
    ...trips.flatMap((trip) => ridesOfTrip(trip, linesOf[trip.id] ?? [])),
    ...ridesWithNoTrip(linesOf['no trip'] ?? []),
  ];
}

export function tripOfRun(
  trips: readonly TripFacts[],
  run: Omit<Run, 'tripId' | 'busNumber'>,
): TripFacts | undefined {
  return trips.find(
    ({ busId, date, direction, state }) =>
      busId === run.busId && date === run.date && direction === run.direction && state !== 'void',
  );
}

/** The child's ride on a run, blank if there is none. */
export function rideOnRun(
  excerpt: Pick<Excerpt, 'trips' | 'lines'>,
  run: Run,
  riderId: string,
): DayRide {
  const { busId, busNumber, date, direction, tripId } = run;
  const trip = excerpt.trips.find(({ id }) => id === tripId);
  const lines = excerpt.lines.filter(
    (line) =>
      line.riderId === riderId &&
      line.busId === busId &&
      line.date === date &&
      line.direction === direction,
  );
  const stored = ridesIn({ trips: trip ? [trip] : [], lines }).find(
    (ride) => ride.riderId === riderId && ride.run.tripId === tripId,
  );
  return stored ?? blankRide({ busId, busNumber, date, direction, tripId }, riderId, trip);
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
