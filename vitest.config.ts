import { defineConfig } from 'vitest/config';
import { backendProjects, SHARED_LIBRARIES } from './backend/api/test/support/projects.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'packages',
          ...SHARED_LIBRARIES,
          include: ['packages/{types,rules,api-client,fake-api,config,ui}/**/*.spec.ts'],
        },
      },
      ...backendProjects(),
      {
        test: {
          name: 'scripts',
          include: ['{scripts,bench,e2e/support}/**/*.spec.ts'],
          testTimeout: 60_000,
          hookTimeout: 180_000,
        },
      },
      {
        test: {
          name: 'faults',
          include: ['e2e/faults/*.spec.ts'],
          globalSetup: [
            'e2e/faults/support/build.ts',
            'backend/api/test/support/embedded.setup.ts',
          ],
          testTimeout: 180_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 60_000 } },
        },
      },
      {
        test: {
          name: 'browser',
          include: ['e2e/**/*.e2e.ts'],
          // A worker keeps its modules and its browsers from one file to the next.
          isolate: false,
          globalSetup: ['e2e/support/global-setup.ts'],
          testTimeout: 180_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
    ],
  },
});
