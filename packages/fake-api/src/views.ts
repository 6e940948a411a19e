import {
  byStopThenName,
  concernsOf,
  currentTrip,
  childState,
  childStates,
  claimOf,
  isExplanation,
  LATE_REFUSALS,
  schoolDay,
  tally,
  toInstant,
  WATCHED_FOR_MS,
} from '@school-transport/rules';
import type {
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
  return { ...trip, ...tally(childStates(trip, riders, marks).values()) };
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
    childOf.set(
      id,
      action.type === 'undo' ? childOf.get(action.markId) : claimOf(action).studentId,
    );
    if (!reason || childOf.get(id) !== studentId) return [];
    const what = action.type === 'undo' ? 'undo' : claimOf(action).kind;
    if (isExplanation(what)) return [];
    return [
      { id, tripId: trip.id, direction: trip.direction, action: what, reason, at: action.at },
    ];
  });
}

function undroppedOn(studentId: string, { trip, marks }: FakeTrip): RosterEntry['undropped'] {
  const ofChild = marks.filter((mark) => mark.studentId === studentId);
  const { status, boardedAt } = childState(trip, ofChild);
  return status === 'not_dropped' && boardedAt ? [{ tripId: trip.id, boardedAt }] : [];
}

export function rosterView(bus: FakeBus, now: number): Roster {
  const school = clockedSchool(bus.school, now);
  const shown = shownTrip(bus, school.today);
  const riders = shown?.riders ?? bus.students;
  const states = shown && childStates(shown.trip, riders, shown.marks);
  const recent = recentTrips(bus, now);
  const everyone = new Set([...bus.students, ...recent.flatMap((record) => record.riders)]);
  const students = [...everyone]
    .sort(byStopThenName)
    .map((child) => ({
      ...child,
      boardedAt: states?.get(child.id)?.boardedAt ?? null,
      droppedAt: states?.get(child.id)?.droppedAt ?? null,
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
