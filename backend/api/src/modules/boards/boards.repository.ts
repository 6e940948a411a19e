import type { Bus, Mark, School, Student, Trip } from '@school-transport/types';
import { driverSessionSql, type DriverSessionRow } from '../../common/access/driver-access';
import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';
import { MARK_JSON, TRIP_JSON } from './json-shapes';

/** A driver's session, and enough of its bus for the rules to choose the trip. */
export interface Outline extends DriverSessionRow {
  bus: Bus;
  school: School & { timezone: string };
  /** The open trip, and those whose date is today in any timezone. */
  trips: Trip[];
}

export interface Contents {
  version: number;
  students: Student[];
  marks: Mark[];
  rodeInIds: string[];
}

const OUTLINE = statement<Outline>(`
  select d.*,
    json_build_object(
      'id', b.id, 'number', b.number, 'routeName', b.route_name, 'capacity', b.capacity) as bus,
    json_build_object(
      'id', s.id, 'name', s.name, 'code', s.code, 'city', s.city, 'timezone', s.timezone) as school,
    array_to_json(array(
      select ${TRIP_JSON} from (
        select * from trips where bus_id = b.id and state = 'in_progress'
        union all
        select * from trips
        where bus_id = b.id and state = 'completed' and date between $2::date - 1 and $2::date + 1
      ) t order by t.started_at)) as trips
  from (${driverSessionSql('$1')}) d
  join buses b on b.id = d."busId"
  join schools s on s.id = b.school_id`);

const studentJson = (id: string): string => `json_build_object(
  'id', ${id}, 'name', name, 'classSection', class_section,
  'stopName', stop_name, 'stopOrder', stop_order)`;

const CONTENTS = statement<Contents>(`
  select version,
    array_to_json(case when $2::uuid is null
      then array(select ${studentJson('id')} from students where bus_id = $1 and active)
      else array(select ${studentJson('student_id')} from trip_riders where trip_id = $2)
    end) as students,
    array_to_json(array(
      select ${MARK_JSON} from marks m where trip_id = $2
      order by received_at, tapped_at, kind)) as marks,
    array_to_json(array(
      select student_id from marks
      where trip_id = $3 and kind = 'boarded' and not undone)) as "rodeInIds"
  from buses where id = $1`);

export async function readOutline(
  queries: Queries,
  tokenHash: string,
  utcDay: string,
): Promise<Outline | undefined> {
  const [outline] = await queries.run(OUTLINE, [tokenHash, utcDay]);
  return outline;
}

export async function readContents(
  queries: Queries,
  busId: string,
  trips: { shownId?: string; morningId?: string },
): Promise<Contents> {
  const [contents] = await queries.run(CONTENTS, [busId, trips.shownId, trips.morningId]);
  return contents as Contents;
}
