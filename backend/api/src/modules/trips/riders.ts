import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';

// Locked in one order, so that two transactions cannot each wait for the other.
const RAISE_VERSIONS = statement(`
  update buses set version = version + 1
  where id in (select id from buses where id = any($1::uuid[]) order by id for no key update)`);

const ADD_RIDERS = statement(`
  insert into trip_riders (trip_id, student_id, name, class_section, stop_name, stop_order)
  select t.id, s.id, s.name, s.class_section, s.stop_name, s.stop_order
  from trips t
  join students s on s.bus_id = t.bus_id and s.active
  where t.bus_id = any($1::uuid[]) and t.state = 'in_progress'
  on conflict do nothing`);

/** Puts each bus's listed children on its open trip. Those already on it stay as they were. */
export async function addRiders(tx: Queries, busIds: string[]): Promise<void> {
  await tx.run(ADD_RIDERS, [busIds]);
}

/**
 * The last step of a transaction that changed these buses or their children. Marks on them wait
 * from here to the commit. The lock comes first, so that a trip being started is not missed.
 */
export async function publishRosterChange(tx: Queries, busIds: string[]): Promise<void> {
  await tx.run(RAISE_VERSIONS, [busIds]);
  await addRiders(tx, busIds);
}
