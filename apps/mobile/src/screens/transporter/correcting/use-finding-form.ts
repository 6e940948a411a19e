import { useNavigation } from '@react-navigation/native';
import { findingSchema, noteSchema } from '@school-transport/types';
import { useToast } from '@school-transport/ui';
import { useEffect } from 'react';
import { z } from 'zod';
import { useServerForm, type ServerForm } from '../../../forms/use-server-form';
import { strings } from '../../../strings';

const words = strings.transporter.correcting;

const schema = z.object({
  /** Null where there is no choice of children. */
  childIds: z.array(z.string()).min(1, words.chooseChild).nullable(),
  finding: findingSchema
    .nullable()
    .refine((chosen): boolean => chosen !== null, words.chooseFinding),
  note: noteSchema,
});

export type FindingValues = z.infer<typeof schema>;
export type FindingForm = ServerForm<FindingValues>;

/** What happened, to whom, and a note. */
export function useFindingForm(
  childIds: string[] | null,
  send: (values: FindingValues) => Promise<unknown>,
): FindingForm {
  return useServerForm({
    schema,
    defaultValues: { childIds, finding: null, note: '' },
    send,
    doubt: words.maybeSaved,
  });
}

/** Leaving waits for the render that lifts the guard on a typed note. */
export function useLeaveOnceSaved(saved: boolean): void {
  const navigation = useNavigation();
  const toast = useToast();
  useEffect(() => {
    if (!saved) return;
    toast(words.saved);
    navigation.goBack();
  }, [saved, navigation, toast]);
}
