import type { Queries } from '../../../infra/database/database';
import { RIDER_CHILD } from '../../../infra/database/schema';
import { statement } from '../../../infra/database/statement';

/** What a purge would take from one bus. */
export interface BusHistory {
  trips: number;
  records: number;
  runningTrips: number;
  /** Those of the children asked about who are on a trip that stays. */
  stillRecorded: string[];
}

const IS_OLD = `t.date < $2 and t.state <> 'in_progress'`;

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
        and student_id in (select unnest($3::uuid[]))) as "stillRecorded"
  from trips t where t.bus_id = $1`);

/** The line of a correction belongs to a trip, or else to a day. */
const IS_OLD_CORRECTION = `c.date < $2
  and not exists (select from trips where id = c.trip_id and state = 'in_progress')`;

const CORRECTIONS = statement<{ count: number; stillRecorded: string[] }>(`
  select count(*) filter (where ${IS_OLD_CORRECTION}),
    coalesce(array_agg(distinct child_id::text) filter (where not (${IS_OLD_CORRECTION})), '{}')
      as "stillRecorded"
  from corrections c where school_id = $1`);

const FORMER_CHILDREN = statement<{ id: string; name: string }>(`
  select id, name from students where school_id = $1 and not active`);

const OLD_TRIPS = statement<{ id: string }>(`
  select id from trips t where t.bus_id = $1 and ${IS_OLD} order by date limit $3`);

const DELETE_TRIPS = [
  ...['corrections', 'marks', 'actions', 'trip_riders', 'trip_openings'].map(
    (table) => `delete from ${table} where trip_id = any($1::uuid[])`,
  ),
  'delete from trips where id = any($1::uuid[])',
].map((sql) => statement(sql));

const DELETE_TRIPLESS = statement(`
  delete from corrections where school_id = $1 and date < $2 and trip_id is null`);

const DELETE_CHILDREN = statement(`
  delete from students where id = any($1::uuid[]) and not active`);

export function formerChildren(
  queries: Queries,
  schoolId: string,
): Promise<{ id: string; name: string }[]> {
  return queries.run(FORMER_CHILDREN, [schoolId]);
}

export function historyOf(
  queries: Queries,
  busId: string,
  before: string,
  childIds: string[],
): Promise<BusHistory[]> {
  return queries.run(HISTORY, [busId, before, childIds]);
}

export async function correctionsOf(
  queries: Queries,
  schoolId: string,
  before: string,
): Promise<{ count: number; stillRecorded: string[] }> {
  const [corrections] = await queries.run(CORRECTIONS, [schoolId, before]);
  return corrections ?? { count: 0, stillRecorded: [] };
}

/** Deletes at most `most` of a locked bus's trips, oldest first, and answers with how many. */
export async function deleteOldTrips(
  tx: Queries,
  busId: string,
  before: string,
  most: number,
): Promise<number> {
  const ids = (await tx.run(OLD_TRIPS, [busId, before, most])).map(({ id }) => id);
  for (const sql of DELETE_TRIPS) await tx.run(sql, [ids]);
  return ids.length;
}

export async function deleteTriplessCorrections(
  tx: Queries,
  schoolId: string,
  before: string,
): Promise<void> {
  await tx.run(DELETE_TRIPLESS, [schoolId, before]);
}

export async function deleteFormerChildren(tx: Queries, childIds: string[]): Promise<void> {
  await tx.run(DELETE_CHILDREN, [childIds]);
}
