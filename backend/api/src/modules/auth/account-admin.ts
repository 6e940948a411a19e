import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import type { Queries } from '../../infra/database/database';
import { AccountLock } from './account-lock';
import { holdAccount, holdOrOpenAccount } from './accounts.repository';
import { deleteChallenges } from './challenges.repository';
import { deleteEnrolment } from './enrolments.repository';
import { EnrolmentsService, type IssuedEnrolment } from './enrolments.service';
import { removeSecondFactor } from './second-factor.repository';
import { deleteSessions } from './sessions.repository';

/** What the transport office may do to the way an account signs in. */
@Injectable()
export class AccountAdmin {
  constructor(
    private readonly lock: AccountLock,
    private readonly enrolments: EnrolmentsService,
    private readonly clock: Clock,
  ) {}

  /** The id of the email's account, held. A new or disabled one starts with no role. */
  open(tx: Queries, email: string): Promise<string> {
    return holdOrOpenAccount(tx, email, this.clock.instant());
  }

  /** Replaces the account's earlier enrolment QR, if it has one. */
  issueEnrolment(
    tx: Queries,
    transporterId: string,
    schoolId: string | null,
  ): Promise<IssuedEnrolment> {
    return this.enrolments.issue(tx, transporterId, schoolId);
  }

  unlock(email: string): Promise<void> {
    return this.lock.unlock(email);
  }

  lockedEmails(emails: string[]): Promise<Set<string>> {
    return this.lock.lockedAmong(emails);
  }

  resetTwoFactor(tx: Queries, transporterId: string): Promise<void> {
    return removeSecondFactor(tx, transporterId);
  }

  /** Ends every session, and every sign-in that has been started or invited. */
  async endAccess(tx: Queries, transporterId: string): Promise<void> {
    await holdAccount(tx, transporterId);
    await deleteSessions(tx, 'transporterId', transporterId);
    await deleteChallenges(tx, transporterId);
    await deleteEnrolment(tx, transporterId);
  }
}
