import { z } from 'zod';
import { refusalSchema } from './action';
import { correctionSchema } from './correction';
import { daySchema, idSchema, instantSchema } from './fields';
import { childRefSchema, flagKindSchema, flagSchema, runSchema, tappedSchema } from './flag';
import { childStateSchema, childStatusSchema, recordKindSchema } from './record';
import { clockedSchoolSchema } from './school';
import { directionSchema, tripStateSchema } from './trip';

export const HISTORY_DAYS = 30;
/** Of one child on one trip, so many records, refusals and corrections are shown: the latest. */
export const MOST_EVENTS_SHOWN = 20;

/** One child on one run. With no trip, its state is whatever a transporter has recorded. */
export const rideSchema = runSchema.extend({
  ...childStateSchema.shape,
  tripState: tripStateSchema.nullable(),
  /** The child's id on this trip, which is not their own where they rode as a guest. */
  riderId: idSchema,
  /** The name that the driver typed, where they rode as a guest. */
  guestName: z.string().optional(),
  /** The flag that leaves the child unaccounted for on this ride. */
  flag: flagKindSchema.nullable(),
  /** A transporter has closed such a flag without changing the status. */
  resolved: z.boolean(),
  /** A late tap about the child has not been weighed, so the status may not be the last word. */
  lateTaps: z.boolean().optional(),
});
export type Ride = z.infer<typeof rideSchema>;

/** Where the roster puts a child, in each direction. Null is no ride. */
export const listingSchema = z.record(
  directionSchema,
  z.object({ busId: idSchema, busNumber: z.string(), stopName: z.string() }).nullable(),
);
export type Listing = z.infer<typeof listingSchema>;

export const pastRideSchema = rideSchema.extend({
  /** The school's, when the trip ran. */
  utcOffsetMinutes: z.int(),
  driverName: z.string().nullable(),
  records: z.array(
    z.object({
      id: idSchema,
      kind: recordKindSchema,
      at: instantSchema.nullable(),
      /** The driver's name, if one was given. */
      by: z.string().nullable(),
      /** `undone` is a driver's doing, and `set_aside` a transporter's. */
      fate: z.enum(['stands', 'undone', 'set_aside']),
      /** A transporter made it, or counted it. */
      corrected: z.boolean(),
    }),
  ),
  refused: z.array(
    z.object({ id: idSchema, tapped: tappedSchema, reason: refusalSchema, at: instantSchema }),
  ),
  corrections: z.array(correctionSchema),
  /** The statuses that it can be corrected to. Its own is among them if it can be reopened. */
  choices: z.array(childStatusSchema),
});
export type PastRide = z.infer<typeof pastRideSchema>;

export const childHistorySchema = z.object({
  child: childRefSchema.extend({ onRoster: z.boolean(), listing: listingSchema }),
  school: clockedSchoolSchema,
  /** The open flags that name the child, each with no other child. */
  flags: z.array(flagSchema),
  /** Newest first, with the morning before the afternoon. Today has its rides still to come. */
  days: z.array(z.object({ date: daySchema, rides: z.array(pastRideSchema) })),
  serverTime: instantSchema,
});
export type ChildHistory = z.infer<typeof childHistorySchema>;
