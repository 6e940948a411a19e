import { byBusNumber, byStopThenName } from '@school-transport/rules';
import type { RosterRow } from '@school-transport/types';
import { NO_RIDE } from './cells';
import { ridesHomeAsTheyCame, type ListedChild } from './child-draft';
import type { Stored, StoredRoster } from './plan';

function afternoonCells(child: ListedChild): RosterRow {
  if (ridesHomeAsTheyCame(child)) return {};
  if (!child.pmBus) return { pm_bus: NO_RIDE };
  return { pm_bus: child.pmBus, pm_stop: child.pmStopName, pm_stop_order: child.pmStopOrder };
}

function childCells(child: ListedChild): RosterRow {
  return {
    student_id: child.studentId,
    name: child.name,
    class: child.classSection,
    stop: child.stopName,
    stop_order: child.bus ? child.stopOrder : '',
    bus: child.bus,
    ...afternoonCells(child),
    ...(child.driverNote && { driver_note: child.driverNote }),
  };
}

const NOBODY = { student_id: '', name: '', class: '', stop: '', stop_order: '' };

/**
 * The rows that would import as this very roster. A child is listed under their first bus of the
 * day, and a bus with nobody under it has a row of its own.
 */
export function listRoster({ buses, children }: StoredRoster): RosterRow[] {
  const listed = buses.filter(({ active }) => active).sort(byBusNumber);
  const onBus = new Map(listed.map(({ number }) => [number, [] as Stored<ListedChild>[]]));
  for (const child of children) if (child.active) onBus.get(child.bus || child.pmBus)?.push(child);
  return listed.flatMap(({ number: bus, routeName: route, capacity }) => {
    const riders = onBus.get(bus)?.sort(byStopThenName).map(childCells) ?? [];
    const rows = riders.length > 0 ? riders : [{ ...NOBODY, bus }];
    return rows.map((cells) => Object.assign(cells, { route, capacity }));
  });
}
