import type { TestProjectInlineConfiguration } from 'vitest/config';
import { findPostgres } from './postgres.ts';

const TESTS = 'backend/api/test';

function apiProject(database: 'embedded' | 'postgres', other: string) {
  return {
    test: {
      name: `api-${database}`,
      include: [`${TESTS}/**/*.spec.ts`],
      exclude: [`${TESTS}/**/*.${other}.spec.ts`],
      globalSetup: [`${TESTS}/support/${database}.setup.ts`],
      testTimeout: 60_000,
      hookTimeout: 120_000,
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
 * Every API test runs on both databases, except `*.embedded.spec.ts` and `*.postgres.spec.ts`,
 * which run on the one they name.
 */
export function backendProjects(): TestProjectInlineConfiguration[] {
  return [
    { test: { name: 'api-unit', include: ['backend/api/src/**/*.spec.ts'], testTimeout: 30_000 } },
    apiProject('embedded', 'postgres'),
    ...(hasPostgres() ? [apiProject('postgres', 'embedded')] : []),
  ];
}
