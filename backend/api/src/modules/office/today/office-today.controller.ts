import { Controller, Get } from '@nestjs/common';
import * as Api from '@school-transport/types';
import { Endpoint } from '../../../common/access/endpoint';
import { Database } from '../../../infra/database/database';
import { AlertsService } from '../../alerts/alerts.service';
import { Evaluator } from '../../flags/evaluator';
import { School } from '../schools/school-in-path';
import { readOfficeToday } from './office-today';

@Controller('office/schools/:code/today')
export class OfficeTodayController {
  constructor(
    private readonly database: Database,
    private readonly evaluator: Evaluator,
    private readonly alerts: AlertsService,
  ) {}

  @Get()
  @Endpoint({
    access: 'office',
    summary: "Read a school's day: who is unaccounted for, its counts and its flags",
    reply: Api.officeTodaySchema,
  })
  async read(@School() school: Api.OfficeSchool): Promise<Api.OfficeToday> {
    const evaluation = await this.evaluator.evaluate(school.id);
    const alerts = await this.alerts.status(school.id);
    return this.database.snapshot((tx) => readOfficeToday(tx, evaluation, alerts));
  }
}
