import {
  byBusNumber,
  dueOn,
  listedOn,
  toInstant,
  type BusDay,
  type DayFacts,
  type DaySpan,
  type Due,
  type TripFacts,
} from '@school-transport/rules';
import { chunk, groupBy, isEqual, memoize } from 'es-toolkit';
import type { StoredSchool } from '../../common/clocked-school';
import { daySpan } from '../../common/school-clock';
import type { Database, Queries } from '../../infra/database/database';
import { readHabits } from '../habits/habits.repository';
import { schedulesOfBuses } from '../schedules/schedules.repository';
import {
  busStamps,
  busVersions,
  heldRuns,
  helpRequestsOn,
  type BusStamps,
  type BusVersion,
} from './days.repository';
import { linesOfBuses } from './lines.repository';
import { readTrips } from './trip-facts.repository';

/** Small enough that taking in one reply does not hold up the marks. */
const BUSES_PER_READ = 50;
/**
 * More changed buses than this would hold the embedded database's one connection for too long.
 * Fewer are not worth catching up on, since in the rush many would then be read twice.
 */
const BUSES_PER_SNAPSHOT = 500;

interface KeptBus {
  version: number;
  stamps: BusStamps;
  /** Everyone whom a ride or a plan puts on it at some time that day. */
  childIds: string[];
  day: BusDay;
}

export interface DayRead {
  facts: DayFacts;
  versions: BusVersion[];
  /** The children on the trips that were read this time. */
  reread: string[];
}

/**
 * Reads one school's day again and again. It keeps what it has read, and asks only for the buses
 * whose versions have moved. After a failure, use a new one.
 */
export class DayReader {
  private readonly span: DaySpan;
  private readonly buses = new Map<string, KeptBus>();
  private due: DayFacts['due'] = new Map();
  private habits?: DayFacts['habits'];
  private readonly reread: TripFacts[] = [];

  constructor(
    readonly school: StoredSchool,
    date: string,
  ) {
    this.span = daySpan(school.timezone, date);
  }

  /**
   * Call it before `read`. If many buses have changed, it takes them in through short transactions.
   * `read` then reads again any that has moved since, so its result is still that of one snapshot.
   */
  async catchUp(database: Database): Promise<void> {
    const moved = this.moved(await busVersions(database, this.school.id));
    if (moved.length <= BUSES_PER_SNAPSHOT) return;
    for (const some of chunk(moved, BUSES_PER_READ)) {
      await database.snapshot(async (tx) => {
        await tx.keepToIndexes();
        await this.readBuses(tx, some);
      });
    }
  }

  /** `tx` must be a snapshot. With `thorough`, it also reads the buses' habits again. */
  async read(tx: Queries, now: number, thorough: boolean): Promise<DayRead> {
    const { school, span } = this;
    const { date, startsAt } = span;
    const versions = (await busVersions(tx, school.id)).sort(byBusNumber);
    for (const some of chunk(this.moved(versions), BUSES_PER_READ)) await this.readBuses(tx, some);
    if (thorough || !this.habits) await this.readHabits(tx);
    const facts = {
      date,
      startsAt,
      now,
      buses: versions.map(({ id }) => (this.buses.get(id) as KeptBus).day),
      habits: this.habits ?? new Map(),
      due: this.due,
      helpRequests: await helpRequestsOn(tx, school.id, span),
      held: (await heldRuns(tx, school.id)).filter((run) => run.date === date),
    };
    const riders = this.reread.splice(0).flatMap((trip) => trip.riders);
    return { facts, versions, reread: riders.map(({ id, matchedTo }) => matchedTo ?? id) };
  }

  private moved(versions: BusVersion[]): BusVersion[] {
    return versions.filter(({ id, number, version }) => {
      const kept = this.buses.get(id);
      return kept?.version !== version || kept.day.number !== number;
    });
  }

  private async readBuses(tx: Queries, buses: BusVersion[]): Promise<void> {
    const { school, span } = this;
    const ids = buses.map(({ id }) => id);
    const stamps = new Map((await busStamps(tx, ids, span)).map((bus) => [bus.id, bus]));
    const childIds = await this.readLists(
      tx,
      ids.filter((id) => this.buses.get(id)?.stamps.list !== stamps.get(id)?.list),
    );
    const changed = [...stamps.values()].flatMap(({ id, trips }) =>
      trips.filter((trip) => !this.isKept(id, trip)),
    );
    const read = await readTrips(
      tx,
      school.id,
      changed.map(({ id }) => ({ id })),
    );
    const lines = groupBy(
      await linesOfBuses(tx, school.id, [span.date], ids),
      ({ busId }) => busId,
    );
    for (const { id, number, version } of buses) {
      const [was, now] = [this.buses.get(id), stamps.get(id) as BusStamps];
      const known = [...read, ...(was?.day.trips ?? [])];
      const trips = now.trips.flatMap((trip) => known.find((each) => each.id === trip.id) ?? []);
      const listed = childIds.get(id) ?? was?.childIds ?? [];
      const counts = listedOn(
        id,
        listed.flatMap((childId) => this.due.get(childId) ?? []),
      );
      const day = { id, number, listed: counts, trips, lines: lines[id] ?? [] };
      this.buses.set(id, { version, stamps: now, childIds: listed, day });
    }
    this.reread.push(...read);
  }

  /** Whether our copy of a closed trip is still right. Erasing a guest's name changes no stamp. */
  private isKept(busId: string, trip: BusStamps['trips'][number]): boolean {
    const { stamps, day } = this.buses.get(busId) ?? {};
    const hasGuest = day?.trips.find(({ id }) => id === trip.id)?.riders.some(({ guest }) => guest);
    return !trip.running && !hasGuest && Boolean(stamps?.trips.some((was) => isEqual(was, trip)));
  }

  /** Brings `due` up to date for these buses' children, and gives their ids by bus. */
  private async readLists(tx: Queries, busIds: string[]): Promise<Map<string, string[]>> {
    const childIds = new Map(busIds.map((id): [string, string[]] => [id, []]));
    if (busIds.length === 0) return childIds;
    const { span } = this;
    const schedules = await schedulesOfBuses(tx, busIds, {
      at: toInstant(span.startsAt),
      date: span.date,
    });
    const due = new Map(this.due);
    for (const id of busIds.flatMap((busId) => this.buses.get(busId)?.childIds ?? []))
      due.delete(id);
    // Most of a bus's children are due alike, so they share one object.
    const shared = memoize((each: Due) => each, { getCacheKey: (each) => JSON.stringify(each) });
    for (const schedule of schedules) {
      const { studentId, rides, plans } = schedule;
      due.set(studentId, shared(dueOn(schedule, span)));
      const theirs = new Set(
        [...rides, ...plans.flatMap(({ stop }) => stop ?? [])].map(({ busId }) => busId),
      );
      for (const busId of theirs) childIds.get(busId)?.push(studentId);
    }
    this.due = due;
    return childIds;
  }

  /** An unchanged habit keeps its object, so that its bus is not parsed again. */
  private async readHabits(tx: Queries): Promise<void> {
    const read = await readHabits(tx, this.school, this.span.date);
    for (const [busId, kept] of this.habits ?? [])
      if (isEqual(kept, read.get(busId))) read.set(busId, kept);
    this.habits = read;
  }
}
