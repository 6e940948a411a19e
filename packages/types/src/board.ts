import { z } from 'zod';
import { boardChangesSchema } from './action';
import { endKeySchema } from './auth';
import { busSchema, riderPlanSchema, studentSchema } from './bus';
import { daySchema, idSchema, instantSchema, qrTextSchema, text } from './fields';
import { busPhoneSchema } from './held-taps';
import { sortedRecordsSchema } from './record';
import { clockedSchoolSchema, schoolClockSchema } from './school';
import { directionSchema, tripSchema } from './trip';

/** The part of a board that every poll returns, even if the version has not changed. */
const boardPulseSchema = z.object({
  /** Rises with every change to the bus's board. */
  version: z.int(),
  serverTime: instantSchema,
  /** The bus's other phones that were heard from in the last day, revoked or not. */
  otherPhones: z.array(busPhoneSchema),
});

/** Children who are on the same lists, with the same plan. */
const listGroupSchema = z.object({
  ids: z.array(idSchema),
  /** The days on which they are listed for each direction, counted from `firstDay`. */
  to_school: z.array(z.int()),
  from_school: z.array(z.int()),
  /** Given where it is not the stop that is written with the child. */
  stop: studentSchema.pick({ stopName: true, stopOrder: true }).optional(),
  plan: riderPlanSchema.optional(),
});
export type ListGroup = z.infer<typeof listGroupSchema>;

/** The bus's lists for a week. Read them with the rule `listOn`. */
const weekListsSchema = z.object({
  firstDay: daySchema,
  /** The children of the lists who are not in the board's `students`. */
  others: z.array(studentSchema),
  groups: z.array(listGroupSchema),
});
export type WeekLists = z.infer<typeof weekListsSchema>;

/** One consistent snapshot of a bus, as its driver sees it. */
export const boardSchema = z.object({
  bus: busSchema.extend({
    /** The roster gave the order of the ride home's stops up to this one. */
    lastOrderedStopHome: z.int().optional(),
  }),
  school: clockedSchoolSchema.extend({ officePhone: z.string().optional() }),
  /** The latest open trip, else today's latest that was not cancelled, else null. */
  trip: tripSchema.nullable(),
  /** That trip's riders, or with no trip everyone on either of today's lists. By stop order, then name. */
  students: z.array(studentSchema),
  /** All of that trip's records, undone ones included. */
  ...sortedRecordsSchema.shape,
  lists: weekListsSchema,
  /** The open trips, today's completed ones and any that has just ended, oldest first. */
  trips: z.array(tripSchema),
  /** The records and guests of the others of `trips`, for a phone to give a restored server. */
  otherTrips: boardChangesSchema,
  /** With no `trip`, the riders of an earlier day's trip that has just ended. */
  justEnded: z.object({ tripId: idSchema, riders: z.array(studentSchema) }).optional(),
  /** For each Start that joined one of `trips`, the id that it gave and the trip's. */
  tripAliases: z.record(idSchema, idSchema),
  /** The children who boarded this bus to school today, and those of its list who rode another. */
  rodeInIds: z.array(idSchema),
  /** The directions whose trip is already completed today. */
  directionsRun: z.array(directionSchema),
  /** The longest that a trip usually takes from its first boarding. After that it is overdue. */
  usualMinutes: z.record(directionSchema, z.number()),
  ...boardPulseSchema.shape,
});
export type Board = z.infer<typeof boardSchema>;

/** `since` is the version of the board that the phone has. */
export const boardQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,15}$/, '"since" is the version of a board.')
    .transform(Number)
    .optional(),
});
export type BoardQuery = z.infer<typeof boardQuerySchema>;

/** The bus is still at the version asked about. A board from another day is stale all the same. */
export const unchangedBoardSchema = z.object({
  unchanged: z.literal(true),
  ...schoolClockSchema.omit({ timezone: true }).shape,
  ...boardPulseSchema.shape,
});
export type UnchangedBoard = z.infer<typeof unchangedBoardSchema>;

export const boardReplySchema = z.union([unchangedBoardSchema, boardSchema]);
export type BoardReply = z.infer<typeof boardReplySchema>;

export const driverScanSchema = z.object({ qr: qrTextSchema, deviceId: text(200) });
export type DriverScan = z.infer<typeof driverScanSchema>;

export const driverSessionSchema = z.object({
  token: z.string(),
  endKey: endKeySchema,
  board: boardSchema,
});
export type DriverSession = z.infer<typeof driverSessionSchema>;
