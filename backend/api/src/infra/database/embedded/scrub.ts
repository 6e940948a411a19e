import { existsSync } from 'node:fs';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type pg from 'pg';

const LOG_SEGMENT = /^[0-9A-F]{24}$/;

/** The tables that have ever lost or changed a row are not known after a crash, so this is all. */
const TABLES = `select format('%I', tablename) as name from pg_tables where schemaname = 'public'`;

const markerIn = (dataDir: string): string => join(dataDir, 'scrub-due');

/** Asked before rows are deleted, so that a crash cannot leave them in the files for good. */
export async function requestScrub(dataDir: string): Promise<void> {
  await writeFile(markerIn(dataDir), '');
}

/** Segments past the current one hold old entries, and wait to be written over. */
async function removeSpareSegments(client: pg.PoolClient, dataDir: string): Promise<void> {
  const { rows } = await client.query('select pg_walfile_name(pg_current_wal_insert_lsn()) as now');
  const folder = join(dataDir, 'database', 'pg_wal');
  for (const name of await readdir(folder)) {
    if (LOG_SEGMENT.test(name) && name > rows[0].now) await rm(join(folder, name));
  }
}

/**
 * A deleted row stays in its table's file, its indexes, the planner's samples and the log. This
 * writes all four afresh, a table at a time, so that requests are answered in between.
 */
export async function scrubIfDue(pool: pg.Pool, dataDir: string): Promise<void> {
  if (!existsSync(markerIn(dataDir))) return;
  const { rows } = await pool.query<{ name: string }>(TABLES);
  // ANALYZE leaves the old samples of a table that is now empty.
  await pool.query(`delete from pg_statistic where starelid in (
    select oid from pg_class where relnamespace = 'public'::regnamespace)`);
  for (const { name } of rows) await pool.query(`vacuum (full, analyze) ${name}`);
  await pool.query('vacuum full pg_statistic');
  const client = await pool.connect();
  try {
    await removeSpareSegments(client, dataDir);
    await client.query('select pg_switch_wal()');
    await client.query('checkpoint');
  } finally {
    client.release();
  }
  await rm(markerIn(dataDir), { force: true });
}
