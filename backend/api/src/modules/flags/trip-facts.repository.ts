import type { RecordFacts, RiderFacts, TripFacts } from '@school-transport/rules';
import type { Trip } from '@school-transport/types';
import { utcOffsetMinutes } from '../../common/school-clock';
import { byColumn, type Columns } from '../../infra/database/by-column';
import type { Queries } from '../../infra/database/database';
import { isoText, statement } from '../../infra/database/statement';
import { RECORD_FIELDS, RIDER_FIELDS, TRIP_JSON } from '../boards/json-shapes';
import { secondedSql } from '../trips/ledger.repository';

/** A trip to read. Without `riders`, all of its riders are read. */
export interface WantedTrip {
  id: string;
  riders?: string[];
}

const RIDERS = byColumn<Pick<RiderFacts, keyof typeof RIDER_FIELDS | 'matchedTo'>>({
  ...RIDER_FIELDS,
  matchedTo: 'matched_to',
});

const RECORDS = byColumn<RecordFacts>({ ...RECORD_FIELDS, markedBy: 'marked_by' });

// A refused action may hold any id, even that of another school's child.
const REFUSAL = `json_strip_nulls(json_build_object(
  'id', id, 'action', action, 'studentId', student_id, 'markId', mark_id, 'guestName', guest_name,
  'isStudent', exists (select from students where id = tap.student_id and school_id = $1),
  'markedBy', marked_by, 'metBy', met_by, 'reason', reason, 'review', review,
  'declinedBy', declined_by, 'sessionId', session_id,
  'seconded', case when action = 'undo' then exists (
    select from marks m
    where trip_id = tap.trip_id and id = tap.mark_id and ${secondedSql('m', 'tap.session_id')}) end,
  'tappedAt', ${isoText('tapped_at')}, 'receivedAt', ${isoText('received_at')}))`;

const OF_RIDERS = 'trip_id = t.id and (wanted.riders is null or student_id = any(wanted.riders))';

type Row = Omit<TripFacts, keyof Trip | 'utcOffsetMinutes' | 'riders' | 'records'> & {
  riders: Columns;
  records: Columns;
  trip: Trip;
  timezone: string;
};

// The database builds the lists: row by row, a city's day would hold up the marks for seconds.
const TRIPS = statement<Row>(`
  select ${TRIP_JSON} as trip, t.bus_number as "busNumber", t.driver_name as "driverName",
    t.driver_phone as "driverPhone", t.bus_checked_by as "busCheckedBy",
    t.predates_flags as "predatesFlags", t.timezone,
    ${RIDERS.sql(`select * from trip_riders where ${OF_RIDERS}`)} as riders,
    ${RECORDS.sql(`
      select * from marks where ${OF_RIDERS}
      order by received_at, tapped_at, undone desc, kind`)} as records,
    array_to_json(array(
      select ${REFUSAL} from actions tap where ${OF_RIDERS} and outcome = 'refused'
      order by received_at, place, tapped_at)) as refusals
  from json_to_recordset($2) as wanted (id uuid, riders uuid[])
  cross join lateral (select * from trips where id = wanted.id offset 0) t
  where (select school_id from buses where id = t.bus_id) = $1`);

/** A trip of another school is left out. */
export async function readTrips(
  tx: Queries,
  schoolId: string,
  wanted: WantedTrip[],
): Promise<TripFacts[]> {
  if (wanted.length === 0) return [];
  const rows = await tx.run(TRIPS, [schoolId, JSON.stringify(wanted)]);
  return rows.map(({ trip, timezone, riders, records, ...rest }) => ({
    riders: RIDERS.read(riders),
    records: RECORDS.read(records),
    ...trip,
    ...rest,
    utcOffsetMinutes: utcOffsetMinutes(timezone, Date.parse(trip.startedAt)),
  }));
}
