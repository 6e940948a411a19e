import type { Board, Direction, ListGroup, Student, WeekLists } from '@school-transport/types';
import { omit, range } from 'es-toolkit';
import { byStopThenName } from '../names';
import { DAY_MS } from '../time';

export const DAYS_HELD = 7;

const BOTH_WAYS: readonly Direction[] = ['to_school', 'from_school'];

type Listed = Pick<Board, 'students' | 'lists'>;

function ownChildren({ students, lists }: Listed): Map<string, Student> {
  const children = [...students, ...lists.others].filter(({ guest }) => !guest);
  return new Map(children.map((child) => [child.id, child]));
}

function daysAfter(firstDay: string, date: string): number {
  return (Date.parse(date) - Date.parse(firstDay)) / DAY_MS;
}

/** The lists with these children added. Each child is written out once, and is an id after that. */
function withEntries(board: Listed, entries: [number, Direction, Student[]][]): WeekLists {
  const known = ownChildren(board);
  const others = [...board.lists.others];
  // A child's days are gathered first, so that children who have the same days share a group.
  const lines = new Map<string, ListGroup>();
  for (const [day, direction, children] of entries) {
    for (const child of children) {
      const { id, stopName, stopOrder, plan } = child;
      let written = known.get(id);
      if (!written) {
        known.set(id, (written = omit(child, ['plan'])));
        others.push(written);
      }
      const isSameStop = written.stopName === stopName && written.stopOrder === stopOrder;
      const stop = isSameStop ? undefined : { stopName, stopOrder };
      const key = stop || plan ? JSON.stringify([id, stop, plan]) : id;
      const line = lines.get(key) ?? {
        ids: [id],
        to_school: [],
        from_school: [],
        ...(stop && { stop }),
        ...(plan && { plan }),
      };
      line[direction].push(day);
      lines.set(key, line);
    }
  }
  const groups = new Map<string, ListGroup>();
  for (const line of lines.values()) {
    const key = JSON.stringify({ ...line, ids: undefined });
    groups.set(key, { ...line, ids: [...(groups.get(key)?.ids ?? []), ...line.ids] });
  }
  return { ...board.lists, others, groups: [...board.lists.groups, ...groups.values()] };
}

/** A week's lists, for a board that has these `students`. `listFor` counts days from `firstDay`. */
export function packLists(
  students: Student[],
  firstDay: string,
  listFor: (day: number, direction: Direction) => Student[],
): WeekLists {
  const entries = range(DAYS_HELD).flatMap((day) =>
    BOTH_WAYS.map((way): [number, Direction, Student[]] => [day, way, listFor(day, way)]),
  );
  return withEntries({ students, lists: { firstDay, others: [], groups: [] } }, entries);
}

/** A group in which the child has the stop that the roster gives them. */
function usualGroup(groups: ListGroup[], id: string, direction: Direction): ListGroup | undefined {
  return groups.find(
    (group) => group.ids.includes(id) && group[direction].length > 0 && !group.plan?.otherStop,
  );
}

/**
 * Who would ride a trip on this date. Beyond the week that the board holds it is that weekday's
 * list with no plans, since they may be over: no reason, no visitor and no planned stop.
 */
export function listOn(board: Listed, date: string, direction: Direction): Student[] {
  const { firstDay, groups } = board.lists;
  const day = daysAfter(firstDay, date);
  const weekday = ((day % DAYS_HELD) + DAYS_HELD) % DAYS_HELD;
  const known = ownChildren(board);
  const list = new Map<string, Student>();
  for (const { ids, stop, plan, [direction]: days } of groups) {
    const isHeld = days.includes(day);
    const isRepeated = days.includes(weekday) && plan?.fromBus === undefined;
    if (!isHeld && !isRepeated) continue;
    for (const id of ids) {
      const child = known.get(id);
      if (!child) continue;
      const usual = isHeld || !plan?.otherStop ? undefined : usualGroup(groups, id, direction);
      const place = usual ? usual.stop : stop;
      list.set(id, { ...omit(child, ['plan']), ...place, ...(isHeld && plan && { plan }) });
    }
  }
  return [...list.values()].sort(byStopThenName);
}

/** The board's lists, with any of these children that one of them lacks. */
export function withListed(
  board: Listed,
  date: string,
  direction: Direction,
  children: Student[],
): WeekLists {
  const listed = new Set(listOn(board, date, direction).map(({ id }) => id));
  const missing = children.filter(({ id, guest }) => !guest && !listed.has(id));
  return withEntries(board, [[daysAfter(board.lists.firstDay, date), direction, missing]]);
}
