import { Injectable } from '@nestjs/common';
import { and, eq, inArray } from 'drizzle-orm';
import { Database } from '../../infra/database/database';
import { buses, enrolments } from '../../infra/database/schema';
import { statement } from '../../infra/database/statement';
import { ApiError } from '../api-error';
import { Clock } from '../clock';
import { asId } from '../validation';
import { AccessTokens } from './access-tokens';
import type { AccountCaller, TransporterCaller } from './caller';

type LiveSession = AccountCaller & { holdsQr: boolean };

const LIVE_SESSIONS = statement<LiveSession>(`
  select case when t.is_transporter then 'transporter' else 'staff' end as role,
    s.id as "sessionId", t.id as "transporterId",
    array(select school_id from transporter_schools where transporter_id = t.id) as "schoolIds",
    exists(select from enrolments where transporter_id = t.id and session_id = s.id) as "holdsQr",
    (select json_build_object('role', 'office', 'accountId', t.id, 'email', t.email, 'schoolIds',
        case when bool_or(school_id is null) then '"all"' else json_agg(school_id) end)
      from staff_roles where account_id = t.id having count(*) > 0) as office
  from sessions s
  join transporters t on t.id = s.transporter_id
  where s.id = any($1::uuid[]) and s.expires_at > $2 and t.disabled_at is null`);

@Injectable()
export class TransporterAccess {
  constructor(
    private readonly database: Database,
    private readonly tokens: AccessTokens,
    private readonly clock: Clock,
  ) {}

  async identify(token: string): Promise<AccountCaller | undefined> {
    const sessionId = this.tokens.sessionOf(token);
    if (!sessionId) return undefined;
    const [session] = await this.live([sessionId]);
    if (!session?.holdsQr) return session;
    // This first request shows that somebody got in with the enrolment QR. The session is read
    // again, because another scan may have replaced it just before.
    await this.database.db
      .delete(enrolments)
      .where(
        and(
          eq(enrolments.transporterId, session.transporterId),
          eq(enrolments.sessionId, sessionId),
        ),
      );
    return (await this.live([sessionId]))[0];
  }

  /** Those of the sessions that still stand, with their schools as linked now. */
  live(sessionIds: string[]): Promise<LiveSession[]> {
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
    const id = asId(busId);
    const isTheirs =
      id &&
      (await this.database.db.$count(
        buses,
        and(eq(buses.id, id), inArray(buses.schoolId, schoolIds)),
      ));
    if (!isTheirs) throw new ApiError('other_bus');
  }
}
