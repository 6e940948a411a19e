import { Injectable } from '@nestjs/common';
import { admitGuess, isLocked, minutesLocked, toInstant } from '@school-transport/rules';
import { lockedFor, NOW_LOCKED, type ErrorCode } from '@school-transport/types';
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database, type Queries } from '../../infra/database/database';
import {
  deleteGuess,
  deleteGuesses,
  guessTimes,
  holdGuesses,
  insertGuess,
  markGuessWrong,
  type Guess,
} from './guesses.repository';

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
    await deleteGuess(this.database, id);
    return proof;
  }

  /** Forgets the wrong guesses. Those that are still being checked go on counting. */
  forgive(tx: Queries, email: string): Promise<void> {
    return deleteGuesses(tx, email, { wrong: true });
  }

  unlock(email: string): Promise<void> {
    return deleteGuesses(this.database, email);
  }

  async lockedAmong(emails: string[]): Promise<Set<string>> {
    const made = await guessTimes(this.database, emails);
    const locked = made.filter(({ times }) => isLocked(times.map(Date.parse), this.clock.now()));
    return new Set(locked.map(({ email }) => email));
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
      await deleteGuesses(tx, email, { before: toInstant(Math.min(...counted)) });
    }
    await insertGuess(tx, { id, email, at: toInstant(now) });
    return null;
  }

  /** True if this is the guess that locks the account. */
  private async countWrong(tx: Queries, email: string, id: string): Promise<boolean> {
    const failures = (await holdGuesses(tx, email)).filter((made) => made.wrong || made.id === id);
    await markGuessWrong(tx, id);
    return isLocked(timesOf(failures), this.clock.now());
  }
}
