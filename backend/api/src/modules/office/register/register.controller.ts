import { Controller, Get, Query, StreamableFile } from '@nestjs/common';
import * as Api from '@school-transport/types';
import { Readable } from 'node:stream';
import { Endpoint } from '../../../common/access/endpoint';
import { csvReply } from '../csv-reply';
import { School } from '../schools/school-in-path';
import { RegisterService } from './register.service';

const JSON_LINES = 'application/x-ndjson';

@Controller('office/schools/:code/register')
export class RegisterController {
  constructor(private readonly register: RegisterService) {}

  @Get()
  @Endpoint({
    access: 'office',
    summary: 'Stream the register: a line of JSON for each child on each trip, then {"complete"}',
    log: 'Downloaded the register',
    query: Api.registerRangeSchema,
    reply: JSON_LINES,
  })
  async read(
    @School() school: Api.OfficeSchool,
    @Query() range: Api.RegisterRange,
  ): Promise<StreamableFile> {
    const lines = await this.register.lines(school, range);
    return new StreamableFile(Readable.from(lines, { objectMode: false }), { type: JSON_LINES });
  }

  @Get('csv')
  @Endpoint({
    access: 'office',
    summary: 'Stream the register as CSV',
    log: 'Downloaded the register',
    query: Api.registerRangeSchema,
    reply: 'text/csv',
  })
  async readCsv(
    @School() school: Api.OfficeSchool,
    @Query() range: Api.RegisterRange,
  ): Promise<StreamableFile> {
    return csvReply(Api.registerRowSchema, await this.register.batches(school, range));
  }
}
