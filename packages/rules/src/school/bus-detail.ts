import {
  MOST_EVENTS_SHOWN,
  type Listing,
  type RefusedAction,
  type Roster,
  type RosterEntry,
  type Student,
} from '@school-transport/types';
import { groupBy } from '../group-by';
import { byStart, currentTrip, tripsInView } from '../trips-in-view';
import { byStopThenName } from '../names';
import { isExplanation } from '../records';
import { toInstant } from '../time';
import { BRIEF_KIND, counted, overviewOf, tallyOfRiders } from './bus-list';
import { byRideOrder, isRecorded, refOf, rideView, type DayRide } from './child-days';
import type { BusFacts, ChildFacts, CorrectionLine, Seat, TripFacts } from './facts';
import { lateActions, tappedOf } from './flags';
import type { Reading } from './reading';
import type { Runs } from './runs';
import { correctionsShown } from './today';

export function listingOf(runs: Runs, student: ChildFacts | undefined): Listing {
  const listed = (seat: Seat | null | undefined): Listing['to_school'] => {
    if (!seat || !student?.onRoster) return null;
    const { busId, stopName } = seat;
    return { busId, busNumber: runs.buses.get(busId)?.number ?? '', stopName };
  };
  const { to_school, from_school } = student?.seats ?? {};
  return { to_school: listed(to_school), from_school: listed(from_school) };
}

/** A ride's marks, for readers that know nothing else. They never make an open case look closed. */
export function bareMarks(ride?: DayRide): Pick<RosterEntry, 'boardedAt' | 'droppedAt'> {
  const { boarding, leaving } = ride?.standing ?? {};
  const looksArrived = ride?.run.direction === 'to_school' && leaving;
  const isDropped = ride?.state.status === 'dropped' && !ride.gap;
  return {
    boardedAt: (!looksArrived && boarding?.markedAt) || null,
    droppedAt: (isDropped && leaving?.markedAt) || null,
  };
}

function refusedByChild(trips: TripFacts[]): Map<string | undefined, RefusedAction[]> {
  const all = trips.flatMap(({ id: tripId, direction, refusals }) =>
    refusals.flatMap((tap) => {
      const action = tappedOf(tap);
      if (isExplanation(action) || tap.review === 'counted') return [];
      const { id, studentId, tappedAt: at } = tap;
      const shown = { id, tripId, direction, action, at, reason: tap.reason };
      return { studentId, shown };
    }),
  );
  return new Map(
    [...groupBy(all, ({ studentId }) => studentId)].map(([id, taps]) => [
      id,
      taps.slice(-MOST_EVENTS_SHOWN).map(({ shown }) => shown),
    ]),
  );
}

function isInView({ run, trip }: DayRide, runs: Runs): boolean {
  return run.date === runs.today || trip?.state === 'in_progress';
}

interface Row {
  who: Student;
  student?: ChildFacts;
  rides: DayRide[];
  onList: boolean;
}

/** The bus's lists, then anyone else on a trip in view or named by a flag. A guest has a row too. */
function rowsOf(reading: Reading, busId: string, shown: TripFacts | null): Row[] {
  const { facts, days, runs, flags } = reading;
  const rows = new Map<string, Row>();
  const late = facts.trips.filter((trip) => trip.busId === busId).flatMap(lateActions);
  const namedLate = new Set(late.map(({ studentId }) => studentId));
  for (const student of facts.children) {
    const { to_school, from_school } = student.seats;
    const seats = [student.seats[shown?.direction ?? 'to_school'], to_school, from_school];
    const seat = student.onRoster ? seats.find((each) => each?.busId === busId) : undefined;
    if (!seat && !namedLate.has(student.id)) continue;
    const { stopName, stopOrder } = seat ?? { stopName: '', stopOrder: 0 };
    const who = { ...refOf(student), stopName, stopOrder };
    rows.set(student.id, { who, student, rides: [], onList: Boolean(seat) });
  }

  const flagged = new Set(flags.flatMap(({ rides }) => rides));
  for (const { student, rides } of days) {
    for (const ride of rides) {
      const { run, rider, child } = ride;
      if (run.busId !== busId || !(isInView(ride, runs) || flagged.has(ride))) continue;
      if (rider?.guest && !isRecorded(ride)) continue;
      const key = rider?.guest ? run.tripId + rider.id : child.id;
      const { matchedTo, ...who } = rider ?? { ...child, stopName: '', stopOrder: 0 };
      const row = rows.get(key) ?? { who, student, rides: [], onList: false };
      row.rides.push(ride);
      rows.set(key, row);
    }
  }
  return [...rows.values()].sort((a, b) => byStopThenName(a.who, b.who));
}

/** The facts must hold the bus's listed children, and every rider of its trips in view. */
export function rosterOf(
  reading: Reading,
  busId: string,
  lately: readonly CorrectionLine[],
): Roster {
  const { facts, runs } = reading;
  const trips = facts.trips.filter((trip) => trip.busId === busId).sort(byStart);
  const [inView, shown] = [tripsInView(trips, runs.today), currentTrip(trips, runs.today)];
  const flags = reading.flags.map(({ flag }) => flag).filter((flag) => flag.busId === busId);
  const late = trips.filter((trip) => lateActions(trip).length > 0);
  const refused = refusedByChild(
    trips.filter((trip) => inView.includes(trip) || late.includes(trip)),
  );
  const students = rowsOf(reading, busId, shown).map(({ who, student, rides, onList }) => {
    const onShown = rides.find(({ trip, rider }) => rider && trip === shown);
    return {
      ...who,
      rides: rides
        .filter((ride) => isInView(ride, runs))
        .sort(byRideOrder)
        .map(rideView),
      listing: listingOf(runs, student),
      ...(who.guest && student && { matchedTo: { id: student.id, name: student.name } }),
      onList,
      ...bareMarks(onShown),
      onTrip: !shown || onShown !== undefined,
      undropped: rides.flatMap(({ gap, trip, standing: { boarding } }) =>
        gap && BRIEF_KIND[gap.kind] === 'child_not_dropped' && trip && boarding
          ? { tripId: trip.id, boardedAt: boarding.markedAt }
          : [],
      ),
      refused: refused.get(who.id) ?? [],
    };
  });
  const bus = runs.buses.get(busId) as BusFacts;
  return {
    bus: overviewOf(facts, bus, shown && counted(shown, tallyOfRiders), flags),
    school: facts.school,
    trips: inView.map((trip) => counted(trip, tallyOfRiders)),
    students,
    corrections: correctionsShown(reading, lately),
    serverTime: toInstant(facts.now),
  };
}
