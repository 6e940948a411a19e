import {
  allRecords,
  endTrip,
  isExplanation,
  PART_OF,
  settle,
  type RidePart,
} from '@school-transport/rules';
import type { Action, Board, ChildRecord, Trip } from '@school-transport/types';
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

/** The taps that turn the server's records of the shown trip back into the earlier snapshot's. */
function lostRecords(
  earlier: Board,
  trip: Trip,
  kept: ChildRecord[],
  newId: () => string,
): Draft[] {
  const keptById = new Map(kept.map((record) => [record.id, record]));
  // A transporter's word is not this phone's to repeat, unless it is all that puts a child on the bus.
  const lost = allRecords(earlier)
    .filter(({ id, undone }) => !keptById.has(id) || (undone && !keptById.get(id)?.undone))
    .filter(({ kind, correctionId }) => kind === 'boarded' || !correctionId);
  const ofPart = (part: RidePart): ChildRecord[] => lost.filter((it) => PART_OF[it.kind] === part);
  const tapsFor = (record: ChildRecord): { studentId: string; action: Action }[] => {
    const { id: markId, studentId, tappedAt: at, undone } = record;
    // Undone records go too, so that another phone with an older snapshot cannot revive them.
    const undo: Action[] = undone ? [{ id: newId(), at, type: 'undo', markId }] : [];
    return [...claimFor(record, earlier), ...undo].map((action) => ({ studentId, action }));
  };
  const isKept = ({ id }: ChildRecord): boolean => keptById.has(id);
  const taps = [
    ...[...PARTS_IN_ORDER].reverse().flatMap(ofPart).filter(isKept),
    ...PARTS_IN_ORDER.flatMap((part) =>
      ofPart(part)
        .filter((record) => !isKept(record))
        .sort((a, b) => Number(b.undone) - Number(a.undone)),
    ),
  ].flatMap(tapsFor);

  const ledger = {
    trip: { ...trip, state: 'in_progress' as const },
    riderIds: earlier.students.filter(({ guest }) => !guest).map(({ id }) => id),
    records: kept,
    results: [],
  };
  ledger.riderIds.push(...kept.map(({ studentId }) => studentId));
  const actions = taps.map(({ action }) => action);
  const { decisions } = settle(ledger, actions, Infinity);
  const applied = new Set(decisions.flatMap(({ action, records }) => (records[0] ? action : [])));
  return taps
    .filter(({ action }) => applied.has(action))
    .map((tap) => ({ tripId: trip.id, ...tap }));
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
    const now = findTrip(board, was.id);
    if (!now && !lostTripIds.has(was.id)) return [];
    const { id, startedAt, direction, resumedAt } = was;
    const opening: TripAction[] = [];
    if (!now) opening.push({ id, at: startedAt, type: 'start', direction });
    if (now?.endedAt && resumedAt && now.endedAt < resumedAt) {
      opening.push({ id: newId(), at: resumedAt, type: 'resume' });
    }
    const isComparable = id === earlier.trip?.id && (!now || now.id === board.trip?.id);
    const kept = now ? allRecords(board) : [];
    const records = isComparable ? lostRecords(earlier, now ?? was, kept, newId) : [];
    // The office's erasing of a child also takes records away, and that must not be undone.
    const wasErased = ({ studentId }: Draft): boolean =>
      !!now?.endedAt && !board.students.some((student) => student.id === studentId);
    const asDraft = (action: TripAction): Draft => ({ tripId: now?.id ?? id, action });
    return [
      ...opening.map(asDraft),
      ...records.filter((draft) => !wasErased(draft)),
      ...lostEnds(was, now, newId).map(asDraft),
    ];
  });
}

/** The entries that the server accepted, and that a later snapshot shows it to have forgotten. */
export function forgottenBy(snapshot: Board, entries: readonly Entry[]): Entry[] {
  const records = new Map(allRecords(snapshot).map((record) => [record.id, record]));
  const restarted = new Set(entries.filter(isUnsentStart).map(({ tripId }) => tripId));
  return entries.filter(isAccepted).filter((entry) => {
    const { tripId, version = 0 } = entry;
    if (restarted.has(tripId) && !findTrip(snapshot, tripId)) return true;
    const isCheckable = tripId === snapshot.trip?.id && version < snapshot.version;
    if (!isCheckable || !isAboutChild(entry) || entry.status !== 'applied') return false;
    const { action } = entry;
    return action.type === 'undo' ? !records.get(action.markId)?.undone : !records.has(action.id);
  });
}
