import { Body, Controller, Get, Param, Post } from '@nestjs/common';
import { alertStatusSchema, checkMailSchema } from '@school-transport/types';
import type { AlertStatus, CheckMail } from '@school-transport/types';
import { Who, type TransporterCaller } from '../../common/access/caller';
import { Endpoint } from '../../common/access/endpoint';
import { Database } from '../../infra/database/database';
import { updateAccount } from '../auth/accounts.repository';
import { AlertsService } from './alerts.service';
import { wantsCheckMail } from './audience.repository';

const access = 'transporter';

@Controller()
export class AlertsController {
  constructor(
    private readonly database: Database,
    private readonly alerts: AlertsService,
  ) {}

  @Get('schools/:schoolId/alerts')
  @Endpoint({
    access,
    summary: 'Say whether anyone is told of a flag with the app closed',
    reply: alertStatusSchema,
  })
  async status(@Param('schoolId') schoolId: string): Promise<AlertStatus> {
    const { setUp, failingSince } = await this.alerts.status(schoolId);
    return { setUp, failingSince };
  }

  @Get('account/check-mail')
  @Endpoint({ access, summary: 'Say whether Check mail is on', reply: checkMailSchema })
  async checkMail(@Who() { transporterId }: TransporterCaller): Promise<CheckMail> {
    return { on: await wantsCheckMail(this.database, transporterId) };
  }

  @Post('account/check-mail')
  @Endpoint({
    access,
    summary: "Turn one's own Check mail on or off",
    body: checkMailSchema,
    reply: checkMailSchema,
  })
  async setCheckMail(
    @Who() caller: TransporterCaller,
    @Body() { on }: CheckMail,
  ): Promise<CheckMail> {
    await updateAccount(this.database, caller.transporterId, { checkMail: on });
    return { on };
  }
}
