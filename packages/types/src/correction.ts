import { z } from 'zod';
import { daySchema, idSchema, instantSchema, rawText } from './fields';
import { findingSchema, flagKindSchema, runSchema } from './flag';
import { childStatusSchema } from './record';
import { directionSchema } from './trip';

export const MAX_NOTE_LENGTH = 500;
export const MOST_CHILDREN_RESOLVED = 1000;

export const noteSchema = rawText(MAX_NOTE_LENGTH).trim();

/** The client makes the id. A request whose id is already stored changes nothing. */
const request = z.object({ id: idSchema, note: noteSchema.optional() });

export const resolutionSchema = request.extend({
  flagId: rawText(200),
  finding: findingSchema,
  /** For a flag that is resolved by child: whom, each with the status that the flag showed. */
  children: z
    .array(z.unknown())
    .max(MOST_CHILDREN_RESOLVED, `Resolve at most ${MOST_CHILDREN_RESOLVED} children at once.`)
    .pipe(z.array(z.object({ id: idSchema, status: childStatusSchema })))
    .optional(),
});
export type Resolution = z.infer<typeof resolutionSchema>;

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

export const correctionKindSchema = z.enum([
  ...findingSchema.options,
  'matched',
  'unmatched',
  'reopened',
]);
export type CorrectionKind = z.infer<typeof correctionKindSchema>;

/** Something that a transporter resolved or corrected. */
export const correctionSchema = runSchema.extend({
  id: idSchema,
  at: instantSchema,
  /** The transporter's email address. */
  by: z.string(),
  finding: correctionKindSchema,
  /** The flag that it resolved, if any. */
  flag: flagKindSchema.nullable(),
  note: z.string().nullable(),
  /** It closed a whole flag, and can be taken back. */
  reopenable: z.boolean().optional(),
  children: z.array(
    z.object({ id: idSchema, name: z.string(), was: childStatusSchema.nullable() }),
  ),
});
export type Correction = z.infer<typeof correctionSchema>;
