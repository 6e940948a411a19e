import {
  NAMES_PER_PAGE,
  type BusProgress,
  type ChildGroup,
  type ClockedSchool,
  type Direction,
  type GroupNames,
  type Obstacle,
  type Today,
} from '@school-transport/types';
import { byBusNumber, byName } from '../names';
import { defaultDirection } from '../school-day';
import { toInstant } from '../time';
import type { ChildDay } from './child-days';
import type { SchoolDay } from './day';
import type { Children, StoredFlag } from './facts';
import { childOf, rideView } from './flag-views';
import { blankRide, type DayRide } from './rides';
import type { Word } from './leg';

/** Today, then any earlier days that are not over. */
export type Days = readonly [SchoolDay, ...SchoolDay[]];

/** The trip to school that has gone without the child. */
function missedRideIn({ rides }: ChildDay, { runs }: SchoolDay): DayRide | undefined {
  return rides.find(
    ({ ride: { run, rider, trip } }) =>
      run.direction === 'to_school' &&
      rider &&
      !rider.guest &&
      rider.plan?.toBus === undefined &&
      trip?.state !== 'void' &&
      runs.leftAt(run.busId, 'to_school') !== undefined,
  )?.ride;
}

function groupOf(child: ChildDay, day: SchoolDay): ChildGroup | undefined {
  const { place, alarm, word } = child;
  if (alarm || place === 'rode_in') return undefined;
  if (place === 'on_bus') return 'onBus';
  if (place === 'dropped') return 'dropped';
  if (word) return 'explained';
  return missedRideIn(child, day) && 'didNotBoard';
}

function eachMember(
  days: Days,
  visit: (group: ChildGroup, child: ChildDay, day: SchoolDay) => void,
): void {
  for (const day of days) {
    const isToday = day === days[0];
    for (const child of day.children.values()) {
      const group = groupOf(child, day);
      if (group && (isToday || group === 'onBus')) visit(group, child, day);
      if (isToday && child.rodeIn) visit('rodeIn', child, day);
    }
  }
}

function rideOfWord(
  { run, riderId }: Word,
  { rides }: ChildDay,
  { facts, runs }: SchoolDay,
): DayRide {
  const { busId, direction, tripId } = run;
  const told = rides.find(
    ({ ride }) =>
      ride.run.busId === busId && ride.run.direction === direction && ride.run.tripId === tripId,
  );
  const busNumber = runs.buses.get(busId)?.bus.number ?? '';
  return (
    told?.ride ?? blankRide({ busId, busNumber, date: facts.date, direction, tripId }, riderId)
  );
}

/** For each child of a group, the ride that puts them in it. */
export function ridesOfGroup(days: Days, wanted: ChildGroup): DayRide[] {
  const rides: DayRide[] = [];
  eachMember(days, (group, child, day) => {
    if (group !== wanted) return;
    const word = group === 'rodeIn' ? child.rodeIn : child.word;
    const ride = word ? rideOfWord(word, child, day) : (missedRideIn(child, day) as DayRide);
    const status = word?.by === 'plan' && (word.said as DayRide['recorded']);
    rides.push(status ? { ...ride, state: { ...ride.state, status } } : ride);
  });
  return rides.sort((a, b) =>
    byBusNumber({ number: a.run.busNumber }, { number: b.run.busNumber }),
  );
}

/** The rides of the buses that a page of a group reaches, and how many come before them. */
export function aroundPage(rides: DayRide[], offset: number): { rides: DayRide[]; before: number } {
  const busIds = new Set(rides.slice(offset, offset + NAMES_PER_PAGE).map(({ run }) => run.busId));
  const isNear = ({ run }: DayRide): boolean => busIds.has(run.busId);
  return { rides: rides.filter(isNear), before: rides.findIndex(isNear) };
}

/** `children` and `open` must cover the rides `aroundPage`. */
export function namesOf(
  all: DayRide[],
  offset: number,
  children: Children,
  open: readonly StoredFlag[],
): GroupNames {
  const { rides, before } = aroundPage(all, offset);
  const named = rides
    .map((ride) => ({ ...childOf(ride, children), ride: rideView(ride, open) }))
    .sort(
      (a, b) =>
        byBusNumber({ number: a.ride.busNumber }, { number: b.ride.busNumber }) || byName(a, b),
    );
  const next = offset + NAMES_PER_PAGE;
  return {
    children: named.slice(offset - before, next - before),
    total: all.length,
    next: next < all.length ? next : null,
  };
}

function progressOf([today, ...earlier]: Days, direction: Direction): BusProgress {
  const progress: BusProgress = { notStarted: [], running: [], ended: [] };
  for (const { id, number, listed } of today.facts.buses) {
    const { trip } = today.runs.runOf(id, direction);
    const isOvernight = earlier.some(
      ({ runs }) => (runs.runOf(id, direction).overdueAt ?? 0) > runs.now,
    );
    if (isOvernight || trip?.state === 'in_progress') progress.running.push({ id, number });
    else if (trip) progress.ended.push({ id, number });
    else if (listed[direction] > 0) progress.notStarted.push({ id, number });
  }
  return progress;
}

/** What the stored flags add to a day. */
export type FlagSummary = Pick<Today, 'levels' | 'flags' | 'corrections'> & { unaccounted: number };

/** The days' buses must be in the order of their numbers. */
export function todayOf(
  school: ClockedSchool,
  days: Days,
  { unaccounted, ...stored }: FlagSummary,
): Today {
  const [today] = days;
  const counts = { rodeIn: 0, onBus: 0, dropped: 0, explained: 0, didNotBoard: 0, unaccounted };
  eachMember(days, (group) => counts[group]++);
  const obstacles = new Set<Obstacle>();
  if (stored.levels.act_now + stored.levels.check > 0) obstacles.add('flags');
  for (const obstacle of ['taps_held', 'trips_running', 'runs_to_come'] as const) {
    if (days.some((day) => day.obstacles.includes(obstacle))) obstacles.add(obstacle);
  }
  const home = progressOf(days, 'from_school');
  const { now } = today.facts;
  return {
    school,
    direction:
      home.running.length + home.ended.length > 0
        ? 'from_school'
        : defaultDirection(now, school.utcOffsetMinutes),
    allClear: obstacles.size === 0,
    obstacles: [...obstacles],
    noBusesToday: today.noBusesToday,
    buses: { to_school: progressOf(days, 'to_school'), from_school: home },
    counts,
    ...stored,
    serverTime: toInstant(now),
  };
}
