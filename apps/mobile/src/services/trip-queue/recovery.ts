import {
  boardRecords,
  eitherList,
  endTrip,
  isExplanation,
  isRestoredSince,
  PART_OF,
  settle,
  type RidePart,
} from '@school-transport/rules';
import type { Action, ActionResult, Board, ChildRecord, Trip } from '@school-transport/types';
import {
  isAboutChild,
  isAccepted,
  isUnsentStart,
  type Draft,
  type Entry,
  type TripAction,
} from './entry';

/*
 * A server that is restored from a backup forgets what it had accepted since. Records are never
 * deleted, so whatever an earlier snapshot had and a later one lacks is sent again, with its own id
 * and time.
 */

/** An order in which each applies: no excuse while a boarding stands, and no leaving until one does. */
const SENDING_ORDER: [part: RidePart, undone: boolean][] = [
  ['excuse', true],
  ['boarding', true],
  ['excuse', false],
  ['boarding', false],
  ['leaving', true],
  ['leaving', false],
];

function findTrip({ trips, tripAliases }: Board, id: string): Trip | undefined {
  return trips.find((trip) => trip.id === (tripAliases[id] ?? id));
}

function recordsOf(board: Board, tripId: string): ChildRecord[] {
  return boardRecords(board).filter((record) => record.tripId === tripId);
}

/** The trips that matter to this phone and that the server has either closed or lost. */
export function tripsMissing(earlier: Board, board: Board, entries: readonly Entry[]): Trip[] {
  const matters = ({ id, state, date }: Trip): boolean =>
    isRestoredSince(earlier.version, board.version) ||
    state === 'in_progress' ||
    date === board.school.today ||
    entries.some(({ tripId }) => tripId === id);
  return earlier.trips.filter((trip) => !findTrip(board, trip.id) && matters(trip));
}

/** The tap that made a record. A guest whose boarding was undone has no name left to send. */
function claimFor({ id, studentId, kind, tappedAt: at }: ChildRecord, board: Board): Action[] {
  if (isExplanation(kind)) return [{ id, at, type: 'explain', studentId, explanation: kind }];
  if (id !== studentId) return [{ id, at, type: 'mark', studentId, kind }];
  const guest = [...board.students, ...board.otherTrips.guests].find(
    (student) => student.id === id,
  );
  return guest ? [{ id, at, type: 'guest', name: guest.name }] : [];
}

/** A transporter's word is not this phone's to repeat, unless it is what puts a child on the bus. */
function isRepeatable({ kind, correctionId }: ChildRecord): boolean {
  return kind === 'boarded' || !correctionId;
}

/** The taps that bring the server's records of a trip up to the earlier snapshot's. */
function lostRecords(
  earlier: Board,
  trip: Trip,
  kept: ChildRecord[],
  newId: () => string,
): Draft[] {
  const keptById = new Map(kept.map((record) => [record.id, record]));
  const had = recordsOf(earlier, trip.id).filter(isRepeatable);
  const inOrder = SENDING_ORDER.flatMap(([part, isUndone]) =>
    had.filter(({ kind, undone }) => PART_OF[kind] === part && undone === isUndone),
  );
  const revived = inOrder.filter(({ id, undone }) => undone && keptById.get(id)?.undone === false);
  // Undone records go too, so that another phone with an older snapshot cannot revive them.
  const missing = inOrder.filter(
    ({ id, undone }) => !keptById.has(id) && !(undone && trip.endedAt),
  );
  const taps = [...revived.reverse(), ...missing].flatMap((record) => {
    const { id: markId, studentId, tappedAt: at, undone } = record;
    const claim = keptById.has(markId) ? [] : claimFor(record, earlier);
    const undo: Action[] = undone ? [{ id: newId(), at, type: 'undo', markId }] : [];
    return [...claim, ...undo].map((action) => ({ studentId, action, undone }));
  });

  // A guest's student id is their boarding's, and that tap is what makes them a rider.
  const recordIds = new Set(had.map(({ id }) => id));
  const listed = had.filter(({ studentId }) => !recordIds.has(studentId));
  const ledger = {
    trip: { ...trip, state: 'in_progress' as const },
    riderIds: [...listed, ...kept].map(({ studentId }) => studentId),
    records: kept,
    results: [],
  };
  const actions = taps.map(({ action }) => action);
  const { results } = settle(ledger, actions, Infinity);
  // What clashes with a newer record is sent all the same, so that its refusal is seen.
  const isWorthSending = (undone: boolean, result?: ActionResult): boolean =>
    result?.outcome === 'applied' ||
    (!undone && result?.outcome === 'refused' && result.detail !== 'already_boarded');
  return taps
    .filter(({ undone }, index) => isWorthSending(undone, results[index]))
    .map(({ studentId, action }) => ({ tripId: trip.id, studentId, action }));
}

/** The records to send again for one of the earlier snapshot's trips. */
function recordsToResend(
  earlier: Board,
  board: Board,
  was: Trip,
  isLost: boolean,
  newId: () => string,
): Draft[] {
  if (isLost) return lostRecords(earlier, { ...was, endedAt: null }, [], newId);
  const now = findTrip(board, was.id);
  if (!now) {
    // It has closed and left the board, so nothing can be compared. A repeat is harmless.
    return was.endedAt
      ? []
      : lostRecords(earlier, { ...was, endedAt: board.serverTime }, [], newId);
  }
  const lost = lostRecords(earlier, { ...now, id: was.id }, recordsOf(board, now.id), newId);
  if (!now.endedAt || isRestoredSince(earlier.version, board.version)) return lost;
  // The office's erasing of a child also takes records from an ended trip, and must not be undone.
  if (was.endedAt) return [];
  const riders = new Set([...board.students, ...eitherList(board.lists)].map(({ id }) => id));
  return lost.filter(
    ({ studentId = '', action }) => riders.has(studentId) || action.type === 'guest',
  );
}

/** The Ends, the second being another phone's bus check, that `now` lacks of `was`. */
function lostEnds(was: Trip, now: Trip | undefined, newId: () => string): TripAction[] {
  const { endedAt, busCheckedAt, resumedAt } = was;
  if (!endedAt || (now?.resumedAt ?? '') > (resumedAt ?? '')) return [];
  const changes = (busChecked: boolean, at: string): boolean => {
    const ruling = now && endTrip(now, busChecked, Date.parse(at));
    return !ruling || ('trip' in ruling && ruling.trip !== now);
  };
  return [...new Set([endedAt, busCheckedAt ?? endedAt])]
    .filter((at) => changes(at === busCheckedAt, at))
    .map((at) => ({ id: newId(), at, type: 'end', busChecked: at === busCheckedAt }));
}

/** What to send, in order, for the server to have again all that it had in `earlier`. */
export function lostSince(
  earlier: Board,
  board: Board,
  lostTripIds: ReadonlySet<string>,
  newId: () => string,
): Draft[] {
  return earlier.trips.flatMap((was) => {
    const { id, startedAt, direction, resumedAt } = was;
    const now = findTrip(board, id);
    const isLost = lostTripIds.has(id);
    const opening: TripAction[] = isLost ? [{ id, at: startedAt, type: 'start', direction }] : [];
    if (resumedAt && (isLost || (now?.endedAt && now.endedAt < resumedAt))) {
      opening.push({ id: newId(), at: resumedAt, type: 'resume' });
    }
    const asDraft = (action: TripAction): Draft => ({ tripId: now?.id ?? id, action });
    return [
      ...opening.map(asDraft),
      ...recordsToResend(earlier, board, was, isLost, newId),
      ...(now || isLost ? lostEnds(was, now, newId).map(asDraft) : []),
    ];
  });
}

/** The board's trips as taps, for a server that may have none. What it has is only repeated. */
export function everyTap(snapshot: Board, newId: () => string): Draft[] {
  const tripIds = new Set(snapshot.trips.map(({ id }) => id));
  return lostSince(snapshot, { ...snapshot, trips: [] }, tripIds, newId);
}

/** The entries that the server accepted, and that a later snapshot shows it to have forgotten. */
export function forgottenBy(snapshot: Board, entries: readonly Entry[]): Entry[] {
  const records = new Map(boardRecords(snapshot).map((record) => [record.id, record]));
  const starts = entries.filter(isUnsentStart);
  return entries.filter(isAccepted).filter((entry) => {
    const { tripId, version = 0 } = entry;
    // Only what is behind the Start: an entry ahead of it would be sent again for ever.
    const isBehindStart = starts.some((start) => start.tripId === tripId && start.seq < entry.seq);
    if (isBehindStart && !findTrip(snapshot, tripId)) return true;
    const isCheckable = findTrip(snapshot, tripId) && version < snapshot.version;
    if (!isCheckable || !isAboutChild(entry) || entry.status !== 'applied') return false;
    const { action } = entry;
    return action.type === 'undo' ? !records.get(action.markId)?.undone : !records.has(action.id);
  });
}
