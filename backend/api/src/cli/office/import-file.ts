import {
  MAX_LISTED_FAULTS,
  type ImportRefusal,
  type ImportReport,
  type RosterImport,
  type RosterProblem,
} from '@school-transport/types';
import { readUnderKnownIds } from './id-column';
import { explainRefusal } from './import-refusal';
import type { OfficeClient } from './office-client';
import { OfficeRefusal } from './office-connection';
import type { ReadOptions, RosterFile } from './roster-file/read-roster-file';

export interface ImportOptions extends ReadOptions, Omit<RosterImport, 'rows'> {
  school: string;
}

export interface FileReport extends ImportReport {
  file: RosterFile['reading'];
}

/** The faults of a file's layout and of its values, as one list. */
function allFaults(file: RosterFile, ofValues: ImportRefusal = {}): OfficeRefusal {
  const { source } = file.reading;
  const sheetOf = ({ sheet = '' }: RosterProblem): number =>
    'sheets' in source ? source.sheets.indexOf(sheet) : 0;
  const problems = [...file.problems, ...(ofValues.problems ?? [])]
    .sort((a, b) => sheetOf(a) - sheetOf(b) || a.line - b.line)
    .slice(0, MAX_LISTED_FAULTS);
  const problemCount = file.problemCount + (ofValues.problemCount ?? 0);
  return new OfficeRefusal('invalid_roster', '', { problems, problemCount });
}

/** Such as a list whose buses are titles over its children. Imported, it would empty the school. */
function refuseIfNobodyHasABus({ rows }: RosterFile): void {
  const children = rows.filter((row) => row.student_id && row.name);
  if (children.length < 2 || children.some((row) => row.bus || row.am_bus || row.pm_bus)) return;
  throw new Error(
    "No child in this file has a bus. Write each rider's bus on their row, or name the column that holds it with --map bus=HEADER.",
  );
}

/** Makes a file the school's whole roster. Only the roster's own columns are sent. */
export async function importFile(
  office: OfficeClient,
  path: string,
  options: ImportOptions,
): Promise<FileReport> {
  const { school, dryRun, allowRemovals, allowRenames, capacity } = options;
  const { timezone } = await office.school(school);
  const file = await readUnderKnownIds(office, school, path, { ...options, timezone });
  const { rows, reading } = file;
  const isFaulty = file.problemCount > 0;
  if (!isFaulty) refuseIfNobodyHasABus(file);
  try {
    // A faulty file is still previewed, for one report of everything.
    const request = { rows, dryRun: dryRun || isFaulty, allowRemovals, allowRenames, capacity };
    const report = await office.importRoster(school, request);
    if (isFaulty) throw new OfficeRefusal('invalid_roster', '');
    return { file: reading, ...report };
  } catch (error) {
    if (!(error instanceof OfficeRefusal)) throw error;
    const refusal = error.code === 'invalid_roster' ? allFaults(file, error.details) : error;
    throw explainRefusal(refusal, reading);
  }
}
