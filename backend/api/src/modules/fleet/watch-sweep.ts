import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { HOUR_MS, MINUTE_MS, watchesOf, type Reading } from '@school-transport/rules';
import { Clock } from '../../common/clock';
import { logFault } from '../../common/log';
import { Database } from '../../infra/database/database';
import { readGroundwork, type Groundwork } from './groundwork.repository';
import { SchoolReader } from './school-reader';
import { changeWatches, watchedSchools, type WatchChange } from './watches.repository';

/** Soon enough for a server that is restarted often, and late enough not to slow its start. */
const FIRST_SWEEP_MS = 2 * MINUTE_MS;

function changesFor(groundwork: Groundwork, reading: Reading): WatchChange[] {
  const watches = watchesOf(reading);
  return groundwork.trips.flatMap(({ id, busId }) => {
    const watch = watches.get(id) ?? null;
    const version = groundwork.versions.get(busId) as number;
    return watch === groundwork.notes.get(id)?.watch ? [] : { id, busId, version, watch };
  });
}

/**
 * Every hour, stops watching the earlier days' trips that have no flag, so that listing flags does
 * not grow with history. No flag waits for it.
 */
@Injectable()
export class WatchSweep implements OnApplicationBootstrap, OnModuleDestroy {
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly schools: SchoolReader,
  ) {}

  onApplicationBootstrap(): void {
    this.sweepIn(FIRST_SWEEP_MS);
  }

  onModuleDestroy(): void {
    clearTimeout(this.timer);
  }

  async sweep(): Promise<void> {
    for (const schoolId of await watchedSchools(this.database)) await this.sweepSchool(schoolId);
  }

  async sweepSchool(schoolId: string): Promise<void> {
    const changes = await this.database.snapshot(async (tx) => {
      const groundwork = await readGroundwork(tx, schoolId, this.clock.now(), []);
      return changesFor(groundwork, await this.schools.read(tx, groundwork));
    });
    await changeWatches(this.database, changes);
  }

  private sweepIn(ms: number): void {
    this.timer = setTimeout(() => {
      this.sweepIn(HOUR_MS);
      this.sweep().catch(logFault);
    }, ms).unref();
  }
}
