import type {
  ActionReply,
  Board,
  BoardChanges,
  ChildRecord,
  Student,
  Trip,
  UnchangedBoard,
} from '@school-transport/types';
import { childStates } from './child-state';
import { currentTrip, directionsRun, tripsInView } from './lifecycle';
import { changedRecords, type Settlement } from './marking';
import { byStopThenName } from './names';
import { allRecords, sortRecords } from './records';
import { MINUTE_MS } from './time';

/** A phone that only reads is noted this often. */
export const HEARD_EVERY_MS = 30_000;
export const OTHER_PHONE_SILENT_MS = 2 * MINUTE_MS;

/** A restore lifts a version by more than this, which is more than a bus makes in half a year. */
const RESTORE_GAP = 30_000;

export interface TripContents {
  trip: Trip;
  riders: Student[];
  records: ChildRecord[];
  /** The ids of the other Starts that joined it. */
  aliases: string[];
}

type Given = 'bus' | 'school' | 'lists' | 'version' | 'serverTime' | 'otherPhonesHeardAt';

export interface BoardSources extends Pick<Board, Given> {
  /** At least the open trips and today's. */
  trips: TripContents[];
  /** Those on the list from school who boarded another bus to school today. */
  rodeInElsewhere: string[];
}

/** In order, and with a school's id only where a driver needs it to tell two children apart. */
function forDriver(children: readonly Student[]): Student[] {
  const keyOf = ({ name, classSection }: Student): string =>
    `${name}\n${classSection}`.toLowerCase();
  const sharing = new Map<string, number>();
  for (const child of children) sharing.set(keyOf(child), (sharing.get(keyOf(child)) ?? 0) + 1);
  return children
    .map(({ externalId, ...child }) =>
      externalId && sharing.get(keyOf(child)) !== 1 ? { ...child, externalId } : child,
    )
    .sort(byStopThenName);
}

function ridersOf({ trip, riders, records }: Omit<TripContents, 'aliases'>): Student[] {
  const states = childStates(trip, riders, records);
  return riders.filter(({ id }) => states.has(id));
}

export function eitherList({ to_school, from_school }: Board['lists']): Student[] {
  return [...new Map([...from_school, ...to_school].map((child) => [child.id, child])).values()];
}

export function boardOf({ trips: contents, rodeInElsewhere, ...given }: BoardSources): Board {
  const { today } = given.school;
  const trips = tripsInView(
    contents.map(({ trip }) => trip),
    today,
  );
  const inView = contents.filter(({ trip }) => trips.includes(trip));
  const trip = currentTrip(trips, today);
  const shown = inView.find((each) => each.trip === trip);
  const others = inView.filter((each) => each !== shown);
  const rodeIn = inView
    .filter((each) => each.trip.date === today && each.trip.direction === 'to_school')
    .flatMap(({ records }) => records.filter(({ kind, undone }) => kind === 'boarded' && !undone))
    .map(({ studentId }) => studentId);
  return {
    ...given,
    trip,
    students: forDriver(shown ? ridersOf(shown) : eitherList(given.lists)),
    ...sortRecords(shown?.records ?? []),
    lists: {
      to_school: forDriver(given.lists.to_school),
      from_school: forDriver(given.lists.from_school),
    },
    trips,
    otherTrips: {
      ...sortRecords(others.flatMap(({ records }) => records)),
      guests: others.flatMap(ridersOf).filter(({ guest }) => guest),
    },
    tripAliases: Object.fromEntries(
      inView.flatMap((each) => each.aliases.map((alias) => [alias, each.trip.id])),
    ),
    rodeInIds: [...new Set([...rodeIn, ...rodeInElsewhere])],
    directionsRun: directionsRun(trips, today),
  };
}

/** The records of all the board's trips. */
export function boardRecords(board: Board): ChildRecord[] {
  return [...allRecords(board), ...allRecords(board.otherTrips)];
}

/** Whether a bus's version shows that it was put back from a backup after it had been `seen`. */
export function isRestoredSince(seen: number | undefined, version: number): boolean {
  return seen !== undefined && (version < seen || version - seen > RESTORE_GAP);
}

export function changesOf({ decisions, guests }: Settlement): BoardChanges {
  return { guests, ...sortRecords(changedRecords(decisions)) };
}

/**
 * The board after this phone's own batch, with no need to read it again; or nothing if something
 * else has changed too, or the batch was for a trip that the board does not show.
 */
export function boardAfter(board: Board, tripId: string, reply: ActionReply): Board | undefined {
  const { trip } = board;
  const { version, changes } = reply;
  if (version === board.version) return board;
  const isShown = trip && trip.id === (board.tripAliases[tripId] ?? tripId);
  if (!isShown || !changes || version !== board.version + 1) return undefined;

  const byId = new Map([...allRecords(board), ...allRecords(changes)].map((it) => [it.id, it]));
  const records = [...byId.values()];
  const riders = [...board.students, ...changes.guests];
  const students = ridersOf({ trip, riders, records }).sort(byStopThenName);
  const rodeIn = new Set(board.rodeInIds);
  if (trip.direction === 'to_school' && trip.date === board.school.today) {
    for (const { studentId } of changes.marks) rodeIn.delete(studentId);
    for (const { studentId, kind, undone } of records) {
      if (kind === 'boarded' && !undone) rodeIn.add(studentId);
    }
  }
  return { ...board, version, students, ...sortRecords(records), rodeInIds: [...rodeIn] };
}

/** The board brought up to the moment; or nothing if the day has turned and it must be read again. */
export function boardAsOf(board: Board, pulse: UnchangedBoard): Board | undefined {
  const { version, today, utcOffsetMinutes, serverTime, otherPhonesHeardAt } = pulse;
  const isSame =
    version === board.version &&
    today === board.school.today &&
    utcOffsetMinutes === board.school.utcOffsetMinutes;
  return isSame ? { ...board, serverTime, otherPhonesHeardAt } : undefined;
}

/** Whether a phone that has seen this trip has gone quiet, and so may hold taps for it. */
export function isOtherPhoneSilent(trip: Trip, heardAt: readonly string[], now: number): boolean {
  return heardAt
    .map((at) => Date.parse(at))
    .some(
      (at) =>
        at >= Date.parse(trip.startedAt) - HEARD_EVERY_MS && now - at >= OTHER_PHONE_SILENT_MS,
    );
}
