import { Controller, Get, Query } from '@nestjs/common';
import { logLineSchema, logQuerySchema } from '@school-transport/types';
import type { LogLine, LogQuery } from '@school-transport/types';
import { Who, type OfficeCaller } from '../../../common/access/caller';
import { Endpoint } from '../../../common/access/endpoint';
import { OfficeSchoolsService } from '../schools/office-schools.service';
import { OfficeLog } from '../../../common/office-log/office-log';

@Controller('office/log')
export class OfficeLogController {
  constructor(
    private readonly schools: OfficeSchoolsService,
    private readonly log: OfficeLog,
  ) {}

  @Get()
  @Endpoint({
    access: 'office',
    summary: 'Read who changed or downloaded what, newest first',
    query: logQuerySchema,
    reply: logLineSchema.array(),
  })
  async read(
    @Who() caller: OfficeCaller,
    @Query() { school, before }: LogQuery,
  ): Promise<LogLine[]> {
    return this.log.read(caller, school && (await this.schools.byCode(school)).id, before);
  }
}
