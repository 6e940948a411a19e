import { vi } from 'vitest';

// Runs before each test file. Loading the libraries takes longer than most files' tests, so a
// worker keeps those; the project's own modules are run afresh, as if the file were alone.
vi.resetModules();
