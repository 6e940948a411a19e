import { Injectable } from '@nestjs/common';
import {
  API_ERRORS,
  MAX_LISTED_FAULTS,
  type ImportReport,
  type RosterImport,
  type RosterRows,
} from '@school-transport/types';
import { setImmediate as otherRequests } from 'node:timers/promises';
import { ApiError } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import { Database } from '../../../infra/database/database';
import { Hints } from '../../hints/hints';
import { listRoster, planRoster, reportImport, RosterChecker } from '../rules';
import type { CheckedRoster, RosterPlan } from '../rules';
import { readBuses, readRoster } from './roster.repository';
import { writePlan } from './write-plan';

const ROWS_PER_TURN = 1000;

function idsReused({ renames }: RosterPlan): ApiError {
  return new ApiError('ids_reused', undefined, {
    renames: renames.slice(0, MAX_LISTED_FAULTS),
    renameCount: renames.length,
  });
}

function tooManyRemovals({ children }: RosterPlan): ApiError {
  return new ApiError(
    'too_many_removals',
    `${API_ERRORS.too_many_removals[1]} It leaves out ${children.removed.length} of its children, so nothing was imported.`,
  );
}

@Injectable()
export class RosterService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly hints: Hints,
  ) {}

  async read(schoolId: string): Promise<RosterRows> {
    return { rows: listRoster(await this.database.snapshot((tx) => readRoster(tx, schoolId))) };
  }

  async replace(schoolId: string, request: RosterImport): Promise<ImportReport> {
    const { dryRun = false, allowRemovals, allowRenames } = request;
    const roster = await this.check(schoolId, request);
    const { plan, busIds } = await this.database.holding('school', schoolId, async (tx) => {
      const stored = await readRoster(tx, schoolId);
      const plan = planRoster(stored, roster);
      if (dryRun) return { plan, busIds: [] };
      if (plan.renames.length > 0 && !allowRenames) throw idsReused(plan);
      if (plan.needsAllowRemovals && !allowRemovals) throw tooManyRemovals(plan);
      const now = this.clock.instant();
      return { plan, busIds: await writePlan(tx, { schoolId, now }, stored, plan) };
    });
    this.hints.busesChanged(schoolId, busIds);
    return reportImport(roster, plan, dryRun);
  }

  private async check(schoolId: string, { rows, capacity }: RosterImport): Promise<CheckedRoster> {
    const known = await readBuses(this.database, schoolId);
    const checker = new RosterChecker(rows, { known, ofNewBuses: capacity });
    // The rows are used up as they are read, since the request would hold them all to its end.
    while (rows.length > 0) {
      for (const row of rows.splice(0, ROWS_PER_TURN)) checker.read(row);
      await otherRequests();
    }
    const roster = checker.finish();
    const { problems, problemCount } = roster;
    if (problemCount === 0) return roster;
    throw new ApiError('invalid_roster', undefined, { problems, problemCount });
  }
}
