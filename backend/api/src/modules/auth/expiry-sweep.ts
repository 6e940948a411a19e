import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { HOUR_MS, LOCK_WINDOW_MS } from '@school-transport/rules';
import { Clock } from '../../common/clock';
import { logFault } from '../../common/log';
import { Database } from '../../infra/database/database';
import { deleteExpired } from './expired.repository';

/** A guess can help to start a lock for one window, and that lock lasts for another. */
const GUESS_MATTERS_MS = 2 * LOCK_WINDOW_MS;

/** Deletes, at start and every hour, what has expired. Expiry itself never waits for it. */
@Injectable()
export class ExpirySweep implements OnApplicationBootstrap, OnModuleDestroy {
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    const sweep = (): Promise<void> => this.sweep().catch(logFault);
    this.timer = setInterval(sweep, HOUR_MS).unref();
    await sweep();
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  sweep(): Promise<void> {
    const guessesUpTo = this.clock.instant(-GUESS_MATTERS_MS);
    return deleteExpired(this.database, { now: this.clock.instant(), guessesUpTo });
  }
}
