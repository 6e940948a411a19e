import { ApiFailure } from '@school-transport/api-client';
import { Button, Notice, space, useToast } from '@school-transport/ui';
import { use, useRef, type FormEvent, type ReactElement, type ReactNode } from 'react';
import { FormProvider, get, useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, Path } from 'react-hook-form';
import { z } from 'zod';
import { messageOf, queryClient } from '../services/api';
import { closeDialog, useDialog } from '../store/dialog.store';
import { common } from '../strings/common';
import { DialogContext } from './Dialog';
import { Row } from './layout';

interface FormProps<Values extends FieldValues> {
  defaults: Values;
  /** May parse the values with the route's schema, whose faults are then shown by their fields. */
  send: (values: Values) => unknown;
  submitLabel: string;
  danger?: boolean;
  /** Shown for a moment after success. */
  done?: string;
  children?: ReactNode;
}

/** Thrown by `send`, for a fault in one field. */
export class FieldFault extends Error {
  constructor(
    readonly field: string,
    message: string,
  ) {
    super(message);
  }
}

function faultsIn(error: unknown): { field?: string; message: string }[] {
  if (error instanceof FieldFault) return [error];
  if (error instanceof z.ZodError) {
    return error.issues.map(({ path, message }) => ({ field: path.join('.'), message }));
  }
  if (!(error instanceof ApiFailure)) return [{ message: messageOf(error) }];
  const message = error.leavesDoubt ? common.mayHaveSaved : messageOf(error);
  return [{ field: (error.details as { field?: string } | undefined)?.field, message }];
}

/** A form that ignores a second submit, and keeps its text if refused. Success closes its dialog. */
export function Form<Values extends FieldValues>(props: FormProps<Values>): ReactElement {
  const { defaults, send, submitLabel, danger, done, children } = props;
  const form = useForm<Values>({ defaultValues: defaults as DefaultValues<Values> });
  const dialog = use(DialogContext);
  const toast = useToast();
  const sending = useRef(false);

  async function attempt(values: Values): Promise<void> {
    try {
      await send(values);
      if (done) toast(done);
      if (dialog && useDialog.getState().dialog === dialog) closeDialog();
    } catch (error) {
      faultsIn(error).forEach(({ field, message }, index) => {
        // A fault in one item of a list belongs to the field that holds the whole list.
        const place = [field, field?.split('.')[0]].find(
          (path) => path && typeof get(values, path) === 'string',
        );
        form.setError(
          (place as Path<Values> | undefined) ?? 'root',
          { message },
          { shouldFocus: index === 0 },
        );
      });
    }
    // After a failure too, since a change may have been saved though its reply was lost.
    void queryClient.invalidateQueries();
  }

  function submit(event?: FormEvent): void {
    event?.preventDefault();
    if (sending.current) return;
    sending.current = true;
    void form
      .handleSubmit(attempt)()
      .finally(() => (sending.current = false));
  }

  const { errors, isSubmitting } = form.formState;
  return (
    <FormProvider {...form}>
      <form
        noValidate
        onSubmit={submit}
        style={{ display: 'flex', flexDirection: 'column', gap: space.md }}
      >
        {children}
        {errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
        <Row>
          <Button
            small
            label={submitLabel}
            variant={danger ? 'danger' : 'primary'}
            busy={isSubmitting}
            onPress={() => submit()}
          />
          {dialog && (
            <Button small variant="secondary" label={common.cancel} onPress={closeDialog} />
          )}
        </Row>
        {/* Lets Enter send the form. */}
        <input type="submit" hidden />
      </form>
    </FormProvider>
  );
}
