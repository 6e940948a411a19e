import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';
import { lockBuses, raiseVersions } from '../boards/bus-version';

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
  await lockBuses(tx, busIds);
  await raiseVersions(tx, busIds);
  await addRiders(tx, busIds);
}
