import type { RosterField } from '@school-transport/types';
import { agree, disagreement, someOf, type Faults, type StatedValue, type Place } from './faults';
import type { ListedRide } from './roster';

/** A ride as a row gives it. `orderStops` then sets its `stopName` and `stopOrder`. */
export interface RideDraft extends ListedRide {
  readonly place: Place;
  readonly orderColumn: RosterField;
  readonly minutes?: number;
  givenOrder: string;
}

interface Stop {
  name: string;
  rides: RideDraft[];
  given?: StatedValue;
  order?: number;
  /** Its order is the morning's or a stored one. */
  isBorrowed?: boolean;
  minutes: number;
}

/** A bus's stops in one direction, by their names in lower case. */
export type Stops = ReadonlyMap<string, Stop>;

/** Where a stop with no order of its own can take one from. */
interface Fallbacks {
  morning?: Stops;
  /** The stored rides, where the file has no column for their order. */
  former?: readonly ListedRide[];
  /** If the stored order was given up to this stop, any new stop follows it. */
  lastOrdered?: number;
}

const UNTIMED = Number.MAX_SAFE_INTEGER;

function gather(rides: readonly RideDraft[], faults: Faults): Map<string, Stop> {
  const stops = new Map<string, Stop>();
  for (const ride of rides) {
    const { bus, place, stopName: name, givenOrder: value } = ride;
    // Stops with no name can be told apart only by their order.
    const key = name ? name.toLowerCase() : `\n${value && Number(value)}`;
    const stop = stops.get(key) ?? { name, rides: [], minutes: UNTIMED };
    stops.set(key, stop);
    stop.rides.push(ride);
    if (name) stop.minutes = Math.min(stop.minutes, ride.minutes ?? UNTIMED);
    if (!value) continue;
    stop.given ??= { value, place };
    stop.order = Number(stop.given.value);
    if (agree(stop.given.value, value)) continue;
    const message = `Bus ${bus} has two places for the stop ${name}: ${disagreement(value, stop.given)}. If it stops there twice, name the two stops differently.`;
    faults.add(place, ride.orderColumn, message);
  }
  return stops;
}

/**
 * Gives each ride its stop's spelling and order. Stops without an order follow the others, by their
 * times and then as they first appear. Unless it has times of its own, a bus keeps its former
 * order, and the way home takes the morning's for the stops that they share.
 */
export function orderStops(
  rides: readonly RideDraft[],
  faults: Faults,
  { morning, former, lastOrdered = 0 }: Fallbacks,
): Stops {
  const stops = gather(rides, faults);
  const all = [...stops.values()];
  const isTimed = all.every(({ order, minutes }) => order !== undefined || minutes !== UNTIMED);
  const stored = new Map(former?.map((ride) => [ride.stopName.toLowerCase(), ride.stopOrder]));
  let last = Math.max(lastOrdered, ...new Set(stored.values()));
  for (const [key, stop] of stops) {
    const earlier = morning?.get(key);
    stop.name = earlier?.name ?? stop.name;
    if (!isTimed && stop.order === undefined) {
      const shared = lastOrdered === 0 ? earlier?.order : undefined;
      stop.order = stored.get(stop.name.toLowerCase()) ?? shared;
      stop.isBorrowed = stop.order !== undefined;
    }
    last = Math.max(last, stop.order ?? 0);
  }
  const open = all.filter(({ order }) => order === undefined).sort((a, b) => a.minutes - b.minutes);
  for (const stop of open) stop.order = ++last;
  for (const stop of all) {
    for (const ride of stop.rides) [ride.stopName, ride.stopOrder] = [stop.name, stop.order ?? 0];
  }
  const unordered = open.filter(({ minutes }) => open.length < all.length || minutes === UNTIMED);
  const names = unordered.map(({ name }) => name).filter(Boolean);
  if (names.length > 0 && unordered.length < all.length) {
    const way = morning ? ' on the way home' : '';
    faults.warn(`Bus ${rides[0]?.bus}: put last${way} for want of a stop order: ${someOf(names)}.`);
  }
  return stops;
}

/** The last stop that the rows themselves put in order, or 0. Any later one was only put last. */
export function lastOrderedStop(stops: Stops): number {
  const named = [...stops.values()].filter(({ name }) => name);
  if (named.some(({ isBorrowed }) => isBorrowed)) return 0;
  const numbered = named.filter(({ given }) => given);
  const own = numbered.length > 0 ? numbered : named.filter(({ minutes }) => minutes !== UNTIMED);
  return Math.max(0, ...own.map(({ order = 0 }) => order));
}
