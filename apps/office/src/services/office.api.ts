import { path } from '@school-transport/api-client';
import * as Api from '@school-transport/types';
import { z } from 'zod';
import { api } from './api';

const server = api.signedIn;

/** An import or a report of a whole district may take a while. */
const SLOW = { timeout: 300_000 };

export type PeopleKind = 'transporters' | 'staff';

/** The routes that are not under one school's address. */
export const office = {
  role: (): Promise<Api.OfficeRole> => server.get('/office/staff/me', Api.officeRoleSchema),
  status: (): Promise<Api.ServerStatus> => server.get('/office/status', Api.serverStatusSchema),
  schools: (): Promise<Api.OfficeSchool[]> =>
    server.get('/office/schools', Api.officeSchoolSchema.array()),
  addSchool: (school: Api.NewSchool): Promise<Api.OfficeSchool> =>
    server.post('/office/schools', Api.officeSchoolSchema, school),

  transporters: (school: string): Promise<Api.OfficeTransporter[]> =>
    server.get('/office/transporters', Api.officeTransporterSchema.array(), { school }),
  inviteTransporter: (invite: Api.Invite): Promise<Api.Invitation> =>
    server.post('/office/transporters/invite', Api.invitationSchema, invite),
  unlinkTransporter: (unlink: Api.Unlink): Promise<Api.Withdrawal> =>
    server.post('/office/transporters/unlink', Api.withdrawalSchema, unlink),
  staff: (school: string): Promise<Api.StaffMember[]> =>
    server.get('/office/staff', Api.staffMemberSchema.array(), { school }),
  inviteStaff: (invite: Api.StaffInvite): Promise<Api.StaffInvitation> =>
    server.post('/office/staff/invite', Api.staffInvitationSchema, invite),
  removeStaff: (removal: Api.StaffRemoval): Promise<Api.StaffMember> =>
    server.post('/office/staff/remove', Api.staffMemberSchema, removal),
  mendSignIn: (
    kind: PeopleKind,
    how: 'unlock' | 'reset-two-factor',
    email: string,
  ): Promise<Api.OfficeTransporter> =>
    server.post(`/office/${kind}/${how}`, Api.officeTransporterSchema, { email }),

  feedback: (school: string): Promise<Api.OfficeFeedback[]> =>
    server.get('/office/feedback', Api.officeFeedbackSchema.array(), { school, limit: 1000 }),
  log: (query: Api.LogQuery): Promise<Api.LogLine[]> =>
    server.get('/office/log', Api.logLineSchema.array(), query),
};

/** Where phones open the app. The office may reach the server by another name. */
export async function appAddress(): Promise<string> {
  return (await office.status()).publicUrl ?? location.origin;
}

/** The routes of one school. */
export class SchoolCalls {
  private readonly base: string;

  constructor(code: string) {
    this.base = path`/office/schools/${code}`;
  }

  edit(data: Api.SchoolEdit): Promise<Api.OfficeSchool> {
    return server.ask({ method: 'patch', url: this.base, data }, Api.officeSchoolSchema);
  }

  progress(): Promise<Api.SchoolProgress> {
    return server.get(`${this.base}/progress`, Api.schoolProgressSchema);
  }

  alerts(): Promise<Api.OfficeAlertStatus> {
    return server.get(`${this.base}/alerts`, Api.officeAlertStatusSchema);
  }

  testAlerts(): Promise<Api.AlertTest> {
    return this.slowPost('alert-test', Api.alertTestSchema);
  }

  children(search: Api.OfficeChildSearch): Promise<Api.OfficeChildren> {
    return server.get(`${this.base}/children`, Api.officeChildrenSchema, search);
  }

  child(studentId: string): Promise<Api.OfficeChild> {
    return server.get(this.childPath(studentId), Api.officeChildSchema);
  }

  addChild(data: Api.NewChild): Promise<Api.ChildSaved> {
    return server.post(`${this.base}/children`, Api.childSavedSchema, data);
  }

  editChild(studentId: string, data: Api.ChildEdit): Promise<Api.ChildSaved> {
    return server.ask(
      { method: 'put', url: this.childPath(studentId), data },
      Api.childSavedSchema,
    );
  }

  removeChild({ studentId, revision }: Api.OfficeChild): Promise<Api.ChildSaved> {
    return server.post(`${this.childPath(studentId)}/remove`, Api.childSavedSchema, { revision });
  }

  erase(data: Api.Erase): Promise<Api.Erasure> {
    return this.slowPost('erase', Api.erasureSchema, data);
  }

  mentions(data: Api.MentionSearch): Promise<Api.Mentions> {
    return this.slowPost('mentions', Api.mentionsSchema, data);
  }

  plans(studentId?: string): Promise<Api.OfficePlans> {
    return server.get(`${this.base}/plans`, Api.officePlansSchema, { studentId });
  }

  addPlan(plan: Api.OfficePlanRequest): Promise<Api.AddedPlan> {
    return server.post(`${this.base}/plans`, Api.addedPlanSchema, plan);
  }

  removePlan(id: string): Promise<Api.PlanWarnings> {
    return server.ask(
      { method: 'delete', url: this.base + path`/plans/${id}` },
      Api.planWarningsSchema,
    );
  }

  importSetup(): Promise<Api.ImportSetup> {
    return server.get(`${this.base}/roster/setup`, Api.importSetupSchema);
  }

  /** `data` is a `RosterImport` that is already JSON. */
  importRoster(data: Blob): Promise<Api.ImportReport> {
    const headers = { 'content-type': 'application/json' };
    return server.ask(
      { ...SLOW, method: 'put', url: `${this.base}/roster`, data, headers },
      Api.importReportSchema,
    );
  }

  buses(): Promise<Api.OfficeBus[]> {
    return server.get(`${this.base}/buses`, Api.officeBusSchema.array());
  }

  addBus(bus: Api.NewBus): Promise<Api.OfficeBus> {
    return server.post(`${this.base}/buses`, Api.officeBusSchema, bus);
  }

  editBus(number: string, data: Api.BusEdit): Promise<Api.OfficeBus> {
    return server.ask(
      { method: 'patch', url: this.base + path`/buses/${number}`, data },
      Api.officeBusSchema,
    );
  }

  driverCodes(): Promise<Api.SchoolDriverCodes> {
    return this.slowPost('driver-codes', Api.schoolDriverCodesSchema);
  }

  paperLists(number?: string): Promise<Api.PaperList[]> {
    return server.get(`${this.base}/paper-lists`, Api.paperListSchema.array(), { number });
  }

  report<Row>(name: string, row: z.ZodType<Row>, params: Api.ReportRange): Promise<Row[]> {
    return server.ask({ ...SLOW, url: `${this.base}/reports/${name}`, params }, row.array());
  }

  csv(route: string, params: object): Promise<Blob> {
    return server.ask(
      { url: `${this.base}/${route}`, params, responseType: 'blob', timeout: 0 },
      z.instanceof(Blob),
    );
  }

  private slowPost<Reply>(route: string, reply: z.ZodType<Reply>, data?: object): Promise<Reply> {
    return server.ask({ ...SLOW, method: 'post', url: `${this.base}/${route}`, data }, reply);
  }

  private childPath(studentId: string): string {
    return this.base + path`/children/${studentId}`;
  }
}
