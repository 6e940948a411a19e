import { Injectable } from '@nestjs/common';
import { passwordFault } from '@school-transport/rules';
import type {
  Account,
  PasswordChange,
  TwoFactorDisable,
  TwoFactorSetup,
} from '@school-transport/types';
import type { AccountCaller } from '../../common/access/caller';
import { ApiError } from '../../common/api-error';
import { Database } from '../../infra/database/database';
import { AccountLock } from '../auth/account-lock';
import { holdAccount, updateAccount } from '../auth/accounts.repository';
import { deleteChallenges } from '../auth/challenges.repository';
import { hashPassword, passwordMatches } from '../auth/password-hash';
import { SecondFactor } from '../auth/second-factor';
import {
  findHolder,
  recordPasswordChange,
  requireCurrentPassword,
  type SessionHolder,
} from '../auth/sessions.repository';
import { schoolsByIds } from '../schools/schools.repository';

/** What is hashed to recognise a repeat. With both passwords in it, it cannot be used to guess one. */
function asText({ current, next }: PasswordChange): string {
  return JSON.stringify([current, next]);
}

async function repeatsLast(
  { lastPasswordChange }: SessionHolder,
  change: PasswordChange,
): Promise<boolean> {
  return lastPasswordChange !== null && passwordMatches(lastPasswordChange, asText(change));
}

@Injectable()
export class AccountService {
  constructor(
    private readonly database: Database,
    private readonly secondFactor: SecondFactor,
    private readonly lock: AccountLock,
  ) {}

  async read(caller: AccountCaller): Promise<Account> {
    const { account, canSetPassword } = await this.holderOf(caller);
    const { id, email, twoFactorEnabled } = account;
    const schools = await schoolsByIds(this.database, caller.schoolIds);
    const needsPassword = account.passwordHash === null;
    return { id, email, twoFactorEnabled, schools, canSetPassword, needsPassword };
  }

  async changePassword(caller: AccountCaller, change: PasswordChange): Promise<void> {
    const fault = passwordFault(change.next, change.current);
    if (fault) throw new ApiError(fault);
    const holder = await this.holderOf(caller);
    if ((await this.authorise(holder, change)) === 'already made') return;
    const { account } = holder;
    const [unchanged, passwordHash, changeHash] = await Promise.all([
      passwordMatches(account.passwordHash, change.next),
      hashPassword(change.next),
      hashPassword(asText(change)),
    ]);
    const made = await this.database.transaction(async (tx) => {
      const held = await holdAccount(tx, account.id);
      if (held?.passwordHash !== account.passwordHash) return false;
      // Checked only under the lock, or an enrolled session could guess the old password in parallel.
      if (unchanged) throw new ApiError('same_password');
      // The sessions that end here may have seen a two-factor secret that is still unconfirmed.
      const totpSecret = held.twoFactorEnabled ? undefined : null;
      await updateAccount(tx, account.id, { passwordHash, totpSecret });
      await recordPasswordChange(tx, caller, changeHash);
      await deleteChallenges(tx, account.id);
      return true;
    });
    // Another change came first. It may be this very one, sent before and held up on the way.
    if (made || (await repeatsLast(await this.holderOf(caller), change))) return;
    throw new ApiError('wrong_password');
  }

  async keepPassword(caller: AccountCaller): Promise<void> {
    const { account } = await this.holderOf(caller);
    if (account.passwordHash === null) throw new ApiError('password_needed');
    await requireCurrentPassword(this.database, caller.sessionId);
  }

  setUpTwoFactor({ transporterId }: AccountCaller): Promise<TwoFactorSetup> {
    return this.secondFactor.offer(transporterId);
  }

  async confirmTwoFactor(caller: AccountCaller, code: string): Promise<void> {
    await this.secondFactor.confirm((await this.holderOf(caller)).account, code);
  }

  async disableTwoFactor(caller: AccountCaller, proof: TwoFactorDisable): Promise<void> {
    const { account } = await this.holderOf(caller);
    if (!account.twoFactorEnabled) throw new ApiError('two_factor_not_set_up');
    await this.lock.guess(account.email, 'wrong_password', () =>
      passwordMatches(account.passwordHash, proof.password),
    );
    await this.secondFactor.prove(account, proof.code);
    await this.secondFactor.turnOff(account.id);
  }

  /** Refuses a change unless it proves the password, needs none, or repeats this session's last. */
  private async authorise(
    holder: SessionHolder,
    change: PasswordChange,
  ): Promise<'allowed' | 'already made'> {
    const { account, canSetPassword, lastPasswordChange } = holder;
    if (canSetPassword) return 'allowed';
    const { current } = change;
    if (current === undefined && lastPasswordChange === null) {
      throw new ApiError('wrong_password', 'Enter your current password.');
    }
    return this.lock.guess(account.email, 'wrong_password', async () => {
      if (current && (await passwordMatches(account.passwordHash, current))) return 'allowed';
      return (await repeatsLast(holder, change)) && 'already made';
    });
  }

  private async holderOf({ sessionId }: AccountCaller): Promise<SessionHolder> {
    const holder = await findHolder(this.database, sessionId);
    if (!holder) throw new ApiError('no_session');
    return holder;
  }
}
