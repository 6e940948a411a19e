import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

export const markKindSchema = z.enum(['boarded', 'dropped']);
export type MarkKind = z.infer<typeof markKindSchema>;

/** The first four say why a child has not boarded; the last two, how one left without a drop. */
export const explanationSchema = z.enum([
  'absent',
  'collected',
  'staying',
  'other_bus',
  'transferred',
  'returned',
]);
export type Explanation = z.infer<typeof explanationSchema>;

export const recordKindSchema = z.enum([...markKindSchema.options, ...explanationSchema.options]);
export type RecordKind = z.infer<typeof recordKindSchema>;

/** One thing said of one child on one trip: a mark or an explanation. */
export const childRecordSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  studentId: idSchema,
  kind: recordKindSchema,
  /** The recorded time: the tap's, kept between the trip's start and the moment of receipt. */
  markedAt: instantSchema,
  /** The tap's time as the phone gave it. The undo window runs from here. */
  tappedAt: instantSchema,
  /** It no longer stands: undone, replaced by another explanation, or set aside. */
  undone: z.boolean(),
  /** The transporter's correction that made it, where no driver's tap did. */
  correctionId: idSchema.optional(),
  /** The correction that set it aside. */
  setAsideBy: idSchema.optional(),
  /** Nobody knows when it happened, so `markedAt` is not a time to show. */
  untimed: z.boolean().optional(),
  /** Who met the child at a drop. */
  metBy: z.string().optional(),
});
export type ChildRecord = z.infer<typeof childRecordSchema>;

export const markSchema = childRecordSchema.extend({ kind: markKindSchema });
export type Mark = z.infer<typeof markSchema>;

export const explanationRecordSchema = childRecordSchema.extend({ kind: explanationSchema });
export type ExplanationRecord = z.infer<typeof explanationRecordSchema>;

/** Records as the API sends them. They are kept apart because `marks` may hold only marks. */
export const sortedRecordsSchema = z.object({
  marks: z.array(markSchema),
  explanations: z.array(explanationRecordSchema),
});
export type SortedRecords = z.infer<typeof sortedRecordsSchema>;

/**
 * `on_bus` has boarded a trip that is running. When it ends they are `boarded` to school, and
 * `not_dropped` from school.
 */
export const childStatusSchema = z.enum([
  'not_marked',
  'on_bus',
  'boarded',
  'not_dropped',
  'dropped',
  ...explanationSchema.options,
]);
export type ChildStatus = z.infer<typeof childStatusSchema>;

/** What a trip's records say of a child. It is flat, so a shallow comparison tells a change. */
export const childStateSchema = z.object({
  status: childStatusSchema,
  /** A time is also null where a correction gave none, so go by `status` for what happened. */
  boardedAt: instantSchema.nullable(),
  droppedAt: instantSchema.nullable(),
  explainedAt: instantSchema.nullable(),
  /** A transporter has changed what was recorded. Giving a first reason for not riding is no change. */
  corrected: z.boolean(),
});
export type ChildState = z.infer<typeof childStateSchema>;

export const tallySchema = z.object({
  total: z.int(),
  /** Everyone who boarded, whatever came after. */
  boarded: z.int(),
  dropped: z.int(),
  /** Explained, and never boarded. */
  notRiding: z.int(),
  /** Boarded, then moved to another bus or brought back to school. */
  leftEarly: z.int(),
});
export type Tally = z.infer<typeof tallySchema>;
