import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

export const MAX_CAPACITY = 100;

export const busSchema = z.object({
  id: idSchema,
  number: z.string(),
  routeName: z.string(),
  capacity: z.int().min(1).max(MAX_CAPACITY),
});
export type Bus = z.infer<typeof busSchema>;

/** What is planned for a child on one trip. A tap boards them all the same. */
export const riderPlanSchema = z.object({
  reason: z.enum(['absent', 'collected', 'staying']).optional(),
  /** The number of the bus that takes the child in place of this one. */
  toBus: z.string().optional(),
  /** The child is here for this trip only, from the bus of this number. Empty if they have none. */
  fromBus: z.string().optional(),
  /** The change of bus follows a breakdown. */
  moved: z.boolean().optional(),
  /** The stop is not the child's usual one. */
  otherStop: z.boolean().optional(),
});
export type RiderPlan = z.infer<typeof riderPlanSchema>;

export const studentSchema = z.object({
  id: idSchema,
  name: z.string(),
  classSection: z.string(),
  stopName: z.string(),
  stopOrder: z.int(),
  /** The roster's note for the driver. */
  note: z.string().optional(),
  medicalNote: z.string().optional(),
  /** Present if the child must be met at the drop: by one of these, or if empty by any adult. */
  metBy: z.array(z.string()).optional(),
  plan: riderPlanSchema.optional(),
  /** The school's own id. A board gives it only for children who share a name and a class. */
  externalId: z.string().optional(),
  /** Named by the driver, for one trip. A guest has no class and no stop. */
  guest: z.boolean().optional(),
});
export type Student = z.infer<typeof studentSchema>;

export const driverCodeSchema = z.object({ qr: z.string(), issuedAt: instantSchema });
export type DriverCode = z.infer<typeof driverCodeSchema>;

/** What our two kinds of QR code say. Only the server can tell whether one is valid. */
export const qrPayloadSchema = z.discriminatedUnion('t', [
  z.object({ t: z.literal('driver'), b: z.string(), k: z.string() }),
  z.object({ t: z.literal('enrol'), s: z.string(), k: z.string() }),
]);
export type QrPayload = z.infer<typeof qrPayloadSchema>;
