import { defineConfig } from 'vitest/config';
import { backendProjects } from './backend/api/test/support/projects.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'packages',
          include: ['packages/{types,rules,api-client,fake-api,config,ui}/**/*.spec.ts'],
        },
      },
      ...backendProjects(),
    ],
  },
});
