import { createHash } from 'node:crypto';

/** SQL that each connection prepares once. `Row` is what its author says it returns. */
export interface Statement<Row> {
  readonly name: string;
  readonly text: string;
  readonly row?: Row;
}

export function statement<Row = never>(text: string): Statement<Row> {
  return { name: createHash('sha256').update(text).digest('hex').slice(0, 32), text };
}

/** SQL for a moment as the API writes it. Only needed inside JSON built by the database. */
export function isoText(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
