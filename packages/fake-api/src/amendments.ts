import { carryOver, staysOnCancelled, type Amendment } from '@school-transport/rules';
import type { FakeState, FakeTrip } from './state';

export function amend(
  stored: FakeTrip,
  { riders, records, reviews, match, voidedAt }: Amendment,
): void {
  if (voidedAt) stored.trip = { ...stored.trip, state: 'void', endedAt: voidedAt };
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
  amend(stored, carryOver(trip, lines, { newId: () => state.newId() }));
  for (const line of lines) line.tripId = trip.id;
}

export function takeBackExplanations(state: FakeState, stored: FakeTrip): void {
  const staying = staysOnCancelled(stored.marks);
  stored.marks = stored.marks.filter(({ studentId }) => staying.includes(studentId));
  for (const line of state.corrections) {
    const isFreed = line.riderId && !staying.includes(line.riderId);
    if (line.tripId === stored.trip.id && isFreed) line.tripId = null;
  }
}
