import type { Place } from '../../config/settings';
import type { Database } from './database';
import { checkServer, connectPatiently, connectWithDeadlines } from './postgres';
import { prepareDatabase } from './prepare';

/** Connects without looking at what the database holds. */
export async function connectDatabase({ databaseUrl, dataDir }: Place): Promise<Database> {
  if (databaseUrl) {
    await checkServer(databaseUrl);
    return connectPatiently(databaseUrl);
  }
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

/** The same, and then nothing waits without a deadline. The embedded database has no rivals. */
export async function openForServing(place: Place, secretFingerprint: string): Promise<Database> {
  const database = await openDatabase(place, secretFingerprint);
  if (!place.databaseUrl) return database;
  await database.close();
  return connectWithDeadlines(place.databaseUrl);
}
