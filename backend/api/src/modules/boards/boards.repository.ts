import type { BoardSources, ListedChild } from '@school-transport/rules';
import { schoolJson, type StoredSchool } from '../../common/clocked-school';
import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';
import { lengthsSql, type Lengths } from '../habits/habits.repository';
import {
  childrenOfBusSql,
  schedulesSql,
  toSchedules,
  type StoredSchedules,
} from '../schedules/schedules.repository';
import { RECORD_JSON, rodeInSql, TRIP_JSON } from './json-shapes';

export interface StoredBoard
  extends
    Lengths,
    Pick<BoardSources, 'bus' | 'version' | 'trips' | 'children' | 'rodeInElsewhere'> {
  school: StoredSchool;
  officePhone: string | null;
}

interface Row {
  board: Omit<StoredBoard, 'children'>;
  /** Those who are listed, or on one of the trips. */
  students: ListedChild['student'][];
  schedules: StoredSchedules;
}

export interface BoardQuery {
  busId: string;
  today: string;
  scan: { at: string; date: string };
  /** An earlier day's last trip is read if it ended after this. */
  endedAfter: string;
}

/** Far more than a bus ever has. Any older ones come into view as these are ended. */
const MOST_OPEN_TRIPS = 5;

const IN_FORCE = { at: `'infinity'`, date: '$2::date' };

/** SQL for some rows as JSON objects, without their nulls. */
const rowsJson = (rows: string): string =>
  `json_strip_nulls(array_to_json(array(select r from (${rows}) r)))`;

const RIDERS = rowsJson(`
  select student_id as id, name, class_section as "classSection", stop_name as "stopName",
    stop_order as "stopOrder", nullif(guest, false) as guest, plan
  from trip_riders where trip_id = t.id`);

const STUDENTS = rowsJson(`
  select id, name, class_section as "classSection", external_id as "externalId",
    driver_note as note, medical_note as "medicalNote", met_by as "metBy"
  from students where id = any(listed.ids || array(
    select student_id from trip_riders where trip_id = any(array(select id from shown)) and not guest))`);

/** A trip of an earlier day that was over at the scan: it has just ended, or was resumed since. */
const PREDATES_SCAN = `t.date < $4 and (t.end_received_at < $3 or exists (
  select from trip_openings where trip_id = t.id and kind = 'resume' and received_at >= $3))`;

const SHOWN_TRIPS = `
  (select * from trips where bus_id = $1 and state = 'in_progress'
    order by started_at desc limit ${MOST_OPEN_TRIPS})
  union all
  select * from trips where bus_id = $1 and state = 'completed' and date = $2
  union all
  select * from (
    select * from trips where bus_id = $1 and state = 'completed' and date < $2
    order by date desc, started_at desc limit 1) last
  where ended_at > $5`;

const TRIPS = `array(
  select json_build_object('trip', ${TRIP_JSON}, 'riders', ${RIDERS}, 'predatesScan', ${PREDATES_SCAN},
    'records', array(
      select ${RECORD_JSON} from marks m where trip_id = t.id
      order by received_at, tapped_at, kind),
    'aliases', array(
      select id from trip_openings where trip_id = t.id and id <> t.id and kind like '%start'))
  from shown t)`;

const RODE_IN_ELSEWHERE = `array(
  select child from (
    select student_id as child from rides
    where student_id = any(listed.ids) and direction = 'to_school' and bus_id <> b.id
    union select student_id from plans where student_id = any(listed.ids) and bus_id is not null
    union select child_id from corrections
    where school_id = b.school_id and date = $2 and child_id = any(listed.ids)
    offset 0) likely
  where ${rodeInSql('child', '$2')})`;

const BOARD = statement<{ row: Row }>(`
  with shown as (${SHOWN_TRIPS})
  select json_build_object(
    'board', json_build_object(
      'version', b.version, 'school', ${schoolJson('s')}, 'officePhone', s.office_phone,
      'bus', json_build_object(
        'id', b.id, 'number', b.number, 'routeName', b.route_name, 'capacity', b.capacity,
        'lastOrderedStopHome', b.last_ordered_stop_home),
      'longest', s.longest_trip_minutes, 'lengths', ${lengthsSql('b.id', '$2::date')},
      'trips', ${TRIPS}, 'rodeInElsewhere', ${RODE_IN_ELSEWHERE}),
    'students', ${STUDENTS}, 'schedules', ${schedulesSql('listed.ids', IN_FORCE)}) as row
  from buses b join schools s on s.id = b.school_id,
    (select array(${childrenOfBusSql('= $1', IN_FORCE)}) as ids offset 0) listed
  where b.id = $1`);

/** One statement, and so one snapshot. */
export async function readBoard(queries: Queries, query: BoardQuery): Promise<StoredBoard> {
  const { busId, today, scan, endedAfter } = query;
  const [found] = await queries.run(BOARD, [busId, today, scan.at, scan.date, endedAfter]);
  const { board, students, schedules } = found?.row as Row;
  const byId = new Map(students.map((student) => [student.id, student]));
  for (const trip of board.trips) {
    // A rider has the name and class of that day, and the notes of today.
    trip.riders = trip.riders.map((rider) =>
      rider.guest ? rider : Object.assign({}, byId.get(rider.id), rider),
    );
  }
  const children = toSchedules(schedules).map((schedule) => ({
    student: byId.get(schedule.studentId) as ListedChild['student'],
    ...schedule,
  }));
  return { children, ...board };
}
