import { stringify } from 'csv-stringify/sync';
import { pipeline } from 'node:stream/promises';
import { savePrivately } from './files';
import { toSpreadsheetCell } from '@school-transport/roster';
import { printable, printableJson } from './terminal';

type Row<Column extends string> = Partial<Record<Column, unknown>>;
type Batches<Item> = AsyncIterable<Item[]> | Iterable<Item[]>;

/** A semicolon is quoted too, since Excel splits on it in much of the world. */
const CSV = { record_delimiter: '\r\n', quoted_match: ';' };
/** Nearly every cell: nothing in it needs hiding or guarding. */
const PLAIN = /^(\w[\w :./-]*)?$/;

function asText(value: unknown): string {
  const text = String(value ?? '');
  return PLAIN.test(text) ? text : toSpreadsheetCell(printable(text));
}

/** With a byte order mark and CRLF, which is how Excel knows UTF-8. */
async function* asCsv<Column extends string>(
  columns: readonly Column[],
  batches: Batches<Row<Column>>,
): AsyncGenerator<string> {
  const cellsOf = (row: Row<Column>): string[] => columns.map((column) => asText(row[column]));
  yield stringify([[...columns]], { ...CSV, bom: true });
  for await (const rows of batches) yield stringify(rows.map(cellsOf), CSV);
}

async function* asJson(batches: Batches<unknown>): AsyncGenerator<string> {
  let separator = '';
  yield '{"rows":[';
  for await (const rows of batches) {
    yield separator + rows.map(printableJson).join(',\n');
    separator = ',\n';
  }
  yield ']}\n';
}

/** Output already printed cannot be taken back, so a failure is written below it too. */
async function* markingFailure(text: AsyncIterable<string>): AsyncGenerator<string> {
  try {
    yield* text;
  } catch (error) {
    yield 'INCOMPLETE: this export was cut short\r\n';
    throw error;
  }
}

/** Streams rows to a file or to standard output, as CSV or JSON. */
export async function writeTable<Column extends string>(
  columns: readonly Column[],
  batches: Batches<Row<Column>>,
  { json, out }: { json?: boolean; out?: string },
): Promise<void> {
  const text = json ? asJson(batches) : asCsv(columns, batches);
  if (out) await savePrivately(out, text);
  else await pipeline(markingFailure(text), process.stdout, { end: false });
}
