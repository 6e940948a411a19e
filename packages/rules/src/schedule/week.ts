import type { Board, Direction, ListGroup, Student, WeekLists } from '@school-transport/types';
import { isEqual, omit, range } from 'es-toolkit';
import { byStopThenName } from '../names';
import { addDays } from '../school-day';
import { DAY_MS } from '../time';
import { entryOn, inRouteOrder, type Schedule } from './ride-on';

export const DAYS_HELD = 7;

const BOTH_WAYS: readonly Direction[] = ['to_school', 'from_school'];

type WithLists = Pick<Board, 'students' | 'lists'>;

function ownChildren({ students, lists }: WithLists): Map<string, Student> {
  const children = [...students, ...lists.others].filter(({ guest }) => !guest);
  return new Map(children.map((child) => [child.id, child]));
}

export interface ListedChild extends Schedule {
  student: Omit<Student, 'stopName' | 'stopOrder'>;
}

function daysAfter(firstDay: string, date: string): number {
  return (Date.parse(date) - Date.parse(firstDay)) / DAY_MS;
}

/** A child at one stop and with one plan, and the days of the week on which they are listed so. */
export interface Listed extends Pick<ListGroup, Direction> {
  child: Student;
}

/** Each way in which each child is on a bus's lists, in the week from `firstDay`. */
export function listedInWeek(children: ListedChild[], busId: string, firstDay: string): Listed[] {
  const queries = range(DAYS_HELD).flatMap((day) => {
    const date = addDays(firstDay, day);
    return BOTH_WAYS.map((direction) => ({ day, date, direction, at: Infinity }));
  });
  return children.flatMap((schedule) => {
    const ways: Listed[] = [];
    for (const query of queries) {
      const entry = entryOn(schedule, busId, query);
      if (!entry) continue;
      const { stopName, stopOrder, plan } = inRouteOrder(entry, children, busId, query.direction);
      let way = ways.find(
        ({ child }) =>
          child.stopName === stopName &&
          child.stopOrder === stopOrder &&
          (child.plan === plan || isEqual(child.plan, plan)),
      );
      if (!way) {
        const child = { stopName, stopOrder, plan, ...schedule.student };
        ways.push((way = { child, to_school: [], from_school: [] }));
      }
      way[query.direction].push(query.day);
    }
    return ways;
  });
}

/** The lists with these children added. Each child is written out once, and is an id after that. */
export function packLists(board: WithLists, listed: Listed[]): WeekLists {
  const known = ownChildren(board);
  const others = [...board.lists.others];
  const groups = new Map<string, ListGroup>();
  for (const { child, to_school, from_school } of listed) {
    const { id, stopName, stopOrder, plan } = child;
    let written = known.get(id);
    if (!written) {
      known.set(id, (written = omit(child, ['plan'])));
      others.push(written);
    }
    const isSameStop = written.stopName === stopName && written.stopOrder === stopOrder;
    const stop = isSameStop ? undefined : { stopName, stopOrder };
    const key = JSON.stringify([to_school, from_school, stop, plan]);
    const group = groups.get(key) ?? { ids: [], to_school, from_school, stop, plan };
    group.ids.push(id);
    groups.set(key, group);
  }
  return { ...board.lists, others, groups: [...board.lists.groups, ...groups.values()] };
}

export function noLists(firstDay: string): WeekLists {
  return { firstDay, others: [], groups: [] };
}

/** These children, in one direction on some days. */
export function listedOnDays(children: Student[], direction: Direction, days: number[]): Listed[] {
  return children.map((child) => ({ child, to_school: [], from_school: [], [direction]: days }));
}

/** A group in which the child has the stop that the roster gives them. */
function usualGroup(groups: ListGroup[], id: string, direction: Direction): ListGroup | undefined {
  return groups.find(
    (group) => group.ids.includes(id) && group[direction].length > 0 && !group.plan?.otherStop,
  );
}

/**
 * Who would ride a trip on this date. Beyond the week that the board holds it is that weekday's
 * list with no plans, since they may be over: no reason, no visitor, and the child's usual stop
 * if the week shows it.
 */
export function listOn(board: WithLists, date: string, direction: Direction): Student[] {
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
  board: WithLists,
  date: string,
  direction: Direction,
  children: Student[],
): WeekLists {
  const listed = new Set(listOn(board, date, direction).map(({ id }) => id));
  const missing = children.filter(({ id, guest }) => !guest && !listed.has(id));
  const day = daysAfter(board.lists.firstDay, date);
  return packLists(board, listedOnDays(missing, direction, [day]));
}
