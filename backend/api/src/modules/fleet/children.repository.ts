import { MOST_CHILDREN_FOUND } from '@school-transport/types';
import { wordPatterns } from '../../common/word-patterns';
import type { Queries } from '../../infra/database/database';
import { RIDER_CHILD } from '../../infra/database/schema/trips';
import { statement } from '../../infra/database/statement';

/** How far back a search looks for the last thing recorded of a child. It spans a summer break. */
const DAYS_SEARCHED = 120;

export interface Match {
  id: string;
  schoolId: string;
  /** The latest days on which they were marked and on which they boarded, and any corrected since. */
  dates: string[];
}

const latestDay = (kinds: string): string => `
  select $3::date - back from generate_series(0, ${DAYS_SEARCHED}) as back
  where exists (
    select from (
      select trip_id, student_id from trip_riders
      where date = $3::date - back and ${RIDER_CHILD} = c.id offset 0) r
    where exists (
      select from marks
      where trip_id = r.trip_id and student_id = r.student_id and not undone ${kinds} offset 0)
    offset 0)
  limit 1`;

// A child who has left the roster may still be on a bus, or flagged: on a watched trip, or for a run
// that has no trip, after riding in on the school's today or yesterday.
const MATCHES = statement<Match>(`
  with watched as materialized (
    select t.id, t.date from buses b
    cross join lateral (select * from trips where bus_id = b.id and watch = 'all' offset 0) t
    where b.school_id = any($1::uuid[])
  ), watched_days as materialized (
    select date from watched union select $3::date - back from generate_series(0, 3) as back)
  select c.id, c.school_id as "schoolId",
    array_to_json(array(
      select marked.day where marked.day is not null
      union (${latestDay("and kind = 'boarded'")})
      union select date from corrections where school_id = c.school_id and child_id = c.id
        and date > coalesce(marked.day, $3::date - ${DAYS_SEARCHED}))) as dates
  from (
    select * from students s
    where school_id = any($1::uuid[]) and search_key like all($2::text[]) and (active or exists (
      select from watched_days d
      cross join lateral (
        select trip_id from trip_riders where date = d.date and ${RIDER_CHILD} = s.id offset 0) r
      where d.date >= $3::date - 3 or r.trip_id in (select id from watched)))
    order by search_key collate "C", id
    limit ${MOST_CHILDREN_FOUND + 1}
  ) c
  left join lateral (${latestDay('')}) marked (day) on true
  order by c.search_key collate "C", c.id`);

const GUEST_RIDES = statement<{ tripId: string; matchedTo: string | null }>(`
  select r.trip_id as "tripId", r.matched_to as "matchedTo" from buses b
  cross join lateral (
    select id from trips where bus_id = b.id and date >= $3
    union all
    select id from trips where bus_id = b.id and watch = 'all' and date < $3) t
  cross join lateral (
    select * from trip_riders where trip_id = t.id and student_id = $2 and guest offset 0) r
  where b.school_id = $1 and not exists (select from students where id = $2 and school_id = $1)
  limit 1`);

/** One more than is shown, if there are so many. `latest` is no earlier than any school's today. */
export async function matchingChildren(
  tx: Queries,
  schoolIds: string[],
  typed: string,
  latest: string,
): Promise<Match[]> {
  await tx.keepToIndexes();
  const patterns = wordPatterns(typed);
  return patterns.length > 0 ? tx.run(MATCHES, [schoolIds, patterns, latest]) : [];
}

/** The trip of the school's guest with this id, unless the id is one of its students'. */
export async function guestWithId(
  tx: Queries,
  schoolId: string,
  id: string,
  since: string,
): Promise<{ tripId: string; matchedTo: string | null } | undefined> {
  return (await tx.run(GUEST_RIDES, [schoolId, id, since]))[0];
}
