import { Injectable } from '@nestjs/common';
import type { OfficeSchool } from '@school-transport/types';
import { Clock } from '../../../common/clock';
import { schoolClock } from '../../../common/school-clock';
import { Database, type Queries } from '../../../infra/database/database';
import { Hints } from '../../hints/hints';
import type { Changes } from '../rules';
import { readBuses } from './roster.repository';
import { writeChanges } from './write-changes';

/** Who changes a school's roster. The office key has no email. */
export interface Clerk {
  school: OfficeSchool;
  email: string | null;
}

export interface Writing {
  tx: Queries;
  schoolId: string;
  today: string;
  write: (changes: Changes) => Promise<void>;
}

/** Runs a change by hand as an import runs: holding the school, and telling its buses afterwards. */
@Injectable()
export class HandChanges {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly hints: Hints,
  ) {}

  async make<Reply>(
    { school, email }: Clerk,
    work: (writing: Writing) => Promise<Reply>,
  ): Promise<Reply> {
    const { id: schoolId, timezone } = school;
    let busIds: string[] = [];
    const reply = await this.database.holding('school', schoolId, (tx) => {
      const { today } = schoolClock(timezone, this.clock.now());
      const author = { schoolId, today, now: this.clock.instant(), by: email ?? 'office' };
      const write = async (changes: Changes): Promise<void> => {
        busIds = await writeChanges(tx, author, await readBuses(tx, schoolId), changes);
      };
      return work({ tx, schoolId, today, write });
    });
    this.hints.busesChanged(schoolId, busIds);
    return reply;
  }
}
