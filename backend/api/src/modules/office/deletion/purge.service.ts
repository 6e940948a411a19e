import { Injectable } from '@nestjs/common';
import type { OfficeSchool, Purge, PurgeReport } from '@school-transport/types';
import { chunk } from 'es-toolkit';
import { ApiError } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import { schoolClock } from '../../../common/school-clock';
import { Database } from '../../../infra/database/database';
import { Evaluator } from '../../flags/evaluator';
import { deleteOldSchedules } from '../../schedules/plans.repository';
import { busIdsOf } from '../schools/office-schools.repository';
import { BoardChanges } from './board-changes';
import { MentionsService, type Rewording } from './mentions.service';
import * as stored from './purge.repository';

const TRIPS_PER_STEP = 25;
const CHILDREN_PER_STEP = 50;
/** Well inside the minute that a proxy commonly waits for a reply. */
const WORK_PER_REQUEST_MS = 20_000;

interface Survey {
  report: Omit<PurgeReport, 'deleted' | 'unfinished'>;
  cut: stored.Cut;
  /** The buses with trips to delete. */
  busIds: string[];
  childIds: string[];
  texts: Rewording[];
}

/** Deletes in small steps, so that none keeps marks waiting. Asking again finishes one cut short. */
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
    const cut = { before, spared: flagged.days };
    const corrections = await stored.correctionsOf(database, schoolId, cut);
    const unrecorded = new Set(former.map(({ id }) => id));
    for (const id of [...corrections.stillRecorded, ...flagged.childIds]) unrecorded.delete(id);
    const sums = { trips: 0, records: 0, runningTrips: 0 };
    const busIds: string[] = [];
    for (const busId of await busIdsOf(database, schoolId)) {
      for (const history of await stored.historyOf(database, busId, cut, [...unrecorded])) {
        sums.trips += history.trips;
        sums.records += history.records;
        sums.runningTrips += history.runningTrips;
        for (const id of history.stillRecorded) unrecorded.delete(id);
        if (history.trips > 0) busIds.push(busId);
      }
    }
    const leaving = former.filter(({ id }) => unrecorded.has(id));
    const scope = { schoolId, since: cut.spared[0] ?? before, leaving: [...unrecorded] };
    const { certain: texts } = await this.mentions.find(
      scope,
      leaving.map(({ name }) => name),
    );
    const rest = {
      corrections: corrections.count,
      mentions: texts.length,
      flaggedDays: cut.spared,
    };
    const report = { ...sums, ...rest, formerChildren: leaving.length };
    return { report, cut, busIds, childIds: [...unrecorded], texts };
  }

  /** False if it ran out of time with trips left to delete. */
  private async delete({ id: schoolId, timezone }: OfficeSchool, survey: Survey): Promise<boolean> {
    const { boards, clock } = this;
    const { cut } = survey;
    const since = cut.spared[0] ?? cut.before;
    const deadline = clock.now() + WORK_PER_REQUEST_MS;
    for (const busId of survey.busIds) {
      let deleted: number;
      do {
        if (clock.now() > deadline) return false;
        deleted = await boards.change(schoolId, [busId], (tx) =>
          stored.deleteOldTrips(tx, busId, cut, TRIPS_PER_STEP),
        );
      } while (deleted === TRIPS_PER_STEP);
    }
    await deleteOldSchedules(this.database, { schoolId, timezone }, since);
    await stored.deleteTripless(this.database, schoolId, cut);
    await this.mentions.reword({ schoolId, since, leaving: survey.childIds }, survey.texts);
    for (const childIds of chunk(survey.childIds, CHILDREN_PER_STEP)) {
      await boards.change(schoolId, [], (tx) => stored.deleteFormerChildren(tx, childIds));
    }
    return true;
  }
}
