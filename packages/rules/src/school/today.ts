import type {
  BusProgress,
  ChildGroup,
  Correction,
  Direction,
  FlagCounts,
  NamedChild,
  Today,
} from '@school-transport/types';
import { PLACE_OF } from '../child-state';
import { groupBy } from '../group-by';
import { byBusNumber, byName } from '../names';
import { defaultDirection } from '../school-day';
import { DAY_MS, toInstant } from '../time';
import { rideIn, ridesOf, rideView, tellingRides, type ChildDay, type DayRide } from './child-days';
import type { BusFacts, CorrectionLine } from './facts';
import type { Reading } from './reading';
import { reopenable } from './reopening';
import { hasRiders } from './runs';

/** Corrections are shown to colleagues for this long, and so many at most. */
export const CORRECTIONS_SHOWN_MS = 4 * DAY_MS;
export const MOST_CORRECTIONS_SHOWN = 50;

type Placing = Partial<Record<ChildGroup, DayRide>>;

/** The ride that says where a child is, who is not unaccounted for: the day's later direction's. */
function whereabouts(day: ChildDay, now: number): Placing {
  const told = tellingRides(day, now);
  const rides = told.filter(({ run }) => run.direction === told.at(-1)?.run.direction).reverse();
  const withStatus = (status: string): DayRide | undefined =>
    rides.find((ride) => ride.state.status === status && !ride.resolved);
  const [onBus, dropped] = [withStatus('on_bus'), withStatus('dropped')];
  if (onBus) return { onBus };
  if (dropped) return { dropped };
  return withStatus('boarded') ? {} : { explained: rides[0] };
}

/** A child who was moved off a bus to school has not ridden in until another is known to have them. */
function arrival(day: ChildDay, now: number): DayRide | undefined {
  const last = rideIn(day, now);
  if (last?.state.status !== 'transferred' || last.resolved === 'arrived') return last;
  if (last.gap) return undefined;
  return ridesOf(day, 'to_school').find(({ state }) => PLACE_OF[state.status] === 'aboard');
}

function placingOf(day: ChildDay, now: number): Placing {
  const isUnaccounted = day.rides.some(({ gap }) => gap);
  return { ...(!isUnaccounted && whereabouts(day, now)), rodeIn: arrival(day, now) };
}

function named(rides: DayRide[]): NamedChild[] {
  return rides
    .map((ride) => ({ ...ride.child, ride: rideView(ride) }))
    .sort(
      (a, b) =>
        byBusNumber({ number: a.ride.busNumber }, { number: b.ride.busNumber }) || byName(a, b),
    );
}

/** Each child once, with their most urgent flag. */
export function unaccountedRides({ flags }: Reading): DayRide[] {
  const rides = flags.flatMap(({ flag, rides }) =>
    rides.filter(({ gap }) => gap?.kind === flag.kind),
  );
  const keyOf = ({ child, run }: DayRide): string => (child.guest ? run.tripId : '') + child.id;
  return [...groupBy(rides, keyOf).values()].map(([first]) => first as DayRide);
}

export function flagCountOf(reading: Reading): FlagCounts[number] {
  const unaccounted = unaccountedRides(reading).length;
  return { schoolId: reading.facts.school.id, flags: reading.flags.length, unaccounted };
}

/** Today's children, each with how many they stand for, and any still riding from before midnight. */
function placings({ days, runs }: Reading): { placing: Placing; count: number }[] {
  return days.flatMap((day) => {
    const placing = placingOf(day, runs.now);
    if (day.date === runs.today) return { placing, count: day.student?.standsFor ?? 1 };
    const { onBus } = placing;
    return onBus?.trip && runs.isOvernight(onBus.trip) ? { placing: { onBus }, count: 1 } : [];
  });
}

/** The facts must hold every child of today, unless the group is the unaccounted. */
export function namesOf(reading: Reading, group: ChildGroup): NamedChild[] {
  if (group === 'unaccounted') return named(unaccountedRides(reading));
  return named(placings(reading).flatMap(({ placing }) => placing[group] ?? []));
}

function progressOf(
  buses: BusFacts[],
  { runs, facts }: Reading,
  direction: Direction,
): BusProgress {
  const progress: BusProgress = { notStarted: [], running: [], ended: [] };
  const ends = new Map(runs.endsOf(runs.today, direction));
  for (const trip of facts.trips) {
    if (trip.direction === direction && runs.isOvernight(trip)) ends.set(trip.busId, null);
  }
  for (const bus of buses) {
    const ref = { id: bus.id, number: bus.number };
    if (ends.has(bus.id)) progress[ends.get(bus.id) ? 'ended' : 'running'].push(ref);
    else if (hasRiders(bus, direction)) progress.notStarted.push(ref);
  }
  return progress;
}

/** Lines as the corrections that they are part of, newest first. */
export function correctionViews(oldestFirst: readonly CorrectionLine[]): Correction[] {
  return [...groupBy(oldestFirst, ({ id }) => id).values()].reverse().map((lines) => {
    const { riderId, childId, childName, was, closes, ...shared } = lines[0] as CorrectionLine;
    const children = lines.flatMap(({ riderId, childId, childName, was }) =>
      riderId ? { id: childId ?? riderId, name: childName ?? '', was } : [],
    );
    return { ...shared, children: children.sort(byName) };
  });
}

/** What colleagues are shown of the latest lines. */
export function correctionsShown(
  { runs }: Reading,
  lately: readonly CorrectionLine[],
): Correction[] {
  const standing = new Set(reopenable(runs, lately).map(({ id }) => id));
  return correctionViews(lately)
    .slice(0, MOST_CORRECTIONS_SHOWN)
    .map((view) => (standing.has(view.id) ? { ...view, reopenable: true } : view));
}

export function todayOf(reading: Reading, lately: readonly CorrectionLine[]): Today {
  const { school, now } = reading.facts;
  const unaccounted = namesOf(reading, 'unaccounted');
  const counts = { rodeIn: 0, onBus: 0, dropped: 0, explained: 0, unaccounted: unaccounted.length };
  for (const { placing, count } of placings(reading)) {
    for (const [group, ride] of Object.entries(placing)) {
      if (ride) counts[group as ChildGroup] += count;
    }
  }
  const buses = [...reading.facts.buses].sort(byBusNumber);
  const home = progressOf(buses, reading, 'from_school');
  const isHomeTime = home.running.length + home.ended.length > 0;
  return {
    school,
    direction: isHomeTime ? 'from_school' : defaultDirection(now, school.utcOffsetMinutes),
    buses: {
      to_school: progressOf(buses, reading, 'to_school'),
      from_school: home,
    },
    counts,
    unaccounted,
    flags: reading.flags.map(({ flag }) => flag),
    corrections: correctionsShown(reading, lately),
    serverTime: toInstant(now),
  };
}
