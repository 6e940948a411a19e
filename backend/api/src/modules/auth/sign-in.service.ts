import { Injectable } from '@nestjs/common';
import type { ChallengeAnswer, Credentials, SignInReply, TokenPair } from '@school-transport/types';
import { ApiError } from '../../common/api-error';
import { Database, type Queries } from '../../infra/database/database';
import { AccountLock } from './account-lock';
import { accountByEmail, holdAccount } from './accounts';
import { Challenges } from './challenges';
import { Enrolments } from './enrolments';
import { passwordMatches } from './password-hash';
import { SecondFactor } from './second-factor';
import { Sessions, type Entrant } from './sessions';

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly lock: AccountLock,
    private readonly enrolments: Enrolments,
    private readonly challenges: Challenges,
    private readonly secondFactor: SecondFactor,
    private readonly sessions: Sessions,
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
      const account = await this.enrolments.spend(tx, qr);
      return this.afterFirstFactor(tx, { account, canSetPassword: true });
    });
  }

  async withCode({ challenge, code }: ChallengeAnswer): Promise<TokenPair> {
    const entrant = await this.challenges.find(challenge);
    if (!entrant) throw new ApiError('challenge_expired');
    await this.secondFactor.prove(entrant.account, code);
    return this.database.transaction(async (tx) => {
      const stands =
        (await holdAccount(tx, entrant.account.id)) && (await this.challenges.spend(tx, challenge));
      if (!stands) throw new ApiError('challenge_expired');
      return this.admit(tx, entrant);
    });
  }

  private async afterFirstFactor(tx: Queries, entrant: Entrant): Promise<SignInReply> {
    if (!entrant.account.twoFactorEnabled) return this.admit(tx, entrant);
    return { challenge: await this.challenges.issue(tx, entrant) };
  }

  private async admit(tx: Queries, entrant: Entrant): Promise<TokenPair> {
    await this.lock.forgive(tx, entrant.account.email);
    return this.sessions.open(tx, entrant);
  }
}
