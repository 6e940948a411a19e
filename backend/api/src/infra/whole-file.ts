import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Writable } from 'node:stream';
import { syncPath } from './sync-path';
import { removingAfter } from './temporary';

const OWNER_ONLY = 0o600;
const BUFFER_BYTES = 1024 * 1024;

/** The file appears whole, for its owner alone, or not at all. */
export async function writeWhole(
  path: string,
  fill: (draft: Writable) => Promise<void>,
): Promise<void> {
  const draft = `${path}.${randomUUID().slice(0, 8)}.partial`;
  const options = { flags: 'wx', mode: OWNER_ONLY, flush: true, highWaterMark: BUFFER_BYTES };
  await removingAfter(draft, async () => {
    const stream = createWriteStream(draft, options);
    // Were `fill` to fail at once, the draft could otherwise appear after its removal.
    await once(stream, 'open');
    await fill(stream);
    await rename(draft, path);
    syncPath(dirname(path));
  });
}
