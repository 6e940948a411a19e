import {
  directionSchema,
  planReasonSchema,
  weekdaySchema,
  type PlanRequest,
} from '@school-transport/types';
import { z } from 'zod';
import { strings } from '../../../strings/english';

const words = strings.plans.form;

export const planFormSchema = z
  .object({
    reason: planReasonSchema.nullable(),
    repeat: z.enum(['span', 'weekly']),
    from: z.string(),
    /** Null is the first day alone, or for a weekly plan no end. */
    to: z.string().nullable(),
    days: z.array(weekdaySchema),
    direction: directionSchema.nullable(),
  })
  .refine(({ reason }) => reason !== null, { path: ['reason'], error: words.chooseReason })
  .refine(({ repeat, days }) => repeat === 'span' || days.length > 0, {
    path: ['days'],
    error: words.chooseWeekday,
  });
export type PlanForm = z.infer<typeof planFormSchema>;

export function requestOf({
  reason,
  repeat,
  from,
  to,
  days,
  direction,
}: PlanForm): Omit<PlanRequest, 'id'> {
  return {
    reason: planReasonSchema.parse(reason),
    from,
    to: to ?? undefined,
    days: repeat === 'weekly' ? days : undefined,
    direction: (reason === 'absent' && direction) || undefined,
  };
}
