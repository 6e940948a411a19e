import { Controller, Param, Post } from '@nestjs/common';
import { schoolDriverCodesSchema, type SchoolDriverCodes } from '@school-transport/types';
import { Endpoint } from '../../../common/access/endpoint';
import { OfficeSchoolsService } from '../schools/office-schools.service';
import { OfficeCodesService } from './office-codes.service';

@Controller('office/schools/:code/driver-codes')
export class OfficeCodesController {
  constructor(
    private readonly schools: OfficeSchoolsService,
    private readonly codes: OfficeCodesService,
  ) {}

  @Post()
  @Endpoint({
    access: 'office',
    summary: "Get every bus's Driver QR code, generating the missing ones and revoking none",
    log: "Fetched the drivers' codes",
    reply: schoolDriverCodesSchema,
  })
  async ensure(@Param('code') code: string): Promise<SchoolDriverCodes> {
    const school = await this.schools.byCode(code);
    return { school, buses: await this.codes.ensure(school.id) };
  }
}
