import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import {
  officeTransporterSchema,
  schoolCodesSchema,
  schoolFilterSchema,
  transporterRefSchema,
} from './office';

/** Where the server serves the office's page. */
export const OFFICE_PAGE_PATH = '/office';

/** An invitation's link has its code in the fragment, which browsers send to no server. */
export const INVITATION_FRAGMENT = '#invitation=';

export const staffInviteSchema = transporterRefSchema
  .extend({ schools: schoolCodesSchema.optional(), allSchools: z.boolean().optional() })
  .refine(
    ({ schools, allSchools = false }) => allSchools === (schools === undefined),
    'Either name the schools, or choose all schools.',
  );
export type StaffInvite = z.infer<typeof staffInviteSchema>;

/** With no schools, the whole office role is taken away. */
export const staffRemovalSchema = transporterRefSchema.extend({
  schools: schoolCodesSchema.optional(),
});
export type StaffRemoval = z.infer<typeof staffRemovalSchema>;

export const staffMemberSchema = officeTransporterSchema.extend({ allSchools: z.boolean() });
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const staffInvitationSchema = staffMemberSchema.extend({
  /** Starts with `/` unless the server knows its public address. */
  link: z.string(),
  expiresAt: instantSchema,
});
export type StaffInvitation = z.infer<typeof staffInvitationSchema>;

/** The office key has no email. */
export const officeRoleSchema = z.object({ email: z.string().nullable(), allSchools: z.boolean() });
export type OfficeRole = z.infer<typeof officeRoleSchema>;

export const LOG_PAGE_SIZE = 200;

export const logQuerySchema = schoolFilterSchema.extend({
  /** Only lines older than the one with this id. */
  before: idSchema.optional(),
});
export type LogQuery = z.infer<typeof logQuerySchema>;

export const logLineSchema = z.object({
  id: idSchema,
  at: instantSchema,
  /** Null for the office key. */
  email: z.string().nullable(),
  school: z.string().nullable(),
  action: z.string(),
  /** The person, bus or dates that it concerned. */
  subject: z.string(),
  /** The roster's id of the child, until that child is erased. */
  studentId: z.string().nullable(),
});
export type LogLine = z.infer<typeof logLineSchema>;
