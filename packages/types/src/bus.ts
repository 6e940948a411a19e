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

export const studentSchema = z.object({
  id: idSchema,
  name: z.string(),
  classSection: z.string(),
  stopName: z.string(),
  stopOrder: z.int(),
  /** The roster's note for the driver. */
  note: z.string().optional(),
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
