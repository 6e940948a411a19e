import { Controller, Get, Param } from '@nestjs/common';
import {
  busListSchema,
  rosterSchema,
  type BusOverview,
  type Roster,
} from '@school-transport/types';
import { Endpoint } from '../../common/access/endpoint';
import { FleetService } from './fleet.service';

@Controller()
export class FleetController {
  constructor(private readonly fleet: FleetService) {}

  @Get('schools/:schoolId/buses')
  @Endpoint({
    access: 'transporter',
    summary: "List a school's buses, each with its trip and how many flags it has",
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
}
