import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import * as Api from '@school-transport/types';
import { Who, type OfficeCaller } from '../../../common/access/caller';
import { Endpoint } from '../../../common/access/endpoint';
import { TRANSPORTER } from './people.repository';
import { PeopleService } from './people.service';
import { TransportersService } from './transporters.service';

const access = 'office';

/** Emails travel in bodies, never in addresses, which proxies log. */
@Controller('office/transporters')
export class TransportersController {
  constructor(
    private readonly people: PeopleService,
    private readonly transporters: TransportersService,
  ) {}

  @Get()
  @Endpoint({
    access,
    summary: 'List the transporters',
    query: Api.schoolFilterSchema,
    reply: Api.officeTransporterSchema.array(),
  })
  list(@Query() { school }: Api.SchoolFilter): Promise<Api.OfficeTransporter[]> {
    return this.people.list(TRANSPORTER, school);
  }

  @Post('invite')
  @Endpoint({
    access,
    summary: 'Link a new or existing transporter to schools, and issue an enrolment QR code',
    log: 'Invited a transporter',
    body: Api.inviteSchema,
    reply: Api.invitationSchema,
  })
  invite(@Who() caller: OfficeCaller, @Body() invite: Api.Invite): Promise<Api.Invitation> {
    return this.transporters.invite(invite, caller);
  }

  @Post('unlink')
  @Endpoint({
    access,
    summary: 'Take schools away from a transporter',
    scope: 'named schools',
    log: 'Removed a transporter',
    body: Api.unlinkSchema,
    reply: Api.withdrawalSchema,
  })
  unlink(@Body() unlink: Api.Unlink): Promise<Api.Withdrawal> {
    return this.transporters.unlink(unlink);
  }

  @Post('disable')
  @Endpoint({
    access,
    summary: "End all of a transporter's access",
    log: "Disabled a transporter's account",
    body: Api.disableSchema,
    reply: Api.withdrawalSchema,
  })
  disable(@Body() disable: Api.Disable): Promise<Api.Withdrawal> {
    return this.transporters.disable(disable);
  }

  @Post('unlock')
  @Endpoint({
    access,
    summary: 'Lift the lock after failed sign-ins',
    log: 'Unlocked an account',
    body: Api.transporterRefSchema,
    reply: Api.officeTransporterSchema,
  })
  unlock(@Body() { email }: Api.TransporterRef): Promise<Api.OfficeTransporter> {
    return this.people.unlock(TRANSPORTER, email);
  }

  @Post('reset-two-factor')
  @Endpoint({
    access,
    summary: "Turn a transporter's two-factor off",
    log: 'Turned two-factor off',
    body: Api.transporterRefSchema,
    reply: Api.officeTransporterSchema,
  })
  resetTwoFactor(@Body() { email }: Api.TransporterRef): Promise<Api.OfficeTransporter> {
    return this.people.resetTwoFactor(TRANSPORTER, email);
  }
}
