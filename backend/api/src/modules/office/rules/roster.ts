import { counted } from '@school-transport/roster';
import { WEEKDAYS } from '@school-transport/rules';
import { directionSchema, type Days, type Direction } from '@school-transport/types';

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

export const BLANK_PERSON = Object.fromEntries(
  PERSON_FIELDS.map(([, name]) => [name, '']),
) as Person;

export interface ListedChild extends Person {
  /** In the order of `byRide`. */
  rides: ListedRide[];
}

/** A child or bus that leaves the roster stays stored as inactive, and keeps its id if it returns. */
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

/** The warning for a bus whose rides need more seats than it has, on any weekday in either direction. */
export function capacityWarning(
  { number, capacity }: Pick<ListedBus, 'number' | 'capacity'>,
  rides: readonly ListedRide[],
  today: string,
): string | undefined {
  const current = rides.filter((ride) => !isOver(ride, today));
  const loads = directionSchema.options.flatMap((way) => {
    const going = ridesGoing(current, way);
    return WEEKDAYS.map(
      (day) => going.filter(({ weekdays }) => weekdays?.includes(day) ?? true).length,
    );
  });
  const needed = Math.max(...loads);
  return needed > capacity
    ? `Bus ${number} is over capacity: ${needed} children for ${counted(capacity, 'seat')}.`
    : undefined;
}
