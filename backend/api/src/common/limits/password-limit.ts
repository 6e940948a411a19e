import { Injectable } from '@nestjs/common';
import type { CallHandler, ExecutionContext, NestInterceptor } from '@nestjs/common';
import AsyncLock from 'async-lock';
import type { RateLimiterPostgres } from 'rate-limiter-flexible';
import { defer, lastValueFrom, type Observable } from 'rxjs';
import { Settings } from '../../config/settings';
import { Database } from '../../infra/database/database';
import { isFailure, networkOf, tooMany, WINDOW_SECONDS } from './failures';
import { sharedCount } from './shared-count';

/** A failure is known only afterwards, so this is how far a burst can run past the limit. */
export const CHECKS_AT_ONCE = 8;

/**
 * Passwords can be guessed across many accounts and are costly to check, so past the limit an
 * address has none checked until its minute is up. The count is shared by every instance.
 */
@Injectable()
export class PasswordLimit implements NestInterceptor {
  /** Each address has so many lanes, and attempts take them in turn. */
  private readonly lanes = new AsyncLock({ maxPending: Infinity });
  private arrivals = 0;
  private readonly failures: RateLimiterPostgres;

  constructor({ failureLimit }: Settings, database: Database) {
    this.failures = sharedCount(database, { points: failureLimit, duration: WINDOW_SECONDS });
  }

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const network = networkOf(context);
    const attempt = async (): Promise<unknown> => {
      const count = await this.failures.get(network);
      if (count?.remainingPoints === 0) throw tooMany(context, count);
      try {
        return await lastValueFrom(next.handle());
      } catch (error) {
        if (isFailure(error)) await this.failures.penalty(network);
        throw error;
      }
    };
    const lane = `${network} ${this.arrivals++ % CHECKS_AT_ONCE}`;
    return defer(() => this.lanes.acquire(lane, attempt));
  }
}
