import { searchKey } from '@school-transport/rules';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../../../infra/database/database';
import { statement, type Statement } from '../../../infra/database/statement';
import { lockBuses } from '../../boards/bus-version';
import { publishRosterChange } from '../../trips/riders';
import { batches } from '../batches';
import { busKey } from '../rules';
import type { Difference, ListedChild, RosterPlan, Stored, StoredRoster } from '../rules';

const ROWS_PER_STATEMENT = 1000;

const GIVEN_BUSES = `json_to_recordset($2)
  as given (id uuid, active boolean, number text, "routeName" text, capacity int)`;

const GIVEN_CHILDREN = `json_to_recordset($2) as given (id uuid, active boolean, "studentId" text,
  "busId" uuid, name text, "searchKey" text, "classSection" text, "stopName" text, "stopOrder" int)`;

const INSERT_BUSES = statement(`
  insert into buses (school_id, id, active, number, route_name, capacity)
  select $1, * from ${GIVEN_BUSES}`);

const INSERT_CHILDREN = statement(`
  insert into students
    (school_id, id, active, external_id, bus_id, name, search_key, class_section, stop_name, stop_order,
      pm_bus_id, pm_stop_name, pm_stop_order)
  select $1, *, "busId", "stopName", "stopOrder" from ${GIVEN_CHILDREN}`);

const UPDATE_BUSES = statement(`
  update buses b set (active, number, route_name, capacity) =
    (given.active, given.number, "routeName", given.capacity)
  from ${GIVEN_BUSES} where b.id = given.id and b.school_id = $1`);

const UPDATE_CHILDREN = statement(`
  update students s
  set (active, external_id, bus_id, name, search_key, class_section, stop_name, stop_order,
      pm_bus_id, pm_stop_name, pm_stop_order) =
    (given.active, "studentId", "busId", given.name, "searchKey", "classSection", "stopName", "stopOrder",
      "busId", "stopName", "stopOrder")
  from ${GIVEN_CHILDREN} where s.id = given.id and s.school_id = $1`);

/** The records as they are to be stored: those never seen before, and those that exist. */
function recordsOf<Listed>({ added, changed, removed }: Difference<Listed>): {
  fresh: Stored<Listed>[];
  known: Stored<Listed>[];
} {
  const fresh: Stored<Listed>[] = [];
  const known = removed.map((was) => ({ ...was, active: false }));
  for (const { now, was } of [...added, ...changed]) {
    (was ? known : fresh).push({ ...now, id: was?.id ?? randomUUID(), active: true });
  }
  return { fresh, known };
}

/** Stores a plan, and answers with the ids of the buses whose boards it changed. */
export async function writePlan(
  tx: Queries,
  schoolId: string,
  stored: StoredRoster,
  plan: RosterPlan,
): Promise<string[]> {
  const [buses, children] = [recordsOf(plan.buses), recordsOf(plan.children)];
  const ids = new Map([...stored.buses, ...buses.fresh].map((bus) => [busKey(bus.number), bus.id]));
  const busIdOf = (number: string): string => ids.get(busKey(number)) ?? '';
  const placed = (child: ListedChild): object => ({
    ...child,
    busId: busIdOf(child.bus),
    searchKey: searchKey(child.name),
  });
  const write = async <Item>(
    sql: Statement<never>,
    items: Item[],
    row?: (item: Item) => object,
  ) => {
    for (const batch of batches(items, ROWS_PER_STATEMENT)) {
      await tx.run(sql, [schoolId, JSON.stringify(row ? batch.map(row) : batch)]);
    }
  };
  const numbers = new Set([
    ...[...buses.fresh, ...buses.known].map(({ number }) => number),
    ...[...children.fresh, ...children.known].map(({ bus }) => bus),
    ...plan.children.changed.map(({ was }) => was.bus),
  ]);
  const busIds = [...new Set([...numbers].map(busIdOf))];

  await write(INSERT_BUSES, buses.fresh);
  await write(INSERT_CHILDREN, children.fresh, placed);
  // A Start holds its bus and then needs its children, so taking them the other way could deadlock.
  await lockBuses(tx, busIds);
  await write(UPDATE_BUSES, buses.known);
  await write(UPDATE_CHILDREN, children.known, placed);
  await publishRosterChange(tx, busIds);
  return busIds;
}
