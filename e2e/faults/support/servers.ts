import { onTestFinished } from 'vitest';
import { findPostgres, startPostgres } from '../../../backend/api/test/support/postgres';
import { makeScratch, removeFolder } from '../../../scripts/lib/scratch';
import { BuiltServer } from '../../support/server';

export const hasPostgres = findPostgres() !== undefined;
export const DATABASES = hasPostgres ? ['embedded', 'PostgreSQL'] : ['embedded'];

export const SECRETS = {
  SERVER_SECRET: 'a server secret that only the tests use',
  OFFICE_KEY: 'an-office-key-that-only-the-tests-use',
};

// Whatever is made here is removed when the test ends.

export async function ownFolder(): Promise<string> {
  const folder = await makeScratch('faults');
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
  const server = await BuiltServer.launch({ DATABASE_URL, SERVER_SECRET: SECRETS.SERVER_SECRET });
  onTestFinished(() => server.dispose());
  return server;
}
