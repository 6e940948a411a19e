import {
  decidingRecord,
  claimOf,
  PART_OF,
  refusalOf,
  standingOf,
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
import { isAboutChild, type Draft, type Entry } from './entry';
import type { Replay, Run } from './replay';

export type ChildTap =
  | { type: 'mark'; studentId: string; kind: MarkKind }
  | { type: 'explain'; studentId: string; explanation: Explanation }
  | { type: 'guest'; name: string }
  | { type: 'undo'; studentId: string; kind?: RecordKind };

export type TripTap =
  | { type: 'start'; direction: Direction }
  | { type: 'end'; busChecked: boolean }
  | { type: 'cancel' }
  | { type: 'resume' };

export type TapResult<Reason = Refusal> =
  /** It is on disk and on the board. */
  | { outcome: 'queued' }
  /** Things are already as the tap would leave them. */
  | { outcome: 'no_effect' }
  | { outcome: 'refused'; reason: Reason }
  /** The phone could not write it, so nothing changed. */
  | { outcome: 'not_stored' };

export type TripResult = TapResult<ErrorCode>;

/** What to queue, or why there is nothing to. */
export type Verdict<Reason> =
  Draft | Extract<TapResult<Reason>, { outcome: 'no_effect' | 'refused' }>;

/** What a tap is judged against. */
export interface Scene {
  replay: Replay;
  board: ShownBoard;
  entries: readonly Entry[];
  /** The trip that was under the finger, if it is still the one shown. */
  run: Run | undefined;
  stamp: Pick<Action, 'id' | 'at' | 'driverName'>;
}

const NO_EFFECT = { outcome: 'no_effect' } as const;

/** This phone's entries that said this of the child on that trip. */
export function ownClaims(
  { replay, entries, run }: Scene,
  claim: ReturnType<typeof claimOf>,
): Entry[] {
  return entries
    .filter(isAboutChild)
    .filter(({ studentId }) => studentId === claim.studentId)
    .filter(({ action }) => action.type !== 'undo' && claimOf(action).kind === claim.kind)
    .filter(({ tripId }) => replay.runOf(tripId) === run);
}

function judgeAction(scene: Scene, run: Run, studentId: string, action: Action): Verdict<Refusal> {
  const [result] = scene.replay.settle(run, studentId, action).results;
  const reason = result && refusalOf(result);
  if (reason) return { outcome: 'refused', reason };
  return result?.outcome === 'applied' ? { tripId: run.sendAs, studentId, action } : NO_EFFECT;
}

/** The action that a tap stands for, if the rules would apply it to the board as it is shown. */
export function judgeChildTap(scene: Scene, tap: ChildTap): Verdict<Refusal> {
  const { replay, run, stamp } = scene;
  if (!run) return { outcome: 'refused', reason: 'trip_ended' };
  const studentId = tap.type === 'guest' ? stamp.id : tap.studentId;
  if (tap.type !== 'undo') return judgeAction(scene, run, studentId, { ...stamp, ...tap });

  const standing = standingOf(run.records.get(studentId) ?? []);
  const record = tap.kind ? standing[PART_OF[tap.kind]] : decidingRecord(standing);
  if (!record || record.kind !== (tap.kind ?? record.kind)) return NO_EFFECT;
  const own = ownClaims(scene, record).at(-1);
  if (own && [own.status, replay.results.get(own.action.id)?.outcome].includes('duplicate')) {
    return { outcome: 'refused', reason: 'marked_on_another_phone' };
  }
  return judgeAction(scene, run, studentId, { ...stamp, type: 'undo', markId: record.id });
}

function judgeStart({ replay, board, stamp }: Scene, direction: Direction): Verdict<ErrorCode> {
  // An open trip that cannot be shown cannot be ended either, so it must not stop the driver.
  const blocked = startBlockedBy(replay.showable, direction, Date.parse(stamp.at));
  const reason = blocked ?? (board.directionsRun.includes(direction) && 'trip_already_run');
  if (reason) return { outcome: 'refused', reason };
  if (board.trip?.state === 'in_progress') return NO_EFFECT;
  const listVersion = replay.snapshot.version;
  return { tripId: stamp.id, action: { ...stamp, type: 'start', direction, listVersion } };
}

export function judgeTripTap(scene: Scene, tap: TripTap): Verdict<ErrorCode> {
  const { replay, run, stamp } = scene;
  if (tap.type === 'start') return judgeStart(scene, tap.direction);
  if (!run) return { outcome: 'refused', reason: 'trip_closed' };
  // Times tell the server which End a Resume undoes, so each is later than the one that it answers.
  const answered = tap.type === 'resume' ? run.trip.endedAt : run.trip.resumedAt;
  const at = answered && stamp.at <= answered ? toInstant(Date.parse(answered) + 1) : stamp.at;
  const action = { ...stamp, ...tap, at };
  const ruling = replay.rule(run, action);
  if ('refused' in ruling) return { outcome: 'refused', reason: ruling.refused };
  return ruling.trip === run.trip ? NO_EFFECT : { tripId: run.sendAs, action };
}
