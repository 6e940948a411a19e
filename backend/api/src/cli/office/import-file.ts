import type { ImportReport, RosterProblem } from '@school-transport/types';
import { checkRoster } from '../../modules/office/rules';
import { describeProblems } from './import-report';
import type { OfficeClient } from './office-client';
import { OfficeRefusal } from './office-connection';
import { readRosterFile, type ReadOptions, type RosterFile } from './roster-file/read-roster-file';

export interface ImportOptions extends ReadOptions {
  school: string;
  dryRun?: boolean;
  allowRemovals?: boolean;
}

export interface FileReport extends ImportReport {
  file: RosterFile['reading'];
}

function faulty(file: RosterFile, problems: RosterProblem[]): OfficeRefusal {
  const lines = describeProblems(file.reading, problems);
  return new OfficeRefusal('invalid_roster', lines.join('\n'), problems);
}

/** Makes a file the school's whole roster. Only the roster's own columns are sent. */
export async function importFile(
  office: OfficeClient,
  path: string,
  { school, dryRun, allowRemovals, ...readOptions }: ImportOptions,
): Promise<FileReport> {
  const file = await readRosterFile(path, readOptions);
  const { rows, reading } = file;
  if (file.problems.length > 0) {
    // Such a file is never sent, so the server's checks run here, for one report of everything.
    const problems = [...file.problems, ...checkRoster(rows).problems];
    problems.sort((a, b) => a.line - b.line);
    throw faulty(file, problems);
  }
  try {
    return {
      file: reading,
      ...(await office.importRoster(school, { rows, dryRun, allowRemovals })),
    };
  } catch (error) {
    throw error instanceof OfficeRefusal && error.problems ? faulty(file, error.problems) : error;
  }
}
