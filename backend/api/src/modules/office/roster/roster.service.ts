import { Injectable } from '@nestjs/common';
import { busesAnswered } from '@school-transport/roster';
import {
  API_ERRORS,
  MAX_LISTED_FAULTS,
  type ImportReport,
  type ImportSetup,
  type OfficeSchool,
  type Rename,
  type RosterImport,
  type RosterRows,
} from '@school-transport/types';
import { partition } from 'es-toolkit';
import { setImmediate as otherRequests } from 'node:timers/promises';
import { ApiError } from '../../../common/api-error';
import { Database } from '../../../infra/database/database';
import { buses, students } from '../../../infra/database/schema';
import { whoRodeIn } from '../../boards/rode-in.repository';
import * as rules from '../rules';
import { revisionOf } from './revision';
import { RosterWriter } from './roster-writer';
import { currentBuses, readBuses, readRoster, storeHandEdits } from './roster.repository';
import { fieldsInUse, readAnswers, rememberAnswers } from './setup.repository';

const ROWS_PER_TURN = 1000;

export function idsReused(renames: Rename[], message?: string): ApiError {
  return new ApiError('ids_reused', message, {
    renames: renames.slice(0, MAX_LISTED_FAULTS),
    renameCount: renames.length,
  });
}

function refuseUnlessAllowed(
  comparison: rules.Comparison,
  request: RosterImport,
  revision?: string,
): void {
  // An import that is sent twice finds nothing left to change.
  if (revision !== request.revision && !rules.changesNothing(comparison)) {
    throw new ApiError(
      'changed_meanwhile',
      'The roster has changed since the preview, so nothing was imported.',
    );
  }
  if (comparison.renames.length > 0 && !request.allowRenames) throw idsReused(comparison.renames);
  if (comparison.needsAllowRemovals && !request.allowRemovals) {
    throw new ApiError(
      'too_many_removals',
      `${API_ERRORS.too_many_removals[1]} It leaves out ${comparison.children.removed.length} of its children, so nothing was imported.`,
    );
  }
}

@Injectable()
export class RosterService {
  constructor(
    private readonly database: Database,
    private readonly writer: RosterWriter,
  ) {}

  async read(schoolId: string): Promise<RosterRows> {
    return {
      rows: rules.listRoster(await this.database.snapshot((tx) => readRoster(tx, schoolId))),
    };
  }

  async setup({ id, name, timezone }: OfficeSchool): Promise<ImportSetup> {
    const [current, former] = partition(await readBuses(this.database, id), ({ active }) => active);
    return {
      schoolName: name,
      timezone,
      buses: current.map(({ number }) => number),
      formerBuses: former.map(({ number }) => number),
      fieldsInUse: await fieldsInUse(this.database, id),
      answers: await readAnswers(this.database, id),
    };
  }

  async replace(school: OfficeSchool, request: RosterImport): Promise<ImportReport> {
    const { dryRun = false, capacity, answers = {} } = request;
    const fields = new Set(request.fields ?? rules.fieldsIn(request.rows));
    const checker = await this.check(school.id, request);
    return this.writer.change(
      school,
      'Roster import',
      async ({ tx, schoolId, now, today, write }) => {
        const stored = await readRoster(tx, schoolId);
        const roster = rules.completeRoster(checker, { stored, fields, today, capacity });
        const { problems, problemCount } = roster;
        if (problemCount > 0)
          throw new ApiError('invalid_roster', undefined, { problems, problemCount });
        const comparison = rules.compareRosters(stored, roster, request.strictNames);
        const isCompared = dryRun || request.revision !== undefined;
        const revision = isCompared ? revisionOf([...stored.buses, ...stored.children]) : undefined;
        const stranded = await whoRodeIn(tx, rules.losingRideHome(comparison, today), today);
        const report = { dryRun, ...rules.reportImport(roster, comparison, stranded) };
        if (dryRun) return { ...report, revision };

        refuseUnlessAllowed(comparison, request, revision);
        await rememberAnswers(tx, schoolId, answers, now);
        await write(comparison);
        await storeHandEdits(tx, buses, rules.editsLeft(stored.buses, comparison.buses, fields));
        await storeHandEdits(
          tx,
          students,
          rules.editsLeft(stored.children, comparison.children, fields),
        );
        return report;
      },
    );
  }

  private async check(
    schoolId: string,
    { rows, answers }: RosterImport,
  ): Promise<rules.RosterChecker> {
    const current = await currentBuses(this.database, schoolId);
    const knownBuses = [...current.map(({ number }) => number), ...busesAnswered(answers)];
    const checker = new rules.RosterChecker(rows, knownBuses);
    // Rows are taken out of the request as they are read, to free their memory.
    while (rows.length > 0) {
      for (const row of rows.splice(0, ROWS_PER_TURN)) checker.read(row);
      await otherRequests();
    }
    return checker;
  }
}
