import { Body, Controller, Get, Patch, Post } from '@nestjs/common';
import * as Api from '@school-transport/types';
import { Who, type OfficeCaller } from '../../../common/access/caller';
import { Endpoint } from '../../../common/access/endpoint';
import { Database } from '../../../infra/database/database';
import { listSchools } from './office-schools.repository';
import { OfficeSchoolsService } from './office-schools.service';
import { School } from './school-in-path';

@Controller('office/schools')
export class OfficeSchoolsController {
  constructor(
    private readonly database: Database,
    private readonly schools: OfficeSchoolsService,
  ) {}

  @Post()
  @Endpoint({
    access: 'office',
    summary: 'Add a school',
    log: 'Added a school',
    body: Api.newSchoolSchema,
    reply: Api.officeSchoolSchema,
  })
  add(@Body() school: Api.NewSchool): Promise<Api.OfficeSchool> {
    return this.schools.add(school);
  }

  @Get()
  @Endpoint({
    access: 'office',
    scope: 'any staff',
    summary: "List the caller's schools",
    reply: Api.officeSchoolSchema.array(),
  })
  async list(@Who() { schoolIds }: OfficeCaller): Promise<Api.OfficeSchool[]> {
    return (await listSchools(this.database)).filter(
      ({ id }) => schoolIds === 'all' || schoolIds.includes(id),
    );
  }

  @Get(':code')
  @Endpoint({ access: 'office', summary: 'Read a school', reply: Api.officeSchoolSchema })
  read(@School() school: Api.OfficeSchool): Api.OfficeSchool {
    return school;
  }

  @Patch(':code')
  @Endpoint({
    access: 'office',
    summary: "Change a school's name, city or timezone",
    log: "Changed the school's settings",
    body: Api.schoolEditSchema,
    reply: Api.officeSchoolSchema,
  })
  edit(
    @School() school: Api.OfficeSchool,
    @Body() edit: Api.SchoolEdit,
  ): Promise<Api.OfficeSchool> {
    return this.schools.edit(school, edit);
  }
}
