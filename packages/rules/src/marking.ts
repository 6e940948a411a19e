import type {
  Action,
  ActionResult,
  ChildRecord,
  GuestAction,
  RecordKind,
  Refusal,
  Student,
  Trip,
  UndoAction,
} from '@school-transport/types';
import { fitsDirection, PART_OF, type RecordsByPart } from './records';
import { MINUTE_MS, toInstant } from './time';

const UNDO_WINDOW_MS = 10 * MINUTE_MS;

/** A full bus, marked twice over on three phones with every tap undone, stays under half of it. */
export const MAX_TRIP_ACTIONS = 3000;

/** A bus can open many trips, so it also has limits for 24 hours. Guests: four full busloads. */
export const MAX_DAILY = { guests: 300, fruitless: 2 * MAX_TRIP_ACTIONS };

/** What the marking rules need to know of one trip. */
export interface Ledger {
  trip: Pick<Trip, 'id' | 'direction' | 'state' | 'startedAt'>;
  riderIds: Iterable<string>;
  /** At least the standing records of each child that the actions touch, and any that they name. */
  records: Iterable<ChildRecord>;
  /** Earlier outcomes: at least those of the actions' own ids and of the records they undo. */
  results: Iterable<ActionResult>;
  /** The boardings that another phone has tapped too, as a `duplicate`. They cannot be undone. */
  secondedIds?: Iterable<string>;
  /** Which phone sent each action, where they are not all from one. */
  senders?: ReadonlyMap<string, string | undefined>;
  /** The bus is past its limits: only the marks that apply are stored. */
  isFlooded?: boolean;
}

/** An action met for the first time. Its result must be stored together with its effect. */
export interface Decision {
  action: Action;
  result: ActionResult;
  /** The records as this action made or changed them; there are some exactly when it was applied. */
  records: ChildRecord[];
}

export interface Settlement {
  /** One result for each action given, in order. A repeat gets its first result. */
  results: ActionResult[];
  decisions: Decision[];
  /** The ledger's records afterwards. An untouched one is the same object as before. */
  records: ChildRecord[];
  /** The riders that the actions added. */
  guests: Student[];
}

type TapEffect = ChildRecord[] | 'duplicate' | Refusal;

/** Whom an action names, and what it says of them. */
export function claimOf(action: Exclude<Action, UndoAction>): {
  studentId: string;
  kind: RecordKind;
} {
  if (action.type === 'guest') return { studentId: action.id, kind: 'boarded' };
  const kind = action.type === 'mark' ? action.kind : action.explanation;
  return { studentId: action.studentId, kind };
}

export function guestOf({ id, name }: Pick<GuestAction, 'id' | 'name'>): Student {
  return { id, name, classSection: '', stopName: '', stopOrder: 0, guest: true };
}

/** Why a record of this kind does not fit what already stands for the child. */
function misfit(kind: RecordKind, { boarding, leaving }: RecordsByPart): Refusal | undefined {
  if (PART_OF[kind] === 'excuse') return boarding && 'already_boarded';
  if (PART_OF[kind] === 'boarding') return undefined;
  if (!boarding) return 'not_boarded';
  if (!leaving || leaving.kind === kind) return undefined;
  if (leaving.kind === 'dropped') return 'already_dropped';
  return kind === 'dropped' ? 'already_left' : undefined;
}

class RecordBook {
  readonly records = new Map<string, ChildRecord>();
  readonly results = new Map<string, ActionResult>();
  readonly guests: Student[] = [];
  private readonly standing = new Map<string, RecordsByPart>();
  private readonly riders: Set<string>;
  private readonly seconded: Set<string>;
  /** The phones whose taps, among these actions, were duplicates of each boarding. */
  private readonly seconders = new Map<string, Set<string | undefined>>();
  private readonly senders: Ledger['senders'];
  private readonly trip: Ledger['trip'];

  constructor(ledger: Ledger) {
    this.trip = ledger.trip;
    this.riders = new Set(ledger.riderIds);
    this.seconded = new Set(ledger.secondedIds);
    this.senders = ledger.senders;
    for (const record of ledger.records) {
      this.results.set(record.id, { id: record.id, outcome: 'applied' });
      this.keep(record);
    }
    for (const result of ledger.results) this.results.set(result.id, result);
  }

  decide(action: Action, receivedAt: number): Decision {
    const { id } = action;
    const effect = this.judge(action, receivedAt);
    if (Array.isArray(effect))
      return { action, result: { id, outcome: 'applied' }, records: effect };
    const result: ActionResult =
      effect === 'duplicate'
        ? { id, outcome: 'duplicate' }
        : { id, outcome: 'refused', reason: effect };
    return { action, result, records: [] };
  }

  enter({ action, result, records }: Decision): void {
    this.results.set(result.id, result);
    for (const record of records) this.keep(record);
    if (result.outcome === 'duplicate') this.second(action);
    if (action.type !== 'guest' || result.outcome !== 'applied') return;
    this.riders.add(action.id);
    this.guests.push(guestOf(action));
  }

  private second(action: Action): void {
    if (action.type !== 'mark' || action.kind !== 'boarded') return;
    const boardingId = this.standing.get(action.studentId)?.boarding?.id ?? '';
    const phones = this.seconders.get(boardingId) ?? new Set();
    this.seconders.set(boardingId, phones.add(this.senders?.get(action.id)));
  }

  private isSeconded({ id, markId }: UndoAction): boolean {
    const phones = [...(this.seconders.get(markId) ?? [])];
    return this.seconded.has(markId) || phones.some((phone) => phone !== this.senders?.get(id));
  }

  private keep(record: ChildRecord): void {
    this.records.set(record.id, record);
    const standing = this.standing.get(record.studentId) ?? {};
    const part = PART_OF[record.kind];
    if (!record.undone) standing[part] = record;
    else if (standing[part]?.id === record.id) standing[part] = undefined;
    this.standing.set(record.studentId, standing);
  }

  private judge(action: Action, receivedAt: number): TapEffect {
    if (action.type === 'undo' && this.records.get(action.markId)?.undone) return 'duplicate';
    if (this.trip.state === 'completed') return 'trip_ended';
    if (this.trip.state === 'void') return 'trip_cancelled';
    return action.type === 'undo' ? this.judgeUndo(action) : this.judgeClaim(action, receivedAt);
  }

  private judgeClaim(action: Exclude<Action, UndoAction>, receivedAt: number): TapEffect {
    const { studentId, kind } = claimOf(action);
    const isRider = this.riders.has(studentId);
    if (action.type === 'guest' && isRider) return 'duplicate';
    if (action.type !== 'guest' && !isRider) return 'not_on_this_bus';
    if (!fitsDirection(kind, this.trip.direction)) {
      return kind === 'dropped' ? 'no_drops_to_school' : 'not_to_school';
    }
    const standing = this.standing.get(studentId) ?? {};
    const refusal = misfit(kind, standing);
    if (refusal) return refusal;
    const replaced = standing[PART_OF[kind]];
    if (replaced?.kind === kind) return 'duplicate';

    const { id, at: tappedAt } = action;
    const { id: tripId, startedAt } = this.trip;
    const recorded = Math.max(Date.parse(startedAt), Math.min(Date.parse(tappedAt), receivedAt));
    const markedAt = toInstant(recorded);
    const made: ChildRecord = { id, tripId, studentId, kind, markedAt, tappedAt, undone: false };
    if (action.type === 'mark' && kind === 'dropped' && action.metBy) made.metBy = action.metBy;
    return replaced ? [{ ...replaced, undone: true }, made] : [made];
  }

  private judgeUndo(undo: UndoAction): TapEffect {
    const { markId, at } = undo;
    const record = this.records.get(markId);
    if (!record) {
      const wasDuplicate = this.results.get(markId)?.outcome === 'duplicate';
      return wasDuplicate ? 'marked_on_another_phone' : 'unknown_mark';
    }
    if (record.correctionId) return 'set_by_transporter';
    if (this.isSeconded(undo)) return 'marked_on_another_phone';
    if (Date.parse(at) - Date.parse(record.tappedAt) > UNDO_WINDOW_MS) return 'undo_too_late';
    const leaving = record.kind === 'boarded' && this.standing.get(record.studentId)?.leaving;
    if (leaving) return leaving.kind === 'dropped' ? 'drop_stands' : 'explanation_stands';
    return [{ ...record, undone: true }];
  }
}

function unstoredResult({ result }: Decision): ActionResult {
  const { id, outcome } = result;
  return outcome === 'applied' ? { id, outcome: 'refused', reason: 'too_many_actions' } : result;
}

/**
 * Runs actions, in the order given, against a trip. The server, the fake and the phone's replay of
 * its queue all go through here, so they cannot disagree.
 */
export function settle(ledger: Ledger, actions: readonly Action[], receivedAt: number): Settlement {
  const book = new RecordBook(ledger);
  const decisions: Decision[] = [];
  const results = actions.map((action) => {
    const first = book.results.get(action.id);
    if (first) return first;
    const decision = book.decide(action, receivedAt);
    if (ledger.isFlooded && isLimited([decision])) return unstoredResult(decision);
    book.enter(decision);
    decisions.push(decision);
    return decision.result;
  });
  return { results, decisions, records: [...book.records.values()], guests: book.guests };
}

/** The records that some decisions made or changed, each as it finally stands. */
export function changedRecords(decisions: readonly Decision[]): ChildRecord[] {
  const changed = decisions.flatMap(({ records }) => records);
  return [...new Map(changed.map((record) => [record.id, record])).values()];
}

/** Whether any counts toward the limits. A mark that applies never does: a rider has only two. */
export function isLimited(decisions: readonly Decision[]): boolean {
  return decisions.some(
    ({ action, result }) => action.type !== 'mark' || result.outcome !== 'applied',
  );
}

/**
 * What the limits count: a trip's actions, and in 24 hours the bus's guests and `fruitless` taps,
 * which left no standing record.
 */
export type Sent = typeof MAX_DAILY & { onTrip: number };

/** Whether these actions would take the bus past a limit, and must be settled as `isFlooded`. */
export function isFlood(sent: Sent, { decisions, guests }: Settlement): boolean {
  return (
    sent.onTrip + decisions.length > MAX_TRIP_ACTIONS ||
    sent.fruitless >= MAX_DAILY.fruitless ||
    (guests.length > 0 && sent.guests + guests.length > MAX_DAILY.guests)
  );
}
