import {
  addDays,
  claimOf,
  DAY_MS,
  dueOn,
  endOfDay,
  habitOf,
  listedOn,
  MINUTE_MS,
  sameWeekdays,
  seatsOn,
  toInstant,
  type BusFacts,
  type ChildFacts,
  type DayFacts,
  type DaySpan,
  type Excerpt,
  type Habit,
  type RefusalFacts,
  type TripFacts,
} from '@school-transport/rules';
import type { Direction } from '@school-transport/types';
import { secondedIds } from './seconded';
import type { FakeBus, FakeSchool, FakeState, FakeTrip } from './state';
import { busView, childrenOf, clockedSchool, fleetOf } from './views';

function spanOf({ utcOffsetMinutes }: FakeSchool, date: string): DaySpan {
  return {
    date,
    startsAt: endOfDay(addDays(date, -1), utcOffsetMinutes) + 1,
    endsAt: endOfDay(date, utcOffsetMinutes),
  };
}

export function busFacts(bus: FakeBus): BusFacts {
  return {
    ...busView(bus),
    active: true,
    hasDriverCode: bus.code !== null,
    lastHeardAt: bus.lastHeardAt,
  };
}

function refusalsOf(state: FakeState, { school }: FakeBus, stored: FakeTrip): RefusalFacts[] {
  const childOf = new Map<string, string | undefined>();
  return stored.log.flatMap(({ action, result, sessionId, receivedAt, review, declinedBy }) => {
    const { id, at: tappedAt, driverName: markedBy } = action;
    const studentId =
      action.type === 'undo' ? childOf.get(action.markId) : claimOf(action).studentId;
    childOf.set(id, studentId);
    const { reason } = result;
    if (!reason) return [];
    const tap = {
      id,
      studentId,
      isStudent: state.children.get(studentId ?? '')?.school === school,
      markedBy,
      reason,
      review,
      declinedBy,
      sessionId,
      tappedAt,
      receivedAt: toInstant(receivedAt),
    };
    if (action.type === 'undo') {
      const seconded = secondedIds(stored, sessionId).includes(action.markId);
      return { ...tap, action: 'undo', markId: action.markId, seconded };
    }
    if (action.type === 'guest') return { ...tap, action: 'guest', guestName: action.name };
    return {
      ...tap,
      action: claimOf(action).kind,
      ...(action.type === 'mark' && { metBy: action.metBy }),
    };
  });
}

function tripFacts(state: FakeState, bus: FakeBus, stored: FakeTrip): TripFacts {
  const { trip, riders, marks, log, matches } = stored;
  const { driverName = null, driverPhone = null, busCheckedBy = null } = stored;
  const nameOf = new Map(log.map(({ action }) => [action.id, action.driverName]));
  return {
    ...trip,
    busNumber: bus.number,
    driverName,
    driverPhone,
    busCheckedBy,
    predatesFlags: false,
    utcOffsetMinutes: bus.school.utcOffsetMinutes,
    riders: riders.map(({ id, name, classSection, stopName, stopOrder, guest, plan }) => {
      return { id, name, classSection, stopName, stopOrder, guest, plan, matchedTo: matches?.[id] };
    }),
    records: marks.map((record) => ({ ...record, markedBy: nameOf.get(record.id) })),
    refusals: refusalsOf(state, bus, stored),
  };
}

function lengthOf({ marks, endReceivedAt }: FakeTrip): number[] {
  const boardings = marks.filter(({ kind, undone }) => kind === 'boarded' && !undone);
  const first = Math.min(...boardings.map(({ markedAt }) => Date.parse(markedAt)));
  return endReceivedAt && boardings.length > 0
    ? [Math.round((Date.parse(endReceivedAt) - first) / MINUTE_MS)]
    : [];
}

export function habitsOf(state: FakeState, bus: FakeBus, date: string): Record<Direction, Habit> {
  const habit = (direction: Direction): Habit => {
    const earlier = bus.trips
      .filter(
        ({ trip }) => trip.date < date && trip.direction === direction && trip.state !== 'void',
      )
      .sort((a, b) => b.trip.date.localeCompare(a.trip.date));
    const lastWord = state.corrections
      .filter(
        (line) =>
          line.busId === bus.id &&
          line.direction === direction &&
          line.flag === 'bus_not_started' &&
          line.date < date,
      )
      .at(-1);
    const isUnused =
      lastWord?.finding === 'ran_unrecorded' && lastWord.date > (earlier[0]?.trip.date ?? '');
    const starts = earlier
      .filter(({ trip }) => !isUnused && sameWeekdays(date).includes(trip.date))
      .map(
        ({ trip, openings }) =>
          Date.parse(openings[0]?.receivedAt ?? trip.startedAt) -
          spanOf(bus.school, trip.date).startsAt,
      )
      .map((ms) => ms / MINUTE_MS);
    return habitOf(direction, { lengths: earlier.flatMap(lengthOf), starts }, null);
  };
  return { to_school: habit('to_school'), from_school: habit('from_school') };
}

/** Everything that the fake holds of a school. */
export function excerptOf(state: FakeState, school: FakeSchool): Excerpt {
  const { today } = clockedSchool(school, state.now());
  const children = childrenOf(state, school).map((child): ChildFacts => {
    const { id, name, classSection, externalId = id, guardianPhone, medicalNote } = child.student;
    const ride = child.rides.find(({ endedAt }) => !endedAt);
    const seats = seatsOn(child, spanOf(school, today));
    const usualBusId = (ride ?? child.rides.at(-1))?.busId;
    return {
      id,
      name,
      classSection,
      externalId,
      guardianPhone,
      medicalNote,
      onRoster: ride !== undefined,
      seats,
      usualBusId,
    };
  });
  return {
    today,
    trips: fleetOf(state, school).flatMap((bus) =>
      bus.trips.map((stored) => tripFacts(state, bus, stored)),
    ),
    lines: state.corrections.filter(({ busId }) => state.buses.get(busId)?.school === school),
    children: new Map(children.map((child) => [child.id, child])),
  };
}

export function dayFacts(
  state: FakeState,
  school: FakeSchool,
  { trips, lines }: Excerpt,
  date: string,
): DayFacts {
  const span = spanOf(school, date);
  const fleet = fleetOf(state, school);
  const due = new Map(
    childrenOf(state, school).map((child) => [child.studentId, dueOn(child, span)]),
  );
  const isOfDay = (at: string): boolean =>
    span.startsAt <= Date.parse(at) && Date.parse(at) < span.startsAt + DAY_MS;
  return {
    date,
    startsAt: span.startsAt,
    now: state.now(),
    buses: fleet.map(({ id, number }) => ({
      id,
      number,
      listed: listedOn(id, [...due.values()]),
      trips: trips.filter((trip) => trip.busId === id && trip.date === date),
      lines: lines.filter((line) => line.busId === id && line.date === date),
    })),
    habits: new Map(fleet.map((bus) => [bus.id, habitsOf(state, bus, date)])),
    due,
    helpRequests: fleet.flatMap(({ id: busId, helpRequests }) =>
      helpRequests
        .filter(({ receivedAt }) => isOfDay(receivedAt))
        .map(({ id, tripId = null, receivedAt }) => ({ id, busId, tripId, receivedAt })),
    ),
    held: fleet.flatMap(({ id: busId, phones }) =>
      [...phones.values()]
        .flatMap(({ held }) => held.filter((run) => run.date === date))
        .map(({ direction }) => ({ busId, direction })),
    ),
  };
}
