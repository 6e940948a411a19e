import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { migrateTemplate } from './templates';

export default async function setup(project: TestProject) {
  const scratch = mkdtempSync(join(tmpdir(), 'school-transport-test-'));
  const dataDir = join(scratch, 'template');
  await migrateTemplate({ dataDir });
  project.provide('template', { scratch, dataDir });
  return () => rmSync(scratch, { recursive: true, force: true });
}
