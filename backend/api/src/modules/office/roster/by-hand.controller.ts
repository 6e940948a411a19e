import { Body, Controller, Get, Param, Patch, Post, Put, Query } from '@nestjs/common';
import * as Api from '@school-transport/types';
import { Who, type OfficeCaller } from '../../../common/access/caller';
import { Endpoint } from '../../../common/access/endpoint';
import { School } from '../schools/school-in-path';
import { OfficeBusesService } from './buses.service';
import { ChildrenService } from './children.service';

/** The roster, one child or one bus at a time. */
@Controller('office/schools/:code')
export class RosterByHandController {
  constructor(
    private readonly children: ChildrenService,
    private readonly buses: OfficeBusesService,
  ) {}

  @Get('children')
  @Endpoint({
    access: 'office',
    summary: "Search a school's children by name or student id",
    query: Api.officeChildSearchSchema,
    reply: Api.officeChildrenSchema,
  })
  search(
    @School() school: Api.OfficeSchool,
    @Query() search: Api.OfficeChildSearch,
  ): Promise<Api.OfficeChildren> {
    return this.children.search(school.id, search);
  }

  @Get('children/:studentId')
  @Endpoint({ access: 'office', summary: 'Read one child', reply: Api.officeChildSchema })
  child(
    @School() school: Api.OfficeSchool,
    @Param('studentId') studentId: string,
  ): Promise<Api.OfficeChild> {
    return this.children.read(school.id, storable(studentId));
  }

  @Post('children')
  @Endpoint({
    access: 'office',
    summary: 'Add one child',
    log: 'Added a child',
    body: Api.newChildSchema,
    reply: Api.childSavedSchema,
  })
  addChild(
    @School() school: Api.OfficeSchool,
    @Who() { email }: OfficeCaller,
    @Body() child: Api.NewChild,
  ): Promise<Api.ChildSaved> {
    return this.children.add({ school, email }, child);
  }

  @Put('children/:studentId')
  @Endpoint({
    access: 'office',
    summary: 'Change one child, unless they have changed since they were read',
    log: 'Changed a child',
    body: Api.childEditSchema,
    reply: Api.childSavedSchema,
  })
  changeChild(
    @School() school: Api.OfficeSchool,
    @Param('studentId') studentId: string,
    @Who() { email }: OfficeCaller,
    @Body() edit: Api.ChildEdit,
  ): Promise<Api.ChildSaved> {
    return this.children.change({ school, email }, storable(studentId), edit);
  }

  @Post('children/:studentId/remove')
  @Endpoint({
    access: 'office',
    summary: 'Take one child off the roster, and keep their history',
    log: 'Removed a child',
    body: Api.childRemovalSchema,
    reply: Api.childSavedSchema,
  })
  removeChild(
    @School() school: Api.OfficeSchool,
    @Param('studentId') studentId: string,
    @Who() { email }: OfficeCaller,
    @Body() removal: Api.ChildRemoval,
  ): Promise<Api.ChildSaved> {
    return this.children.remove({ school, email }, storable(studentId), removal);
  }

  @Get('buses')
  @Endpoint({
    access: 'office',
    summary: "List a school's buses",
    reply: Api.officeBusSchema.array(),
  })
  listBuses(@School() school: Api.OfficeSchool): Promise<Api.OfficeBus[]> {
    return this.buses.list(school);
  }

  @Post('buses')
  @Endpoint({
    access: 'office',
    summary: 'Add a bus',
    log: 'Added a bus',
    body: Api.newBusSchema,
    reply: Api.officeBusSchema,
  })
  addBus(
    @School() school: Api.OfficeSchool,
    @Who() { email }: OfficeCaller,
    @Body() bus: Api.NewBus,
  ): Promise<Api.OfficeBus> {
    return this.buses.add({ school, email }, bus);
  }

  @Patch('buses/:number')
  @Endpoint({
    access: 'office',
    summary: "Change a bus's route, seats or phone number, unless it has changed since it was read",
    log: 'Changed a bus',
    body: Api.busEditSchema,
    reply: Api.officeBusSchema,
  })
  changeBus(
    @School() school: Api.OfficeSchool,
    @Param('number') number: string,
    @Who() { email }: OfficeCaller,
    @Body() edit: Api.BusEdit,
  ): Promise<Api.OfficeBus> {
    return this.buses.change({ school, email }, number, edit);
  }
}

/** An id that the database could not hold, such as one with a NUL, must simply not be found. */
function storable(studentId: string): string {
  return Api.rawText(Api.MAX_CELL_LENGTH).safeParse(studentId).data ?? '';
}
