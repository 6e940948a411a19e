import { Injectable } from '@nestjs/common';
import {
  boardOf,
  BUS_CHECK_WITHIN_MS,
  DAY_MS,
  toInstant,
  usualMinutes,
  weekOf,
  type Week,
} from '@school-transport/rules';
import type { Board, UnchangedBoard } from '@school-transport/types';
import type { DriverCaller } from '../../common/access/caller';
import { Clock } from '../../common/clock';
import { schoolClock } from '../../common/school-clock';
import { Database } from '../../infra/database/database';
import { grouped } from '../../infra/database/grouped';
import type { Lengths } from '../habits/habits.repository';
import { readBoard, type StoredBoard } from './boards.repository';
import { readOtherPhones } from './other-phones.repository';

/** The part of a board that is slow to work out and that no tap changes. */
interface Steady extends Pick<Lengths, 'lengths'> {
  rosterVersion: number;
  week: Week;
}

/** About 10 kB each. */
const MOST_REMEMBERED = 6000;

@Injectable()
export class BoardsService {
  /** By bus and day. The database says at every read whether one is still right. */
  private readonly remembered = new Map<string, Steady>();
  private latestDay = '';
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
    const known = this.remembered.get(busId + today);
    const query = { busId, today, scan, endedAfter, knownRosterVersion: known?.rosterVersion };
    const [stored, otherPhones] = await Promise.all([
      readBoard(this.database, query),
      this.otherPhones(driver),
    ]);
    const { week, lengths } = this.remember(stored, today) ?? (known as Steady);
    const { bus, version, trips, rodeInElsewhere, officePhone, longest } = stored;
    return boardOf({
      bus,
      version,
      trips,
      rodeInElsewhere,
      week,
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

  private remember({ bus, rosterVersion, steady }: StoredBoard, today: string): Steady | undefined {
    if (!steady) return undefined;
    const { children, lengths } = steady;
    const fresh = { rosterVersion, lengths, week: weekOf(children, bus.id, today) };
    if (today > this.latestDay || this.remembered.size >= MOST_REMEMBERED) this.remembered.clear();
    if (today > this.latestDay) this.latestDay = today;
    this.remembered.set(bus.id + today, fresh);
    return fresh;
  }
}
