import { cpSync, mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { inject } from 'vitest';
import { loadSettings, type Settings } from '../../src/config/settings';
import { createDatabase, OFFICE_KEY, SERVER_SECRET, TEMPLATE_DATABASE } from './templates';

export const onPostgres = inject('template').serverUrl !== undefined;

/** A new folder that is deleted after the run. */
export function scratchFolder(): string {
  return mkdtempSync(join(inject('template').scratch, 'test-'));
}

/** Settings for a new database of this project's kind: migrated and empty, or wholly `blank`. */
export async function freshSettings({ blank = false } = {}): Promise<Settings> {
  const { dataDir, serverUrl } = inject('template');
  const data = scratchFolder();
  if (dataDir && !blank) cpSync(dataDir, data, { recursive: true });
  const DATABASE_URL =
    serverUrl && (await createDatabase(serverUrl, blank ? {} : { template: TEMPLATE_DATABASE }));
  // Every test calls from one address, and many fail on purpose.
  const lenient = { FAILURE_LIMIT: '100000', LOG_LEVEL: 'error' };
  return loadSettings({ port: 0, data }, { DATABASE_URL, SERVER_SECRET, OFFICE_KEY, ...lenient });
}
