import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import * as Api from '@school-transport/types';
import { Who, type OfficeCaller } from '../../../common/access/caller';
import { Endpoint } from '../../../common/access/endpoint';
import { STAFF } from './people.repository';
import { PeopleService } from './people.service';
import { StaffService } from './staff.service';

const access = 'office';

@Controller('office/staff')
export class StaffController {
  constructor(
    private readonly people: PeopleService,
    private readonly staff: StaffService,
  ) {}

  @Get()
  @Endpoint({
    access,
    summary: 'List the staff',
    query: Api.schoolFilterSchema,
    reply: Api.staffMemberSchema.array(),
  })
  list(@Query() { school }: Api.SchoolFilter): Promise<Api.StaffMember[]> {
    return this.people.list(STAFF, school);
  }

  @Get('me')
  @Endpoint({
    access,
    scope: 'any staff',
    summary: "Read the caller's office role",
    reply: Api.officeRoleSchema,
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
    body: Api.staffInviteSchema,
    reply: Api.staffInvitationSchema,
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
    body: Api.staffRemovalSchema,
    reply: Api.staffMemberSchema,
  })
  remove(@Body() removal: Api.StaffRemoval): Promise<Api.StaffMember> {
    return this.staff.remove(removal);
  }

  @Post('unlock')
  @Endpoint({
    access,
    summary: 'Lift the lock after failed sign-ins',
    log: 'Unlocked an account',
    body: Api.transporterRefSchema,
    reply: Api.staffMemberSchema,
  })
  unlock(@Body() { email }: Api.TransporterRef): Promise<Api.StaffMember> {
    return this.people.unlock(STAFF, email);
  }

  @Post('reset-two-factor')
  @Endpoint({
    access,
    summary: "Turn a member of staff's two-factor off",
    log: 'Turned two-factor off',
    body: Api.transporterRefSchema,
    reply: Api.staffMemberSchema,
  })
  resetTwoFactor(@Body() { email }: Api.TransporterRef): Promise<Api.StaffMember> {
    return this.people.resetTwoFactor(STAFF, email);
  }
}
