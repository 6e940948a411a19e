import {
  childState,
  childStates,
  directionsRun,
  eitherList,
  standingRecords,
  tally,
  tripsInView,
  type DayLists,
} from '@school-transport/rules';
import type {
  Board,
  ChildRecord,
  ChildState as State,
  Student,
  Tally,
} from '@school-transport/types';
import { shallow } from 'zustand/vanilla/shallow';
import { dayLists, expectingRodeIn } from './day-lists';
import { isAboutChild, type ChildEntry, type Entry } from './entry';
import { isMadeGood, splitUnsent } from './queue';
import { recordsOf, type Replay, type ReplayedTrip } from './replay';
import { choicesFor, questionsOf, type Questions, type TripChoices } from './trip-view';

/** What one row shows. It is flat, so a shallow comparison tells whether the row changed. */
export interface ChildState extends State {
  /** Whether this phone's taps for the child have reached the server. `saved` if it made none. */
  delivery: 'saved' | 'waiting' | 'not_saved' | 'refused';
}

/** The bus as of today, with this phone's Starts, Ends and guests. A mark does not change it. */
export type ShownBoard = Omit<
  Board,
  | 'marks'
  | 'explanations'
  | 'otherTrips'
  | 'justEnded'
  | 'tripAliases'
  | 'usualMinutes'
  | 'version'
  | 'lists'
> & {
  /** Today's. */
  lists: DayLists;
};

/** The children of the shown trip, and how this phone's taps stand. */
export interface BoardView extends TripChoices, Questions {
  children: ReadonlyMap<string, ChildState>;
  counts: Tally;
  /** Unsent actions for this bus, on any of its trips, that will be sent automatically. */
  waiting: number;
  /** Unsent actions that need `sendNotSaved`. */
  notSaved: number;
  /** Those of `notSaved` that date from before the last scan. */
  beforeScan: number;
  /** The `notSaved` actions themselves. */
  notSavedTaps: Entry[];
  /** Refused actions that are not made good, and that the driver has not dismissed. */
  refusals: Entry[];
}

interface Shown {
  board: ShownBoard;
  view: BoardView;
}

/** The earlier value if it has the same parts, so that whatever shows it need not draw again. */
function keep<T>(earlier: T | null | undefined, value: T): T {
  return earlier && shallow(earlier, value) ? earlier : value;
}

function keepParts<T extends object>(earlier: T | null | undefined, value: T): T {
  const parts = Object.entries(value).map(([key, part]) => [
    key,
    keep<unknown>(earlier?.[key as keyof T], part),
  ]);
  return keep(earlier, Object.fromEntries(parts) as T);
}

/** `expectedIds` rode in today, so an Absent from a phone that did not know is ignored. */
function statesOf(
  replayed: ReplayedTrip | undefined,
  students: Student[],
  expectedIds: readonly string[],
): Map<string, State> {
  const stands = ({ kind, studentId }: ChildRecord): boolean =>
    kind !== 'absent' || !expectedIds.includes(studentId);
  if (replayed) return childStates(replayed.trip, students, recordsOf(replayed).filter(stands));
  const unmarked = childState({ direction: 'to_school', state: 'void' });
  return new Map(students.map(({ id }) => [id, unmarked]));
}

function viewOf(
  replay: Replay,
  replayed: ReplayedTrip | undefined,
  students: Student[],
  expectedIds: readonly string[],
  entries: readonly Entry[],
  now: number,
  earlier: BoardView | null,
): BoardView {
  const { waiting, notSaved } = splitUnsent(entries);
  const isSettled = (entry: Entry): boolean =>
    isAboutChild(entry) &&
    isMadeGood(entry, replay.find(entry.tripId)?.records.get(entry.studentId));
  const refusals = entries.filter((entry) => entry.status === 'refused' && !isSettled(entry));

  // Later assignments win.
  const deliveries = new Map<string, ChildState['delivery']>();
  if (replayed) {
    const onTrip = (some: Entry[]): ChildEntry[] =>
      some.filter(isAboutChild).filter(({ tripId }) => replay.find(tripId) === replayed);
    for (const { studentId } of onTrip(refusals)) deliveries.set(studentId, 'refused');
    for (const { studentId } of onTrip(waiting)) deliveries.set(studentId, 'waiting');
    for (const { studentId } of onTrip(notSaved)) deliveries.set(studentId, 'not_saved');
  }

  const children = new Map<string, ChildState>();
  for (const [id, state] of statesOf(replayed, students, expectedIds)) {
    const child = { ...state, delivery: deliveries.get(id) ?? 'saved' };
    const before = earlier?.children.get(id);
    const keys = Object.keys(child) as (keyof ChildState)[];
    children.set(id, before && keys.every((key) => before[key] === child[key]) ? before : child);
  }
  return {
    children,
    counts: tally(children.values()),
    ...choicesFor(replay, replayed, now),
    ...questionsOf(replay, entries, now, earlier),
    waiting: waiting.length,
    notSaved: notSaved.length,
    beforeScan: notSaved.filter(({ status }) => status === 'before_scan').length,
    notSavedTaps: notSaved,
    refusals,
  };
}

/** Who rode in today: the snapshot's list, and this phone's marks on an ended morning trip. */
function rodeIn(replay: Replay, today: string): string[] {
  const { school, rodeInIds } = replay.snapshot;
  const ids = new Set(school.today === today ? rodeInIds : []);
  const morning = replay.trips.find(
    ({ date, direction, state }) =>
      date === today && direction === 'to_school' && state === 'completed',
  );
  for (const [id, records] of (morning && replay.find(morning.id)?.records) ?? []) {
    if (standingRecords(records).boarding) ids.add(id);
    else if (records.some(({ kind }) => kind === 'boarded')) ids.delete(id);
  }
  return [...ids];
}

/** `entries` are those of the snapshot's bus, in order. What has not changed stays the same object. */
export function show(
  replay: Replay,
  entries: readonly Entry[],
  now: number,
  earlier: { board: ShownBoard | null; view: BoardView | null },
): Shown {
  const { bus, school, serverTime, otherPhones } = replay.snapshot;
  const today = replay.dayOf(now);
  const replayed = replay.shownAt(now);
  const lists = dayLists(replay.snapshot, today);
  const rodeInIds = rodeIn(replay, today);
  const expectedIds = replayed?.trip.direction === 'from_school' ? rodeInIds : [];
  const students = replayed ? expectingRodeIn(replayed.riders, expectedIds) : eitherList(lists);
  const view = viewOf(replay, replayed, students, expectedIds, entries, now, earlier.view);
  const ran = school.today === today ? replay.snapshot.directionsRun : [];
  const trips = tripsInView(replay.trips, today);
  const reopened = new Set(trips.map(({ direction }) => direction));
  const board = {
    bus,
    school: { ...school, today },
    trip: replayed?.trip ?? null,
    students: students.filter(({ id }) => view.children.has(id)),
    lists,
    trips,
    rodeInIds,
    directionsRun: [...ran.filter((way) => !reopened.has(way)), ...directionsRun(trips, today)],
    serverTime,
    otherPhones,
  };
  return { board: keepParts(earlier.board, board), view: keepParts(earlier.view, view) };
}
