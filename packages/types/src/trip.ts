import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from './fields';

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
});
export type Trip = z.infer<typeof tripSchema>;

export const markKindSchema = z.enum(['boarded', 'dropped']);
export type MarkKind = z.infer<typeof markKindSchema>;

export const markSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  studentId: idSchema,
  kind: markKindSchema,
  /** The recorded time: the tap's, kept between the trip's start and the moment of receipt. */
  markedAt: instantSchema,
  /** The tap's time as the phone gave it. The undo window runs from here. */
  tappedAt: instantSchema,
  undone: z.boolean(),
});
export type Mark = z.infer<typeof markSchema>;

export const startTripSchema = z.object({ direction: directionSchema });
export type StartTrip = z.infer<typeof startTripSchema>;

export const endTripSchema = z.object({ busChecked: z.boolean() });
export type EndTrip = z.infer<typeof endTripSchema>;
