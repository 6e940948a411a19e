import { pipeline } from 'node:stream/promises';
import { asCsv, type Batches, type Row } from '../../common/csv';
import { savePrivately } from './files';
import { printableJson } from './terminal';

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
