import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { HOUR_MS, LOCK_WINDOW_MS } from '@school-transport/rules';
import { lte } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { logFault } from '../../common/log';
import { Database } from '../../infra/database/database';
import { challenges, enrolments, guesses, sessions } from '../../infra/database/schema';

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

  async sweep(): Promise<void> {
    const { db } = this.database;
    for (const table of [sessions, challenges, enrolments]) {
      await db.delete(table).where(lte(table.expiresAt, this.clock.instant()));
    }
    await db.delete(guesses).where(lte(guesses.at, this.clock.instant(-GUESS_MATTERS_MS)));
  }
}
