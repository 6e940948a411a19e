import { Injectable } from '@nestjs/common';
import { HEARD_EVERY_MS } from '@school-transport/rules';
import { heldReportSchema, type HeldReport } from '@school-transport/types';
import { attempt } from 'es-toolkit';
import { Database, type Queries } from '../../infra/database/database';
import { grouped } from '../../infra/database/grouped';
import { outageOf } from '../../infra/database/outages';
import { ApiError } from '../api-error';
import { Clock } from '../clock';
import { Secrets } from '../secrets';
import { validate } from '../validation';
import { noteHeard, noteHeld } from './bus-phones.repository';
import type { DriverCaller } from './caller';
import {
  liveSessions,
  readSessions,
  stateOfSession,
  type SessionState,
} from './driver-access.repository';

const MOST_HASHES_KEPT = 20_000;

function refuseUnlessLive(
  session: SessionState | null | undefined,
): asserts session is SessionState {
  if (session?.revoked) throw new ApiError('access_revoked');
  if (!session || session.ended) throw new ApiError('no_session');
}

/** A database that takes no writes can still show a driver the board. */
function ignoreOutage(error: unknown): void {
  if (!outageOf(error)) throw error;
}

function readHeldReport(header: string): HeldReport {
  const [, report] = attempt(() => JSON.parse(header) as unknown);
  return validate(heldReportSchema, report);
}

@Injectable()
export class DriverAccess {
  /** By token, since hashing is a twentieth of a mark's cost. The session is still read each time. */
  private readonly hashes = new Map<string, string>();

  private readonly read = grouped((tokenHashes: string[]) =>
    readSessions(this.database, tokenHashes, this.clock.instant(-HEARD_EVERY_MS)),
  );

  private readonly noteHeard = grouped(async (drivers: DriverCaller[]) => {
    await noteHeard(this.database, drivers, this.clock.instant()).catch(ignoreOutage);
    return [];
  });

  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  async identify(token: string): Promise<DriverCaller> {
    const hash = this.hashes.get(token) ?? this.secrets.hash(token);
    const session = await this.read(hash);
    refuseUnlessLive(session);
    if (this.hashes.size >= MOST_HASHES_KEPT) this.hashes.clear();
    this.hashes.set(token, hash);
    if (!session.heardLately) await this.noteHeard(session.driver);
    return session.driver;
  }

  /** Takes in what a request says of the phone's unsent taps. */
  async hearHeld(driver: DriverCaller, header: unknown): Promise<void> {
    if (typeof header !== 'string' || header === driver.heldHeader) return;
    await noteHeld(this.database, driver, readHeldReport(header), header).catch(ignoreOutage);
  }

  /** For a transaction that holds the bus: its code may have been regenerated during the wait. */
  async confirm(tx: Queries, { sessionId }: DriverCaller): Promise<void> {
    refuseUnlessLive(await stateOfSession(tx, sessionId));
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
