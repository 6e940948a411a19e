import type { RosterRide, Schedule } from '@school-transport/rules';
import type { Plan } from '@school-transport/types';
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

/** SQL for whether a row x is recent enough. Here `at` and `date` are SQL too. */
const isRecent = ({ at, date }: Since): string =>
  `coalesce(x.ended_at, 'infinity') >= ${at} and coalesce(x.last_day, 'infinity') >= ${date}`;

/** Some children's rides and plans. Children who have the same ride share one entry. */
export interface StoredSchedules {
  ids: string[];
  rides: { ride: RosterRide; studentIds: string[] }[];
  plans: Plan[];
}

/** SQL for `StoredSchedules`, given an array of children's ids. */
export const schedulesSql = (ids: string, since: Since): string => `json_build_object(
  'ids', ${ids},
  'rides', array(
    select json_build_object(
      'ride', json_build_object(${STOP}, ${WHEN}), 'studentIds', array_agg(student_id))
    from rides x where student_id = any(${ids}) and ${isRecent(since)}
    group by stop_order, direction, bus_id, stop_name, first_day, last_day, weekdays, made_at, ended_at),
  'plans', array(
    select ${PLAN_JSON} from plans x where student_id = any(${ids}) and ${isRecent(since)}))`;

export function toSchedules({ ids, rides, plans }: StoredSchedules): Schedule[] {
  const byId = new Map<string, Schedule>(
    ids.map((studentId) => [studentId, { studentId, rides: [], plans: [] }]),
  );
  for (const { ride, studentIds } of rides) {
    for (const id of studentIds) byId.get(id)?.rides.push(ride);
  }
  for (const plan of plans) byId.get(plan.studentId)?.plans.push(plan);
  return [...byId.values()];
}

/** SQL for the ids of the children whom a ride or a plan puts on a bus that `isBus` accepts. */
export const childrenOfBusSql = (isBus: string, since: Since): string => `
  select student_id from rides x where bus_id ${isBus} and ${isRecent(since)}
  union select student_id from plans x where bus_id ${isBus} and ${isRecent(since)}`;

const SINCE = { at: '$2::timestamptz', date: '$3::date' };

type Reader<Which> = (queries: Queries, which: Which, since: Since) => Promise<Schedule[]>;

/** `children` selects their ids by $1. Every Start reads schedules, so the statement is prepared. */
function schedulesOf<Which>(children: string): Reader<Which> {
  const read = statement<{ stored: StoredSchedules }>(`
    select ${schedulesSql('chosen.ids', SINCE)} as stored
    from (select array(${children}) as ids offset 0) chosen`);
  return async (queries, which, { at, date }) =>
    (await queries.run(read, [which, at, date])).flatMap(({ stored }) => toSchedules(stored));
}

export const schedulesOfChildren = schedulesOf<string[]>(
  'select id from students where id = any($1::uuid[])',
);

/** Everyone whom the school has or had. */
export const schedulesOfSchool = schedulesOf<string>(
  'select id from students where school_id = $1',
);

/** The whole schedule of each child who has a ride or a plan on one of these buses. */
export const schedulesOfBuses = schedulesOf<string[]>(childrenOfBusSql('= any($1::uuid[])', SINCE));
