import { Body, Controller, Get, Param, Patch, Post, Put, Query } from '@nestjs/common';
import * as schemas from '@school-transport/types';
import type * as Api from '@school-transport/types';
import { Who, type OfficeCaller } from '../../../common/access/caller';
import { Endpoint } from '../../../common/access/endpoint';
import { OfficeSchoolsService } from '../schools/office-schools.service';
import { OfficeBusesService } from './buses.service';
import { ChildrenService } from './children.service';
import type { Clerk } from './hand-changes';

/** The roster, one child or one bus at a time. */
@Controller('office/schools/:code')
export class RosterByHandController {
  constructor(
    private readonly schools: OfficeSchoolsService,
    private readonly children: ChildrenService,
    private readonly buses: OfficeBusesService,
  ) {}

  @Get('children')
  @Endpoint({
    access: 'office',
    summary: "Search a school's children by name or student id",
    query: schemas.officeChildSearchSchema,
    reply: schemas.officeChildrenSchema,
  })
  async search(
    @Param('code') code: string,
    @Query() search: Api.OfficeChildSearch,
  ): Promise<Api.OfficeChildren> {
    return this.children.search((await this.schools.byCode(code)).id, search);
  }

  @Get('children/:studentId')
  @Endpoint({ access: 'office', summary: 'Read one child', reply: schemas.officeChildSchema })
  async child(
    @Param('code') code: string,
    @Param('studentId') studentId: string,
  ): Promise<Api.OfficeChild> {
    return this.children.read((await this.schools.byCode(code)).id, storable(studentId));
  }

  @Post('children')
  @Endpoint({
    access: 'office',
    summary: 'Add one child',
    log: 'Added a child',
    body: schemas.newChildSchema,
    reply: schemas.childSavedSchema,
  })
  async addChild(
    @Param('code') code: string,
    @Who() caller: OfficeCaller,
    @Body() child: Api.NewChild,
  ): Promise<Api.ChildSaved> {
    return this.children.add(await this.clerk(code, caller), child);
  }

  @Put('children/:studentId')
  @Endpoint({
    access: 'office',
    summary: 'Change one child, unless they have changed since they were read',
    log: 'Changed a child',
    body: schemas.childEditSchema,
    reply: schemas.childSavedSchema,
  })
  async changeChild(
    @Param('code') code: string,
    @Param('studentId') studentId: string,
    @Who() caller: OfficeCaller,
    @Body() edit: Api.ChildEdit,
  ): Promise<Api.ChildSaved> {
    return this.children.change(await this.clerk(code, caller), storable(studentId), edit);
  }

  @Post('children/:studentId/remove')
  @Endpoint({
    access: 'office',
    summary: 'Take one child off the roster, and keep their history',
    log: 'Removed a child',
    body: schemas.childRemovalSchema,
    reply: schemas.childSavedSchema,
  })
  async removeChild(
    @Param('code') code: string,
    @Param('studentId') studentId: string,
    @Who() caller: OfficeCaller,
    @Body() removal: Api.ChildRemoval,
  ): Promise<Api.ChildSaved> {
    return this.children.remove(await this.clerk(code, caller), storable(studentId), removal);
  }

  @Get('buses')
  @Endpoint({
    access: 'office',
    summary: "List a school's buses",
    reply: schemas.officeBusSchema.array(),
  })
  async listBuses(
    @Param('code') code: string,
    @Who() caller: OfficeCaller,
  ): Promise<Api.OfficeBus[]> {
    return this.buses.list(await this.clerk(code, caller));
  }

  @Post('buses')
  @Endpoint({
    access: 'office',
    summary: 'Add a bus',
    log: 'Added a bus',
    body: schemas.newBusSchema,
    reply: schemas.officeBusSchema,
  })
  async addBus(
    @Param('code') code: string,
    @Who() caller: OfficeCaller,
    @Body() bus: Api.NewBus,
  ): Promise<Api.OfficeBus> {
    return this.buses.add(await this.clerk(code, caller), bus);
  }

  @Patch('buses/:number')
  @Endpoint({
    access: 'office',
    summary: "Change a bus's route, seats or phone number, unless it has changed since it was read",
    log: 'Changed a bus',
    body: schemas.busEditSchema,
    reply: schemas.officeBusSchema,
  })
  async changeBus(
    @Param('code') code: string,
    @Param('number') number: string,
    @Who() caller: OfficeCaller,
    @Body() edit: Api.BusEdit,
  ): Promise<Api.OfficeBus> {
    return this.buses.change(await this.clerk(code, caller), number, edit);
  }

  private async clerk(code: string, { email }: OfficeCaller): Promise<Clerk> {
    return { school: await this.schools.byCode(code), email };
  }
}

/** An id that the database could not hold is nobody's. */
function storable(studentId: string): string {
  return schemas.rawText(schemas.MAX_CELL_LENGTH).safeParse(studentId).data ?? '';
}
