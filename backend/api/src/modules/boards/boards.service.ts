import { Injectable } from '@nestjs/common';
import { boardOf, toInstant } from '@school-transport/rules';
import type { Board, UnchangedBoard } from '@school-transport/types';
import type { DriverCaller } from '../../common/access/caller';
import { Clock } from '../../common/clock';
import { schoolClock } from '../../common/school-clock';
import { Database } from '../../infra/database/database';
import { readBoard } from './boards.repository';

@Injectable()
export class BoardsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async read({ busId, timezone, scannedAt, otherPhonesHeardAt }: DriverCaller): Promise<Board> {
    const clock = schoolClock(timezone, this.clock.now());
    const scan = { at: scannedAt, date: schoolClock(timezone, Date.parse(scannedAt)).today };
    const stored = await readBoard(this.database, busId, clock.today, scan);
    const school = { ...stored.school, ...clock };
    return boardOf({ ...stored, school, otherPhonesHeardAt, serverTime: this.clock.instant() });
  }

  /** Checking the session has already read all of this. */
  unchanged({ version, timezone, otherPhonesHeardAt }: DriverCaller): UnchangedBoard {
    const now = this.clock.now();
    const { today, utcOffsetMinutes } = schoolClock(timezone, now);
    const serverTime = toInstant(now);
    return { unchanged: true, version, today, utcOffsetMinutes, serverTime, otherPhonesHeardAt };
  }
}
