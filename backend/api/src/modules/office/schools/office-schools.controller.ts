import { Body, Controller, Get, Param, Patch, Post } from '@nestjs/common';
import { newSchoolSchema, officeSchoolSchema, schoolEditSchema } from '@school-transport/types';
import type { NewSchool, OfficeSchool, SchoolEdit } from '@school-transport/types';
import { Endpoint } from '../../../common/access/endpoint';
import { OfficeSchoolsService } from './office-schools.service';

@Controller('office/schools')
export class OfficeSchoolsController {
  constructor(private readonly schools: OfficeSchoolsService) {}

  @Post()
  @Endpoint({
    access: 'office',
    summary: 'Add a school',
    body: newSchoolSchema,
    reply: officeSchoolSchema,
  })
  add(@Body() school: NewSchool): Promise<OfficeSchool> {
    return this.schools.add(school);
  }

  @Get()
  @Endpoint({ access: 'office', summary: 'List the schools', reply: officeSchoolSchema.array() })
  list(): Promise<OfficeSchool[]> {
    return this.schools.list();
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
    body: schoolEditSchema,
    reply: officeSchoolSchema,
  })
  edit(@Param('code') code: string, @Body() edit: SchoolEdit): Promise<OfficeSchool> {
    return this.schools.edit(code, edit);
  }
}
