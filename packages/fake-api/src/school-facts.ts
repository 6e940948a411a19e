import {
  claimOf,
  CORRECTIONS_SHOWN_MS,
  DIRECTIONS,
  groupBy,
  readSchool,
  toInstant,
  type BusFacts,
  type ChildFacts,
  type CorrectionLine,
  type Delisting,
  type Reading,
  type RefusalFacts,
  type RoundFacts,
  type TripFacts,
} from '@school-transport/rules';
import { riding } from './riders';
import { secondedIds } from './seconded';
import type { FakeBus, FakeSchool, FakeState, FakeTrip } from './state';
import { busView, clockedSchool } from './views';

function busFacts(bus: FakeBus): BusFacts {
  const { students, code, lastHeardAt } = bus;
  const listed = {
    to_school: riding(students, 'to_school').length,
    from_school: riding(students, 'from_school').length,
  };
  return { ...busView(bus), active: true, hasDriverCode: code !== null, lastHeardAt, listed };
}

function refusalsOf(stored: FakeTrip): RefusalFacts[] {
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
    return { ...tap, action: claimOf(action).kind };
  });
}

function tripFacts(bus: FakeBus, stored: FakeTrip): TripFacts {
  const { trip, riders, marks, log, matches, driverName = null, busCheckedBy = null } = stored;
  const drops = marks.filter(({ kind, undone }) => kind === 'dropped' && !undone);
  const nameOf = new Map(log.map(({ action }) => [action.id, action.driverName]));
  return {
    ...trip,
    busNumber: bus.number,
    driverName,
    busCheckedBy,
    predatesFlags: false,
    firstDropAt: drops.map(({ markedAt }) => markedAt).sort()[0] ?? null,
    riders: riders.map(({ id, name, classSection, stopName, stopOrder, guest }) => {
      return { id, name, classSection, stopName, stopOrder, guest, matchedTo: matches?.[id] };
    }),
    records: marks.map((record) => ({ ...record, markedBy: nameOf.get(record.id) })),
    refusals: refusalsOf(stored),
  };
}

function roundsOf(trips: TripFacts[]): RoundFacts[] {
  const run = trips.filter(({ state }) => state !== 'void');
  return [...groupBy(run, ({ date, direction }) => date + direction).values()].map((round) => {
    const { date, direction } = round[0] as TripFacts;
    return {
      date,
      direction,
      trips: round.map(({ busId, startedAt, endedAt }) => [
        busId,
        Date.parse(startedAt),
        endedAt ? Date.parse(endedAt) : null,
      ]),
    };
  });
}

/** A child who rides two buses is on both lists, each time for one direction only. */
function childFacts(fleet: FakeBus[]): ChildFacts[] {
  const children = new Map<string, ChildFacts>();
  for (const onRoster of [false, true]) {
    for (const bus of fleet) {
      for (const child of onRoster ? bus.students : bus.former.map(({ child }) => child)) {
        const { id, name, classSection, externalId = id, stopName, stopOrder, only } = child;
        const known = children.get(id);
        const seats =
          known?.onRoster === onRoster ? known.seats : { to_school: null, from_school: null };
        for (const way of only ? [only] : DIRECTIONS)
          seats[way] = { busId: bus.id, stopName, stopOrder };
        children.set(id, { id, name, classSection, externalId, onRoster, seats });
      }
    }
  }
  return [...children.values()];
}

function delistingsOf({ id: busId, former }: FakeBus): Delisting[] {
  const home = former.filter(({ child }) => child.only !== 'to_school');
  const latest = new Map(home.map(({ child, until }) => [child.id, until]));
  return [...latest].map(([childId, at]) => ({ childId, busId, at }));
}

/** Everything that the fake holds of a school, read by the rules that the server uses. */
export function readingOf(state: FakeState, school: FakeSchool): Reading {
  const fleet = [...state.buses.values()].filter((bus) => bus.school === school);
  const trips = fleet.flatMap((bus) => bus.trips.map((stored) => tripFacts(bus, stored)));
  const now = state.now();
  return readSchool({
    school: clockedSchool(school, now),
    now,
    buses: fleet.map(busFacts),
    rounds: roundsOf(trips),
    delistings: fleet.flatMap(delistingsOf),
    trips,
    children: childFacts(fleet),
    corrections: state.corrections.filter(({ busId }) => state.buses.get(busId)?.school === school),
  });
}

export function correctedLately({ facts }: Reading): CorrectionLine[] {
  return facts.corrections.filter(({ at }) => facts.now - Date.parse(at) < CORRECTIONS_SHOWN_MS);
}
