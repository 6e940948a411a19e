import { Controller, Get, Post } from '@nestjs/common';
import * as Api from '@school-transport/types';
import { Endpoint } from '../../../common/access/endpoint';
import { AlertsService } from '../../alerts/alerts.service';
import { School } from '../schools/school-in-path';

@Controller('office/schools/:code')
export class OfficeAlertsController {
  constructor(private readonly alerts: AlertsService) {}

  @Get('alerts')
  @Endpoint({
    access: 'office',
    summary: 'Say whether alerts are set up, and whom they fail to reach',
    reply: Api.officeAlertStatusSchema,
  })
  status(@School() school: Api.OfficeSchool): Promise<Api.OfficeAlertStatus> {
    return this.alerts.status(school.id);
  }

  @Post('alert-test')
  @Endpoint({
    access: 'office',
    summary: 'Send a test by mail and webhook, and say what happened',
    log: 'Sent a test alert',
    reply: Api.alertTestSchema,
  })
  test(@School() school: Api.OfficeSchool): Promise<Api.AlertTest> {
    return this.alerts.test(school.id);
  }
}
