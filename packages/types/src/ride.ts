import { z } from 'zod';
import { refusalSchema } from './action';
import { correctionSchema } from './correction';
import { daySchema, idSchema, instantSchema, orUnknown } from './fields';
import { childRefSchema, flagSchema, runSchema, tappedSchema } from './flag';
import { flagKindSchema, flagLevelSchema } from './flag-kinds';
import { childStateSchema, childStatusSchema, recordKindSchema } from './record';
import { clockedSchoolSchema } from './school';
import { directionSchema, tripStateSchema } from './trip';

export const HISTORY_DAYS = 30;
/** Of one child on one trip, so many records, refusals and corrections are shown: the latest. */
export const MOST_EVENTS_SHOWN = 20;

const whereaboutsPlaceSchema = z.enum([
  'not_seen',
  'on_bus',
  'rode_in',
  'dropped',
  'with_adult',
  'with_school',
  'between_buses',
  /** Brought back, or the trip home ended with no drop. */
  'with_nobody',
  /** A transporter has said that they are safe. */
  'confirmed_safe',
  'not_followed_up',
  'unknown',
]);
export type WhereaboutsPlace = z.infer<typeof whereaboutsPlaceSchema>;

/** Where a child was last known to be today. They are settled if `level` is null. */
export const whereaboutsSchema = z.object({
  place: orUnknown(whereaboutsPlaceSchema),
  level: orUnknown(flagLevelSchema).nullable(),
  /** The bus and the time of the record or answer that says so, where it has them. */
  busNumber: z.string().nullable(),
  at: instantSchema.nullable(),
});
export type WhereaboutsView = z.infer<typeof whereaboutsSchema>;

/** One child on one run. With no trip, its state is whatever a transporter has recorded. */
export const rideSchema = runSchema.extend({
  ...childStateSchema.shape,
  status: orUnknown(childStatusSchema),
  tripState: tripStateSchema.nullable(),
  /** The child's id on this trip, which is not their own where they rode as a guest. */
  riderId: idSchema,
  /** The name that the driver typed, where they rode as a guest. */
  guestName: z.string().optional(),
  /** The flag that leaves the child unaccounted for on this ride. */
  flag: orUnknown(flagKindSchema).nullable(),
  level: orUnknown(flagLevelSchema).nullable(),
  /** A transporter has closed such a flag without changing the status. */
  resolved: z.boolean(),
  /** A late tap about the child awaits review, so the status may yet change. */
  lateTaps: z.boolean().optional(),
});
export type Ride = z.infer<typeof rideSchema>;

/** Where the roster puts a child, in each direction. Null is no ride. */
export const listingSchema = z.record(
  directionSchema,
  z.object({ busId: idSchema, busNumber: z.string(), stopName: z.string() }).nullable(),
);
export type Listing = z.infer<typeof listingSchema>;

const pastRideSchema = rideSchema.extend({
  /** The school's, when the trip ran. */
  utcOffsetMinutes: z.int(),
  driverName: z.string().nullable(),
  records: z.array(
    z.object({
      id: idSchema,
      kind: orUnknown(recordKindSchema),
      at: instantSchema.nullable(),
      /** The driver's name, if one was given. */
      by: z.string().nullable(),
      /** Who met the child at a drop. */
      metBy: z.string().optional(),
      /** `undone` is a driver's doing, and `set_aside` a transporter's. */
      fate: orUnknown(z.enum(['stands', 'undone', 'set_aside'])),
      /** A transporter made it, or counted it. */
      corrected: z.boolean(),
    }),
  ),
  refused: z.array(
    z.object({
      id: idSchema,
      tapped: orUnknown(tappedSchema),
      reason: refusalSchema,
      at: instantSchema,
    }),
  ),
  corrections: z.array(correctionSchema),
  /** What it can be corrected to. Its own status is among them if its flag can be reopened. */
  choices: z.array(
    z.object({
      status: orUnknown(childStatusSchema),
      /** The one record that this sets aside, if any. */
      takesBack: z
        .object({ kind: orUnknown(recordKindSchema), at: instantSchema.nullable() })
        .nullable(),
    }),
  ),
});
export type PastRide = z.infer<typeof pastRideSchema>;

export const childHistorySchema = z.object({
  child: childRefSchema.extend({
    onRoster: z.boolean(),
    listing: listingSchema,
    guardianPhone: z.string().optional(),
    medicalNote: z.string().optional(),
  }),
  whereabouts: whereaboutsSchema,
  school: clockedSchoolSchema,
  /** The open flags about the child. */
  flags: z.array(flagSchema),
  /** Newest first, with the morning before the afternoon. Today has its rides still to come. */
  days: z.array(z.object({ date: daySchema, rides: z.array(pastRideSchema) })),
  serverTime: instantSchema,
});
export type ChildHistory = z.infer<typeof childHistorySchema>;
