import type { Obstacle, Today } from '@school-transport/types';
import { DAY_MS, HOUR_MS } from '../time';
import type { DayFacts, Due, WantedFlag } from './facts';
import { FlagList, heldKey } from './flags';
import type { DayRide } from './rides';
import { DIRECTIONS, notStartedKey, Runs } from './runs';
import { whereabouts, type Said, type Whereabouts } from './whereabouts';
import type { RideWords } from './words';

/** One child's day, whichever buses they rode. */
export interface ChildDay extends Whereabouts {
  /** Null for a guest with no match. */
  childId: string | null;
  rides: RideWords[];
}

/** What a day's facts come to, at their moment. */
export interface SchoolDay {
  facts: DayFacts;
  runs: Runs;
  /** By `personKey`. */
  children: ReadonlyMap<string, ChildDay>;
  flags: WantedFlag[];
  /** What else stands in the way of an all-clear. */
  obstacles: Obstacle[];
  noBusesToday: Today['noBusesToday'];
  /** Time alone will change none of its flags. */
  isOver: boolean;
}

/** A child's id, or for a guest with no match one that no child has. */
export function personKey({ childId, riderId, run }: DayRide): string {
  return childId ?? `${run.tripId} ${riderId}`;
}

/** A trip's list stands in for a roster that no longer tells which bus was to take the child. */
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

function childDays(facts: DayFacts, runs: Runs): Map<string, ChildDay> {
  const days = new Map<string, ChildDay>();
  for (const { rides } of runs.buses.values()) {
    for (const told of rides) {
      const key = personKey(told.ride);
      const day = days.get(key);
      if (day) day.rides.push(told);
      else days.set(key, { place: 'not_seen', childId: told.ride.childId, rides: [told] });
    }
  }
  for (const childId of facts.due.keys()) {
    if (!days.has(childId)) days.set(childId, { place: 'not_seen', childId, rides: [] });
  }
  const place = (key: string, day: ChildDay): void => {
    Object.assign(day, whereabouts(saidOf(key, day.rides, facts.due.get(key)), runs));
    if (day.awaits && day.rodeIn) runs.awaited.add(day.awaits);
  };
  days.forEach((day, key) => place(key, day));
  // Someone who rides only home is missed once a child who rode in shows that their bus should run.
  days.forEach((day, key) => day.awaits && !day.rodeIn && place(key, day));
  return days;
}

/** A plan that put a child on one bus home, when a phone with no signal had boarded them on another. */
function overtakenPlan({ rides }: ChildDay, { home }: Due): Due['lateChanges'] {
  const { plan, busId } = home.at(-1) ?? {};
  if (plan?.kind !== 'assigned') return [];
  const boarded = rides.find(({ ride: { run, standing } }) => {
    const [on, off] = [standing.boarding, standing.leaving].map((it) =>
      it ? Date.parse(it.markedAt) : Infinity,
    );
    const wasAboard = (on ?? 0) < plan.madeAt && plan.madeAt < (off ?? 0);
    return run.direction === 'from_school' && run.busId !== busId && wasAboard;
  });
  return boarded ? [{ id: plan.id, busId: boarded.ride.run.busId, at: plan.madeAt }] : [];
}

function flagsOf(facts: DayFacts, runs: Runs, children: SchoolDay['children']): WantedFlag[] {
  const list = new FlagList(facts, runs);
  for (const day of children.values()) {
    const { alarm, childId, rides } = day;
    if (alarm) list.ofChild(alarm, childId);
    if (!childId) for (const { ride } of rides) list.ofGuest(ride);
    const due = childId && facts.due.get(childId);
    if (!due) continue;
    for (const { id, busId, at } of due.lateChanges.length > 0
      ? due.lateChanges
      : overtakenPlan(day, due)) {
      list.ofLateChange(id, runs.runOf(busId, 'from_school'), at, childId);
    }
  }
  for (const bus of runs.buses.values()) list.ofBus(bus);
  list.ofHelpRequests();
  return list.flags;
}

/** Reads one school's day: where each child is, and which flags that calls for. */
export function readDay(facts: DayFacts): SchoolDay {
  const { date, startsAt, now, held } = facts;
  const runs = new Runs(facts);
  const children = childDays(facts, runs);

  const all = [...runs.buses.values()].flatMap(({ runs, answers }) =>
    DIRECTIONS.map((direction) => ({ ...runs[direction], answers })),
  );
  const isClosed =
    !runs.anyStarted &&
    facts.buses.some(({ lines }) => lines.some((it) => it.finding === 'no_buses'));
  const toCome = all.flatMap(({ busId, direction, tripId, answers }) => {
    const answer = answers.get(notStartedKey(busId, date, direction))?.finding ?? 'running_late';
    const dueAt = runs.dueAt(busId, direction);
    return tripId || isClosed || answer !== 'running_late' || dueAt === Infinity ? [] : dueAt;
  });
  const running = all.flatMap(({ overdueAt }) =>
    overdueAt !== undefined && now < overdueAt ? overdueAt : [],
  );
  const isHeld = held.some(
    ({ busId, direction }) =>
      !runs.buses.get(busId)?.answers.has(heldKey(runs.runOf(busId, direction).tripId)),
  );
  const obstacles = {
    taps_held: isHeld,
    trips_running: running.length > 0,
    runs_to_come: toCome.length > 0,
  };
  const isUnheardOf = !runs.anyStarted && toCome.some((at) => at <= now);
  const lastMoment = Math.max(
    startsAt + DAY_MS,
    ...all.map(({ endedAt = 0 }) => endedAt + HOUR_MS),
    ...running,
    ...toCome,
  );
  return {
    facts,
    runs,
    children,
    flags: flagsOf(facts, runs, children),
    obstacles: (Object.keys(obstacles) as (keyof typeof obstacles)[]).filter((it) => obstacles[it]),
    noBusesToday: isClosed ? 'confirmed' : isUnheardOf ? 'ask' : null,
    isOver: now >= lastMoment,
  };
}
