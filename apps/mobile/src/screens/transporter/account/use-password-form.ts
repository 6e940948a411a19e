import { useAccount, useChangePassword } from '@school-transport/api-client';
import { passwordFault } from '@school-transport/rules';
import { API_ERRORS, passwordChangeSchema } from '@school-transport/types';
import { useState } from 'react';
import { z } from 'zod';
import { useServerForm, type ServerForm } from '../../../forms/use-server-form';
import { strings } from '../../../strings/english';
import { useFinish } from './use-finish';

const words = strings.account.password;

const formSchema = passwordChangeSchema
  .extend({ confirm: z.string() })
  .superRefine(({ current, next, confirm }, context) => {
    const fault = passwordFault(next, current);
    if (fault) context.addIssue({ code: 'custom', path: ['next'], message: API_ERRORS[fault][1] });
    if (confirm !== next)
      context.addIssue({ code: 'custom', path: ['confirm'], message: words.mismatch });
  });

export type PasswordForm = ServerForm<z.infer<typeof formSchema>> & { asksForCurrent: boolean };

export function usePasswordForm(onSaved: () => void): PasswordForm {
  const canSetPassword = useAccount().data?.canSetPassword ?? false;
  const [asksForCurrent] = useState(!canSetPassword);
  const { mutateAsync } = useChangePassword();
  const finish = useFinish(words.saved, onSaved, !asksForCurrent && !canSetPassword);
  const form = useServerForm({
    schema: formSchema,
    defaultValues: { current: asksForCurrent ? '' : undefined, next: '', confirm: '' },
    send: ({ current, next }) => mutateAsync({ current, next }).then(finish),
    blame: { wrong_password: 'current', weak_password: 'next', same_password: 'next' },
    doubt: words.maybeSaved,
  });
  return { ...form, asksForCurrent };
}
