import { Controller, Get, Param } from '@nestjs/common';
import { officeTodaySchema, type OfficeToday } from '@school-transport/types';
import { Endpoint } from '../../../common/access/endpoint';
import { TodayService } from '../../fleet/today.service';
import { OfficeSchoolsService } from '../schools/office-schools.service';
import { officeTodayOf } from './office-today';

@Controller('office/schools/:code/today')
export class OfficeTodayController {
  constructor(
    private readonly schools: OfficeSchoolsService,
    private readonly today: TodayService,
  ) {}

  @Get()
  @Endpoint({
    access: 'office',
    summary: "Read a school's day: who is unaccounted for, its counts and its flags",
    reply: officeTodaySchema,
  })
  async read(@Param('code') code: string): Promise<OfficeToday> {
    const { id } = await this.schools.byCode(code);
    return officeTodayOf(await this.today.reading(id));
  }
}
