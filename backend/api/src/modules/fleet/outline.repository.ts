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

/** Of one bus. Any earlier ones come into view as these are resolved. */
const MOST_MISSING_CHECKS = 60;

export type TripHead = Omit<TripFacts, 'riders' | 'records' | 'refusals'>;

/** What is stored of a trip besides its facts. */
export interface TripNotes {
  watch: Watch | null;
  timezone: string;
}

/** A school's buses and trips, with no children. */
export interface Outline extends Pick<SchoolFacts, 'school' | 'now' | 'buses' | 'trips'> {
  notes: Map<string, TripNotes>;
  versions: Map<string, number>;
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

const HEAD = `
  t.id, t.bus_id as "busId", t.date, t.direction, t.state, t.started_at as "startedAt",
  t.ended_at as "endedAt", t.session_id as "sessionId", t.bus_checked_at as "busCheckedAt",
  t.resumed_at as "resumedAt", t.bus_number as "busNumber", t.driver_name as "driverName",
  t.bus_checked_by as "busCheckedBy", t.predates_flags as "predatesFlags", t.watch, t.timezone,
  case when t.state = 'in_progress' and t.direction = 'from_school' then (
    select min(marked_at) from marks where trip_id = t.id and kind = 'dropped' and not undone
  ) end as "firstDropAt"`;

// Each arm has an index of its own, so a settled trip of an earlier day is never read.
const TRIPS = statement<TripHead & TripNotes>(`
  select ${HEAD} from unnest($1::uuid[]) as b (id)
  cross join lateral (
    select * from trips where bus_id = b.id and date >= $2
    union all
    select * from trips where bus_id = b.id and watch = 'all' and date < $2
    union all
    (select * from trips where bus_id = b.id and watch = 'bus_check' and date < $2
      order by date desc limit ${MOST_MISSING_CHECKS})
  ) t`);

const TRIPS_WITH_IDS = statement<TripHead & TripNotes>(`
  select ${HEAD} from unnest($1::uuid[]) as wanted (id)
  cross join lateral (select * from trips where id = wanted.id offset 0) t`);

function addTrips(outline: Outline, rows: (TripHead & TripNotes)[]): void {
  for (const { watch, timezone, ...head } of rows) {
    if (!outline.versions.has(head.busId)) continue;
    outline.trips.push(Object.assign(head, { riders: [], records: [], refusals: [] }));
    outline.notes.set(head.id, { watch, timezone });
  }
}

/**
 * Today's and yesterday's trips, and the earlier ones that may have a flag. If `counted` is given,
 * any other bus's `listed` tells only whether it has riders.
 */
export async function readOutline(
  tx: Queries,
  schoolId: string,
  now: number,
  counted?: string[],
): Promise<Outline> {
  const [found] = await tx.run(SCHOOL, [schoolId]);
  const school = clocked((found as { school: StoredSchool }).school, now);
  const rows = await tx.run(BUSES, [schoolId, counted]);
  const versions = new Map(rows.map(({ id, version }) => [id, version]));
  const buses = rows.map(({ version, ...bus }) => bus);
  const outline: Outline = { school, now, buses, versions, trips: [], notes: new Map() };
  addTrips(outline, await tx.run(TRIPS, [[...versions.keys()], addDays(school.today, -1)]));
  return outline;
}

/** Adds those of these trips that are the school's and that the outline lacks. */
export async function extendOutline(
  tx: Queries,
  outline: Outline,
  tripIds: Iterable<string>,
): Promise<void> {
  const missing = [...new Set(tripIds)].filter((id) => !outline.notes.has(id));
  if (missing.length > 0) addTrips(outline, await tx.run(TRIPS_WITH_IDS, [missing]));
}

/** The trips whose children may be flagged. */
export function watchedTrips({ trips, notes, school }: Outline): TripFacts[] {
  return trips.filter(({ id, date }) => date >= school.today || notes.get(id)?.watch === 'all');
}

export interface SchoolBus {
  schoolId: string;
  busId: string;
}

/** For a bus that is known to exist. */
export async function schoolOfBus(tx: Queries, busId: string): Promise<SchoolBus> {
  return (await tx.run(SCHOOL_OF_BUS, [busId]))[0] as SchoolBus;
}
