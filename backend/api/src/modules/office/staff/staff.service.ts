import { Injectable } from '@nestjs/common';
import { INVITATION_FRAGMENT, OFFICE_PAGE_PATH } from '@school-transport/types';
import type * as Api from '@school-transport/types';
import { omit } from 'es-toolkit';
import type { OfficeCaller } from '../../../common/access/caller';
import { ApiError } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import { Settings } from '../../../config/settings';
import { Database, type Queries } from '../../../infra/database/database';
import { AccountAdmin } from '../../auth/account-admin';
import { holdAccount, updateAccount } from '../../auth/accounts.repository';
import { OfficeSchoolsService } from '../schools/office-schools.service';
import * as stored from './staff.repository';

async function find(queries: Queries, email: string): Promise<stored.StoredMember> {
  const member = await stored.findMember(queries, email);
  if (member) return member;
  throw new ApiError('not_found', `No member of staff has the email ${email}.`);
}

@Injectable()
export class StaffService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly schools: OfficeSchoolsService,
    private readonly accounts: AccountAdmin,
  ) {}

  async list(school?: string): Promise<Api.StaffMember[]> {
    const schoolId = school && (await this.schools.byCode(school)).id;
    return this.shown(await stored.listStaff(this.database, schoolId));
  }

  /** It only ever adds schools, so a new link for a forgotten password takes none away. */
  async invite(
    { email, schools }: Api.StaffInvite,
    inviter: OfficeCaller,
  ): Promise<Api.StaffInvitation> {
    const schoolIds = schools && (await this.schools.idsOf(schools));
    const { code, expiresAt } = await this.database.transaction(async (tx) => {
      const id = await this.accounts.open(tx, email, schoolIds ?? [null], inviter);
      if (!schoolIds) await stored.deleteRoles(tx, id);
      const hasAll = (await stored.findMember(tx, email))?.allSchools;
      if (!hasAll) await stored.addRoles(tx, id, schoolIds ?? [null]);
      return this.accounts.issueEnrolment(tx, id, null);
    });
    const link = `${this.settings.publicUrl ?? ''}${OFFICE_PAGE_PATH}/${INVITATION_FRAGMENT}${code}`;
    return { ...(await this.read(email)), link, expiresAt };
  }

  /** An account that is left with no role is disabled. */
  async remove({ email, schools }: Api.StaffRemoval): Promise<Api.StaffMember> {
    const schoolIds = schools && (await this.schools.idsOf(schools));
    const before = await this.read(email);
    return this.database.transaction(async (tx) => {
      const { id, allSchools } = await find(tx, email);
      if (allSchools && schoolIds) {
        throw new ApiError('conflict', `${email} has all schools, so cannot lose only some.`);
      }
      const account = await holdAccount(tx, id);
      await stored.deleteRoles(tx, id, schoolIds);
      const left = (await stored.findMember(tx, email))?.schools ?? [];
      const disabled = left.length === 0 && !account?.isTransporter;
      if (disabled) {
        await this.accounts.endAccess(tx, id);
        await updateAccount(tx, id, { disabledAt: this.clock.instant() });
      }
      return { ...before, allSchools: false, schools: left, disabled };
    });
  }

  async unlock(email: string): Promise<Api.StaffMember> {
    const member = await this.read(email);
    await this.accounts.unlock(email);
    return { ...member, locked: false };
  }

  async resetTwoFactor(email: string): Promise<Api.StaffMember> {
    await this.database.transaction(async (tx) => {
      await this.accounts.resetTwoFactor(tx, (await find(tx, email)).id);
    });
    return this.read(email);
  }

  private async read(email: string): Promise<Api.StaffMember> {
    const [member] = await this.shown([await find(this.database, email)]);
    return member as Api.StaffMember;
  }

  private async shown(members: stored.StoredMember[]): Promise<Api.StaffMember[]> {
    const locked = await this.accounts.lockedEmails(members.map(({ email }) => email));
    return members.map((member) => ({
      ...omit(member, ['id']),
      disabled: false,
      locked: locked.has(member.email),
    }));
  }
}
