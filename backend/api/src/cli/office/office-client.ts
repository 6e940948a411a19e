import * as Api from '@school-transport/types';
import { OfficeConnection, type OfficeAddress } from './office-connection';
import { readRegister } from './register-reader';

const PERSON = { transporters: Api.officeTransporterSchema, staff: Api.staffMemberSchema };
export type Role = keyof typeof PERSON;

function schoolPath(code: string): string {
  return `/schools/${encodeURIComponent(code)}`;
}

function query(values: Record<string, string | undefined>): URLSearchParams {
  const given = (entry: [string, unknown]): entry is [string, string] => entry[1] !== undefined;
  return new URLSearchParams(Object.entries(values).filter(given));
}

/** One method for each route of /api/v1/office. */
export class OfficeClient {
  private readonly server: OfficeConnection;

  constructor(private readonly address: OfficeAddress) {
    this.server = new OfficeConnection(address);
  }

  addSchool(school: Api.NewSchool): Promise<Api.OfficeSchool> {
    return this.server.call(Api.officeSchoolSchema, 'POST /schools', school);
  }

  editSchool(code: string, edit: Api.SchoolEdit): Promise<Api.OfficeSchool> {
    return this.server.call(Api.officeSchoolSchema, `PATCH ${schoolPath(code)}`, edit);
  }

  schools(): Promise<Api.OfficeSchool[]> {
    return this.server.call(Api.officeSchoolSchema.array(), 'GET /schools');
  }

  school(code: string): Promise<Api.OfficeSchool> {
    return this.server.call(Api.officeSchoolSchema, `GET ${schoolPath(code)}`);
  }

  driverCodes(code: string): Promise<Api.SchoolDriverCodes> {
    return this.server.call(Api.schoolDriverCodesSchema, `POST ${schoolPath(code)}/driver-codes`);
  }

  importRoster(code: string, roster: Api.RosterImport): Promise<Api.ImportReport> {
    return this.server.call(Api.importReportSchema, `PUT ${schoolPath(code)}/roster`, roster);
  }

  importSetup(code: string): Promise<Api.ImportSetup> {
    return this.server.call(Api.importSetupSchema, `GET ${schoolPath(code)}/roster/setup`);
  }

  roster(code: string): Promise<Api.RosterRows> {
    return this.server.call(Api.rosterRowsSchema, `GET ${schoolPath(code)}/roster`);
  }

  /** The rows in batches. Reading them fails at the end if the register was cut short. */
  async register(
    code: string,
    { from, to, student }: Api.RegisterRange,
  ): Promise<AsyncIterable<Api.RegisterRow[]>> {
    const route = `GET ${schoolPath(code)}/register?${query({ from, to, student })}`;
    return readRegister((await this.server.open(route)).body);
  }

  plans(code: string, studentId?: string): Promise<Api.OfficePlans> {
    return this.server.call(
      Api.officePlansSchema,
      `GET ${schoolPath(code)}/plans?${query({ studentId })}`,
    );
  }

  addPlan(code: string, plan: Api.OfficePlanRequest): Promise<Api.AddedPlan> {
    return this.server.call(Api.addedPlanSchema, `POST ${schoolPath(code)}/plans`, plan);
  }

  endPlan(code: string, id: string): Promise<Api.PlanWarnings> {
    return this.server.call(
      Api.planWarningsSchema,
      `DELETE ${schoolPath(code)}/plans/${encodeURIComponent(id)}`,
    );
  }

  erase(code: string, erase: Api.Erase): Promise<Api.Erasure> {
    return this.server.call(Api.erasureSchema, `POST ${schoolPath(code)}/erase`, erase);
  }

  mentions(code: string, search: Api.MentionSearch): Promise<Api.Mentions> {
    return this.server.call(Api.mentionsSchema, `POST ${schoolPath(code)}/mentions`, search);
  }

  /** Repeats the request until the purge is finished. Only the first reply has the full counts. */
  async purge(code: string, purge: Api.Purge): Promise<Api.PurgeReport> {
    const ask = (): Promise<Api.PurgeReport> =>
      this.server.call(Api.purgeReportSchema, `POST ${schoolPath(code)}/purge`, purge);
    const first = await ask();
    let last = first;
    while (last.unfinished) last = await ask();
    return { ...first, deleted: last.deleted, unfinished: false };
  }

  testAlerts(code: string): Promise<Api.AlertTest> {
    return this.server.call(Api.alertTestSchema, `POST ${schoolPath(code)}/alert-test`);
  }

  today(code: string): Promise<Api.OfficeToday> {
    return this.server.call(Api.officeTodaySchema, `GET ${schoolPath(code)}/today`);
  }

  invite(invite: Api.Invite): Promise<Api.Invitation> {
    return this.server.call(Api.invitationSchema, 'POST /transporters/invite', invite);
  }

  transporters({ school }: Api.SchoolFilter = {}): Promise<Api.OfficeTransporter[]> {
    const route = `GET /transporters?${query({ school })}`;
    return this.server.call(Api.officeTransporterSchema.array(), route);
  }

  unlink(unlink: Api.Unlink): Promise<Api.Withdrawal> {
    return this.server.call(Api.withdrawalSchema, 'POST /transporters/unlink', unlink);
  }

  disable(disable: Api.Disable): Promise<Api.Withdrawal> {
    return this.server.call(Api.withdrawalSchema, 'POST /transporters/disable', disable);
  }

  unlock(email: string, role: Role = 'transporters'): Promise<Api.OfficeTransporter> {
    return this.server.call(PERSON[role], `POST /${role}/unlock`, { email });
  }

  resetTwoFactor(email: string, role: Role = 'transporters'): Promise<Api.OfficeTransporter> {
    return this.server.call(PERSON[role], `POST /${role}/reset-two-factor`, { email });
  }

  /** A server with no PUBLIC_URL gives a link with no host, so the one that reached it is used. */
  async inviteStaff(invite: Api.StaffInvite): Promise<Api.StaffInvitation> {
    const invitation = await this.server.call(
      Api.staffInvitationSchema,
      'POST /staff/invite',
      invite,
    );
    return { ...invitation, link: new URL(invitation.link, this.address.url).href };
  }

  staff({ school }: Api.SchoolFilter = {}): Promise<Api.StaffMember[]> {
    return this.server.call(Api.staffMemberSchema.array(), `GET /staff?${query({ school })}`);
  }

  removeStaff(removal: Api.StaffRemoval): Promise<Api.StaffMember> {
    return this.server.call(Api.staffMemberSchema, 'POST /staff/remove', removal);
  }

  feedback(filter: { school?: string; limit?: string } = {}): Promise<Api.OfficeFeedback[]> {
    const route = `GET /feedback?${query({ school: filter.school, limit: filter.limit })}`;
    return this.server.call(Api.officeFeedbackSchema.array(), route);
  }
}
