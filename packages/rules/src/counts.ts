import type { Direction, Mark, MarkKind, Tally } from '@school-transport/types';

/** Each marked child's standing marks, by student id. */
export type Standing = ReadonlyMap<string, Partial<Record<MarkKind, Mark>>>;

export function standingMarks(marks: Iterable<Mark>): Standing {
  const standing = new Map<string, Partial<Record<MarkKind, Mark>>>();
  for (const mark of marks) {
    if (mark.undone) continue;
    standing.set(mark.studentId, { ...standing.get(mark.studentId), [mark.kind]: mark });
  }
  return standing;
}

export function tally(riders: readonly { id: string }[], standing: Standing): Tally {
  const count = (kind: MarkKind): number =>
    riders.filter(({ id }) => standing.get(id)?.[kind]).length;
  return { total: riders.length, boarded: count('boarded'), dropped: count('dropped') };
}

/** The large counter: on board of all to school, dropped of boarded from school. */
export function counter(direction: Direction, counts: Tally): { done: number; of: number } {
  return direction === 'to_school'
    ? { done: counts.boarded, of: counts.total }
    : { done: counts.dropped, of: counts.boarded };
}

export interface Gaps<Rider> {
  /** Boarded and not dropped. Drops are recorded only from school, so this is empty to school. */
  stillOnBus: Rider[];
  neverMarked: Rider[];
}

/** Who is not accounted for. */
export function gaps<Rider extends { id: string }>(
  direction: Direction,
  riders: readonly Rider[],
  standing: Standing,
): Gaps<Rider> {
  const aboard = ({ id }: Rider): boolean => standing.has(id) && !standing.get(id)?.dropped;
  return {
    stillOnBus: direction === 'from_school' ? riders.filter(aboard) : [],
    neverMarked: riders.filter(({ id }) => !standing.has(id)),
  };
}

export function isOverCapacity(bus: { studentCount: number; capacity: number }): boolean {
  return bus.studentCount > bus.capacity;
}
