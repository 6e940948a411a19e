import { Injectable } from '@nestjs/common';
import { DAY_MS, HEARD_EVERY_MS } from '@school-transport/rules';
import { Database, type Queries } from '../../infra/database/database';
import { grouped } from '../../infra/database/grouped';
import { outageOf } from '../../infra/database/outages';
import { ApiError } from '../api-error';
import { Clock } from '../clock';
import { Secrets } from '../secrets';
import type { DriverCaller } from './caller';
import {
  liveSessions,
  noteHeard,
  readSessions,
  standingOfSession,
  type SessionStanding,
} from './driver-access.repository';

function refuseUnlessStanding(
  session: SessionStanding | null | undefined,
): asserts session is SessionStanding {
  if (session?.revoked) throw new ApiError('access_revoked');
  if (!session || session.ended) throw new ApiError('no_session');
}

@Injectable()
export class DriverAccess {
  private readonly read = grouped((tokenHashes: string[]) =>
    readSessions(this.database, tokenHashes, {
      lately: this.clock.instant(-HEARD_EVERY_MS),
      otherPhones: this.clock.instant(-DAY_MS),
    }),
  );

  private readonly noteHeard = grouped(async (sessionIds: string[]) => {
    await noteHeard(this.database, sessionIds, this.clock.instant()).catch((error: unknown) => {
      // A database that takes no writes can still show a driver the board.
      if (!outageOf(error)) throw error;
    });
    return [];
  });

  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  async identify(token: string): Promise<DriverCaller> {
    const session = await this.read(this.secrets.hash(token));
    refuseUnlessStanding(session);
    if (!session.heardLately) await this.noteHeard(session.driver.sessionId);
    return session.driver;
  }

  /** For a transaction that holds the bus: its code may have been regenerated during the wait. */
  async confirm(tx: Queries, { sessionId }: DriverCaller): Promise<void> {
    refuseUnlessStanding(await standingOfSession(tx, sessionId));
  }

  checkScope(
    driver: Pick<DriverCaller, 'busId' | 'schoolId'>,
    { schoolId, busId }: { schoolId?: string; busId?: string },
  ): void {
    if (busId !== undefined && busId.toLowerCase() !== driver.busId) {
      throw new ApiError('other_bus');
    }
    if (schoolId !== undefined && schoolId.toLowerCase() !== driver.schoolId) {
      throw new ApiError('other_school');
    }
  }

  /** Those of the sessions that still stand. */
  async live(sessionIds: string[]): Promise<Set<string>> {
    return new Set(await liveSessions(this.database, sessionIds));
  }
}
