import { z } from 'zod';
import { daySchema, emailSchema, idSchema, instantSchema, phoneNumberSchema, text } from './fields';
import { explanationSchema } from './record';
import { schoolSchema } from './school';
import { directionSchema, tripStateSchema } from './trip';

/** Codes ignore case. They travel in addresses, so they hold no spaces or slashes. */
export const schoolCodeSchema = text(20).regex(
  /^[\p{L}\p{N}][\p{L}\p{N}._-]*$/u,
  'A school code is letters and digits, with "-", "_" or "." between them.',
);

function isTimezone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
  } catch {
    return false;
  }
  // Abbreviations and offsets are ambiguous (IST, BST) or know nothing of summer time (EST).
  return name.includes('/') || name.toUpperCase() === 'UTC';
}

export const newSchoolSchema = z.object({
  code: schoolCodeSchema,
  name: text(200),
  city: text(100),
  timezone: text(100).refine(isTimezone, 'Give a timezone such as Europe/London or Asia/Kolkata.'),
});
export type NewSchool = z.infer<typeof newSchoolSchema>;

const MOST_ESCALATION_EMAILS = 10;

const schoolSettingsSchema = newSchoolSchema
  .omit({ code: true })
  .extend({
    /** What a driver's menu offers to call. */
    officePhone: phoneNumberSchema.nullable(),
    /** They are mailed an Act now flag that nobody has taken up. */
    escalationEmails: z
      .array(emailSchema)
      .max(MOST_ESCALATION_EMAILS, `Give at most ${MOST_ESCALATION_EMAILS} addresses.`),
  })
  .partial();

export const schoolEditSchema = schoolSettingsSchema.extend({
  /** The settings as they were read. The edit is refused if one that it sets has changed since. */
  was: z.partialRecord(schoolSettingsSchema.keyof(), z.unknown()).optional(),
});
export type SchoolEdit = z.infer<typeof schoolEditSchema>;

export const officeSchoolSchema = schoolSchema.extend({
  timezone: z.string(),
  officePhone: z.string().nullable(),
  escalationEmails: z.array(z.string()),
});
export type OfficeSchool = z.infer<typeof officeSchoolSchema>;

export const serverStatusSchema = z.object({
  /** The server was started with `--backups`. It knows nothing of backups made in another way. */
  nightlyBackups: z.boolean(),
  lastBackupAt: instantSchema.nullable(),
  publicUrl: z.string().nullable(),
});
export type ServerStatus = z.infer<typeof serverStatusSchema>;

export const transporterRefSchema = z.object({ email: emailSchema });
export type TransporterRef = z.infer<typeof transporterRefSchema>;

export const schoolCodesSchema = z
  .array(schoolCodeSchema)
  .min(1, 'Name at least one school.')
  .max(500);

export const inviteSchema = transporterRefSchema.extend({ schools: schoolCodesSchema });
export type Invite = z.infer<typeof inviteSchema>;

export const disableSchema = transporterRefSchema.extend({
  /**
   * The driver codes of the schools that this call takes away are replaced unless this is false.
   * With true, so are those of schools that were taken away before.
   */
  regenerate: z.boolean().optional(),
});
export type Disable = z.infer<typeof disableSchema>;

export const unlinkSchema = disableSchema.extend({ schools: schoolCodesSchema });
export type Unlink = z.infer<typeof unlinkSchema>;

export const officeTransporterSchema = z.object({
  email: z.string(),
  /** School codes. */
  schools: z.array(z.string()),
  hasPassword: z.boolean(),
  twoFactorEnabled: z.boolean(),
  locked: z.boolean(),
  disabled: z.boolean(),
});
export type OfficeTransporter = z.infer<typeof officeTransporterSchema>;

export const invitationSchema = officeTransporterSchema.extend({
  qr: z.string(),
  expiresAt: instantSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const withdrawalSchema = officeTransporterSchema.extend({
  /** The buses with an active driver code in the schools that this person has lost. */
  buses: z.array(z.object({ id: idSchema, school: z.string(), number: z.string() })),
  regenerated: z.boolean(),
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;

/** The Driver QR code of each of a school's buses. */
export const schoolDriverCodesSchema = z.object({
  school: officeSchoolSchema,
  buses: z.array(
    z.object({
      number: z.string(),
      routeName: z.string(),
      qr: z.string(),
      issuedAt: instantSchema,
      /** The bus had no code until this request. */
      generated: z.boolean(),
    }),
  ),
});
export type SchoolDriverCodes = z.infer<typeof schoolDriverCodesSchema>;

export const schoolFilterSchema = z.object({ school: schoolCodeSchema.optional() });
export type SchoolFilter = z.infer<typeof schoolFilterSchema>;

/** With `student`, the roster's id of one child, the dates may be left out. */
export const registerRangeSchema = z
  .object({ from: daySchema.optional(), to: daySchema.optional(), student: text(100).optional() })
  .refine(({ from, to, student }) => student ?? (from && to), 'Give both dates, or one student.')
  .refine(({ from }) => !from || from >= '1970', {
    path: ['from'],
    error: 'This date is out of range.',
  })
  .refine(({ from = '1970', to }) => !to || from <= to, {
    path: ['to'],
    error: 'This is before the first date.',
  });
export type RegisterRange = z.infer<typeof registerRangeSchema>;

/** One child on one run. Times are in `timezone`, as YYYY-MM-DD HH:MM:SS, or empty. */
export const registerRowSchema = z.object({
  date: daySchema,
  direction: directionSchema,
  bus: z.string(),
  route: z.string(),
  student_id: z.string(),
  name: z.string(),
  class: z.string(),
  stop: z.string(),
  status: z.enum(['not_marked', 'boarded', 'not_dropped', 'dropped', 'not_on_trip']),
  boarded_at: z.string(),
  dropped_at: z.string(),
  late: z.string(),
  undone: z.string(),
  refused: z.string(),
  /** Empty where a transporter recorded something of a run that had no trip. */
  trip_state: z.enum([...tripStateSchema.options, '']),
  trip_started_at: z.string(),
  trip_ended_at: z.string(),
  bus_checked_at: z.string(),
  timezone: z.string(),
  explanation: z.enum([...explanationSchema.options, '']),
  guest: z.string(),
  marked_by: z.string(),
  bus_checked_by: z.string(),
  correction: z.string(),
  repeated_hour: z.string(),
  met_by: z.string(),
  plan: z.string(),
});
export type RegisterRow = z.infer<typeof registerRowSchema>;

/** The register is sent as lines of JSON. Without this last one, it was cut short. */
export interface RegisterEnd {
  complete: true;
  rows: number;
}

export const feedbackQuerySchema = schoolFilterSchema.extend({
  limit: z.coerce.number().pipe(z.int().min(1).max(10_000)).default(100),
});
export type FeedbackQuery = z.infer<typeof feedbackQuerySchema>;

export const officeFeedbackSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  role: z.enum(['transporter', 'driver']),
  school: z.string().nullable(),
  bus: z.string().nullable(),
  /** A transporter's. Drivers have none. */
  email: z.string().nullable(),
  category: z.string().nullable(),
  text: z.string(),
});
export type OfficeFeedback = z.infer<typeof officeFeedbackSchema>;
