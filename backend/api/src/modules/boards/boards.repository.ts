import type { BoardSources } from '@school-transport/rules';
import { schoolJson, type StoredSchool } from '../../common/clocked-school';
import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';
import { RECORD_JSON, RIDES, TRIP_JSON } from './json-shapes';

export type StoredBoard = Omit<BoardSources, 'school' | 'serverTime' | 'otherPhonesHeardAt'> & {
  school: StoredSchool;
};

/** Far more than a bus ever has. Any older ones come into view as these are ended. */
const MOST_OPEN_TRIPS = 5;

const studentsOf = (rows: string): string => `array_to_json(array(
  select json_strip_nulls(json_build_object(
    'id', student_id, 'name', name, 'classSection', class_section, 'stopName', stop_name,
    'stopOrder', stop_order, 'guest', guest, 'note', driver_note, 'externalId', external_id))
  from (${rows}) r))`;

const list = (direction: string): string =>
  studentsOf(`
    select *, null::boolean as guest from ${RIDES} rides
    where bus_id = b.id and direction = '${direction}'`);

const RIDERS = studentsOf(`
  select student_id, name, class_section, stop_name, stop_order, nullif(guest, false) as guest, s.*
  from trip_riders r
  left join lateral (
    select driver_note, external_id from students where id = r.student_id and not r.guest limit 1
  ) s on true
  where trip_id = t.id`);

const TRIPS = `array_to_json(array(
  select json_build_object('trip', ${TRIP_JSON}, 'riders', ${RIDERS},
    'records', array(
      select ${RECORD_JSON} from marks m where trip_id = t.id
      order by received_at, tapped_at, kind),
    'aliases', array(
      select id from trip_openings where trip_id = t.id and id <> t.id and kind <> 'resume'))
  from (
    (select * from trips where bus_id = b.id and state = 'in_progress'
      order by started_at desc limit ${MOST_OPEN_TRIPS})
    union all
    select * from trips where bus_id = b.id and state = 'completed' and date = $2
  ) t))`;

const RODE_IN_ELSEWHERE = `array_to_json(array(
  select s.id from students s
  where s.pm_bus_id = b.id and s.active and s.bus_id <> b.id and exists (
    select from marks where student_id = s.id and kind = 'boarded' and not undone and trip_id = (
      select id from trips
      where bus_id = s.bus_id and date = $2 and direction = 'to_school' and state <> 'void'))))`;

const BOARD = statement<StoredBoard>(`
  select b.version,
    json_build_object(
      'id', b.id, 'number', b.number, 'routeName', b.route_name, 'capacity', b.capacity) as bus,
    (select ${schoolJson('s')} from schools s where id = b.school_id) as school,
    json_build_object(
      'to_school', ${list('to_school')}, 'from_school', ${list('from_school')}) as lists,
    ${TRIPS} as trips, ${RODE_IN_ELSEWHERE} as "rodeInElsewhere"
  from buses b where b.id = $1`);

/** One statement, and so one snapshot. */
export async function readBoard(
  queries: Queries,
  busId: string,
  today: string,
): Promise<StoredBoard> {
  const [board] = await queries.run(BOARD, [busId, today]);
  return board as StoredBoard;
}
