import { getTableName, sql } from 'drizzle-orm';
import type { Database, Queries } from '../database/database';
import { MIGRATION_LOCK } from '../database/migration-lock';
import { FORMAT_VERSION } from '../database/prepare';
import { buses, guesses, storeInfo } from '../database/schema';
import type { Header } from './archive';
import { forgetOldAlerts } from './forget-old-alerts';
import { forgetSecrets, type Forgotten } from './forget-secrets';
import { loadRows } from './load-rows';
import {
  backedUpAt,
  dropSchema,
  LATEST_STEP,
  migrateBetween,
  quoted,
  stepOf,
} from './schema-steps';

/** A server that was only started, or had a failed sign-in, has rows in these. */
const NOT_DATA: string[] = [storeInfo, guesses].map(getTableName);

/** A running server shows as a connection that listens for other instances' hints. */
const RUNNING_SERVERS = `
  select from pg_stat_activity where datname = current_database() and query ilike 'listen %'`;

/**
 * A phone ignores a board with a lower version than its own, which may date from after the backup
 * or after an earlier restore. The time in milliseconds is above both: no bus changes that often.
 */
function liftVersions({ db }: Queries): Promise<unknown> {
  return db
    .update(buses)
    .set({ version: sql`greatest(${buses.version} + 1000000, ${Date.now()})` });
}

async function refuseUnlessEmpty(tx: Queries, step: number): Promise<void> {
  for (const { name } of backedUpAt(step).filter((table) => !NOT_DATA.includes(table.name))) {
    if ((await tx.runOnce(`select from ${quoted(name)} limit 1`)).length === 0) continue;
    throw new Error(
      'This database already has data. Set DATABASE_URL to an empty one, or unset it and name a new --data folder.',
    );
  }
  if ((await tx.runOnce(RUNNING_SERVERS)).length > 0) {
    throw new Error('A server is using this database. Stop every instance, then restore.');
  }
}

export interface Loaded {
  rows: number;
  /** Only after a restore without the secret. */
  forgotten?: Forgotten;
}

/**
 * Rebuilds the schema as the backup had it, fills it and then migrates, so a later release needs no
 * code for older backups. It is all one transaction.
 */
export function load(
  database: Database,
  header: Header,
  lines: AsyncIterable<string>,
  { hasSecret }: { hasSecret: boolean },
): Promise<Loaded> {
  return database.transaction(async (tx) => {
    await tx.runOnce('select pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    const step = await stepOf(tx);
    await refuseUnlessEmpty(tx, step);
    await dropSchema(tx, step);
    await migrateBetween(tx, 0, header.schema);
    const rows = await loadRows(tx, backedUpAt(header.schema), lines);
    await migrateBetween(tx, header.schema, LATEST_STEP);
    await tx.db.update(storeInfo).set({ formatVersion: FORMAT_VERSION });
    await liftVersions(tx);
    await forgetOldAlerts(tx, Date.now());
    return hasSecret ? { rows } : { rows, forgotten: await forgetSecrets(tx) };
  });
}
