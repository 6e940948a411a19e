import { pipeline } from 'node:stream/promises';
import { savePrivately } from './files';
import { toSpreadsheetCell } from './spreadsheet-cell';
import { printable, printableJson } from './terminal';

type Row<Column extends string> = Partial<Record<Column, unknown>>;
type Batches<Item> = AsyncIterable<Item[]> | Iterable<Item[]>;

const BYTE_ORDER_MARK = '\ufeff';
/** Nearly every cell: nothing in it needs hiding, guarding or quoting. */
const PLAIN = /^(\w[\w :./-]*)?$/;

function csvCell(text: string): string {
  if (PLAIN.test(text)) return text;
  const cell = toSpreadsheetCell(printable(text));
  return /[",;]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
}

/** With a byte order mark and CRLF, which is how Excel knows UTF-8. */
async function* asCsv<Column extends string>(
  columns: readonly Column[],
  batches: Batches<Row<Column>>,
): AsyncGenerator<string> {
  const lineOf = (row: Row<Column>): string =>
    `${columns.map((column) => csvCell(String(row[column] ?? ''))).join()}\r\n`;
  yield `${BYTE_ORDER_MARK}${columns.join()}\r\n`;
  for await (const rows of batches) yield rows.map(lineOf).join('');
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
