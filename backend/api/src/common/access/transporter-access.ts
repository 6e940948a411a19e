import { Injectable } from '@nestjs/common';
import { Database } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';
import { ApiError } from '../api-error';
import { Clock } from '../clock';
import { asId } from '../validation';
import { AccessTokens } from './access-tokens';
import type { TransporterCaller } from './caller';

const LIVE_SESSIONS = statement<TransporterCaller>(`
  select 'transporter' as role, s.id as "sessionId", t.id as "transporterId",
    array(select school_id from transporter_schools where transporter_id = t.id) as "schoolIds"
  from sessions s
  join transporters t on t.id = s.transporter_id
  where s.id = any($1::uuid[]) and s.expires_at > $2 and t.disabled_at is null`);

const BUS_IN_SCHOOLS = statement('select from buses where id = $1 and school_id = any($2::uuid[])');

@Injectable()
export class TransporterAccess {
  constructor(
    private readonly database: Database,
    private readonly tokens: AccessTokens,
    private readonly clock: Clock,
  ) {}

  async identify(token: string): Promise<TransporterCaller | undefined> {
    const sessionId = this.tokens.sessionOf(token);
    return sessionId ? (await this.live([sessionId]))[0] : undefined;
  }

  /** Those of the sessions that still stand, with their schools as linked now. */
  live(sessionIds: string[]): Promise<TransporterCaller[]> {
    return this.database.run(LIVE_SESSIONS, [sessionIds, this.clock.instant()]);
  }

  /** Unknown ids get the same answer as other people's, so that they cannot be told apart. */
  async checkScope(
    { schoolIds }: TransporterCaller,
    { schoolId, busId }: { schoolId?: string; busId?: string },
  ): Promise<void> {
    if (schoolId !== undefined && !schoolIds.includes(schoolId.toLowerCase())) {
      throw new ApiError('other_school');
    }
    if (busId === undefined) return;
    const found = await this.database.run(BUS_IN_SCHOOLS, [asId(busId), schoolIds]);
    if (found.length === 0) throw new ApiError('other_bus');
  }
}
