import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import { writeWhole } from '../whole-file';

/**
 * A backup is gzipped lines of JSON: a header; for each table a heading and then batches, each an
 * array of rows of PostgreSQL's text values; and an end. Gzip's checksum covers all of it.
 */
export const ARCHIVE_FORMAT = 1;
export const ARCHIVE_KIND = 'school-transport backup';

/** Far above a batch of the longest rows. */
const MAX_LINE_LENGTH = 64 * 1024 * 1024;

const labelSchema = z.object({ kind: z.literal(ARCHIVE_KIND), format: z.int() });

const headerSchema = labelSchema.extend({
  /** How many migrations the database had had. */
  schema: z.int().min(1),
  createdAt: z.iso.datetime(),
  secretFingerprint: z.string(),
});
export type Header = z.infer<typeof headerSchema>;

/** The line that starts a table, or the one that ends the backup. */
export const markerSchema = z.union([
  z.object({ table: z.string(), columns: z.array(z.string()) }),
  z.object({ end: z.literal(true), rows: z.int() }),
]);
export type Marker = z.infer<typeof markerSchema>;

export class DamagedBackup extends Error {
  constructor() {
    super('The backup is cut off or damaged, so nothing was restored.');
  }
}

export class NewerBackup extends Error {
  constructor() {
    super('The backup was made by a newer release. Upgrade school-transport.');
  }
}

export function writeArchive(file: string, lines: AsyncIterable<string>): Promise<void> {
  async function* text(): AsyncGenerator<string> {
    for await (const line of lines) yield `${line}\n`;
  }
  return writeWhole(file, (draft) =>
    pipeline(text, createGzip({ level: 3, chunkSize: 256 * 1024 }), draft),
  );
}

/** The checksum is checked only once the last line has been read. */
export async function* readLines(file: string): AsyncGenerator<string, void> {
  const text = createGunzip().setEncoding('utf8');
  // A failure also reaches the loop below.
  pipeline(createReadStream(file), text).catch(() => undefined);
  let rest = '';
  try {
    for await (const chunk of text as AsyncIterable<string>) {
      const lines = chunk.split('\n');
      lines[0] = rest + lines[0];
      rest = lines.pop() ?? '';
      if (rest.length > MAX_LINE_LENGTH) throw new DamagedBackup();
      yield* lines;
    }
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code?.startsWith('Z_') ? new DamagedBackup() : error;
  }
}

export function parseLine<T>(schema: z.ZodType<T>, line: string): T {
  try {
    return schema.parse(JSON.parse(line));
  } catch {
    throw new DamagedBackup();
  }
}

/** Takes the first of a backup's lines. */
export async function takeHeader(lines: AsyncGenerator<string, void>): Promise<Header> {
  try {
    const line = (await lines.next()).value ?? '';
    if (parseLine(labelSchema, line).format > ARCHIVE_FORMAT) throw new NewerBackup();
    return parseLine(headerSchema, line);
  } catch (error) {
    if (!(error instanceof DamagedBackup)) throw error;
    throw new Error('The file is not a school-transport backup, or is damaged.');
  }
}
