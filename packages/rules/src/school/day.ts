import type { Obstacle, Today } from '@school-transport/types';
import type { Steps } from '../steps';
import { DAY_MS, HOUR_MS } from '../time';
import { childDays, type ChildDay, type ChildDays } from './child-days';
import type { DayFacts, Due, WantedFlag } from './facts';
import { FlagList, heldKey } from './flags';
import { DIRECTIONS, notStartedKey, parseBus, Runs } from './runs';

/** A school's day as worked out from its facts, at the moment `facts.now`. */
export interface SchoolDay {
  facts: DayFacts;
  runs: Runs;
  children: ChildDays;
  flags: WantedFlag[];
  /** What else stands in the way of an all-clear. */
  obstacles: Obstacle[];
  noBusesToday: Today['noBusesToday'];
  /** Time alone will change none of its flags. */
  isOver: boolean;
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

function flagsOfChild(day: ChildDay, facts: DayFacts, runs: Runs): WantedFlag[] | null {
  const { alarm, childId, rides, due } = day;
  const list = new FlagList(facts, runs);
  if (alarm) list.ofChild(alarm, childId);
  if (!childId) for (const { ride } of rides) list.ofGuest(ride);
  else if (due) {
    for (const { id, busId, at } of due.lateChanges.length > 0
      ? due.lateChanges
      : overtakenPlan(day, due)) {
      list.ofLateChange(id, runs.runOf(busId, 'from_school'), at, childId);
    }
  }
  return list.flags.length > 0 ? list.flags : null;
}

function* flagsOf(facts: DayFacts, runs: Runs, children: ChildDays): Steps<WantedFlag[]> {
  const list = new FlagList(facts, runs);
  for (const day of children.values()) {
    if (day.flags === undefined) {
      day.flags = flagsOfChild(day, facts, runs);
      yield;
    }
    if (day.flags) for (const flag of day.flags) list.add(flag);
  }
  for (const bus of runs.buses.values()) yield list.ofBus(bus);
  list.ofHelpRequests();
  return list.flags;
}

/**
 * Reads one school's day: where each child is, and which flags that calls for. An `earlier` result
 * for the same day only saves work.
 */
export function* readDay(facts: DayFacts, earlier?: SchoolDay): Steps<SchoolDay> {
  const { date, startsAt, now, held } = facts;
  for (const bus of facts.buses) {
    // `Runs` then finds each bus already parsed.
    parseBus(bus, facts);
    yield;
  }
  const runs = new Runs(facts);
  const children = yield* childDays(facts, runs, earlier);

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
      !runs.buses.get(busId)?.answers.has(heldKey(runs.runOf(busId, direction))),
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
    flags: yield* flagsOf(facts, runs, children),
    obstacles: (Object.keys(obstacles) as (keyof typeof obstacles)[]).filter((it) => obstacles[it]),
    noBusesToday: isClosed ? 'confirmed' : isUnheardOf ? 'ask' : null,
    isOver: now >= lastMoment,
  };
}
