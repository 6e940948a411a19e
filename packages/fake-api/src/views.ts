import {
  byStopThenName,
  concernsOf,
  currentTrip,
  directionsRun,
  gaps,
  LATE_REFUSALS,
  schoolDay,
  standingMarks,
  tally,
  toInstant,
  WATCHED_FOR_MS,
} from '@school-transport/rules';
import type {
  Board,
  Bus,
  BusOverview,
  ClockedSchool,
  RefusedAction,
  Roster,
  RosterEntry,
  School,
  Tally,
  Trip,
} from '@school-transport/types';
import type { FakeBus, FakeSchool, FakeTrip } from './state';

export function schoolView({ id, name, code, city }: FakeSchool): School {
  return { id, name, code, city };
}

export function clockedSchool(school: FakeSchool, now: number): ClockedSchool {
  const { utcOffsetMinutes } = school;
  const today = schoolDay(now, utcOffsetMinutes);
  return { ...schoolView(school), timezone: 'Fixed offset', utcOffsetMinutes, today };
}

export function busView({ id, number, routeName, capacity }: FakeBus): Bus {
  return { id, number, routeName, capacity };
}

export function tripsOf(bus: FakeBus): Trip[] {
  return bus.trips.map(({ trip }) => trip);
}

function shownTrip(bus: FakeBus, today: string): FakeTrip | undefined {
  const shown = currentTrip(tripsOf(bus), today);
  return bus.trips.find(({ trip }) => trip === shown);
}

export function boardView(bus: FakeBus, now: number): Board {
  const school = clockedSchool(bus.school, now);
  const shown = shownTrip(bus, school.today);
  const morningMarks = bus.trips
    .filter(({ trip }) => trip.date === school.today && trip.direction === 'to_school')
    .flatMap(({ marks }) => marks);
  return {
    bus: busView(bus),
    school,
    students: [...(shown?.riders ?? bus.students)].sort(byStopThenName),
    trip: shown?.trip ?? null,
    marks: shown?.marks ?? [],
    rodeInIds: [...standingMarks(morningMarks).keys()],
    directionsRun: directionsRun(tripsOf(bus), school.today),
    version: bus.version,
    serverTime: toInstant(now),
  };
}

function lateActions({ log }: FakeTrip): FakeTrip['log'] {
  return log.filter(({ result }) => result.reason && LATE_REFUSALS.includes(result.reason));
}

/** The open trip, and those still watched. */
function recentTrips({ trips }: FakeBus, now: number): FakeTrip[] {
  return trips.filter((record) => {
    const { endedAt } = record.trip;
    if (!endedAt) return true;
    const lastNews = lateActions(record).at(-1)?.receivedAt ?? Date.parse(endedAt);
    return now - lastNews < WATCHED_FOR_MS;
  });
}

function counted({ trip, riders, marks }: FakeTrip): Trip & Tally {
  return { ...trip, ...tally(riders, standingMarks(marks)) };
}

export function overview(bus: FakeBus, now: number): BusOverview {
  const shown = shownTrip(bus, schoolDay(now, bus.school.utcOffsetMinutes));
  const concerns = recentTrips(bus, now).flatMap((record) => {
    const hasLateAction = lateActions(record).length > 0;
    return concernsOf({ ...counted(record), hasLateAction }, bus.lastHeardAt, now);
  });
  return {
    ...busView(bus),
    studentCount: bus.students.length,
    hasDriverCode: bus.code !== null,
    utcOffsetMinutes: bus.school.utcOffsetMinutes,
    trip: shown ? counted(shown) : null,
    lastHeardAt: bus.lastHeardAt,
    concerns,
  };
}

function refusedFor(studentId: string, { trip, log }: FakeTrip): RefusedAction[] {
  const childOf = new Map<string, string | undefined>();
  return log.flatMap(({ action, result: { id, reason } }) => {
    childOf.set(id, action.type === 'mark' ? action.studentId : childOf.get(action.markId));
    if (!reason || childOf.get(id) !== studentId) return [];
    const what = action.type === 'mark' ? action.kind : 'undo';
    return [
      { id, tripId: trip.id, direction: trip.direction, action: what, reason, at: action.at },
    ];
  });
}

function undroppedOn(studentId: string, { trip, marks }: FakeTrip): RosterEntry['undropped'] {
  const standing = standingMarks(marks);
  const boarded = standing.get(studentId)?.boarded;
  const { stillOnBus } = gaps(trip.direction, [{ id: studentId }], standing);
  const left = trip.state === 'completed' && stillOnBus.length > 0;
  return left && boarded ? [{ tripId: trip.id, boardedAt: boarded.markedAt }] : [];
}

export function rosterView(bus: FakeBus, now: number): Roster {
  const school = clockedSchool(bus.school, now);
  const shown = shownTrip(bus, school.today);
  const riders = shown?.riders ?? bus.students;
  const standing = standingMarks(shown?.marks ?? []);
  const recent = recentTrips(bus, now);
  const everyone = new Set([...bus.students, ...recent.flatMap((record) => record.riders)]);
  const students = [...everyone]
    .sort(byStopThenName)
    .map((child) => ({
      ...child,
      boardedAt: standing.get(child.id)?.boarded?.markedAt ?? null,
      droppedAt: standing.get(child.id)?.dropped?.markedAt ?? null,
      onTrip: riders.includes(child),
      onList: bus.students.includes(child),
      undropped: recent.flatMap((record) => undroppedOn(child.id, record)),
      refused: recent.flatMap((record) => refusedFor(child.id, record)),
    }))
    .filter(
      (child) => child.onTrip || child.onList || child.undropped.length + child.refused.length > 0,
    );
  return { bus: overview(bus, now), school, students, serverTime: toInstant(now) };
}
