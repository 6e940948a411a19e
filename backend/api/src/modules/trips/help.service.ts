import { Injectable } from '@nestjs/common';
import { DAY_MS, MAX_DAILY_HELP, tapTime, toInstant } from '@school-transport/rules';
import type { HelpRequest } from '@school-transport/types';
import { and, eq, gt, ne } from 'drizzle-orm';
import type { DriverCaller } from '../../common/access/caller';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../infra/database/database';
import { helpRequests } from '../../infra/database/schema';
import { Hints } from '../hints/hints';
import { TripChanges } from './trip-changes';
import { findTrip } from './trips.repository';

@Injectable()
export class HelpService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly hints: Hints,
    private readonly changes: TripChanges,
  ) {}

  /** It takes no lock, so that nothing else on the bus can hold it up. */
  async ask(driver: DriverCaller, { at, tripId, ...request }: HelpRequest): Promise<void> {
    const { busId, schoolId, sessionId, version } = driver;
    const { db } = this.database;
    const recent = and(
      eq(helpRequests.busId, busId),
      gt(helpRequests.receivedAt, this.clock.instant(-DAY_MS)),
      ne(helpRequests.id, request.id),
    );
    if ((await db.$count(helpRequests, recent)) >= MAX_DAILY_HELP) {
      throw new ApiError('too_many_actions');
    }
    const trip = tripId ? await findTrip(this.database, busId, tripId) : undefined;
    const tappedAt = toInstant(tapTime(at, this.clock.now()));
    const receivedAt = this.clock.instant();
    await db
      .insert(helpRequests)
      .values({ ...request, busId, tripId: trip?.id, sessionId, tappedAt, receivedAt })
      .onConflictDoNothing();
    this.changes.helpAsked({ schoolId, busId });
    this.hints.busesChanged(schoolId, [busId], version);
  }
}
