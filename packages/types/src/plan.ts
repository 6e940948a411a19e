import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from './fields';
import { directionSchema } from './trip';

export const weekdaySchema = z.enum(['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'], {
  error: 'Write the days as mon, tue, wed, thu, fri, sat or sun.',
});
export type Weekday = z.infer<typeof weekdaySchema>;

/** The days that a ride or a plan covers. Null sets no limit. */
export const daysSchema = z.object({
  firstDay: daySchema.nullable(),
  lastDay: daySchema.nullable(),
  weekdays: z.array(weekdaySchema).nullable(),
});
export type Days = z.infer<typeof daysSchema>;

export const busStopSchema = z.object({
  busId: idSchema,
  busNumber: z.string(),
  stopName: z.string(),
  stopOrder: z.int(),
});
export type BusStop = z.infer<typeof busStopSchema>;

export const planReasonSchema = z.enum(['absent', 'collected', 'staying']);
export type PlanReason = z.infer<typeof planReasonSchema>;

/**
 * `assigned` is the office's other bus or stop, and `moved` a transporter's after a breakdown.
 * `kept` is made by the server: it holds a child to today's ride home when a change came too late.
 */
export const planKindSchema = z.enum([...planReasonSchema.options, 'assigned', 'moved', 'kept']);
export type PlanKind = z.infer<typeof planKindSchema>;

/** Why a change to today's ride home could not be made, and what it asked for. */
export const lateChangeSchema = z.object({
  cause: z.enum(['boarded', 'bus_left']),
  wanted: busStopSchema.nullable(),
  reason: planReasonSchema.nullable(),
});
export type LateChange = z.infer<typeof lateChangeSchema>;

/** What the school knows ahead about one child. It is never edited, only ended. */
export const planSchema = daysSchema.extend({
  id: idSchema,
  studentId: idSchema,
  kind: planKindSchema,
  /** Null is both ways. */
  direction: directionSchema.nullable(),
  /** Null for a reason, and for a child who is kept with no ride. */
  stop: busStopSchema.nullable(),
  /** Of a `kept` plan that somebody must hear about. */
  lateChange: lateChangeSchema.nullable(),
  /** Where a child's plans overlap, the highest stands. */
  rank: z.int(),
  madeBy: z.string(),
  madeAt: instantSchema,
  endedBy: z.string().nullable(),
  endedAt: instantSchema.nullable(),
});
export type Plan = z.infer<typeof planSchema>;
