import type {
  Action,
  ActionResult,
  Mark,
  MarkAction,
  MarkKind,
  Refusal,
  Trip,
  UndoAction,
} from '@school-transport/types';
import { MINUTE_MS, toInstant } from './time';

export const UNDO_WINDOW_MS = 10 * MINUTE_MS;

/** What the marking rules need to know of one trip. */
export interface Ledger {
  trip: Pick<Trip, 'id' | 'direction' | 'state' | 'startedAt'>;
  riderIds: Iterable<string>;
  /** At least the marks of every child that the actions touch, undone ones included. */
  marks: Iterable<Mark>;
  /** Earlier outcomes: at least those of the actions' own ids and of the marks they undo. */
  results: Iterable<ActionResult>;
}

/** An action met for the first time. Its result must be stored together with its effect. */
export interface Decision {
  action: Action;
  result: ActionResult;
  /** The mark as this action made or changed it; present exactly when it was applied. */
  mark?: Mark;
}

export interface Settlement {
  /** One result for each action given, in order. A repeat gets its first result. */
  results: ActionResult[];
  decisions: Decision[];
  /** The ledger's marks afterwards. An untouched mark is the same object as before. */
  marks: Mark[];
}

type Verdict = Mark | 'duplicate' | Refusal;

class MarkBook {
  readonly marks = new Map<string, Mark>();
  readonly results = new Map<string, ActionResult>();
  private readonly standing = new Set<string>();
  private readonly riders: Set<string>;
  private readonly trip: Ledger['trip'];

  constructor(ledger: Ledger) {
    this.trip = ledger.trip;
    this.riders = new Set(ledger.riderIds);
    for (const result of ledger.results) this.results.set(result.id, result);
    for (const mark of ledger.marks) {
      this.marks.set(mark.id, mark);
      this.results.set(mark.id, { id: mark.id, outcome: 'applied' });
      if (!mark.undone) this.standing.add(mark.kind + mark.studentId);
    }
  }

  decide(action: Action, receivedAt: number): Decision {
    const { id } = action;
    const verdict = this.judge(action, receivedAt);
    if (verdict === 'duplicate') return { action, result: { id, outcome: 'duplicate' } };
    if (typeof verdict === 'string') {
      return { action, result: { id, outcome: 'refused', reason: verdict } };
    }
    return { action, result: { id, outcome: 'applied' }, mark: verdict };
  }

  record({ result, mark }: Decision): void {
    this.results.set(result.id, result);
    if (!mark) return;
    this.marks.set(mark.id, mark);
    if (mark.undone) this.standing.delete(mark.kind + mark.studentId);
    else this.standing.add(mark.kind + mark.studentId);
  }

  private judge(action: Action, receivedAt: number): Verdict {
    if (this.trip.state === 'completed') return 'trip_ended';
    if (this.trip.state === 'void') return 'trip_cancelled';
    return action.type === 'mark' ? this.judgeMark(action, receivedAt) : this.judgeUndo(action);
  }

  private judgeMark({ id, studentId, kind, at }: MarkAction, receivedAt: number): Verdict {
    if (!this.riders.has(studentId)) return 'not_on_this_bus';
    if (kind === 'dropped') {
      if (this.trip.direction === 'to_school') return 'no_drops_to_school';
      if (!this.stands('boarded', studentId)) return 'not_boarded';
    }
    if (this.stands(kind, studentId)) return 'duplicate';
    const recorded = Math.max(
      Date.parse(this.trip.startedAt),
      Math.min(Date.parse(at), receivedAt),
    );
    const markedAt = toInstant(recorded);
    return { id, tripId: this.trip.id, studentId, kind, markedAt, tappedAt: at, undone: false };
  }

  private judgeUndo({ markId, at }: UndoAction): Verdict {
    const mark = this.marks.get(markId);
    if (!mark) {
      const wasDuplicate = this.results.get(markId)?.outcome === 'duplicate';
      return wasDuplicate ? 'marked_on_another_phone' : 'unknown_mark';
    }
    if (mark.undone) return 'duplicate';
    if (Date.parse(at) - Date.parse(mark.tappedAt) > UNDO_WINDOW_MS) return 'undo_too_late';
    if (mark.kind === 'boarded' && this.stands('dropped', mark.studentId)) return 'drop_stands';
    return { ...mark, undone: true };
  }

  private stands(kind: MarkKind, studentId: string): boolean {
    return this.standing.has(kind + studentId);
  }
}

/**
 * Runs actions, in the order given, against a trip. The server, the fake and the phone's replay of
 * its queue all go through here, so they cannot disagree.
 */
export function settle(ledger: Ledger, actions: readonly Action[], receivedAt: number): Settlement {
  const book = new MarkBook(ledger);
  const decisions: Decision[] = [];
  const results = actions.map((action) => {
    const first = book.results.get(action.id);
    if (first) return first;
    const decision = book.decide(action, receivedAt);
    book.record(decision);
    decisions.push(decision);
    return decision.result;
  });
  return { results, decisions, marks: [...book.marks.values()] };
}
