import { z } from 'zod';
import { daySchema, text } from './fields';
import { flagLevelSchema } from './flag-kinds';
import { weekdaySchema } from './plan';
import { directionSchema } from './trip';

export const MAX_REPORT_DAYS = 366;
const DAY_MS = 86_400_000;

export const reportRangeSchema = z
  .object({
    from: daySchema.refine((day) => day >= '1970', 'This date is out of range.'),
    to: daySchema,
    format: z.enum(['json', 'csv']).optional(),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'This is before the first date.' })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) < MAX_REPORT_DAYS * DAY_MS, {
    path: ['to'],
    error: 'A report covers at most a year.',
  });
export type ReportRange = z.infer<typeof reportRangeSchema>;

// The reports' fields are also their CSV columns. Times are the school's, as in the register.

/** One bus on one day. A count is of those who boarded, guests included, and null with no trip. */
export const ridersRowSchema = z.object({
  date: daySchema,
  bus: z.string(),
  route: z.string(),
  /** As the bus has now. */
  seats: z.int(),
  to_school: z.int().nullable(),
  from_school: z.int().nullable(),
});
export type RidersRow = z.infer<typeof ridersRowSchema>;

/** One trip. A check that `did_not_count` came before the last child, or too long after. */
export const busCheckRowSchema = z.object({
  date: daySchema,
  bus: z.string(),
  direction: directionSchema,
  result: z.enum(['checked', 'did_not_count', 'not_checked', 'not_ended']),
  ended_at: z.string(),
  checked_at: z.string(),
  checked_by: z.string(),
  /** How the flag for a missing check was closed. */
  answer: z.string(),
});
export type BusCheckRow = z.infer<typeof busCheckRowSchema>;

export const flagRowSchema = z.object({
  date: daySchema,
  bus: z.string(),
  direction: directionSchema,
  /** As it was on its own day. */
  level: flagLevelSchema,
  flag: z.string(),
  child: z.string(),
  opened_at: z.string(),
  acknowledged_at: z.string(),
  acknowledged_by: z.string(),
  closed_at: z.string(),
  closed_by: z.string(),
  /** Empty while it is open. */
  answer: z.string(),
  note: z.string(),
});
export type FlagRow = z.infer<typeof flagRowSchema>;

/** Without a number, every bus. */
export const paperListQuerySchema = z.object({ number: text(200).optional() });
export type PaperListQuery = z.infer<typeof paperListQuerySchema>;

/** A bus's usual riders one way, in the order of its stops, to carry in case its phone fails. */
export const paperListSchema = z.object({
  bus: z.string(),
  route: z.string(),
  direction: directionSchema,
  riders: z.array(
    z.object({
      name: z.string(),
      classSection: z.string(),
      stopName: z.string(),
      weekdays: z.array(weekdaySchema).nullable(),
      firstDay: daySchema.nullable(),
      lastDay: daySchema.nullable(),
      driverNote: z.string().nullable(),
      medicalNote: z.string().nullable(),
      /** Empty is any adult. */
      metBy: z.array(z.string()).nullable(),
    }),
  ),
});
export type PaperList = z.infer<typeof paperListSchema>;

/** How far a school has come towards a driver marking. */
export const schoolProgressSchema = z.object({
  children: z.int(),
  transporters: z.int(),
  buses: z.int(),
  busesWithCode: z.int(),
  hasMarks: z.boolean(),
});
export type SchoolProgress = z.infer<typeof schoolProgressSchema>;
