import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'packages',
          include: ['packages/{types,rules,api-client,fake-api,config,ui}/**/*.spec.ts'],
        },
      },
    ],
  },
});
