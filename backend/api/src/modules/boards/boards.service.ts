import { Injectable } from '@nestjs/common';
import {
  boardOf,
  BUS_CHECK_WITHIN_MS,
  DAY_MS,
  toInstant,
  usualMinutes,
} from '@school-transport/rules';
import type { Board, UnchangedBoard } from '@school-transport/types';
import type { DriverCaller } from '../../common/access/caller';
import { Clock } from '../../common/clock';
import { schoolClock } from '../../common/school-clock';
import { Database } from '../../infra/database/database';
import { grouped } from '../../infra/database/grouped';
import { readBoard } from './boards.repository';
import { readOtherPhones } from './other-phones.repository';

@Injectable()
export class BoardsService {
  private readonly otherPhones = grouped((drivers: DriverCaller[]) =>
    readOtherPhones(this.database, drivers, this.clock.instant(-DAY_MS)),
  );

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async read(driver: DriverCaller): Promise<Board> {
    const { busId, timezone, scannedAt } = driver;
    const clock = schoolClock(timezone, this.clock.now());
    const scan = { at: scannedAt, date: schoolClock(timezone, Date.parse(scannedAt)).today };
    const { today } = clock;
    const endedAfter = this.clock.instant(-BUS_CHECK_WITHIN_MS);
    const [stored, otherPhones] = await Promise.all([
      readBoard(this.database, { busId, today, scan, endedAfter }),
      this.otherPhones(driver),
    ]);
    const { bus, version, trips, children, rodeInElsewhere, officePhone, lengths, longest } =
      stored;
    return boardOf({
      bus,
      version,
      trips,
      rodeInElsewhere,
      children,
      school: { ...stored.school, ...clock, ...(officePhone && { officePhone }) },
      usualMinutes: {
        to_school: usualMinutes('to_school', lengths.to_school, longest),
        from_school: usualMinutes('from_school', lengths.from_school, longest),
      },
      otherPhones,
      serverTime: this.clock.instant(),
    });
  }

  async unchanged(driver: DriverCaller): Promise<UnchangedBoard> {
    const { version, timezone } = driver;
    const otherPhones = await this.otherPhones(driver);
    const now = this.clock.now();
    const { today, utcOffsetMinutes } = schoolClock(timezone, now);
    const serverTime = toInstant(now);
    return { unchanged: true, version, today, utcOffsetMinutes, serverTime, otherPhones };
  }
}
