import { uniq } from 'es-toolkit';
import type { Queries } from '../../../infra/database/database';
import { flags, RIDER_CHILD } from '../../../infra/database/schema';
import { statement } from '../../../infra/database/statement';
import { isOpenAt } from '../../flags/flags.repository';

/** What a purge would take from one bus. */
export interface BusHistory {
  trips: number;
  records: number;
  runningTrips: number;
  /** Those of the children asked about who are on a trip that stays. */
  stillRecorded: string[];
}

/** Which days go: those before one, but for any that has an open flag. */
export interface Cut {
  before: string;
  spared: string[];
}

const isCut = (date: string): string => `${date} < $2 and ${date} <> all($3::date[])`;

const IS_OLD = `${isCut('t.date')} and t.state <> 'in_progress'`;

const HISTORY = statement<BusHistory>(`
  select count(*) filter (where ${IS_OLD}) as trips,
    count(*) filter (where t.date < $2 and t.state = 'in_progress') as "runningTrips",
    coalesce(sum((select count(*) from marks where trip_id = t.id)
      + (select count(*) from actions where trip_id = t.id)) filter (where ${IS_OLD}), 0)::int as records,
    array(
      select distinct student_id::text from trips t cross join lateral (
        select ${RIDER_CHILD} as student_id from trip_riders where trip_id = t.id
        union all select student_id from actions where trip_id = t.id) named
      where t.bus_id = $1 and not (${IS_OLD})
        and student_id in (select unnest($4::uuid[]))) as "stillRecorded"
  from trips t where t.bus_id = $1`);

/** The line of a correction belongs to a trip, or else to a day. */
const IS_OLD_CORRECTION = `${isCut('c.date')}
  and not exists (select from trips where id = c.trip_id and state = 'in_progress')`;

const CORRECTIONS = statement<{ count: number; stillRecorded: string[] }>(`
  select count(*) filter (where ${IS_OLD_CORRECTION}),
    coalesce(array_agg(distinct child_id::text) filter (where not (${IS_OLD_CORRECTION})), '{}')
      as "stillRecorded"
  from corrections c where school_id = $1`);

const FORMER_CHILDREN = statement<{ id: string; name: string }>(`
  select id, name from students where school_id = $1 and not active`);

const OLD_TRIPS = statement<{ id: string }>(`
  select id from trips t where t.bus_id = $1 and ${IS_OLD} order by date limit $4`);

const DELETE_TRIPS = [
  ...['corrections', 'marks', 'actions', 'trip_riders', 'trip_openings'].map(
    (table) => `delete from ${table} where trip_id = any($1::uuid[])`,
  ),
  'delete from trips where id = any($1::uuid[])',
].map((sql) => statement(sql));

const DELETE_TRIPLESS = statement(`
  with corrected as (
    delete from corrections where school_id = $1 and ${isCut('date')} and trip_id is null
  ), helped as (
    delete from help_requests h using buses b, schools s
    where b.id = h.bus_id and s.id = b.school_id and s.id = $1
      and ${isCut('(h.received_at at time zone s.timezone)::date')})
  delete from flags where school_id = $1 and ${isCut('date')} and closed_at is not null`);

const DELETE_CHILDREN = statement(`
  delete from students where id = any($1::uuid[]) and not active`);

export function formerChildren(
  queries: Queries,
  schoolId: string,
): Promise<{ id: string; name: string }[]> {
  return queries.run(FORMER_CHILDREN, [schoolId]);
}

/** The days before one that have an open flag, and the children whom any open flag is about. */
export async function stillFlagged(
  { db }: Queries,
  schoolId: string,
  before: string,
): Promise<{ days: string[]; childIds: string[] }> {
  const open = await db
    .select({ date: flags.date, childId: flags.childId })
    .from(flags)
    .where(isOpenAt(schoolId));
  return {
    days: uniq(open.map(({ date }) => date).filter((date) => date < before)).sort(),
    childIds: open.flatMap(({ childId }) => childId ?? []),
  };
}

export function historyOf(
  queries: Queries,
  busId: string,
  { before, spared }: Cut,
  childIds: string[],
): Promise<BusHistory[]> {
  return queries.run(HISTORY, [busId, before, spared, childIds]);
}

export async function correctionsOf(
  queries: Queries,
  schoolId: string,
  { before, spared }: Cut,
): Promise<{ count: number; stillRecorded: string[] }> {
  const [corrections] = await queries.run(CORRECTIONS, [schoolId, before, spared]);
  return corrections ?? { count: 0, stillRecorded: [] };
}

/** Deletes at most `most` of a locked bus's trips, oldest first, and answers with how many. */
export async function deleteOldTrips(
  tx: Queries,
  busId: string,
  { before, spared }: Cut,
  most: number,
): Promise<number> {
  const ids = (await tx.run(OLD_TRIPS, [busId, before, spared, most])).map(({ id }) => id);
  for (const sql of DELETE_TRIPS) await tx.run(sql, [ids]);
  return ids.length;
}

export async function deleteTripless(
  tx: Queries,
  schoolId: string,
  { before, spared }: Cut,
): Promise<void> {
  await tx.run(DELETE_TRIPLESS, [schoolId, before, spared]);
}

export async function deleteFormerChildren(tx: Queries, childIds: string[]): Promise<void> {
  await tx.run(DELETE_CHILDREN, [childIds]);
}
