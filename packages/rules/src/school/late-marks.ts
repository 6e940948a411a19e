import type { Action, ChildRecord } from '@school-transport/types';
import { settle, type Settlement } from '../marking';
import { isExplanation } from '../records';
import { noAmendment, riderOf, type Amendment } from './amendment';
import type { Children, RecordFacts, RefusalFacts, TripFacts } from './facts';
import { isLateAction } from './rides';

function actionOf(tap: RefusalFacts): Action {
  const { id, action, studentId = '', markId = '', guestName: name = '', tappedAt: at } = tap;
  if (action === 'undo') return { id, at, type: 'undo', markId };
  if (action === 'guest') return { id, at, type: 'guest', name };
  if (isExplanation(action)) return { id, at, type: 'explain', studentId, explanation: action };
  return { id, at, type: 'mark', studentId, kind: action, metBy: tap.metBy };
}

/** A late tap that a transporter counted is still the driver's, so the driver may still undo it. */
function asTapped({ correctionId, ...record }: RecordFacts): ChildRecord {
  return record.untimed ? { ...record, correctionId } : record;
}

/**
 * A trip's late actions, run as if it had still been running when they came. They may name any
 * child of the school, since a phone's list may have been older than the trip's.
 */
function settleLate(trip: TripFacts, taps: RefusalFacts[]): Settlement {
  const students = taps.flatMap(({ isStudent, studentId }) => (isStudent && studentId) || []);
  const ledger = {
    trip: { ...trip, state: 'in_progress' as const },
    riderIds: [...trip.riders.map(({ id }) => id), ...students],
    records: trip.records.map(asTapped),
    results: [],
    secondedIds: taps.flatMap(({ seconded, markId }) => (seconded && markId) || []),
    senders: new Map(taps.map(({ id, sessionId }) => [id, sessionId])),
  };
  return settle(ledger, taps.map(actionOf), Infinity);
}

/** Late taps that only repeat the record trouble nobody. */
export function wouldChangeRecord(trip: TripFacts): boolean {
  const { results } = settleLate(trip, trip.refusals.filter(isLateAction));
  return results.some(({ outcome }) => outcome === 'applied');
}

/** Puts a trip's late actions on its record. One that contradicts the record becomes disputed. */
export function countLateActions(
  trip: TripFacts,
  children: Children,
  correctionId: string,
): Amendment {
  const taps = trip.refusals.filter(isLateAction);
  const late = new Map(taps.map((tap) => [tap.id, tap]));
  const { results, records, guests } = settleLate(trip, taps);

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
  const joining = new Set(amendment.records.map(({ studentId }) => studentId));
  for (const { id } of [...trip.riders, ...guests]) joining.delete(id);
  const students = [...joining].flatMap((id) => children.get(id) ?? []);
  amendment.riders = [...guests, ...students.map((student) => riderOf(student, trip))];
  amendment.reviews = results.map(({ id, outcome }) => ({
    id,
    review: outcome === 'refused' ? 'disputed' : 'counted',
  }));
  return amendment;
}
