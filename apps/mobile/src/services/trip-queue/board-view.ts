import {
  allRecords,
  childStates,
  recordsByChild,
  settle,
  standingOf,
  tally,
  type Settlement,
} from '@school-transport/rules';
import type {
  Action,
  Board,
  ChildRecord,
  ChildState as State,
  Tally,
} from '@school-transport/types';
import { needsReplay, splitUnsent, type Entry } from './queue';

/** What one row shows. It is flat, so a shallow comparison tells whether the row changed. */
export interface ChildState extends State {
  /** How this phone's taps for the child stand; `saved` also when it has made none. */
  delivery: 'saved' | 'waiting' | 'not_saved' | 'refused';
}

/** The server's snapshot with this phone's queue replayed on top. */
export interface BoardView {
  records: ChildRecord[];
  children: ReadonlyMap<string, ChildState>;
  counts: Tally;
  /** Unsent actions for this bus, on any of its trips, that go by themselves. */
  waiting: number;
  /** Unsent actions that need `sendNotSaved`. */
  notSaved: number;
  /** Those of `notSaved` that date from before the last scan. */
  beforeScan: number;
  /** While this is above zero, the board's trip can be neither ended nor cancelled. */
  unsentOnTrip: number;
  /** The `notSaved` actions themselves. */
  notSavedTaps: Entry[];
  /** Refused actions that the driver has not dismissed. */
  refusals: Entry[];
}

/** Runs the queue, and then `extra`, through the same rules as the server will. */
export function replay(board: Board, entries: readonly Entry[], extra: Action[] = []): Settlement {
  const { trip, students } = board;
  if (!trip) return { results: [], decisions: [], records: [], guests: [] };
  const queued = entries.filter((entry) => needsReplay(entry, board)).map(({ action }) => action);
  const ledger = {
    trip,
    riderIds: students.map(({ id }) => id),
    records: allRecords(board),
    results: [],
  };
  return settle(ledger, [...queued, ...extra], Infinity);
}

/** Whether the child has since come to be as a refused tap would have left them. */
function isMadeGood({ action }: Entry, ofChild: ChildRecord[] = []): boolean {
  const standing = Object.values(standingOf(ofChild));
  if (action.type !== 'mark') return standing.length === 0;
  return standing.some(({ kind }) => kind === action.kind);
}

/** `entries` are those of the board's bus, in order. */
export function viewOf(board: Board, entries: readonly Entry[]): BoardView {
  const { records } = replay(board, entries);
  const run = board.trip ?? { direction: 'to_school', state: 'void' };
  const states = childStates(run, board.students, records);
  const byChild = recordsByChild(records);
  const { waiting, notSaved } = splitUnsent(entries);
  const onTrip = (entry: Entry): boolean => entry.tripId === board.trip?.id;
  const refusals = entries.filter(({ status }) => status === 'refused');

  // Later assignments win.
  const deliveries = new Map<string, ChildState['delivery']>();
  for (const entry of refusals.filter(onTrip)) {
    if (!isMadeGood(entry, byChild.get(entry.studentId)))
      deliveries.set(entry.studentId, 'refused');
  }
  for (const { studentId } of waiting.filter(onTrip)) deliveries.set(studentId, 'waiting');
  for (const { studentId } of notSaved.filter(onTrip)) deliveries.set(studentId, 'not_saved');

  return {
    records,
    children: new Map(
      [...states].map(([id, state]) => [id, { ...state, delivery: deliveries.get(id) ?? 'saved' }]),
    ),
    counts: tally(states.values()),
    waiting: waiting.length,
    notSaved: notSaved.length,
    beforeScan: notSaved.filter(({ status }) => status === 'left').length,
    unsentOnTrip: [...waiting, ...notSaved].filter(onTrip).length,
    notSavedTaps: notSaved,
    refusals,
  };
}
