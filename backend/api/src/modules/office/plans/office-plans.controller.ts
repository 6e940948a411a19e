import { Body, Controller, Delete, Get, Param, Post, Query } from '@nestjs/common';
import * as Api from '@school-transport/types';
import { Who, type OfficeCaller } from '../../../common/access/caller';
import { Endpoint } from '../../../common/access/endpoint';
import { PlansService, type Planner } from '../../rides/plans.service';
import { School } from '../schools/school-in-path';

function planner(school: Api.OfficeSchool, { email }: OfficeCaller): Planner {
  return { schoolId: school.id, by: email ?? 'the office', isOffice: true };
}

@Controller('office/schools/:code/plans')
export class OfficePlansController {
  constructor(private readonly plans: PlansService) {}

  @Get()
  @Endpoint({
    access: 'office',
    summary: "A school's plans, or one child's, for today and the days to come",
    query: Api.officePlanFilterSchema,
    reply: Api.officePlansSchema,
  })
  async list(
    @School() school: Api.OfficeSchool,
    @Query() filter: Api.OfficePlanFilter,
  ): Promise<Api.OfficePlans> {
    return { plans: await this.plans.ofSchool(school.id, filter.studentId) };
  }

  @Post()
  @Endpoint({
    access: 'office',
    summary: 'Plan that a child does not ride, or rides another bus or to another stop',
    log: 'Made a plan',
    body: Api.officePlanRequestSchema,
    reply: Api.addedPlanSchema,
  })
  add(
    @Who() caller: OfficeCaller,
    @School() school: Api.OfficeSchool,
    @Body() request: Api.OfficePlanRequest,
  ): Promise<Api.AddedPlan> {
    return this.plans.addFromOffice(planner(school, caller), request);
  }

  @Delete(':planId')
  @Endpoint({
    access: 'office',
    summary: 'End a plan. Past days keep it',
    log: 'Ended a plan',
    reply: Api.planWarningsSchema,
  })
  end(
    @Who() caller: OfficeCaller,
    @School() school: Api.OfficeSchool,
    @Param('planId') planId: string,
  ): Promise<Api.PlanWarnings> {
    return this.plans.end(planner(school, caller), planId);
  }
}
