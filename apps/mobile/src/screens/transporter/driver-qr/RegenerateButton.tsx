import { useRegenerateCode } from '@school-transport/api-client';
import { Button, ConfirmDialog, Notice } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { failureMessage } from '../../../services/failure-message';
import { strings } from '../../../strings';
import { inPair } from '../shared/ButtonPair';

const words = strings.transporter.driverQr;

interface RegenerateButtonProps {
  busId: string;
  disabled: boolean;
  onDone?: () => void;
}

export function RegenerateButton({ busId, disabled, onDone }: RegenerateButtonProps): ReactElement {
  const regenerate = useRegenerateCode(busId);
  const [asking, setAsking] = useState(false);

  function ask(): void {
    regenerate.reset();
    setAsking(true);
  }

  function finish(): void {
    setAsking(false);
    onDone?.();
  }

  // A request that has left cannot be called back, so its outcome must be seen.
  function cancel(): void {
    if (!regenerate.isPending) setAsking(false);
  }

  return (
    <>
      <Button
        variant="secondary"
        label={words.regenerate}
        disabled={disabled}
        onPress={ask}
        style={inPair}
      />
      <ConfirmDialog
        visible={asking}
        danger
        title={words.regenerateTitle}
        message={words.regenerateWarning}
        confirm={{
          label: words.regenerateConfirm,
          busy: regenerate.isPending,
          onPress: () => regenerate.mutate(undefined, { onSuccess: finish }),
        }}
        cancel={{ label: strings.common.cancel, onPress: cancel }}
      >
        {regenerate.error && <Notice tone="danger" message={failureMessage(regenerate.error)} />}
      </ConfirmDialog>
    </>
  );
}
