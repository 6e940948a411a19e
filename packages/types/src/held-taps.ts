import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from './fields';
import { directionSchema } from './trip';

export const MAX_HELD_TRIPS = 20;

/** How many taps of one run a phone has not sent. */
const heldTapsSchema = z.object({
  date: daySchema,
  direction: directionSchema,
  count: z.int().positive(),
});
export type HeldTaps = z.infer<typeof heldTapsSchema>;

/**
 * What a phone says that it holds, apart from the taps in the same request. The date and direction
 * name a trip whose Start has not been sent.
 */
export const heldReportSchema = z
  .array(heldTapsSchema.partial({ date: true, direction: true }).extend({ tripId: idSchema }))
  .max(MAX_HELD_TRIPS);
export type HeldReport = z.infer<typeof heldReportSchema>;

/** A phone that has scanned the bus, as last heard from. */
export const busPhoneSchema = z.object({
  heardAt: instantSchema,
  /** It has said that its session is over, so its silence means nothing. */
  left: z.boolean(),
  held: z.array(heldTapsSchema),
});
export type BusPhone = z.infer<typeof busPhoneSchema>;
