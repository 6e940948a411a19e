import type { Bus, Direction, Plan } from '@school-transport/types';
import { firstWeekOf } from './days';
import { describeDay } from './plan-words';
import { busList, type Schedule } from './ride-on';

export type SeatedBus = Pick<Bus, 'id' | 'number' | 'capacity'>;

/** How many are expected on a bus: its list, less those who are planned not to ride it. */
export function seatsTaken(
  schedules: readonly Schedule[],
  busId: string,
  date: string,
  direction: Direction,
): number {
  const list = busList(schedules, busId, { date, direction, at: Infinity });
  return list.filter(({ plan }) => !plan?.reason && plan?.toBus === undefined).length;
}

/** `schedules` are those of the bus's children, with the plan among them. */
export function capacityWarnings(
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
