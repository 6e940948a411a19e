import { Injectable } from '@nestjs/common';
import { Settings } from '../../config/settings';
import { Secrets } from '../secrets';
import type { Caller, OfficeCaller } from './caller';
import { DriverAccess } from './driver-access';
import { isDriverToken } from './driver-token';
import { TransporterAccess } from './transporter-access';

const OFFICE_KEY_HOLDER: OfficeCaller = {
  role: 'office',
  accountId: null,
  email: null,
  schoolIds: 'all',
};

@Injectable()
export class Callers {
  constructor(
    private readonly settings: Settings,
    private readonly secrets: Secrets,
    private readonly transporters: TransporterAccess,
    private readonly drivers: DriverAccess,
  ) {}

  /** Whose bearer token this is, as the database has it now. */
  async identify(token: string): Promise<Caller | undefined> {
    const { officeKey } = this.settings;
    // Comparing takes two hashes, which every mark would otherwise pay for.
    const couldBeKey = isDriverToken(token) === isDriverToken(officeKey);
    if (couldBeKey && this.secrets.same(token, officeKey)) return OFFICE_KEY_HOLDER;
    return isDriverToken(token) ? this.drivers.identify(token) : this.transporters.identify(token);
  }
}
