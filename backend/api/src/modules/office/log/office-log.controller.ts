import { Controller, Get, Query } from '@nestjs/common';
import * as Api from '@school-transport/types';
import { Who, type OfficeCaller } from '../../../common/access/caller';
import { Endpoint } from '../../../common/access/endpoint';
import { OfficeLog } from '../../../common/office-log/office-log';
import { Database } from '../../../infra/database/database';
import { schoolByCode } from '../schools/office-schools.repository';

@Controller('office/log')
export class OfficeLogController {
  constructor(
    private readonly database: Database,
    private readonly log: OfficeLog,
  ) {}

  @Get()
  @Endpoint({
    access: 'office',
    summary: 'Read who changed or downloaded what, newest first',
    query: Api.logQuerySchema,
    reply: Api.logLineSchema.array(),
  })
  async read(
    @Who() caller: OfficeCaller,
    @Query() { school, before }: Api.LogQuery,
  ): Promise<Api.LogLine[]> {
    const schoolId = school && (await schoolByCode(this.database, school)).id;
    return this.log.read(caller, schoolId, before);
  }
}
