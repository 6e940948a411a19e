import { Body, Controller, Get, Param, Patch, Post } from '@nestjs/common';
import { newSchoolSchema, officeSchoolSchema, schoolEditSchema } from '@school-transport/types';
import type { NewSchool, OfficeSchool, SchoolEdit } from '@school-transport/types';
import { Who, type OfficeCaller } from '../../../common/access/caller';
import { Endpoint } from '../../../common/access/endpoint';
import { OfficeSchoolsService } from './office-schools.service';

@Controller('office/schools')
export class OfficeSchoolsController {
  constructor(private readonly schools: OfficeSchoolsService) {}

  @Post()
  @Endpoint({
    access: 'office',
    summary: 'Add a school',
    log: 'Added a school',
    body: newSchoolSchema,
    reply: officeSchoolSchema,
  })
  add(@Body() school: NewSchool): Promise<OfficeSchool> {
    return this.schools.add(school);
  }

  @Get()
  @Endpoint({
    access: 'office',
    scope: 'any staff',
    summary: "List the caller's schools",
    reply: officeSchoolSchema.array(),
  })
  async list(@Who() { schoolIds }: OfficeCaller): Promise<OfficeSchool[]> {
    return (await this.schools.list()).filter(
      ({ id }) => schoolIds === 'all' || schoolIds.includes(id),
    );
  }

  @Get(':code')
  @Endpoint({ access: 'office', summary: 'Read a school', reply: officeSchoolSchema })
  read(@Param('code') code: string): Promise<OfficeSchool> {
    return this.schools.byCode(code);
  }

  @Patch(':code')
  @Endpoint({
    access: 'office',
    summary: "Change a school's name, city or timezone",
    log: "Changed the school's settings",
    body: schoolEditSchema,
    reply: officeSchoolSchema,
  })
  edit(@Param('code') code: string, @Body() edit: SchoolEdit): Promise<OfficeSchool> {
    return this.schools.edit(code, edit);
  }
}
