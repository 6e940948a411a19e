import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';
import type { LedgerEntry } from './ledger-entry';

// A bus that another transaction holds is skipped, so that it cannot hold up the other entries.
// Undone marks go first, to make room in the unique index for a child who is marked again.
const WRITE = statement<{ busId: string }>(`
  with entries as (
    select e.* from json_to_recordset($1)
      as e("busId" uuid, version bigint, "receivedAt" timestamptz, marks json, actions json)
    cross join lateral (
      select from buses where id = e."busId" and version = e.version
      for no key update skip locked) unchanged
  ), raised as (
    update buses set version = version + 1, last_heard_at = $2
    where id = any(array(select "busId" from entries))
  ), marked as (
    insert into marks (trip_id, id, student_id, kind, marked_at, tapped_at, undone, received_at)
    select m.*, e."receivedAt" from entries e, json_to_recordset(e.marks) as m(
      "tripId" uuid, id uuid, "studentId" uuid, kind text,
      "markedAt" timestamptz, "tappedAt" timestamptz, undone boolean)
    order by m.undone desc
    on conflict (trip_id, id) do update set undone = excluded.undone
  ), logged as (
    insert into actions
      (trip_id, id, action, student_id, mark_id, outcome, reason, tapped_at, received_at)
    select a.*, e."receivedAt" from entries e, json_to_recordset(e.actions) as a(
      "tripId" uuid, id uuid, action text, "studentId" uuid, "markId" uuid,
      outcome text, reason text, "tappedAt" timestamptz)
  )
  select "busId" from entries`);

/**
 * Stores any number of entries in one round trip and one commit, and says of each whether it was
 * stored. One whose bus has changed since it was read, or is about to, is left out whole.
 */
export async function writeEntries(queries: Queries, entries: LedgerEntry[]): Promise<boolean[]> {
  const onePerBus = new Map(entries.map((entry) => [entry.busId, entry]));
  const heardAt = entries.at(-1)?.receivedAt;
  const rows = await queries.run(WRITE, [JSON.stringify([...onePerBus.values()]), heardAt]);
  const stored = new Set(rows.map(({ busId }) => onePerBus.get(busId)));
  return entries.map((entry) => stored.has(entry));
}
