import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';
import { backendProjects, SHARED_MODULES } from './backend/api/test/support/projects.ts';
import { SlowestFirst } from './scripts/test/order.ts';

const projects: TestProjectInlineConfiguration[] = [
  {
    test: {
      name: 'packages',
      ...SHARED_MODULES,
      include: ['packages/{types,rules,roster,api-client,fake-api,config,ui}/**/*.spec.ts'],
    },
  },
  ...backendProjects(),
  {
    test: {
      name: 'scripts',
      ...SHARED_MODULES,
      include: ['{scripts,bench,e2e/support}/**/*.spec.ts'],
    },
  },
  {
    test: {
      name: 'faults',
      isolate: false,
      include: ['e2e/faults/*.spec.ts'],
      globalSetup: ['e2e/faults/support/build.ts'],
    },
  },
  {
    test: {
      name: 'browser',
      include: ['e2e/**/*.e2e.ts'],
      // A worker keeps its modules and its browsers from one file to the next.
      isolate: false,
      globalSetup: ['e2e/support/global-setup.ts'],
    },
  },
];

export default defineConfig({
  test: {
    // These only end a test that hangs. Vitest's own would fail sound tests on a busy machine.
    testTimeout: 300_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
    // As `serve` runs the embedded database: optimising it costs more than it saves.
    execArgv: ['--no-wasm-tier-up', '--no-wasm-dynamic-tiering'],
    sequence: { sequencer: SlowestFirst },
    projects: projects.map((project) => ({ ...project, extends: true })),
  },
});
