import { busKey, keyOf } from '@school-transport/roster';
import { ALL_ROSTER_FIELDS, type NewChild, type RosterProblem } from '@school-transport/types';
import { RosterChecker } from './check';
import { completeRoster } from './complete';
import { rowPerRide } from './list';
import { capacityWarning, PERSON_FIELDS, type ListedChild, type StoredRoster } from './roster';

export type CheckedChild =
  | { child: ListedChild; warnings: string[] }
  /** `field` is a path in the request, such as `rides.0.bus`. */
  | { fault: { field: string; message: string } };

const FIELDS = new Set(
  ALL_ROSTER_FIELDS.filter((field) => !field.endsWith('order') && !field.endsWith('time')),
);
const RIDE_PROPERTIES: Record<string, string> = {
  stop: 'stopName',
  start_date: 'firstDay',
  end_date: 'lastDay',
};

const faultAt = (field: string, message: string): CheckedChild => ({ fault: { field, message } });

function faultOf({ line, column, message }: RosterProblem): CheckedChild {
  // Each ride was checked as a row, so line 1 is the first ride.
  const isClash = message.includes('here and on line');
  const property = !isClash && PERSON_FIELDS.find(([field]) => field === column)?.[1];
  const field = property || `rides.${line - 1}.${RIDE_PROPERTIES[column ?? ''] ?? 'bus'}`;
  return faultAt(field, message.replace('on line', 'in ride'));
}

/** Puts a child through an import's checks. `others` holds everyone else on the child's buses. */
export function checkChild(given: NewChild, others: StoredRoster, today: string): CheckedChild {
  const buses = others.buses.filter(({ active }) => active);
  const theirRides = others.children.flatMap(({ rides }) => rides);
  const warnings = new Set<string>();
  const rides = [];
  for (const [index, ride] of given.rides.entries()) {
    const bus = buses.find(({ number }) => busKey(number) === busKey(ride.bus))?.number;
    if (!bus) return faultAt(`rides.${index}.bus`, `The school has no Bus ${ride.bus}.`);
    // A stop that other children use keeps their spelling and order.
    const { stopName, stopOrder } =
      theirRides.find(
        (other) =>
          other.bus === bus &&
          other.direction === ride.direction &&
          ride.stopName &&
          keyOf(other.stopName) === keyOf(ride.stopName),
      ) ?? ride;
    if (ride.stopOrder !== null && ride.stopOrder !== stopOrder) {
      warnings.add(
        `${stopName} stays stop ${stopOrder} of Bus ${bus}, as it is for the other children.`,
      );
    }
    rides.push({ ...ride, bus, stopName, stopOrder });
  }
  const rows = rowPerRide(given, rides);
  const numbers = buses.map(({ number }) => number);
  const checker = new RosterChecker(rows, numbers);
  for (const row of rows) checker.read(row);
  const context = { stored: others, fields: FIELDS, today };
  const { children, problems, skipped } = completeRoster(checker, context);
  const [[child], [problem]] = [children, problems];
  if (problem) return faultOf(problem);
  if (skipped[0]?.reason === 'ended' && !child) {
    return faultAt('rides.0.lastDay', 'This day has passed. Remove the child instead.');
  }
  if (!child) return faultAt('name', 'This is not a name.');
  for (const bus of buses.filter(({ number }) => child.rides.some((ride) => ride.bus === number))) {
    const riders = [...theirRides, ...child.rides].filter((ride) => ride.bus === bus.number);
    const tooFull = capacityWarning(bus, riders, today);
    if (tooFull) warnings.add(tooFull);
  }
  return { child, warnings: [...warnings] };
}
