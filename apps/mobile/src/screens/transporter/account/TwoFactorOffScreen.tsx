import { useAccount, useDisableTwoFactor } from '@school-transport/api-client';
import { twoFactorDisableSchema } from '@school-transport/types';
import { Screen, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { FormTextField } from '../../../forms/FormTextField';
import { SubmitFooter } from '../../../forms/SubmitFooter';
import { useServerForm } from '../../../forms/use-server-form';
import { useBack } from '../../../hooks/use-back';
import { strings } from '../../../strings/english';
import { oneTimeCodeField } from './one-time-code';
import { useFinish } from './use-finish';

const words = strings.account.twoFactor;

export function TwoFactorOffScreen(): ReactElement {
  const { mutateAsync } = useDisableTwoFactor();
  const back = useBack();
  const isOff = useAccount().data?.twoFactorEnabled === false;
  const finish = useFinish(words.turnedOff, back.onPress, isOff);
  const form = useServerForm({
    schema: twoFactorDisableSchema,
    defaultValues: { password: '', code: '' },
    send: (proof) => mutateAsync(proof).then(finish),
    blame: { wrong_password: 'password', wrong_code: 'code' },
    doubt: words.maybeOff,
  });

  return (
    <Screen
      title={words.turnOffTitle}
      back={back}
      footer={<SubmitFooter form={form} label={words.turnOff} />}
    >
      <Text ink="quiet">{words.turnOffHelp}</Text>
      <FormTextField
        control={form.control}
        name="password"
        label={words.password}
        reveal={strings.common.reveal}
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <FormTextField {...oneTimeCodeField} control={form.control} onSubmitEditing={form.submit} />
    </Screen>
  );
}
