import {
  byStopThenName,
  concernsOf,
  currentTrip,
  directionsRun,
  schoolDay,
  standingMarks,
  tally,
  toInstant,
} from '@school-transport/rules';
import type {
  Board,
  Bus,
  BusOverview,
  ClockedSchool,
  RefusedAction,
  Roster,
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

/** The open trip, and every trip dated or ended today. */
function recentTrips({ trips, school }: FakeBus, now: number): FakeTrip[] {
  const today = schoolDay(now, school.utcOffsetMinutes);
  return trips.filter(
    ({ trip }) =>
      trip.date === today || schoolDay(trip.endedAt ?? now, school.utcOffsetMinutes) === today,
  );
}

function counted({ trip, riders, marks }: FakeTrip): Trip & Tally {
  return { ...trip, ...tally(riders, standingMarks(marks)) };
}

export function overview(bus: FakeBus, now: number): BusOverview {
  const shown = shownTrip(bus, schoolDay(now, bus.school.utcOffsetMinutes));
  const concerns = recentTrips(bus, now).flatMap((record) => {
    const hasLateAction = record.log.some(
      ({ result }) => result.reason === 'trip_ended' || result.reason === 'trip_cancelled',
    );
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
    return [{ id, direction: trip.direction, action: what, reason, at: action.at }];
  });
}

export function rosterView(bus: FakeBus, now: number): Roster {
  const school = clockedSchool(bus.school, now);
  const shown = shownTrip(bus, school.today);
  const riders = shown?.riders ?? bus.students;
  const standing = standingMarks(shown?.marks ?? []);
  const recent = recentTrips(bus, now);
  const students = [...new Set([...bus.students, ...riders])].sort(byStopThenName).map((child) => ({
    ...child,
    boardedAt: standing.get(child.id)?.boarded?.markedAt ?? null,
    droppedAt: standing.get(child.id)?.dropped?.markedAt ?? null,
    onTrip: riders.includes(child),
    refused: recent.flatMap((record) => refusedFor(child.id, record)),
  }));
  return { bus: overview(bus, now), school, students, serverTime: toInstant(now) };
}
