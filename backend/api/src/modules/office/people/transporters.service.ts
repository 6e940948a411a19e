import { Injectable } from '@nestjs/common';
import { byBusNumber } from '@school-transport/rules';
import type * as Api from '@school-transport/types';
import type { OfficeCaller } from '../../../common/access/caller';
import { Clock } from '../../../common/clock';
import { Database, type Queries } from '../../../infra/database/database';
import { AccountAdmin } from '../../auth/account-admin';
import { updateAccount } from '../../auth/accounts.repository';
import { EnrolmentsService } from '../../auth/enrolments.service';
import { busesWithCode } from '../../driver-codes/driver-codes.repository';
import { DriverCodesService } from '../../driver-codes/driver-codes.service';
import { Hints } from '../../hints/hints';
import { schoolIdsOf } from '../schools/office-schools.repository';
import {
  findPeople,
  holdTransporter,
  linkTransporter,
  TRANSPORTER,
  unlink,
} from './people.repository';
import { nobodyWith, PeopleService } from './people.service';

/** The ids of the schools that a request concerns, and of those that it has just taken away. */
interface Withdrawn {
  named: string[];
  lost: string[];
}

@Injectable()
export class TransportersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly people: PeopleService,
    private readonly accounts: AccountAdmin,
    private readonly enrolments: EnrolmentsService,
    private readonly driverCodes: DriverCodesService,
    private readonly hints: Hints,
  ) {}

  async invite({ email, schools }: Api.Invite, inviter: OfficeCaller): Promise<Api.Invitation> {
    const schoolIds = await schoolIdsOf(this.database, schools);
    const { qr, expiresAt } = await this.database.transaction(async (tx) => {
      const id = await this.accounts.open(tx, email, schoolIds, inviter);
      await updateAccount(tx, id, { isTransporter: true });
      await linkTransporter(tx, id, schoolIds);
      return this.enrolments.issue(tx, id, schoolIds[0] ?? '');
    });
    return { ...(await this.people.read(TRANSPORTER, email)), qr, expiresAt };
  }

  async unlink({ email, schools, regenerate }: Api.Unlink): Promise<Api.Withdrawal> {
    const schoolIds = await schoolIdsOf(this.database, schools);
    return this.withdraw(email, regenerate, async (tx, { id }) => {
      return { named: schoolIds, lost: await unlink(tx, TRANSPORTER, id, schoolIds) };
    });
  }

  disable({ email, regenerate }: Api.Disable): Promise<Api.Withdrawal> {
    return this.withdraw(email, regenerate, async (tx, { id, disabledAt }) => {
      await updateAccount(tx, id, { disabledAt: disabledAt ?? this.clock.instant() });
      await this.accounts.endAccess(tx, id);
      const [transporter] = await findPeople(tx, TRANSPORTER, { email });
      const named = await schoolIdsOf(tx, transporter?.schools ?? []);
      return { named, lost: disabledAt ? [] : named };
    });
  }

  /**
   * Takes access away and, in the same transaction, replaces the schools' driver codes: any linked
   * transporter may have seen them all. A repeat takes nothing away, so by default it replaces
   * nothing, and the cards that were printed after the first request keep working.
   */
  private async withdraw(
    email: string,
    regenerate: boolean | undefined,
    takeAccess: (
      tx: Queries,
      account: { id: string; disabledAt: string | null },
    ) => Promise<Withdrawn>,
  ): Promise<Api.Withdrawal> {
    const { buses, regenerated } = await this.database.transaction(async (tx) => {
      const account = await holdTransporter(tx, email);
      if (!account) throw nobodyWith(email, TRANSPORTER);
      const { named, lost } = await takeAccess(tx, account);
      const isDefault = regenerate === undefined && lost.length > 0;
      const buses = await busesWithCode(tx, isDefault ? lost : named);
      const regenerated = regenerate ?? isDefault;
      const busIds = buses.map(({ id }) => id);
      if (regenerated) await this.driverCodes.replaceAll(tx, busIds);
      return { buses, regenerated };
    });
    if (regenerated) for (const { schoolId, id } of buses) this.hints.busesChanged(schoolId, [id]);
    const listed = buses
      .map(({ id, school, number }) => ({ id, school, number }))
      .sort((a, b) => a.school.localeCompare(b.school) || byBusNumber(a, b));
    return { ...(await this.people.read(TRANSPORTER, email)), buses: listed, regenerated };
  }
}
