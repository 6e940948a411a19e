import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';
import { lockBuses, raiseVersions } from '../boards/versions.repository';
import { RIDES } from '../boards/json-shapes';

const INSERT_RIDERS = `
  insert into trip_riders (trip_id, date, student_id, name, class_section, stop_name, stop_order)`;

const ADD_LISTED = statement(`${INSERT_RIDERS}
  select t.id, t.date, r.student_id, r.name, r.class_section, r.stop_name, r.stop_order
  from trips t
  cross join lateral (
    select * from ${RIDES} rides where bus_id = t.bus_id and direction = t.direction offset 0) r
  where t.bus_id = any($1::uuid[]) and t.state = 'in_progress'
  on conflict do nothing`);

const ADD_FORMERLY_LISTED = statement(`${INSERT_RIDERS}
  select t.id, t.date, s.id, s.name, s.class_section, f.stop_name, f.stop_order
  from trips t
  join former_rides f using (bus_id, direction)
  join students s on s.id = f.student_id
  where t.id = $1 and f.until >= $4 and (f.until > $2 or f.version >= $3)
  on conflict do nothing`);

const REMOVE_NEWCOMERS = statement(`
  delete from trip_riders r using trips t, students s
  where t.id = $1 and r.trip_id = $1 and s.id = r.student_id and not r.guest
    and case t.direction
      when 'to_school' then s.bus_id = t.bus_id and s.bus_since > t.ended_at
      else s.pm_bus_id = t.bus_id and s.pm_bus_since > t.ended_at end
    and not exists (
      select from former_rides f
      where (f.bus_id, f.direction, f.student_id) = (t.bus_id, t.direction, s.id)
        and f.until >= t.started_at)
    and not exists (select from marks where trip_id = $1 and student_id = s.id)
    and not exists (select from corrections where trip_id = $1 and rider_id = s.id)`);

const KEEP_FORMER_RIDES = statement(`
  insert into former_rides (bus_id, direction, student_id, stop_name, stop_order, version, until)
  select bus_id, direction, student_id, stop_name, stop_order,
    (select version from buses where id = bus_id), $2
  from ${RIDES} rides where student_id = any($1::uuid[])
  on conflict (bus_id, direction, student_id) do update
  set (stop_name, stop_order, version, until) =
    (excluded.stop_name, excluded.stop_order, excluded.version, excluded.until)`);

/** Puts each bus's listed children on its open trips. Those already on one stay as they were. */
export async function addRiders(tx: Queries, busIds: string[]): Promise<void> {
  await tx.run(ADD_LISTED, [busIds]);
}

/** How old the list was from which a driver started a trip. */
export interface ListAge {
  tappedAt: string;
  listVersion?: number;
  /** A phone's list is never older than its scan, so nobody who left before that is shown to it. */
  scannedAt: string;
}

/** Adds the children who were on the list at Start, or on the phone's older copy of it. */
export async function addFormerRiders(tx: Queries, tripId: string, age: ListAge): Promise<void> {
  await tx.run(ADD_FORMERLY_LISTED, [tripId, age.tappedAt, age.listVersion, age.scannedAt]);
}

/**
 * A trip stays open here until its End arrives, and gains the children who are listed meanwhile.
 * This takes off those listed only after it had ended, unless something is recorded of them.
 */
export async function removeNewcomers(tx: Queries, tripId: string): Promise<void> {
  await tx.run(REMOVE_NEWCOMERS, [tripId]);
}

/** Call it with their buses locked, before the children are changed or removed. */
export async function keepFormerRides(
  tx: Queries,
  studentIds: string[],
  now: string,
): Promise<void> {
  await tx.run(KEEP_FORMER_RIDES, [studentIds, now]);
}

/**
 * The last step of a transaction that changed these buses or their children. Marks on them wait
 * from here to the commit. The lock comes first, so that a trip being started is not missed.
 */
export async function publishRosterChange(tx: Queries, busIds: string[]): Promise<void> {
  await lockBuses(tx, busIds);
  await raiseVersions(tx, busIds);
  await addRiders(tx, busIds);
}
