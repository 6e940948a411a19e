import type { Direction, Student } from '@school-transport/types';
import type { FakeBus, FakeStudent, FakeTrip } from './state';

export function riding(children: FakeStudent[], direction: Direction): Student[] {
  return children.filter(({ only = direction }) => only === direction);
}

export function addRiders(stored: FakeTrip, children: FakeStudent[]): void {
  const known = new Set(stored.riders.map(({ id }) => id));
  for (const child of riding(children, stored.trip.direction)) {
    if (!known.has(child.id)) stored.riders = [...stored.riders, child];
    known.add(child.id);
  }
}

export function addListedRiders(bus: FakeBus): void {
  for (const stored of bus.trips) {
    if (stored.trip.state === 'in_progress') addRiders(stored, bus.students);
  }
}

/** Takes off an ended trip the children who were listed only after its End, and have no record. */
export function removeNewcomers({ students, former }: FakeBus, stored: FakeTrip): void {
  const { startedAt, endedAt } = stored.trip;
  const isNewcomer = ({ id }: Student): boolean =>
    students.some((it) => it.id === id && endedAt && (it.since ?? 0) > Date.parse(endedAt)) &&
    !former.some(({ child, until }) => child.id === id && until >= Date.parse(startedAt)) &&
    !stored.marks.some(({ studentId }) => studentId === id);
  stored.riders = stored.riders.filter((rider) => !isNewcomer(rider));
}
