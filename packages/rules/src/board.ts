import type {
  ActionReply,
  Board,
  BoardChanges,
  ChildRecord,
  Direction,
  Student,
  Trip,
  UnchangedBoard,
} from '@school-transport/types';
import { uniqBy } from 'es-toolkit';
import { childStates } from './child-state';
import { changedRecords, type Settlement } from './marking';
import { byStopThenName } from './names';
import { allRecords, sortRecords } from './records';
import { listedInWeek, noLists, packLists, type ListedChild } from './schedule';
import { currentTrip, directionsRun, justEndedTrip, tripsInView } from './trips-in-view';

/** A restore lifts a version by more than this, which is more than a bus makes in half a year. */
const RESTORE_GAP = 30_000;

export interface TripContents {
  trip: Trip;
  riders: Student[];
  records: ChildRecord[];
  /** The ids of the other Starts that joined it. */
  aliases: string[];
  /** It is from a day before the driver's scan, and was over then. Those who have left are not shown. */
  predatesScan?: boolean;
}

type Given = 'bus' | 'school' | 'usualMinutes' | 'version' | 'serverTime' | 'otherPhones';

export type DayLists = Record<Direction, Student[]>;

export interface BoardSources extends Pick<Board, Given> {
  /** At least the open trips, today's, and the last of an earlier day. */
  trips: TripContents[];
  /** Everyone with a ride or a plan on the bus, from today on. */
  children: ListedChild[];
  /** At least those listed who boarded another bus to school today. */
  rodeInElsewhere: string[];
}

/** Takes the school's id off each child, unless a driver needs it to tell two of these apart. */
function idHider(children: readonly Student[]): (child: Student) => Student {
  const firstWithName = new Map<string, string>();
  const namesakes = new Set<string>();
  for (const { id, name, classSection } of uniqBy(children, (child) => child.id)) {
    const key = `${name}\n${classSection}`.toLowerCase();
    const first = firstWithName.get(key);
    if (first) namesakes.add(first).add(id);
    else firstWithName.set(key, id);
  }
  return (child) => (namesakes.has(child.id) ? child : { ...child, externalId: undefined });
}

function withoutLeavers(contents: TripContents, listed: Student[]): TripContents {
  if (!contents.predatesScan) return contents;
  const ids = new Set(listed.map(({ id }) => id));
  const riders = contents.riders.filter(({ id }) => ids.has(id));
  return { ...contents, riders, records: contents.records.filter((it) => ids.has(it.studentId)) };
}

function ridersOf({ trip, riders, records }: Omit<TripContents, 'aliases'>): Student[] {
  if (!riders.some(({ guest }) => guest)) return [...riders];
  const states = childStates(trip, riders, records);
  return riders.filter(({ id }) => states.has(id));
}

export function eitherList({ to_school, from_school }: DayLists): Student[] {
  return [...new Map([...from_school, ...to_school].map((child) => [child.id, child])).values()];
}

export function boardOf({
  trips: stored,
  children,
  rodeInElsewhere,
  ...given
}: BoardSources): Board {
  const { today } = given.school;
  const week = listedInWeek(children, given.bus.id, today);
  const listed = week.map(({ child }) => child);
  const contents = stored.map((each) => withoutLeavers(each, listed));
  const known = contents.map(({ trip }) => trip);
  const ended = justEndedTrip(known, today, Date.parse(given.serverTime));
  const trips = ended ? [ended] : tripsInView(known, today);
  const inView = contents.filter(({ trip }) => trips.includes(trip));
  const trip = currentTrip(trips, today);
  const shown = inView.find((each) => each.trip === trip);
  const others = inView.filter((each) => each !== shown);
  const rodeIn = inView
    .filter((each) => each.trip.date === today && each.trip.direction === 'to_school')
    .flatMap(({ records }) => records.filter(({ kind, undone }) => kind === 'boarded' && !undone))
    .map(({ studentId }) => studentId);
  const listToday = (direction: Direction): Student[] =>
    week.filter((each) => each[direction].includes(0)).map(({ child }) => child);
  const todays = { to_school: listToday('to_school'), from_school: listToday('from_school') };
  const riders = shown ? ridersOf(shown) : eitherList(todays);
  const hideId = idHider([...inView.flatMap(ridersOf), ...listed]);
  const students = riders.map(hideId).sort(byStopThenName);
  const { others: unseen, ...lists } = packLists({ students, lists: noLists(today) }, week);
  const homeward = new Set(todays.from_school.map(({ id }) => id));
  return {
    ...given,
    trip,
    students,
    ...sortRecords(shown?.records ?? []),
    lists: { ...lists, others: unseen.map(hideId) },
    trips,
    otherTrips: {
      ...sortRecords(others.flatMap(({ records }) => records)),
      guests: others.flatMap(ridersOf).filter(({ guest }) => guest),
    },
    ...(ended && {
      justEnded: {
        tripId: ended.id,
        riders: inView.flatMap(ridersOf).map(hideId).sort(byStopThenName),
      },
    }),
    tripAliases: Object.fromEntries(
      inView.flatMap((each) => each.aliases.map((alias) => [alias, each.trip.id])),
    ),
    rodeInIds: [...new Set([...rodeIn, ...rodeInElsewhere.filter((id) => homeward.has(id))])],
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
  const { version, today, utcOffsetMinutes, serverTime, otherPhones } = pulse;
  const isSame =
    version === board.version &&
    today === board.school.today &&
    utcOffsetMinutes === board.school.utcOffsetMinutes;
  return isSame ? { ...board, serverTime, otherPhones } : undefined;
}
