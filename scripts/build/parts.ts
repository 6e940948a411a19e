import { office } from './office';
import { buildPart } from './part';
import { server } from './server';
import { web } from './web';

const PARTS = { server, web, office };

export type PartName = keyof typeof PARTS;
export const PART_NAMES = Object.keys(PARTS) as PartName[];

/** Brings the named parts of `dist` up to date. */
export async function ensureBuilt(names: PartName[] = PART_NAMES): Promise<void> {
  const builds = names.map((name) => buildPart(PARTS[name]));
  // One part's failure does not cut the other short.
  await Promise.allSettled(builds);
  await Promise.all(builds);
}
