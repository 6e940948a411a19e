import type { Watch } from '@school-transport/rules';
import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';

export interface WatchChange {
  id: string;
  busId: string;
  /** The bus's, when the trip was read. */
  version: number;
  watch: Watch | null;
}

const WATCHED_SCHOOLS = statement<{ id: string }>(`
  select distinct school_id as id from buses b
  where exists (select from trips where bus_id = b.id and watch is not null offset 0)`);

// A bus that has changed since it was read, or is about to, is left for the next time.
const CHANGE = statement(`
  with changes as (
    select * from json_to_recordset($1) as c (id uuid, "busId" uuid, version bigint, watch text)
  ), unchanged as (
    select id from buses where (id, version) in (select "busId", version from changes)
    for no key update skip locked
  )
  update trips t set watch = c.watch from changes c
  where t.id = c.id and c."busId" in (select id from unchanged)`);

const WATCH_AGAIN = statement(`update trips set watch = 'all' where id = any($1::uuid[])`);

export async function watchedSchools(tx: Queries): Promise<string[]> {
  return (await tx.run(WATCHED_SCHOOLS)).map(({ id }) => id);
}

/** A flag can pass from one trip to another, so those to be watched again go first, unguarded. */
export async function changeWatches(tx: Queries, changes: WatchChange[]): Promise<void> {
  const raised = changes.filter(({ watch }) => watch === 'all').map(({ id }) => id);
  if (raised.length > 0) await tx.run(WATCH_AGAIN, [raised]);
  const lowered = changes.filter(({ watch }) => watch !== 'all');
  if (lowered.length > 0) await tx.run(CHANGE, [JSON.stringify(lowered)]);
}
