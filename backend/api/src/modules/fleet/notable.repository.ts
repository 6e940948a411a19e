import { isForgotten, Runs, type TripFacts } from '@school-transport/rules';
import type { Queries } from '../../infra/database/database';
import { AWAITS_REVIEW } from '../../infra/database/schema/trips';
import { statement } from '../../infra/database/statement';
import type { WantedDay } from './facts.repository';
import type { Outline } from './outline.repository';

/**
 * A child's day as a number, with a few bits to count each of these things. Two ordinary children
 * with the same number are in the same groups of Today, so the rules need to see only one of them.
 */
const COUNTED = [
  'in',
  'ridingIn',
  'leftOpenIn',
  'excusedIn',
  'boardedHome',
  'droppedHome',
  'ridingHome',
  'droppedRiding',
  'excusedHome',
  'due',
  'unusual',
] as const;
type Counted = (typeof COUNTED)[number];

/** No child is on 15 trips in a day. The sum must fit a double, which is the quickest to add. */
const BITS = 4;
const one = (thing: Counted): string => `${2 ** (COUNTED.indexOf(thing) * BITS)}::float8`;
const count = (thing: Counted): string =>
  `(shape::bigint >> ${COUNTED.indexOf(thing) * BITS} & ${2 ** BITS - 1})`;

// `running` is false for a trip that is open too long, whose children must be named.
const EVENTS = `
  select t.date, m.student_id as child, case
      when m.kind = 'boarded' then case
        when t.home then case when t.running then ${one('ridingHome')} else ${one('boardedHome')} end
        when t.running then ${one('ridingIn')} when t.open then ${one('leftOpenIn')} else ${one('in')} end
      when m.kind = 'dropped' then
        case when t.running then ${one('droppedRiding')} else ${one('droppedHome')} end
      when m.kind in ('absent', 'collected', 'staying') then
        case when t.home then ${one('excusedHome')} else ${one('excusedIn')} end
      else ${one('unusual')} end as weight
  from watched t
  cross join lateral (select student_id, kind from marks where trip_id = t.id and not undone offset 0) m
  union all
  select t.date, r.student_id, ${one('due')} from watched t
  cross join lateral (select student_id from trip_riders where trip_id = t.id offset 0) r
  where t.due or (t.home and t.open and exists (
    select from marks where trip_id = t.id and kind = 'dropped' and not undone offset 0))
  union all
  select b.date, s.id, ${one('due')} from json_to_recordset($2) as b (id uuid, date date)
  cross join lateral (select id from students where pm_bus_id = b.id and active offset 0) s
  union all
  select date, child, ${one('unusual')} from (
    select t.date, unnest(array[r.student_id, r.matched_to]) as child from watched t
    cross join lateral (select * from trip_riders where trip_id = t.id and guest offset 0) r
    union
    select t.date, a.student_id from watched t
    cross join lateral (select * from actions where trip_id = t.id and ${AWAITS_REVIEW} offset 0) a
    union
    select date, child_id from corrections where school_id = $3 and date = any($4::date[])
  ) named where child is not null`;

// An earlier day's trips to school may be settled and unread, so there anyone may have ridden in.
const IS_NOTABLE = `
  ${count('unusual')} > 0 or ${count('boardedHome')} > ${count('droppedHome')}
  or (${count('due')} > 0 and (date < $5 or ${count('in')} + ${count('leftOpenIn')} > 0)
    and ${count('boardedHome')} + ${count('ridingHome')} + ${count('excusedHome')} = 0)`;

const NOTABLE = statement<WantedDay>(`
  with watched as (
    select * from json_to_recordset($1)
      as t (id uuid, date date, home boolean, open boolean, running boolean, due boolean)
  ), shapes as (
    select date, shape, array_agg(child) as children from (
      select date, child, sum(weight) as shape from (${EVENTS}) events group by date, child
    ) days group by date, shape
  )
  select date, unnest(case when notable then children else children[1:1] end) as "childId",
    case when not notable then cardinality(children) end as "standsFor"
  from (select *, ${IS_NOTABLE} as notable from shapes) judged where notable or date = $5`);

/**
 * Every child of the school who may be flagged, and one of each kind of ordinary child today. It
 * may name too many, but never too few.
 */
export function notableDays(
  tx: Queries,
  outline: Outline,
  trips: TripFacts[],
): Promise<WantedDay[]> {
  const { school, now, buses } = outline;
  const runs = new Runs(outline);
  const isDue = (busId: string, date: string): boolean =>
    runs.isFresh(date, runs.homeRunDueSince(busId, date));
  const watched = trips.map((trip) => {
    const { id, busId, date, direction, state } = trip;
    const [home, open] = [direction === 'from_school', state === 'in_progress'];
    // An open trip is also due once it has made a drop, which the outline does not tell.
    const due = home && state !== 'void' && isDue(busId, date);
    return { id, date, home, open, running: open && !isForgotten(trip, now), due };
  });
  const isWatched = new Set(trips);
  const ranOn = new Set([...outline.rounds, ...trips].map(({ date }) => date));
  const dueBuses = [runs.yesterday, runs.today].flatMap((date) =>
    buses.flatMap(({ id }) => {
      const trip = runs.tripOf(id, date, 'from_school');
      // An open trip has everyone on the list as its riders. With no trip at all, nobody rode in.
      const mayBeMissed = trip ? trip.endedAt && isWatched.has(trip) : ranOn.has(date);
      return mayBeMissed && isDue(id, date) ? { id, date } : [];
    }),
  );
  const dates = [...new Set([runs.yesterday, runs.today, ...trips.map(({ date }) => date)])];
  const lists = [watched, dueBuses].map((list) => JSON.stringify(list));
  return tx.run(NOTABLE, [...lists, school.id, dates, school.today]);
}
