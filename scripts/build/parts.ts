import { buildPart } from './part';
import { server } from './server';
import { web } from './web';

const PARTS = { server, web };

export type PartName = keyof typeof PARTS;
export const PART_NAMES = Object.keys(PARTS) as PartName[];

/** Brings the named parts of `dist` up to date. */
export async function ensureBuilt(names: PartName[] = PART_NAMES): Promise<void> {
  await Promise.all(names.map((name) => buildPart(PARTS[name])));
}
