import { z } from 'zod';
import {
  daySchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  orUnknown,
  rawText,
} from './fields';
import { findingSchema, runSchema } from './flag';
import { flagKindSchema } from './flag-kinds';
import { childStatusSchema } from './record';
import { directionSchema } from './trip';

const MAX_NOTE_LENGTH = 500;
/** Of the children of one correction. */
export const MOST_CHILDREN_NAMED = 10;

export const noteSchema = rawText(MAX_NOTE_LENGTH).trim();

/** The client makes the id. A request whose id is already stored changes nothing. */
const request = z.object({ id: idSchema, note: noteSchema.optional() });

/** POST /buses/:id/resolutions: one of an open flag's `findings`. */
export const resolutionSchema = request.extend({
  flagId: idSchema,
  finding: findingSchema,
  /** `arrived` needs this: one of the flag's `otherBuses`. From school, it needs `dropped` too. */
  otherBusId: idSchema.optional(),
  dropped: z.boolean().optional(),
});
export type Resolution = z.infer<typeof resolutionSchema>;

/** POST /schools/:id/paperwork/close: what had opened by this `serverTime` is "Not followed up". */
export const closePaperworkSchema = request.extend({ openedBy: instantInputSchema });
export type ClosePaperwork = z.infer<typeof closePaperworkSchema>;

/** POST /schools/:id/no-buses: says that no bus runs today. It lapses if one starts. */
export const noBusesSchema = request.extend({ date: daySchema });
export type NoBuses = z.infer<typeof noBusesSchema>;

/** POST /buses/:id/voidings: frees the run of a trip that was started by mistake. */
export const voidTripSchema = request.extend({ tripId: idSchema });
export type VoidTrip = z.infer<typeof voidTripSchema>;

/**
 * All but `status` are copied from the ride that was on screen. For a ride that is resolved, the
 * status that it already has takes the resolution back.
 */
export const correctRideSchema = request.extend({
  date: daySchema,
  direction: directionSchema,
  tripId: idSchema.nullable(),
  riderId: idSchema,
  was: childStatusSchema,
  status: childStatusSchema,
});
export type CorrectRide = z.infer<typeof correctRideSchema>;

export const matchGuestSchema = request.extend({
  tripId: idSchema,
  guestId: idSchema,
  /** Null takes a match back. */
  childId: idSchema.nullable(),
});
export type MatchGuest = z.infer<typeof matchGuestSchema>;

/** Takes back a resolution of a whole flag. Both ids are copied from the correction on screen. */
export const reopeningSchema = request.extend({
  resolutionId: idSchema,
  tripId: idSchema.nullable(),
});
export type Reopening = z.infer<typeof reopeningSchema>;

const correctionKindSchema = z.enum([
  ...findingSchema.options,
  'matched',
  'unmatched',
  'reopened',
  'voided',
  'no_buses',
]);
export type CorrectionKind = z.infer<typeof correctionKindSchema>;

/** Something that a transporter resolved or corrected. */
export const correctionSchema = runSchema.extend({
  id: idSchema,
  at: instantSchema,
  /** The transporter's email address. */
  by: z.string(),
  finding: orUnknown(correctionKindSchema),
  /** The flag that it resolved, if any. */
  flag: orUnknown(flagKindSchema).nullable(),
  note: z.string().nullable(),
  /** It closed a whole flag, and can be taken back. */
  reopenable: z.boolean().optional(),
  childCount: z.int(),
  /** The first few of them. */
  children: z.array(
    z.object({ id: idSchema, name: z.string(), was: orUnknown(childStatusSchema).nullable() }),
  ),
});
export type Correction = z.infer<typeof correctionSchema>;
