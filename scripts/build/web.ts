import { join } from 'node:path';
import { BUILT_WEB } from '../lib/paths';
import { appTool } from '../lib/tools';
import type { Part } from './part';

export const web: Part = {
  name: 'web-app',
  sources: [
    'apps/mobile/*.*',
    'apps/mobile/{src,assets,public}',
    'packages/{types,rules,ui,api-client}',
  ],
  output: join(BUILT_WEB, 'index.html'),
  async make() {
    await appTool('expo', ['export', '--platform', 'web', '--output-dir', BUILT_WEB]);
  },
};
