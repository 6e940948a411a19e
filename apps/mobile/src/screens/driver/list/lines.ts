import type { Student } from '@school-transport/types';
import { useLanguage } from '../../../languages/shown-language';

/** A child's place in the list. `aside` is for Drop-off's children who had not boarded. */
export interface Seat {
  student: Student;
  aside: boolean;
}

export type Group =
  | ({ kind: 'stop' } & Pick<Student, 'stopName' | 'stopOrder'>)
  | { kind: 'guests' | 'all' | 'aside' };

export type Line =
  | { type: 'header'; key: string; group: Group; seatedIds: string[] }
  /** `underStop`: the header above already says where the child gets on or off. */
  | { type: 'child'; key: string; student: Student; underStop: boolean };

/** The order in which a list is first laid out. `seats` come in the board's order, by stop. */
export function inOrder(seats: readonly Seat[], alphabetical: boolean): Seat[] {
  const collator = alphabetical
    ? new Intl.Collator(useLanguage.getState().code, { numeric: true })
    : undefined;
  return [...seats].sort(
    (a, b) =>
      Number(a.aside) - Number(b.aside) || (collator?.compare(a.student.name, b.student.name) ?? 0),
  );
}

export function isInGroup({ guest, stopName, stopOrder }: Student, group: Group): boolean {
  if (group.kind !== 'stop') return group.kind !== 'guests' || Boolean(guest);
  return !guest && stopOrder === group.stopOrder && stopName === group.stopName;
}

function groupOf({ student, aside }: Seat, ungrouped: boolean): Group {
  if (aside) return { kind: 'aside' };
  if (ungrouped) return { kind: 'all' };
  const { guest, stopName, stopOrder } = student;
  return guest ? { kind: 'guests' } : { kind: 'stop', stopName, stopOrder };
}

/** The rows, with a header above each series of neighbours who share a group. */
export function linesOf(seats: readonly Seat[], ungrouped: boolean): Line[] {
  const lines: Line[] = [];
  // A list that is not by stop opens with no header.
  let current = { name: JSON.stringify({ kind: 'all' }), seatedIds: [] as string[] };
  for (const seat of seats) {
    const { student } = seat;
    const group = groupOf(seat, ungrouped);
    const name = JSON.stringify(group);
    if (name !== current.name) {
      current = { name, seatedIds: [] };
      lines.push({
        type: 'header',
        key: `above-${student.id}`,
        group,
        seatedIds: current.seatedIds,
      });
    }
    current.seatedIds.push(student.id);
    lines.push({ type: 'child', key: student.id, student, underStop: group.kind === 'stop' });
  }
  return lines;
}
