import {
  addDays,
  boardRecords,
  busChecksOf,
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
  isUnsent,
  isUnsentStart,
  type Draft,
  type Entry,
  type TripAction,
} from './entry';
import { needsReplay } from './queue';

/*
 * A server that is restored from a backup forgets what it had accepted since. Whatever an earlier
 * snapshot had and a later one lacks is sent again, with its own id and time.
 */

/** An order in which the rules accept each: excuses before the boarding, leavings after it. */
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

/** With no sign of a restore, an older trip that the server lacks was purged, and must stay so. */
function mayBeLost({ state, date }: Trip, earlier: Board, { version, school }: Board): boolean {
  const firstDay = addDays(school.today, state === 'in_progress' ? -1 : 0);
  return date >= firstDay || isRestoredSince(earlier.version, version);
}

/** The trips that matter to this phone and that the server has either closed or lost. */
export function tripsMissing(earlier: Board, board: Board, entries: readonly Entry[]): Trip[] {
  const matters = (trip: Trip): boolean =>
    mayBeLost(trip, earlier, board) ||
    entries.some((entry) => entry.tripId === trip.id && isUnsent(entry));
  return earlier.trips.filter((trip) => !findTrip(board, trip.id) && matters(trip));
}

/** A transporter's record was made at a desk, perhaps hours after its trip. */
function timeOf({ untimed, markedAt, tappedAt }: ChildRecord): string {
  return untimed ? markedAt : tappedAt;
}

/** The tap that made a record. A guest whose boarding was undone has no name left to send. */
function claimFor(record: ChildRecord, board: Board): Action[] {
  const { id, studentId, kind, metBy } = record;
  const at = timeOf(record);
  if (isExplanation(kind)) return [{ id, at, type: 'explain', studentId, explanation: kind }];
  if (id !== studentId) return [{ id, at, type: 'mark', studentId, kind, metBy }];
  const guest = [...board.students, ...board.otherTrips.guests].find(
    (student) => student.id === id,
  );
  return guest ? [{ id, at, type: 'guest', name: guest.name }] : [];
}

/** A transporter's correction is not sent again, unless it is the child's boarding. */
function isRepeatable({ kind, untimed }: ChildRecord): boolean {
  return kind === 'boarded' || !untimed;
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
    const { id: markId, studentId, undone } = record;
    const claim = keptById.has(markId) ? [] : claimFor(record, earlier);
    const undo: Action[] = undone
      ? [{ id: newId(), at: timeOf(record), type: 'undo', markId }]
      : [];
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
    (!undone && result?.outcome === 'refused' && result.reason !== 'already_boarded');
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
    return was.endedAt || !mayBeLost(was, earlier, board)
      ? []
      : lostRecords(earlier, { ...was, endedAt: board.serverTime }, [], newId);
  }
  // Short of a restore, only the office's erasing of a child takes records from an ended trip.
  if (was.endedAt && now.endedAt && !isRestoredSince(earlier.version, board.version)) return [];
  return lostRecords(earlier, { ...now, id: was.id }, recordsOf(board, now.id), newId);
}

/** The Ends that `was` had and `now` lacks. A second End is another phone's bus check. */
function lostEnds(was: Trip, now: Trip | undefined, newId: () => string): TripAction[] {
  const { endedAt, busCheckedAt, resumedAt } = was;
  if (!endedAt || (now?.resumedAt ?? '') > (resumedAt ?? '')) return [];
  const isLost = (at: string): boolean =>
    !now?.endedAt || (at === busCheckedAt && !busChecksOf(now).includes(at));
  return [...new Set([endedAt, busCheckedAt ?? endedAt])]
    .filter(isLost)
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
    const { id, startedAt, direction, resumedAt, switchedAt } = was;
    const now = findTrip(board, id);
    const isLost = lostTripIds.has(id);
    const opening: TripAction[] = isLost ? [{ id, at: startedAt, type: 'start', direction }] : [];
    if (resumedAt && (isLost || (now?.endedAt && now.endedAt < resumedAt))) {
      opening.push({ id: newId(), at: resumedAt, type: 'resume' });
    }
    const isTurnedBack =
      switchedAt && now && now.direction !== direction && (now.switchedAt ?? '') < switchedAt;
    const turn: TripAction[] = isTurnedBack
      ? [{ id: newId(), at: switchedAt, type: 'switch', direction }]
      : [];
    // A trip that is opened again needs its End again, whatever End the server has now.
    const ends =
      opening.length > 0 ? lostEnds(was, undefined, newId) : now && lostEnds(was, now, newId);
    const asDraft = (action: TripAction): Draft => ({ tripId: now?.id ?? id, action });
    return [
      ...[...opening, ...turn].map(asDraft),
      ...recordsToResend(earlier, board, was, isLost, newId),
      ...(ends ?? []).map(asDraft),
    ];
  });
}

/** The board's trips as taps, for a server that may have none. What it has is only repeated. */
export function everyTap(snapshot: Board, newId: () => string): Draft[] {
  const tripIds = new Set(snapshot.trips.map(({ id }) => id));
  return lostSince(snapshot, { ...snapshot, trips: [] }, tripIds, newId);
}

/**
 * The duplicates that must not be sent to a restored server. They would be judged out of order: as
 * late marks, or as a new drop where the first was undone. A duplicate boarding on a running trip
 * is sent, since it keeps the other phone from undoing that boarding.
 */
export function spentDuplicates(snapshot: Board, entries: readonly Entry[]): Entry[] {
  const guardsBoarding = ({ action, tripId }: Entry): boolean =>
    action.type === 'mark' && action.kind === 'boarded' && !findTrip(snapshot, tripId)?.endedAt;
  return entries.filter(
    (entry) =>
      entry.status === 'duplicate' && !needsReplay(entry, snapshot) && !guardsBoarding(entry),
  );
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
