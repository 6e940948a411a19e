import { Injectable } from '@nestjs/common';
import {
  busesOf,
  type Editor,
  type PlanChange,
  type PlanRefusal,
  type Schedule,
} from '@school-transport/rules';
import { uniq } from 'es-toolkit';
import { v7 as timeOrderedId } from 'uuid';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database, type Queries } from '../../infra/database/database';
import { lockBuses } from '../boards/versions.repository';
import { Hints } from '../hints/hints';
import { publishRosterChange } from '../trips/riders.repository';
import { storePlans } from '../schedules/plans.repository';
import { readProgress } from './progress.repository';
import { schedulesOfChildren } from '../schedules/schedules.repository';
import { schoolToday, type SchoolToday } from '../schedules/school-today';

export interface PlanEdit {
  schoolId: string;
  by: string;
  studentIds: string[];
  /** A bus that the children may not be on yet. */
  toBusId?: string;
}

export interface PlanContext {
  tx: Queries;
  schedules: Schedule[];
  editor: Editor;
  since: SchoolToday;
}

export function unlessRefused<Result extends object>(result: Result | PlanRefusal): Result {
  if ('refused' in result) throw new ApiError(result.refused, result.message);
  return result;
}

/** The one way in which a plan is stored or ended. */
@Injectable()
export class PlanWriter {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly hints: Hints,
  ) {}

  /** Applies `rule` and stores its result. The buses are locked first, so no boarding comes between. */
  async write(
    { schoolId, by, studentIds, toBusId }: PlanEdit,
    rule: (context: PlanContext) => Promise<PlanChange>,
  ): Promise<string[]> {
    const { warnings, changed } = await this.database.holding('school', schoolId, async (tx) => {
      await tx.keepToIndexes();
      const since = await schoolToday(tx, schoolId, this.clock.now());
      const schedules = await schedulesOfChildren(tx, studentIds, since);
      const busIds = uniq([...schedules.flatMap(busesOf), ...(toBusId ? [toBusId] : [])]);
      await lockBuses(tx, busIds);
      const progress = await readProgress(tx, schoolId, since.date, studentIds);
      const editor = { progress, by, now: this.clock.instant(), newId: () => timeOrderedId() };
      const change = await rule({ tx, schedules, editor, since });
      if (change.added.length + change.endedIds.length === 0) return { ...change, changed: [] };
      await storePlans(tx, editor, change);
      await publishRosterChange(tx, busIds, editor.now);
      return { ...change, changed: busIds };
    });
    this.hints.busesChanged(schoolId, changed);
    return warnings;
  }
}
