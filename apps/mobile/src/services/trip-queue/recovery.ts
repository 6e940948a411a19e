import {
  allRecords,
  endTrip,
  isExplanation,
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

const PARTS_IN_ORDER: RidePart[] = ['excuse', 'boarding', 'leaving'];

function findTrip({ trips, tripAliases }: Board, id: string): Trip | undefined {
  return trips.find((trip) => trip.id === (tripAliases[id] ?? id));
}

/** The trips that matter to this phone and that the server has either closed or lost. */
export function tripsMissing(earlier: Board, board: Board, entries: readonly Entry[]): Trip[] {
  const matters = ({ id, state, date }: Trip): boolean =>
    entries.some(({ tripId }) => tripId === id) ||
    (id === earlier.trip?.id && (state === 'in_progress' || date === board.school.today));
  return earlier.trips.filter((trip) => !findTrip(board, trip.id) && matters(trip));
}

/** The tap that made a record. A guest whose boarding was undone has no name left to send. */
function claimFor({ id, studentId, kind, tappedAt: at }: ChildRecord, board: Board): Action[] {
  if (isExplanation(kind)) return [{ id, at, type: 'explain', studentId, explanation: kind }];
  if (id !== studentId) return [{ id, at, type: 'mark', studentId, kind }];
  const guest = board.students.find((student) => student.id === id);
  return guest ? [{ id, at, type: 'guest', name: guest.name }] : [];
}

/** A transporter's word is not this phone's to repeat, unless it is what puts a child on the bus. */
function isRepeatable({ kind, correctionId }: ChildRecord): boolean {
  return kind === 'boarded' || !correctionId;
}

/** The taps that bring the server's records of the shown trip up to the earlier snapshot's. */
function lostRecords(
  earlier: Board,
  trip: Trip,
  kept: ChildRecord[],
  newId: () => string,
): Draft[] {
  const keptById = new Map(kept.map((record) => [record.id, record]));
  const had = allRecords(earlier).filter(isRepeatable);
  const inOrder = PARTS_IN_ORDER.flatMap((part) => {
    const ofPart = had.filter(({ kind }) => PART_OF[kind] === part);
    return [...ofPart.filter(({ undone }) => undone), ...ofPart.filter(({ undone }) => !undone)];
  });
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

  const listed = earlier.students.flatMap(({ id, guest }) => (guest ? [] : id));
  const ledger = {
    trip: { ...trip, state: 'in_progress' as const },
    riderIds: [...listed, ...kept.map(({ studentId }) => studentId)],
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

/** The records to send again for the trip that the earlier snapshot showed. */
function recordsToResend(
  earlier: Board,
  board: Board,
  isLost: boolean,
  newId: () => string,
): Draft[] {
  const { trip: was } = earlier;
  if (!was) return [];
  if (isLost) return lostRecords(earlier, { ...was, endedAt: null }, [], newId);
  const now = findTrip(board, was.id);
  if (now && now.id === board.trip?.id) {
    // The office's erasing of a child also takes records away, and that must not be undone.
    const riders = new Set(board.students.map(({ id }) => id));
    return lostRecords(earlier, now, allRecords(board), newId).filter(
      ({ studentId = '', action }) =>
        !now.endedAt || riders.has(studentId) || action.type === 'guest',
    );
  }
  // The board has moved on from a running trip, so nothing can be compared. A repeat is harmless.
  const over = { ...(now ?? was), endedAt: board.serverTime };
  return was.endedAt ? [] : lostRecords(earlier, over, [], newId);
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
      ...(id === earlier.trip?.id ? recordsToResend(earlier, board, isLost, newId) : []),
      ...(now || isLost ? lostEnds(was, now, newId).map(asDraft) : []),
    ];
  });
}

/** The shown trip as taps, for a server that may have none of it. What it has is only repeated. */
export function wholeTrip(snapshot: Board, newId: () => string): Draft[] {
  if (!snapshot.trip) return [];
  return lostSince(snapshot, { ...snapshot, trips: [] }, new Set([snapshot.trip.id]), newId);
}

/** The entries that the server accepted, and that a later snapshot shows it to have forgotten. */
export function forgottenBy(snapshot: Board, entries: readonly Entry[]): Entry[] {
  const records = new Map(allRecords(snapshot).map((record) => [record.id, record]));
  const starts = entries.filter(isUnsentStart);
  return entries.filter(isAccepted).filter((entry) => {
    const { tripId, version = 0 } = entry;
    // Only what is behind the Start: an entry ahead of it would be sent again for ever.
    const isBehindStart = starts.some((start) => start.tripId === tripId && start.seq < entry.seq);
    if (isBehindStart && !findTrip(snapshot, tripId)) return true;
    const isCheckable = tripId === snapshot.trip?.id && version < snapshot.version;
    if (!isCheckable || !isAboutChild(entry) || entry.status !== 'applied') return false;
    const { action } = entry;
    return action.type === 'undo' ? !records.get(action.markId)?.undone : !records.has(action.id);
  });
}
