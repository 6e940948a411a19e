import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { ACCESS_TOKEN_LIFE_MS } from '@school-transport/rules';
import type { KeyObject } from 'node:crypto';
import { Clock } from '../clock';
import { Secrets } from '../secrets';

/** By its shape alone. */
export function isAccessToken(token: string): boolean {
  return /^eyJ[\w-]+\.[\w-]+\.[\w-]+$/.test(token);
}

/** An account's short-lived token. It only names a session; the row decides what it may do. */
@Injectable()
export class AccessTokens {
  private readonly jwt: JwtService;

  constructor(
    secrets: Secrets,
    private readonly clock: Clock,
  ) {
    const key: KeyObject = secrets.keyFor('access tokens');
    this.jwt = new JwtService({ secretOrKeyProvider: () => key });
  }

  issue(sessionId: string): string {
    const iat = this.seconds();
    return this.jwt.sign({ sid: sessionId, iat, exp: iat + ACCESS_TOKEN_LIFE_MS / 1000 });
  }

  /** The session that a genuine, unexpired token names. */
  sessionOf(token: string): string | undefined {
    try {
      const clockTimestamp = this.seconds();
      return this.jwt.verify<{ sid: string }>(token, { algorithms: ['HS256'], clockTimestamp }).sid;
    } catch {
      return undefined;
    }
  }

  private seconds(): number {
    return Math.floor(this.clock.now() / 1000);
  }
}
