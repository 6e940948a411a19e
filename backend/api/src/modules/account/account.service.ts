import { Injectable } from '@nestjs/common';
import { passwordFault } from '@school-transport/rules';
import type {
  Account,
  PasswordChange,
  TwoFactorDisable,
  TwoFactorSetup,
} from '@school-transport/types';
import type { TransporterCaller } from '../../common/access/caller';
import { ApiError } from '../../common/api-error';
import { Database } from '../../infra/database/database';
import { AccountLock } from '../auth/account-lock';
import { holdAccount, updateAccount, type StoredAccount } from '../auth/accounts';
import { Challenges } from '../auth/challenges';
import { hashPassword, passwordMatches } from '../auth/password-hash';
import { SecondFactor } from '../auth/second-factor';
import { Sessions } from '../auth/sessions';
import { schoolsByIds } from '../schools/schools.repository';

@Injectable()
export class AccountService {
  constructor(
    private readonly database: Database,
    private readonly sessions: Sessions,
    private readonly challenges: Challenges,
    private readonly secondFactor: SecondFactor,
    private readonly lock: AccountLock,
  ) {}

  async read({ sessionId, schoolIds }: TransporterCaller): Promise<Account> {
    const { account, canSetPassword } = await this.sessions.holderOf(sessionId);
    const { id, email, twoFactorEnabled } = account;
    const schools = await schoolsByIds(this.database, schoolIds);
    return { id, email, twoFactorEnabled, schools, canSetPassword };
  }

  async changePassword({ sessionId }: TransporterCaller, change: PasswordChange): Promise<void> {
    const fault = passwordFault(change.next, change.current);
    if (fault) throw new ApiError(fault);
    const { account, canSetPassword } = await this.sessions.holderOf(sessionId);
    if (!canSetPassword) await this.provePassword(account, change.current);
    const [unchanged, passwordHash] = await Promise.all([
      passwordMatches(account.passwordHash, change.next),
      hashPassword(change.next),
    ]);
    await this.database.transaction(async (tx) => {
      const held = await holdAccount(tx, account.id);
      if (held?.passwordHash !== account.passwordHash) throw new ApiError('wrong_password');
      // Said only now, or parallel requests of an enrolled session could guess the old password.
      if (unchanged) throw new ApiError('same_password');
      await updateAccount(tx, account.id, { passwordHash });
      await this.sessions.afterPasswordChange(tx, account.id, sessionId);
      await this.challenges.withdrawAll(tx, account.id);
    });
  }

  async setUpTwoFactor({ sessionId }: TransporterCaller): Promise<TwoFactorSetup> {
    const { account } = await this.sessions.holderOf(sessionId);
    return this.secondFactor.offer(account);
  }

  async confirmTwoFactor({ sessionId }: TransporterCaller, code: string): Promise<void> {
    const { account } = await this.sessions.holderOf(sessionId);
    if (account.twoFactorEnabled) throw new ApiError('two_factor_already_on');
    await this.secondFactor.prove(account, code);
  }

  async disableTwoFactor({ sessionId }: TransporterCaller, proof: TwoFactorDisable): Promise<void> {
    const { account } = await this.sessions.holderOf(sessionId);
    if (!account.twoFactorEnabled) throw new ApiError('two_factor_not_set_up');
    await this.provePassword(account, proof.password);
    await this.secondFactor.prove(account, proof.code);
    await this.database.transaction((tx) => this.secondFactor.remove(tx, account.id));
  }

  private async provePassword(account: StoredAccount, typed: string | undefined): Promise<void> {
    if (typed === undefined) throw new ApiError('wrong_password', 'Enter your current password.');
    await this.lock.guess(account.email, 'wrong_password', () =>
      passwordMatches(account.passwordHash, typed),
    );
  }
}
