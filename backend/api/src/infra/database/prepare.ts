import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIR } from '../../config/paths';
import { Queries, type Database } from './database';
import { rootCause } from './failures';
import { storeInfo } from './schema';

/** Raise it with any migration that an earlier release could not work with. */
export const FORMAT_VERSION = 2;

export const MIGRATION_LOCK = 7_402_113;

type StoreInfo = typeof storeInfo.$inferSelect;

export async function readStoreInfo({ db }: Queries): Promise<StoreInfo | undefined> {
  const { rows } = await db.execute(sql`select to_regclass('store_info') as found`);
  return rows[0]?.found ? (await db.select().from(storeInfo))[0] : undefined;
}

function refuseForeignData(stored: StoreInfo, secretFingerprint: string): void {
  if (stored.formatVersion > FORMAT_VERSION) {
    throw new Error(
      `This database was written by a newer release (data format ${stored.formatVersion}; ` +
        `this release reads up to ${FORMAT_VERSION}). Upgrade school-transport.`,
    );
  }
  if (stored.secretFingerprint !== secretFingerprint) {
    throw new Error(
      'SERVER_SECRET is not the one this database was created with, so its driver codes and ' +
        'two-factor secrets could not be read. Set SERVER_SECRET to the original value.',
    );
  }
}

/** Drizzle's own message has the statement and not what was wrong. */
function explainMigration(cause: unknown): never {
  const { message } = rootCause(cause) as Error;
  throw new Error(
    `Cannot set up the database: ${message}. It must be this product's alone, and owned by its user.`,
    { cause },
  );
}

/** Checks that the data is ours to read and brings it up to date, one instance at a time. */
export async function prepareDatabase(
  database: Database,
  secretFingerprint: string,
): Promise<void> {
  const client = await database.pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    const locked = new Queries(client);
    const stored = await readStoreInfo(locked);
    if (stored) refuseForeignData(stored, secretFingerprint);
    await migrate(locked.db, { migrationsFolder: MIGRATIONS_DIR }).catch(explainMigration);
    const formatVersion = FORMAT_VERSION;
    if (stored) await locked.db.update(storeInfo).set({ formatVersion });
    else await locked.db.insert(storeInfo).values({ formatVersion, secretFingerprint });
  } finally {
    // Closing the connection releases its lock.
    client.release(true);
  }
}
