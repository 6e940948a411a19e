import { Body, Controller, Delete, Get, Param, Post } from '@nestjs/common';
import {
  childPlansSchema,
  gateListSchema,
  moveOptionsSchema,
  moveRequestSchema,
  planRequestSchema,
  planWarningsSchema,
} from '@school-transport/types';
import type {
  ChildPlans,
  GateList,
  MoveOptions,
  MoveRequest,
  PlanRequest,
  PlanWarnings,
} from '@school-transport/types';
import { Who, type TransporterCaller } from '../../common/access/caller';
import { Endpoint } from '../../common/access/endpoint';
import { Database } from '../../infra/database/database';
import { BreakdownsService } from './breakdowns.service';
import { emailOf } from '../schedules/plans.repository';
import { PlansService, type Planner } from './plans.service';

@Controller()
export class PlansController {
  constructor(
    private readonly database: Database,
    private readonly plans: PlansService,
    private readonly breakdowns: BreakdownsService,
  ) {}

  @Get('schools/:schoolId/children/:childId/plans')
  @Endpoint({
    access: 'transporter',
    summary: "A child's plans, for today and the days to come",
    reply: childPlansSchema,
  })
  list(
    @Param('schoolId') schoolId: string,
    @Param('childId') childId: string,
  ): Promise<ChildPlans> {
    return this.plans.ofChild(schoolId, childId);
  }

  @Post('schools/:schoolId/children/:childId/plans')
  @Endpoint({
    access: 'transporter',
    summary: 'Plan that a child is absent, collected or staying at school',
    body: planRequestSchema,
    reply: planWarningsSchema,
  })
  async add(
    @Who() caller: TransporterCaller,
    @Param('schoolId') schoolId: string,
    @Param('childId') childId: string,
    @Body() request: PlanRequest,
  ): Promise<PlanWarnings> {
    return this.plans.addReason(await this.planner(caller, schoolId), childId, request);
  }

  @Delete('schools/:schoolId/plans/:planId')
  @Endpoint({
    access: 'transporter',
    summary: 'End a plan. Past days keep it',
    reply: planWarningsSchema,
  })
  async end(
    @Who() caller: TransporterCaller,
    @Param('schoolId') schoolId: string,
    @Param('planId') planId: string,
  ): Promise<PlanWarnings> {
    return this.plans.end(await this.planner(caller, schoolId), planId);
  }

  @Get('schools/:schoolId/gate-list')
  @Endpoint({
    access: 'transporter',
    summary: 'The children who are due on a bus home and have not boarded',
    reply: gateListSchema,
  })
  gateList(@Param('schoolId') schoolId: string): Promise<GateList> {
    return this.plans.gateList(schoolId);
  }

  @Get('buses/:busId/moves')
  @Endpoint({
    access: 'transporter',
    summary: 'Who could be moved off a bus today, and to which buses',
    reply: moveOptionsSchema,
  })
  moveOptions(@Param('busId') busId: string): Promise<MoveOptions> {
    return this.breakdowns.options(busId);
  }

  @Post('buses/:busId/moves')
  @Endpoint({
    access: 'transporter',
    summary: "Move a bus's children to another bus after a breakdown, for one trip",
    body: moveRequestSchema,
    reply: planWarningsSchema,
  })
  async move(
    @Who() caller: TransporterCaller,
    @Param('busId') busId: string,
    @Body() request: MoveRequest,
  ): Promise<PlanWarnings> {
    return this.breakdowns.move(busId, await emailOf(this.database, caller.transporterId), request);
  }

  private async planner({ transporterId }: TransporterCaller, schoolId: string): Promise<Planner> {
    return {
      schoolId: schoolId.toLowerCase(),
      by: await emailOf(this.database, transporterId),
      isOffice: false,
    };
  }
}
