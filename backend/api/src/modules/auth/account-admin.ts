import { Injectable } from '@nestjs/common';
import type { OfficeCaller } from '../../common/access/caller';
import { Clock } from '../../common/clock';
import type { Queries } from '../../infra/database/database';
import { AccountLock } from './account-lock';
import {
  holdAccount,
  holdOrOpenAccount,
  schoolsOfAccount,
  updateAccount,
} from './accounts.repository';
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

  /**
   * The id of the account that is being invited to these schools (null is all), held. A new or
   * disabled one starts with no role. Whoever issues an invitation can use it, so an account that
   * a school's own staff have invited loses its sessions and password before it gains a school.
   */
  async open(
    tx: Queries,
    email: string,
    schoolIds: (string | null)[],
    inviter: OfficeCaller,
  ): Promise<string> {
    const id = await holdOrOpenAccount(tx, email, this.clock.instant());
    const had = await schoolsOfAccount(tx, id);
    const gainsSchool = schoolIds.some((schoolId) => !had.includes(schoolId));
    if (gainsSchool && (await holdAccount(tx, id))?.invitedBySchool) {
      await this.endAccess(tx, id);
      await updateAccount(tx, id, { passwordHash: null, invitedBySchool: false });
    }
    if (inviter.schoolIds !== 'all') await updateAccount(tx, id, { invitedBySchool: true });
    return id;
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
