import type { Action, Board, MarkKind, Refusal } from '@school-transport/types';
import { replay } from './board-view';
import type { Entry } from './queue';

export interface Tap {
  type: 'mark' | 'undo';
  studentId: string;
  kind: MarkKind;
}

export type TapResult =
  /** It is on disk and on the board. */
  | { outcome: 'queued' }
  /** The child is already as the tap would leave them. */
  | { outcome: 'no_effect' }
  | { outcome: 'refused'; reason: Refusal }
  /** The phone could not write it, so nothing changed. */
  | { outcome: 'not_stored' };

type Judged = Exclude<TapResult, { outcome: 'queued' | 'not_stored' }> | { action: Action };

/** The action that a tap stands for, if the rules would apply it to the board as it is shown. */
export function judgeTap(
  board: Board,
  entries: readonly Entry[],
  tap: Tap,
  stamp: Pick<Action, 'id' | 'at'>,
): Judged {
  const { studentId, kind } = tap;
  let action: Action = { ...stamp, type: 'mark', studentId, kind };
  if (tap.type === 'undo') {
    const { records, results } = replay(board, entries);
    const mark = records.find((it) => it.studentId === studentId && it.kind === kind && !it.undone);
    if (!mark) return { outcome: 'no_effect' };
    const own = ownMarks(board, entries, tap).at(-1);
    const outcome = results.find(({ id }) => id === own?.action.id)?.outcome;
    if (own?.status === 'duplicate' || outcome === 'duplicate') {
      return { outcome: 'refused', reason: 'marked_on_another_phone' };
    }
    action = { ...stamp, type: 'undo', markId: mark.id };
  }
  const result = replay(board, entries, [action]).results.at(-1);
  if (result?.reason) return { outcome: 'refused', reason: result.reason };
  return result?.outcome === 'applied' ? { action } : { outcome: 'no_effect' };
}

/** This phone's entries that marked the tapped child in the same way on the board's trip. */
export function ownMarks(board: Board, entries: readonly Entry[], tap: Tap): Entry[] {
  return entries.filter(
    ({ tripId, studentId, action }) =>
      tripId === board.trip?.id &&
      studentId === tap.studentId &&
      action.type === 'mark' &&
      action.kind === tap.kind,
  );
}
