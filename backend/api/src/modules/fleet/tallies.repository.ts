import { kindsOfPart } from '@school-transport/rules';
import type { Tally } from '@school-transport/types';
import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';

const oneOf = (kinds: string[]): string => `kind in ('${kinds.join("', '")}')`;
const LEFT_EARLY = oneOf(kindsOfPart('leaving').filter((kind) => kind !== 'dropped'));

const hasBoarded = (rider: string): string => `exists (
  select from marks where trip_id = t.id and student_id = ${rider} and kind = 'boarded' and not undone
  offset 0)`;

const TALLIES = statement<Tally & { id: string }>(`
  select t.id, m.*, (select count(*) from trip_riders where trip_id = t.id) - (
      select count(*) from trip_riders r
      where trip_id = t.id and guest and not ${hasBoarded('r.student_id')}) as total
  from unnest($1::uuid[]) as t (id)
  cross join lateral (
    select count(*) filter (where kind = 'boarded') as boarded,
      count(*) filter (where kind = 'dropped') as dropped,
      count(*) filter (where ${LEFT_EARLY}) as "leftEarly",
      count(*) filter (where ${oneOf(kindsOfPart('excuse'))} and not ${hasBoarded('m.student_id')})
        as "notRiding"
    from marks m where trip_id = t.id and not undone
  ) m`);

/** What `tally` would give for each trip, without sending its children. */
export async function talliesOf(tx: Queries, tripIds: string[]): Promise<Map<string, Tally>> {
  const rows = await tx.run(TALLIES, [tripIds]);
  return new Map(rows.map(({ id, ...tally }) => [id, tally]));
}
