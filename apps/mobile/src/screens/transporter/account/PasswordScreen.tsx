import { Caption, Screen } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { SubmitFooter } from '../../../forms/SubmitFooter';
import { useBack } from '../../../hooks/use-back';
import { strings } from '../../../strings/english';
import { PasswordFields } from './PasswordFields';
import { usePasswordForm } from './use-password-form';

const words = strings.account.password;

export function PasswordScreen(): ReactElement {
  const back = useBack();
  const form = usePasswordForm(back.onPress);
  return (
    <Screen
      title={form.asksForCurrent ? words.change : words.set}
      back={back}
      footer={<SubmitFooter form={form} label={words.save} />}
    >
      <PasswordFields form={form} />
      <Caption>{words.otherDevices}</Caption>
    </Screen>
  );
}
