import { Injectable } from '@nestjs/common';
import type { CallHandler, ExecutionContext, NestInterceptor } from '@nestjs/common';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { catchError, type Observable } from 'rxjs';
import { Settings } from '../../config/settings';
import { isFailure, networkOf, tooMany, WINDOW_SECONDS } from './failures';

/** A whole depot may scan yesterday's codes several times each, and should be told why they fail. */
const TIMES_THE_PASSWORD_LIMIT = 20;

/**
 * For routes that take a random secret, which is cheap to check and cannot be guessed. A right one
 * always gets in, whatever its neighbours did; past the limit, a wrong one is told to slow down.
 */
@Injectable()
export class SecretLimit implements NestInterceptor {
  private readonly failures: RateLimiterMemory;

  constructor({ failureLimit }: Settings) {
    const points = failureLimit * TIMES_THE_PASSWORD_LIMIT;
    this.failures = new RateLimiterMemory({ points, duration: WINDOW_SECONDS });
  }

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const network = networkOf(context);
    return next.handle().pipe(
      catchError(async (error: unknown) => {
        if (!isFailure(error)) throw error;
        const count = await this.failures.penalty(network);
        throw count.consumedPoints > this.failures.points ? tooMany(context, count) : error;
      }),
    );
  }
}
