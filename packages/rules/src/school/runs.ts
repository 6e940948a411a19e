import type { Direction } from '@school-transport/types';
import { byBusNumber } from '../names';
import { HOUR_MS, MINUTE_MS } from '../time';
import { overdueAt, USUAL_MINUTES } from '../trip-times';
import type { BusDay, CorrectionLine, DayFacts, Habit, TripFacts } from './facts';
import { answersByKey } from './lines';
import { ridesIn } from './rides';
import type { RunTimes } from './leg';
import type { Buses } from './whereabouts';
import { wordsOf, type RideWords } from './words';

export const DIRECTIONS: readonly Direction[] = ['to_school', 'from_school'];

/** How long after its usual Start, or after "Running late", a bus is flagged as not started. */
const START_GRACE_MS = 20 * MINUTE_MS;
const LATEST_START_HOME_MS = 18 * HOUR_MS;

export interface BusRun extends RunTimes {
  trip?: TripFacts;
  firstDropAt?: number;
}

/** What follows from one bus's facts alone, at any time of day. */
export interface ParsedBus {
  bus: BusDay;
  habits?: Record<Direction, Habit>;
  runs: Record<Direction, BusRun>;
  rides: RideWords[];
  answers: ReadonlyMap<string, CorrectionLine>;
}

export function notStartedKey(busId: string, date: string, direction: Direction): string {
  return `bus_not_started ${busId} ${date} ${direction}`;
}

function runOf(trip: TripFacts, habits: ParsedBus['habits']): BusRun {
  const { id: tripId, busId, direction, records, startedAt, endedAt } = trip;
  const drops = records
    .filter(({ kind, undone, untimed }) => kind === 'dropped' && !undone && !untimed)
    .map(({ markedAt }) => Date.parse(markedAt));
  const minutes = habits?.[direction].minutes ?? USUAL_MINUTES[direction];
  return {
    busId,
    direction,
    tripId,
    trip,
    startedAt: Date.parse(startedAt),
    endedAt: endedAt ? Date.parse(endedAt) : undefined,
    overdueAt: trip.state === 'in_progress' ? overdueAt(trip, records, minutes) : undefined,
    firstDropAt: drops.length > 0 ? Math.min(...drops) : undefined,
  };
}

/** A city's day is read again and again, and few of its buses change in between. */
const parsed = new WeakMap<BusDay, ParsedBus>();

export function parseBus(bus: BusDay, facts: DayFacts): ParsedBus {
  const habits = facts.habits.get(bus.id);
  const kept = parsed.get(bus);
  if (kept && kept.habits === habits) return kept;
  const ofTrips = new Map(bus.trips.map((trip) => [trip, runOf(trip, habits)]));
  const [to_school, from_school] = DIRECTIONS.map(
    (direction) =>
      [...ofTrips.values()].find(
        (run) => run.direction === direction && run.trip?.state !== 'void',
      ) ?? { busId: bus.id, direction, tripId: null },
  ) as [BusRun, BusRun];
  const runs = { to_school, from_school };
  const rides = ridesIn(bus).map((ride) => {
    const { busId, direction } = ride.run;
    const run = (ride.trip && ofTrips.get(ride.trip)) ?? { busId, direction, tripId: null };
    return wordsOf(ride, run, facts.startsAt);
  });
  const made = { bus, habits, runs, rides, answers: answersByKey(bus.lines) };
  parsed.set(bus, made);
  return made;
}

/** Each moment at which the last running trip ended, or will be overdue. */
function lullsOf(runs: BusRun[]): number[] {
  const lulls: number[] = [];
  for (const { startedAt = 0, endedAt, overdueAt } of runs.sort(
    (a, b) => (a.startedAt ?? 0) - (b.startedAt ?? 0),
  )) {
    const before = startedAt <= (lulls.at(-1) ?? -Infinity) ? (lulls.pop() as number) : 0;
    lulls.push(Math.max(before, overdueAt ?? endedAt ?? 0));
  }
  return lulls;
}

/** Which of a day's buses have run, and which should have. */
export class Runs implements Buses {
  readonly now: number;
  readonly buses: ReadonlyMap<string, ParsedBus>;
  /** Whether any bus has started a trip. Until one has, the school may be closed. */
  readonly anyStarted: boolean;
  /** The buses home for which someone who rode in is waiting. */
  readonly awaited = new Set<string>();
  private readonly lulls: Record<Direction, number[]>;
  /** When half of the fleet had ended its trips home. A bus with no usual time is late by then. */
  private readonly halfEndedAt: number;
  private readonly moments: ReadonlyMap<string, string>;

  constructor(private readonly facts: DayFacts) {
    this.now = facts.now;
    this.buses = new Map(facts.buses.map((bus) => [bus.id, parseBus(bus, facts)]));
    const all = [...this.buses.values()];
    const [morning = [], home = []] = DIRECTIONS.map((direction) =>
      all.map(({ runs }) => runs[direction]).filter(({ trip }) => trip),
    );
    this.anyStarted = morning.length + home.length > 0;
    this.lulls = { to_school: lullsOf(morning), from_school: lullsOf(home) };
    const fleet = all.filter(
      ({ bus, runs }) => bus.listed.from_school > 0 || runs.from_school.trip,
    );
    const ends = home.flatMap(({ endedAt }) => endedAt ?? []).sort((a, b) => a - b);
    this.halfEndedAt = ends[Math.max(1, Math.ceil((fleet.length - 1) / 2)) - 1] ?? Infinity;
    this.moments = new Map(facts.buses.map(({ id }) => [id, this.momentOf(id)]));
  }

  runOf(busId: string, direction: Direction): BusRun {
    return this.buses.get(busId)?.runs[direction] ?? { busId, direction, tripId: null };
  }

  leftAt(busId: string, direction: Direction): number | undefined {
    const {
      firstDropAt = Infinity,
      endedAt = Infinity,
      overdueAt = Infinity,
    } = this.runOf(busId, direction);
    return this.ifPassed(Math.min(firstDropAt, endedAt, overdueAt));
  }

  missedAt(busId: string, direction: Direction, awaited = false): number | undefined {
    if (this.runOf(busId, direction).tripId) return this.leftAt(busId, direction);
    return this.anyStarted ? this.ifPassed(this.dueAt(busId, direction, awaited)) : undefined;
  }

  overAt(direction: Direction, saidAt: number): number | undefined {
    const lulls = this.lulls[direction];
    return this.ifPassed(lulls.find((at) => at >= saidAt) ?? lulls.at(-1) ?? saidAt);
  }

  /** When a run with no trip is "not started". If it is not expected, that is never. */
  dueAt(busId: string, direction: Direction, awaited = false): number {
    const { date, startsAt } = this.facts;
    const { bus, habits, answers } = this.buses.get(busId) ?? {};
    const usual = habits?.[direction].startMinute;
    const isUsual = usual !== undefined && (bus?.listed[direction] ?? 0) > 0;
    const isAwaited = awaited || (direction === 'from_school' && this.awaited.has(busId));
    if (!isUsual && !isAwaited) return Infinity;
    const answer = answers?.size ? answers.get(notStartedKey(busId, date, direction)) : undefined;
    if (answer?.finding === 'running_late') return Date.parse(answer.at) + START_GRACE_MS;
    if (usual !== undefined) return startsAt + usual * MINUTE_MS + START_GRACE_MS;
    return Math.min(this.halfEndedAt, startsAt + LATEST_START_HOME_MS);
  }

  /** The buses that differ from `earlier`: in their facts, or because a deadline has passed since. */
  changedSince(earlier: Runs | undefined): Set<string> {
    const ids = [...this.buses.keys(), ...(earlier?.buses.keys() ?? [])];
    const isSame = (id: string): boolean =>
      this.buses.get(id) === earlier?.buses.get(id) &&
      this.moments.get(id) === earlier?.moments.get(id);
    return new Set(ids.filter((id) => !isSame(id)));
  }

  /** By bus, so that a child's rides are in one order however they were gathered. */
  inOrder(rides: RideWords[]): RideWords[] {
    const numberOf = ({ ride }: RideWords): { number: string } => ({ number: ride.run.busNumber });
    return rides.sort((a, b) =>
      a.ride.run.busId === b.ride.run.busId ? 0 : byBusNumber(numberOf(a), numberOf(b)),
    );
  }

  /** The deadlines of a bus that have passed, as text to compare. */
  private momentOf(busId: string): string {
    return DIRECTIONS.flatMap((direction) => [
      this.ifPassed(this.runOf(busId, direction).overdueAt ?? Infinity),
      this.missedAt(busId, direction, true),
      this.missedAt(busId, direction, false),
    ]).join();
  }

  private ifPassed(at: number): number | undefined {
    return at <= this.now ? at : undefined;
  }
}
