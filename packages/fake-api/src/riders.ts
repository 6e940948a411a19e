import {
  changedRiders,
  endOfDay,
  listedSince,
  newcomers,
  type ListEntry,
  type Span,
} from '@school-transport/rules';
import type { Student } from '@school-transport/types';
import { omit } from 'es-toolkit';
import type { DriverSession, FakeBus, FakeChild, FakeState, FakeTrip } from './state';

/** Those whom a ride or a plan has ever put on the bus. */
export function childrenOfBus(state: FakeState, { id }: FakeBus): FakeChild[] {
  return [...state.children.values()].filter(
    ({ rides, plans }) =>
      rides.some(({ busId }) => busId === id) || plans.some(({ stop }) => stop?.busId === id),
  );
}

export function forDriver({ student }: FakeChild): Student {
  return omit(student, ['only', 'guardianPhone']);
}

/** Everyone who boarded a bus to school on that date. */
export function rodeIn(state: FakeState, date: string): string[] {
  return [...state.buses.values()]
    .flatMap(({ trips }) => trips)
    .filter(
      ({ trip }) => trip.date === date && trip.direction === 'to_school' && trip.state !== 'void',
    )
    .flatMap(({ marks, matches }) =>
      marks
        .filter(({ kind, undone }) => kind === 'boarded' && !undone)
        .map(({ studentId }) => matches?.[studentId] ?? studentId),
    );
}

function updateRiders(
  state: FakeState,
  stored: FakeTrip,
  schedules: FakeChild[],
  span: Span,
): void {
  const { trip } = stored;
  const riders = stored.riders.map((rider): ListEntry => ({ ...rider, studentId: rider.id }));
  const byId = new Map(stored.riders.map((rider) => [rider.id, rider]));
  const sources = { schedules, riders, rodeInIds: rodeIn(state, trip.date) };
  for (const { studentId, plan, ...stop } of changedRiders(trip, span, sources)) {
    const child = byId.get(studentId) ?? forDriver(state.children.get(studentId) as FakeChild);
    byId.set(studentId, { ...omit(child, ['plan']), ...stop, ...(plan && { plan }) });
  }
  stored.riders = [...byId.values()];
}

/** Puts the bus's list on a trip, at Start and Resume. */
export function addRiders(
  state: FakeState,
  { bus, scannedAt }: DriverSession,
  stored: FakeTrip,
  { tappedAt, listVersion = Infinity }: { tappedAt: number; listVersion?: number },
): void {
  const outdatedAt = bus.listChanges.find(({ version }) => version >= listVersion)?.at;
  const from = listedSince({ tappedAt, outdatedAt, scannedAt });
  const to = Math.max(from, endOfDay(stored.trip.date, bus.school.utcOffsetMinutes));
  updateRiders(state, stored, childrenOfBus(state, bus), { from, to });
}

/** At End, takes off the children who were listed only after the End was tapped. */
export function removeNewcomers(state: FakeState, bus: FakeBus, stored: FakeTrip): void {
  const { startedAt, endedAt } = stored.trip;
  if (!endedAt) return;
  const ran = { from: Date.parse(startedAt), to: Date.parse(endedAt) };
  if (!bus.listChanges.some(({ at }) => at > ran.to)) return;
  const children = childrenOfBus(state, bus);
  const gone = newcomers(stored.trip, ran, children).filter(
    (id) => !stored.marks.some(({ studentId }) => studentId === id),
  );
  stored.riders = stored.riders.filter(({ id }) => !gone.includes(id));
  const onTrip = children.filter(({ studentId }) =>
    stored.riders.some(({ id }) => id === studentId),
  );
  updateRiders(state, stored, onTrip, ran);
}

/** Call it after any change to the bus's children or their plans. It updates running trips. */
export function publishRosterChange(state: FakeState, bus: FakeBus): void {
  const now = state.now();
  bus.listChanges = [...bus.listChanges, { version: bus.version++, at: now }];
  for (const stored of bus.trips) {
    const to = endOfDay(stored.trip.date, bus.school.utcOffsetMinutes);
    if (stored.trip.state === 'in_progress' && now <= to) {
      updateRiders(state, stored, childrenOfBus(state, bus), { from: now, to });
    }
  }
}
