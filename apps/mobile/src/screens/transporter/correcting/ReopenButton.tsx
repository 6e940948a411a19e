import { useReopening } from '@school-transport/api-client';
import type { Correction } from '@school-transport/types';
import { Button, ConfirmDialog, Notice, useToast } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { strings } from '../../../strings';
import { unsavedMessage, useRequestIds } from './requests';

const { correcting: words, flags } = strings.transporter;

interface ReopenButtonProps {
  resolution: Correction;
  disabled: boolean;
}

/** It leaves the screen, with its dialog, once the resolution is seen to have been taken back. */
export function ReopenButton({ resolution, disabled }: ReopenButtonProps): ReactElement {
  const { id: resolutionId, busId, busNumber, tripId, finding } = resolution;
  const { mutateAsync, isPending } = useReopening(busId);
  const { withId } = useRequestIds();
  const toast = useToast();
  const [dialog, setDialog] = useState<{ refusal?: string }>();

  function reopen(): void {
    mutateAsync(withId({ resolutionId, tripId })).then(
      () => {
        setDialog(undefined);
        toast(words.saved);
      },
      (error) => setDialog({ refusal: unsavedMessage(error) }),
    );
  }

  // A request that has left cannot be called back, so its outcome must be seen.
  function leave(): void {
    if (!isPending) setDialog(undefined);
  }

  return (
    <>
      <Button
        small
        variant="secondary"
        label={words.reopen}
        disabled={disabled}
        onPress={() => setDialog({})}
      />
      {dialog && (
        <ConfirmDialog
          visible
          title={words.reopenQuestion(strings.common.busName(busNumber))}
          message={words.reopenWarning(flags.findings[finding])}
          confirm={{ label: words.reopenConfirm, busy: isPending, onPress: reopen }}
          cancel={{ label: strings.common.cancel, onPress: leave }}
        >
          {dialog.refusal && <Notice tone="danger" message={dialog.refusal} />}
        </ConfirmDialog>
      )}
    </>
  );
}
