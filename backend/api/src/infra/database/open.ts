import type { Place } from '../../config/settings';
import { Database } from './database';
import { rootCause } from './failures';
import { createPool } from './pool';
import { prepareDatabase } from './prepare';

async function connectToServer(databaseUrl: string): Promise<Database> {
  const database = new Database(createPool({ connectionString: databaseUrl }));
  try {
    await database.pool.query('select 1');
    return database;
  } catch (error) {
    await database.close();
    const { message, code } = rootCause(error) as NodeJS.ErrnoException;
    throw new Error(`Cannot connect to the database at DATABASE_URL: ${message || code}`);
  }
}

/** Connects without looking at what the database holds. */
export async function connectDatabase({ databaseUrl, dataDir }: Place): Promise<Database> {
  if (databaseUrl) return connectToServer(databaseUrl);
  const { openEmbedded } = await import('./embedded/open-embedded');
  return openEmbedded(dataDir);
}

/** Connects, refuses data that is newer or under another secret, and migrates. */
export async function openDatabase(place: Place, secretFingerprint: string): Promise<Database> {
  const database = await connectDatabase(place);
  try {
    await prepareDatabase(database, secretFingerprint);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
