import { Injectable } from '@nestjs/common';
import { Database } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';
import { ApiError } from '../api-error';
import { Clock } from '../clock';
import { Secrets } from '../secrets';
import type { DriverCaller } from './caller';

/** A phone that only reads is noted this often, which is plenty for a 10-minute silence. */
const HEARD_EVERY_MS = 30_000;

export interface DriverSessionRow {
  sessionId: string;
  busId: string;
  schoolId: string;
  version: number;
  lastHeardAt: string | null;
  ended: boolean;
  revoked: boolean;
}

/** SQL for the `DriverSessionRow` of a token's hash, for statements that also read its bus. */
export function driverSessionSql(tokenHash: string): string {
  return `
    select s.id as "sessionId", b.id as "busId", b.school_id as "schoolId", b.version,
      b.last_heard_at as "lastHeardAt", s.ended_at is not null as ended,
      c.revoked_at is not null as revoked
    from driver_sessions s
    join driver_codes c on c.id = s.code_id
    join buses b on b.id = c.bus_id
    where s.token_hash = ${tokenHash}`;
}

const SESSION = statement<DriverSessionRow>(driverSessionSql('$1'));

const LIVE_SESSIONS = statement<{ id: string }>(`
  select s.id from driver_sessions s
  join driver_codes c on c.id = s.code_id
  where s.id = any($1::uuid[]) and s.ended_at is null and c.revoked_at is null`);

// A read never waits for a writer that holds the bus.
const NOTE_HEARD = statement(`
  update buses set last_heard_at = $2
  where id = (select id from buses where id = $1 for no key update skip locked)`);

@Injectable()
export class DriverAccess {
  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  async identify(token: string): Promise<DriverCaller> {
    const [row] = await this.database.run(SESSION, [this.secrets.hash(token)]);
    const session = this.admit(row);
    await this.noteHeard(session);
    const { sessionId, busId, schoolId } = session;
    return { role: 'driver', sessionId, busId, schoolId };
  }

  /** Refuses a session that no longer stands, or that is not of the bus asked for. */
  admit<Row extends DriverSessionRow>(session: Row | undefined, busId?: string): Row {
    if (session?.revoked) throw new ApiError('access_revoked');
    if (!session || session.ended) throw new ApiError('no_session');
    this.checkScope(session, { busId });
    return session;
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

  async noteHeard({ busId, lastHeardAt }: DriverSessionRow): Promise<void> {
    if (lastHeardAt && this.clock.now() - Date.parse(lastHeardAt) < HEARD_EVERY_MS) return;
    await this.database.run(NOTE_HEARD, [busId, this.clock.instant()]);
  }

  /** Those of the sessions that still stand. */
  async live(sessionIds: string[]): Promise<Set<string>> {
    const rows = await this.database.run(LIVE_SESSIONS, [sessionIds]);
    return new Set(rows.map(({ id }) => id));
  }
}
