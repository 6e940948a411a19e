import { existsSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import { hasEmbeddedDatabase } from '../../config/local-secrets';
import { loadPlace, type Place, type SettingOptions } from '../../config/settings';
import { readLines, takeHeader } from '../../infra/backup/archive';
import { dump } from '../../infra/backup/dump';
import { withLiveCopy } from '../../infra/database/embedded/live-copy';
import { connectDatabase } from '../../infra/database/open';

/** An earlier backup may be replaced, and nothing else. */
async function checkDestination(file: string): Promise<void> {
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  const found = statSync(file, { throwIfNoEntry: false });
  if (!found || (found.isFile() && found.size === 0)) return;
  const lines = readLines(file);
  const isBackup = found.isFile() && (await takeHeader(lines).catch(() => false));
  await lines.return();
  if (!isBackup) throw new Error(`${file} exists and is not a backup. Choose another name.`);
}

async function dumpFrom(place: Place, file: string): Promise<number> {
  const database = await connectDatabase(place);
  return dump(database, file).finally(() => database.close());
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
  await checkDestination(file);
  if (place.databaseUrl) return dumpFrom(place, file);
  return withLiveCopy(place.dataDir, (dataDir) => dumpFrom({ dataDir }, file));
}
