import type { Bus, BusStop, Direction, Plan } from '@school-transport/types';
import { searchKey } from '../names';
import { firstWeekOf } from './days';
import { describeDay } from './plan-words';
import { busList, type Schedule } from './ride-on';

export type SeatedBus = Pick<Bus, 'id' | 'number' | 'capacity'>;

/** How many are expected on a bus: its list, less those who are planned not to ride it. */
function seatsTaken(
  schedules: readonly Schedule[],
  busId: string,
  date: string,
  direction: Direction,
): number {
  const list = busList(schedules, busId, { date, direction, at: Infinity });
  return list.filter(({ plan }) => !plan?.reason && plan?.toBus === undefined).length;
}

function capacityWarnings(
  plan: Plan,
  bus: SeatedBus,
  schedules: readonly Schedule[],
  today: string,
): string[] {
  const directions: Direction[] = plan.direction ? [plan.direction] : ['to_school', 'from_school'];
  for (const date of firstWeekOf(plan, today)) {
    const count = Math.max(...directions.map((way) => seatsTaken(schedules, bus.id, date, way)));
    if (count > bus.capacity) {
      return [
        `Bus ${bus.number} is over capacity on ${describeDay(date)}: ${count} children for ${bus.capacity} seats.`,
      ];
    }
  }
  return [];
}

/** The stop of that name, if the roster has the bus stop there. */
export function servedStop(
  schedules: readonly Schedule[],
  busId: string,
  name: string,
): BusStop | undefined {
  return schedules
    .flatMap(({ rides }) => rides)
    .find(
      (ride) =>
        ride.busId === busId && !ride.endedAt && searchKey(ride.stopName) === searchKey(name),
    );
}

/** For a plan that puts a child on this bus. `schedules` are the bus's, with that plan in them. */
export function assignmentWarnings(
  plan: Plan,
  bus: SeatedBus,
  schedules: readonly Schedule[],
  today: string,
): string[] {
  const warnings = capacityWarnings(plan, bus, schedules, today);
  const stopName = plan.stop?.stopName ?? '';
  if (servedStop(schedules, bus.id, stopName)) return warnings;
  return [
    ...warnings,
    `Bus ${bus.number} does not usually stop at ${stopName}. It is listed last.`,
  ];
}
