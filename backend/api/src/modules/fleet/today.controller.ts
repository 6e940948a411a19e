import { Controller, Get, Param, Query } from '@nestjs/common';
import {
  groupNamesSchema,
  groupQuerySchema,
  todaySchema,
  type GroupNames,
  type GroupQuery,
  type Today,
} from '@school-transport/types';
import { Endpoint } from '../../common/access/endpoint';
import { TodayService } from './today.service';

@Controller()
export class TodayController {
  constructor(private readonly service: TodayService) {}

  @Get('schools/:schoolId/today')
  @Endpoint({
    access: 'transporter',
    summary: "Read a school's day: whether it is all clear, its counts and its first flags",
    reply: todaySchema,
  })
  today(@Param('schoolId') schoolId: string): Promise<Today> {
    return this.service.today(schoolId);
  }

  @Get('schools/:schoolId/today/names')
  @Endpoint({
    access: 'transporter',
    summary: "List a page of the children behind one of the day's counts",
    query: groupQuerySchema,
    reply: groupNamesSchema,
  })
  names(@Param('schoolId') schoolId: string, @Query() query: GroupQuery): Promise<GroupNames> {
    return this.service.names(schoolId, query);
  }
}
