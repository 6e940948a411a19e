import { Injectable } from '@nestjs/common';
import type { OfficeSchool } from '@school-transport/types';
import { Clock } from '../../../common/clock';
import { schoolClock } from '../../../common/school-clock';
import { Database, type Queries } from '../../../infra/database/database';
import { Hints } from '../../hints/hints';
import type { Changes } from '../rules';
import { writeChanges } from './write-changes';

/** Who changes a school's roster by hand. The office key has no email. */
export interface Clerk {
  school: OfficeSchool;
  email: string | null;
}

export interface RosterTransaction {
  tx: Queries;
  schoolId: string;
  now: string;
  today: string;
  write: (changes: Changes) => Promise<void>;
}

type Work<Reply> = (transaction: RosterTransaction) => Promise<Reply>;

/** Changes a roster with the school locked, and then tells the phones of the buses that changed. */
@Injectable()
export class RosterWriter {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly hints: Hints,
  ) {}

  byHand<Reply>({ school, email }: Clerk, work: Work<Reply>): Promise<Reply> {
    return this.change(school, email ?? 'office', work);
  }

  /** `by` is recorded on the plans that the change makes or ends. */
  async change<Reply>(
    { id: schoolId, timezone }: OfficeSchool,
    by: string,
    work: Work<Reply>,
  ): Promise<Reply> {
    let busIds: string[] = [];
    const reply = await this.database.holding('school', schoolId, (tx) => {
      const { today } = schoolClock(timezone, this.clock.now());
      const author = { schoolId, today, now: this.clock.instant(), by };
      const write = async (changes: Changes): Promise<void> => {
        busIds = await writeChanges(tx, author, changes);
      };
      return work({ ...author, tx, write });
    });
    this.hints.busesChanged(schoolId, busIds);
    return reply;
  }
}
