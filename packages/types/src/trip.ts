import { z } from 'zod';
import {
  daySchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  phoneNumberSchema,
  text,
} from './fields';

export const MAX_NAME_LENGTH = 100;

/** A guest's name or a driver's, as the driver typed it. */
export const typedNameSchema = text(MAX_NAME_LENGTH, 'Type a name.');

export const directionSchema = z.enum(['to_school', 'from_school']);
export type Direction = z.infer<typeof directionSchema>;

/** A trip is stored from its Start, so "not started" is a board without one. `void` is cancelled. */
export const tripStateSchema = z.enum(['in_progress', 'completed', 'void']);
export type TripState = z.infer<typeof tripStateSchema>;

export const tripSchema = z.object({
  id: idSchema,
  busId: idSchema,
  date: daySchema,
  direction: directionSchema,
  state: tripStateSchema,
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
  /** The driver session that started it. */
  sessionId: idSchema,
  /** When the driver confirmed that the bus is empty. */
  busCheckedAt: instantSchema.nullable(),
  /** When an End was last undone. */
  resumedAt: instantSchema.nullable(),
  /** Every other check: a second phone's, one made too early, or one that a Resume withdrew. */
  otherBusChecks: z.array(instantSchema).optional(),
  /** When the driver last answered "Still driving". */
  stillDrivingAt: instantSchema.optional(),
  /** When its direction was last put right. */
  switchedAt: instantSchema.optional(),
  /** Children were moved to it after its End, so it can be resumed until then. */
  resumeUntil: instantSchema.optional(),
});
export type Trip = z.infer<typeof tripSchema>;

/** The time of the tap. A request that gives it reports something that has already happened. */
const tappedAt = instantInputSchema.optional();

/** What every request that changes a trip may carry. */
export const tripWriteSchema = z.object({
  /** The highest version that the caller has had of the bus. A restore since then refuses it. */
  seenVersion: z.int().nonnegative().optional(),
  /** Where the school can call the driver. */
  driverPhone: phoneNumberSchema.optional(),
});
export type TripWrite = z.infer<typeof tripWriteSchema>;

export const startTripSchema = tripWriteSchema.extend({
  direction: directionSchema,
  /** The new trip's id. If the Start joins a trip, every route takes this id for that trip. */
  id: idSchema.optional(),
  at: tappedAt,
  /** The version of the board whose list the phone shows. Children moved since then still ride. */
  listVersion: z.int().nonnegative().optional(),
  driverName: typedNameSchema.optional(),
});
export type StartTrip = z.infer<typeof startTripSchema>;

export const endTripSchema = tripWriteSchema.extend({
  busChecked: z.boolean(),
  at: tappedAt,
  driverName: typedNameSchema.optional(),
});
export type EndTrip = z.infer<typeof endTripSchema>;

/** The body of Cancel, Resume and Still driving, which may be left out. */
export const tripMomentSchema = tripWriteSchema.extend({ at: tappedAt }).default({});
export type TripMoment = z.infer<typeof tripMomentSchema>;

/** "Wrong direction?": `direction` is the one that the trip should have. */
export const switchTripSchema = tripWriteSchema.extend({
  direction: directionSchema,
  at: tappedAt,
});
export type SwitchTrip = z.infer<typeof switchTripSchema>;

/** "Need help". A repeat of its `id` changes nothing. */
export const helpRequestSchema = z.object({
  id: idSchema,
  at: tappedAt,
  tripId: idSchema.optional(),
  driverName: typedNameSchema.optional(),
  driverPhone: phoneNumberSchema.optional(),
});
export type HelpRequest = z.infer<typeof helpRequestSchema>;
