import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');
export const MOBILE = join(ROOT, 'apps/mobile');
export const OFFICE = join(ROOT, 'apps/office');
export const BACKEND = join(ROOT, 'backend/api');

/** What is shipped. */
export const DIST = join(ROOT, 'dist');
export const BUILT_CLI = join(DIST, 'cli.js');
export const BUILT_WEB = join(DIST, 'web');
export const BUILT_OFFICE = join(DIST, 'office');

/** What the scripts make along the way. */
export const WORK = join(ROOT, '.build');
