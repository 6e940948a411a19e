import type { BareTrip, WantedDay } from '@school-transport/rules';
import type { Queries } from '../../infra/database/database';
import { AWAITS_REVIEW } from '../../infra/database/schema/trips';
import { statement } from '../../infra/database/statement';

type Ids = string | null;

interface BareRow {
  id: string;
  riderIds: Ids;
  guestIds: Ids;
  matchedIds: Ids;
  refusedIds: Ids;
  listedIds: Ids;
  /** A line for each kind, which is followed by its riders. */
  standing: string | null;
}

// Plain text, because a city's 70,000 ids take twice as long to write and to read as JSON.
const joined = (column: string): string => `string_agg(${column}::text, ' ')`;

const BARE_TRIPS = statement<BareRow>(`
  select t.id, riders.*,
    (select string_agg(line, chr(10)) from (
      select kind || ' ' || ${joined('student_id')} as line from marks
      where trip_id = t.id and not undone group by kind) kinds) as standing,
    (select ${joined("distinct coalesce(student_id::text, '')")} from actions
      where trip_id = t.id and ${AWAITS_REVIEW}) as "refusedIds",
    (select ${joined('id')} from students where pm_bus_id = t.bus_id and active
      and t.direction = 'from_school' and t.state = 'completed') as "listedIds"
  from unnest($1::uuid[]) as wanted (id)
  cross join lateral (select * from trips where id = wanted.id offset 0) t
  cross join lateral (
    select ${joined('student_id')} filter (where not guest) as "riderIds",
      ${joined('student_id')} filter (where guest) as "guestIds",
      ${joined('matched_to')} as "matchedIds"
    from trip_riders where trip_id = t.id) riders`);

const CORRECTED = statement<WantedDay>(`
  select distinct date, child_id as "childId" from corrections
  where school_id = $1 and date = any($2::date[]) and child_id is not null`);

const LISTED_HOME = statement<WantedDay>(`
  select b.date, s.id as "childId" from json_to_recordset($1) as b (id uuid, date date)
  cross join lateral (select id from students where pm_bus_id = b.id and active offset 0) s`);

function bareTrip(row: BareRow): BareTrip {
  const split = (ids: Ids): string[] => ids?.split(' ').filter(Boolean) ?? [];
  const lines = (row.standing?.split('\n') ?? []).map(split);
  return {
    riderIds: split(row.riderIds),
    guestIds: split(row.guestIds),
    standing: Object.fromEntries(lines.map(([kind, ...ids]) => [kind, ids])),
    namedIds: [...split(row.matchedIds), ...split(row.refusedIds)],
    hasMore: row.guestIds !== null || row.refusedIds !== null,
    listedIds: split(row.listedIds),
  };
}

export async function bareTrips(tx: Queries, tripIds: string[]): Promise<Map<string, BareTrip>> {
  return new Map((await tx.run(BARE_TRIPS, [tripIds])).map((row) => [row.id, bareTrip(row)]));
}

export function correctedOn(tx: Queries, schoolId: string, dates: string[]): Promise<WantedDay[]> {
  return tx.run(CORRECTED, [schoolId, dates]);
}

/** Whom the roster gives each bus from school, each on the date given. */
export function listedHome(
  tx: Queries,
  buses: { id: string; date: string }[],
): Promise<WantedDay[]> {
  return tx.run(LISTED_HOME, [JSON.stringify(buses)]);
}
