import { z } from 'zod';
import { idSchema, rawText, text } from './fields';

export const FEEDBACK_LENGTH = { min: 10, max: 1000 } as const;

export const feedbackSchema = z.object({
  /** Made by the sender. A message sent again under the same id replaces itself. */
  id: idSchema.optional(),
  text: rawText(FEEDBACK_LENGTH.max)
    .trim()
    .min(FEEDBACK_LENGTH.min, `Write at least ${FEEDBACK_LENGTH.min} characters.`),
  category: text(50).nullish(),
  /** A transporter's active school. A driver's school and bus come from the session. */
  schoolId: idSchema.optional(),
});
export type Feedback = z.infer<typeof feedbackSchema>;
