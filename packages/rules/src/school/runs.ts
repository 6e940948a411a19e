import type { Direction, Run } from '@school-transport/types';
import { FORGOTTEN_AFTER_MS, isForgotten } from '../lifecycle';
import { addDays } from '../school-day';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import type { BusFacts, SchoolFacts, TripFacts } from './facts';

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

/** One day's trips in one direction. */
interface Round {
  byBus: Map<string, TripFacts>;
  /** When half of the other buses had ended theirs, as a bus with no trip sees it. */
  halfEndedAt?: number;
  /** When the last one ended, unless one is still running. */
  overAt?: number;
}

/** Which buses have run, and which should have. */
export class Runs {
  readonly today: string;
  readonly yesterday: string;
  readonly buses: ReadonlyMap<string, BusFacts>;
  private readonly rounds = new Map<string, Round>();

  constructor(private readonly facts: Pick<SchoolFacts, 'school' | 'now' | 'buses' | 'trips'>) {
    this.today = facts.school.today;
    this.yesterday = addDays(this.today, -1);
    this.buses = new Map(facts.buses.map((bus) => [bus.id, bus]));
    for (const trip of facts.trips) {
      if (trip.state === 'void') continue;
      const round = this.round(trip.date, trip.direction) ?? { byBus: new Map() };
      round.byBus.set(trip.busId, trip);
      this.rounds.set(trip.date + trip.direction, round);
    }
    for (const round of this.rounds.values()) this.time(round);
  }

  tripOf(busId: string, date: string, direction: Direction): TripFacts | undefined {
    return this.round(date, direction)?.byBus.get(busId);
  }

  runOf(busId: string, date: string, direction: Direction): Run {
    const trip = this.tripOf(busId, date, direction);
    if (trip) return runOfTrip(trip);
    return { busId, busNumber: this.buses.get(busId)?.number ?? '', date, direction, tripId: null };
  }

  hasTrips(date: string, direction: Direction): boolean {
    return this.round(date, direction) !== undefined;
  }

  /** When a direction's trips had all ended. One that was left open holds nothing up. */
  overAt(date: string, direction: Direction): number | undefined {
    return this.round(date, direction)?.overAt;
  }

  /** Whether a passing flag about this day, raised at this moment, still shows. */
  isFresh(date: string, since: number | undefined): since is number {
    if (since === undefined) return false;
    return date >= this.yesterday && this.facts.now - since < PASSING_FLAG_MS;
  }

  /** Open since an earlier day, so that nobody can be taken to be on it still. */
  isAbandoned(trip: TripFacts): boolean {
    return trip.date < this.today && isForgotten(trip, this.facts.now);
  }

  /** Since when a bus has been "not started". `awaited`: one of its riders rode in. */
  overdueSince(
    bus: BusFacts,
    date: string,
    direction: Direction,
    awaited: boolean,
  ): number | undefined {
    const round = this.round(date, direction);
    if (!hasRiders(bus, direction) || round?.byBus.has(bus.id)) return undefined;
    const evening = awaited && direction === 'from_school' ? this.eveningOf(date) : Infinity;
    const since = Math.min(round?.halfEndedAt ?? Infinity, evening);
    return since <= this.facts.now ? since : undefined;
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

  private round(date: string, direction: Direction): Round | undefined {
    return this.rounds.get(date + direction);
  }

  private eveningOf(date: string): number {
    const midnight = Date.parse(date) - this.facts.school.utcOffsetMinutes * MINUTE_MS;
    return midnight + LATEST_START_HOME_MS;
  }

  private time(round: Round): void {
    const { buses, now } = this.facts;
    const trips = [...round.byBus.values()];
    const [first] = trips as [TripFacts];
    const ends = trips.flatMap(({ endedAt }) => (endedAt ? Date.parse(endedAt) : []));
    ends.sort((a, b) => a - b);
    const expected = buses.filter(
      (bus) => hasRiders(bus, first.direction) || round.byBus.has(bus.id),
    );
    round.halfEndedAt = ends[Math.max(1, Math.ceil((expected.length - 1) / 2)) - 1];
    const isOver = trips.every((trip) => trip.endedAt || isForgotten(trip, now));
    if (isOver) round.overAt = ends.at(-1) ?? Date.parse(first.startedAt);
  }
}

export function hasRiders(bus: BusFacts, direction: Direction): boolean {
  return bus.active && bus.listed[direction] > 0;
}
