import type { Action, ChildRecord } from '@school-transport/types';
import { settle } from '../marking';
import { isExplanation } from '../records';
import { DISPUTES } from '../refusals';
import { noAmendment, riderOf, type Amendment } from './amendment';
import type { ChildFacts, RecordFacts, RefusalFacts, Review, TripFacts } from './facts';
import { lateActions } from './flags';

function actionOf(tap: RefusalFacts): Action {
  const { id, action, studentId = '', markId = '', guestName: name = '', tappedAt: at } = tap;
  if (action === 'undo') return { id, at, type: 'undo', markId };
  if (action === 'guest') return { id, at, type: 'guest', name };
  if (isExplanation(action)) return { id, at, type: 'explain', studentId, explanation: action };
  return { id, at, type: 'mark', studentId, kind: action };
}

/** A tap that was counted earlier is still the driver's, whose late undo of it must work. */
function asTapped({ correctionId, ...record }: RecordFacts): ChildRecord {
  return record.untimed ? { ...record, correctionId } : record;
}

/**
 * Puts a trip's late actions on its record, as if it had still been running when they came. They
 * may name any child of the school, since a phone's list may have been older than the trip's.
 */
export function countLateActions(
  trip: TripFacts,
  students: readonly ChildFacts[],
  correctionId: string,
): Amendment {
  const taps = lateActions(trip);
  const late = new Map(taps.map((tap) => [tap.id, tap]));
  const riderIds = new Set(trip.riders.map(({ id }) => id));
  const ledger = {
    trip: { ...trip, state: 'in_progress' as const },
    riderIds: [...riderIds, ...students.map(({ id }) => id)],
    records: trip.records.map(asTapped),
    results: [],
    secondedIds: taps.flatMap(({ seconded, markId }) => (seconded && markId) || []),
    senders: new Map(taps.map(({ id, sessionId }) => [id, sessionId])),
  };
  const { results, records, guests } = settle(ledger, taps.map(actionOf), Infinity);

  const stored = new Map(trip.records.map((record) => [record.id, record]));
  const amendment = noAmendment(trip.id);
  for (const record of records) {
    const [was, tap] = [stored.get(record.id), late.get(record.id)];
    if (was && was.undone !== record.undone) {
      amendment.records.push({ ...was, undone: true, setAsideBy: correctionId });
    } else if (!was && tap) {
      const { markedBy, receivedAt } = tap;
      const markedAt = record.markedAt > receivedAt ? receivedAt : record.markedAt;
      amendment.records.push({ ...record, markedAt, markedBy, receivedAt, correctionId });
    }
  }
  const recorded = new Set(amendment.records.map(({ studentId }) => studentId));
  const joining = students.filter(({ id }) => recorded.has(id) && !riderIds.has(id));
  amendment.riders = [...guests, ...joining.map((student) => riderOf(student, trip))];
  amendment.reviews = results.map((result) => {
    const refusal = result.reason;
    const refused: Review = refusal && DISPUTES.includes(refusal) ? 'disputed' : 'not_counted';
    return { id: result.id, review: refusal ? refused : 'counted' };
  });
  return amendment;
}
