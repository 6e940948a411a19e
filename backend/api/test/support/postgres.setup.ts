import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { startPostgres } from './postgres';
import { createDatabase, migrateTemplate, TEMPLATE_DATABASE } from './templates';

export default async function setup(project: TestProject) {
  const postgres = await startPostgres();
  const scratch = mkdtempSync(join(tmpdir(), 'school-transport-test-'));
  const teardown = async () => {
    await postgres.remove();
    rmSync(scratch, { recursive: true, force: true });
  };
  try {
    const databaseUrl = await createDatabase(postgres.url(), { name: TEMPLATE_DATABASE });
    await migrateTemplate({ dataDir: scratch, databaseUrl });
  } catch (error) {
    await teardown();
    throw error;
  }
  project.provide('template', { scratch, serverUrl: postgres.url() });
  return teardown;
}
