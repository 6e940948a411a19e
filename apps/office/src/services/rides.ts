import {
  directionSchema,
  weekdaySchema,
  type Days,
  type Direction,
  type OfficeRide,
  type Weekday,
} from '@school-transport/types';
import { compact, groupBy, omit } from 'es-toolkit';
import { common } from '../strings/common';
import { showDay } from './dates';

/** A ride as a form holds it. The same ride each way is one, going `both` ways. */
export interface RideValues {
  way: Direction | 'both';
  bus: string;
  stopName: string;
  /** None chosen is every day. */
  weekdays: Weekday[];
  firstDay: string;
  lastDay: string;
}

export const NEW_RIDE: RideValues = {
  way: 'both',
  bus: '',
  stopName: '',
  weekdays: [],
  firstDay: '',
  lastDay: '',
};

export function toValues(rides: OfficeRide[]): RideValues[] {
  const alike = groupBy(rides, (ride) => JSON.stringify(omit(ride, ['direction', 'stopOrder'])));
  return (Object.values(alike) as [OfficeRide, ...OfficeRide[]][]).map(([ride, ...twins]) => ({
    way: twins.some(({ direction }) => direction !== ride.direction) ? 'both' : ride.direction,
    bus: ride.bus,
    stopName: ride.stopName,
    weekdays: ride.weekdays ?? [],
    firstDay: ride.firstDay ?? '',
    lastDay: ride.lastDay ?? '',
  }));
}

/** A stop that the child had in `before` keeps its place on the route. */
export function fromValues(values: RideValues[], before: OfficeRide[]): OfficeRide[] {
  return values.flatMap(({ way, bus, stopName, weekdays, firstDay, lastDay }) =>
    (way === 'both' ? directionSchema.options : [way]).map((direction) => {
      const same = before.find(
        (ride) => ride.direction === direction && ride.bus === bus && ride.stopName === stopName,
      );
      return {
        direction,
        bus,
        stopName,
        stopOrder: same?.stopOrder ?? null,
        weekdays: weekdays.length > 0 ? weekdays : null,
        firstDay: firstDay || null,
        lastDay: lastDay || null,
      };
    }),
  );
}

/** Empty for every day, with no first or last. */
export function describeDays({ weekdays, firstDay, lastDay }: Days): string {
  const days = weekdaySchema.options.filter((day) => weekdays?.includes(day));
  return compact([
    days.map((day) => common.weekdays[day]).join(' '),
    firstDay && common.fromDay(showDay(firstDay)),
    lastDay && common.untilDay(showDay(lastDay)),
  ]).join(', ');
}

export function describeRides(rides: OfficeRide[]): string {
  return toValues(rides)
    .map((ride) =>
      compact([
        ride.way !== 'both' && common.ways[ride.way],
        common.busNumber(ride.bus),
        ride.stopName,
        describeDays(ride),
      ]).join(' · '),
    )
    .join('\n');
}
