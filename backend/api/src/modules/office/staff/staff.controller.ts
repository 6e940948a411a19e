import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  officeRoleSchema,
  schoolFilterSchema,
  staffInvitationSchema,
  staffInviteSchema,
  staffMemberSchema,
  staffRemovalSchema,
  transporterRefSchema,
} from '@school-transport/types';
import type * as Api from '@school-transport/types';
import { Who, type OfficeCaller } from '../../../common/access/caller';
import { Endpoint } from '../../../common/access/endpoint';
import { StaffService } from './staff.service';

const access = 'office';

@Controller('office/staff')
export class StaffController {
  constructor(private readonly staff: StaffService) {}

  @Get()
  @Endpoint({
    access,
    summary: 'List the staff',
    query: schoolFilterSchema,
    reply: staffMemberSchema.array(),
  })
  list(@Query() { school }: Api.SchoolFilter): Promise<Api.StaffMember[]> {
    return this.staff.list(school);
  }

  @Get('me')
  @Endpoint({
    access,
    scope: 'any staff',
    summary: "Read the caller's office role",
    reply: officeRoleSchema,
  })
  role(@Who() { email, schoolIds }: OfficeCaller): Api.OfficeRole {
    return { email, allSchools: schoolIds === 'all' };
  }

  @Post('invite')
  @Endpoint({
    access,
    summary:
      "Give a new or existing account the office role, and issue a link into the office's page",
    log: 'Invited a member of staff',
    body: staffInviteSchema,
    reply: staffInvitationSchema,
  })
  invite(
    @Who() caller: OfficeCaller,
    @Body() invite: Api.StaffInvite,
  ): Promise<Api.StaffInvitation> {
    return this.staff.invite(invite, caller);
  }

  @Post('remove')
  @Endpoint({
    access,
    scope: 'named schools',
    summary: 'Take the office role away, for some schools or altogether',
    log: 'Removed a member of staff',
    body: staffRemovalSchema,
    reply: staffMemberSchema,
  })
  remove(@Body() removal: Api.StaffRemoval): Promise<Api.StaffMember> {
    return this.staff.remove(removal);
  }

  @Post('unlock')
  @Endpoint({
    access,
    summary: 'Lift the lock after failed sign-ins',
    log: 'Unlocked an account',
    body: transporterRefSchema,
    reply: staffMemberSchema,
  })
  unlock(@Body() { email }: Api.TransporterRef): Promise<Api.StaffMember> {
    return this.staff.unlock(email);
  }

  @Post('reset-two-factor')
  @Endpoint({
    access,
    summary: "Turn a member of staff's two-factor off",
    log: 'Turned two-factor off',
    body: transporterRefSchema,
    reply: staffMemberSchema,
  })
  resetTwoFactor(@Body() { email }: Api.TransporterRef): Promise<Api.StaffMember> {
    return this.staff.resetTwoFactor(email);
  }
}
