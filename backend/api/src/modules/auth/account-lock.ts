import { Injectable } from '@nestjs/common';
import { admitGuess, toInstant } from '@school-transport/rules';
import type { ErrorCode } from '@school-transport/types';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database, type Queries } from '../../infra/database/database';
import { guesses } from '../../infra/database/schema';

type Guess = typeof guesses.$inferSelect;
type Admission = 'admitted' | 'locked' | 'wait';

/** Ten seconds in all. A guess that is undecided for longer belongs to a server that died. */
const WAIT = { ms: 50, times: 200 };

function timesOf(made: Guess[]): number[] {
  return made.map(({ at }) => Date.parse(at));
}

/** Counts wrong passwords and wrong codes together, by email, for every instance at once. */
@Injectable()
export class AccountLock {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /**
   * Runs `check`, which answers undefined or false for a wrong guess. The guess is stored first
   * and withdrawn if it was right, so guesses made in parallel cannot outrun the count.
   */
  async guess<Proof>(
    email: string,
    whenWrong: ErrorCode,
    check: () => Promise<Proof | undefined | false>,
  ): Promise<Proof> {
    const thisGuess = eq(guesses.id, await this.takeTurn(email));
    const { db } = this.database;
    const proof = await check();
    if (!proof) {
      await db.update(guesses).set({ wrong: true }).where(thisGuess);
      throw new ApiError(whenWrong);
    }
    await db.delete(guesses).where(thisGuess);
    return proof;
  }

  /** After a complete sign-in. Guesses that are still being checked go on counting. */
  async forgive(tx: Queries, email: string): Promise<void> {
    await tx.db.delete(guesses).where(and(eq(guesses.email, email), eq(guesses.wrong, true)));
  }

  async unlock(email: string): Promise<void> {
    await this.database.db.delete(guesses).where(eq(guesses.email, email));
  }

  async lockedAmong(emails: string[]): Promise<Set<string>> {
    const made = await this.database.db
      .select({ email: guesses.email, times: sql<string[]>`json_agg(${guesses.at})` })
      .from(guesses)
      .where(inArray(guesses.email, emails))
      .groupBy(guesses.email);
    const locked = made.filter(({ times }) => !admitGuess(times.map(Date.parse), this.clock.now()));
    return new Set(locked.map(({ email }) => email));
  }

  /** Waits while the count is full only of guesses that may yet turn out right. */
  private async takeTurn(email: string): Promise<string> {
    const id = randomUUID();
    for (let waits = 0; waits < WAIT.times; waits++) {
      const admission = await this.database.transaction((tx) => this.admit(tx, email, id));
      if (admission === 'admitted') return id;
      if (admission === 'locked') break;
      await pause(WAIT.ms);
    }
    throw new ApiError('account_locked');
  }

  private async admit({ db }: Queries, email: string, id: string): Promise<Admission> {
    // An email may have no row to lock.
    await db.execute(sql`select pg_advisory_xact_lock(hashtext('guesses'), hashtext(${email}))`);
    const ofEmail = eq(guesses.email, email);
    const made = await db.select().from(guesses).where(ofEmail);
    const now = this.clock.now();
    const counted = admitGuess(timesOf(made), now);
    if (!counted) return made.every(({ wrong }) => wrong) ? 'locked' : 'wait';
    if (counted.length <= made.length) {
      await db.delete(guesses).where(and(ofEmail, lt(guesses.at, toInstant(Math.min(...counted)))));
    }
    await db.insert(guesses).values({ id, email, at: toInstant(now) });
    return 'admitted';
  }
}
