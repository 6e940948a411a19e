import { Injectable } from '@nestjs/common';
import { Database, type Queries } from '../../../infra/database/database';
import { lockBuses, raiseVersions } from '../../boards/versions.repository';
import { Hints } from '../../hints/hints';

@Injectable()
export class BoardChanges {
  constructor(
    private readonly database: Database,
    private readonly hints: Hints,
  ) {}

  /** One step of a deletion: a transaction that holds these buses, and then tells their phones. */
  async change<Result>(
    schoolId: string,
    busIds: string[],
    work: (tx: Queries) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.database.holding('school', schoolId, async (tx) => {
      await lockBuses(tx, busIds);
      await raiseVersions(tx, busIds);
      return work(tx);
    });
    this.hints.busesChanged(schoolId, [...new Set(busIds)]);
    return result;
  }
}
