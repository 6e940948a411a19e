import { claimOf, type Ledger, type MAX_DAILY } from '@school-transport/rules';
import type { Action, ChildRecord, Outcome, Refusal, Trip } from '@school-transport/types';
import type { Queries } from '../../infra/database/database';
import { lookup } from '../../infra/database/lookup';
import type { actions, marks } from '../../infra/database/schema';
import { isoText, statement } from '../../infra/database/statement';
import { RECORD_JSON } from '../boards/json-shapes';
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
  trip: Ledger['trip'] & Pick<Trip, 'date'>;
  driverName: string | null;
  driverPhone: string | null;
  riderIds: string[];
  /** Those that the batch could change or repeat. One may come twice. */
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
  /** Each is given only when it is not the trip's already. */
  driverName?: string;
  driverPhone?: string;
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

// The offsets keep each child and id to one index lookup, not a read of all the trip's records.
const RECORDS = `
  select m.* from unnest(r.students) child, lateral (
    select * from marks where trip_id = t.id and student_id = child and not undone offset 0) m
  union all
  select m.* from unnest(r.ids) named, lateral (
    select * from marks where trip_id = t.id and id = named offset 0) m
  union all
  select * from marks where trip_id = t.id and r.undoes`;

const LEDGERS = lookup<object, StoredLedger>(
  'bus uuid, session uuid, trip uuid, students uuid[], ids uuid[], undoes boolean',
  `select json_build_object(
    'version', (select version from buses where id = r.bus),
    'trip', json_build_object('id', t.id, 'date', t.date, 'direction', t.direction,
      'state', t.state, 'startedAt', ${isoText('t.started_at')}),
    'driverName', t.driver_name, 'driverPhone', t.driver_phone,
    'logged', (select count(*) from actions where trip_id = t.id),
    'riderIds', array(
      select student_id from trip_riders where trip_id = t.id and student_id = any(r.students)),
    'records', array(select ${RECORD_JSON} from (${RECORDS}) m),
    'earlier', array(
      select json_build_object(
        'id', id, 'outcome', outcome, 'reason', reason, 'studentId', student_id)
      from actions where trip_id = t.id and id = any(r.ids)),
    'secondedIds', array(
      select id from marks m
      where r.undoes and trip_id = t.id and id = any(r.ids) and ${secondedSql('m', 'r.session')}
    ))
  from (${namedTripSql('r.bus', 'r.trip')}) t`,
);

// A bus that another transaction holds is skipped, so that it cannot hold up the other entries.
// Undone records go first, to make room in the unique index for a child who is marked again.
const WRITE = statement<{ busId: string }>(`
  with entries as (
    select e.* from json_to_recordset($1) as e(
      "busId" uuid, version bigint, "tripId" uuid, "sessionId" uuid, "receivedAt" timestamptz,
      "driverName" text, "driverPhone" text, date date, late boolean,
      guests json, marks json, actions json)
    cross join lateral (
      select from buses where id = e."busId" and version = e.version
      for no key update skip locked) unchanged
  ), raised as (
    update buses set version = version + 1, last_heard_at = $2
    where id = any(array(select "busId" from entries))
  ), noted as (
    update trips set flags_stale = true, (driver_name, driver_phone) = (
      select coalesce("driverName", driver_name), coalesce("driverPhone", driver_phone)
      from entries where "tripId" = trips.id)
    where id = any(array(
      select "tripId" from entries where coalesce("driverName", "driverPhone") is not null or late
        or not (select flags_stale from trips where id = "tripId")))
  ), added as (
    insert into trip_riders
      (trip_id, date, student_id, name, guest, class_section, stop_name, stop_order)
    select e."tripId", e.date, g.*, true, '', '', 0
    from entries e, json_to_recordset(e.guests) as g(id uuid, name text)
  ), marked as (
    insert into marks (id, student_id, kind, marked_at, tapped_at, undone, marked_by, met_by,
      trip_id, session_id, received_at)
    select m.*, e."tripId", e."sessionId", e."receivedAt"
    from entries e, json_to_recordset(e.marks) as m(
      id uuid, "studentId" uuid, kind text, "markedAt" timestamptz, "tappedAt" timestamptz,
      undone boolean, "markedBy" text, "metBy" text)
    order by m.undone desc
    on conflict (trip_id, id) do update set undone = excluded.undone
  ), logged as (
    insert into actions (id, action, student_id, mark_id, guest_name, marked_by, outcome, reason,
      tapped_at, place, met_by, trip_id, session_id, received_at)
    select a.*, e."tripId", e."sessionId", e."receivedAt"
    from entries e, json_to_recordset(e.actions) as a(
      id uuid, action text, "studentId" uuid, "markId" uuid, "guestName" text, "markedBy" text,
      outcome text, reason text, "tappedAt" timestamptz, place int, "metBy" text)
  )
  select "busId" from entries`);

/** What the limits count: the bus's recent taps, and one trip's records. */
type Sent = typeof MAX_DAILY & { records: number };

// Only recent, stale or flagged trips count, since taps on any other slow no transporter's screen.
const SENT_SINCE = statement<Sent>(`
  select coalesce(sum(m.guests), 0)::int as guests, coalesce(sum(m.undone + a.logged), 0)::int as fruitless,
    (select count(*) from marks where trip_id = $3) as records
  from trips t
  cross join lateral (
    select count(*) filter (where id = student_id) as guests, count(*) filter (where undone) as undone
    from marks where trip_id = t.id and received_at > $2) m
  cross join lateral (
    select count(*) as logged from actions where trip_id = t.id and received_at > $2) a
  where t.id in (
    select id from trips where bus_id = $1 and flags_stale
    union select id from trips where bus_id = $1 and date >= $2::timestamptz::date - 1
    union select trip_id from flags where bus_id = $1 and kind = 'late_action' and closed_at is null)`);

export async function sentSince(
  queries: Queries,
  busId: string,
  since: string,
  tripId: string,
): Promise<Sent> {
  const [sent] = await queries.run(SENT_SINCE, [busId, since, tripId]);
  return sent as Sent;
}

function toParameter({ busId, sessionId, tripId, actions }: LedgerRequest): object {
  const undone = actions.flatMap((action) => (action.type === 'undo' ? action.markId : []));
  return {
    bus: busId,
    session: sessionId,
    trip: tripId,
    students: actions.flatMap((action) =>
      action.type === 'undo' ? [] : claimOf(action).studentId,
    ),
    ids: [...actions.map(({ id }) => id), ...undone],
    // An undo does not name its child, so all of the trip's records are read.
    undoes: undone.length > 0,
  };
}

/** One round trip for any number of requests. A trip that its bus does not have gets null. */
export function readLedgers(
  queries: Queries,
  requests: LedgerRequest[],
): Promise<(StoredLedger | null)[]> {
  return LEDGERS(queries, requests.map(toParameter));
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
