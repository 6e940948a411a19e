import { boardRecords, DAY_MS, MINUTE_MS } from '@school-transport/rules';
import { MAX_BATCH_ACTIONS, type Board } from '@school-transport/types';
import {
  isAboutChild,
  isAccepted,
  isUnsent,
  type ChildEntry,
  type Entry,
  type TripEntry,
} from './entry';

export const HOLD_AFTER_MS = 30 * MINUTE_MS;
export const KEEP_FOR_MS = 7 * DAY_MS;

/**
 * Splits the unsent entries into those that go by themselves and those that need the driver's word.
 * An entry waits behind whatever it builds on: a child's action behind that child's and behind its
 * trip's Start or Resume, and a trip action behind its trip's actions and every other trip action.
 */
export function splitUnsent(entries: readonly Entry[]): { waiting: Entry[]; notSaved: Entry[] } {
  const waiting: Entry[] = [];
  const notSaved: Entry[] = [];
  const stoppedTrips = new Set<string>();
  const stoppedChildren = new Map<string, Set<string>>();
  for (const entry of entries.filter(isUnsent)) {
    const { tripId, studentId, status } = entry;
    const children = stoppedChildren.get(tripId);
    const isBehind = studentId
      ? stoppedTrips.has(tripId) || children?.has(studentId)
      : stoppedTrips.size > 0 || children !== undefined;
    if (status === 'waiting' && !isBehind) {
      waiting.push(entry);
      continue;
    }
    notSaved.push(entry);
    if (studentId) stoppedChildren.set(tripId, (children ?? new Set<string>()).add(studentId));
    else stoppedTrips.add(tripId);
  }
  return { waiting, notSaved };
}

/** What goes next: one trip action, or the children's actions up to the next one. */
export function nextRequest(entries: readonly Entry[]): TripEntry | ChildEntry[] | undefined {
  const { waiting } = splitUnsent(entries);
  const [first] = waiting;
  if (!first || !isAboutChild(first)) return first;
  const batch: ChildEntry[] = [];
  for (const entry of waiting.slice(0, MAX_BATCH_ACTIONS)) {
    if (!isAboutChild(entry) || entry.tripId !== first.tripId) break;
    batch.push(entry);
  }
  return batch;
}

/**
 * The entries that have waited too long to go by themselves. An End is the driver's word for all
 * that is ahead of it, so neither a trip action nor anything before one is ever among them.
 */
export function overdue(entries: readonly Entry[], now: number): Entry[] {
  const waiting = entries.filter(({ status }) => status === 'waiting');
  return waiting
    .slice(waiting.map(isAboutChild).lastIndexOf(false) + 1)
    .filter(({ queuedAt }) => now - queuedAt > HOLD_AFTER_MS);
}

/** The entries of trips for which nothing has been queued for a week. A trip is kept whole. */
export function pastKeeping(entries: readonly Entry[], now: number): Entry[] {
  const recent = entries.filter(({ queuedAt }) => now - queuedAt <= KEEP_FOR_MS);
  const kept = new Set(recent.map(({ tripId }) => tripId));
  return entries.filter(({ tripId }) => !kept.has(tripId));
}

/** Whether the entry must still be laid over this snapshot for the board to be right. */
export function needsReplay(entry: Entry, snapshot: Board): boolean {
  return isUnsent(entry) || (isAccepted(entry) && (entry.version ?? 0) > snapshot.version);
}

/**
 * The entries that a stored snapshot makes needless. A refusal stays until it is dismissed, and a
 * duplicate stays for its trip, so that this phone cannot undo the other phone's mark by it.
 */
export function absorbedBy(snapshot: Board, entries: readonly Entry[]): Entry[] {
  const ids = new Set([...boardRecords(snapshot), ...snapshot.trips].map(({ id }) => id));
  return entries.filter((entry) => {
    if (ids.has(entry.action.id)) return true;
    if (!isAccepted(entry) || needsReplay(entry, snapshot)) return false;
    return entry.status === 'applied' || entry.tripId !== snapshot.trip?.id;
  });
}
