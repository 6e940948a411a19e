import type { TestProjectInlineConfiguration } from 'vitest/config';
import { findPostgres } from './postgres.ts';

const TESTS = 'backend/api/test';

/** Loading the modules takes longer than most files' tests, so a worker keeps them. */
export const SHARED_MODULES = { isolate: false, setupFiles: ['scripts/test/tidy-up.ts'] };

function apiProject(database: 'embedded' | 'postgres', files: { include: string; but?: string }) {
  return {
    test: {
      name: `api-${database}`,
      include: [`${TESTS}/**/${files.include}.ts`],
      exclude: files.but ? [`${TESTS}/**/${files.but}.ts`] : [],
      ...SHARED_MODULES,
      globalSetup: [`${TESTS}/support/${database}.setup.ts`],
    },
  };
}

function hasPostgres(): boolean {
  if (findPostgres()) return true;
  const missing = 'PostgreSQL (initdb and pg_ctl) was not found';
  if (process.env.CI === 'true') throw new Error(`${missing}, and CI must test on it.`);
  console.warn(`SKIPPED: ${missing}, so the API tests run on the embedded database only.`);
  return false;
}

/**
 * An API test runs once, on PostgreSQL if there is one, where a new database costs far less.
 * `*.both.spec.ts` runs on each database, and `*.embedded` and `*.postgres` only on the one named.
 */
export function backendProjects(): TestProjectInlineConfiguration[] {
  const unit = {
    name: 'api-unit',
    ...SHARED_MODULES,
    include: ['backend/api/src/**/*.spec.ts'],
  };
  if (!hasPostgres()) {
    return [{ test: unit }, apiProject('embedded', { include: '*.spec', but: '*.postgres.spec' })];
  }
  return [
    { test: unit },
    apiProject('embedded', { include: '*.{both,embedded}.spec' }),
    apiProject('postgres', { include: '*.spec', but: '*.embedded.spec' }),
  ];
}
