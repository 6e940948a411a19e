import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { hasEmbeddedDatabase } from '../../config/local-secrets';
import { loadPlace, type Place, type SettingOptions } from '../../config/settings';
import { dump } from '../../infra/backup/dump';
import { schoolsAtStake } from '../../infra/backup/earlier-backup';
import type { Database } from '../../infra/database/database';
import { withLiveCopy } from '../../infra/database/embedded/live-copy';
import { connectDatabase } from '../../infra/database/open';
import { readStoreInfo } from '../../infra/database/prepare';
import { schools } from '../../infra/database/schema';

const CHECK_PLACE = 'Check --data and DATABASE_URL';

/** A school is never deleted and its id is random, so the schools tell one database from another. */
async function refuseWrongDatabase(
  database: Database,
  file: string,
  atStake: string[],
): Promise<void> {
  const isOurs = await readStoreInfo(database);
  const found = isOurs ? await database.db.select({ id: schools.id }).from(schools) : [];
  if (found.length === 0) {
    throw new Error(`This database has no school, so there is nothing to back up. ${CHECK_PLACE}.`);
  }
  const ids = new Set(found.map(({ id }) => id));
  if (atStake.every((id) => ids.has(id))) return;
  throw new Error(
    `${file} is a backup of schools that this database does not have, so it was kept. ` +
      `${CHECK_PLACE}, or choose another name.`,
  );
}

/** Gives the number of rows saved. */
export async function backup(
  file: string,
  options: SettingOptions,
  env: NodeJS.ProcessEnv,
): Promise<number> {
  const place = loadPlace(options, env);
  if (!place.databaseUrl && !hasEmbeddedDatabase(place.dataDir)) {
    throw new Error(
      `There is no database in ${place.dataDir}. Name the server's folder with --data, or set DATABASE_URL.`,
    );
  }
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  const atStake = await schoolsAtStake(file);

  async function dumpFrom(source: Place): Promise<number> {
    const database = await connectDatabase(source);
    try {
      await refuseWrongDatabase(database, file, atStake);
      return await dump(database, file);
    } finally {
      await database.close();
    }
  }
  if (place.databaseUrl) return dumpFrom(place);
  return withLiveCopy(place.dataDir, (dataDir) => dumpFrom({ dataDir }));
}
