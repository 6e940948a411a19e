import type { CorrectionLine, RefusalFacts, StatedRecord } from '@school-transport/rules';
import type { Direction, Student, TripState } from '@school-transport/types';
import { RIDER_CHILD } from '../../../infra/database/schema/trips';
import { statement } from '../../../infra/database/statement';
import { linesSql } from '../../flags/lines.repository';

export const DAYS = statement<{ date: string }>(`
  select t.date from buses b join trips t on t.bus_id = b.id
  where b.school_id = $1 and t.date between $2 and $3
  union
  select date from corrections where school_id = $1 and date between $2 and $3
  order by 1`);

export interface TripOfDay {
  id: string;
  number: string;
  direction: Direction;
}

export const TRIPS_OF_DAY = statement<TripOfDay>(`
  select t.id, t.bus_number as number, t.direction from buses b join trips t on t.bus_id = b.id
  where b.school_id = $1 and t.date = $2 order by t.started_at`);

export const CHILD_TRIPS_OF_DAY = statement<TripOfDay>(`
  select t.id, t.bus_number as number, t.direction from buses b
  cross join lateral (select * from trips where bus_id = b.id and date = $2 offset 0) t
  where b.school_id = $1 and (
    t.id in (select trip_id from trip_riders where date = $2 and ${RIDER_CHILD} = $3)
    or exists (select from actions where trip_id = t.id and student_id = $3 offset 0))
  order by t.started_at`);

export interface RecordedChild extends Student {
  /** A guest has these only once matched. */
  externalId?: string;
  matchedTo?: string;
  matchedName?: string;
}

export interface RecordedMark extends StatedRecord {
  studentId: string;
  receivedAt: string;
  markedBy?: string;
  metBy?: string;
}

export interface RecordedRefusal extends Pick<
  RefusalFacts,
  'studentId' | 'action' | 'reason' | 'review' | 'guestName' | 'tappedAt'
> {
  /** Given only if the action named a child of this school. */
  externalId?: string;
  name?: string;
}

/** Its times are ISO 8601 with any offset, which is the quickest for the database to write. */
export interface RecordedTrip {
  date: string;
  direction: Direction;
  state: TripState;
  bus: string;
  route: string;
  timezone: string;
  startedAt: string;
  endedAt: string | null;
  busCheckedAt: string | null;
  busCheckedBy: string | null;
  riders: RecordedChild[];
  marks: RecordedMark[];
  refusals: RecordedRefusal[];
  corrections: CorrectionLine[];
}

function listOf(select: string): string {
  return `(select json_strip_nulls(coalesce(json_agg(item), '[]')) from (${select}) item)`;
}

/** One statement, so that a trip still running is read at one moment. */
export const RECORDS = statement<RecordedTrip>(`
  select t.date, t.direction, t.state, t.bus_number as bus, t.route_name as route, t.timezone,
    t.started_at as "startedAt", t.ended_at as "endedAt", t.bus_checked_at as "busCheckedAt",
    t.bus_checked_by as "busCheckedBy",
    ${listOf(`
      select r.student_id as id, r.name, r.class_section as "classSection",
        r.stop_name as "stopName", r.stop_order as "stopOrder", nullif(guest, false) as guest, plan,
        matched_to as "matchedTo", (select name from students where id = matched_to) as "matchedName",
        (select external_id from students where id = ${RIDER_CHILD}) as "externalId"
      from trip_riders r where r.trip_id = t.id`)} as riders,
    ${listOf(`
      select student_id as "studentId", kind, undone, marked_at as "markedAt",
        received_at as "receivedAt", marked_by as "markedBy", correction_id as "correctionId",
        set_aside_by as "setAsideBy", nullif(untimed, false) as untimed, met_by as "metBy"
      from marks where trip_id = t.id order by marked_at`)} as marks,
    ${listOf(`
      select a.student_id as "studentId", s.external_id as "externalId", s.name, a.action, a.reason,
        a.review, a.guest_name as "guestName", a.tapped_at as "tappedAt"
      from actions a left join students s on s.id = a.student_id and s.school_id = $1
      where a.trip_id = t.id and a.outcome = 'refused' order by a.tapped_at, a.place`)} as refusals,
    (select coalesce(json_agg(line), '[]')
      from (${linesSql('select * from corrections where trip_id = t.id')}) line) as corrections
  from unnest($2::uuid[]) with ordinality as wanted (id, place)
  join trips t on t.id = wanted.id
  order by wanted.place`);

export interface LineWithNoTrip extends CorrectionLine {
  route: string;
  externalId: string;
  classSection: string;
}

/** What transporters recorded of children, or of one, on a day's runs that had no trip. */
export const LINES_WITH_NO_TRIP = statement<LineWithNoTrip>(`
  select l.*, (select route_name from buses where id = l."busId") as route,
    (select external_id from students where id = l."childId") as "externalId",
    (select class_section from students where id = l."childId") as "classSection"
  from (${linesSql(`
    select * from corrections where school_id = $1 and date = $2 and trip_id is null
      and child_id = coalesce($3, child_id)`)}) l`);
