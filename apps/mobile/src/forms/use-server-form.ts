import { zodResolver } from '@hookform/resolvers/zod';
import { ApiFailure } from '@school-transport/api-client';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { ErrorCode } from '@school-transport/types';
import type { z } from 'zod';
import { failureMessage } from '../services/failure-message';

interface ServerFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  send: (values: Values) => Promise<unknown>;
  /** The field beside which a refusal belongs. Any other is given as `refusal`. */
  blame?: Partial<Record<ErrorCode, Path<Values>>>;
}

export interface Submission {
  submit: () => void;
  busy: boolean;
  refusal: string | undefined;
}

/** A form that is checked on the phone, sent once, and left as typed if the server says no. */
export function useServerForm<Values extends FieldValues>({
  schema,
  defaultValues,
  send,
  blame,
}: ServerFormOptions<Values>): UseFormReturn<Values> & Submission {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const sending = useRef(false);

  function showRefusal(error: unknown): void {
    const field = error instanceof ApiFailure ? blame?.[error.code as ErrorCode] : undefined;
    form.setError(field ?? 'root', { message: failureMessage(error) }, { shouldFocus: true });
    if (!field) Keyboard.dismiss();
  }

  // The keyboard's Return key stays live while the button is busy.
  async function submitOnce(): Promise<void> {
    if (sending.current) return;
    sending.current = true;
    await form.handleSubmit((values) => send(values).catch(showRefusal))();
    sending.current = false;
  }

  const { isSubmitting, errors } = form.formState;
  return {
    ...form,
    submit: () => void submitOnce(),
    busy: isSubmitting,
    refusal: errors.root?.message,
  };
}
