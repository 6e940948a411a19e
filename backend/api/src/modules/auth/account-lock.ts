import { Injectable } from '@nestjs/common';
import { admitGuess, isLocked, minutesLocked, toInstant } from '@school-transport/rules';
import { lockedFor, NOW_LOCKED, type ErrorCode } from '@school-transport/types';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database, type Queries } from '../../infra/database/database';
import { guesses } from '../../infra/database/schema';

type Guess = typeof guesses.$inferSelect;

/** Why a guess is refused. `undecided`: some counted guesses are still being checked, and may be right. */
interface Lock {
  minutes: number;
  undecided: boolean;
}

/** Ten seconds in all. A guess that is undecided for longer belongs to a server that died. */
const WAIT = { ms: 50, times: 200 };

function timesOf(made: Guess[]): number[] {
  return made.map(({ at }) => Date.parse(at));
}

/** An email's guesses, locked until the transaction ends. It may have no row, so the lock is advisory. */
async function holdGuesses({ db }: Queries, email: string): Promise<Guess[]> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('guesses'), hashtext(${email}))`);
  return db.select().from(guesses).where(eq(guesses.email, email));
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
    const id = await this.takeTurn(email);
    const proof = await check();
    if (!proof) {
      const locked = await this.database.transaction((tx) => this.countWrong(tx, email, id));
      throw new ApiError(whenWrong, locked ? NOW_LOCKED : undefined);
    }
    await this.database.db.delete(guesses).where(eq(guesses.id, id));
    return proof;
  }

  /** Forgets the wrong guesses. Those that are still being checked go on counting. */
  async forgive({ db }: Queries, email: string): Promise<void> {
    await db.delete(guesses).where(and(eq(guesses.email, email), guesses.wrong));
  }

  async unlock(email: string): Promise<void> {
    await this.database.db.delete(guesses).where(eq(guesses.email, email));
  }

  async lockedAmong(emails: string[]): Promise<Set<string>> {
    const all = await this.database.db.select().from(guesses).where(inArray(guesses.email, emails));
    const timesFor = (email: string): number[] => timesOf(all.filter((it) => it.email === email));
    return new Set(emails.filter((email) => isLocked(timesFor(email), this.clock.now())));
  }

  /** Stores a new guess and returns its id. If undecided guesses fill the count, it waits for them. */
  private async takeTurn(email: string): Promise<string> {
    const id = randomUUID();
    for (let waits = 1; ; waits++) {
      const lock = await this.database.transaction((tx) => this.admit(tx, email, id));
      if (!lock) return id;
      if (!lock.undecided || waits === WAIT.times)
        throw new ApiError('account_locked', lockedFor(lock.minutes));
      await pause(WAIT.ms);
    }
  }

  private async admit(tx: Queries, email: string, id: string): Promise<Lock | null> {
    const made = await holdGuesses(tx, email);
    const now = this.clock.now();
    const counted = admitGuess(timesOf(made), now);
    if (!counted) {
      const undecided = made.some(({ wrong }) => !wrong);
      return { minutes: minutesLocked(timesOf(made), now), undecided };
    }
    if (counted.length <= made.length) {
      const isStale = lt(guesses.at, toInstant(Math.min(...counted)));
      await tx.db.delete(guesses).where(and(eq(guesses.email, email), isStale));
    }
    await tx.db.insert(guesses).values({ id, email, at: toInstant(now) });
    return null;
  }

  /** True if this is the guess that locks the account. */
  private async countWrong(tx: Queries, email: string, id: string): Promise<boolean> {
    const failures = (await holdGuesses(tx, email)).filter((made) => made.wrong || made.id === id);
    await tx.db.update(guesses).set({ wrong: true }).where(eq(guesses.id, id));
    return isLocked(timesOf(failures), this.clock.now());
  }
}
