import type { ChildStatus, CorrectionKind, FlagKind } from '@school-transport/types';
import { hasBoarded, PLACE_OF } from '../child-state';
import { decidingRecord } from '../records';
import { DISPUTES } from '../refusals';
import {
  blankRide,
  byRideOrder,
  isRecorded,
  rideIn,
  ridesOf,
  type ChildDay,
  type DayRide,
  type Gap,
} from './child-days';
import type { RefusalFacts } from './facts';
import { forgottenAt, type Runs } from './runs';

/** What corrections have closed, each with its finding. */
export type Closed = ReadonlyMap<string | null, CorrectionKind>;

type Finder = (ride: DayRide, day: ChildDay, runs: Runs) => Gap | undefined;

export function isDispute({ reason, review }: RefusalFacts): boolean {
  return review ? review === 'disputed' : DISPUTES.includes(reason);
}

/** The taps that say this child left the bus in another way than the record does. */
export function disputesOf({ trip, rider, state, standing }: DayRide): RefusalFacts[] {
  if (!trip || !standing.leaving) return [];
  return trip.refusals.filter(
    (tap) => tap.studentId === rider?.id && isDispute(tap) && tap.action !== state.status,
  );
}

function gap(kind: FlagKind, since: number | string, { subject }: DayRide): Gap {
  return { kind, since: new Date(since).getTime(), subject };
}

function otherBoardings(ride: DayRide, day: ChildDay): DayRide[] {
  return ridesOf(day, ride.run.direction).filter(
    (other) => other !== ride && hasBoarded(other.state.status),
  );
}

/** Whether a bus that the child was moved to has them. The one that they came from does not count. */
function isTakenOn(ride: DayRide, other: DayRide): boolean {
  if (PLACE_OF[other.state.status] === 'left_early') return byRideOrder(other, ride) > 0;
  const { droppedAt } = other.state;
  return !droppedAt || droppedAt >= (ride.state.boardedAt ?? '');
}

/** When no bus that could have taken the child was running any longer. */
function overAt({ run, trip, standing }: DayRide, runs: Runs): number | undefined {
  const said = decidingRecord(standing);
  const saidAt =
    trip && said ? Math.max(Date.parse(trip.startedAt), Date.parse(said.tappedAt)) : Infinity;
  return runs.overAt(run.date, run.direction, saidAt);
}

const none: Finder = () => undefined;

const GAP_OF: Record<ChildStatus, Finder> = {
  not_marked: none,
  absent: none,
  collected: none,
  staying: none,
  boarded: none,
  dropped: none,
  on_bus: (ride, _day, runs) =>
    ride.trip?.direction === 'from_school' && runs.isAbandoned(ride.trip)
      ? gap('open_too_long', forgottenAt(ride.trip), ride)
      : undefined,
  not_dropped: (ride) => gap('child_not_dropped', ride.trip?.endedAt ?? 0, ride),
  returned: (ride, day) => {
    const since = ride.standing.leaving?.markedAt ?? '';
    // A boarding from before they were brought back says nothing of who has them now.
    const isLater = ({ standing }: DayRide): boolean => (standing.boarding?.markedAt ?? '') > since;
    return otherBoardings(ride, day).some(isLater) ? undefined : gap('brought_back', since, ride);
  },
  transferred: (ride, day, runs) => {
    const { date, direction } = ride.run;
    if (otherBoardings(ride, day).some((other) => isTakenOn(ride, other))) return undefined;
    const isOver = overAt(ride, runs) !== undefined || !runs.hasTrips(date, direction);
    return isOver ? gap('moved_not_found', ride.standing.leaving?.markedAt ?? 0, ride) : undefined;
  },
  other_bus: (ride, day, runs) => {
    const since = overAt(ride, runs);
    const isMissing = runs.isFresh(day.date, since) && otherBoardings(ride, day).length === 0;
    return isMissing ? gap('other_bus_not_found', since, ride) : undefined;
  },
};

/** Rode in, and nothing at all is recorded of their way home. */
export function awaitsRideHome(day: ChildDay, now: number): boolean {
  return rideIn(day, now) !== undefined && !ridesOf(day, 'from_school').some(isRecorded);
}

/** Whether a gap in this day can turn on the school's rounds, and not only on the child's own trips. */
export function turnsOnRounds(day: ChildDay, runs: Runs): boolean {
  const isElsewhere = ({ state: { status } }: DayRide): boolean =>
    status === 'transferred' || status === 'other_bus';
  if (day.date < runs.yesterday) return false;
  return day.rides.some(isElsewhere) || awaitsRideHome(day, runs.now);
}

function homeSubject({ date, child }: ChildDay): string {
  return `home ${date} ${child.id}`;
}

/**
 * The run home that has gone without the child: one that listed them while it was overdue or at its
 * start, or does now. So a change of roster never takes the flag away.
 */
function missedRideHome(day: ChildDay, runs: Runs): [DayRide, Gap] | undefined {
  const { student, date, child } = day;
  if (!student || date < runs.yesterday || !awaitsRideHome(day, runs.now)) return undefined;
  const rides = ridesOf(day, 'from_school').filter(
    ({ rider, trip }) =>
      !rider?.guest && trip === runs.tripOf(trip?.busId ?? '', date, 'from_school'),
  );
  const listing = rides.filter(({ trip }) => trip).map(({ run }) => run.busId);
  if (student.onRoster && student.seats.from_school) listing.push(student.seats.from_school.busId);
  const missed = [
    ...listing.map((busId) => ({ busId, since: runs.homeRunDueSince(busId, date) })),
    ...runs.strandedOn(date, child.id).filter(({ busId }) => !listing.includes(busId)),
  ];
  for (const { busId, since } of missed) {
    if (!runs.isFresh(date, since)) continue;
    const ride =
      rides.find(({ run }) => run.busId === busId) ??
      blankRide(runs, child, { busId, date, direction: 'from_school' });
    return [ride, { kind: 'no_ride_home', since, subject: homeSubject(day) }];
  }
  return undefined;
}

/** Marks each ride that leaves the child unaccounted for, or did until a transporter closed it. */
export function findGaps(day: ChildDay, runs: Runs, closed: Closed): void {
  const note = (ride: DayRide, found: Gap | undefined): void => {
    const isWayHome = ride.run.direction === 'from_school' && !isRecorded(ride);
    ride.resolved = closed.get(isWayHome ? homeSubject(day) : ride.subject);
    if (!ride.resolved) ride.gap = found;
  };
  day.rides.sort(byRideOrder);
  for (const ride of day.rides) {
    if (ride.trip?.predatesFlags && !ride.state.corrected) continue;
    note(ride, GAP_OF[ride.state.status](ride, day, runs));
    const [dispute] = disputesOf(ride);
    if (dispute) ride.gap ??= gap('phones_disagree', dispute.receivedAt, ride);
  }
  const [ride, missed] = missedRideHome(day, runs) ?? [];
  if (!ride) return;
  if (!day.rides.includes(ride)) day.rides.push(ride);
  note(ride, missed);
}
