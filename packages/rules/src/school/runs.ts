import type { Direction, Run, Trip } from '@school-transport/types';
import { groupBy } from '../group-by';
import { FORGOTTEN_AFTER_MS, isForgotten } from '../trip-times';
import { addDays } from '../school-day';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import type { BusFacts, RoundFacts, SchoolFacts, TripFacts } from './facts';

export const DIRECTIONS: readonly Direction[] = ['to_school', 'from_school'];

/** How long the flags last that need no transporter to end them. */
export const PASSING_FLAG_MS = DAY_MS;

const LATEST_START_HOME_MS = 18 * HOUR_MS;

export function runOfTrip({ busId, busNumber, date, direction, id }: TripFacts): Run {
  return { busId, busNumber, date, direction, tripId: id };
}

export function forgottenAt({ startedAt }: TripFacts): number {
  return Date.parse(startedAt) + FORGOTTEN_AFTER_MS;
}

/** A bus's wait to start from school: from when it was overdue, until it started or until now. */
export interface Delay {
  busId: string;
  date: string;
  since: number;
  until: number;
}

/** A child whom the office took off a bus's list while it was overdue from school. */
export interface Stranded extends Delay {
  childId: string;
}

interface Round {
  starts: Map<string, number>;
  /** When each bus that has a trip ended it. */
  ends: Map<string, number | null>;
  /** When half of the other buses had ended theirs, as a bus with no trip sees it. */
  halfEndedAt?: number;
  /** Each moment at which the last running trip ended, or will be too old to hold anything up. */
  lulls: number[];
}

type Sources = Omit<SchoolFacts, 'children' | 'corrections'>;

function lullsOf(trips: RoundFacts['trips']): number[] {
  const lulls: number[] = [];
  for (const [, startedAt, endedAt] of [...trips].sort((a, b) => a[1] - b[1])) {
    const isOverlapping = startedAt <= (lulls.at(-1) ?? -Infinity);
    const before = isOverlapping ? (lulls.pop() as number) : 0;
    lulls.push(Math.max(before, endedAt ?? startedAt + FORGOTTEN_AFTER_MS + 1));
  }
  return lulls;
}

function roundOf({ direction, trips }: RoundFacts, { buses }: Sources): Round {
  const ends = new Map(trips.map(([busId, , endedAt]) => [busId, endedAt]));
  const times = [...ends.values()].filter((at) => at !== null).sort((a, b) => a - b);
  const expected = buses.filter((bus) => hasRiders(bus, direction) || ends.has(bus.id));
  const halfEndedAt = times[Math.max(1, Math.ceil((expected.length - 1) / 2)) - 1];
  const starts = new Map(trips.map(([busId, startedAt]) => [busId, startedAt]));
  return { starts, ends, halfEndedAt, lulls: lullsOf(trips) };
}

/** Which buses have run, and which should have. */
export class Runs {
  readonly now: number;
  readonly today: string;
  readonly yesterday: string;
  readonly buses: ReadonlyMap<string, BusFacts>;
  readonly stranded: Stranded[];
  private readonly strandedDays: ReadonlyMap<string, Stranded[]>;
  private readonly rounds: ReadonlyMap<string, Round>;
  private readonly tripsOfBus: ReadonlyMap<string, TripFacts[]>;

  constructor(private readonly facts: Sources) {
    this.now = facts.now;
    this.today = facts.school.today;
    this.yesterday = addDays(this.today, -1);
    this.buses = new Map(facts.buses.map((bus) => [bus.id, bus]));
    this.rounds = new Map(facts.rounds.map((it) => [it.date + it.direction, roundOf(it, facts)]));
    this.tripsOfBus = groupBy(facts.trips, ({ busId }) => busId);
    this.stranded = facts.delistings.flatMap(({ childId, busId, at }) =>
      this.delaysHome([busId])
        .filter(({ since, until }) => since <= at && at <= until)
        .map((delay) => ({ ...delay, childId })),
    );
    this.strandedDays = groupBy(this.stranded, ({ date, childId }) => date + childId);
  }

  tripOf(busId: string, date: string, direction: Direction): TripFacts | undefined {
    return this.tripsOfBus
      .get(busId)
      ?.find((trip) => trip.date === date && trip.direction === direction && trip.state !== 'void');
  }

  /** When each bus that has a trip ended it; null while it runs. */
  endsOf(date: string, direction: Direction): ReadonlyMap<string, number | null> {
    return this.round(date, direction)?.ends ?? new Map();
  }

  runOf(busId: string, date: string, direction: Direction): Run {
    const trip = this.tripOf(busId, date, direction);
    if (trip) return runOfTrip(trip);
    return { busId, busNumber: this.buses.get(busId)?.number ?? '', date, direction, tripId: null };
  }

  hasTrips(date: string, direction: Direction): boolean {
    return this.round(date, direction) !== undefined;
  }

  /**
   * When a direction's trips, today's or yesterday's, had first all ended after something was said.
   * A bus that starts later does not take that back.
   */
  overAt(date: string, direction: Direction, saidAt: number): number | undefined {
    const lulls = this.round(date, direction)?.lulls ?? [];
    const overAt = lulls.find((at) => at >= saidAt) ?? lulls.at(-1) ?? Infinity;
    return overAt <= this.now ? overAt : undefined;
  }

  /** Whether a passing flag about this day, raised at this moment, still shows. */
  isFresh(date: string, since: number | undefined): since is number {
    if (since === undefined) return false;
    return date >= this.yesterday && this.now - since < PASSING_FLAG_MS;
  }

  /** Open since an earlier day, so that nobody can be taken to be on it still. */
  isAbandoned(trip: TripFacts): boolean {
    return trip.date < this.today && isForgotten(trip, this.now);
  }

  /** Started before midnight, and still taken to be running. */
  isOvernight(trip: Trip): boolean {
    return trip.date < this.today && trip.state === 'in_progress' && !isForgotten(trip, this.now);
  }

  /** Since when a bus has been "not started". `awaited`: one of its riders rode in. */
  overdueSince(
    bus: BusFacts,
    date: string,
    direction: Direction,
    awaited: boolean,
  ): number | undefined {
    const isWaiting = hasRiders(bus, direction) && !this.round(date, direction)?.ends.has(bus.id);
    return isWaiting ? this.dueAt(date, direction, awaited) : undefined;
  }

  /** The delays that a flag may still be about, whomever these buses list now. */
  delaysHome(busIds = [...this.buses.keys()]): Delay[] {
    const delays: Delay[] = [];
    for (const date of [this.yesterday, this.today]) {
      const since = this.dueAt(date, 'from_school', true);
      if (!this.isFresh(date, since)) continue;
      const starts = this.round(date, 'from_school')?.starts;
      for (const busId of busIds) {
        const until = starts?.get(busId) ?? this.now;
        if (since <= until) delays.push({ busId, date, since, until });
      }
    }
    return delays;
  }

  strandedOn(date: string, childId: string): Stranded[] {
    return this.strandedDays.get(date + childId) ?? [];
  }

  /** Since when a child who rode in, and is to ride this bus home, is missed if not on it. */
  homeRunDueSince(busId: string, date: string): number | undefined {
    const trip = this.tripOf(busId, date, 'from_school');
    const leftAt = trip?.endedAt ?? trip?.firstDropAt;
    if (leftAt) return Date.parse(leftAt);
    if (trip) return this.isAbandoned(trip) ? forgottenAt(trip) : undefined;
    const bus = this.buses.get(busId);
    return bus && this.overdueSince(bus, date, 'from_school', true);
  }

  /** When a bus with no trip became overdue, if that moment has come. */
  private dueAt(date: string, direction: Direction, awaited: boolean): number | undefined {
    const evening = awaited && direction === 'from_school' ? this.eveningOf(date) : Infinity;
    const since = Math.min(this.round(date, direction)?.halfEndedAt ?? Infinity, evening);
    return since <= this.now ? since : undefined;
  }

  private round(date: string, direction: Direction): Round | undefined {
    return this.rounds.get(date + direction);
  }

  private eveningOf(date: string): number {
    const midnight = Date.parse(date) - this.facts.school.utcOffsetMinutes * MINUTE_MS;
    return midnight + LATEST_START_HOME_MS;
  }
}

export function hasRiders(bus: BusFacts, direction: Direction): boolean {
  return bus.active && bus.listed[direction] > 0;
}
