import { isAsMorning, NO_RIDE, stopSaysNoRide } from '@school-transport/roster';
import type { Direction, RosterField } from '@school-transport/types';
import { stopHome, type CleanRow } from './cells';

/** What a row says of one ride: its bus, and the columns that it is read from. */
export interface Leg {
  direction: Direction;
  bus: string;
  busColumn: RosterField;
  /** Empty when the row names none for this direction. */
  stopName: string;
  orderColumn: RosterField;
  time: string;
}

function busHome(row: CleanRow, morning: Leg): string {
  if (row.pm_bus && isAsMorning(row.pm_bus)) return morning.bus;
  return row.pm_bus || (row.pm_stop && stopSaysNoRide(row.pm_stop) ? NO_RIDE : row.bus);
}

function isRide({ bus }: Leg): boolean {
  return bus !== '' && bus !== NO_RIDE;
}

/** The rides that a row gives. If it has no morning ride, `stop` and `stop_order` are the ride home's. */
export function legsOf(row: CleanRow, covers: Direction | 'both'): Leg[] {
  const busColumn = row.am_bus ? 'am_bus' : 'bus';
  const morning: Leg = {
    direction: 'to_school',
    bus: row[busColumn],
    busColumn,
    stopName: row.stop,
    orderColumn: 'stop_order',
    time: row.pickup_time,
  };
  const legs = covers !== 'from_school' && isRide(morning) ? [morning] : [];
  if (covers === 'to_school') return legs;
  const ownsPlainStop = legs.length === 0 && !row.pm_stop;
  const afternoon: Leg = {
    direction: 'from_school',
    bus: busHome(row, morning),
    busColumn: row.pm_bus ? 'pm_bus' : 'bus',
    stopName: ownsPlainStop ? stopHome(row.stop) : row.pm_stop,
    orderColumn: ownsPlainStop && !row.pm_stop_order ? 'stop_order' : 'pm_stop_order',
    time: row.pm_time || (covers === 'from_school' ? row.pickup_time : ''),
  };
  return isRide(afternoon) ? [...legs, afternoon] : legs;
}
