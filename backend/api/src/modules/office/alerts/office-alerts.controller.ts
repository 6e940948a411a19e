import { Controller, Get, Param, Post } from '@nestjs/common';
import { alertTestSchema, officeAlertStatusSchema } from '@school-transport/types';
import type { AlertTest, OfficeAlertStatus } from '@school-transport/types';
import { Endpoint } from '../../../common/access/endpoint';
import { AlertsService } from '../../alerts/alerts.service';
import { OfficeSchoolsService } from '../schools/office-schools.service';

@Controller('office/schools/:code')
export class OfficeAlertsController {
  constructor(
    private readonly schools: OfficeSchoolsService,
    private readonly alerts: AlertsService,
  ) {}

  @Get('alerts')
  @Endpoint({
    access: 'office',
    summary: 'Say whether alerts are set up, and whom they fail to reach',
    reply: officeAlertStatusSchema,
  })
  async status(@Param('code') code: string): Promise<OfficeAlertStatus> {
    return this.alerts.status((await this.schools.byCode(code)).id);
  }

  @Post('alert-test')
  @Endpoint({
    access: 'office',
    summary: 'Send a test by mail and webhook, and say what happened',
    log: 'Sent a test alert',
    reply: alertTestSchema,
  })
  async test(@Param('code') code: string): Promise<AlertTest> {
    return this.alerts.test((await this.schools.byCode(code)).id);
  }
}
