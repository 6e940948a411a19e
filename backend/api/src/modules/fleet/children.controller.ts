import { Body, Controller, Get, Param, Post } from '@nestjs/common';
import {
  childHistorySchema,
  childSearchSchema,
  foundChildrenSchema,
  HISTORY_DAYS,
  MOST_CHILDREN_FOUND,
  type ChildHistory,
  type ChildSearch,
  type FoundChildren,
} from '@school-transport/types';
import { Who, type TransporterCaller } from '../../common/access/caller';
import { Endpoint } from '../../common/access/endpoint';
import { ChildrenService } from './children.service';

@Controller()
export class ChildrenController {
  constructor(private readonly children: ChildrenService) {}

  @Post('children/search')
  @Endpoint({
    access: 'transporter',
    summary: `Find up to ${MOST_CHILDREN_FOUND} children of the linked schools by name`,
    body: childSearchSchema,
    reply: foundChildrenSchema,
  })
  search(@Who() caller: TransporterCaller, @Body() { q }: ChildSearch): Promise<FoundChildren> {
    return this.children.find(caller.schoolIds, q);
  }

  @Get('schools/:schoolId/children/:childId/history')
  @Endpoint({
    access: 'transporter',
    summary: `Read a child's or a guest's rides of the last ${HISTORY_DAYS} days`,
    reply: childHistorySchema,
  })
  history(
    @Param('schoolId') schoolId: string,
    @Param('childId') childId: string,
  ): Promise<ChildHistory> {
    return this.children.history(schoolId, childId);
  }
}
