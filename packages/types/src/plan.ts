import { z } from 'zod';
import { daySchema, idSchema, instantSchema, text } from './fields';
import { directionSchema } from './trip';

export const weekdaySchema = z.enum(['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'], {
  error: 'Write the days as mon, tue, wed, thu, fri, sat or sun.',
});
export type Weekday = z.infer<typeof weekdaySchema>;

/** The days that a ride or a plan covers. Null sets no limit. */
const daysSchema = z.object({
  firstDay: daySchema.nullable(),
  lastDay: daySchema.nullable(),
  weekdays: z.array(weekdaySchema).nullable(),
});
export type Days = z.infer<typeof daysSchema>;

const busStopSchema = z.object({
  busId: idSchema,
  busNumber: z.string(),
  stopName: z.string(),
  stopOrder: z.int(),
});
export type BusStop = z.infer<typeof busStopSchema>;

export const planReasonSchema = z.enum(['absent', 'collected', 'staying'], {
  error: 'The reason is absent, collected or staying.',
});
export type PlanReason = z.infer<typeof planReasonSchema>;

/**
 * `assigned` is the office's other bus or stop, and `moved` a transporter's after a breakdown.
 * `kept` is made by the server: it holds a child to today's ride home when a change came too late.
 */
const planKindSchema = z.enum([...planReasonSchema.options, 'assigned', 'moved', 'kept']);
export type PlanKind = z.infer<typeof planKindSchema>;

/** Why a change to today's ride home could not be made, and what it asked for. */
const lateChangeSchema = z.object({
  cause: z.enum(['boarded', 'bus_left']),
  wanted: busStopSchema.nullable(),
  reason: planReasonSchema.nullable(),
});
export type LateChange = z.infer<typeof lateChangeSchema>;

/** What the school knows ahead about one child. It is never edited, only ended. */
const planSchema = daysSchema.extend({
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

/** Which plan stands on the days that two of them share. */
const onOverlapSchema = z.enum(['new', 'old'], {
  error: 'The plan that stands is "new" or "old".',
});

const planDaysSchema = z.object({
  from: daySchema,
  /** Without it a plan is for one day, or with `days` has no end. */
  to: daySchema.optional(),
  days: z.array(weekdaySchema).min(1, 'Choose at least one day.').max(7).optional(),
  /** Without it, Collected and Staying are for the ride home and the rest for both ways. */
  direction: directionSchema.optional(),
  onOverlap: onOverlapSchema.optional(),
});
export type PlanDays = z.infer<typeof planDaysSchema>;

/** A transporter's plan. It is safe to send again with the same id. */
export const planRequestSchema = planDaysSchema.extend({ id: idSchema, reason: planReasonSchema });
export type PlanRequest = z.infer<typeof planRequestSchema>;

export const officePlanRequestSchema = planDaysSchema
  .extend({
    id: idSchema.optional(),
    /** The roster's `student_id`. */
    studentId: text(200),
    reason: planReasonSchema.optional(),
    bus: text(100).optional(),
    stop: text(200).optional(),
  })
  .refine(({ reason, bus, stop }) => Boolean(reason) !== Boolean(bus ?? stop), {
    error: 'Give either a reason, or a bus or a stop.',
  });
export type OfficePlanRequest = z.infer<typeof officePlanRequestSchema>;

/** Sentences to show to whoever made the change, which has been saved. */
export const planWarningsSchema = z.object({ warnings: z.array(z.string()) });
export type PlanWarnings = z.infer<typeof planWarningsSchema>;

export const childPlansSchema = z.object({
  today: daySchema,
  /** Today's and those to come, soonest first. */
  plans: z.array(planSchema),
  /** The first day on which the child still has a ride to make. */
  nextDay: daySchema,
});
export type ChildPlans = z.infer<typeof childPlansSchema>;

const officePlanSchema = planSchema.extend({
  externalId: z.string(),
  studentName: z.string(),
  classSection: z.string(),
});
export type OfficePlan = z.infer<typeof officePlanSchema>;

export const officePlanFilterSchema = z.object({ studentId: text(200).optional() });
export type OfficePlanFilter = z.infer<typeof officePlanFilterSchema>;

export const officePlansSchema = z.object({ plans: z.array(officePlanSchema) });
export type OfficePlans = z.infer<typeof officePlansSchema>;

export const addedPlanSchema = planWarningsSchema.extend({ plan: officePlanSchema });
export type AddedPlan = z.infer<typeof addedPlanSchema>;

const listedChildSchema = z.object({ id: idSchema, name: z.string(), classSection: z.string() });

const gateChildSchema = listedChildSchema.extend({
  busNumber: z.string(),
  /** A plan now would close no flag. */
  hasBusLeft: z.boolean(),
  /** What is planned for today's ride home. Only a plan for today alone is undone at the gate. */
  plan: z.object({ id: idSchema, reason: planReasonSchema, isTodayOnly: z.boolean() }).nullable(),
});
export type GateChild = z.infer<typeof gateChildSchema>;

/** The children who are due on a bus home today and have not boarded, by name. */
export const gateListSchema = z.object({ today: daySchema, children: z.array(gateChildSchema) });
export type GateList = z.infer<typeof gateListSchema>;

const moveRunSchema = z.object({
  direction: directionSchema,
  children: z.array(listedChildSchema.extend({ stopName: z.string(), isAboard: z.boolean() })),
  buses: z.array(
    z.object({
      id: idSchema,
      number: z.string(),
      routeName: z.string(),
      /** Below zero if it is already over its seats. */
      freeSeats: z.int(),
      state: z.enum(['not_started', 'in_progress', 'completed']),
    }),
  ),
});
export type MoveRun = z.infer<typeof moveRunSchema>;

/** A bus's runs of today that are not over, the likeliest first, and who could take its children. */
export const moveOptionsSchema = z.object({
  busNumber: z.string(),
  today: daySchema,
  runs: z.array(moveRunSchema),
});
export type MoveOptions = z.infer<typeof moveOptionsSchema>;

/** It is safe to send again with the same id. */
export const moveRequestSchema = z.object({
  id: idSchema,
  date: daySchema,
  direction: directionSchema,
  toBusId: idSchema,
  childIds: z.array(idSchema).min(1, 'Choose at least one child.').max(500),
});
export type MoveRequest = z.infer<typeof moveRequestSchema>;
