import type { Queries } from '../database/database';
import { isInvalidRow } from '../database/failures';
import { DamagedBackup, markerSchema, parseLine } from './archive';
import { quoted, type Table } from './schema-steps';

/** How to drop and remake the foreign keys and indexes. Primary and unique keys stay. */
const KEYS_AND_INDEXES = `
  select format('drop index %s', indexrelid::regclass) as drop, pg_get_indexdef(indexrelid) as make
  from pg_index
  where indrelid = any($1::regclass[])
    and not exists (select from pg_constraint where conindid = indexrelid)
  union all
  select format('alter table %s drop constraint %I', conrelid::regclass, conname),
    format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
  from pg_constraint where conrelid = any($1::regclass[]) and contype = 'f'`;

/** SQL that inserts a batch and counts it. Only names from our own schema reach it. */
function insertInto(table: Table | undefined, columns: string[]): string {
  if (!table || !columns.every((name) => Object.hasOwn(table.columns, name)))
    throw new DamagedBackup();
  const values = columns.map((name, place) => `(item ->> ${place})::${table.columns[name]?.type}`);
  return `
    with added as (
      insert into ${quoted(table.name)} (${columns.map(quoted).join()})
      select ${values.join()} from jsonb_array_elements($1) item returning 1)
    select count(*) from added`;
}

async function insertAll(
  tx: Queries,
  tables: Table[],
  lines: AsyncIterable<string>,
): Promise<number> {
  let insert: string | undefined;
  let rows = 0;
  let promised: number | undefined;
  for await (const line of lines) {
    if (insert && line.startsWith('[')) {
      const [batch] = await tx.runOnce<{ count: number }>(insert, [line]);
      rows += batch?.count ?? 0;
      continue;
    }
    const marker = parseLine(markerSchema, line);
    if ('end' in marker) promised = marker.rows;
    else
      insert = insertInto(
        tables.find(({ name }) => name === marker.table),
        marker.columns,
      );
  }
  if (rows !== promised) throw new DamagedBackup();
  return rows;
}

/** Keys and indexes are checked and built once at the end, so tables may come in any order. */
export async function loadRows(
  tx: Queries,
  tables: Table[],
  lines: AsyncIterable<string>,
): Promise<number> {
  const names = tables.map(({ name }) => quoted(name));
  const deferred = await tx.runOnce<{ drop: string; make: string }>(KEYS_AND_INDEXES, [names]);
  for (const { drop } of deferred) await tx.runOnce(drop);
  try {
    const rows = await insertAll(tx, tables, lines);
    await tx.runOnce(`analyze ${names.join()}`);
    for (const { make } of deferred) await tx.runOnce(make);
    return rows;
  } catch (error) {
    // The database meets a damaged row before the checksum at the end has been read.
    throw isInvalidRow(error) ? new DamagedBackup() : error;
  }
}
