import type { Queries } from '../../infra/database/database';
import { RIDER_CHILD } from '../../infra/database/schema';
import { statement } from '../../infra/database/statement';

/** SQL for whether a child boarded any bus to school on a date. */
export const rodeInSql = (child: string, date: string): string => `exists (
  select from (
    select trip_id, student_id from trip_riders where date = ${date} and ${RIDER_CHILD} = ${child}
  ) r
  where (select direction = 'to_school' and state <> 'void' from trips where id = r.trip_id)
    and exists (
      select from marks
      where (trip_id, student_id, kind) = (r.trip_id, r.student_id, 'boarded') and not undone))`;

const RODE_IN = statement<{ id: string }>(`
  select id from unnest($1::uuid[]) as id where ${rodeInSql('id', '$2')}`);

export async function whoRodeIn<Child extends { id: string }>(
  tx: Queries,
  children: Child[],
  date: string,
): Promise<Child[]> {
  if (children.length === 0) return [];
  const found = await tx.run(RODE_IN, [children.map(({ id }) => id), date]);
  const ids = new Set(found.map(({ id }) => id));
  return children.filter(({ id }) => ids.has(id));
}
