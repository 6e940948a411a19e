import type { Schedule } from '@school-transport/rules';
import type { Queries } from '../../infra/database/database';
import { isoText, statement } from '../../infra/database/statement';

/** Rides and plans that had ended before this moment, or whose last day is before this, are left out. */
export interface Since {
  at: string;
  date: string;
}

const STOP = `'busId', x.bus_id, 'busNumber', (select number from buses where id = x.bus_id),
  'stopName', x.stop_name, 'stopOrder', x.stop_order`;

const WHEN = `'direction', x.direction, 'firstDay', x.first_day, 'lastDay', x.last_day,
  'weekdays', x.weekdays, 'madeAt', ${isoText('x.made_at')}, 'endedAt', ${isoText('x.ended_at')}`;

/** SQL for a row of `plans`, named x, as the API's Plan. */
export const PLAN_JSON = `json_build_object(
  'id', x.id, 'studentId', x.student_id, 'kind', x.kind, ${WHEN},
  'stop', case when x.bus_id is not null then json_build_object(${STOP}) end,
  'lateChange', x.late_change, 'rank', x.rank, 'madeBy', x.made_by, 'endedBy', x.ended_by)`;

/** The SQL parameters that hold a `Since`. */
const isRecent = ({ at, date }: Since): string =>
  `coalesce(x.ended_at, 'infinity') >= ${at} and coalesce(x.last_day, 'infinity') >= ${date}`;

/** SQL for the columns of a Schedule, given a row of `students` named s. */
export const scheduleSql = (since: Since): string => `s.id as "studentId",
  array_to_json(array(
    select json_build_object(${STOP}, ${WHEN}) from rides x
    where student_id = s.id and ${isRecent(since)})) as rides,
  array_to_json(array(
    select ${PLAN_JSON} from plans x where student_id = s.id and ${isRecent(since)})) as plans`;

/** SQL for the ids of the children whom a ride or a plan puts on a bus that `isBus` accepts. */
export const childrenOfBusSql = (isBus: string, since: Since): string => `
  select student_id from rides x where bus_id ${isBus} and ${isRecent(since)}
  union select student_id from plans x where bus_id ${isBus} and ${isRecent(since)}`;

const SINCE = { at: '$2::timestamptz', date: '$3::date' };

// Every Start reads these, and Today reads a whole school's, so they are prepared.
const schedulesWhere = (condition: string) =>
  statement<Schedule>(`select ${scheduleSql(SINCE)} from students s where ${condition}`);

const OF_CHILDREN = schedulesWhere('s.id = any($1::uuid[])');
const OF_SCHOOL = schedulesWhere('s.school_id = $1');
const OF_BUSES = schedulesWhere(
  `s.id = any(array(${childrenOfBusSql('= any($1::uuid[])', SINCE)}))`,
);

export function schedulesOfChildren(
  queries: Queries,
  ids: string[],
  since: Since,
): Promise<Schedule[]> {
  return queries.run(OF_CHILDREN, [ids, since.at, since.date]);
}

/** Everyone whom the school has or had. */
export function schedulesOfSchool(
  queries: Queries,
  schoolId: string,
  since: Since,
): Promise<Schedule[]> {
  return queries.run(OF_SCHOOL, [schoolId, since.at, since.date]);
}

/** The whole schedule of each child who has a ride or a plan on one of these buses. */
export function schedulesOfBuses(
  queries: Queries,
  busIds: string[],
  since: Since,
): Promise<Schedule[]> {
  return queries.run(OF_BUSES, [busIds, since.at, since.date]);
}
