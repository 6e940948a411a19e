import { Injectable } from '@nestjs/common';
import {
  API_ERRORS,
  type ImportReport,
  type RosterImport,
  type RosterRow,
  type RosterRows,
} from '@school-transport/types';
import { setImmediate as otherRequests } from 'node:timers/promises';
import { ApiError } from '../../../common/api-error';
import { Database } from '../../../infra/database/database';
import { Hints } from '../../hints/hints';
import { batches } from '../batches';
import { listRoster, planRoster, reportImport, RosterChecker } from '../rules';
import type { CheckedRoster, RosterPlan } from '../rules';
import { readRoster } from './read-roster';
import { writePlan } from './write-plan';

const ROWS_PER_TURN = 1000;

async function check(rows: RosterRow[]): Promise<CheckedRoster> {
  const checker = new RosterChecker();
  for (const batch of batches(rows, ROWS_PER_TURN)) {
    for (const row of batch) checker.read(row);
    await otherRequests();
  }
  const roster = checker.finish();
  if (roster.problems.length === 0) return roster;
  throw new ApiError('invalid_roster', undefined, { problems: roster.problems });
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
    private readonly hints: Hints,
  ) {}

  async read(schoolId: string): Promise<RosterRows> {
    return { rows: listRoster(await this.database.snapshot((tx) => readRoster(tx, schoolId))) };
  }

  async replace(schoolId: string, request: RosterImport): Promise<ImportReport> {
    const { rows, dryRun = false, allowRemovals } = request;
    const roster = await check(rows);
    const { plan, busIds } = await this.database.holding('school', schoolId, async (tx) => {
      const stored = await readRoster(tx, schoolId);
      const plan = planRoster(stored, roster);
      if (dryRun) return { plan, busIds: [] };
      if (plan.needsAllowRemovals && !allowRemovals) throw tooManyRemovals(plan);
      return { plan, busIds: await writePlan(tx, schoolId, stored, plan) };
    });
    this.hints.busesChanged(schoolId, busIds);
    return reportImport(roster, plan, dryRun);
  }
}
