import {
  changedRecords,
  claimOf,
  type Decision,
  type Ledger,
  type Settlement,
} from '@school-transport/rules';
import type { Action } from '@school-transport/types';
import type { LedgerEntry, StoredLedger } from './ledger.repository';

type LoggedAction = LedgerEntry['actions'][number];

export function toLedger({ trip, riderIds, records, earlier, secondedIds }: StoredLedger): Ledger {
  const results = earlier.map(({ id, outcome, reason }) => ({
    id,
    outcome,
    ...(reason && { reason }),
  }));
  return { trip, riderIds, records, results, secondedIds };
}

function whatWasTapped(
  action: Action,
): Pick<LoggedAction, 'action' | 'markId' | 'guestName' | 'metBy'> {
  if (action.type === 'undo') return { action: 'undo', markId: action.markId };
  if (action.type === 'guest') return { action: 'guest', guestName: action.name };
  if (action.type === 'mark' && action.kind === 'dropped') {
    return { action: 'dropped', metBy: action.metBy };
  }
  return { action: claimOf(action).kind };
}

/** Every action that made no record of its own. */
function toLog({ records, earlier, logged }: StoredLedger, decisions: Decision[]): LoggedAction[] {
  const childOf = new Map([...records, ...earlier].map(({ id, studentId }) => [id, studentId]));
  let place = logged;
  return decisions.flatMap(({ action, result }) => {
    const { id, at: tappedAt, driverName: markedBy } = action;
    const isUndo = action.type === 'undo';
    const studentId = isUndo ? (childOf.get(action.markId) ?? null) : claimOf(action).studentId;
    childOf.set(id, studentId);
    if (result.outcome === 'applied' && !isUndo) return [];
    const judged = { outcome: result.outcome, reason: result.reason, place: place++ };
    return { id, studentId, tappedAt, markedBy, ...judged, ...whatWasTapped(action) };
  });
}

export function toEntry(
  ledger: StoredLedger,
  { decisions, guests }: Settlement,
  {
    busId,
    sessionId,
    receivedAt,
    driverPhone,
  }: Pick<LedgerEntry, 'busId' | 'sessionId' | 'receivedAt' | 'driverPhone'>,
): LedgerEntry {
  const nameOf = new Map(decisions.map(({ action }) => [action.id, action.driverName]));
  const latestName = [...nameOf.values()].findLast(Boolean);
  return {
    busId,
    sessionId,
    receivedAt,
    version: ledger.version,
    tripId: ledger.trip.id,
    date: ledger.trip.date,
    late: ledger.trip.state !== 'in_progress',
    driverName: latestName === ledger.driverName ? undefined : latestName,
    driverPhone: driverPhone === ledger.driverPhone ? undefined : driverPhone,
    guests,
    marks: changedRecords(decisions).map((mark) => ({ markedBy: nameOf.get(mark.id), ...mark })),
    actions: toLog(ledger, decisions),
  };
}
