import { claimOf, type MAX_DAILY } from '@school-transport/rules';
import type { Action, ChildRecord, Outcome, Refusal, Trip } from '@school-transport/types';
import type { Queries } from '../../infra/database/database';
import { byPosition, type Positioned } from '../../infra/database/grouped';
import type { actions, marks } from '../../infra/database/schema';
import { statement } from '../../infra/database/statement';
import { RECORD_JSON, TRIP_JSON } from '../boards/json-shapes';
import { namedTripSql } from './trips.repository';

export interface LedgerRequest {
  busId: string;
  sessionId: string;
  tripId: string | null;
  actions: Action[];
}

/** The part of one trip that a batch of actions touches, as of the bus's `version`. */
export interface StoredLedger {
  version: number;
  trip: Trip;
  driverName: string | null;
  riderIds: string[];
  /** All of the trip's, unless the batch holds only marks. */
  records: ChildRecord[];
  earlier: { id: string; outcome: Outcome; reason: Refusal | null; studentId: string | null }[];
  secondedIds: string[];
  /** How many rows of `actions` the trip has. */
  logged: number;
}

/** The rows that one batch adds, which are right only while its bus is still at `version`. */
export interface LedgerEntry {
  busId: string;
  version: number;
  tripId: string;
  date: string;
  /** The trip is closed, so these actions raise a flag. */
  late: boolean;
  sessionId: string;
  receivedAt: string;
  /** Given only when it is not the trip's already. */
  driverName?: string;
  guests: { id: string; name: string }[];
  /** New records, and stored ones that are now undone. */
  marks: Omit<typeof marks.$inferInsert, 'tripId' | 'receivedAt'>[];
  actions: Omit<typeof actions.$inferInsert, 'tripId' | 'receivedAt'>[];
}

/** SQL for a boarding that a phone other than `sender` has also tapped, in time or counted later. */
export const secondedSql = (mark: string, sender: string): string => `
  ${mark}.kind = 'boarded' and exists (
    select from actions a
    where a.trip_id = ${mark}.trip_id and a.student_id = ${mark}.student_id and a.action = 'boarded'
      and (a.outcome = 'duplicate' or (a.review = 'counted' and a.id <> ${mark}.id))
      and a.received_at >= ${mark}.received_at and a.session_id <> ${sender})`;

const LEDGERS = statement<StoredLedger & Positioned>(`
  select r.position, ${TRIP_JSON} as trip, t.driver_name as "driverName",
    (select version from buses where id = r.bus) as version,
    (select count(*) from actions where trip_id = t.id) as logged,
    array_to_json(array(
      select student_id from trip_riders
      where trip_id = t.id and student_id = any(r.students))) as "riderIds",
    array_to_json(array(
      select ${RECORD_JSON} from marks m
      where trip_id = t.id and (r.whole or id = any(r.ids) or student_id = any(r.students))
    )) as records,
    array_to_json(array(
      select json_build_object(
        'id', id, 'outcome', outcome, 'reason', reason, 'studentId', student_id)
      from actions where trip_id = t.id and id = any(r.ids))) as earlier,
    array_to_json(array(
      select id from marks m
      where r.whole and trip_id = t.id and id = any(r.ids) and ${secondedSql('m', 'r.session')}
    )) as "secondedIds"
  from json_to_recordset($1)
    as r(position int, bus uuid, session uuid, trip uuid, students uuid[], ids uuid[], whole boolean)
  cross join lateral (${namedTripSql('r.bus', 'r.trip')}) t`);

// A bus that another transaction holds is skipped, so that it cannot hold up the other entries.
// Undone records go first, to make room in the unique index for a child who is marked again.
const WRITE = statement<{ busId: string }>(`
  with entries as (
    select e.* from json_to_recordset($1) as e(
      "busId" uuid, version bigint, "tripId" uuid, "sessionId" uuid, "receivedAt" timestamptz,
      "driverName" text, date date, late boolean, guests json, marks json, actions json)
    cross join lateral (
      select from buses where id = e."busId" and version = e.version
      for no key update skip locked) unchanged
  ), raised as (
    update buses set version = version + 1, last_heard_at = $2
    where id = any(array(select "busId" from entries))
  ), noted as (
    update trips set watch = 'all', driver_name =
      coalesce((select "driverName" from entries where "tripId" = trips.id), driver_name)
    where id = any(array(select "tripId" from entries where "driverName" is not null or late))
  ), added as (
    insert into trip_riders
      (trip_id, date, student_id, name, guest, class_section, stop_name, stop_order)
    select e."tripId", e.date, g.*, true, '', '', 0
    from entries e, json_to_recordset(e.guests) as g(id uuid, name text)
  ), marked as (
    insert into marks (id, student_id, kind, marked_at, tapped_at, undone, marked_by,
      trip_id, session_id, received_at)
    select m.*, e."tripId", e."sessionId", e."receivedAt"
    from entries e, json_to_recordset(e.marks) as m(
      id uuid, "studentId" uuid, kind text, "markedAt" timestamptz, "tappedAt" timestamptz,
      undone boolean, "markedBy" text)
    order by m.undone desc
    on conflict (trip_id, id) do update set undone = excluded.undone
  ), logged as (
    insert into actions (id, action, student_id, mark_id, guest_name, marked_by, outcome, reason,
      tapped_at, place, trip_id, session_id, received_at)
    select a.*, e."tripId", e."sessionId", e."receivedAt"
    from entries e, json_to_recordset(e.actions) as a(
      id uuid, action text, "studentId" uuid, "markId" uuid, "guestName" text, "markedBy" text,
      outcome text, reason text, "tappedAt" timestamptz, place int)
  )
  select "busId" from entries`);

// A trip that is no longer watched costs a transporter's screens nothing.
const SENT_SINCE = statement<typeof MAX_DAILY>(`
  select coalesce(sum(m.guests), 0)::int as guests, coalesce(sum(m.undone + a.logged), 0)::int as fruitless
  from trips t
  cross join lateral (
    select count(*) filter (where id = student_id) as guests, count(*) filter (where undone) as undone
    from marks where trip_id = t.id and received_at > $2) m
  cross join lateral (
    select count(*) as logged from actions where trip_id = t.id and received_at > $2) a
  where t.bus_id = $1 and t.watch = 'all'`);

export async function sentSince(
  queries: Queries,
  busId: string,
  since: string,
): Promise<typeof MAX_DAILY> {
  const [sent] = await queries.run(SENT_SINCE, [busId, since]);
  return sent as typeof MAX_DAILY;
}

function toParameter(
  { busId, sessionId, tripId, actions }: LedgerRequest,
  position: number,
): object {
  const undone = actions.flatMap((action) => (action.type === 'undo' ? action.markId : []));
  return {
    position,
    bus: busId,
    session: sessionId,
    trip: tripId,
    students: actions.flatMap((action) =>
      action.type === 'undo' ? [] : claimOf(action).studentId,
    ),
    ids: [...actions.map(({ id }) => id), ...undone],
    // An undo does not name its child, and the limit on a trip's actions needs the others counted.
    whole: actions.some(({ type }) => type !== 'mark'),
  };
}

/** One round trip for any number of requests. A trip that its bus does not have gets undefined. */
export async function readLedgers(
  queries: Queries,
  requests: LedgerRequest[],
): Promise<(StoredLedger | undefined)[]> {
  return byPosition(await queries.run(LEDGERS, [JSON.stringify(requests.map(toParameter))]));
}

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
