import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { HOUR_MS, LOCK_WINDOW_MS } from '@school-transport/rules';
import { lte } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { repeat, type Repeating } from '../../common/repeat';
import { Database } from '../../infra/database/database';
import { challenges, enrolments, guesses, sessions } from '../../infra/database/schema';

/** A guess can help to start a lock for one window, and that lock lasts for another. */
const GUESS_MATTERS_MS = 2 * LOCK_WINDOW_MS;

/** Deletes, at start and every hour, what has expired. An expired row is refused even before then. */
@Injectable()
export class ExpirySweep implements OnApplicationBootstrap, OnModuleDestroy {
  private job?: Repeating;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    this.job = repeat(HOUR_MS, () => this.sweep());
    await this.job.now();
  }

  async onModuleDestroy(): Promise<void> {
    await this.job?.stop();
  }

  async sweep(): Promise<void> {
    const { db } = this.database;
    for (const table of [sessions, challenges, enrolments]) {
      await db.delete(table).where(lte(table.expiresAt, this.clock.instant()));
    }
    await db.delete(guesses).where(lte(guesses.at, this.clock.instant(-GUESS_MATTERS_MS)));
  }
}
