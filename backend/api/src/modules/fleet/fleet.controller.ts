import { Controller, Get, Param, Query } from '@nestjs/common';
import {
  busListSchema,
  childSearchSchema,
  foundChildrenSchema,
  MOST_CHILDREN_FOUND,
  rosterSchema,
  type BusOverview,
  type ChildSearch,
  type FoundChildren,
  type Roster,
} from '@school-transport/types';
import { Who, type TransporterCaller } from '../../common/access/caller';
import { Endpoint } from '../../common/access/endpoint';
import { FleetService } from './fleet.service';

@Controller()
export class FleetController {
  constructor(private readonly fleet: FleetService) {}

  @Get('schools/:schoolId/buses')
  @Endpoint({
    access: 'transporter',
    summary: "List a school's buses, each with its trip and what needs attention",
    reply: busListSchema,
  })
  buses(@Param('schoolId') schoolId: string): Promise<BusOverview[]> {
    return this.fleet.buses(schoolId);
  }

  @Get('buses/:busId/roster')
  @Endpoint({
    access: 'transporter',
    summary: "Read a bus's children and what is recorded of them today",
    reply: rosterSchema,
  })
  roster(@Param('busId') busId: string): Promise<Roster> {
    return this.fleet.roster(busId);
  }

  @Get('children')
  @Endpoint({
    access: 'transporter',
    summary: `Find up to ${MOST_CHILDREN_FOUND} children of the linked schools by name`,
    query: childSearchSchema,
    reply: foundChildrenSchema,
  })
  children(@Who() caller: TransporterCaller, @Query() { q }: ChildSearch): Promise<FoundChildren> {
    return this.fleet.children(caller.schoolIds, q);
  }
}
