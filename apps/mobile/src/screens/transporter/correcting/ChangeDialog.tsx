import { Button, ConfirmDialog, Notice, useToast } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { strings } from '../../../strings/english';
import { unsavedMessage } from './requests';
import { useChange, type SendChange } from './use-change';

export interface Question {
  title: string;
  message: string;
  confirm: string;
  send: SendChange;
}

interface ChangeDialogProps extends Question {
  onSaved: () => void;
  onCancel: () => void;
}

/** Asks before making a change. */
export function ChangeDialog({
  confirm,
  send,
  onSaved,
  onCancel,
  ...words
}: ChangeDialogProps): ReactElement {
  const { make, busy } = useChange(send);
  const [refusal, setRefusal] = useState<string>();
  const toast = useToast();

  function save(): void {
    make().then(
      () => {
        toast(strings.transporter.correcting.saved);
        onSaved();
      },
      (error) => setRefusal(unsavedMessage(error)),
    );
  }

  return (
    <ConfirmDialog
      {...words}
      confirm={{ label: confirm, busy, onPress: save }}
      cancel={{ label: strings.common.cancel, onPress: onCancel }}
    >
      {refusal && <Notice tone="danger" message={refusal} />}
    </ConfirmDialog>
  );
}

interface AskingButtonProps extends Question {
  label: string;
  variant?: 'secondary' | 'quiet';
  disabled: boolean;
}

/**
 * A button that asks first. The question is copied at the tap, so a live update cannot change what
 * is being confirmed.
 */
export function AskingButton({
  label,
  variant = 'secondary',
  disabled,
  ...question
}: AskingButtonProps): ReactElement {
  const [asked, setAsked] = useState<Question>();
  const close = (): void => setAsked(undefined);
  return (
    <>
      <Button
        small
        variant={variant}
        label={label}
        disabled={disabled}
        onPress={() => setAsked(question)}
      />
      {asked && <ChangeDialog {...asked} onSaved={close} onCancel={close} />}
    </>
  );
}
