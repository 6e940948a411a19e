import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { EMPTY_DATABASE, ensureEmptyDatabase } from './empty-database';

export default async function setup(project: TestProject) {
  await ensureEmptyDatabase();
  const scratch = mkdtempSync(join(tmpdir(), 'school-transport-test-'));
  project.provide('template', { scratch, dataDir: EMPTY_DATABASE });
  return () => rmSync(scratch, { recursive: true, force: true });
}
