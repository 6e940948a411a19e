import { join } from 'node:path';
import { BUILT_WEB, MOBILE } from '../lib/paths';
import { bundleForBrowser, compressLargeFiles } from './browser-bundle';
import { lingui } from './lingui';
import { translateManifest } from './manifest';
import type { Part } from './part';
import { writeServiceWorker } from './service-worker';

/** Scripts that the service worker leaves until they are used are named `later-…`. */
function nameOfScript({ moduleIds }: { moduleIds: string[] }): string {
  const forTransporter = moduleIds.some((id) => /transporter-screens|html2canvas/.test(id));
  return `assets/${forTransporter ? 'later-' : ''}[name]-[hash].js`;
}

export const web: Part = {
  name: 'web-app',
  sources: [
    'apps/mobile/*.*',
    'apps/mobile/{src,assets,locales,public}',
    'packages/{types,rules,ui,api-client}',
  ],
  output: join(BUILT_WEB, 'index.html'),
  async make() {
    await bundleForBrowser(MOBILE, BUILT_WEB, {
      plugins: [lingui()],
      build: { rolldownOptions: { output: { chunkFileNames: nameOfScript } } },
    });
    await translateManifest(BUILT_WEB);
    await writeServiceWorker(BUILT_WEB);
    await compressLargeFiles(BUILT_WEB);
  },
};
