import { hasCode, useAnswerChallenge } from '@school-transport/api-client';
import { challengeAnswerSchema } from '@school-transport/types';
import { Caption } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { FormTextField } from '../../../forms/FormTextField';
import { SubmitFooter } from '../../../forms/SubmitFooter';
import { useServerForm } from '../../../forms/use-server-form';
import type { ScreenProps } from '../../../routes';
import { newId } from '../../../services/ids';
import { keepTokens } from '../../../store/session.store';
import { strings } from '../../../strings';
import { oneTimeCodeField } from '../../transporter/account/one-time-code';
import { SlowNote } from '../SlowNote';
import { StepScreen } from '../StepScreen';

const words = strings.entry.signIn;

export function TwoFactorScreen({ navigation, route }: ScreenProps<'TwoFactor'>): ReactElement {
  const { challenge, afterQr } = route.params;
  const [id] = useState(() => newId());
  const answer = useAnswerChallenge();
  const form = useServerForm({
    schema: challengeAnswerSchema,
    defaultValues: { challenge, id, code: '' },
    blame: { wrong_code: 'code' },
    send: (values) => answer.mutateAsync(values, { onError: startAgainIfExpired }).then(keepTokens),
  });

  function startAgainIfExpired(error: Error): void {
    if (!hasCode(error, 'challenge_expired')) return;
    navigation.popTo('SignIn', { reason: afterQr ? words.scanAgain : error.message });
  }

  return (
    <StepScreen
      role="transporter"
      step={3}
      label={words.twoFactor}
      footer={
        <>
          <SlowNote waiting={form.busy} />
          <SubmitFooter form={form} label={words.verify} />
        </>
      }
    >
      <FormTextField
        {...oneTimeCodeField}
        control={form.control}
        autoFocus
        selectTextOnFocus
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Caption>{words.codeHelp}</Caption>
    </StepScreen>
  );
}
