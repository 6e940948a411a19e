import { join } from 'node:path';
import { OFFICE_PAGE_PATH } from '@school-transport/types';
import type { InlineConfig } from 'vite';
import { BUILT_OFFICE, OFFICE } from '../lib/paths';
import { bundleForBrowser, compressLargeFiles } from './browser-bundle';
import type { Part } from './part';

/** As a module, the worker that reads a roster loads only the reader that its file needs. */
export const OFFICE_CONFIG: InlineConfig = {
  base: `${OFFICE_PAGE_PATH}/`,
  worker: { format: 'es' },
};

export const office: Part = {
  name: 'office-page',
  sources: [
    'apps/office/*.*',
    'apps/office/{src,public}',
    'packages/{types,rules,roster,cards,ui,api-client}',
  ],
  output: join(BUILT_OFFICE, 'index.html'),
  async make() {
    await bundleForBrowser(OFFICE, BUILT_OFFICE, OFFICE_CONFIG);
    await compressLargeFiles(BUILT_OFFICE);
  },
};
