import { statSync } from 'node:fs';
import { Secrets } from '../../common/secrets';
import { localSecretPath, readLocalSecret } from '../../config/local-secrets';
import { loadPlace, type Place, type SettingOptions } from '../../config/settings';
import { NewerBackup, readLines, takeHeader, type Header } from '../../infra/backup/archive';
import { load } from '../../infra/backup/load';
import { LATEST_STEP } from '../../infra/backup/schema-steps';
import { connectDatabase } from '../../infra/database/open';

/** Unlike `serve`, this never makes a secret: a new one could only be wrong. */
function checkSecret(
  header: Header,
  { databaseUrl, dataDir }: Place,
  env: NodeJS.ProcessEnv,
): void {
  const secret = env.SERVER_SECRET || (!databaseUrl && readLocalSecret(dataDir, 'SERVER_SECRET'));
  if (secret && new Secrets(secret).fingerprint === header.secretFingerprint) return;
  const fault = secret ? 'is not the one this backup was made with' : 'is needed to restore';
  const orCopy = `, or unset it and copy that file to ${localSecretPath(dataDir, 'SERVER_SECRET')}`;
  throw new Error(
    `SERVER_SECRET ${fault}. The old server has it in its environment, or in the file ` +
      `server-secret in its data folder. Set SERVER_SECRET to that value${databaseUrl ? '' : orCopy}.`,
  );
}

export async function restore(
  file: string,
  options: SettingOptions,
  env: NodeJS.ProcessEnv,
): Promise<{ rows: number; createdAt: string }> {
  const place = loadPlace(options, env);
  if (!statSync(file, { throwIfNoEntry: false })) throw new Error(`There is no file ${file}.`);
  const lines = readLines(file);
  try {
    const header = await takeHeader(lines);
    if (header.schema > LATEST_STEP) throw new NewerBackup();
    checkSecret(header, place, env);
    const database = await connectDatabase(place);
    const rows = await load(database, header, lines).finally(() => database.close());
    return { rows, createdAt: header.createdAt };
  } finally {
    await lines.return();
  }
}
