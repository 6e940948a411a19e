import { Injectable } from '@nestjs/common';
import { DAY_MS } from '@school-transport/rules';
import type { TokenPair } from '@school-transport/types';
import { and, eq, gt, isNull, ne } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { AccessTokens } from '../../common/access/access-tokens';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { randomSecret, Secrets } from '../../common/secrets';
import { Database, type Queries } from '../../infra/database/database';
import { sessions, transporters } from '../../infra/database/schema';
import type { StoredAccount } from './accounts';

/** A session ends when it has not been refreshed for this long. */
const SESSION_IDLE_MS = 30 * DAY_MS;

/** Who has passed a step of signing in, and whether that step was an enrolment QR. */
export interface Entrant {
  account: StoredAccount;
  canSetPassword: boolean;
}

@Injectable()
export class Sessions {
  constructor(
    private readonly database: Database,
    private readonly tokens: AccessTokens,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  async open(tx: Queries, { account, canSetPassword }: Entrant): Promise<TokenPair> {
    const id = randomUUID();
    const refreshToken = randomSecret();
    await tx.db.insert(sessions).values({
      id,
      transporterId: account.id,
      refreshHash: this.secrets.hash(refreshToken),
      canSetPassword,
      createdAt: this.clock.instant(),
      expiresAt: this.clock.instant(SESSION_IDLE_MS),
    });
    return { accessToken: this.tokens.issue(id), refreshToken };
  }

  /** The refresh token stays the same, so a reply that is lost costs the phone nothing. */
  async refresh(refreshToken: string): Promise<TokenPair> {
    const [session] = await this.database.db
      .update(sessions)
      .set({ expiresAt: this.clock.instant(SESSION_IDLE_MS) })
      .from(transporters)
      .where(
        and(
          eq(sessions.refreshHash, this.secrets.hash(refreshToken)),
          gt(sessions.expiresAt, this.clock.instant()),
          eq(transporters.id, sessions.transporterId),
          isNull(transporters.disabledAt),
        ),
      )
      .returning({ id: sessions.id });
    if (!session) throw new ApiError('no_session');
    return { accessToken: this.tokens.issue(session.id), refreshToken };
  }

  async holderOf(sessionId: string): Promise<Entrant> {
    const [holder] = await this.database.db
      .select({ account: transporters, canSetPassword: sessions.canSetPassword })
      .from(sessions)
      .innerJoin(transporters, eq(transporters.id, sessions.transporterId))
      .where(eq(sessions.id, sessionId));
    if (!holder) throw new ApiError('no_session');
    return holder;
  }

  async close(refreshToken: string): Promise<void> {
    const refreshHash = this.secrets.hash(refreshToken);
    await this.database.db.delete(sessions).where(eq(sessions.refreshHash, refreshHash));
  }

  async closeAll(tx: Queries, transporterId: string): Promise<void> {
    await tx.db.delete(sessions).where(eq(sessions.transporterId, transporterId));
  }

  /** Only the session that set the password stays, and its next change needs that password. */
  async afterPasswordChange(tx: Queries, transporterId: string, sessionId: string): Promise<void> {
    await tx.db
      .delete(sessions)
      .where(and(eq(sessions.transporterId, transporterId), ne(sessions.id, sessionId)));
    await tx.db.update(sessions).set({ canSetPassword: false }).where(eq(sessions.id, sessionId));
  }
}
