import { passwordFault } from '@school-transport/rules';
import { API_ERRORS, passwordChangeSchema } from '@school-transport/types';
import type { ReactElement } from 'react';
import { PasswordField } from '../../components/fields';
import { FieldFault, Form } from '../../components/Form';
import { api } from '../../services/api';
import { entry } from '../../strings/entry';

/** Someone who has just followed an invitation needs no current password. */
export function PasswordForm({ invited }: { invited?: boolean }): ReactElement {
  function send(values: { current: string; next: string; again: string }): Promise<void> {
    const change = passwordChangeSchema.parse(invited ? { next: values.next } : values);
    const fault = passwordFault(change.next, change.current);
    if (fault) throw new FieldFault('next', API_ERRORS[fault][1]);
    if (values.again !== values.next) throw new FieldFault('again', entry.passwordsDiffer);
    return api.account.changePassword(change);
  }
  return (
    <Form
      defaults={{ current: '', next: '', again: '' }}
      send={send}
      submitLabel={entry.savePassword}
      done={entry.passwordSaved}
    >
      {!invited && <PasswordField name="current" label={entry.currentPassword} />}
      <PasswordField
        name="next"
        label={entry.newPassword}
        hint={API_ERRORS.weak_password[1]}
        autoComplete="new-password"
      />
      <PasswordField name="again" label={entry.passwordAgain} autoComplete="new-password" />
    </Form>
  );
}
