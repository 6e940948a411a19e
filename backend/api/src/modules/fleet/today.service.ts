import { Injectable } from '@nestjs/common';
import { flagCountOf, namesOf, todayOf, type Reading } from '@school-transport/rules';
import type { ChildGroup, FlagCounts, GroupNames, Today } from '@school-transport/types';
import { Clock } from '../../common/clock';
import { Database, type Queries } from '../../infra/database/database';
import { linesLately } from '../corrections/corrections.repository';
import { readGroundwork } from './groundwork.repository';
import { SchoolReader } from './school-reader';
import { readEveryoneToday } from './scopes.repository';

@Injectable()
export class TodayService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly schools: SchoolReader,
  ) {}

  today(schoolId: string): Promise<Today> {
    return this.database.snapshot(async (tx) => {
      const reading = await this.read(tx, schoolId);
      return todayOf(reading, await linesLately(tx, { schoolId }, reading.facts.now));
    });
  }

  async names(schoolId: string, group: ChildGroup): Promise<GroupNames> {
    const reading = await this.database.snapshot(async (tx) =>
      group === 'unaccounted'
        ? this.read(tx, schoolId)
        : readEveryoneToday(tx, await readGroundwork(tx, schoolId, this.clock.now(), [])),
    );
    return { children: namesOf(reading, group) };
  }

  async flagCounts(schoolIds: string[]): Promise<FlagCounts> {
    const counts: FlagCounts = [];
    for (const schoolId of schoolIds) counts.push(flagCountOf(await this.reading(schoolId)));
    return counts;
  }

  /** It holds all of the school's flags, and today's counts. */
  reading(schoolId: string): Promise<Reading> {
    return this.database.snapshot((tx) => this.read(tx, schoolId));
  }

  private async read(tx: Queries, schoolId: string): Promise<Reading> {
    return this.schools.read(tx, await readGroundwork(tx, schoolId, this.clock.now(), []));
  }
}
