import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
import { ROOT, WORK } from '../lib/paths';

/** A piece of `dist` that can be built by itself. */
export interface Part {
  name: string;
  /** Patterns, from the project's root, for every file that can change the output. */
  sources: string[];
  output: string;
  make(): Promise<void>;
}

const SHARED_SOURCES = ['package{,-lock}.json', 'packages/config/tsconfig', 'scripts/{build,lib}'];
const NOT_SOURCES = ['**/node_modules', '**/test', '**/*.spec.*'];

async function fingerprint({ sources }: Part): Promise<string> {
  const files = await glob([...SHARED_SOURCES, ...sources], { cwd: ROOT, ignore: NOT_SOURCES });
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(await readFile(join(ROOT, file)));
  return hash.digest('hex');
}

/** Builds the part, unless its output was made from the very same sources. */
export async function buildPart(part: Part): Promise<void> {
  const stamp = join(WORK, `${part.name}.stamp`);
  const current = await fingerprint(part);
  const isBuilt = existsSync(part.output) && existsSync(stamp);
  if (isBuilt && (await readFile(stamp, 'utf8')) === current) return;

  // Standard output is left to the caller: `npm pack` prints the tarball's name there.
  console.error(`Building the ${part.name}…`);
  await mkdir(WORK, { recursive: true });
  await rm(stamp, { force: true });
  await part.make();
  await writeFile(stamp, current);
}
