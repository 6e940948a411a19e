import { z } from 'zod';
import { idSchema, instantInputSchema } from './fields';
import { markKindSchema } from './trip';

export const MAX_BATCH_ACTIONS = 500;

export const markActionSchema = z.object({
  id: idSchema,
  type: z.literal('mark'),
  studentId: idSchema,
  kind: markKindSchema,
  at: instantInputSchema,
});
export type MarkAction = z.infer<typeof markActionSchema>;

export const undoActionSchema = z.object({
  id: idSchema,
  type: z.literal('undo'),
  markId: idSchema,
  at: instantInputSchema,
});
export type UndoAction = z.infer<typeof undoActionSchema>;

/** One tap. Its id is made on the phone, and a mark's id is its action's id. */
export const actionSchema = z.discriminatedUnion('type', [markActionSchema, undoActionSchema]);
export type Action = z.infer<typeof actionSchema>;

export const actionBatchSchema = z.object({
  // The length is checked first, so an oversized batch is refused without reading its items.
  actions: z
    .array(z.unknown())
    .max(MAX_BATCH_ACTIONS, `Send at most ${MAX_BATCH_ACTIONS} actions at once.`)
    .pipe(z.array(actionSchema)),
});
export type ActionBatch = z.infer<typeof actionBatchSchema>;

export const refusalSchema = z.enum([
  'trip_ended',
  'trip_cancelled',
  'not_on_this_bus',
  'no_drops_to_school',
  'not_boarded',
  'unknown_mark',
  'marked_on_another_phone',
  'undo_too_late',
  'drop_stands',
]);
export type Refusal = z.infer<typeof refusalSchema>;

export const outcomeSchema = z.enum(['applied', 'duplicate', 'refused']);
export type Outcome = z.infer<typeof outcomeSchema>;

export const actionResultSchema = z.object({
  id: idSchema,
  outcome: outcomeSchema,
  reason: refusalSchema.optional(),
});
export type ActionResult = z.infer<typeof actionResultSchema>;

export const actionReplySchema = z.object({
  results: z.array(actionResultSchema),
  /** A board of this version or later holds every result above. */
  version: z.int(),
});
export type ActionReply = z.infer<typeof actionReplySchema>;
