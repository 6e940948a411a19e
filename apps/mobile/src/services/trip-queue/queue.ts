import { DAY_MS, MINUTE_MS } from '@school-transport/rules';
import {
  MAX_BATCH_ACTIONS,
  actionSchema,
  outcomeSchema,
  refusalSchema,
  type Board,
} from '@school-transport/types';
import { z } from 'zod';

export const HOLD_AFTER_MS = 30 * MINUTE_MS;
export const KEEP_FOR_MS = 7 * DAY_MS;

/** One tap as the phone stores it. It holds ids and times, and never a name. */
export const entrySchema = z.object({
  /** Its place in the queue. Order never comes from a clock. */
  seq: z.int(),
  busId: z.string(),
  tripId: z.string(),
  studentId: z.string(),
  action: actionSchema,
  /** When it joined the queue, or joined it again, on the server's clock. */
  queuedAt: z.number(),
  /** `held` waited too long and `left` is from before the last scan: both need the driver's word. */
  status: z.enum(['waiting', 'held', 'left', ...outcomeSchema.options]),
  /** The first board version that holds its outcome. */
  version: z.int().optional(),
  /** Why a rule refused it, or the server's message if its whole batch was refused. */
  reason: refusalSchema.optional(),
  message: z.string().optional(),
});
export type Entry = z.infer<typeof entrySchema>;

export function isUnsent({ status }: Entry): boolean {
  return status === 'waiting' || status === 'held' || status === 'left';
}

/** Splits the unsent entries into those that go by themselves and those that need a tap first. */
export function splitUnsent(entries: readonly Entry[]): { waiting: Entry[]; notSaved: Entry[] } {
  const waiting: Entry[] = [];
  const notSaved: Entry[] = [];
  const blocked = new Set<string>();
  for (const entry of entries.filter(isUnsent)) {
    const child = entry.tripId + entry.studentId;
    if (entry.status !== 'waiting') blocked.add(child);
    (blocked.has(child) ? notSaved : waiting).push(entry);
  }
  return { waiting, notSaved };
}

/** The oldest waiting entries of one trip, in order. */
export function nextBatch(entries: readonly Entry[]): Entry[] {
  const { waiting } = splitUnsent(entries);
  return waiting.filter(({ tripId }) => tripId === waiting[0]?.tripId).slice(0, MAX_BATCH_ACTIONS);
}

/** Whether the entry must still be laid over this snapshot for the board to be right. */
export function needsReplay(entry: Entry, board: Board): boolean {
  if (entry.tripId !== board.trip?.id || entry.status === 'refused') return false;
  return isUnsent(entry) || (entry.version ?? 0) > board.version;
}

/**
 * The entries that a stored snapshot makes needless. A refusal stays until it is dismissed, and a
 * duplicate stays for its trip, so that this phone cannot undo the other phone's mark by it.
 */
export function absorbedBy(board: Board, entries: readonly Entry[]): Entry[] {
  const markIds = new Set(board.marks.map(({ id }) => id));
  return entries.filter((entry) => {
    if (markIds.has(entry.action.id)) return true;
    if (isUnsent(entry) || entry.status === 'refused' || needsReplay(entry, board)) return false;
    return entry.status === 'applied' || entry.tripId !== board.trip?.id;
  });
}
