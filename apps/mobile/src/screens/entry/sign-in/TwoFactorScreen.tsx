import { zodResolver } from '@hookform/resolvers/zod';
import { hasCode, useAnswerChallenge } from '@school-transport/api-client';
import { challengeAnswerSchema } from '@school-transport/types';
import { Button } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../../navigation/stack';
import { keepTokens } from '../../../store/session.store';
import { strings } from '../../../strings';
import { FormTextField } from '../../../forms/FormTextField';
import { FailureNotice } from '../FailureNotice';
import { SlowNote } from '../SlowNote';
import { StepScreen } from '../StepScreen';

const words = strings.entry.signIn;

export function TwoFactorScreen({ navigation, route }: ScreenProps<'TwoFactor'>): ReactElement {
  const answer = useAnswerChallenge();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(challengeAnswerSchema),
    defaultValues: { challenge: route.params.challenge, code: '' },
  });

  const submit = handleSubmit((values) => {
    if (answer.isPending) return;
    answer.mutate(values, {
      onSuccess: keepTokens,
      onError: (error) => {
        if (hasCode(error, 'challenge_expired')) {
          navigation.popTo('SignIn', { reason: error.message });
        }
      },
    });
  });

  return (
    <StepScreen
      role="transporter"
      step={3}
      label={words.twoFactor}
      footer={<Button label={words.verify} busy={answer.isPending} onPress={submit} />}
    >
      {answer.error && <FailureNotice error={answer.error} />}
      <SlowNote waiting={answer.isPending} />
      <FormTextField
        control={control}
        name="code"
        label={words.code}
        hint={words.codeHint}
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
    </StepScreen>
  );
}
