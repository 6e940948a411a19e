import type { Decision } from '@school-transport/rules';
import type { actions, marks } from '../../infra/database/schema';
import type { StoredLedger } from './ledger-reader';

/** The rows that one batch adds, which are right only while its bus is still at `version`. */
export interface LedgerEntry {
  busId: string;
  version: number;
  receivedAt: string;
  /** New marks, and stored ones that are now undone. */
  marks: Omit<typeof marks.$inferInsert, 'receivedAt'>[];
  actions: Omit<typeof actions.$inferInsert, 'receivedAt'>[];
}

export function toEntry(
  { busId, version, marks, earlier }: StoredLedger,
  tripId: string,
  decisions: Decision[],
  receivedAt: string,
): LedgerEntry {
  const childOf = new Map([
    ...marks.map(({ id, studentId }) => [id, studentId] as const),
    ...earlier.map(({ result, studentId }) => [result.id, studentId] as const),
  ]);
  const changed = new Map<string, LedgerEntry['marks'][number]>();
  const logged: LedgerEntry['actions'] = [];
  for (const { action, result, mark } of decisions) {
    const isMark = action.type === 'mark';
    const studentId = isMark ? action.studentId : (childOf.get(action.markId) ?? null);
    childOf.set(action.id, studentId);
    if (mark) changed.set(mark.id, mark);
    if (mark && isMark) continue;
    const what = isMark ? { action: action.kind } : { action: action.type, markId: action.markId };
    logged.push({ ...result, ...what, tripId, studentId, tappedAt: action.at });
  }
  return { busId, version, receivedAt, marks: [...changed.values()], actions: logged };
}
