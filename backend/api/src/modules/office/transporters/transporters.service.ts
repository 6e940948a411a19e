import { Injectable } from '@nestjs/common';
import { byBusNumber } from '@school-transport/rules';
import type * as Api from '@school-transport/types';
import { ApiError } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import { Database, type Queries } from '../../../infra/database/database';
import { AccountAdmin } from '../../auth/account-admin';
import { DriverCodesService } from '../../driver-codes/driver-codes.service';
import { OfficeSchoolsService } from '../schools/office-schools.service';
import * as sql from './transporters.repository';

function unknown(email: string): ApiError {
  return new ApiError('not_found', `No transporter has the email ${email}.`);
}

async function lock(tx: Queries, email: string): Promise<{ id: string; disabled: boolean }> {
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
  ) {}

  async list(school?: string): Promise<Api.OfficeTransporter[]> {
    return this.matching(null, school ? (await this.schools.byCode(school)).id : null);
  }

  async invite({ email, schools }: Api.Invite): Promise<Api.Invitation> {
    const schoolIds = await this.idsOf(schools);
    const enrolment = await this.database.transaction(async (tx) => {
      await tx.run(sql.CREATE, [email, this.clock.instant()]);
      const { id, disabled } = await lock(tx, email);
      if (disabled) await tx.run(sql.REOPEN, [id]);
      await tx.run(sql.LINK, [id, schoolIds]);
      return this.accounts.issueEnrolment(tx, id, schoolIds[0] ?? '');
    });
    return { ...(await this.find(email)), ...enrolment };
  }

  /** Repeating it is harmless, so the codes can be regenerated once the list has been seen. */
  async unlink({ email, schools, regenerate }: Api.Unlink): Promise<Api.Withdrawal> {
    const schoolIds = await this.idsOf(schools);
    await this.database.transaction(async (tx) => {
      await tx.run(sql.UNLINK, [(await lock(tx, email)).id, schoolIds]);
    });
    return this.withdrawal(email, schoolIds, regenerate);
  }

  async disable({ email, regenerate }: Api.Disable): Promise<Api.Withdrawal> {
    const links = await this.database.transaction(async (tx) => {
      const { id } = await lock(tx, email);
      await tx.run(sql.DISABLE, [id, this.clock.instant()]);
      await this.accounts.endAccess(tx, id);
      return tx.run(sql.LINKED, [id]);
    });
    const schoolIds = links.map(({ schoolId }) => schoolId);
    return this.withdrawal(email, schoolIds, regenerate);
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

  private async withdrawal(
    email: string,
    schoolIds: string[],
    regenerated = false,
  ): Promise<Api.Withdrawal> {
    const buses = await this.database.run(sql.BUSES_WITH_CODES, [schoolIds]);
    buses.sort((a, b) => a.school.localeCompare(b.school) || byBusNumber(a, b));
    if (regenerated) for (const { id } of buses) await this.driverCodes.regenerate(id, null);
    return { ...(await this.find(email)), buses, regenerated };
  }

  private async idsOf(codes: string[]): Promise<string[]> {
    const ids = [];
    for (const code of codes) ids.push((await this.schools.byCode(code)).id);
    return ids;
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
