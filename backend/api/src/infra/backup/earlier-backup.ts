import { statSync } from 'node:fs';
import { z } from 'zod';
import { DamagedBackup, markerSchema, parseLine, readLines, takeHeader } from './archive';

const batchSchema = z.array(z.array(z.string().nullable()));

async function schoolIdsIn(lines: AsyncIterable<string>): Promise<string[]> {
  const ids: string[] = [];
  let idColumn: number | undefined;
  for await (const line of lines) {
    if (line.startsWith('[')) {
      if (idColumn === undefined) continue;
      for (const row of parseLine(batchSchema, line)) ids.push(row[idColumn] ?? '');
      continue;
    }
    if (idColumn !== undefined) break;
    const marker = parseLine(markerSchema, line);
    if ('table' in marker && marker.table === 'schools') {
      idColumn = marker.columns.indexOf('id');
    }
  }
  return ids;
}

/** The schools of the backup that writing to `file` would replace. Any other file is refused. */
export async function schoolsAtStake(file: string): Promise<string[]> {
  const found = statSync(file, { throwIfNoEntry: false });
  if (!found || (found.isFile() && found.size === 0)) return [];
  const lines = readLines(file);
  try {
    const isBackup = found.isFile() && (await takeHeader(lines).catch(() => false));
    if (!isBackup) throw new Error(`${file} exists and is not a backup. Choose another name.`);
    return await schoolIdsIn(lines);
  } catch (error) {
    // It could not be restored, so nothing is lost with it.
    if (error instanceof DamagedBackup) return [];
    throw error;
  } finally {
    await lines.return();
  }
}
