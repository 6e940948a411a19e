import { useAccount, useChangePassword } from '@school-transport/api-client';
import { passwordFault } from '@school-transport/rules';
import { API_ERRORS, passwordChangeSchema } from '@school-transport/types';
import { Screen, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormTextField } from '../../../forms/FormTextField';
import { SubmitFooter } from '../../../forms/SubmitFooter';
import { useServerForm } from '../../../forms/use-server-form';
import { useBack } from '../../../hooks/use-back';
import { strings } from '../../../strings';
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

export function PasswordScreen(): ReactElement {
  const afterEnrolment = useAccount().data?.canSetPassword ?? false;
  const { mutateAsync } = useChangePassword();
  const finish = useFinish(words.saved);
  const form = useServerForm({
    schema: formSchema,
    defaultValues: { current: afterEnrolment ? undefined : '', next: '', confirm: '' },
    send: ({ current, next }) => mutateAsync({ current, next }).then(finish),
    blame: { wrong_password: 'current', weak_password: 'next', same_password: 'next' },
  });
  const field = { control: form.control, reveal: strings.common.reveal };
  const leadingTo = (name: 'next' | 'confirm') =>
    ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    }) as const;

  return (
    <Screen
      title={afterEnrolment ? words.set : words.change}
      back={useBack()}
      footer={<SubmitFooter form={form} label={words.save} />}
    >
      {!afterEnrolment && (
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
      <Text variant="caption" ink="quiet">
        {words.otherDevices}
      </Text>
    </Screen>
  );
}
