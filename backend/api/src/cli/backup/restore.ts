import { statSync } from 'node:fs';
import { Secrets } from '../../common/secrets';
import { localSecretPath, makeLocalSecret, readLocalSecret } from '../../config/local-secrets';
import { loadPlace, type Place, type SettingOptions } from '../../config/settings';
import { NewerBackup, readLines, takeHeader, type Header } from '../../infra/backup/archive';
import { load, type Loaded } from '../../infra/backup/load';
import { LATEST_STEP } from '../../infra/backup/schema-steps';
import { connectDatabase } from '../../infra/database/open';
import { NO_SECRET_YET } from '../../infra/database/prepare';

/** Whether the backup's secret was given. A different secret is refused, since it may be a typo. */
function isSecretGiven(
  header: Header,
  { databaseUrl, dataDir }: Place,
  env: NodeJS.ProcessEnv,
): boolean {
  const secret = env.SERVER_SECRET || (!databaseUrl && readLocalSecret(dataDir, 'SERVER_SECRET'));
  if (!secret || header.secretFingerprint === NO_SECRET_YET) return false;
  if (new Secrets(secret).fingerprint === header.secretFingerprint) return true;
  const orCopy = `, or unset it and copy that file to ${localSecretPath(dataDir, 'SERVER_SECRET')}`;
  throw new Error(
    'SERVER_SECRET is not the one this backup was made with. The old server has it in its ' +
      'environment, or in the file server-secret in its data folder. Set SERVER_SECRET to that ' +
      `value${databaseUrl ? '' : orCopy}. If it is lost, restore with SERVER_SECRET unset` +
      `${databaseUrl ? '' : ', into a new --data folder'}: that brings back the rosters and the register.`,
  );
}

export async function restore(
  file: string,
  options: SettingOptions,
  env: NodeJS.ProcessEnv,
): Promise<Loaded & { createdAt: string }> {
  const place = loadPlace(options, env);
  if (!statSync(file, { throwIfNoEntry: false })) throw new Error(`There is no file ${file}.`);
  const lines = readLines(file);
  try {
    const header = await takeHeader(lines);
    if (header.schema > LATEST_STEP) throw new NewerBackup();
    const hasSecret = isSecretGiven(header, place, env);
    const database = await connectDatabase(place);
    const loaded = await load(database, header, lines, { hasSecret }).finally(() =>
      database.close(),
    );
    if (!hasSecret && !place.databaseUrl) makeLocalSecret(place.dataDir, 'SERVER_SECRET');
    return { ...loaded, createdAt: header.createdAt };
  } finally {
    await lines.return();
  }
}
