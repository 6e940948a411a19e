import { Body, Controller, Get, Put, StreamableFile } from '@nestjs/common';
import * as Api from '@school-transport/types';
import { Readable } from 'node:stream';
import { Endpoint } from '../../../common/access/endpoint';
import { jsonPieces } from '../json-pieces';
import { School } from '../schools/school-in-path';
import { RosterService } from './roster.service';

@Controller('office/schools/:code/roster')
export class RosterController {
  constructor(private readonly rosters: RosterService) {}

  @Put()
  @Endpoint({
    access: 'office',
    summary: "Replace a school's whole roster, or preview doing so",
    log: 'Imported the roster',
    body: Api.rosterImportSchema,
    reply: Api.importReportSchema,
    // The largest file, and the field names that JSON repeats on every row.
    bodyLimit: 2 * Api.MAX_ROSTER_FILE_BYTES,
  })
  async replace(
    @School() school: Api.OfficeSchool,
    @Body() roster: Api.RosterImport,
  ): Promise<StreamableFile> {
    const report = await this.rosters.replace(school, roster);
    const text = Readable.from(jsonPieces(report), { objectMode: false });
    return new StreamableFile(text, { type: 'application/json; charset=utf-8' });
  }

  @Get('setup')
  @Endpoint({
    access: 'office',
    summary: "Read what a school has answered about its roster files, and its buses' numbers",
    reply: Api.importSetupSchema,
  })
  setup(@School() school: Api.OfficeSchool): Promise<Api.ImportSetup> {
    return this.rosters.setup(school);
  }

  @Get()
  @Endpoint({
    access: 'office',
    summary: "Read a school's roster as rows that import with no change",
    log: 'Downloaded the roster',
    reply: Api.rosterRowsSchema,
  })
  read(@School() school: Api.OfficeSchool): Promise<Api.RosterRows> {
    return this.rosters.read(school.id);
  }
}
