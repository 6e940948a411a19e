import type { Bus, Mark, Student, Trip } from '@school-transport/types';
import { driverSessionSql, type DriverSessionRow } from '../../common/access/driver-access';
import { schoolJson, type StoredSchool } from '../../common/clocked-school';
import type { Queries } from '../../infra/database/database';
import { byPosition, type Positioned } from '../../infra/database/grouped';
import { statement } from '../../infra/database/statement';
import { MARK_JSON, TRIP_JSON } from './json-shapes';

/** A driver's session, and enough of its bus for the rules to choose the trip. */
export interface Outline extends DriverSessionRow {
  bus: Bus;
  school: StoredSchool;
  /** The open trip, and those whose date is today in any timezone. */
  trips: Trip[];
}

export interface Contents {
  version: number;
  students: Student[];
  marks: Mark[];
  rodeInIds: string[];
}

const OUTLINES = statement<Outline & Positioned>(`
  select r.position::int - 1 as position, d.*,
    json_build_object(
      'id', b.id, 'number', b.number, 'routeName', b.route_name, 'capacity', b.capacity) as bus,
    ${schoolJson('s')} as school,
    array_to_json(array(
      select ${TRIP_JSON} from (
        select * from trips where bus_id = b.id and state = 'in_progress'
        union all
        select * from trips
        where bus_id = b.id and state = 'completed' and date between $2::date - 1 and $2::date + 1
      ) t order by t.started_at)) as trips
  from unnest($1::text[]) with ordinality as r(hash, position)
  cross join lateral (${driverSessionSql('r.hash')} limit 1) d
  cross join lateral (select * from buses where id = d."busId" limit 1) b
  cross join lateral (select * from schools where id = d."schoolId" limit 1) s`);

const studentJson = (id: string): string => `json_build_object(
  'id', ${id}, 'name', name, 'classSection', class_section,
  'stopName', stop_name, 'stopOrder', stop_order)`;

// With no trip to show there was no morning trip either, so nobody rode in.
const BUS_LIST = statement<Contents>(`
  select version, '[]'::json as marks, '[]'::json as "rodeInIds",
    array_to_json(array(
      select ${studentJson('id')} from students where bus_id = $1 and active)) as students
  from buses where id = $1`);

const TRIP_CONTENTS = statement<Contents>(`
  select version,
    array_to_json(array(
      select ${studentJson('student_id')} from trip_riders where trip_id = $2)) as students,
    array_to_json(array(
      select ${MARK_JSON} from marks m where trip_id = $2
      order by received_at, tapped_at, kind)) as marks,
    array_to_json(array(
      select student_id from marks
      where trip_id = $3 and kind = 'boarded' and not undone)) as "rodeInIds"
  from buses where id = $1`);

/** One round trip for any number of tokens. An unknown one gets undefined. */
export async function readOutlines(
  queries: Queries,
  tokenHashes: string[],
  utcDay: string,
): Promise<(Outline | undefined)[]> {
  return byPosition(await queries.run(OUTLINES, [tokenHashes, utcDay]));
}

export async function readContents(
  queries: Queries,
  busId: string,
  trips: { shownId?: string; morningId?: string },
): Promise<Contents> {
  const [contents] = await (trips.shownId
    ? queries.run(TRIP_CONTENTS, [busId, trips.shownId, trips.morningId])
    : queries.run(BUS_LIST, [busId]));
  return contents as Contents;
}
