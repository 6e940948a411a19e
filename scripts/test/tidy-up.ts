import { afterAll, vi } from 'vitest';

// The worker's next file uses the same modules, and must find them as they were.
afterAll(() => {
  vi.useRealTimers().restoreAllMocks().unstubAllEnvs().unstubAllGlobals();
});
