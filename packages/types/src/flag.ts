import { z } from 'zod';
import { daySchema, idSchema, instantSchema, orUnknown } from './fields';
import { flagKindSchema, flagLevelSchema } from './flag-kinds';
import { childStatusSchema, recordKindSchema } from './record';
import { directionSchema } from './trip';

/** What a transporter can say that closes a flag and sets no child's status. */
const closingSchema = z.enum([
  /** Seen or confirmed safe, in some way that no status tells. */
  'confirmed_safe',
  /** An adult took the child who was brought back or moved. */
  'handed_over',
  /** Another bus took them. The answer names it, and from school says if it has dropped them. */
  'arrived',
  'record_stands',
  'bus_searched',
  'not_searched',
  /** The late marks go on the record, with their true times. */
  'counted',
  'not_counted',
  'not_running',
  /** It is given 20 more minutes. */
  'running_late',
  /** The bus does not use the app. It is not expected again until it has made a trip. */
  'ran_unrecorded',
  /** The guest is not on the school's roster. */
  'visitor',
  /** For a call for help, a change that came too late, or taps that will never arrive. */
  'dealt_with',
  /** Paperwork alone can be closed with this. */
  'not_followed_up',
]);
export type Closing = z.infer<typeof closingSchema>;

/** What happened. A status also corrects the child's record to it. */
export const findingSchema = z.enum([...childStatusSchema.options, ...closingSchema.options]);
export type Finding = z.infer<typeof findingSchema>;

/** A guest who has been matched goes by the child's id and name. */
export const childRefSchema = z.object({
  id: idSchema,
  name: z.string(),
  classSection: z.string(),
  guest: z.boolean().optional(),
});
export type ChildRef = z.infer<typeof childRefSchema>;

/** A bus's run on one day in one direction, and its trip if it has one. */
export const runSchema = z.object({
  busId: idSchema,
  busNumber: z.string(),
  date: daySchema,
  direction: directionSchema,
  tripId: idSchema.nullable(),
});
export type Run = z.infer<typeof runSchema>;

export const tappedSchema = z.enum([...recordKindSchema.options, 'undo']);
export type Tapped = z.infer<typeof tappedSchema>;

const flaggedChildSchema = childRefSchema.extend({
  status: orUnknown(childStatusSchema),
  /** When what gave them that status happened, if it is known. */
  at: instantSchema.nullable(),
  /** Their taps that are not on the record: late ones, or ones that contradict another phone. */
  tapped: z.array(orUnknown(tappedSchema)).optional(),
  guardianPhone: z.string().optional(),
  /** For a guest: the one child of the school who has this name, and has not boarded this trip. */
  suggestedMatch: childRefSchema.optional(),
});
export type FlaggedChild = z.infer<typeof flaggedChildSchema>;

/** Why a flag closed: an answer, a guest's match, the record, or another flag in its place. */
const closedWhySchema = z.enum([
  ...findingSchema.options,
  'matched',
  'voided',
  'recorded',
  'replaced',
]);
export type ClosedWhy = z.infer<typeof closedWhySchema>;

/** One thing to do, about one child or one bus's run. */
export const flagSchema = runSchema.extend({
  id: idSchema,
  kind: orUnknown(flagKindSchema),
  level: orUnknown(flagLevelSchema),
  /** When its cause began. For a child who may be on a bus, when they boarded. */
  since: instantSchema,
  openedAt: instantSchema,
  /** `by` is the transporter's email address. */
  acknowledged: z.object({ at: instantSchema, by: z.string() }).nullable(),
  closed: z
    .object({ at: instantSchema, by: z.string().nullable(), why: orUnknown(closedWhySchema) })
    .nullable(),
  driverName: z.string().nullable(),
  driverPhone: z.string().nullable(),
  /** The one child that it is about, or none. A `late_action` names those who were tapped. */
  children: z.array(flaggedChildSchema),
  /** The answers that it takes, likeliest first. With none, only the record closes it. */
  findings: z.array(orUnknown(findingSchema)),
});
export type Flag = z.infer<typeof flagSchema>;

/** GET /schools/:id/flags/:flagId, open or closed. */
export const flagDetailSchema = flagSchema.extend({
  /** The buses that the answer `arrived` can name. */
  otherBuses: z.array(z.object({ id: idSchema, number: z.string(), running: z.boolean() })),
});
export type FlagDetail = z.infer<typeof flagDetailSchema>;

export const levelCountsSchema = z.object({ act_now: z.int(), check: z.int(), paperwork: z.int() });
export type LevelCounts = z.infer<typeof levelCountsSchema>;

export const FLAGS_PER_PAGE = 25;

/** How many items of a list to pass over: the `next` of the page before. */
export const offsetSchema = z
  .string()
  .regex(/^\d{1,7}$/, '"offset" is the "next" of the page before.')
  .transform(Number)
  .optional();

export const flagQuerySchema = z.object({
  level: flagLevelSchema.optional(),
  busId: idSchema.optional(),
  offset: offsetSchema,
});
export type FlagQuery = z.infer<typeof flagQuerySchema>;

/** GET /schools/:id/flags. Open ones by level; those who may be on a bus first, longest first. */
export const flagPageSchema = z.object({
  flags: z.array(flagSchema),
  total: z.int(),
  next: z.int().nullable(),
});
export type FlagPage = z.infer<typeof flagPageSchema>;
