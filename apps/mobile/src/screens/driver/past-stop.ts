import type { ChildState, Student } from '@school-transport/types';

type States = ReadonlyMap<string, Pick<ChildState, 'status' | 'droppedAt'>>;

/**
 * The children still aboard although the bus has left their stop: it dropped someone there and has
 * since dropped someone elsewhere, or it has dropped someone further along the ride home.
 */
export function pastTheirStop(
  students: readonly Student[],
  states: States,
  /** A ride home need not follow the morning's order, so only an order given for it counts. */
  lastOrderedStop = 0,
): Student[] {
  const listed = students.filter(({ stopName }) => stopName !== '');
  const drops = listed.flatMap((student) => {
    const at = states.get(student.id)?.droppedAt;
    return at ? [{ student, at }] : [];
  });
  return listed.filter((child) => {
    if (states.get(child.id)?.status !== 'on_bus') return false;
    const here = drops.filter(({ student }) => student.stopName === child.stopName);
    return drops.some(
      ({ student, at }) =>
        student.stopName !== child.stopName &&
        ((child.stopOrder < student.stopOrder && student.stopOrder <= lastOrderedStop) ||
          (here.length > 0 && here.every((drop) => drop.at < at))),
    );
  });
}
