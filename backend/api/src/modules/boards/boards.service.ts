import { Injectable } from '@nestjs/common';
import { byStopThenName, currentTrip, directionsRun, toInstant } from '@school-transport/rules';
import type { Board } from '@school-transport/types';
import { DriverAccess } from '../../common/access/driver-access';
import { Clock } from '../../common/clock';
import { schoolClock } from '../../common/school-clock';
import { Secrets } from '../../common/secrets';
import { Database, type Queries } from '../../infra/database/database';
import { readContents, readOutline, type Outline } from './boards.repository';

@Injectable()
export class BoardsService {
  constructor(
    private readonly database: Database,
    private readonly drivers: DriverAccess,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  /**
   * The board takes two reads. If the bus's version is the same in both, nothing changed between
   * them; otherwise they are repeated on a snapshot.
   */
  async read(token: string, busId: string): Promise<Board> {
    const outline = await this.outline(this.database, token, busId);
    await this.drivers.noteHeard(outline);
    const board = await this.fill(this.database, outline);
    if (board.version === outline.version) return board;
    return this.database.snapshot((tx) => this.readWithin(tx, token, busId));
  }

  /** For a transaction in which the bus cannot change. */
  async readWithin(tx: Queries, token: string, busId: string): Promise<Board> {
    return this.fill(tx, await this.outline(tx, token, busId));
  }

  /** Also checks the session, and that the bus is its own. */
  async outline(queries: Queries, token: string, busId: string): Promise<Outline> {
    const utcDay = this.clock.instant().slice(0, 'YYYY-MM-DD'.length);
    return this.drivers.admit(await readOutline(queries, this.secrets.hash(token), utcDay), busId);
  }

  private async fill(queries: Queries, { bus, school, trips }: Outline): Promise<Board> {
    const now = this.clock.now();
    const clock = schoolClock(school.timezone, now);
    const trip = currentTrip(trips, clock.today);
    const morning = trips.find((it) => it.date === clock.today && it.direction === 'to_school');
    const { students, ...contents } = await readContents(queries, bus.id, {
      shownId: trip?.id,
      morningId: morning?.id,
    });
    return {
      bus,
      school: { ...school, ...clock },
      students: students.sort(byStopThenName),
      trip,
      ...contents,
      directionsRun: directionsRun(trips, clock.today),
      serverTime: toInstant(now),
    };
  }
}
