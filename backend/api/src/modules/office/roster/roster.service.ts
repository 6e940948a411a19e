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
import { Clock } from '../../../common/clock';
import { schoolClock } from '../../../common/school-clock';
import { Database } from '../../../infra/database/database';
import { buses, students } from '../../../infra/database/schema';
import { Hints } from '../../hints/hints';
import * as rules from '../rules';
import { revisionOf } from './revision';
import { readBuses, readRoster, storeHandEdits, whoRodeIn } from './roster.repository';
import { fieldsInUse, readAnswers, rememberAnswers } from './setup.repository';
import { writeChanges } from './write-changes';

const ROWS_PER_TURN = 1000;

export function idsReused(renames: Rename[], message?: string): ApiError {
  return new ApiError('ids_reused', message, {
    renames: renames.slice(0, MAX_LISTED_FAULTS),
    renameCount: renames.length,
  });
}

function refuseUnlessAllowed(
  plan: rules.RosterPlan,
  request: RosterImport,
  revision?: string,
): void {
  // An import that is sent twice finds nothing left to change.
  if (revision !== request.revision && !rules.changesNothing(plan)) {
    throw new ApiError(
      'changed_meanwhile',
      'The roster has changed since the preview, so nothing was imported.',
    );
  }
  if (plan.renames.length > 0 && !request.allowRenames) throw idsReused(plan.renames);
  if (plan.needsAllowRemovals && !request.allowRemovals) {
    throw new ApiError(
      'too_many_removals',
      `${API_ERRORS.too_many_removals[1]} It leaves out ${plan.children.removed.length} of its children, so nothing was imported.`,
    );
  }
}

@Injectable()
export class RosterService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly hints: Hints,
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

  async replace(
    { id: schoolId, timezone }: OfficeSchool,
    request: RosterImport,
  ): Promise<ImportReport> {
    const { dryRun = false, capacity, answers = {} } = request;
    const fields = new Set(request.fields ?? rules.fieldsIn(request.rows));
    const checker = await this.check(schoolId, request);
    const { report, busIds } = await this.database.holding('school', schoolId, async (tx) => {
      const stored = await readRoster(tx, schoolId);
      const [now, { today }] = [this.clock.instant(), schoolClock(timezone, this.clock.now())];
      const roster = rules.completeRoster(checker, { stored, fields, today, capacity });
      const { problems, problemCount } = roster;
      if (problemCount > 0)
        throw new ApiError('invalid_roster', undefined, { problems, problemCount });
      const plan = rules.planRoster(stored, roster, request.strictNames);
      const isCompared = dryRun || request.revision !== undefined;
      const revision = isCompared ? revisionOf([...stored.buses, ...stored.children]) : undefined;
      const stranded = await whoRodeIn(tx, rules.losingRideHome(plan, today), today);
      const report = { dryRun, ...rules.reportImport(roster, plan, stranded) };
      if (dryRun) return { report: { ...report, revision }, busIds: [] };

      refuseUnlessAllowed(plan, request, revision);
      const author = { schoolId, now, today, by: 'Roster import' };
      await rememberAnswers(tx, schoolId, answers, now);
      const busIds = await writeChanges(tx, author, stored.buses, plan);
      await storeHandEdits(tx, buses, rules.editsLeft(stored.buses, plan.buses, fields));
      await storeHandEdits(tx, students, rules.editsLeft(stored.children, plan.children, fields));
      return { report, busIds };
    });
    this.hints.busesChanged(schoolId, busIds);
    return report;
  }

  private async check(
    schoolId: string,
    { rows, answers }: RosterImport,
  ): Promise<rules.RosterChecker> {
    const current = (await readBuses(this.database, schoolId)).filter(({ active }) => active);
    const settled = [...current.map(({ number }) => number), ...busesAnswered(answers)];
    const checker = new rules.RosterChecker(rows, settled);
    // The rows are used up as they are read, since the request would hold them all to its end.
    while (rows.length > 0) {
      for (const row of rows.splice(0, ROWS_PER_TURN)) checker.read(row);
      await otherRequests();
    }
    return checker;
  }
}
