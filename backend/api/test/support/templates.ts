import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { Secrets } from '../../src/common/secrets';
import { openDatabase } from '../../src/infra/database/open';

export const SERVER_SECRET = 'a server secret that only the tests use';
export const OFFICE_KEY = 'an-office-key-that-only-the-tests-use';
export const TEMPLATE_DATABASE = 'migrated';

/** What a project's global setup leaves for its tests to copy. */
export interface Template {
  /** Holds every test's files, and is deleted after the run. */
  scratch: string;
  /** A migrated data folder, or a PostgreSQL server that has the template database. */
  dataDir?: string;
  serverUrl?: string;
}

declare module 'vitest' {
  interface ProvidedContext {
    template: Template;
  }
}

export async function migrateTemplate(place: { dataDir: string; databaseUrl?: string }) {
  await (await openDatabase(place, new Secrets(SERVER_SECRET).fingerprint)).close();
}

/** Makes a database on the server, and gives its address. */
export async function createDatabase(
  serverUrl: string,
  { name = `test_${randomUUID().replaceAll('-', '')}`, template = 'template0' } = {},
): Promise<string> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name} template ${template}`).finally(() => client.end());
  return new URL(`/${name}`, serverUrl).href;
}
