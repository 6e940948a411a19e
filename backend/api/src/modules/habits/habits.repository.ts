import {
  DIRECTIONS,
  habitOf,
  MINUTE_MS,
  sameWeekdays,
  TRIPS_TIMED,
  type Habit,
} from '@school-transport/rules';
import type { Direction } from '@school-transport/types';
import { and, eq, min, not, sql } from 'drizzle-orm';
import { daySpan } from '../../common/school-clock';
import type { Queries } from '../../infra/database/database';
import { marks, trips } from '../../infra/database/schema';
import { statement } from '../../infra/database/statement';

/** How far back a bus's usual length looks. It spans a summer break. */
const DAYS_TIMED = 120;

const byDirection = (list: (direction: Direction) => string): string =>
  `json_build_object(${DIRECTIONS.map((way) => `'${way}', array(${list(way)})`).join()})`;

/** SQL for the lengths of a bus's latest trips before a date, by direction. */
export const lengthsSql = (busId: string, date: string): string =>
  byDirection(
    (way) => `
      select lasted_minutes from trips
      where bus_id = ${busId} and date < ${date} and date >= ${date} - ${DAYS_TIMED}
        and direction = '${way}' and state = 'completed' and lasted_minutes is not null
      order by date desc limit ${TRIPS_TIMED.most}`,
  );

export interface Lengths {
  lengths: Record<Direction, number[]>;
  longest: number | null;
}

interface BusHistory extends Lengths {
  id: string;
  starts: Record<Direction, { date: string; at: string }[]>;
}

// A bus that was said not to use the app is expected again once it has made a trip.
const HISTORIES = statement<BusHistory>(`
  with unused as materialized (
    select bus_id, direction, max(date) as date from corrections c
    where school_id = $1 and date >= $2::date - 21 and date < $2 and finding = 'ran_unrecorded'
      and not exists (
        select from corrections where school_id = $1 and date = c.date and closes = c.closes
          and bus_version > c.bus_version)
    group by bus_id, direction)
  select b.id, ${lengthsSql('b.id', '$2::date')} as lengths,
    (select longest_trip_minutes from schools where id = $1) as longest,
    ${byDirection(
      (way) => `
      select json_build_object('date', t.date, 'at', coalesce(
        (select min(received_at) from trip_openings where trip_id = t.id), t.started_at))
      from trips t
      where bus_id = b.id and date = any($3::date[]) and direction = '${way}' and state <> 'void'
        and not exists (
          select from unused u where u.bus_id = b.id and u.direction = '${way}' and not exists (
            select from trips where bus_id = b.id and date >= u.date and date < $2
              and direction = u.direction and state <> 'void'))`,
    )} as starts
  from buses b where b.school_id = $1`);

/** What each of a school's buses usually did, before this date. */
export async function readHabits(
  tx: Queries,
  { id: schoolId, timezone }: { id: string; timezone: string },
  date: string,
): Promise<Map<string, Record<Direction, Habit>>> {
  const dates = sameWeekdays(date);
  const midnights = new Map(dates.map((day) => [day, daySpan(timezone, day).startsAt]));
  const habitsOf = ({ lengths, starts, longest }: BusHistory): Record<Direction, Habit> => {
    const habit = (way: Direction): Habit => {
      const minutes = starts[way].map(
        ({ date, at }) => (Date.parse(at) - (midnights.get(date) ?? 0)) / MINUTE_MS,
      );
      return habitOf(way, { lengths: lengths[way], starts: minutes }, longest);
    };
    return { to_school: habit('to_school'), from_school: habit('from_school') };
  };
  const histories = await tx.run(HISTORIES, [schoolId, date, dates]);
  return new Map(histories.map((bus) => [bus.id, habitsOf(bus)]));
}

/** Call it as a trip ends. */
export async function noteLength({ db }: Queries, tripId: string): Promise<void> {
  const firstBoarding = db
    .select({ at: min(marks.markedAt) })
    .from(marks)
    .where(and(eq(marks.tripId, tripId), eq(marks.kind, 'boarded'), not(marks.undone)));
  const lastedMinutes = sql`round(extract(epoch from ${trips.endReceivedAt} - (${firstBoarding})) / 60)`;
  await db.update(trips).set({ lastedMinutes }).where(eq(trips.id, tripId));
}
