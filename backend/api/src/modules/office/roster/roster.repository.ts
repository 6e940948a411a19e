import { searchKey } from '@school-transport/rules';
import type { Queries } from '../../../infra/database/database';
import { statement, type Statement } from '../../../infra/database/statement';
import { batches } from '../batches';
import type { ListedBus, ListedChild, Stored, StoredRoster } from '../rules';

const ROWS_PER_STATEMENT = 1000;
const CHILDREN_PER_PAGE = 5000;
/** These repeat from child to child, so one copy of each value is kept. */
const SHARED = ['classSection', 'driverNote', 'bus', 'stopName', 'pmBus', 'pmStopName'] as const;

const BUSES = statement<Stored<ListedBus>>(`
  select id, active, number, route_name as "routeName", capacity from buses where school_id = $1`);

const CHILDREN = statement<Stored<ListedChild>>(`
  select s.id, s.active, s.external_id as "studentId", s.name, s.class_section as "classSection",
    coalesce(s.driver_note, '') as "driverNote",
    coalesce(am.number, '') as bus, s.stop_name as "stopName", s.stop_order as "stopOrder",
    coalesce(pm.number, '') as "pmBus", s.pm_stop_name as "pmStopName", s.pm_stop_order as "pmStopOrder"
  from students s
  left join buses am on am.id = s.bus_id
  left join buses pm on pm.id = s.pm_bus_id
  where s.school_id = $1 and s.external_id > $2
  order by s.external_id limit ${CHILDREN_PER_PAGE}`);

const GIVEN_BUSES = `json_to_recordset($2)
  as given (id uuid, active boolean, number text, "routeName" text, capacity int)`;

const GIVEN_CHILDREN = `json_to_recordset($2) as given (id uuid, active boolean, "studentId" text,
  name text, "searchKey" text, "classSection" text, "driverNote" text,
  "busId" uuid, "stopName" text, "stopOrder" int,
  "pmBusId" uuid, "pmStopName" text, "pmStopOrder" int)`;

const CHILD_COLUMNS = `active, external_id, name, search_key, class_section, driver_note,
  bus_id, stop_name, stop_order, pm_bus_id, pm_stop_name, pm_stop_order`;

const CHILD_VALUES = `given.active, "studentId", given.name, "searchKey", "classSection",
  nullif("driverNote", ''), "busId", "stopName", "stopOrder", "pmBusId", "pmStopName", "pmStopOrder"`;

const WRITE_BUSES = {
  insert: statement(`
    insert into buses (school_id, id, active, number, route_name, capacity)
    select $1, * from ${GIVEN_BUSES}`),
  update: statement(`
    update buses b set (active, number, route_name, capacity) =
      (given.active, given.number, "routeName", given.capacity)
    from ${GIVEN_BUSES} where b.id = given.id and b.school_id = $1`),
};

const sinceOf = (bus: string, given: string): string =>
  `case when s.active and s.${bus}_id = ${given} then ${bus}_since else $3 end`;

const WRITE_CHILDREN = {
  insert: statement(`
    insert into students (school_id, id, bus_since, pm_bus_since, ${CHILD_COLUMNS})
    select $1, given.id, $3, $3, ${CHILD_VALUES} from ${GIVEN_CHILDREN}`),
  update: statement(`
    update students s set (${CHILD_COLUMNS}) = (${CHILD_VALUES}),
      bus_since = ${sinceOf('bus', '"busId"')}, pm_bus_since = ${sinceOf('pm_bus', '"pmBusId"')}
    from ${GIVEN_CHILDREN} where s.id = given.id and s.school_id = $1`),
};

type Write = 'insert' | 'update';

/** A record to store. A new child needs no id. */
export interface Entry<Listed> {
  id: string | undefined;
  active: boolean;
  record: Listed;
}

/** Every bus that the school has or had. */
export function readBuses(queries: Queries, schoolId: string): Promise<Stored<ListedBus>[]> {
  return queries.run(BUSES, [schoolId]);
}

async function readChildren(tx: Queries, schoolId: string): Promise<Stored<ListedChild>[]> {
  const children: Stored<ListedChild>[] = [];
  for (;;) {
    const page = await tx.run(CHILDREN, [schoolId, children.at(-1)?.studentId ?? '']);
    const copies = new Map<string, string>();
    for (const child of page) {
      for (const field of SHARED) {
        child[field] = copies.get(child[field]) ?? child[field];
        copies.set(child[field], child[field]);
      }
      children.push(child);
    }
    if (page.length < CHILDREN_PER_PAGE) return children;
  }
}

export async function readRoster(tx: Queries, schoolId: string): Promise<StoredRoster> {
  return { buses: await readBuses(tx, schoolId), children: await readChildren(tx, schoolId) };
}

export class RosterWriter {
  constructor(
    private readonly tx: Queries,
    private readonly schoolId: string,
    private readonly now: string,
    /** Null for an empty number, which is no ride. */
    private readonly busIdOf: (number: string) => string | null,
  ) {}

  buses(write: Write, buses: readonly Entry<ListedBus>[]): Promise<void> {
    return this.run(WRITE_BUSES[write], buses, () => ({}));
  }

  children(write: Write, children: readonly Entry<ListedChild>[]): Promise<void> {
    const derived = (child: ListedChild): object => ({
      busId: this.busIdOf(child.bus),
      pmBusId: this.busIdOf(child.pmBus),
      searchKey: searchKey(child.name),
    });
    return this.run(WRITE_CHILDREN[write], children, derived, this.now);
  }

  private async run<Listed>(
    sql: Statement<never>,
    entries: readonly Entry<Listed>[],
    derived: (record: Listed) => object,
    ...more: string[]
  ): Promise<void> {
    for (const batch of batches(entries, ROWS_PER_STATEMENT)) {
      const rows = batch.map(({ id, active, record }) =>
        Object.assign(derived(record), record, { id, active }),
      );
      await this.tx.run(sql, [this.schoolId, JSON.stringify(rows), ...more]);
    }
  }
}
