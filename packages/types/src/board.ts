import { z } from 'zod';
import { endKeySchema } from './auth';
import { busSchema, studentSchema } from './bus';
import { idSchema, instantSchema, qrTextSchema, text } from './fields';
import { clockedSchoolSchema } from './school';
import { directionSchema, markSchema, tripSchema } from './trip';

/** One consistent snapshot of a bus, as its driver sees it. */
export const boardSchema = z.object({
  bus: busSchema,
  school: clockedSchoolSchema,
  /** The trip's riders when there is a trip, else the bus's list. By stop order, then name. */
  students: z.array(studentSchema),
  /** The open trip, else today's latest that was not cancelled, else null. */
  trip: tripSchema.nullable(),
  /** All of that trip's marks, undone ones included. */
  marks: z.array(markSchema),
  /** The children with a standing boarding on today's To school trip. */
  rodeInIds: z.array(idSchema),
  /** The directions whose trip is already completed today. */
  directionsRun: z.array(directionSchema),
  /** Rises with every change to the bus's board. */
  version: z.int(),
  serverTime: instantSchema,
});
export type Board = z.infer<typeof boardSchema>;

export const driverScanSchema = z.object({ qr: qrTextSchema, deviceId: text(200) });
export type DriverScan = z.infer<typeof driverScanSchema>;

export const driverSessionSchema = z.object({
  token: z.string(),
  endKey: endKeySchema,
  board: boardSchema,
});
export type DriverSession = z.infer<typeof driverSessionSchema>;
