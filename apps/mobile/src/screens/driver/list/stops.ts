import type { Student } from '@school-transport/types';

export type Stop = Pick<Student, 'stopName' | 'stopOrder'>;

export interface StopSection extends Stop {
  key: string;
  data: Student[];
}

export function isSameStop(a: Stop, b: Stop): boolean {
  return a.stopOrder === b.stopOrder && a.stopName === b.stopName;
}

/** One section for each run of neighbours who share a stop. */
export function byStop(students: readonly Student[]): StopSection[] {
  const sections: StopSection[] = [];
  for (const student of students) {
    const { id, stopName, stopOrder } = student;
    const last = sections.at(-1);
    if (last && isSameStop(last, student)) last.data.push(student);
    else sections.push({ key: `stop-${id}`, stopName, stopOrder, data: [student] });
  }
  return sections;
}
