import { createReadStream } from 'node:fs';
import { lstat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { getSystemErrorMap } from 'node:util';
import { writeWhole } from '../../infra/whole-file';

/** Puts a file system error in plain words, and leaves any other error as it is. */
function explain(error: unknown, failure: string): unknown {
  const [, reason] = getSystemErrorMap().get((error as NodeJS.ErrnoException).errno ?? 0) ?? [];
  return reason ? new Error(`${failure}: ${reason}.`, { cause: error }) : error;
}

export async function readAtMost(path: string, bytes: number): Promise<Buffer> {
  try {
    return await buffer(createReadStream(path, { end: bytes - 1 }));
  } catch (error) {
    throw explain(error, `Cannot read ${path}`);
  }
}

/** The file appears only once it is whole, and only its owner can read it. */
export async function savePrivately(
  path: string,
  content: Buffer[] | AsyncIterable<string>,
): Promise<void> {
  const existing = await lstat(path).catch(() => undefined);
  if (existing && !existing.isFile()) throw new Error(`Cannot write ${path}: not a plain file.`);
  try {
    await writeWhole(path, (draft) => pipeline(content, draft));
  } catch (error) {
    throw explain(error, `Cannot write ${path}`);
  }
}
