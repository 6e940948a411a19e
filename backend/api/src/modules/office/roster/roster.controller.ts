import { Body, Controller, Get, Param, Put, StreamableFile } from '@nestjs/common';
import {
  importReportSchema,
  MAX_ROSTER_FILE_BYTES,
  rosterImportSchema,
  rosterRowsSchema,
} from '@school-transport/types';
import type { RosterImport, RosterRows } from '@school-transport/types';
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
    const report = await this.rosters.replace((await this.schools.byCode(code)).id, roster);
    const text = Readable.from(jsonPieces(report), { objectMode: false });
    return new StreamableFile(text, { type: 'application/json; charset=utf-8' });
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
