import { findingSchema, noteSchema } from '@school-transport/types';
import { z } from 'zod';
import { useServerForm, type ServerForm } from '../../../forms/use-server-form';
import { strings } from '../../../strings/english';

const words = strings.transporter.correcting;

const fields = z.object({
  finding: findingSchema.nullable(),
  otherBusId: z.string().nullable(),
  dropped: z.boolean().nullable(),
  note: noteSchema,
});

export type AnswerValues = z.infer<typeof fields>;
export type AnswerForm = ServerForm<AnswerValues>;

function missingChoice(values: AnswerValues, asksForDrop: boolean): string | undefined {
  if (!values.finding) return words.chooseFinding;
  if (values.finding !== 'arrived') return undefined;
  if (!values.otherBusId) return words.chooseBus;
  return asksForDrop && values.dropped === null ? words.chooseDropped : undefined;
}

/** What happened, and a note. Another bus must be named, and on the way home so must its drop. */
export function useAnswerForm(
  send: (values: AnswerValues) => Promise<unknown>,
  asksForDrop = false,
): AnswerForm {
  return useServerForm({
    schema: fields.superRefine((values, context) => {
      const message = missingChoice(values, asksForDrop);
      if (message) context.addIssue({ code: 'custom', path: ['finding'], message });
    }),
    defaultValues: { finding: null, otherBusId: null, dropped: null, note: '' },
    send,
    doubt: words.maybeSaved,
  });
}
