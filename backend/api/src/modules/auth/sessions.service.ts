import { Injectable } from '@nestjs/common';
import { CHALLENGE_LIFE_MS, DAY_MS } from '@school-transport/rules';
import type { EndRequest, TokenPair } from '@school-transport/types';
import { randomUUID } from 'node:crypto';
import { AccessTokens } from '../../common/access/access-tokens';
import { endKeyOf, hashInEndKey } from '../../common/access/end-key';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { randomSecret, Secrets } from '../../common/secrets';
import { Database, type Queries } from '../../infra/database/database';
import { sessions } from '../../infra/database/schema';
import { endDriverSession } from '../driver-sessions/driver-sessions.repository';
import { deleteSessions, extendSession, type Entrant } from './sessions.repository';

/** A session ends when it has not been refreshed for this long. */
const SESSION_IDLE_MS = 30 * DAY_MS;

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly tokens: AccessTokens,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  async open(
    tx: Queries,
    { account, canSetPassword }: Entrant,
    refreshToken = randomSecret(),
  ): Promise<{ id: string; tokens: TokenPair }> {
    const id = randomUUID();
    await tx.db.insert(sessions).values({
      id,
      transporterId: account.id,
      refreshHash: this.secrets.hash(refreshToken),
      canSetPassword,
      createdAt: this.clock.instant(),
      expiresAt: this.clock.instant(SESSION_IDLE_MS),
    });
    return { id, tokens: this.tokensOf(id, refreshToken) };
  }

  /** The refresh token stays the same, so a reply that is lost costs the phone nothing. */
  async refresh(refreshToken: string): Promise<TokenPair> {
    const tokens = await this.extend(refreshToken);
    if (!tokens) throw new ApiError('no_session');
    return tokens;
  }

  /** The session that has this refresh token, if it was opened within a challenge's lifetime. */
  justOpened(refreshToken: string): Promise<TokenPair | undefined> {
    return this.extend(refreshToken, this.clock.instant(-CHALLENGE_LIFE_MS));
  }

  close(refreshToken: string): Promise<void> {
    return deleteSessions(this.database, 'refreshHash', this.secrets.hash(refreshToken));
  }

  async closeByKey({ endKey, held }: EndRequest): Promise<void> {
    const hash = hashInEndKey(this.secrets, endKey);
    if (!hash) return;
    await deleteSessions(this.database, 'refreshHash', hash);
    await endDriverSession(this.database, 'tokenHash', hash, this.clock.instant(), held);
  }

  private async extend(refreshToken: string, openedAfter?: string): Promise<TokenPair | undefined> {
    const id = await extendSession(this.database, this.secrets.hash(refreshToken), {
      now: this.clock.instant(),
      until: this.clock.instant(SESSION_IDLE_MS),
      openedAfter,
    });
    return id === undefined ? undefined : this.tokensOf(id, refreshToken);
  }

  private tokensOf(sessionId: string, refreshToken: string): TokenPair {
    const accessToken = this.tokens.issue(sessionId);
    const endKey = endKeyOf(this.secrets, this.secrets.hash(refreshToken));
    return { accessToken, refreshToken, endKey };
  }
}
