import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import * as Api from '@school-transport/types';
import type { z } from 'zod';
import { Endpoint } from '../../../common/access/endpoint';
import { Clock } from '../../../common/clock';
import { schoolClock } from '../../../common/school-clock';
import { Database } from '../../../infra/database/database';
import { csvReply } from '../csv-reply';
import { School } from '../schools/school-in-path';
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
    query: Api.reportRangeSchema,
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
    private readonly reports: ReportsService,
  ) {}

  @Get('reports/riders')
  @ReportEndpoint('riders', Api.ridersRowSchema)
  async riders(
    @School() school: Api.OfficeSchool,
    @Query() range: Api.ReportRange,
  ): Promise<Report> {
    const rows = await this.reports.riders(school, range);
    return inFormat(range, Api.ridersRowSchema, rows);
  }

  @Get('reports/bus-checks')
  @ReportEndpoint('bus checks', Api.busCheckRowSchema)
  async busChecks(
    @School() school: Api.OfficeSchool,
    @Query() range: Api.ReportRange,
  ): Promise<Report> {
    const rows = await this.reports.busChecks(school, range);
    return inFormat(range, Api.busCheckRowSchema, rows);
  }

  @Get('reports/flags')
  @ReportEndpoint('flags', Api.flagRowSchema)
  async flags(
    @School() school: Api.OfficeSchool,
    @Query() range: Api.ReportRange,
  ): Promise<Report> {
    const rows = await this.reports.flags(school, range);
    return inFormat(range, Api.flagRowSchema, rows);
  }

  @Get('paper-lists')
  @Endpoint({
    access: 'office',
    summary: "Read each bus's usual riders, to print",
    log: 'Fetched the paper lists',
    query: Api.paperListQuerySchema,
    reply: Api.paperListSchema.array(),
  })
  paperLists(
    @School() school: Api.OfficeSchool,
    @Query() { number }: Api.PaperListQuery,
  ): Promise<Api.PaperList[]> {
    const { today } = schoolClock(school.timezone, this.clock.now());
    return paperLists(this.database, { schoolId: school.id, today, number });
  }

  @Get('progress')
  @Endpoint({
    access: 'office',
    summary: 'Read how far a school has come towards a driver marking',
    reply: Api.schoolProgressSchema,
  })
  progress(@School() school: Api.OfficeSchool): Promise<Api.SchoolProgress> {
    return schoolProgress(this.database, school.id);
  }
}
