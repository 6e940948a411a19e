import { useKeepPassword } from '@school-transport/api-client';
import type { Account } from '@school-transport/types';
import { Button, Screen, StepMarker, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { SubmitFooter } from '../../../forms/SubmitFooter';
import { strings } from '../../../strings/english';
import { PasswordFields } from '../../transporter/account/PasswordFields';
import { SignOutButton } from '../../transporter/account/SignOutButton';
import { usePasswordForm } from '../../transporter/account/use-password-form';
import { FailureNotice } from '../FailureNotice';
import { SlowNote } from '../SlowNote';

const words = strings.account.password;

interface PasswordStepProps {
  account: Account;
  onDone: () => void;
}

/** The last step of coming in by school QR. An account that has a password may keep it. */
export function PasswordStep({ account, onDone }: PasswordStepProps): ReactElement {
  const form = usePasswordForm(onDone);
  const keeping = useKeepPassword();
  const keep = (): void => keeping.mutate(undefined, { onSuccess: onDone });
  const canKeep = !account.needsPassword && !form.busy && !form.inDoubt;
  return (
    <Screen
      title={strings.entry.roles.transporter.name}
      footer={
        <>
          <SlowNote waiting={form.busy} />
          <SubmitFooter form={form} label={words.save} />
        </>
      }
    >
      <StepMarker step={4} label={words.set} />
      <Text variant="compact" ink="quiet">
        {words.nextTime(account.email)}
      </Text>
      <PasswordFields form={form} />
      {keeping.error && <FailureNotice error={keeping.error} onRetry={keep} />}
      {canKeep && (
        <Button variant="secondary" label={words.keep} busy={keeping.isPending} onPress={keep} />
      )}
      <SignOutButton quiet />
    </Screen>
  );
}
