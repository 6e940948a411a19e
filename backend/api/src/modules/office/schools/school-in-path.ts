import { Injectable, Param, type PipeTransform } from '@nestjs/common';
import type { OfficeSchool } from '@school-transport/types';
import { Database } from '../../../infra/database/database';
import { schoolByCode } from './office-schools.repository';

@Injectable()
class SchoolByCode implements PipeTransform<string> {
  constructor(private readonly database: Database) {}

  transform(code: string): Promise<OfficeSchool> {
    return schoolByCode(this.database, code);
  }
}

/** Gives a handler the school that the path's `:code` names. An unknown code is a 404. */
export const School = (): ParameterDecorator => Param('code', SchoolByCode);
