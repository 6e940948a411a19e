import { Injectable } from '@nestjs/common';
import { byBusNumber } from '@school-transport/rules';
import type { SchoolDriverCodes } from '@school-transport/types';
import { Database } from '../../../infra/database/database';
import { DriverCodesService } from '../../driver-codes/driver-codes.service';
import { listedBuses } from './office-codes.repository';

@Injectable()
export class OfficeCodesService {
  constructor(
    private readonly database: Database,
    private readonly driverCodes: DriverCodesService,
  ) {}

  async ensure(schoolId: string): Promise<SchoolDriverCodes['buses']> {
    const buses = (await listedBuses(this.database, schoolId)).sort(byBusNumber);
    const codes = [];
    for (const { id, hasCode, ...bus } of buses) {
      codes.push({ ...bus, ...(await this.driverCodes.generate(id, null)), generated: !hasCode });
    }
    return codes;
  }
}
