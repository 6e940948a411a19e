import { chmod, cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build, transform, type Plugin } from 'esbuild';
import { glob } from 'tinyglobby';
import manifest from '../../package.json';
import { BACKEND, BUILT_CLI, DIST, WORK } from '../lib/paths';
import { removeFolder } from '../lib/scratch';
import { tool } from '../lib/tools';
import type { Part } from './part';

const COMPILED = join(WORK, 'server');

/** Folders of the backend that it reads at run time, from beside the bundle. */
const DATA_FOLDERS = ['migrations', 'samples'];

/** Nest's injection needs decorator metadata, which tsc emits and esbuild does not. */
async function compile(): Promise<void> {
  await removeFolder(COMPILED);
  const folders = ['--rootDir', join(BACKEND, 'src'), '--outDir', COMPILED];
  await tool('tsc', ['--project', BACKEND, '--noEmit', 'false', '--noCheck', ...folders]);
}

/**
 * Bundling renames classes, and Nest's logs and OpenAPI ids use the names. Keeping every name would
 * cost a call for each function that the rules make, so only Nest's files keep theirs.
 */
const keepNestNames: Plugin = {
  name: 'keep-nest-names',
  setup(bundler) {
    bundler.onLoad({ filter: /\.js$/ }, async ({ path }) => {
      const source = await readFile(path, 'utf8');
      if (!source.includes('__decorate')) return undefined;
      return { contents: (await transform(source, { keepNames: true })).code };
    });
  },
};

/** Split at each dynamic import, so that a command loads only its own code. */
async function bundle(): Promise<void> {
  await build({
    entryPoints: { cli: join(COMPILED, 'cli/main.js') },
    outdir: DIST,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    banner: { js: '#!/usr/bin/env node' },
    external: Object.keys(manifest.dependencies),
    plugins: [keepNestNames],
  });
  await chmod(BUILT_CLI, 0o755);
}

async function clearOutput(): Promise<void> {
  const earlier = await glob(['*.js', ...DATA_FOLDERS], {
    cwd: DIST,
    absolute: true,
    onlyFiles: false,
    expandDirectories: false,
  });
  await Promise.all(earlier.map(removeFolder));
}

export const server: Part = {
  name: 'server',
  sources: ['backend/api', 'packages/{types,rules,cards,roster}'],
  output: BUILT_CLI,
  async make() {
    await compile();
    await clearOutput();
    await bundle();
    for (const folder of DATA_FOLDERS) {
      await cp(join(BACKEND, folder), join(DIST, folder), { recursive: true });
    }
  },
};
