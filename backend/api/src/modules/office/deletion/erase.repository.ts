import type { Queries } from '../../../infra/database/database';
import { RIDER_CHILD } from '../../../infra/database/schema';
import { statement } from '../../../infra/database/statement';

export interface StoredChild {
  id: string;
  name: string;
  active: boolean;
  /** The buses that list the child, or did for a phone with an older list. */
  busIds: string[];
}

/** A place where a trip has the child, or a guest who might be them. */
export interface Trace {
  tripId: string;
  riderId: string | null;
  name: string | null;
  /** False for a guest who was not matched to the child. */
  isChild: boolean;
}

const CHILD = statement<StoredChild>(`
  select id, name, active, array(
    select bus_id::text from rides where student_id = s.id
    union select bus_id::text from plans where student_id = s.id and bus_id is not null) as "busIds"
  from students s where school_id = $1 and external_id = $2`);

const TRACES = statement<Trace>(`
  select t.id as "tripId", found.* from trips t cross join lateral (
    select student_id as "riderId", name, coalesce(${RIDER_CHILD} = $2, false) as "isChild"
    from trip_riders r where r.trip_id = t.id and (student_id = $2 or guest)
    union
    select student_id, guest_name, guest_name is null
    from actions a where a.trip_id = t.id and (student_id = $2 or guest_name is not null)) found
  where t.bus_id = $1`);

const RUNNING = statement<{ busNumber: string }>(`
  select bus_number as "busNumber" from trips t
  where state = 'in_progress' and bus_id = any($1::uuid[]) and (id = any($2::uuid[])
    or exists (select from trip_riders where trip_id = t.id and student_id = $3))
  limit 1`);

const RIDERS = 'unnest($1::uuid[], $2::uuid[]) as rider (trip_id, student_id)';
const OF_RIDER = (table: string): string =>
  `${table}.trip_id = rider.trip_id and ${table}.student_id = rider.student_id`;

const COUNT_RECORDS = statement<{ count: number }>(`
  select (select count(*) from marks, ${RIDERS} where ${OF_RIDER('marks')})
    + (select count(*) from actions, ${RIDERS} where ${OF_RIDER('actions')}) as count`);

const COUNT_CORRECTIONS = statement<{ count: number }>(`
  select count(*) from corrections where school_id = $1 and $2 in (child_id, rider_id)`);

const deleteFrom = (table: string): string =>
  `delete from ${table} using ${RIDERS} where ${OF_RIDER(table)}`;

// Each tap leaves only its id, so that a phone which sends it again is answered as for any repeat.
const eraseTaps = (table: string): string => `
  with taps as (${deleteFrom(table)} returning rider.trip_id, id)
  insert into actions (trip_id, id, action, outcome, tapped_at, received_at)
  select t.id, taps.id, 'erased', 'applied', t.started_at, t.started_at
  from taps join trips t on t.id = taps.trip_id
  on conflict do nothing`;

const DELETE_FROM_TRIPS = [
  `delete from corrections c using ${RIDERS}
   where c.trip_id = rider.trip_id and c.rider_id = rider.student_id`,
  ...['actions', 'marks'].map(eraseTaps),
  deleteFrom('trip_riders'),
  `update trips set flags_stale = true from ${RIDERS} where id = rider.trip_id`,
].map((sql) => statement(sql));

const WITHDRAW = statement(`
  with unlisted as (delete from rides where student_id = $1),
    unplanned as (delete from plans where student_id = $1)
  update students set active = false where id = $1`);

const DELETE_CHILD = statement<{ id: string }>(`
  with corrected as (delete from corrections where school_id = $1 and $2 in (child_id, rider_id))
  delete from students where id = $2 and not active returning id`);

function ridersOf(traces: readonly Trace[]): unknown[] {
  return [traces.map(({ tripId }) => tripId), traces.map(({ riderId }) => riderId)];
}

export async function findChild(
  queries: Queries,
  schoolId: string,
  studentId: string,
): Promise<StoredChild | undefined> {
  return (await queries.run(CHILD, [schoolId, studentId]))[0];
}

export function tracesOn(queries: Queries, busId: string, childId: string): Promise<Trace[]> {
  return queries.run(TRACES, [busId, childId]);
}

/** The number of a bus that is on a trip which lists the child, or has one of these traces. */
export async function runningBus(
  queries: Queries,
  busIds: string[],
  childId: string,
  traces: readonly Trace[] = [],
): Promise<string | undefined> {
  const tripIds = traces.map(({ tripId }) => tripId);
  return (await queries.run(RUNNING, [busIds, tripIds, childId]))[0]?.busNumber;
}

export async function countRecords(queries: Queries, traces: readonly Trace[]): Promise<number> {
  return (await queries.run(COUNT_RECORDS, ridersOf(traces)))[0]?.count ?? 0;
}

export async function countCorrections(
  queries: Queries,
  schoolId: string,
  childId: string,
): Promise<number> {
  return (await queries.run(COUNT_CORRECTIONS, [schoolId, childId]))[0]?.count ?? 0;
}

export async function deleteFromTrips(tx: Queries, traces: readonly Trace[]): Promise<void> {
  for (const sql of DELETE_FROM_TRIPS) await tx.run(sql, ridersOf(traces));
}

/** From here on, no trip gains the child. */
export async function withdrawChild(tx: Queries, childId: string): Promise<void> {
  await tx.run(WITHDRAW, [childId]);
}

/** False if the child is on the roster again. */
export async function deleteChild(
  tx: Queries,
  schoolId: string,
  childId: string,
): Promise<boolean> {
  return (await tx.run(DELETE_CHILD, [schoolId, childId])).length > 0;
}
