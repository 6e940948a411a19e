import { Controller, Get, Param, Query, StreamableFile } from '@nestjs/common';
import {
  registerRangeSchema,
  registerRowSchema,
  type RegisterRange,
} from '@school-transport/types';
import { Readable } from 'node:stream';
import { Endpoint } from '../../../common/access/endpoint';
import { csvReply } from '../csv-reply';
import { OfficeSchoolsService } from '../schools/office-schools.service';
import { RegisterService } from './register.service';

const JSON_LINES = 'application/x-ndjson';

@Controller('office/schools/:code/register')
export class RegisterController {
  constructor(
    private readonly schools: OfficeSchoolsService,
    private readonly register: RegisterService,
  ) {}

  @Get()
  @Endpoint({
    access: 'office',
    summary: 'Stream the register: a line of JSON for each child on each trip, then {"complete"}',
    log: 'Downloaded the register',
    query: registerRangeSchema,
    reply: JSON_LINES,
  })
  async read(@Param('code') code: string, @Query() range: RegisterRange): Promise<StreamableFile> {
    const lines = await this.register.lines(await this.schools.byCode(code), range);
    return new StreamableFile(Readable.from(lines, { objectMode: false }), { type: JSON_LINES });
  }

  @Get('csv')
  @Endpoint({
    access: 'office',
    summary: 'Stream the register as CSV',
    log: 'Downloaded the register',
    query: registerRangeSchema,
    reply: 'text/csv',
  })
  async readCsv(
    @Param('code') code: string,
    @Query() range: RegisterRange,
  ): Promise<StreamableFile> {
    const school = await this.schools.byCode(code);
    return csvReply(registerRowSchema, await this.register.batches(school, range));
  }
}
