import { Injectable } from '@nestjs/common';
import { byBusNumber } from '@school-transport/rules';
import type * as Api from '@school-transport/types';
import type { OfficeCaller } from '../../../common/access/caller';
import { ApiError } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import { Database, type Queries } from '../../../infra/database/database';
import { AccountAdmin } from '../../auth/account-admin';
import { updateAccount } from '../../auth/accounts.repository';
import { DriverCodesService } from '../../driver-codes/driver-codes.service';
import { Hints } from '../../hints/hints';
import { OfficeSchoolsService } from '../schools/office-schools.service';
import * as sql from './transporters.repository';

function unknown(email: string): ApiError {
  return new ApiError('not_found', `No transporter has the email ${email}.`);
}

interface Account {
  id: string;
  disabled: boolean;
}

async function lock(tx: Queries, email: string): Promise<Account> {
  const [transporter] = await tx.run(sql.LOCK, [email]);
  if (!transporter) throw unknown(email);
  return transporter;
}

@Injectable()
export class TransportersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly schools: OfficeSchoolsService,
    private readonly accounts: AccountAdmin,
    private readonly driverCodes: DriverCodesService,
    private readonly hints: Hints,
  ) {}

  async list(school?: string): Promise<Api.OfficeTransporter[]> {
    return this.matching(null, school ? (await this.schools.byCode(school)).id : null);
  }

  async invite({ email, schools }: Api.Invite, inviter: OfficeCaller): Promise<Api.Invitation> {
    const schoolIds = await this.schools.idsOf(schools);
    const { qr, expiresAt } = await this.database.transaction(async (tx) => {
      const id = await this.accounts.open(tx, email, schoolIds, inviter);
      await updateAccount(tx, id, { isTransporter: true });
      await tx.run(sql.LINK, [id, schoolIds]);
      return this.accounts.issueEnrolment(tx, id, schoolIds[0] ?? '');
    });
    return { ...(await this.find(email)), qr, expiresAt };
  }

  async unlink({ email, schools, regenerate }: Api.Unlink): Promise<Api.Withdrawal> {
    const schoolIds = await this.schools.idsOf(schools);
    return this.withdraw(email, regenerate, async (tx, { id }) => {
      const unlinked = await tx.run(sql.UNLINK, [id, schoolIds]);
      return { named: schoolIds, lost: unlinked.map(({ schoolId }) => schoolId) };
    });
  }

  disable({ email, regenerate }: Api.Disable): Promise<Api.Withdrawal> {
    return this.withdraw(email, regenerate, async (tx, { id, disabled }) => {
      await tx.run(sql.DISABLE, [id, this.clock.instant()]);
      await this.accounts.endAccess(tx, id);
      const named = (await tx.run(sql.LINKED, [id])).map(({ schoolId }) => schoolId);
      return { named, lost: disabled ? [] : named };
    });
  }

  async unlock(email: string): Promise<Api.OfficeTransporter> {
    const transporter = await this.find(email);
    await this.accounts.unlock(email);
    return { ...transporter, locked: false };
  }

  async resetTwoFactor(email: string): Promise<Api.OfficeTransporter> {
    await this.database.transaction(async (tx) => {
      await this.accounts.resetTwoFactor(tx, (await lock(tx, email)).id);
    });
    return this.find(email);
  }

  /**
   * Takes access away, and in the same transaction the driver codes that went with it. A repeat
   * takes no access, so it does not spoil the cards that were printed after the first.
   */
  private async withdraw(
    email: string,
    regenerate: boolean | undefined,
    takeAccess: (tx: Queries, account: Account) => Promise<{ named: string[]; lost: string[] }>,
  ): Promise<Api.Withdrawal> {
    const { buses, regenerated } = await this.database.transaction(async (tx) => {
      const { named, lost } = await takeAccess(tx, await lock(tx, email));
      const isDefault = regenerate === undefined && lost.length > 0;
      const buses = await tx.run(sql.BUSES_WITH_CODES, [isDefault ? lost : named]);
      const regenerated = regenerate ?? isDefault;
      if (regenerated)
        await this.driverCodes.replaceAll(
          tx,
          buses.map(({ id }) => id),
        );
      return { buses, regenerated };
    });
    if (regenerated) for (const { schoolId, id } of buses) this.hints.busesChanged(schoolId, [id]);
    const listed = buses
      .map(({ id, school, number }) => ({ id, school, number }))
      .sort((a, b) => a.school.localeCompare(b.school) || byBusNumber(a, b));
    return { ...(await this.find(email)), buses: listed, regenerated };
  }

  private async find(email: string): Promise<Api.OfficeTransporter> {
    const [transporter] = await this.matching(email, null);
    if (!transporter) throw unknown(email);
    return transporter;
  }

  private async matching(
    email: string | null,
    schoolId: string | null,
  ): Promise<Api.OfficeTransporter[]> {
    const rows = await this.database.run(sql.LIST, [email, schoolId]);
    const locked = await this.accounts.lockedEmails(rows.map((row) => row.email));
    return rows.map((row) => ({ ...row, locked: locked.has(row.email) }));
  }
}
