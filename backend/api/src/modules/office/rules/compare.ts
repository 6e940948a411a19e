import { busKey } from '@school-transport/roster';
import type { Rename, RosterChange, RosterField } from '@school-transport/types';
import { suspectRenames } from './renames';
import { PERSON_FIELDS, ridesGoing } from './roster';
import type { ListedBus, ListedChild, ListedRide, Person, Stored, StoredRoster } from './roster';

export interface Difference<Listed> {
  added: { now: Listed; was?: Stored<Listed> }[];
  changed: { now: Listed; was: Stored<Listed>; changes: RosterChange[] }[];
  removed: Stored<Listed>[];
  unchanged: number;
}

export interface Changes {
  buses: Difference<ListedBus>;
  children: Difference<ListedChild>;
}

export interface Comparison extends Changes {
  /** Over a fifth of the school's children would leave. */
  needsAllowRemovals: boolean;
  /** Ids that seem to have passed to other children. */
  renames: Rename[];
}

/** Ways to match a listed item with a stored one, tried in turn on those still unmatched. */
type Keys<Item> = ((item: Item) => string)[];

export const CHILD_KEYS: Keys<Person> = [
  ({ studentId }: Person): string => studentId,
  // A spreadsheet drops an id's zeros or groups its digits. With the same name, it is the same child.
  ({ studentId, name }: Person): string =>
    `${studentId.replace(/^0+|[ ,.]/g, '')}\n${name}`.toLowerCase(),
];

/** Finds the stored twin of each listed item. `left` are the stored ones that have none. */
export function pair<Item, Was extends Item, Now extends Item>(
  keys: Keys<Item>,
  stored: readonly Was[],
  listed: readonly Now[],
): { found: Map<Now, Was>; left: Set<Was> } {
  const found = new Map<Now, Was>();
  const left = new Set(stored);
  for (const keyOf of keys) {
    if (left.size === 0 || found.size === listed.length) break;
    const byKey = new Map([...left].map((was) => [keyOf(was), was]));
    for (const now of listed) {
      const was = found.has(now) ? undefined : byKey.get(keyOf(now));
      if (was && left.delete(was)) found.set(now, was);
    }
  }
  return { found, left };
}

function changesIn<Item>(
  fields: readonly (readonly [RosterField, keyof Item])[],
  was: Item,
  now: Item,
): RosterChange[] {
  return fields
    .filter(([, property]) => was[property] !== now[property])
    .map(([field, property]) => ({ field, from: `${was[property]}`, to: `${now[property]}` }));
}

const BUS_FIELDS = [
  ['bus', 'number'],
  ['route', 'routeName'],
  ['capacity', 'capacity'],
] as const;

function orderHome({ lastOrderedStopHome: last }: ListedBus): string {
  return last > 0 ? `given up to stop ${last}` : 'not given';
}

export function busChanges(was: ListedBus, now: ListedBus): RosterChange[] {
  const changes = changesIn(BUS_FIELDS, was, now);
  const [from, to] = [orderHome(was), orderHome(now)];
  return from === to ? changes : [...changes, { field: 'pm_stop_order', from, to }];
}

function isSameRide(a: ListedRide, b?: ListedRide): boolean {
  return (
    a.direction === b?.direction &&
    (a.bus === b.bus || busKey(a.bus) === busKey(b.bus)) &&
    a.stopName === b.stopName &&
    a.stopOrder === b.stopOrder &&
    a.firstDay === b.firstDay &&
    a.lastDay === b.lastDay &&
    a.weekdays?.join() === b.weekdays?.join()
  );
}

export function ridesAlike(was: readonly ListedRide[], now: readonly ListedRide[]): boolean {
  return was.length === now.length && was.every((ride, index) => isSameRide(ride, now[index]));
}

/** A child's rides as one cell for each field. Differing values are joined by slashes. */
function rideCells(rides: readonly ListedRide[]): Partial<Record<RosterField, string>> {
  const [morning, home] = [ridesGoing(rides, 'to_school'), ridesGoing(rides, 'from_school')];
  const cell = (of: readonly ListedRide[], property: keyof ListedRide, none = ''): string => {
    const values = of.map((ride) => `${ride[property] ?? none}`);
    return new Set(values).size > 1 ? values.join(' / ') : (values[0] ?? '');
  };
  return {
    bus: cell(morning, 'bus'),
    stop: cell(morning, 'stopName'),
    stop_order: cell(morning, 'stopOrder'),
    pm_bus: cell(home, 'bus'),
    pm_stop: cell(home, 'stopName'),
    pm_stop_order: cell(home, 'stopOrder'),
    days: cell(rides, 'weekdays', 'every day'),
    start_date: cell(rides, 'firstDay'),
    end_date: cell(rides, 'lastDay'),
  };
}

export function childChanges(was: ListedChild, now: ListedChild): RosterChange[] {
  const changes = changesIn<Person>(PERSON_FIELDS, was, now);
  if (ridesAlike(was.rides, now.rides)) return changes;
  const [before, after] = [rideCells(was.rides), rideCells(now.rides)];
  const fields = (Object.keys(after) as RosterField[]).map((field) => [field, field] as const);
  const isRealChange = ({ field, from, to }: RosterChange): boolean =>
    !field.endsWith('bus') || busKey(from) !== busKey(to);
  return [...changes, ...changesIn(fields, before, after).filter(isRealChange)];
}

function differ<Listed>(
  keys: Keys<Listed>,
  changesOf: (was: Listed, now: Listed) => RosterChange[],
  stored: readonly Stored<Listed>[],
  listed: readonly Listed[],
): Difference<Listed> {
  const { found, left } = pair(keys, stored, listed);
  const removed = [...left].filter(({ active }) => active);
  const difference: Difference<Listed> = { added: [], changed: [], removed, unchanged: 0 };
  for (const now of listed) {
    const was = found.get(now);
    const changes = was?.active ? changesOf(was, now) : [];
    if (!was?.active) difference.added.push({ now, was });
    else if (changes.length > 0) difference.changed.push({ now, was, changes });
    else difference.unchanged += 1;
  }
  return difference;
}

/** Ids that seem to name another child. Former children count, as a newcomer would get their marks. */
export function renamesIn(
  { added, changed, removed, unchanged }: Difference<ListedChild>,
  isStrict: boolean,
): Rename[] {
  const renamed = [...changed, ...added].flatMap(({ was, now }) =>
    was && was.name !== now.name
      ? [{ studentId: now.studentId, from: was.name, to: now.name }]
      : [],
  );
  const others = {
    arriving: added.filter(({ was }) => !was).map(({ now }) => now.name),
    leaving: removed.map(({ name }) => name),
    schoolSize: removed.length + changed.length + unchanged,
  };
  return suspectRenames(renamed, others, isStrict);
}

/** What must change for the stored roster to become the listed one. */
export function compareRosters(
  stored: StoredRoster,
  listed: { buses: readonly ListedBus[]; children: readonly ListedChild[] },
  strictNames = false,
): Comparison {
  const children = differ<ListedChild>(CHILD_KEYS, childChanges, stored.children, listed.children);
  const before = children.removed.length + children.changed.length + children.unchanged;
  return {
    buses: differ<ListedBus>(
      [({ number }) => busKey(number)],
      busChanges,
      stored.buses,
      listed.buses,
    ),
    children,
    needsAllowRemovals: children.removed.length * 5 > before,
    renames: renamesIn(children, strictNames),
  };
}

export function changesNothing({ buses, children }: Changes): boolean {
  return [buses, children].every(({ added, changed, removed }) =>
    [added, changed, removed].every(({ length }) => length === 0),
  );
}

export const NO_DIFFERENCE: Difference<never> = {
  added: [],
  changed: [],
  removed: [],
  unchanged: 0,
};
