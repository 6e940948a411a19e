import type { Queries } from './database';
import { statement } from './statement';

/** Answers any number of inputs in one round trip: each in its place, or null. */
export type Lookup<Input, Output> = (
  queries: Queries,
  inputs: Input[],
  ...values: unknown[]
) => Promise<(Output | null)[]>;

/**
 * `answer` selects at most one JSON value for an input, whose `columns` it finds in `r`. Other
 * values begin at $2. The inputs go as JSON because PostgreSQL plans afresh for each short array,
 * and the answers because Node reads one value sooner than many rows.
 */
export function lookup<Input, Output>(columns: string, answer: string): Lookup<Input, Output> {
  const all = statement<{ answers: (Output | null)[] }>(`
    select array_to_json(array(
      select (${answer})
      from rows from (json_to_recordset($1) as (${columns})) with ordinality r
      order by r.ordinality)) as answers`);
  return async (queries, inputs, ...values) => {
    const [row] = await queries.run(all, [JSON.stringify(inputs), ...values]);
    return row?.answers ?? [];
  };
}
