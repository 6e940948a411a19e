import type { BoardSources, ListedChild } from '@school-transport/rules';
import { schoolJson, type StoredSchool } from '../../common/clocked-school';
import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';
import { lengthsSql, type Lengths } from '../habits/habits.repository';
import { childrenOfBusSql, scheduleSql } from '../schedules/schedules.repository';
import { RECORD_JSON, rodeInSql, TRIP_JSON } from './json-shapes';

export interface StoredBoard extends Pick<
  BoardSources,
  'bus' | 'version' | 'trips' | 'rodeInElsewhere'
> {
  school: StoredSchool;
  officePhone: string | null;
  longest: Lengths['longest'];
  rosterVersion: number;
  /** What no tap changes. Null if the caller already has it at this `rosterVersion`. */
  steady: { children: ListedChild[]; lengths: Lengths['lengths'] } | null;
}

export interface BoardQuery {
  busId: string;
  today: string;
  scan: { at: string; date: string };
  /** An earlier day's last trip is read if it ended after this. */
  endedAfter: string;
  knownRosterVersion: number | undefined;
}

/** Far more than a bus ever has. Any older ones come into view as these are ended. */
const MOST_OPEN_TRIPS = 5;

const NOTES = `'note', driver_note, 'medicalNote', medical_note, 'metBy', met_by, 'externalId', external_id`;

const RIDERS = `array(
  select json_strip_nulls(json_build_object(
    'id', student_id, 'name', name, 'classSection', class_section, 'stopName', stop_name,
    'stopOrder', stop_order, 'guest', nullif(guest, false), 'plan', plan, ${NOTES}))
  from trip_riders r
  left join lateral (
    select driver_note, medical_note, met_by, external_id from students
    where id = r.student_id and not r.guest limit 1
  ) s on true
  where trip_id = t.id)`;

const IN_FORCE = { at: `'infinity'`, date: '$2::date' };

const CHILDREN = `array_to_json(array(
  select to_json(c) from (
    select ${scheduleSql(IN_FORCE)}, json_strip_nulls(json_build_object(
      'id', id, 'name', name, 'classSection', class_section, ${NOTES})) as student
    from students s where id = any(listed.ids)) c))`;

/** A trip of an earlier day that was over at the scan: it has just ended, or was resumed since. */
const PREDATES_SCAN = `t.date < $4 and (t.end_received_at < $3 or exists (
  select from trip_openings where trip_id = t.id and kind = 'resume' and received_at >= $3))`;

const TRIPS = `array_to_json(array(
  select json_build_object('trip', ${TRIP_JSON}, 'riders', ${RIDERS}, 'predatesScan', ${PREDATES_SCAN},
    'records', array(
      select ${RECORD_JSON} from marks m where trip_id = t.id
      order by received_at, tapped_at, kind),
    'aliases', array(
      select id from trip_openings where trip_id = t.id and id <> t.id and kind like '%start'))
  from (
    (select * from trips where bus_id = b.id and state = 'in_progress'
      order by started_at desc limit ${MOST_OPEN_TRIPS})
    union all
    select * from trips where bus_id = b.id and state = 'completed' and date = $2
    union all
    select * from (
      select * from trips where bus_id = b.id and state = 'completed' and date < $2
      order by date desc, started_at desc limit 1) last
    where ended_at > $5
  ) t))`;

const RODE_IN_ELSEWHERE = `array_to_json(array(
  select child from unnest(listed.ids) as child
  where (exists (
      select from rides where student_id = child and direction = 'to_school' and bus_id <> b.id
      union all select from plans where student_id = child and bus_id is not null)
      or child in (select child_id from corrections where school_id = b.school_id and date = $2))
    and ${rodeInSql('child', '$2')}))`;

const BOARD = statement<StoredBoard>(`
  select b.version,
    json_build_object(
      'id', b.id, 'number', b.number, 'routeName', b.route_name, 'capacity', b.capacity,
      'lastOrderedStopHome', b.last_ordered_stop_home) as bus,
    (select ${schoolJson('s')} from schools s where id = b.school_id) as school,
    (select office_phone from schools where id = b.school_id) as "officePhone",
    (select longest_trip_minutes from schools where id = b.school_id) as longest,
    b.roster_version as "rosterVersion",
    case when b.roster_version is distinct from $6::bigint then json_build_object(
      'children', ${CHILDREN}, 'lengths', ${lengthsSql('b.id', '$2::date')}) end as steady,
    ${TRIPS} as trips, ${RODE_IN_ELSEWHERE} as "rodeInElsewhere"
  from buses b, (select array(${childrenOfBusSql('= $1', IN_FORCE)}) as ids offset 0) listed
  where b.id = $1`);

/** One statement, and so one snapshot. */
export async function readBoard(queries: Queries, query: BoardQuery): Promise<StoredBoard> {
  const { busId, today, scan, endedAfter, knownRosterVersion } = query;
  const values = [busId, today, scan.at, scan.date, endedAfter, knownRosterVersion];
  const [board] = await queries.run(BOARD, values);
  return board as StoredBoard;
}
