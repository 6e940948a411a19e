import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';
import { BUILT_WEB } from '../lib/paths';
import { appTool } from '../lib/tools';
import type { Part } from './part';

/** The two highest qualities take far longer, for little gain. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** The server sends these twins as they are. Browsers ask for Brotli only over HTTPS. */
async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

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
    const large = await glob('**/*.{js,wasm,ttf}', { cwd: BUILT_WEB, absolute: true });
    await Promise.all(large.map(compress));
  },
};
