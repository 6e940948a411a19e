import type { BoardSources, ListedChild, TripContents } from '@school-transport/rules';
import type { ChildRecord, Student } from '@school-transport/types';
import { schoolJson, type StoredSchool } from '../../common/clocked-school';
import { byColumn, type Columns } from '../../infra/database/by-column';
import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';
import { lengthsSql, type Lengths } from '../habits/habits.repository';
import {
  childrenOfBusSql,
  schedulesSql,
  toSchedules,
  type StoredSchedules,
} from '../schedules/schedules.repository';
import { RECORD_FIELDS, RIDER_FIELDS, TRIP_JSON } from './json-shapes';
import { rodeInSql } from './rode-in.repository';

export interface StoredBoard
  extends
    Lengths,
    Pick<BoardSources, 'bus' | 'version' | 'trips' | 'children' | 'rodeInElsewhere'> {
  school: StoredSchool;
  officePhone: string | null;
}

interface Row {
  board: Omit<StoredBoard, 'children' | 'trips'>;
  trips: (Omit<TripContents, 'riders' | 'records'> & { riders: Columns; records: Columns })[];
  students: Columns;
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

const RIDERS = byColumn<Pick<Student, keyof typeof RIDER_FIELDS>>(RIDER_FIELDS);
const RECORDS = byColumn<ChildRecord>(RECORD_FIELDS);
const STUDENTS = byColumn<Omit<ListedChild['student'], 'guest' | 'plan'>>({
  id: 'id',
  name: 'name',
  classSection: 'class_section',
  externalId: 'external_id',
  note: 'driver_note',
  medicalNote: 'medical_note',
  metBy: 'met_by',
});

const LISTED_OR_RIDING = `
  select * from students where id = any(listed.ids || array(
    select student_id from trip_riders
    where trip_id = any(array(select id from shown)) and not guest and student_id <> all(listed.ids)))`;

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
  select json_build_object('trip', ${TRIP_JSON}, 'predatesScan', ${PREDATES_SCAN},
    'riders', ${RIDERS.sql('select * from trip_riders where trip_id = t.id')},
    'records', ${RECORDS.sql(
      'select * from marks where trip_id = t.id order by received_at, tapped_at, kind',
    )},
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
      'rodeInElsewhere', ${RODE_IN_ELSEWHERE}),
    'trips', ${TRIPS}, 'students', ${STUDENTS.sql(LISTED_OR_RIDING)},
    'schedules', ${schedulesSql('listed.ids', IN_FORCE)}) as row
  from buses b join schools s on s.id = b.school_id,
    (select array(${childrenOfBusSql('= $1', IN_FORCE)}) as ids offset 0) listed
  where b.id = $1`);

/** One statement, and so one snapshot. */
export async function readBoard(queries: Queries, query: BoardQuery): Promise<StoredBoard> {
  const { busId, today, scan, endedAfter } = query;
  const [found] = await queries.run(BOARD, [busId, today, scan.at, scan.date, endedAfter]);
  const { board, students, schedules, ...stored } = found?.row as Row;
  const byId = new Map(STUDENTS.read(students).map((student) => [student.id, student]));
  const trips = stored.trips.map(({ riders, records, ...trip }) => ({
    // A rider has the name and class of that day, and the notes of today.
    riders: RIDERS.read(riders).map((rider) =>
      rider.guest ? rider : Object.assign({}, byId.get(rider.id), rider),
    ),
    records: RECORDS.read(records),
    ...trip,
  }));
  const children = toSchedules(schedules).map((schedule) => ({
    student: byId.get(schedule.studentId) as ListedChild['student'],
    ...schedule,
  }));
  return { children, trips, ...board };
}
