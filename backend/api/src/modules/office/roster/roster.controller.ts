import { Body, Controller, Get, Param, Put, StreamableFile } from '@nestjs/common';
import {
  importReportSchema,
  importSetupSchema,
  MAX_ROSTER_FILE_BYTES,
  rosterImportSchema,
  rosterRowsSchema,
} from '@school-transport/types';
import type { ImportSetup, RosterImport, RosterRows } from '@school-transport/types';
import { Readable } from 'node:stream';
import { Endpoint } from '../../../common/access/endpoint';
import { jsonPieces } from '../json-pieces';
import { OfficeSchoolsService } from '../schools/office-schools.service';
import { RosterService } from './roster.service';

@Controller('office/schools/:code/roster')
export class RosterController {
  constructor(
    private readonly schools: OfficeSchoolsService,
    private readonly rosters: RosterService,
  ) {}

  @Put()
  @Endpoint({
    access: 'office',
    summary: "Replace a school's whole roster, or preview doing so",
    log: 'Imported the roster',
    body: rosterImportSchema,
    reply: importReportSchema,
    // The largest file, and the field names that JSON repeats on every row.
    bodyLimit: 2 * MAX_ROSTER_FILE_BYTES,
  })
  async replace(
    @Param('code') code: string,
    @Body() roster: RosterImport,
  ): Promise<StreamableFile> {
    const report = await this.rosters.replace(await this.schools.byCode(code), roster);
    const text = Readable.from(jsonPieces(report), { objectMode: false });
    return new StreamableFile(text, { type: 'application/json; charset=utf-8' });
  }

  @Get('setup')
  @Endpoint({
    access: 'office',
    summary: "Read what a school has answered about its roster files, and its buses' numbers",
    reply: importSetupSchema,
  })
  async setup(@Param('code') code: string): Promise<ImportSetup> {
    return this.rosters.setup(await this.schools.byCode(code));
  }

  @Get()
  @Endpoint({
    access: 'office',
    summary: "Read a school's roster as rows that import with no change",
    log: 'Downloaded the roster',
    reply: rosterRowsSchema,
  })
  async read(@Param('code') code: string): Promise<RosterRows> {
    return this.rosters.read((await this.schools.byCode(code)).id);
  }
}
