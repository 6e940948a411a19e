import { Injectable } from '@nestjs/common';
import { CHALLENGE_LIFE_MS } from '@school-transport/rules';
import type { ChallengeAnswer, Credentials, SignInReply, TokenPair } from '@school-transport/types';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { randomSecret, Secrets } from '../../common/secrets';
import { Database, type Queries } from '../../infra/database/database';
import { challenges } from '../../infra/database/schema';
import { AccountLock } from './account-lock';
import { accountByEmail, holdAccount } from './accounts.repository';
import { findChallenged, spendChallenge } from './challenges.repository';
import { EnrolmentsService } from './enrolments.service';
import { passwordMatches } from './password-hash';
import { SecondFactor } from './second-factor';
import type { Entrant } from './sessions.repository';
import { SessionsService } from './sessions.service';

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly lock: AccountLock,
    private readonly enrolments: EnrolmentsService,
    private readonly secondFactor: SecondFactor,
    private readonly sessions: SessionsService,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  async withPassword({ email, password }: Credentials): Promise<SignInReply> {
    // Hashing is slow, so it happens before the transaction, which then checks that it still holds.
    const checked = await this.lock.guess(email, 'wrong_credentials', async () => {
      const account = await accountByEmail(this.database, email);
      return (await passwordMatches(account?.passwordHash ?? null, password)) && account;
    });
    return this.database.transaction(async (tx) => {
      const account = await holdAccount(tx, checked.id);
      if (account?.passwordHash !== checked.passwordHash) throw new ApiError('wrong_credentials');
      return this.afterFirstFactor(tx, { account, canSetPassword: false });
    });
  }

  withEnrolment(qr: string): Promise<SignInReply> {
    return this.database.transaction(async (tx) => {
      const account = await this.enrolments.scan(tx, qr);
      return this.afterFirstFactor(tx, { account, canSetPassword: true });
    });
  }

  async withCode({ challenge, code, id }: ChallengeAnswer): Promise<TokenPair> {
    // The token is derived from the challenge and the caller's own id, so a repeat finds its session.
    const refreshToken = id && this.secrets.hash(`answer ${id} ${challenge}`);
    const repeated = refreshToken && (await this.sessions.justOpened(refreshToken));
    if (repeated) return repeated;

    const hash = this.secrets.hash(challenge);
    const entrant = await findChallenged(this.database, hash, this.clock.instant());
    if (!entrant) throw new ApiError('challenge_expired');
    await this.secondFactor.prove(entrant.account, code);
    return this.database.transaction(async (tx) => {
      const isValid =
        (await holdAccount(tx, entrant.account.id)) && (await spendChallenge(tx, hash));
      if (!isValid) throw new ApiError('challenge_expired');
      return this.admit(tx, entrant, refreshToken);
    });
  }

  private async afterFirstFactor(tx: Queries, entrant: Entrant): Promise<SignInReply> {
    const { account, canSetPassword } = entrant;
    if (!account.twoFactorEnabled) return this.admit(tx, entrant);
    const challenge = randomSecret();
    await tx.db.insert(challenges).values({
      hash: this.secrets.hash(challenge),
      transporterId: account.id,
      canSetPassword,
      expiresAt: this.clock.instant(CHALLENGE_LIFE_MS),
    });
    return { challenge };
  }

  private async admit(tx: Queries, entrant: Entrant, refreshToken?: string): Promise<TokenPair> {
    const { account, canSetPassword: byQr } = entrant;
    await this.lock.forgive(tx, account.email);
    const { id, tokens } = await this.sessions.open(tx, entrant, refreshToken);
    // Somebody may have got in with the same QR while this sign-in waited for its code.
    if (byQr && !(await this.enrolments.passTo(tx, account.id, id))) {
      throw new ApiError('challenge_expired');
    }
    return tokens;
  }
}
