import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Writable } from 'node:stream';
import { tryLock } from './file-lock';
import { syncPath } from './sync-path';
import { removingAfter } from './temporary';

const OWNER_ONLY = 0o600;
const BUFFER_BYTES = 1024 * 1024;
/** Other programs also end their drafts' names with `.partial`. */
const DRAFT_ENDING = '.school-transport.partial';

/** Where the file system has no locks, a draft is written all the same and is never tidied away. */
function claim(fd: number): boolean {
  try {
    return tryLock(fd);
  } catch {
    return false;
  }
}

/** A draft is locked while it is being written, so one that is not was left by a killed command. */
async function removeAbandonedDrafts(folder: string): Promise<void> {
  const drafts = (await readdir(folder)).filter((name) => name.endsWith(DRAFT_ENDING));
  await Promise.allSettled(
    drafts.map(async (name) => {
      const draft = await open(join(folder, name), 'r+');
      try {
        if (claim(draft.fd)) await rm(join(folder, name));
      } finally {
        await draft.close();
      }
    }),
  );
}

/** The file appears whole, for its owner alone, or not at all. */
export async function writeWhole(
  path: string,
  fill: (draft: Writable) => Promise<void>,
): Promise<void> {
  // A folder can be writable and not listable.
  await removeAbandonedDrafts(dirname(path)).catch(() => undefined);
  const draft = `${path}.${randomUUID().slice(0, 8)}${DRAFT_ENDING}`;
  const options = { flags: 'wx', mode: OWNER_ONLY, flush: true, highWaterMark: BUFFER_BYTES };
  await removingAfter(draft, async () => {
    const stream = createWriteStream(draft, options);
    // Were `fill` to fail at once, the draft could otherwise appear after its removal.
    const [fd] = (await once(stream, 'open')) as [number];
    claim(fd);
    await fill(stream);
    await rename(draft, path);
    syncPath(dirname(path));
  });
}
