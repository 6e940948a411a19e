import {
  addDays,
  type BusFacts,
  type SchoolFacts,
  type TripFacts,
  type Watch,
} from '@school-transport/rules';
import { clocked, schoolJson, type StoredSchool } from '../../common/clocked-school';
import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';
import { readRounds } from './rounds.repository';

/** Of one bus. Any earlier ones come into view as these are resolved. */
const MOST_MISSING_CHECKS = 60;

/** What is stored of a trip besides its facts. */
export interface TripNotes {
  watch: Watch | null;
  timezone: string;
  /** PostgreSQL's own, which is new after every update of the trip's row. */
  rowVersion: string;
}

/** A school's buses and its last two days, to which the trips that a question needs are added. */
export interface Groundwork extends Omit<SchoolFacts, 'children' | 'corrections'> {
  notes: Map<string, TripNotes>;
  versions: Map<string, number>;
}

export interface SchoolBus {
  schoolId: string;
  busId: string;
}

const SCHOOL = statement<{ school: StoredSchool }>(`
  select ${schoolJson('s')} as school from schools s where id = $1`);

const SCHOOL_OF_BUS = statement<SchoolBus>(`
  select school_id as "schoolId", id as "busId" from buses where id = $1`);

const listed = (column: string): string => `
  (select count(*) from (select from students where ${column} = b.id and active
    limit case when $2::uuid[] is null or b.id = any($2) then null else 1 end) s)`;

const BUSES = statement<BusFacts & { version: number }>(`
  select b.id, b.number, b.route_name as "routeName", b.capacity, b.active, b.version,
    b.last_heard_at as "lastHeardAt",
    exists (select from driver_codes where bus_id = b.id and revoked_at is null offset 0)
      as "hasDriverCode",
    json_build_object('to_school', ${listed('bus_id')}, 'from_school', ${listed('pm_bus_id')})
      as listed
  from buses b where b.school_id = $1`);

type TripRow = Omit<TripFacts, 'firstDropAt' | 'riders' | 'records' | 'refusals'> & TripNotes;

const tripsFrom = (from: string): string => `
  select t.id, t.bus_id as "busId", t.date, t.direction, t.state, t.started_at as "startedAt",
    t.ended_at as "endedAt", t.session_id as "sessionId", t.bus_checked_at as "busCheckedAt",
    t.resumed_at as "resumedAt", t.bus_number as "busNumber", t.driver_name as "driverName",
    t.bus_checked_by as "busCheckedBy", t.predates_flags as "predatesFlags", t.watch, t.timezone,
    t.xmin::text as "rowVersion"
  from ${from}`;

// Each arm has an index of its own, so a settled trip of an earlier day is never read.
const WATCHED = statement<TripRow>(
  tripsFrom(`unnest($1::uuid[]) as b (id) cross join lateral (
    select *, xmin from trips where bus_id = b.id and date >= $2
    union all
    select *, xmin from trips where bus_id = b.id and watch = 'all' and date < $2
    union all
    (select *, xmin from trips where bus_id = b.id and watch = 'bus_check' and date < $2
      order by date desc limit ${MOST_MISSING_CHECKS})) t`),
);

const OTHERS = statement<TripRow>(
  tripsFrom(`(
    select t.* from unnest($1::uuid[]) as wanted (id)
    cross join lateral (select *, xmin from trips where id = wanted.id offset 0) t
    union all
    select t.* from unnest($2::uuid[]) as b (id)
    cross join lateral (select *, xmin from trips where bus_id = b.id and date >= $3 offset 0) t) t`),
);

const WATCHED_DATES = statement<{ date: string }>(`
  select distinct date from buses b cross join lateral (
    select date from trips where bus_id = b.id and watch = 'all' and date < $2 offset 0) t
  where b.school_id = $1`);

function addTrips(groundwork: Groundwork, rows: TripRow[]): void {
  for (const { watch, timezone, rowVersion, ...trip } of rows) {
    if (!groundwork.versions.has(trip.busId) || groundwork.notes.has(trip.id)) continue;
    groundwork.notes.set(trip.id, { watch, timezone, rowVersion });
    groundwork.trips.push(
      Object.assign(trip, { firstDropAt: null, riders: [], records: [], refusals: [] }),
    );
  }
}

/** It has no rounds or trips yet. If `counted` is given, any other bus's `listed` is only 0 or 1. */
export async function readBuses(
  tx: Queries,
  schoolId: string,
  now: number,
  counted?: string[],
): Promise<Groundwork> {
  await tx.keepToIndexes();
  const [found] = await tx.run(SCHOOL, [schoolId]);
  const school = clocked((found as { school: StoredSchool }).school, now);
  const buses = await tx.run(BUSES, [schoolId, counted]);
  const versions = new Map(buses.map(({ id, version }) => [id, version]));
  return { school, now, buses, versions, rounds: [], delistings: [], trips: [], notes: new Map() };
}

/** The buses, with their rounds. */
export async function readGroundwork(
  tx: Queries,
  schoolId: string,
  now: number,
  counted?: string[],
): Promise<Groundwork> {
  const groundwork = await readBuses(tx, schoolId, now, counted);
  return { ...groundwork, ...(await readRounds(tx, groundwork)) };
}

/**
 * Adds these buses' trips of today, and their earlier ones that may have a flag. It gives those
 * whose children may be flagged.
 */
export async function addWatchedTrips(
  tx: Queries,
  groundwork: Groundwork,
  busIds = [...groundwork.versions.keys()],
): Promise<TripFacts[]> {
  const { trips, notes, school } = groundwork;
  addTrips(groundwork, await tx.run(WATCHED, [busIds, school.today]));
  return trips.filter(({ id, date }) => date >= school.today || notes.get(id)?.watch === 'all');
}

/** Adds these trips, if they are the school's, and those of these buses since yesterday. */
export async function addOtherTrips(
  tx: Queries,
  groundwork: Groundwork,
  tripIds: string[],
  busIds: string[] = [],
): Promise<void> {
  const missing = [...new Set(tripIds)].filter((id) => !groundwork.notes.has(id));
  const since = addDays(groundwork.school.today, -1);
  addTrips(groundwork, await tx.run(OTHERS, [missing, [...new Set(busIds)], since]));
}

/** The days on which a child of the school may be flagged. */
export async function watchedDates(tx: Queries, { school }: Groundwork): Promise<string[]> {
  const yesterday = addDays(school.today, -1);
  const earlier = await tx.run(WATCHED_DATES, [school.id, yesterday]);
  return [...earlier.map(({ date }) => date), yesterday, school.today];
}

/** For a bus that is known to exist. */
export async function schoolOfBus(tx: Queries, busId: string): Promise<SchoolBus> {
  return (await tx.run(SCHOOL_OF_BUS, [busId]))[0] as SchoolBus;
}
