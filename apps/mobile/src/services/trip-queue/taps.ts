import {
  decidingRecord,
  claimOf,
  closingBusCheck,
  MINUTE_MS,
  PART_OF,
  standingRecords,
  startBlockedBy,
  toInstant,
} from '@school-transport/rules';
import type {
  Action,
  Direction,
  ErrorCode,
  Explanation,
  MarkKind,
  RecordKind,
  Refusal,
} from '@school-transport/types';
import type { ShownBoard } from './board-view';
import { isAboutChild, isHelp, type Draft, type Entry, type TripAction } from './entry';
import { recordsOf, type Replay, type ReplayedTrip } from './replay';

export type ChildTap =
  | { type: 'mark'; studentId: string; kind: MarkKind; metBy?: string }
  | { type: 'explain'; studentId: string; explanation: Explanation }
  | { type: 'guest'; name: string }
  | { type: 'undo'; studentId: string; kind?: RecordKind };

export type TripTap =
  | { type: 'start'; direction: Direction }
  | { type: 'end'; busChecked: boolean }
  | { type: 'switch'; direction: Direction }
  | { type: 'cancel' | 'resume' | 'still_driving' | 'help' };

export type TapResult<Reason = Refusal> =
  /** It is on disk and on the board. */
  | { outcome: 'queued' }
  /** Things are already as the tap would leave them. */
  | { outcome: 'no_effect' }
  | { outcome: 'refused'; reason: Reason }
  /** The phone could not write it, so nothing changed. */
  | { outcome: 'not_stored' };

/** The tap should have been recorded, and was not. */
export function hasFailed<Reason>(
  result: TapResult<Reason>,
): result is Extract<TapResult<Reason>, { outcome: 'refused' | 'not_stored' }> {
  return result.outcome === 'refused' || result.outcome === 'not_stored';
}

export type TripResult = TapResult<ErrorCode>;

/** What to queue, or why there is nothing to. */
export type Judged<Reason> =
  Draft | Extract<TapResult<Reason>, { outcome: 'no_effect' | 'refused' }>;

/** What a tap is judged against. */
export interface TapContext {
  replay: Replay;
  board: ShownBoard;
  entries: readonly Entry[];
  /** The trip that was under the finger, if it is still the one shown. */
  replayed: ReplayedTrip | undefined;
  stamp: Pick<Action, 'id' | 'at' | 'driverName'>;
}

const NO_EFFECT = { outcome: 'no_effect' } as const;

/** This phone's entries for the same child, kind of record and trip. */
export function ownClaims(
  { replay, entries, replayed }: TapContext,
  claim: ReturnType<typeof claimOf>,
): Entry[] {
  return entries
    .filter(isAboutChild)
    .filter(({ studentId }) => studentId === claim.studentId)
    .filter(({ action }) => action.type !== 'undo' && claimOf(action).kind === claim.kind)
    .filter(({ tripId }) => replay.find(tripId) === replayed);
}

function judgeAction(
  context: TapContext,
  replayed: ReplayedTrip,
  studentId: string,
  action: Action,
): Judged<Refusal> {
  const [result] = context.replay.settle(replayed, studentId, action).results;
  const reason = result?.reason;
  if (reason) return { outcome: 'refused', reason };
  return result?.outcome === 'applied' ? { tripId: replayed.sendAs, studentId, action } : NO_EFFECT;
}

/** The action that a tap stands for, if the rules would apply it to the board as it is shown. */
export function judgeChildTap(context: TapContext, tap: ChildTap): Judged<Refusal> {
  const { replay, replayed, stamp } = context;
  if (!replayed) return { outcome: 'refused', reason: 'trip_ended' };
  const studentId = tap.type === 'guest' ? stamp.id : tap.studentId;
  if (tap.type !== 'undo') return judgeAction(context, replayed, studentId, { ...stamp, ...tap });

  const standing = standingRecords(replayed.records.get(studentId) ?? []);
  const record = tap.kind ? standing[PART_OF[tap.kind]] : decidingRecord(standing);
  if (!record || record.kind !== (tap.kind ?? record.kind)) return NO_EFFECT;
  const own = ownClaims(context, record).at(-1);
  if (own && [own.status, replay.results.get(own.action.id)?.outcome].includes('duplicate')) {
    return { outcome: 'refused', reason: 'marked_on_another_phone' };
  }
  return judgeAction(context, replayed, studentId, { ...stamp, type: 'undo', markId: record.id });
}

function judgeStart({ replay, board, stamp }: TapContext, direction: Direction): Judged<ErrorCode> {
  // An open trip that cannot be shown cannot be ended either, so it must not stop the driver.
  const blocked = startBlockedBy(replay.showable, direction, Date.parse(stamp.at));
  const reason = blocked ?? (board.directionsRun.includes(direction) && 'trip_already_run');
  if (reason) return { outcome: 'refused', reason };
  if (board.trip?.state === 'in_progress') return NO_EFFECT;
  const listVersion = replay.snapshot.version;
  return { tripId: stamp.id, action: { ...stamp, type: 'start', direction, listVersion } };
}

/** A second call within a minute is the same one. */
function judgeHelp({ entries, replayed, stamp }: TapContext): Judged<ErrorCode> {
  const isSame = (entry: Entry): boolean =>
    entry.status === 'waiting' ||
    (entry.status === 'applied' && Date.parse(stamp.at) - entry.queuedAt < MINUTE_MS);
  if (entries.filter(isHelp).some(isSame)) return NO_EFFECT;
  const tripId = replayed && !replayed.trip.endedAt ? replayed.sendAs : '';
  return { tripId, action: { ...stamp, type: 'help' } };
}

export function judgeTripTap(context: TapContext, tap: TripTap): Judged<ErrorCode> {
  const { replay, replayed, stamp } = context;
  if (tap.type === 'help') return judgeHelp(context);
  if (tap.type === 'start') return judgeStart(context, tap.direction);
  if (!replayed) return { outcome: 'refused', reason: 'trip_closed' };
  const { trip } = replayed;
  if (tap.type === 'end' && trip.endedAt && closingBusCheck(trip, recordsOf(replayed)))
    return NO_EFFECT;
  // The server orders Ends, Resumes and switches by time, so this one must be later than the last.
  const answered = [trip.endedAt, trip.resumedAt, trip.switchedAt].map((at) =>
    at ? Date.parse(at) + 1 : 0,
  );
  const at = toInstant(Math.max(Date.parse(stamp.at), ...answered));
  const action: TripAction = { ...stamp, ...tap, at };
  const { change, refused } = replay.decide(replayed, action);
  if (refused) return { outcome: 'refused', reason: refused };
  return change ? { tripId: replayed.sendAs, action } : NO_EFFECT;
}
