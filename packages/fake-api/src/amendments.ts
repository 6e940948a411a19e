import { carryOver, staysOnCancelled, type Amendment } from '@school-transport/rules';
import type { FakeState, FakeTrip } from './state';

export function amend(stored: FakeTrip, { riders, records, reviews, match }: Amendment): void {
  stored.riders = [...stored.riders, ...riders];
  const changed = records.map(({ receivedAt, markedBy, ...record }) => record);
  stored.marks = [...new Map([...stored.marks, ...changed].map((it) => [it.id, it])).values()];
  const reviewOf = new Map(
    reviews.map(({ id, review, declinedBy }) => [id, { review, declinedBy }]),
  );
  for (const entry of stored.log) Object.assign(entry, reviewOf.get(entry.action.id));
  if (match) stored.matches = { ...stored.matches, [match.guestId]: match.childId ?? undefined };
}

export function carryOverExplanations(state: FakeState, stored: FakeTrip): void {
  const { trip, riders } = stored;
  const lines = state.corrections.filter(
    ({ busId, date, direction, tripId, childId }) =>
      busId === trip.busId &&
      date === trip.date &&
      direction === trip.direction &&
      !tripId &&
      riders.some(({ id }) => id === childId),
  );
  const stamp = { now: state.now(), newId: () => state.newId() };
  const { childIds, amendment } = carryOver(trip, lines, stamp);
  amend(stored, amendment);
  for (const line of lines) if (childIds.includes(line.childId ?? '')) line.tripId = trip.id;
}

export function takeBackExplanations(state: FakeState, stored: FakeTrip): void {
  const staying = staysOnCancelled(stored.marks);
  stored.marks = stored.marks.filter(({ studentId }) => staying.includes(studentId));
  for (const line of state.corrections) {
    const isFreed = line.riderId && !staying.includes(line.riderId);
    if (line.tripId === stored.trip.id && isFreed) line.tripId = null;
  }
}
