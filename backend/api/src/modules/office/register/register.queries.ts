import type { Direction, MarkKind, Refusal, Student, TripState } from '@school-transport/types';
import { statement } from '../../../infra/database/statement';

/** Moments here are milliseconds, which are far quicker than text to write and to read back. */
function ms(column: string): string {
  return `round(date_part('epoch', ${column}) * 1000)`;
}

export const DAYS = statement<{ date: string }>(`
  select distinct t.date from buses b join trips t on t.bus_id = b.id
  where b.school_id = $1 and t.date between $2 and $3 order by 1`);

export const TRIPS_OF_DAY = statement<{ id: string; number: string; direction: Direction }>(`
  select t.id, t.bus_number as number, t.direction from buses b join trips t on t.bus_id = b.id
  where b.school_id = $1 and t.date = $2 order by t.started_at`);

export interface RecordedChild extends Student {
  externalId: string;
}

export interface RecordedMark {
  studentId: string;
  kind: MarkKind;
  markedAt: number;
  receivedAt: number;
  undone: boolean;
}

export interface RecordedRefusal {
  studentId: string | null;
  /** Null unless the action named a child of this school. */
  externalId: string | null;
  name: string | null;
  action: MarkKind | 'undo';
  reason: Refusal;
  tappedAt: number;
}

export interface RecordedTrip {
  date: string;
  direction: Direction;
  state: TripState;
  bus: string;
  route: string;
  startedAt: number;
  endedAt: number | null;
  busCheckedAt: number | null;
  riders: RecordedChild[];
  marks: RecordedMark[];
  refusals: RecordedRefusal[];
}

function listOf(select: string): string {
  return `(select coalesce(json_agg(item), '[]') from (${select}) item)`;
}

/** One statement, so that a trip still running is read at one moment. */
export const RECORDS = statement<RecordedTrip>(`
  select t.date, t.direction, t.state, t.bus_number as bus, t.route_name as route,
    ${ms('t.started_at')} as "startedAt", ${ms('t.ended_at')} as "endedAt",
    ${ms('t.bus_checked_at')} as "busCheckedAt",
    ${listOf(`
      select r.student_id as id, r.name, r.class_section as "classSection",
        r.stop_name as "stopName", r.stop_order as "stopOrder",
        (select external_id from students where id = r.student_id) as "externalId"
      from trip_riders r where r.trip_id = t.id`)} as riders,
    ${listOf(`
      select student_id as "studentId", kind, undone,
        ${ms('marked_at')} as "markedAt", ${ms('received_at')} as "receivedAt"
      from marks where trip_id = t.id`)} as marks,
    ${listOf(`
      select a.student_id as "studentId", s.external_id as "externalId", s.name, a.action,
        a.reason, ${ms('a.tapped_at')} as "tappedAt"
      from actions a left join students s on s.id = a.student_id and s.school_id = $1
      where a.trip_id = t.id and a.outcome = 'refused' order by a.tapped_at`)} as refusals
  from unnest($2::uuid[]) with ordinality as wanted (id, place)
  join trips t on t.id = wanted.id
  order by wanted.place`);
