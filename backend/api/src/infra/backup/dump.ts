import type { Database, Queries } from '../database/database';
import { readStoreInfo } from '../database/prepare';
import { ARCHIVE_FORMAT, ARCHIVE_KIND, writeArchive, type Header, type Marker } from './archive';
import { backedUpAt, quoted, stepOf, type Table } from './schema-steps';

const ROWS_PER_BATCH = 1000;

async function headerOf(tx: Queries): Promise<Header> {
  const stored = await readStoreInfo(tx);
  if (!stored)
    throw new Error('This database has never been used, so there is nothing to back up.');
  return {
    kind: ARCHIVE_KIND,
    format: ARCHIVE_FORMAT,
    schema: await stepOf(tx),
    createdAt: new Date().toISOString(),
    secretFingerprint: stored.secretFingerprint,
  };
}

/** Each row as a JSON array. */
async function* batchesOf(tx: Queries, { name, columns }: Table): AsyncGenerator<string[]> {
  const values = Object.keys(columns).map((column) => `${quoted(column)}::text`);
  await tx.runOnce(`declare dump no scroll cursor for
    select to_json(array[${values.join()}])::text as json from ${quoted(name)}`);
  for (;;) {
    const rows = await tx.runOnce<{ json: string }>(`fetch ${ROWS_PER_BATCH} from dump`);
    if (rows.length === 0) break;
    yield rows.map(({ json }) => json);
  }
  await tx.runOnce('close dump');
}

/** Writes one snapshot of the database to the file, and gives the number of rows. */
export function dump(database: Database, file: string): Promise<number> {
  return database.snapshot(async (tx) => {
    await tx.runOnce(`set local timezone = 'UTC'; set local datestyle = 'ISO'`);
    const header = await headerOf(tx);
    let rows = 0;
    async function* lines(): AsyncGenerator<string> {
      yield JSON.stringify(header);
      for (const table of backedUpAt(header.schema)) {
        const heading: Marker = { table: table.name, columns: Object.keys(table.columns) };
        yield JSON.stringify(heading);
        for await (const batch of batchesOf(tx, table)) {
          rows += batch.length;
          yield `[${batch.join()}]`;
        }
      }
      yield JSON.stringify({ end: true, rows } satisfies Marker);
    }
    await writeArchive(file, lines());
    return rows;
  });
}
