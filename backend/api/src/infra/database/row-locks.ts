import AsyncLock from 'async-lock';
import { setTimeout as pause } from 'node:timers/promises';
import type { Database, Queries } from './database';
import { OutageError } from './outages';
import { statement, type Statement } from './statement';

/** Short enough that a phone hears "unavailable" before its own 15-second timeout. */
const PATIENCE_MS = 10_000;
const FIRST_PAUSE_MS = 4;
const LONGEST_PAUSE_MS = 1000;

/** Takes the row's lock without waiting, and gives a row only if another transaction has it. */
function heldElsewhere(table: string): Statement<never> {
  return statement(`
    select from ${table} where id = $1
      and not exists (select from ${table} where id = $1 for no key update skip locked)`);
}

const HELD_ELSEWHERE = { bus: heldElsewhere('buses'), school: heldElsewhere('schools') };
export type Lockable = keyof typeof HELD_ELSEWHERE;

/**
 * Requests for one row line up here, and the first of them tries the lock again and again. None
 * waits inside the database, so any number of held rows leave the connections to everyone else.
 */
export class RowLocks {
  private readonly lines = new AsyncLock({ maxPending: Infinity });

  constructor(private readonly database: Pick<Database, 'transaction'>) {}

  hold<T>(kind: Lockable, id: string, work: (tx: Queries) => Promise<T>): Promise<T> {
    const deadline = performance.now() + PATIENCE_MS;
    return this.lines.acquire(id.toLowerCase(), async () => {
      for (let ms = FIRST_PAUSE_MS; ; ms = Math.min(ms * 2, LONGEST_PAUSE_MS)) {
        const done = await this.database.transaction(async (tx) => {
          const held = await tx.run(HELD_ELSEWHERE[kind], [id]);
          return held.length > 0 ? undefined : { result: await work(tx) };
        });
        if (done) return done.result;
        if (performance.now() > deadline) throw new OutageError('lock_held');
        // Uneven, so that a school's buses do not all try at the same moment.
        await pause(ms * (0.5 + Math.random() / 2));
      }
    });
  }
}
