import type { RosterRow } from '@school-transport/types';
import { cleanRow } from '../../modules/office/rules/cells';
import { looseChildKey } from '../../modules/office/rules/plan';
import type { OfficeClient } from './office-client';
import { parseColumnMap } from './roster-file/column-map';
import { meaningOf } from './roster-file/headings';
import { readRosterFile, type ReadOptions, type RosterFile } from './roster-file/read-roster-file';

function keyOf({ student_id, name }: RosterRow): string {
  const row = cleanRow({ student_id, name });
  return looseChildKey(row.student_id, row.name);
}

/**
 * Reads a file under the ids that the school already uses. If it has several columns of ids, the
 * better heading would otherwise replace every child, and part them from their history.
 */
export async function readUnderKnownIds(
  office: OfficeClient,
  school: string,
  path: string,
  options: ReadOptions,
): Promise<RosterFile> {
  const { map = [] } = options;
  const file = await readRosterFile(path, options);
  const rivals = file.reading.ignored.filter((text) => meaningOf(text)?.field === 'student_id');
  if (rivals.length === 0 || parseColumnMap(map).has('student_id')) return file;
  const known = new Set((await office.roster(school)).rows.filter(({ name }) => name).map(keyOf));
  const fits = ({ rows }: RosterFile): boolean =>
    rows.filter((row) => known.has(keyOf(row))).length * 2 > Math.min(known.size, rows.length);
  if (known.size === 0 || fits(file)) return file;
  for (const heading of rivals) {
    const chosen = { ...options, map: [...map, `student_id=${heading}`] };
    const other = await readRosterFile(path, chosen).catch(() => undefined);
    if (other && fits(other)) return other;
  }
  return file;
}
