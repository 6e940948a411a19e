import { Injectable } from '@nestjs/common';
import { INVITATION_FRAGMENT, OFFICE_PAGE_PATH } from '@school-transport/types';
import type * as Api from '@school-transport/types';
import type { OfficeCaller } from '../../../common/access/caller';
import { ApiError } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import { Settings } from '../../../config/settings';
import { Database } from '../../../infra/database/database';
import { AccountAdmin } from '../../auth/account-admin';
import { holdAccount, updateAccount } from '../../auth/accounts.repository';
import { EnrolmentsService } from '../../auth/enrolments.service';
import { schoolIdsOf } from '../schools/office-schools.repository';
import { findPeople, linkStaff, STAFF, unlink } from './people.repository';
import { findPerson, PeopleService } from './people.service';

@Injectable()
export class StaffService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly people: PeopleService,
    private readonly accounts: AccountAdmin,
    private readonly enrolments: EnrolmentsService,
  ) {}

  /** It only ever adds schools, so a new link for a forgotten password takes none away. */
  async invite(
    { email, schools }: Api.StaffInvite,
    inviter: OfficeCaller,
  ): Promise<Api.StaffInvitation> {
    const schoolIds = schools && (await schoolIdsOf(this.database, schools));
    const { code, expiresAt } = await this.database.transaction(async (tx) => {
      const id = await this.accounts.open(tx, email, schoolIds ?? [null], inviter);
      if (!schoolIds) await unlink(tx, STAFF, id);
      const [member] = await findPeople(tx, STAFF, { email });
      if (!member?.allSchools) await linkStaff(tx, id, schoolIds ?? [null]);
      return this.enrolments.issue(tx, id, null);
    });
    const link = `${this.settings.publicUrl ?? ''}${OFFICE_PAGE_PATH}/${INVITATION_FRAGMENT}${code}`;
    return { ...(await this.people.read(STAFF, email)), link, expiresAt };
  }

  /** An account that is left with no role is disabled. */
  async remove({ email, schools }: Api.StaffRemoval): Promise<Api.StaffMember> {
    const schoolIds = schools && (await schoolIdsOf(this.database, schools));
    const before = await this.people.read(STAFF, email);
    return this.database.transaction(async (tx) => {
      const { id, allSchools } = await findPerson(tx, STAFF, email);
      if (allSchools && schoolIds) {
        throw new ApiError('conflict', `${email} has all schools, so cannot lose only some.`);
      }
      const account = await holdAccount(tx, id);
      await unlink(tx, STAFF, id, schoolIds);
      const left = (await findPeople(tx, STAFF, { email }))[0]?.schools ?? [];
      const disabled = left.length === 0 && !account?.isTransporter;
      if (disabled) {
        await this.accounts.endAccess(tx, id);
        await updateAccount(tx, id, { disabledAt: this.clock.instant() });
      }
      return { ...before, allSchools: false, schools: left, disabled };
    });
  }
}
