import { NO_RIDE } from '@school-transport/roster';
import { byBusNumber, byStopThenName } from '@school-transport/rules';
import type { OfficeRide, RosterRow } from '@school-transport/types';
import { pickBy } from 'es-toolkit';
import {
  daysKey,
  type ListedChild,
  type ListedRide,
  type Person,
  type StoredRoster,
} from './roster';

/** The optional cells are left out where they are empty. */
function rowOf(child: Person, ride: OfficeRide): RosterRow {
  const optional = {
    driver_note: child.driverNote,
    days: ride.weekdays?.join(),
    start_date: ride.firstDay,
    end_date: ride.lastDay,
    guardian_phone: child.guardianPhone,
    medical_note: child.medicalNote,
    met_by: child.metBy,
  };
  return {
    student_id: child.studentId,
    name: child.name,
    class: child.classSection,
    stop: ride.stopName,
    stop_order: ride.stopOrder,
    bus: ride.bus,
    ...pickBy(optional, Boolean),
  };
}

export function rowPerRide(child: Person, rides: readonly OfficeRide[]): RosterRow[] {
  return rides.map((ride) => ({ ...rowOf(child, ride), direction: ride.direction }));
}

/** True of a child with one ride each way, on the same bus and at the same stop. */
export function ridesHomeAsTheyCame({ rides: [first, second, third] }: ListedChild): boolean {
  return (
    !third &&
    first?.direction !== second?.direction &&
    first?.bus === second?.bus &&
    first?.stopName === second?.stopName &&
    first?.stopOrder === second?.stopOrder
  );
}

/** One row, or one for each ride if their days differ. Each is paired with the ride to sort it by. */
function rowsOf(child: ListedChild, orderedHome: ReadonlySet<string>): [ListedRide, RosterRow][] {
  const { rides } = child;
  const [first, last] = [rides[0], rides.at(-1)];
  if (!first || !last) return [];
  if (rides.some((ride) => daysKey(ride) !== daysKey(first))) {
    return rowPerRide(child, rides).map((row, index) => [rides[index] ?? first, row]);
  }
  const row = rowOf(child, first);
  if (first.direction === 'from_school') Object.assign(row, { bus: '', stop: '', stop_order: '' });
  if (last.direction === 'to_school') row.pm_bus = NO_RIDE;
  else if (!ridesHomeAsTheyCame(child)) {
    Object.assign(row, { pm_bus: last.bus, pm_stop: last.stopName, pm_stop_order: last.stopOrder });
  } else if (orderedHome.has(last.bus)) row.pm_stop_order = last.stopOrder;
  return [[first, row]];
}

const NO_CHILD = { student_id: '', name: '', class: '', stop: '', stop_order: '' };

/**
 * The rows that would import as this very roster. A row is listed under its first bus of the day,
 * and a bus with nobody under it has a row of its own.
 */
export function listRoster({ buses, children }: StoredRoster): RosterRow[] {
  type Line = Parameters<typeof byStopThenName>[0] & { row: RosterRow };
  const listed = buses.filter(({ active }) => active).sort(byBusNumber);
  const onBus = new Map(listed.map(({ number }) => [number, [] as Line[]]));
  const orderedHome = new Set(
    listed.filter((bus) => bus.lastOrderedStopHome > 0).map(({ number }) => number),
  );
  for (const child of children.filter(({ active }) => active)) {
    const { id, name, classSection } = child;
    for (const [{ bus, stopName, stopOrder }, row] of rowsOf(child, orderedHome)) {
      onBus.get(bus)?.push({ id, name, classSection, stopName, stopOrder, row });
    }
  }
  return listed.flatMap(({ number: bus, routeName: route, capacity }) => {
    const lines = onBus.get(bus)?.sort(byStopThenName) ?? [];
    const rows = lines.length > 0 ? lines.map(({ row }) => row) : [{ ...NO_CHILD, bus }];
    return rows.map((cells) => Object.assign(cells, { route, capacity }));
  });
}
