import { z } from 'zod';
import { studentSchema } from './bus';
import { idSchema, instantInputSchema, orUnknown } from './fields';
import { explanationSchema, markKindSchema, sortedRecordsSchema } from './record';
import { tripWriteSchema, typedNameSchema } from './trip';

export const MAX_BATCH_ACTIONS = 500;

const tap = z.object({
  id: idSchema,
  at: instantInputSchema,
  driverName: typedNameSchema.optional(),
});

const markActionSchema = tap.extend({
  type: z.literal('mark'),
  studentId: idSchema,
  kind: markKindSchema,
  /** Who met the child. It is stored only with a drop. */
  metBy: typedNameSchema.optional(),
});

const explainActionSchema = tap.extend({
  type: z.literal('explain'),
  studentId: idSchema,
  explanation: explanationSchema,
});

/** Adds a rider who has boarded. The action's id is both their student id and their mark's. */
const guestActionSchema = tap.extend({ type: z.literal('guest'), name: typedNameSchema });
export type GuestAction = z.infer<typeof guestActionSchema>;

const undoActionSchema = tap.extend({ type: z.literal('undo'), markId: idSchema });
export type UndoAction = z.infer<typeof undoActionSchema>;

/** One tap. Its id is made on the phone, and a record's id is its action's id. */
export const actionSchema = z.discriminatedUnion('type', [
  markActionSchema,
  explainActionSchema,
  guestActionSchema,
  undoActionSchema,
]);
export type Action = z.infer<typeof actionSchema>;

export const actionBatchSchema = tripWriteSchema.extend({
  // The length is checked first, so an oversized batch is refused without reading its items.
  actions: z
    .array(z.unknown())
    .max(MAX_BATCH_ACTIONS, `Send at most ${MAX_BATCH_ACTIONS} actions at once.`)
    .pipe(z.array(actionSchema)),
});
export type ActionBatch = z.infer<typeof actionBatchSchema>;

/** Why a tap was refused. */
export const refusalSchema = orUnknown(
  z.enum([
    'trip_ended',
    'trip_cancelled',
    'not_on_this_bus',
    'no_drops_to_school',
    'not_to_school',
    'not_boarded',
    'already_boarded',
    'already_dropped',
    'already_left',
    'unknown_mark',
    'marked_on_another_phone',
    'set_by_transporter',
    'undo_too_late',
    'drop_stands',
    'explanation_stands',
    'too_many_actions',
  ]),
);
export type Refusal = z.infer<typeof refusalSchema>;

export const outcomeSchema = z.enum(['applied', 'duplicate', 'refused']);
export type Outcome = z.infer<typeof outcomeSchema>;

const actionResultSchema = z.object({
  id: idSchema,
  outcome: outcomeSchema,
  reason: refusalSchema.optional(),
});
export type ActionResult = z.infer<typeof actionResultSchema>;

/** The records that a batch made or changed, and the guests that it added. */
export const boardChangesSchema = sortedRecordsSchema.extend({ guests: z.array(studentSchema) });
export type BoardChanges = z.infer<typeof boardChangesSchema>;

export const actionReplySchema = z.object({
  results: z.array(actionResultSchema),
  /** A board of this version or later holds every result above. */
  version: z.int(),
  /** What turns the board of the version before into this one. Absent if all were repeats. */
  changes: boardChangesSchema.optional(),
});
export type ActionReply = z.infer<typeof actionReplySchema>;
