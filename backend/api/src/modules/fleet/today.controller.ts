import { Controller, Get, Param, Query } from '@nestjs/common';
import {
  flagCountsSchema,
  groupNamesSchema,
  groupQuerySchema,
  todaySchema,
  type FlagCounts,
  type GroupNames,
  type GroupQuery,
  type Today,
} from '@school-transport/types';
import { Who, type TransporterCaller } from '../../common/access/caller';
import { Endpoint } from '../../common/access/endpoint';
import { TodayService } from './today.service';

@Controller()
export class TodayController {
  constructor(private readonly service: TodayService) {}

  @Get('schools/:schoolId/today')
  @Endpoint({
    access: 'transporter',
    summary: "Read a school's day: its counts, who is unaccounted for, and its flags",
    reply: todaySchema,
  })
  today(@Param('schoolId') schoolId: string): Promise<Today> {
    return this.service.today(schoolId);
  }

  @Get('schools/:schoolId/today/names')
  @Endpoint({
    access: 'transporter',
    summary: "List the children behind one of the day's counts",
    query: groupQuerySchema,
    reply: groupNamesSchema,
  })
  names(@Param('schoolId') schoolId: string, @Query() { group }: GroupQuery): Promise<GroupNames> {
    return this.service.names(schoolId, group);
  }

  @Get('flag-counts')
  @Endpoint({
    access: 'transporter',
    summary: 'Count the open flags and the unaccounted children of each linked school',
    reply: flagCountsSchema,
  })
  flagCounts(@Who() caller: TransporterCaller): Promise<FlagCounts> {
    return this.service.flagCounts(caller.schoolIds);
  }
}
