import { toSpreadsheetCell } from '@school-transport/roster';
import { stringify } from 'csv-stringify/sync';
import { printable } from './printable';

export type Row<Column extends string> = Partial<Record<Column, unknown>>;
export type Batches<Item> = AsyncIterable<Item[]> | Iterable<Item[]>;

/** A semicolon is quoted too, since Excel splits on it in much of the world. */
const CSV = { record_delimiter: '\r\n', quoted_match: ';' };
/** Nearly every cell: nothing in it needs hiding or guarding. */
const PLAIN = /^(\w[\w :./-]*)?$/;

function asText(value: unknown): string {
  const text = String(value ?? '');
  return PLAIN.test(text) ? text : toSpreadsheetCell(printable(text));
}

/** With a byte order mark and CRLF, which is how Excel knows UTF-8. */
export async function* asCsv<Column extends string>(
  columns: readonly Column[],
  batches: Batches<Row<Column>>,
): AsyncGenerator<string> {
  const cellsOf = (row: Row<Column>): string[] => columns.map((column) => asText(row[column]));
  yield stringify([[...columns]], { ...CSV, bom: true });
  for await (const rows of batches) yield stringify(rows.map(cellsOf), CSV);
}
