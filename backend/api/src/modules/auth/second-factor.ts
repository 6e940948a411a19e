import { Injectable } from '@nestjs/common';
import type { TwoFactorSetup } from '@school-transport/types';
import { and, arrayContains, eq, not, sql, type SQL } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Secrets } from '../../common/secrets';
import { Database, type Queries } from '../../infra/database/database';
import { transporters } from '../../infra/database/schema';
import { AccountLock } from './account-lock';
import { updateAccount, type StoredAccount } from './accounts';
import { Challenges } from './challenges';
import { newTotpSecret, OVERLAPPING_STEPS, stepOfCode, totpUri } from './totp';

function isUnused(step: number): SQL {
  return not(arrayContains(transporters.totpUsedSteps, [step]));
}

function withUsed(step: number): SQL {
  return sql`(${step}::integer || ${transporters.totpUsedSteps})[1:${OVERLAPPING_STEPS}]`;
}

/** An account's authenticator app. */
@Injectable()
export class SecondFactor {
  constructor(
    private readonly database: Database,
    private readonly lock: AccountLock,
    private readonly challenges: Challenges,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  /** Stores a new secret, which is asked for at sign-in only once a code has been proved. */
  async offer({ id, email }: StoredAccount): Promise<TwoFactorSetup> {
    const secret = newTotpSecret();
    const { rowCount } = await this.database.db
      .update(transporters)
      .set({ totpSecret: this.secrets.encrypt(secret), totpUsedSteps: [] })
      .where(and(eq(transporters.id, id), not(transporters.twoFactorEnabled)));
    if (rowCount === 0) throw new ApiError('two_factor_already_on');
    return { secret, uri: totpUri(secret, email) };
  }

  /** Uses a code up. The first code proved against a secret is what turns two-factor on. */
  async prove({ id, email, totpSecret }: StoredAccount, code: string): Promise<void> {
    if (totpSecret === null) throw new ApiError('two_factor_not_set_up');
    await this.lock.guess(email, 'wrong_code', async () => {
      const step = stepOfCode(this.secrets.decrypt(totpSecret), code, this.clock.now());
      if (step === null) return false;
      const { rowCount } = await this.database.db
        .update(transporters)
        .set({ totpUsedSteps: withUsed(step), twoFactorEnabled: true })
        .where(
          and(eq(transporters.id, id), eq(transporters.totpSecret, totpSecret), isUnused(step)),
        );
      return rowCount === 1;
    });
  }

  async remove(tx: Queries, transporterId: string): Promise<void> {
    await updateAccount(tx, transporterId, { twoFactorEnabled: false, totpSecret: null });
    await this.challenges.withdrawAll(tx, transporterId);
  }
}
