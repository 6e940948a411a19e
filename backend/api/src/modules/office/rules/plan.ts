import type { Rename, RosterChange, RosterField } from '@school-transport/types';
import type { ListedBus } from './bus-draft';
import { busKey } from './cells';
import type { ListedChild } from './child-draft';
import { suspectRenames } from './renames';

/** What has left the roster stays stored, inactive, and is the same record if it returns. */
export type Stored<Listed> = Listed & { id: string; active: boolean };

export interface StoredRoster {
  buses: readonly Stored<ListedBus>[];
  children: readonly Stored<ListedChild>[];
}

export interface Difference<Listed> {
  added: { now: Listed; was?: Stored<Listed> }[];
  changed: { now: Listed; was: Stored<Listed> }[];
  removed: Stored<Listed>[];
  unchanged: number;
}

export interface RosterPlan {
  buses: Difference<ListedBus>;
  children: Difference<ListedChild>;
  /** Over a fifth of the school's children would leave. */
  needsAllowRemovals: boolean;
  /** Ids that seem to have passed to other children. */
  renames: Rename[];
}

/** How one kind of record is recognised and compared. */
interface Kind<Listed> {
  /** Tried in turn; a record found by an earlier key is not offered to a later one. */
  keys: ((record: Listed) => string)[];
  fields: [RosterField, keyof Listed, same?: (a: string, b: string) => boolean][];
}

export const BUSES: Kind<ListedBus> = {
  keys: [({ number }: ListedBus): string => busKey(number)],
  fields: [
    ['bus', 'number'],
    ['route', 'routeName'],
    ['capacity', 'capacity'],
  ],
};

const sameBus = (a: string, b: string): boolean => busKey(a) === busKey(b);

/** A spreadsheet drops an id's zeros or groups its digits. With the same name, it is the same child. */
export function looseChildKey(studentId: string, name: string): string {
  return `${studentId.replace(/^0+|[ ,.]/g, '')}\n${name}`.toLowerCase();
}

export const CHILDREN: Kind<ListedChild> = {
  keys: [
    ({ studentId }: ListedChild): string => studentId,
    ({ studentId, name }: ListedChild): string => looseChildKey(studentId, name),
  ],
  fields: [
    ['student_id', 'studentId'],
    ['name', 'name'],
    ['class', 'classSection'],
    ['bus', 'bus', sameBus],
    ['stop', 'stopName'],
    ['stop_order', 'stopOrder'],
    ['pm_bus', 'pmBus', sameBus],
    ['pm_stop', 'pmStopName'],
    ['pm_stop_order', 'pmStopOrder'],
    ['driver_note', 'driverNote'],
  ],
};

function pair<Listed>(
  { keys }: Kind<Listed>,
  stored: readonly Stored<Listed>[],
  listed: readonly Listed[],
): { found: Map<Listed, Stored<Listed>>; left: Set<Stored<Listed>> } {
  const found = new Map<Listed, Stored<Listed>>();
  const left = new Set(stored);
  for (const keyOf of keys) {
    if (left.size === 0) break;
    const byKey = new Map([...left].map((was) => [keyOf(was), was]));
    for (const now of listed) {
      const was = found.has(now) ? undefined : byKey.get(keyOf(now));
      if (was && left.delete(was)) found.set(now, was);
    }
  }
  return { found, left };
}

export function changesIn<Listed>(
  { fields }: Kind<Listed>,
  was: Listed,
  now: Listed,
): RosterChange[] {
  const changes: RosterChange[] = [];
  for (const [field, property, same] of fields) {
    if (was[property] === now[property]) continue;
    const [from, to] = [String(was[property]), String(now[property])];
    if (!same?.(from, to)) changes.push({ field, from, to });
  }
  return changes;
}

function differ<Listed>(
  kind: Kind<Listed>,
  stored: readonly Stored<Listed>[],
  listed: readonly Listed[],
): Difference<Listed> {
  const { found, left } = pair(kind, stored, listed);
  const removed = [...left].filter(({ active }) => active);
  const difference: Difference<Listed> = { added: [], changed: [], removed, unchanged: 0 };
  for (const now of listed) {
    const was = found.get(now);
    if (!was?.active) {
      difference.added.push({ now, was });
      continue;
    }
    if (changesIn(kind, was, now).length > 0) difference.changed.push({ now, was });
    else difference.unchanged += 1;
  }
  return difference;
}

/** A child who has left counts too, since a newcomer given their id would be given their marks. */
function renamesIn({ added, changed, removed }: Difference<ListedChild>, size: number): Rename[] {
  const renamed = [...changed, ...added].flatMap(({ was, now }) =>
    was && was.name !== now.name
      ? [{ studentId: now.studentId, from: was.name, to: now.name }]
      : [],
  );
  return suspectRenames(renamed, {
    arriving: added.filter(({ was }) => !was).map(({ now }) => now.name),
    leaving: removed.map(({ name }) => name),
    schoolSize: size,
  });
}

/** What must change for the stored roster to become the listed one. */
export function planRoster(
  stored: StoredRoster,
  listed: { buses: readonly ListedBus[]; children: readonly ListedChild[] },
): RosterPlan {
  const children = differ(CHILDREN, stored.children, listed.children);
  const before = children.removed.length + children.changed.length + children.unchanged;
  return {
    buses: differ(BUSES, stored.buses, listed.buses),
    children,
    needsAllowRemovals: children.removed.length * 5 > before,
    renames: renamesIn(children, before),
  };
}
