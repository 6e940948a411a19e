import { Injectable } from '@nestjs/common';
import { aroundPage, levelCounts, namesOf, ridesOfGroup, todayOf } from '@school-transport/rules';
import type { GroupNames, GroupQuery, Today } from '@school-transport/types';
import { Database, type Queries } from '../../infra/database/database';
import { Evaluator, type Evaluation } from '../flags/evaluator';
import { readChildren } from '../flags/excerpts.repository';
import {
  countsByLevel,
  countUnaccounted,
  isAbout,
  isOpenAt,
  pageOfFlags,
  readFlags,
} from '../flags/flags.repository';
import { showFlags } from '../flags/flags.service';
import { correctionsLately } from '../flags/lines.repository';

export async function readToday(tx: Queries, { school, days }: Evaluation): Promise<Today> {
  await tx.keepToIndexes();
  return todayOf(school, days, {
    levels: levelCounts(await countsByLevel(tx, school.id)),
    unaccounted: await countUnaccounted(tx, school.id),
    flags: await showFlags(tx, school, await pageOfFlags(tx, isOpenAt(school.id))),
    corrections: await correctionsLately(tx, { schoolId: school.id }, days[0].facts.now),
  });
}

@Injectable()
export class TodayService {
  constructor(
    private readonly database: Database,
    private readonly evaluator: Evaluator,
  ) {}

  async today(schoolId: string): Promise<Today> {
    const evaluation = await this.evaluator.evaluate(schoolId);
    return this.database.snapshot((tx) => readToday(tx, evaluation));
  }

  async names(schoolId: string, { group, offset = 0 }: GroupQuery): Promise<GroupNames> {
    const { school, days } = await this.evaluator.evaluate(schoolId);
    const rides = ridesOfGroup(days, group);
    const ids = aroundPage(rides, offset).rides.flatMap(({ childId }) => childId ?? []);
    return this.database.snapshot(async (tx) =>
      namesOf(
        rides,
        offset,
        await readChildren(tx, school, ids),
        await readFlags(tx, isOpenAt(schoolId, isAbout(ids))),
      ),
    );
  }
}
