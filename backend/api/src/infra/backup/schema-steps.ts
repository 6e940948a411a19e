import { getTableName } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../../config/paths';
import type { Queries } from '../database/database';
import { failureCounts, socketIoAttachments } from '../database/schema';

/** A step is the schema after so many migrations. */
const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
export const LATEST_STEP = migrations.length;

/** Drizzle's own record, which `serve` reads. */
const HISTORY = 'drizzle.__drizzle_migrations';

/** What these hold matters for an hour at most. */
const NOT_BACKED_UP: string[] = [failureCounts, socketIoAttachments].map(getTableName);

export const quoted = pg.escapeIdentifier;

export interface Table {
  name: string;
  columns: Record<string, { name: string; type: string }>;
}

/** From Drizzle's snapshot, so a new table or column is included, and other people's are not. */
function tablesAt(step: number): Table[] {
  if (step === 0) return [];
  const file = join(MIGRATIONS_DIR, 'meta', `${String(step - 1).padStart(4, '0')}_snapshot.json`);
  const { tables } = JSON.parse(readFileSync(file, 'utf8')) as { tables: Record<string, Table> };
  return Object.values(tables);
}

export function backedUpAt(step: number): Table[] {
  return tablesAt(step).filter(({ name }) => !NOT_BACKED_UP.includes(name));
}

export async function stepOf(tx: Queries): Promise<number> {
  const found = await tx.runOnce('select where to_regclass($1) is not null', [HISTORY]);
  const step = found.length > 0 ? (await tx.runOnce(`select from ${HISTORY}`)).length : 0;
  if (step <= LATEST_STEP) return step;
  throw new Error('This database was written by a newer release. Upgrade school-transport.');
}

/** Takes the database back to step 0. */
export async function dropSchema(tx: Queries, step: number): Promise<void> {
  const names = tablesAt(step).map(({ name }) => quoted(name));
  await tx.runOnce(`
    drop table if exists ${[HISTORY, ...names].join()};
    create schema if not exists drizzle;
    create table ${HISTORY} (id serial primary key, hash text not null, created_at bigint)`);
}

/** Drizzle's migrator can neither stop at a step nor join a transaction. */
export async function migrateBetween(tx: Queries, from: number, to: number): Promise<void> {
  for (const { sql, hash, folderMillis } of migrations.slice(from, to)) {
    for (const text of sql) await tx.runOnce(text);
    await tx.runOnce(`insert into ${HISTORY} (hash, created_at) values ($1, $2)`, [
      hash,
      folderMillis,
    ]);
  }
}
