import { zodResolver } from '@hookform/resolvers/zod';
import { ApiFailure, hasCode } from '@school-transport/api-client';
import { useToast } from '@school-transport/ui';
import { useEffect, useRef, useState } from 'react';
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
  /** Added to a failure after which the change may have been made all the same. */
  doubt?: string;
}

export interface Submission {
  submit: () => void;
  busy: boolean;
  refusal: string | undefined;
}

export interface ServerForm<Values extends FieldValues> extends UseFormReturn<Values>, Submission {
  /** A try got no answer, and the server has given no definite one since. */
  inDoubt: boolean;
}

/** A locked account refuses every request, so that refusal says nothing of an earlier try. */
function isDefinite(failure: ApiFailure | undefined): boolean {
  return failure?.kind === 'refused' && !hasCode(failure, 'account_locked');
}

/** A form that is checked on the phone, sent once, and left as typed if the server says no. */
export function useServerForm<Values extends FieldValues>({
  schema,
  defaultValues,
  send,
  blame,
  doubt,
}: ServerFormOptions<Values>): ServerForm<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const sending = useRef(false);
  const [inDoubt, setInDoubt] = useState(false);
  const toast = useToast();
  const shown = useRef(true);
  useEffect(() => {
    shown.current = true;
    return () => void (shown.current = false);
  }, []);

  function showRefusal(error: unknown): void {
    const failure = error instanceof ApiFailure ? error : undefined;
    // Welcome says that the session is over.
    if (failure?.kind === 'unauthorized' && !shown.current) return;
    const unsure = failure?.leavesDoubt || (inDoubt && !isDefinite(failure)) ? doubt : undefined;
    // The user left before the answer, perhaps believing that the change was made.
    if (!shown.current) return doubt ? toast(unsure ?? failureMessage(error)) : undefined;
    setInDoubt(unsure !== undefined);
    const field = blame?.[failure?.code as ErrorCode];
    const message = unsure ? `${failureMessage(error)} ${unsure}` : failureMessage(error);
    form.setError(field ?? 'root', { message }, { shouldFocus: true });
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
    inDoubt,
    refusal: errors.root?.message,
  };
}
