import { Injectable } from '@nestjs/common';
import {
  byStopThenName,
  currentTrip,
  directionsRun,
  schoolDay,
  toInstant,
} from '@school-transport/rules';
import type { Board } from '@school-transport/types';
import { DriverAccess } from '../../common/access/driver-access';
import { Clock } from '../../common/clock';
import { clocked } from '../../common/clocked-school';
import { Secrets } from '../../common/secrets';
import { Database, type Queries } from '../../infra/database/database';
import { grouped } from '../../infra/database/grouped';
import { readContents, readOutlines, type Outline } from './boards.repository';

@Injectable()
export class BoardsService {
  private readonly sharedOutline = grouped((tokens: string[]) =>
    this.outlines(this.database, tokens),
  );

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
    const outline = this.drivers.admit(await this.sharedOutline(token), busId);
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
    const [outline] = await this.outlines(queries, [token]);
    return this.drivers.admit(outline, busId);
  }

  private outlines(queries: Queries, tokens: string[]): Promise<(Outline | undefined)[]> {
    const hashes = tokens.map((token) => this.secrets.hash(token));
    return readOutlines(queries, hashes, schoolDay(this.clock.now(), 0));
  }

  private async fill(queries: Queries, outline: Outline): Promise<Board> {
    const now = this.clock.now();
    const { bus, trips } = outline;
    const school = clocked(outline.school, now);
    const trip = currentTrip(trips, school.today);
    const morning = trips.find((it) => it.date === school.today && it.direction === 'to_school');
    const { students, ...contents } = await readContents(queries, bus.id, {
      shownId: trip?.id,
      morningId: morning?.id,
    });
    return {
      bus,
      school,
      students: students.sort(byStopThenName),
      trip,
      ...contents,
      directionsRun: directionsRun(trips, school.today),
      serverTime: toInstant(now),
    };
  }
}
