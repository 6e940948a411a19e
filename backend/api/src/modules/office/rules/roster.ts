import { WEEKDAYS } from '@school-transport/rules';
import type { Days, Direction } from '@school-transport/types';

export interface ListedBus {
  number: string;
  routeName: string;
  capacity: number;
  /** The roster gave the order of the ride home's stops up to this one. 0 if it gave none. */
  lastOrderedStopHome: number;
}

export interface ListedRide extends Days {
  direction: Direction;
  /** The number of one of the roster's buses. */
  bus: string;
  stopName: string;
  stopOrder: number;
}

/** The roster's column for each thing that is stored of a child, besides their rides. */
export const PERSON_FIELDS = [
  ['student_id', 'studentId'],
  ['name', 'name'],
  ['class', 'classSection'],
  ['driver_note', 'driverNote'],
  ['guardian_phone', 'guardianPhone'],
  ['medical_note', 'medicalNote'],
  ['met_by', 'metBy'],
] as const;

export type Person = Record<(typeof PERSON_FIELDS)[number][1], string>;

export const NOBODY = Object.fromEntries(PERSON_FIELDS.map(([, name]) => [name, ''])) as Person;

export interface ListedChild extends Person {
  /** In the order of `byRide`. */
  rides: ListedRide[];
}

/** What has left the roster stays stored, inactive, and is the same record if it returns. */
export type Stored<Listed> = Listed & { id: string; active: boolean; handEdits: string[] | null };

export interface StoredRoster {
  buses: readonly Stored<ListedBus>[];
  children: readonly Stored<ListedChild>[];
}

export function daysKey({ firstDay, weekdays, lastDay }: Days): string {
  const days = weekdays?.map((day) => WEEKDAYS.indexOf(day)).join('');
  return `${firstDay ?? ''} ${days ?? ''} ${lastDay ?? ''}`;
}

/** Mornings first, and then by their days. */
export function byRide(a: ListedRide, b: ListedRide): number {
  if (a.direction !== b.direction) return a.direction === 'to_school' ? -1 : 1;
  return daysKey(a) < daysKey(b) ? -1 : 1;
}

export function ridesGoing<Ride extends ListedRide>(
  rides: readonly Ride[],
  way: Direction,
): Ride[] {
  return rides.filter(({ direction }) => direction === way);
}

export function isOver({ lastDay }: Days, today: string): boolean {
  return lastDay !== null && lastDay < today;
}

/** How many seats these rides of one bus need, on its fullest run of the week. */
export function seatsNeeded(rides: readonly ListedRide[], today: string): number {
  const current = rides.filter((ride) => !isOver(ride, today));
  const runs = (['to_school', 'from_school'] as const).map((way) => ridesGoing(current, way));
  const counts = runs.flatMap((run) =>
    WEEKDAYS.map((day) => run.filter(({ weekdays }) => weekdays?.includes(day) ?? true).length),
  );
  return Math.max(...counts);
}

export function overCapacity(
  { number, capacity }: Pick<ListedBus, 'number' | 'capacity'>,
  needed: number,
): string[] {
  const room = capacity === 1 ? '1 seat' : `${capacity} seats`;
  return needed > capacity
    ? [`Bus ${number} is over capacity: ${needed} children for ${room}.`]
    : [];
}
