import { Injectable } from '@nestjs/common';
import { CODE_JUST_USED, CODE_OF_OTHER_KEY, type TwoFactorSetup } from '@school-transport/types';
import { and, arrayContains, eq, not, sql } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Secrets } from '../../common/secrets';
import { Database } from '../../infra/database/database';
import { transporters } from '../../infra/database/schema';
import { AccountLock } from './account-lock';
import { holdAccount, updateAccount, type StoredAccount } from './accounts.repository';
import { deleteChallenges } from './challenges.repository';
import { newTotpSecret, OVERLAPPING_STEPS, stepOfCode, totpUri } from './totp';

/** It needs a password first, since turning two-factor off again takes one. */
function checkCanTurnOn({ twoFactorEnabled, passwordHash }: StoredAccount): void {
  if (twoFactorEnabled) throw new ApiError('two_factor_already_on');
  if (passwordHash === null) throw new ApiError('password_needed');
}

/** An account's authenticator app. */
@Injectable()
export class SecondFactor {
  constructor(
    private readonly database: Database,
    private readonly lock: AccountLock,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  /** The secret stays the same until it is confirmed, since the app may hold it already. */
  offer(transporterId: string): Promise<TwoFactorSetup> {
    return this.database.transaction(async (tx) => {
      const account = await holdAccount(tx, transporterId);
      if (!account) throw new ApiError('no_session');
      checkCanTurnOn(account);
      const totpSecret = account.totpSecret ?? this.secrets.encrypt(newTotpSecret());
      await updateAccount(tx, transporterId, { totpSecret, totpUsedSteps: [] });
      const secret = this.secrets.decrypt(totpSecret);
      return { secret, uri: totpUri(secret, account.email) };
    });
  }

  /** Turns two-factor on. The caller was shown the secret, so a wrong code does not count toward the lock. */
  async confirm(account: StoredAccount, code: string): Promise<void> {
    checkCanTurnOn(account);
    const outcome = await this.spend(account, code);
    if (!outcome) throw new ApiError('wrong_code', CODE_OF_OTHER_KEY);
    if (outcome === 'used') throw new ApiError('wrong_code', CODE_JUST_USED);
  }

  /** Uses a code up. One that is right but already used does not count toward the lock. */
  async prove(account: StoredAccount, code: string): Promise<void> {
    const check = (): Promise<'spent' | 'used' | false> => this.spend(account, code);
    const outcome = await this.lock.guess(account.email, 'wrong_code', check);
    if (outcome === 'used') throw new ApiError('wrong_code', CODE_JUST_USED);
  }

  turnOff(transporterId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await updateAccount(tx, transporterId, { twoFactorEnabled: false, totpSecret: null });
      await deleteChallenges(tx, transporterId);
    });
  }

  /** A right code works once, and turns two-factor on if it is not yet. */
  private async spend(
    { id, totpSecret }: StoredAccount,
    code: string,
  ): Promise<'spent' | 'used' | false> {
    if (totpSecret === null) throw new ApiError('two_factor_not_set_up');
    const step = stepOfCode(this.secrets.decrypt(totpSecret), code, this.clock.now());
    if (step === null) return false;
    const { totpUsedSteps: used } = transporters;
    const isUnchanged = and(eq(transporters.id, id), eq(transporters.totpSecret, totpSecret));
    const totpUsedSteps = sql`(${step}::integer || ${used})[1:${OVERLAPPING_STEPS}]`;
    const { rowCount } = await this.database.db
      .update(transporters)
      .set({ totpUsedSteps, twoFactorEnabled: true })
      .where(and(isUnchanged, not(arrayContains(used, [step]))));
    return rowCount === 1 ? 'spent' : 'used';
  }
}
