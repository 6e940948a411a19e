import { byBusNumber, byStopThenName } from '@school-transport/rules';
import type { RosterRow } from '@school-transport/types';
import type { ListedChild } from './check';
import type { Stored, StoredRoster } from './plan';

function childCells(child: ListedChild | undefined): RosterRow {
  return {
    student_id: child?.studentId ?? '',
    name: child?.name ?? '',
    class: child?.classSection ?? '',
    stop: child?.stopName ?? '',
    stop_order: child?.stopOrder ?? '',
  };
}

/** The rows that would import as this very roster. A bus with nobody on it has a row of its own. */
export function listRoster({ buses, children }: StoredRoster): RosterRow[] {
  const listed = buses.filter(({ active }) => active).sort(byBusNumber);
  const onBus = new Map(listed.map(({ number }) => [number, [] as Stored<ListedChild>[]]));
  for (const child of children) if (child.active) onBus.get(child.bus)?.push(child);
  return listed.flatMap(({ number: bus, routeName: route, capacity }) => {
    const riders = onBus.get(bus)?.sort(byStopThenName) ?? [];
    const seats = riders.length > 0 ? riders : [undefined];
    return seats.map((child) => ({ ...childCells(child), bus, route, capacity }));
  });
}
