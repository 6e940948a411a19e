import type { ChildExcerpt } from '@school-transport/rules';
import { MOST_CHILDREN_FOUND, type ClockedSchool } from '@school-transport/types';
import { uniq } from 'es-toolkit';
import { wordPatterns } from '../../common/word-patterns';
import type { Queries } from '../../infra/database/database';
import { AWAITS_REVIEW, RIDER_CHILD } from '../../infra/database/schema/trips';
import { statement } from '../../infra/database/statement';
import { excerptOf, merged, namesakes, tripsOfFlags } from '../flags/excerpts.repository';
import { isAbout, isOpenAt, readFlags } from '../flags/flags.repository';
import { linesOfChildren } from '../flags/lines.repository';
import { readTrips } from '../flags/trip-facts.repository';

/** How far back a search looks for the last thing recorded of a child. It spans a summer break. */
const DAYS_SEARCHED = 120;

export interface Match {
  id: string;
  schoolId: string;
  /** The latest days on which they were marked and on which they boarded, and any corrected since. */
  dates: string[];
}

export interface Guest {
  tripId: string;
  matchedTo: string | null;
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

// A child who has left the roster may still be flagged, on a bus, or looked for after riding in.
const MATCHES = statement<Match>(`
  select c.id, c.school_id as "schoolId",
    array_to_json(array(
      select marked.day where marked.day is not null
      union (${latestDay("and kind = 'boarded'")})
      union select date from corrections where school_id = c.school_id and child_id = c.id
        and date > coalesce(marked.day, $3::date - ${DAYS_SEARCHED}))) as dates
  from (
    select * from students s
    where school_id = any($1::uuid[]) and search_key like all($2::text[]) and (active
      or exists (select from flags where child_id = s.id and closed_at is null offset 0)
      or exists (
        select from generate_series(0, 3) as back cross join lateral (
          select from trip_riders where date = $3::date - back and ${RIDER_CHILD} = s.id offset 0) r))
    order by search_key collate "C", id
    limit ${MOST_CHILDREN_FOUND + 1}
  ) c
  left join lateral (${latestDay('')}) marked (day) on true
  order by c.search_key collate "C", c.id`);

const GUEST_RIDES = statement<Guest>(`
  select r.trip_id as "tripId", r.matched_to as "matchedTo" from (
    select t.id from buses b
    cross join lateral (select id from trips where bus_id = b.id and date >= $3 offset 0) t
    where b.school_id = $1
    union all
    select trip_id from flags where school_id = $1 and closed_at is null and rider_id = $2) t
  cross join lateral (
    select * from trip_riders where trip_id = t.id and student_id = $2 and guest offset 0) r
  where not exists (select from students where id = $2 and school_id = $1)
  limit 1`);

const RIDERS = statement<{ id: string; rider: string }>(`
  select r.trip_id as id, r.student_id as rider from unnest($1::date[], $2::uuid[]) as w (day, child)
  cross join lateral (
    select * from trip_riders where date = w.day and ${RIDER_CHILD} = w.child offset 0) r
  union
  select trip_id, student_id from actions where ${AWAITS_REVIEW} and student_id = any($2::uuid[])`);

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
): Promise<Guest | undefined> {
  return (await tx.run(GUEST_RIDES, [schoolId, id, since]))[0];
}

/** These children on these days, and on any other on which they are flagged. */
export async function excerptOfChildren(
  tx: Queries,
  school: ClockedSchool,
  children: Pick<Match, 'id' | 'dates'>[],
  guest?: Guest & { id: string },
): Promise<ChildExcerpt> {
  await tx.keepToIndexes();
  const ids = children.map(({ id }) => id);
  const open = await readFlags(tx, isOpenAt(school.id, isAbout(ids, guest ? [guest.id] : [])));
  const days = [
    ...children.flatMap(({ id, dates }) => dates.map((date) => ({ date, childId: id }))),
    ...open.filter(({ childId }) => childId),
  ];
  const riders = await tx.run(RIDERS, [
    days.map(({ date }) => date),
    days.map(({ childId }) => childId),
  ]);
  if (guest) riders.push({ id: guest.tripId, rider: guest.id });
  const wanted = [
    ...riders.map(({ id, rider }) => ({ id, riders: [rider] })),
    ...tripsOfFlags(open),
  ];
  const trips = await readTrips(tx, school.id, merged(wanted));
  const dates = uniq([...days, ...trips].map(({ date }) => date));
  const lines = await linesOfChildren(
    tx,
    school.id,
    dates,
    uniq([...ids, ...riders.map(({ rider }) => rider)]),
  );
  const others = await namesakes(tx, school.id, open, trips);
  return { ...(await excerptOf(tx, school, trips, lines, [...ids, ...others])), open };
}
