import { Controller, Get, Param, Post, Query } from '@nestjs/common';
import {
  flagCountsSchema,
  flagDetailSchema,
  flagPageSchema,
  flagQuerySchema,
  type FlagCounts,
  type FlagDetail,
  type FlagPage,
  type FlagQuery,
} from '@school-transport/types';
import { Who, type TransporterCaller } from '../../common/access/caller';
import { Endpoint } from '../../common/access/endpoint';
import { FlagsService } from './flags.service';

@Controller()
export class FlagsController {
  constructor(private readonly flags: FlagsService) {}

  @Get('schools/:schoolId/flags')
  @Endpoint({
    access: 'transporter',
    summary: "List a page of a school's open flags, most urgent first",
    query: flagQuerySchema,
    reply: flagPageSchema,
  })
  list(@Param('schoolId') schoolId: string, @Query() query: FlagQuery): Promise<FlagPage> {
    return this.flags.list(schoolId, query);
  }

  @Get('schools/:schoolId/flags/:flagId')
  @Endpoint({
    access: 'transporter',
    summary: 'Read one flag, open or closed',
    reply: flagDetailSchema,
  })
  one(@Param('schoolId') schoolId: string, @Param('flagId') flagId: string): Promise<FlagDetail> {
    return this.flags.one(schoolId, flagId);
  }

  @Post('schools/:schoolId/flags/:flagId/acknowledge')
  @Endpoint({ access: 'transporter', summary: 'Say "I\'m on it", leaving the flag open' })
  acknowledge(
    @Who() caller: TransporterCaller,
    @Param('schoolId') schoolId: string,
    @Param('flagId') flagId: string,
  ): Promise<void> {
    return this.flags.acknowledge(schoolId, flagId, caller.transporterId);
  }

  @Get('flag-counts')
  @Endpoint({
    access: 'transporter',
    summary: "Count each linked school's open flags, and name the urgent ones that nobody is on",
    reply: flagCountsSchema,
  })
  counts(@Who() caller: TransporterCaller): Promise<FlagCounts> {
    return this.flags.counts(caller.schoolIds);
  }
}
