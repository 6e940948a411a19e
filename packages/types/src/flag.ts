import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from './fields';
import { childStatusSchema, recordKindSchema } from './record';
import { directionSchema } from './trip';

/** Why a transporter should act, most urgent first. */
export const flagKindSchema = z.enum([
  'child_not_dropped',
  'brought_back',
  'moved_not_found',
  /** Two phones said different things about how a child left the bus. */
  'phones_disagree',
  'no_bus_check',
  'late_action',
  'no_ride_home',
  'other_bus_not_found',
  'bus_not_started',
  'guest_unmatched',
  'open_too_long',
  'phone_silent',
]);
export type FlagKind = z.infer<typeof flagKindSchema>;

/** What a transporter can say that closes a flag and sets no child's status. */
export const closingSchema = z.enum([
  /** Seen or confirmed safe, in some way that no status tells. */
  'confirmed_safe',
  /** An adult took the child who was brought back or moved. */
  'handed_over',
  /** The other bus did take them. */
  'arrived',
  'record_stands',
  'bus_searched',
  'not_searched',
  /** The late marks go on the record, with their true times. */
  'counted',
  'not_counted',
  'not_running',
  'running_late',
  'ran_unrecorded',
  /** The guest is not on the school's roster. */
  'visitor',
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

export const flaggedChildSchema = childRefSchema.extend({
  status: childStatusSchema,
  /** When what gave them that status happened, if it is known. */
  at: instantSchema.nullable(),
  /** What a phone said of them that is not on the record: late, or against another phone. */
  tapped: z.array(tappedSchema).optional(),
});
export type FlaggedChild = z.infer<typeof flaggedChildSchema>;

export const flagSchema = runSchema.extend({
  id: z.string(),
  kind: flagKindSchema,
  since: instantSchema,
  driverName: z.string().nullable(),
  children: z.array(flaggedChildSchema),
  /** It is resolved for chosen children, and not as a whole. */
  byChild: z.boolean(),
  /** What it can be resolved with. With none, it lasts while it is so. */
  findings: z.array(findingSchema),
});
export type Flag = z.infer<typeof flagSchema>;
