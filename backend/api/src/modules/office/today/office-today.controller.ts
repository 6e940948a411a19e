import { Controller, Get, Param } from '@nestjs/common';
import { officeTodaySchema, type OfficeToday } from '@school-transport/types';
import { Endpoint } from '../../../common/access/endpoint';
import { Database } from '../../../infra/database/database';
import { AlertsService } from '../../alerts/alerts.service';
import { Evaluator } from '../../flags/evaluator';
import { OfficeSchoolsService } from '../schools/office-schools.service';
import { readOfficeToday } from './office-today';

@Controller('office/schools/:code/today')
export class OfficeTodayController {
  constructor(
    private readonly schools: OfficeSchoolsService,
    private readonly database: Database,
    private readonly evaluator: Evaluator,
    private readonly alerts: AlertsService,
  ) {}

  @Get()
  @Endpoint({
    access: 'office',
    summary: "Read a school's day: who is unaccounted for, its counts and its flags",
    reply: officeTodaySchema,
  })
  async read(@Param('code') code: string): Promise<OfficeToday> {
    const { id } = await this.schools.byCode(code);
    const evaluation = await this.evaluator.evaluate(id);
    const alerts = await this.alerts.status(id);
    return this.database.snapshot((tx) => readOfficeToday(tx, evaluation, alerts));
  }
}
