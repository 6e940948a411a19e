import { Injectable } from '@nestjs/common';
import type { CallHandler, ExecutionContext, NestInterceptor } from '@nestjs/common';
import { HOUR_MS } from '@school-transport/rules';
import type { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Observable } from 'rxjs';
import { tooMany } from '../../common/limits/failures';
import { sharedCount } from '../../common/limits/shared-count';
import { Database } from '../../infra/database/database';
import type { Sender } from './feedback.service';

export const MESSAGES_AN_HOUR = 60;

const TOO_MUCH = `At most ${MESSAGES_AN_HOUR} messages can be sent in an hour. Try again later.`;

/** Counted by account or by bus, since a new session costs only a sign-in or a scan. */
@Injectable()
export class FeedbackLimit implements NestInterceptor {
  private readonly sent: RateLimiterPostgres;

  constructor(database: Database) {
    const limit = { keyPrefix: 'feedback', points: MESSAGES_AN_HOUR, duration: HOUR_MS / 1000 };
    this.sent = sharedCount(database, limit);
  }

  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    const { caller } = context.switchToHttp().getRequest<{ caller: Sender }>();
    const count = await this.sent.penalty(
      caller.role === 'driver' ? caller.busId : caller.transporterId,
    );
    if (count.consumedPoints > MESSAGES_AN_HOUR) throw tooMany(context, count, TOO_MUCH);
    return next.handle();
  }
}
