import { API_ERRORS } from '@school-transport/types';
import type { ReactElement } from 'react';
import { FormTextField } from '../../../forms/FormTextField';
import { strings } from '../../../strings/english';
import type { PasswordForm } from './use-password-form';

const words = strings.account.password;

export function PasswordFields({ form }: { form: PasswordForm }): ReactElement {
  // After a lost reply the fields are locked, or nobody could tell which password had been saved.
  const field = { control: form.control, reveal: strings.common.reveal, readOnly: form.inDoubt };
  const leadingTo = (name: 'next' | 'confirm') =>
    ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    }) as const;

  return (
    <>
      {form.asksForCurrent && (
        <FormTextField
          {...field}
          {...leadingTo('next')}
          name="current"
          label={words.current}
          autoComplete="current-password"
        />
      )}
      <FormTextField
        {...field}
        {...leadingTo('confirm')}
        name="next"
        label={words.next}
        hint={API_ERRORS.weak_password[1]}
        autoComplete="new-password"
      />
      <FormTextField
        {...field}
        name="confirm"
        label={words.confirm}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </>
  );
}
