import type { ResultPromise } from 'execa';
import { onTestFinished } from 'vitest';
import { findPostgres, startPostgres } from '../../../backend/api/test/support/postgres';
import { OFFICE_KEY, SERVER_SECRET } from '../../../backend/api/test/support/templates';
import { startCli } from '../../../scripts/lib/built-cli';
import { makeScratch, removeFolder } from '../../../scripts/lib/scratch';
import { copyEmptyDatabase } from '../../support/own-server';
import { BuiltServer } from '../../support/server';

export const hasPostgres = findPostgres() !== undefined;
export const DATABASES = hasPostgres ? ['embedded', 'PostgreSQL'] : ['embedded'];

export const SECRETS = { SERVER_SECRET, OFFICE_KEY };

// Whatever is made here is removed when the test ends.

export async function ownFolder(): Promise<string> {
  const folder = await makeScratch('faults');
  onTestFinished(() => removeFolder(folder));
  return folder;
}

export async function ownDataFolder(): Promise<string> {
  const folder = await copyEmptyDatabase();
  onTestFinished(() => removeFolder(folder));
  return folder;
}

export async function ownPostgres() {
  const postgres = await startPostgres({ durable: true });
  onTestFinished(() => postgres.remove());
  return postgres;
}

/** A DATABASE_URL for one of `DATABASES`. */
export async function ownDatabase(kind: string): Promise<string | undefined> {
  return kind === 'embedded' ? undefined : (await ownPostgres()).url();
}

export async function ownServer(DATABASE_URL?: string): Promise<BuiltServer> {
  const server = await BuiltServer.launch(
    { DATABASE_URL, SERVER_SECRET },
    DATABASE_URL ? undefined : await ownDataFolder(),
  );
  onTestFinished(() => server.dispose());
  return server;
}

export async function kill(program: ResultPromise): Promise<void> {
  program.kill('SIGKILL');
  await program;
}

/** `serve` with no setting but those given, for tests that watch it start or stop. */
export function serve(
  data: string,
  settings: NodeJS.ProcessEnv = {},
  port = '0',
  more: string[] = [],
): ResultPromise {
  const env = { DATABASE_URL: '', SERVER_SECRET: '', OFFICE_KEY: '', ...settings };
  const program = startCli(['serve', '--port', port, '--data', data, ...more], { env });
  onTestFinished(() => kill(program));
  return program;
}
