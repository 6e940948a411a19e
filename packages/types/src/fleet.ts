import { z } from 'zod';
import { reasonSchema } from './action';
import { busSchema, studentSchema } from './bus';
import { daySchema, idSchema, instantSchema, text } from './fields';
import { markKindSchema, tallySchema } from './record';
import { clockedSchoolSchema } from './school';
import { directionSchema, tripSchema } from './trip';

export const concernKindSchema = z.enum([
  'child_not_dropped',
  'no_bus_check',
  'late_action',
  'open_too_long',
  'phone_silent',
]);
export type ConcernKind = z.infer<typeof concernKindSchema>;

/** A reason for a bus to need attention, and the trip it comes from. */
export const concernSchema = z.object({
  kind: concernKindSchema,
  tripId: idSchema,
  direction: directionSchema,
  date: daySchema,
});
export type Concern = z.infer<typeof concernSchema>;

export const busOverviewSchema = busSchema.extend({
  studentCount: z.int(),
  hasDriverCode: z.boolean(),
  /** The school's, by which a stored list tells that it is from an earlier day. */
  utcOffsetMinutes: z.int(),
  /** The same trip as on the driver's board. */
  trip: tripSchema.extend(tallySchema.shape).nullable(),
  lastHeardAt: instantSchema.nullable(),
  /** From the open trip, and every trip that ended or got a late action in the last 24 hours. */
  concerns: z.array(concernSchema),
});
export type BusOverview = z.infer<typeof busOverviewSchema>;

export const busListSchema = z.array(busOverviewSchema);

export const refusedActionSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  direction: directionSchema,
  action: z.enum([...markKindSchema.options, 'undo']),
  reason: reasonSchema,
  at: instantSchema,
});
export type RefusedAction = z.infer<typeof refusedActionSchema>;

export const rosterEntrySchema = studentSchema.extend({
  /** Standing marks on the roster's trip. */
  boardedAt: instantSchema.nullable(),
  droppedAt: instantSchema.nullable(),
  /** False for a child who was not a rider of that trip. */
  onTrip: z.boolean(),
  /** False for a child whom the office has since moved or removed. */
  onList: z.boolean(),
  /** The child's boardings on the trips flagged `child_not_dropped` that have no drop. */
  undropped: z.array(z.object({ tripId: idSchema, boardedAt: instantSchema })),
  /** From the same trips as the bus's concerns. */
  refused: z.array(refusedActionSchema),
});
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

export const rosterSchema = z.object({
  bus: busOverviewSchema,
  school: clockedSchoolSchema,
  /** The bus's list, its trip's riders, and every child whom a concern or a refusal is about. */
  students: z.array(rosterEntrySchema),
  serverTime: instantSchema,
});
export type Roster = z.infer<typeof rosterSchema>;

export const CHILD_SEARCH_MIN_LENGTH = 2;
export const MOST_CHILDREN_FOUND = 50;

export const childSearchSchema = z.object({
  q: text(100).min(CHILD_SEARCH_MIN_LENGTH, `Type at least ${CHILD_SEARCH_MIN_LENGTH} characters.`),
});
export type ChildSearch = z.infer<typeof childSearchSchema>;

export const foundChildSchema = studentSchema.extend({
  school: clockedSchoolSchema,
  bus: busSchema,
  /** The child's latest standing mark, on whichever bus it was made. */
  lastEvent: z
    .object({
      kind: markKindSchema,
      at: instantSchema,
      direction: directionSchema,
      busNumber: z.string(),
    })
    .nullable(),
});
export type FoundChild = z.infer<typeof foundChildSchema>;

/** `more` says that the list was cut short and a longer name would narrow it. */
export const foundChildrenSchema = z.object({
  children: z.array(foundChildSchema),
  more: z.boolean(),
});
export type FoundChildren = z.infer<typeof foundChildrenSchema>;
