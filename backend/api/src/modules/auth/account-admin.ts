import { Injectable } from '@nestjs/common';
import type { Queries } from '../../infra/database/database';
import { AccountLock } from './account-lock';
import { holdAccount } from './accounts';
import { Challenges } from './challenges';
import { Enrolments, type IssuedEnrolment } from './enrolments';
import { SecondFactor } from './second-factor';
import { Sessions } from './sessions';

/** What the transport office may do to the way an account signs in. */
@Injectable()
export class AccountAdmin {
  constructor(
    private readonly lock: AccountLock,
    private readonly enrolments: Enrolments,
    private readonly challenges: Challenges,
    private readonly secondFactor: SecondFactor,
    private readonly sessions: Sessions,
  ) {}

  /** Replaces the account's earlier enrolment QR, if it has one. */
  issueEnrolment(tx: Queries, transporterId: string, schoolId: string): Promise<IssuedEnrolment> {
    return this.enrolments.issue(tx, transporterId, schoolId);
  }

  unlock(email: string): Promise<void> {
    return this.lock.unlock(email);
  }

  lockedEmails(emails: string[]): Promise<Set<string>> {
    return this.lock.lockedAmong(emails);
  }

  resetTwoFactor(tx: Queries, transporterId: string): Promise<void> {
    return this.secondFactor.remove(tx, transporterId);
  }

  /** Ends every session, and every sign-in that has been started or invited. */
  async endAccess(tx: Queries, transporterId: string): Promise<void> {
    await holdAccount(tx, transporterId);
    await this.sessions.closeAll(tx, transporterId);
    await this.challenges.withdrawAll(tx, transporterId);
    await this.enrolments.withdraw(tx, transporterId);
  }
}
