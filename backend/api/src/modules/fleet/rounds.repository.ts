import {
  addDays,
  Runs,
  type Delisting,
  type RoundFacts,
  type SchoolFacts,
} from '@school-transport/rules';
import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';

const ms = (column: string): string => `(date_part('epoch', ${column}) * 1000)::bigint`;

// Plain text and one scan of the index: JSON, bus by bus, takes twice as long.
const ROUNDS = statement<Omit<RoundFacts, 'trips'> & { trips: string }>(`
  select date, direction,
    string_agg(concat_ws(' ', bus_id, ${ms('started_at')}, ${ms('ended_at')}), ',') as trips
  from trips where bus_id = any(array(select id from buses where school_id = $1))
    and date >= $2 and state <> 'void'
  group by date, direction`);

const DELISTINGS = statement<Delisting>(`
  select distinct student_id as "childId", bus_id as "busId", ${ms('f.until')} as at
  from json_to_recordset($1) as d ("busId" uuid, since timestamptz, until timestamptz)
  cross join lateral (
    select * from former_rides where bus_id = d."busId" and direction = 'from_school'
      and until between d.since and d.until offset 0) f`);

function tripOf(text: string): RoundFacts['trips'][number] {
  const [busId = '', startedAt, endedAt] = text.split(' ');
  return [busId, Number(startedAt), endedAt ? Number(endedAt) : null];
}

/** When each bus ran today and yesterday, and who was taken off one that was overdue. */
export async function readRounds(
  tx: Queries,
  { school, now, buses }: Pick<SchoolFacts, 'school' | 'now' | 'buses'>,
): Promise<Pick<SchoolFacts, 'rounds' | 'delistings'>> {
  const rows = await tx.run(ROUNDS, [school.id, addDays(school.today, -1)]);
  const rounds = rows.map((round) => ({ ...round, trips: round.trips.split(',').map(tripOf) }));
  const delays = new Runs({ school, now, buses, rounds, trips: [], delistings: [] })
    .delaysHome()
    .map(({ busId, since, until }) => ({ busId, since: new Date(since), until: new Date(until) }));
  return { rounds, delistings: await tx.run(DELISTINGS, [JSON.stringify(delays)]) };
}
