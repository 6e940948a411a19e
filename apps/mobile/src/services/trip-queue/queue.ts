import {
  boardRecords,
  claimOf,
  HOUR_MS,
  MINUTE_MS,
  standingRecords,
} from '@school-transport/rules';
import {
  MAX_HELD_TRIPS,
  type Board,
  type ChildRecord,
  type HeldReport,
  type Trip,
} from '@school-transport/types';
import { groupBy } from 'es-toolkit';
import {
  isAboutChild,
  isAccepted,
  isHelp,
  isUnsent,
  type ChildEntry,
  type Entry,
  type TripEntry,
} from './entry';

const HOLD_AFTER_MS = 30 * MINUTE_MS;
/** How long the board says that a call for help was sent. */
export const HELP_SHOWN_MS = 2 * HOUR_MS;

export type Request = TripEntry | ChildEntry[];

/**
 * Splits the unsent entries into those that are sent automatically and those that wait for the
 * driver. An entry waits behind whatever it builds on: a child's action behind that child's and
 * behind its trip's Start or Resume, and a trip action behind its trip's actions and every other
 * trip action. A call for help waits for nothing, and nothing waits for it.
 */
export function splitUnsent(entries: readonly Entry[]): { waiting: Entry[]; notSaved: Entry[] } {
  const waiting: Entry[] = [];
  const notSaved: Entry[] = [];
  const stoppedTrips = new Set<string>();
  const stoppedChildren = new Map<string, Set<string>>();
  for (const entry of entries.filter(isUnsent)) {
    const { tripId, studentId, status } = entry;
    if (isHelp(entry)) {
      (status === 'waiting' ? waiting : notSaved).push(entry);
      continue;
    }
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

/** What goes next: a call for help, one trip action, or at most `most` children's actions. */
export function nextRequest(entries: readonly Entry[], most: number): Request | undefined {
  const { waiting } = splitUnsent(entries);
  const first = waiting.find(isHelp) ?? waiting[0];
  if (!first || (first.doubt && !isHelp(first))) return undefined;
  if (!isAboutChild(first)) return first;
  const batch: ChildEntry[] = [];
  for (const entry of waiting.slice(0, most)) {
    if (!isAboutChild(entry) || entry.tripId !== first.tripId || entry.doubt) break;
    batch.push(entry);
  }
  return batch;
}

/** The unsent taps of the latest trips, for the server. */
export function heldReport(
  entries: readonly Entry[],
  tripOf: (tripId: string) => Trip | undefined,
): HeldReport {
  const held = entries.filter((entry) => isUnsent(entry) && !isHelp(entry));
  return Object.entries(groupBy(held, ({ tripId }) => tripId))
    .slice(-MAX_HELD_TRIPS)
    .map(([tripId, { length: count }]) => {
      const trip = tripOf(tripId);
      return { tripId, ...(trip && { date: trip.date, direction: trip.direction }), count };
    });
}

/**
 * The entries that have waited too long to be sent automatically. A trip action, such as End,
 * confirms all that is ahead of it, so neither it nor anything before it is ever among them.
 */
export function overdue(entries: readonly Entry[], now: number): Entry[] {
  const waiting = entries.filter((entry) => entry.status === 'waiting' && !isHelp(entry));
  return waiting
    .slice(waiting.map(isAboutChild).lastIndexOf(false) + 1)
    .filter(({ queuedAt }) => now - queuedAt > HOLD_AFTER_MS);
}

/** Whether the entry must still be laid over this snapshot for the board to be right. */
export function needsReplay(entry: Entry, snapshot: Board): boolean {
  return isUnsent(entry) || (isAccepted(entry) && (entry.version ?? 0) > snapshot.version);
}

/** Whether the child's records now say what a refused tap tried to say. */
export function isMadeGood({ action }: ChildEntry, ofChild: readonly ChildRecord[] = []): boolean {
  if (action.type === 'undo')
    return ofChild.some(({ id, undone }) => id === action.markId && undone);
  return Object.values(standingRecords(ofChild)).some(({ kind }) => kind === claimOf(action).kind);
}

/**
 * The entries that a stored snapshot makes needless. A refusal stays until it is made good or
 * dismissed, and a duplicate stays for its trip, so that this phone cannot undo the other's mark.
 */
export function absorbedBy(snapshot: Board, entries: readonly Entry[]): Entry[] {
  const records = boardRecords(snapshot);
  const ids = new Set([...records, ...snapshot.trips].map(({ id }) => id));
  return entries.filter((entry) => {
    if (ids.has(entry.action.id)) return true;
    if (entry.status === 'refused' && isAboutChild(entry)) {
      const onTrip = records.filter(({ tripId }) => tripId === entry.tripId);
      return isMadeGood(
        entry,
        onTrip.filter(({ studentId }) => studentId === entry.studentId),
      );
    }
    if (!isAccepted(entry) || needsReplay(entry, snapshot)) return false;
    if (isHelp(entry)) return Date.parse(snapshot.serverTime) - entry.queuedAt > HELP_SHOWN_MS;
    return entry.status === 'applied' || entry.tripId !== snapshot.trip?.id;
  });
}
