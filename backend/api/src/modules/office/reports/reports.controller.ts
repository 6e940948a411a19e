import { Controller, Get, Param, Query, type StreamableFile } from '@nestjs/common';
import {
  busCheckRowSchema,
  flagRowSchema,
  paperListQuerySchema,
  paperListSchema,
  reportRangeSchema,
  ridersRowSchema,
  schoolProgressSchema,
} from '@school-transport/types';
import type * as Api from '@school-transport/types';
import type { z } from 'zod';
import { Endpoint } from '../../../common/access/endpoint';
import { Clock } from '../../../common/clock';
import { schoolClock } from '../../../common/school-clock';
import { Database } from '../../../infra/database/database';
import { csvReply } from '../csv-reply';
import { OfficeSchoolsService } from '../schools/office-schools.service';
import { paperLists } from './paper-lists';
import { ReportsService } from './reports.service';
import { schoolProgress } from './school-progress';

type Report = Record<string, unknown>[] | StreamableFile;

function ReportEndpoint(name: string, row: z.ZodObject): MethodDecorator {
  return Endpoint({
    access: 'office',
    summary: `Read the report of ${name}, as JSON or with format=csv`,
    log: ({ format }: Api.ReportRange) =>
      `${format === 'csv' ? 'Downloaded' : 'Opened'} the report of ${name}`,
    query: reportRangeSchema,
    reply: row.array(),
  });
}

function inFormat(
  { format }: Api.ReportRange,
  row: z.ZodObject,
  rows: Record<string, unknown>[],
): Report {
  return format === 'csv' ? csvReply(row, [rows]) : rows;
}

@Controller('office/schools/:code')
export class ReportsController {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly schools: OfficeSchoolsService,
    private readonly reports: ReportsService,
  ) {}

  @Get('reports/riders')
  @ReportEndpoint('riders', ridersRowSchema)
  async riders(@Param('code') code: string, @Query() range: Api.ReportRange): Promise<Report> {
    const rows = await this.reports.riders(await this.schools.byCode(code), range);
    return inFormat(range, ridersRowSchema, rows);
  }

  @Get('reports/bus-checks')
  @ReportEndpoint('bus checks', busCheckRowSchema)
  async busChecks(@Param('code') code: string, @Query() range: Api.ReportRange): Promise<Report> {
    const rows = await this.reports.busChecks(await this.schools.byCode(code), range);
    return inFormat(range, busCheckRowSchema, rows);
  }

  @Get('reports/flags')
  @ReportEndpoint('flags', flagRowSchema)
  async flags(@Param('code') code: string, @Query() range: Api.ReportRange): Promise<Report> {
    const rows = await this.reports.flags(await this.schools.byCode(code), range);
    return inFormat(range, flagRowSchema, rows);
  }

  @Get('paper-lists')
  @Endpoint({
    access: 'office',
    summary: "Read each bus's usual riders, to print",
    log: 'Fetched the paper lists',
    query: paperListQuerySchema,
    reply: paperListSchema.array(),
  })
  async paperLists(
    @Param('code') code: string,
    @Query() { number }: Api.PaperListQuery,
  ): Promise<Api.PaperList[]> {
    const { id, timezone } = await this.schools.byCode(code);
    const { today } = schoolClock(timezone, this.clock.now());
    return paperLists(this.database, { schoolId: id, today, number });
  }

  @Get('progress')
  @Endpoint({
    access: 'office',
    summary: 'Read how far a school has come towards a driver marking',
    reply: schoolProgressSchema,
  })
  async progress(@Param('code') code: string): Promise<Api.SchoolProgress> {
    return schoolProgress(this.database, (await this.schools.byCode(code)).id);
  }
}
