import { StreamableFile } from '@nestjs/common';
import { Readable } from 'node:stream';
import type { z } from 'zod';
import { asCsv, type Batches } from '../../common/csv';

/** The rows, in their schema's columns. A failure part way cuts the connection. */
export function csvReply(
  row: z.ZodObject,
  batches: Batches<Record<string, unknown>>,
): StreamableFile {
  const text = Readable.from(asCsv(row.keyof().options, batches), { objectMode: false });
  return new StreamableFile(text, { type: 'text/csv; charset=utf-8' });
}
