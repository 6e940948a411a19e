import { toInstant, type Amendment, type CorrectionLine } from '@school-transport/rules';
import { uniqBy } from 'es-toolkit';
import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';

const ADD_LINES = statement(`
  insert into corrections (school_id, transporter_id, bus_version, line, id, bus_id, date, direction,
    trip_id, rider_id, child_id, finding, was, flag, closes, note, at)
  select $1, $2, (select version from buses where id = l."busId"), l.*
  from json_to_recordset($3) as l (line int, id uuid, "busId" uuid, date date, direction text,
    "tripId" uuid, "riderId" uuid, "childId" uuid, finding text, was text, flag text, closes text,
    note text, at timestamptz)`);

// Records that no longer stand go first, to make room in the unique index.
const AMEND_TRIP = statement(`
  with trip as (
    update trips set flags_stale = true, ended_at = coalesce($6, ended_at),
      state = case when $6::timestamptz is null then state else 'void' end
    where id = $1 returning date
  ), added as (
    insert into trip_riders
      (trip_id, date, student_id, name, class_section, stop_name, stop_order, guest)
    select $1, trip.date, id, name, "classSection", "stopName", "stopOrder", guest is true
    from trip, json_to_recordset($2) as r (
      id uuid, name text, "classSection" text, "stopName" text, "stopOrder" int, guest boolean)
  ), recorded as (
    insert into marks (trip_id, id, student_id, kind, marked_at, tapped_at, received_at, undone,
      marked_by, met_by, correction_id, set_aside_by, untimed)
    select $1, id, "studentId", kind, "markedAt", "tappedAt", coalesce("receivedAt", $5), undone,
      "markedBy", "metBy", "correctionId", "setAsideBy", untimed is true
    from json_to_recordset($3) as m (id uuid, "studentId" uuid, kind text, "markedAt" timestamptz,
      "tappedAt" timestamptz, "receivedAt" timestamptz, undone boolean, "markedBy" text, "metBy" text,
      "correctionId" uuid, "setAsideBy" uuid, untimed boolean)
    order by undone desc
    on conflict (trip_id, id) do update
    set undone = excluded.undone, set_aside_by = excluded.set_aside_by
  )
  update actions a set review = r.review, declined_by = r."declinedBy"
  from json_to_recordset($4) as r (id uuid, review text, "declinedBy" uuid)
  where a.trip_id = $1 and a.id = r.id`);

const MARK_STALE = statement(`
  update trips set flags_stale = true where not flags_stale
    and (bus_id, date) in (select * from json_to_recordset($1) as l ("busId" uuid, date date))`);

const MATCH = statement(`
  update trip_riders set matched_to = $3 where trip_id = $1 and student_id = $2 and guest`);

export async function amendTrip(tx: Queries, amendment: Amendment, now: number): Promise<void> {
  const { tripId, riders, records, reviews, match, voidedAt } = amendment;
  const lists = [riders, records, reviews].map((list) => JSON.stringify(list));
  await tx.run(AMEND_TRIP, [tripId, ...lists, toInstant(now), voidedAt]);
  if (match) await tx.run(MATCH, [tripId, match.guestId, match.childId]);
}

/** Call it with their buses locked and their versions raised. */
export async function addLines(
  tx: Queries,
  { schoolId, transporterId }: { schoolId: string; transporterId: string },
  lines: CorrectionLine[],
): Promise<void> {
  const numbered = lines.map((each, line) => ({ ...each, line }));
  await tx.run(ADD_LINES, [schoolId, transporterId, JSON.stringify(numbered)]);
  const runs = uniqBy(lines, ({ busId, date }) => busId + date).map(({ busId, date }) => ({
    busId,
    date,
  }));
  await tx.run(MARK_STALE, [JSON.stringify(runs)]);
}
