import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIR } from '../../config/paths';
import { Queries, type Database } from './database';
import { rootCause } from './failures';
import { lockForMigration } from './migration-lock';
import { schools, storeInfo } from './schema';

/** Raise it with any migration that an earlier release could not work with. */
export const FORMAT_VERSION = 3;

/** The fingerprint after a restore without the secret. The next server to start gives its own. */
export const NO_SECRET_YET = '';

type StoreInfo = typeof storeInfo.$inferSelect;

export async function readStoreInfo({ db }: Queries): Promise<StoreInfo | undefined> {
  const { rows } = await db.execute(sql`select to_regclass('store_info') as found`);
  return rows[0]?.found ? (await db.select().from(storeInfo))[0] : undefined;
}

export async function hasSchool({ db }: Queries): Promise<boolean> {
  return (await db.select({ id: schools.id }).from(schools).limit(1)).length > 0;
}

function refuseForeignData(stored: StoreInfo, secretFingerprint: string): void {
  if (stored.formatVersion > FORMAT_VERSION) {
    throw new Error(
      `This database was written by a newer release (data format ${stored.formatVersion}; ` +
        `this release reads up to ${FORMAT_VERSION}). Upgrade school-transport.`,
    );
  }
  if (![secretFingerprint, NO_SECRET_YET].includes(stored.secretFingerprint)) {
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
    const locked = new Queries(client);
    await lockForMigration(locked);
    const stored = await readStoreInfo(locked);
    if (stored) refuseForeignData(stored, secretFingerprint);
    await migrate(locked.db, { migrationsFolder: MIGRATIONS_DIR }).catch(explainMigration);
    const info = { formatVersion: FORMAT_VERSION, secretFingerprint };
    if (stored) await locked.db.update(storeInfo).set(info);
    else await locked.db.insert(storeInfo).values(info);
  } finally {
    // Closing the connection releases its lock.
    client.release(true);
  }
}
