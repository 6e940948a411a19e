import { afterRideIn, listOn, type DayLists } from '@school-transport/rules';
import type { Board, Student, WeekLists } from '@school-transport/types';

const unpacked = new WeakMap<WeekLists, { date: string; lists: DayLists }>();
const withoutAbsent = new WeakMap<Student, Student>();

/** The same objects for as long as the lists and the day last, so that no row draws again. */
export function dayLists(board: Board, date: string): DayLists {
  const known = unpacked.get(board.lists);
  if (known?.date === date) return known.lists;
  const lists = {
    to_school: listOn(board, date, 'to_school'),
    from_school: listOn(board, date, 'from_school'),
  };
  unpacked.set(board.lists, { date, lists });
  return lists;
}

/** A child who rode in is expected on the ride home, though the plan said Absent. */
export function expectingRodeIn(riders: Student[], rodeInIds: readonly string[]): Student[] {
  return riders.map((rider) => {
    if (rider.plan?.reason !== 'absent' || !rodeInIds.includes(rider.id)) return rider;
    const expected = withoutAbsent.get(rider) ?? { ...rider, plan: afterRideIn(rider.plan) };
    withoutAbsent.set(rider, expected);
    return expected;
  });
}
