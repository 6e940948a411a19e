import { Injectable } from '@nestjs/common';
import type { OfficeSchool, Purge, PurgeReport } from '@school-transport/types';
import { chunk, sumBy } from 'es-toolkit';
import { ApiError } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import { schoolClock } from '../../../common/school-clock';
import { Database } from '../../../infra/database/database';
import { Evaluator } from '../../flags/evaluator';
import { deleteOldSchedules } from '../../schedules/plans.repository';
import { busIdsOf } from '../schools/office-schools.repository';
import { BoardChanges } from './board-changes';
import type { TextScope } from './free-text.repository';
import { MentionsService, type Rewording } from './mentions.service';
import * as stored from './purge.repository';

const TRIPS_PER_STEP = 25;
const CHILDREN_PER_STEP = 50;
/** Well inside the minute that a proxy commonly waits for a reply. */
const WORK_PER_REQUEST_MS = 20_000;

interface Survey {
  report: Omit<PurgeReport, 'deleted' | 'unfinished'>;
  days: stored.OldDays;
  /** The buses with trips to delete. */
  busIds: string[];
  /** Its `leaving` are the former children of whom nothing else will be left. */
  scope: TextScope;
  texts: Rewording[];
}

/** Deletes in small steps, so that none keeps marks waiting. A repeat finishes an unfinished purge. */
@Injectable()
export class PurgeService {
  constructor(
    private readonly database: Database,
    private readonly boards: BoardChanges,
    private readonly mentions: MentionsService,
    private readonly evaluator: Evaluator,
    private readonly clock: Clock,
  ) {}

  async purge(school: OfficeSchool, { before, confirm = false }: Purge): Promise<PurgeReport> {
    const { today } = schoolClock(school.timezone, this.clock.now());
    if (before > today) {
      const cause = `${before} is in the future. The first day to keep can be ${today} at the latest.`;
      throw new ApiError('invalid_request', cause);
    }
    await this.evaluator.evaluate(school.id);
    const survey = await this.survey(school.id, before);
    const deleted = confirm && (await this.database.forgetting(() => this.delete(school, survey)));
    return { deleted, unfinished: confirm && !deleted, ...survey.report };
  }

  private async survey(schoolId: string, before: string): Promise<Survey> {
    const { database } = this;
    const former = await stored.formerChildren(database, schoolId);
    const flagged = await stored.stillFlagged(database, schoolId, before);
    const days = { before, spared: flagged.days };
    const corrections = await stored.correctionsOf(database, schoolId, days);
    const histories = [];
    for (const busId of await busIdsOf(database, schoolId)) {
      histories.push({ busId, ...(await stored.historyOf(database, busId, days)) });
    }
    const recorded = [corrections, ...histories].flatMap(({ stillRecorded }) => stillRecorded);
    const staying = new Set([...recorded, ...flagged.childIds]);
    const leaving = former.filter(({ id }) => !staying.has(id));
    const since = days.spared[0] ?? before;
    const scope = { schoolId, since, leaving: leaving.map(({ id }) => id) };
    const names = leaving.map(({ name }) => name);
    const { certain: texts } = await this.mentions.find(scope, names);
    const report = {
      trips: sumBy(histories, ({ trips }) => trips),
      records: sumBy(histories, ({ records }) => records),
      runningTrips: sumBy(histories, ({ runningTrips }) => runningTrips),
      corrections: corrections.count,
      mentions: texts.length,
      flaggedDays: days.spared,
      formerChildren: leaving.length,
    };
    const busIds = histories.filter(({ trips }) => trips > 0).map(({ busId }) => busId);
    return { report, days, busIds, scope, texts };
  }

  /** False if it ran out of time with trips left to delete. */
  private async delete({ id: schoolId, timezone }: OfficeSchool, survey: Survey): Promise<boolean> {
    const { boards, clock } = this;
    const { days, scope } = survey;
    const deadline = clock.now() + WORK_PER_REQUEST_MS;
    for (const busId of survey.busIds) {
      let deleted: number;
      do {
        if (clock.now() > deadline) return false;
        deleted = await boards.change(schoolId, [busId], (tx) =>
          stored.deleteOldTrips(tx, busId, days, TRIPS_PER_STEP),
        );
      } while (deleted === TRIPS_PER_STEP);
    }
    await deleteOldSchedules(this.database, { schoolId, timezone }, scope.since);
    await stored.deleteTripless(this.database, { id: schoolId, timezone }, days);
    await this.mentions.reword(scope, survey.texts);
    for (const childIds of chunk(scope.leaving, CHILDREN_PER_STEP)) {
      await boards.change(schoolId, [], (tx) => stored.deleteFormerChildren(tx, childIds));
    }
    return true;
  }
}
