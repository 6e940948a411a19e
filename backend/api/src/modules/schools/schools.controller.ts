import { Controller, Get, Query } from '@nestjs/common';
import {
  MOST_SCHOOLS_FOUND,
  schoolListSchema,
  schoolSearchSchema,
  type School,
  type SchoolSearch,
} from '@school-transport/types';
import { Endpoint } from '../../common/access/endpoint';
import { Database } from '../../infra/database/database';
import { searchSchools } from './schools.repository';

@Controller('schools')
export class SchoolsController {
  constructor(private readonly database: Database) {}

  @Get()
  @Endpoint({
    access: 'anyone',
    summary: `Find up to ${MOST_SCHOOLS_FOUND} schools by name or code`,
    query: schoolSearchSchema,
    reply: schoolListSchema,
  })
  search(@Query() { q }: SchoolSearch): Promise<School[]> {
    return searchSchools(this.database, q);
  }
}
