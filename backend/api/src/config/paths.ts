import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

// The build puts every chunk directly in dist/, beside the folders that it ships.
const here = dirname(fileURLToPath(import.meta.url));
const root = basename(here) === 'config' ? join(here, '..', '..') : here;

export const COMMAND_FILE = join(root, 'cli.js');
export const MIGRATIONS_DIR = join(root, 'migrations');
export const OFFICE_DIR = join(root, 'office');
export const WEB_DIR = join(root, 'web');
export const SAMPLES_DIR = join(root, 'samples');
