import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { OfficeCaller } from '../../common/access/caller';
import { schoolsOfPerson } from '../../common/access/office-access';
import { Clock } from '../../common/clock';
import type { Queries } from '../../infra/database/database';
import { enrolments } from '../../infra/database/schema';
import { holdAccount, holdOrOpenAccount, updateAccount } from './accounts.repository';
import { deleteChallenges } from './challenges.repository';
import { deleteSessions } from './sessions.repository';

/** Opens an account for an invitation, and ends its access. */
@Injectable()
export class AccountAdmin {
  constructor(private readonly clock: Clock) {}

  /**
   * Locks the account that is being invited to these schools (null is all), and returns its id. A
   * new or disabled one starts with no role. Staff of one school could have used an invitation that
   * they issued, so such an account loses its sessions and password before it gains another school.
   */
  async open(
    tx: Queries,
    email: string,
    schoolIds: (string | null)[],
    inviter: OfficeCaller,
  ): Promise<string> {
    const id = await holdOrOpenAccount(tx, email, this.clock.instant());
    const had = await schoolsOfPerson(tx, email);
    const gainsSchool = schoolIds.some((schoolId) => !had.includes(schoolId));
    if (gainsSchool && (await holdAccount(tx, id))?.invitedBySchool) {
      await this.endAccess(tx, id);
      await updateAccount(tx, id, { passwordHash: null, invitedBySchool: false });
    }
    if (inviter.schoolIds !== 'all') await updateAccount(tx, id, { invitedBySchool: true });
    return id;
  }

  /** Ends every session, and every sign-in that has been started or invited. */
  async endAccess(tx: Queries, transporterId: string): Promise<void> {
    await holdAccount(tx, transporterId);
    await deleteSessions(tx, 'transporterId', transporterId);
    await deleteChallenges(tx, transporterId);
    await tx.db.delete(enrolments).where(eq(enrolments.transporterId, transporterId));
  }
}
