import { MOST_CHILDREN_FOUND, type FoundChild, type FoundChildren } from '@school-transport/types';
import { wordPatterns } from '../../common/word-patterns';
import { clocked, schoolJson, type StoredSchool } from '../../common/clocked-school';
import type { Queries } from '../../infra/database/database';
import { MARK_WEEK } from '../../infra/database/schema/trips';
import { isoText, statement } from '../../infra/database/statement';

// The index is by week, so this steps back a week at a time and stops at the first with a mark.
const LAST_TRIP = `
  select trip_id from generate_series(
      (select max(${MARK_WEEK}) from marks), (select min(${MARK_WEEK}) from marks), '-1 week'
    ) with ordinality weeks(week, back),
    lateral (
      select trip_id from marks where ${MARK_WEEK} = week and student_id = c.id and not undone
      order by marked_at desc limit 1) latest
  order by back limit 1`;

// Within a trip a drop follows its boarding, whatever the phones' clocks said.
const LAST_EVENT = `
  select json_build_object('kind', m.kind, 'at', ${isoText('m.marked_at')},
    'direction', t.direction, 'busNumber', t.bus_number)
  from marks m
  join trips t on t.id = m.trip_id
  where m.student_id = c.id and not m.undone and m.trip_id = (${LAST_TRIP})
  order by m.kind = 'dropped' desc limit 1`;

// A child whom the office takes off the roster mid-trip may still be on the bus.
const ON_RUNNING_TRIP = `exists (
  select from trip_riders where student_id = s.id
    and trip_id = (select id from trips where bus_id = s.bus_id and state = 'in_progress'))`;

const MATCHES = statement<Omit<FoundChild, 'school'> & { school: StoredSchool }>(`
  select c.id, c.name, c.class_section as "classSection", c.stop_name as "stopName",
    c.stop_order as "stopOrder",
    (select ${schoolJson('s')} from schools s where id = c.school_id) as school,
    (select json_build_object('id', id, 'number', number, 'routeName', route_name,
      'capacity', capacity) from buses where id = c.bus_id) as bus,
    (${LAST_EVENT}) as "lastEvent"
  from (
    select * from students s
    where school_id = any($1::uuid[]) and search_key like all($2::text[])
      and (active or ${ON_RUNNING_TRIP})
    order by search_key collate "C", id
    limit ${MOST_CHILDREN_FOUND + 1}
  ) c
  order by c.search_key collate "C", c.id`);

export async function findChildren(
  queries: Queries,
  schoolIds: string[],
  typed: string,
  now: number,
): Promise<FoundChildren> {
  const patterns = wordPatterns(typed);
  const matches = patterns.length > 0 ? await queries.run(MATCHES, [schoolIds, patterns]) : [];
  const children = matches
    .slice(0, MOST_CHILDREN_FOUND)
    .map((child) => ({ ...child, school: clocked(child.school, now) }));
  return { children, more: matches.length > children.length };
}
