import { z } from 'zod';
import { idSchema, text } from './fields';

export const FEEDBACK_LENGTH = { min: 10, max: 1000 } as const;

const TOO_SHORT = `Write at least ${FEEDBACK_LENGTH.min} characters.`;

export const feedbackSchema = z.object({
  /** Made by the sender. A message sent again under the same id replaces itself. */
  id: idSchema.optional(),
  text: text(FEEDBACK_LENGTH.max, TOO_SHORT).min(FEEDBACK_LENGTH.min, TOO_SHORT),
  category: text(50).nullish(),
  /** A transporter's school; by default their only one. A driver's school and bus come from the session. */
  schoolId: idSchema.optional(),
});
export type Feedback = z.infer<typeof feedbackSchema>;
