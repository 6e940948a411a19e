import { Body, Controller, Delete, Get, Param, Post, Query } from '@nestjs/common';
import {
  addedPlanSchema,
  officePlanFilterSchema,
  officePlanRequestSchema,
  officePlansSchema,
  planWarningsSchema,
} from '@school-transport/types';
import type {
  AddedPlan,
  OfficePlanFilter,
  OfficePlanRequest,
  OfficePlans,
  PlanWarnings,
} from '@school-transport/types';
import { Who, type OfficeCaller } from '../../../common/access/caller';
import { Endpoint } from '../../../common/access/endpoint';
import { PlansService, type Planner } from '../../rides/plans.service';
import { OfficeSchoolsService } from '../schools/office-schools.service';

@Controller('office/schools/:code/plans')
export class OfficePlansController {
  constructor(
    private readonly schools: OfficeSchoolsService,
    private readonly plans: PlansService,
  ) {}

  @Get()
  @Endpoint({
    access: 'office',
    summary: "A school's plans, or one child's, for today and the days to come",
    query: officePlanFilterSchema,
    reply: officePlansSchema,
  })
  async list(@Param('code') code: string, @Query() filter: OfficePlanFilter): Promise<OfficePlans> {
    const { id } = await this.schools.byCode(code);
    return { plans: await this.plans.ofSchool(id, filter.studentId) };
  }

  @Post()
  @Endpoint({
    access: 'office',
    summary: 'Plan that a child does not ride, or rides another bus or to another stop',
    log: 'Made a plan',
    body: officePlanRequestSchema,
    reply: addedPlanSchema,
  })
  async add(
    @Who() caller: OfficeCaller,
    @Param('code') code: string,
    @Body() request: OfficePlanRequest,
  ): Promise<AddedPlan> {
    return this.plans.addFromOffice(await this.planner(caller, code), request);
  }

  @Delete(':planId')
  @Endpoint({
    access: 'office',
    summary: 'End a plan. Past days keep it',
    log: 'Ended a plan',
    reply: planWarningsSchema,
  })
  async end(
    @Who() caller: OfficeCaller,
    @Param('code') code: string,
    @Param('planId') planId: string,
  ): Promise<PlanWarnings> {
    return this.plans.end(await this.planner(caller, code), planId);
  }

  private async planner({ email }: OfficeCaller, code: string): Promise<Planner> {
    return {
      schoolId: (await this.schools.byCode(code)).id,
      by: email ?? 'the office',
      isOffice: true,
    };
  }
}
