import { groupBy } from 'es-toolkit';
import type { Steps } from '../steps';
import type { DayFacts, Due, WantedFlag } from './facts';
import type { DayRide } from './rides';
import type { Runs } from './runs';
import { whereabouts, type Said, type Whereabouts } from './whereabouts';
import type { RideWords } from './words';

/** One child's day, whichever buses they rode. */
export interface ChildDay extends Whereabouts {
  /** Null for a guest with no match. */
  childId: string | null;
  rides: RideWords[];
  due?: Due;
  /** The child's flags: undefined until they are worked out, and null if there are none. */
  flags?: WantedFlag[] | null;
}

/** By `personKey`. */
export type ChildDays = ReadonlyMap<string, ChildDay>;

/** A child's id, or for a guest with no match one that no child has. */
export function personKey({ childId, riderId, run }: DayRide): string {
  return childId ?? `${run.tripId} ${riderId}`;
}

/** If the roster gives the child no bus home, a trip home that lists them is taken as their bus. */
function withListedHome(due: Due | undefined, rides: RideWords[]): Due | undefined {
  if (due?.home[0]?.busId) return due;
  const listed = rides.find(
    ({ ride: { run, rider, trip } }) =>
      run.direction === 'from_school' &&
      trip?.state !== 'void' &&
      rider &&
      !rider.guest &&
      !rider.plan,
  );
  if (!listed) return due;
  const booking = { since: 0, busId: listed.ride.run.busId };
  const { toSchool = booking, home = [], lateChanges = [] } = due ?? {};
  return { ...due, toSchool, home: [booking, ...home.slice(1)], lateChanges };
}

function saidOf(childId: string, rides: RideWords[], due: Due | undefined): Said {
  const words = [];
  let tap;
  for (const ride of rides) {
    words.push(...ride.words);
    tap = ride.refused?.tap ?? tap;
  }
  const refused = tap && { tap, words: rides.flatMap((ride) => (ride.refused ?? ride).words) };
  return { childId, words, refused, due: withListedHome(due, rides) };
}

function dayOf(key: string, rides: RideWords[], due: Due | undefined, runs: Runs): ChildDay {
  const { place, word, alarm, rodeIn, awaits } = whereabouts(saidOf(key, rides, due), runs);
  const childId = rides[0] ? rides[0].ride.childId : key;
  return { place, word, alarm, rodeIn, awaits, childId, rides, due, flags: undefined };
}

const ANY_BUS = 'any';

/** The buses on whose runs a child's whereabouts depend. */
function busesOf(day: ChildDay): string[] {
  const { rides, due } = day;
  const isElsewhere = rides.some(
    ({ refused, words }) =>
      refused ?? words.some(({ said }) => said === 'transferred' || said === 'other_bus'),
  );
  const busIds = rides.map(({ ride }) => ride.run.busId);
  for (const { busId } of due ? [due.toSchool, ...due.home, ...due.lateChanges] : [])
    if (busId) busIds.push(busId);
  return isElsewhere || ridesOnlyHome(day) ? [ANY_BUS, ...busIds] : busIds;
}

/** By bus, the children who depend on it. Nobody is removed, since an extra child only costs time. */
type ChildrenByBus = Map<string, Set<string>>;

const indexes = new WeakMap<ChildDays, ChildrenByBus>();

/**
 * Where each child is. `earlier` changes nothing in the answer. It saves looking again at the
 * children whose buses are as they were, which in a city is nearly all.
 */
export function* childDays(
  { due }: DayFacts,
  runs: Runs,
  earlier?: { facts: DayFacts; runs: Runs; children: ChildDays },
): Steps<ChildDays> {
  const changed = runs.changedSince(earlier?.runs);
  const told = groupBy(
    [...changed].flatMap((id) => runs.buses.get(id)?.rides ?? []),
    ({ ride }) => personKey(ride),
  );
  const days = new Map(earlier?.children);
  const byBus: ChildrenByBus = (earlier && indexes.get(earlier.children)) ?? new Map();
  indexes.set(days, byBus);
  const mayBeAwaited = new Set(earlier?.runs.awaited);
  const enter = (key: string): void => {
    const kept = days.get(key)?.rides.filter(({ ride }) => !changed.has(ride.run.busId)) ?? [];
    const rides = runs.inOrder(kept.concat(told[key] ?? []));
    if (rides.length === 0 && !due.has(key)) return void days.delete(key);
    const day = dayOf(key, rides, due.get(key), runs);
    days.set(key, day);
    for (const busId of busesOf(day)) byBus.set(busId, (byBus.get(busId) ?? new Set()).add(key));
    if (day.awaits) mayBeAwaited.add(day.awaits);
  };
  const stale = new Set(Object.keys(told));
  for (const busId of [ANY_BUS, ...changed]) byBus.get(busId)?.forEach((key) => stale.add(key));
  if (due !== earlier?.facts.due) {
    for (const key of [...due.keys(), ...days.keys()])
      if (days.get(key)?.due !== due.get(key)) stale.add(key);
  }
  for (const key of stale) yield enter(key);

  // Someone who rides only home is missed once a child who rode in shows that their bus should run.
  for (const busId of mayBeAwaited) {
    for (const key of byBus.get(busId) ?? []) {
      const day = days.get(key);
      if (day?.awaits !== busId || !day.rodeIn) continue;
      runs.awaited.add(busId);
      break;
    }
  }
  for (const key of stale) if (ridesOnlyHome(days.get(key))) enter(key);
  return days;
}

function ridesOnlyHome(day: ChildDay | undefined): boolean {
  return !day?.rodeIn && day?.due?.toSchool.busId === null;
}
