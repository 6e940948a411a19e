import {
  MOST_EVENTS_SHOWN,
  type BusOverview,
  type ClockedSchool,
  type CountedTrip,
  type Listing,
  type RefusedAction,
  type Roster,
  type Student,
} from '@school-transport/types';
import { groupBy } from 'es-toolkit';
import { childStates } from '../child-state';
import { tally } from '../counts';
import { byStopThenName } from '../names';
import { isExplanation } from '../records';
import { toInstant } from '../time';
import { currentTrip, tripsInView } from '../trips-in-view';
import { stillAboard } from './corrections';
import { personKey } from './child-days';
import type { BusFacts, ChildFacts, Excerpt, StoredFlag, TripFacts } from './facts';
import { byUrgency, levelCounts, type FlagCount } from './flag-changes';
import { childOf, refOf, rideView, whereaboutsView } from './flag-views';
import { byRideOrder, ridesIn, tappedOf, type DayRide } from './rides';
import type { Days } from './today';

/** What Bus List and Bus Detail share. */
export interface Fleet {
  school: ClockedSchool;
  days: Days;
  /** In the order of their numbers. */
  buses: BusFacts[];
  flagCounts: FlagCount[];
}

export function listingOf(student: ChildFacts | undefined): Listing {
  const listed = (seat: ChildFacts['seats']['to_school'] | undefined): Listing['to_school'] =>
    seat ? { busId: seat.busId, busNumber: seat.busNumber, stopName: seat.stopName } : null;
  return {
    to_school: listed(student?.seats.to_school),
    from_school: listed(student?.seats.from_school),
  };
}

const countedTrips = new WeakMap<TripFacts, CountedTrip>();

function counted(trip: TripFacts): CountedTrip {
  const {
    busNumber,
    driverPhone,
    predatesFlags,
    utcOffsetMinutes,
    riders,
    records,
    refusals,
    ...shown
  } = trip;
  const view = countedTrips.get(trip) ?? {
    ...shown,
    ...tally(childStates(trip, riders, records).values()),
  };
  countedTrips.set(trip, view);
  return view;
}

function overviewOf(
  { school, days }: Fleet,
  bus: BusFacts,
  trips: TripFacts[],
  counts: FlagCount[],
): BusOverview {
  const { active, ...shown } = bus;
  const listed = days[0].runs.buses.get(bus.id)?.bus.listed;
  const trip = currentTrip(trips, school.today);
  return {
    ...shown,
    studentCount: Math.max(listed?.to_school ?? 0, listed?.from_school ?? 0),
    utcOffsetMinutes: school.utcOffsetMinutes,
    trip: trip && counted(trip),
    levels: levelCounts(counts),
    firstFlag: counts.sort(byUrgency)[0]?.kind ?? null,
  };
}

/** A bus that has left the roster stays in view while it has a trip or a flag. */
export function busListOf(fleet: Fleet, openEarlier: TripFacts[]): BusOverview[] {
  const trips = [...openEarlier, ...fleet.days[0].facts.buses.flatMap(({ trips }) => trips)];
  const tripsOf = groupBy(trips, ({ busId }) => busId);
  const countsOf = groupBy(fleet.flagCounts, ({ busId }) => busId);
  return fleet.buses.flatMap((bus) => {
    const overview = overviewOf(fleet, bus, tripsOf[bus.id] ?? [], countsOf[bus.id] ?? []);
    return bus.active || overview.trip || overview.firstFlag ? overview : [];
  });
}

function refusedOn({ run: { tripId, direction }, refusals }: DayRide): RefusedAction[] {
  return refusals.flatMap((tap) => {
    const { id, reason, tappedAt: at } = tap;
    const action = tappedOf(tap);
    return !tripId || isExplanation(action) || tap.review === 'counted'
      ? []
      : { id, tripId, direction, action, reason, at };
  });
}

interface Row {
  who: Student;
  key: string;
  student?: ChildFacts;
  rides: DayRide[];
  onList: boolean;
}

/** The bus's lists, then anyone else with a ride on it. A guest has a row of their own. */
function rowsOf(busId: string, excerpt: Excerpt, shown: TripFacts | null): Row[] {
  const rows = new Map<string, Row>();
  for (const student of excerpt.children.values()) {
    const { to_school, from_school } = student.seats;
    const seats = [student.seats[shown?.direction ?? 'to_school'], to_school, from_school];
    const seat = seats.find((each) => each?.busId === busId);
    if (!seat) continue;
    const who = { ...refOf(student), stopName: seat.stopName, stopOrder: seat.stopOrder };
    rows.set(student.id, { who, key: student.id, student, rides: [], onList: true });
  }
  for (const ride of ridesIn(excerpt).sort(byRideOrder)) {
    const { run, trip, rider, riderId, childId, guestName, recorded, refusals } = ride;
    const isOnlyListed = recorded === 'not_marked' && refusals.length === 0;
    if (isOnlyListed && (guestName || trip?.state === 'void')) continue;
    const { matchedTo, ...who } = rider ?? {
      ...childOf(ride, excerpt.children),
      stopName: '',
      stopOrder: 0,
    };
    const id = guestName ? run.tripId + riderId : riderId;
    const student = excerpt.children.get(childId ?? '');
    const row = rows.get(id) ?? { who, key: personKey(ride), student, rides: [], onList: false };
    if (trip?.state !== 'void' || !isOnlyListed) row.rides.push(ride);
    rows.set(id, row);
  }
  return [...rows.values()].sort((a, b) => byStopThenName(a.who, b.who));
}

/** The excerpt must hold the bus's day and its open trips, and `open` the flags of their children. */
export function rosterOf(
  fleet: Fleet,
  bus: BusFacts,
  excerpt: Excerpt,
  { open, ...shown }: Pick<Roster, 'flags' | 'corrections'> & { open: StoredFlag[] },
): Roster {
  const { school, days } = fleet;
  const { trips, lines } = excerpt;
  const rows = rowsOf(bus.id, excerpt, currentTrip(trips, school.today));
  const students = rows.map(({ who, key, student, rides, onList }) => ({
    ...who,
    ...(student?.medicalNote && { medicalNote: student.medicalNote }),
    ...(student?.guardianPhone && { guardianPhone: student.guardianPhone }),
    rides: rides.map((ride) => rideView(ride, open)),
    listing: listingOf(student),
    ...(who.guest && student && { matchedTo: { id: student.id, name: student.name } }),
    onList,
    whereabouts: whereaboutsView(days, key),
    refused: rides.flatMap(refusedOn).slice(-MOST_EVENTS_SHOWN),
  }));
  const counts = fleet.flagCounts.filter(({ busId }) => busId === bus.id);
  return {
    bus: overviewOf(fleet, bus, trips, counts),
    school,
    trips: tripsInView(trips, school.today).map((trip) => ({
      ...counted(trip),
      stillAboard: stillAboard(trip, lines),
    })),
    students,
    ...shown,
    serverTime: toInstant(days[0].facts.now),
  };
}
