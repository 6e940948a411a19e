import { useRegenerateCode } from '@school-transport/api-client';
import { Button, ConfirmDialog, Notice } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import type { RouteParams } from '../../../routes';
import { failureMessage } from '../../../services/failure-message';
import { strings } from '../../../strings/english';
import { inPair } from '../shared/ButtonPair';

const words = strings.transporter.driverQr;
const { common } = strings;
const { busName } = common;

interface RegenerateButtonProps {
  bus: RouteParams['DriverQr'];
  disabled: boolean;
  onDone?: () => void;
}

export function RegenerateButton({ bus, disabled, onDone }: RegenerateButtonProps): ReactElement {
  const [asking, setAsking] = useState(false);

  function finish(): void {
    setAsking(false);
    onDone?.();
  }

  return (
    <>
      <Button
        variant="secondary"
        label={words.regenerate}
        disabled={disabled}
        onPress={() => setAsking(true)}
        style={inPair}
      />
      {asking && <RegenerateDialog bus={bus} onDone={finish} onCancel={() => setAsking(false)} />}
    </>
  );
}

interface RegenerateDialogProps {
  bus: RouteParams['DriverQr'];
  onDone: () => void;
  onCancel: () => void;
}

function RegenerateDialog({ bus, onDone, onCancel }: RegenerateDialogProps): ReactElement {
  const { mutate, isPending, error, inDoubt } = useRegenerateCode(bus.busId);

  return (
    <ConfirmDialog
      danger
      title={words.regenerateTitle(busName(bus.busNumber), bus.schoolName)}
      message={words.regenerateWarning}
      confirm={{
        label: inDoubt ? common.tryAgain : words.regenerateConfirm,
        busy: isPending,
        onPress: () => mutate(undefined, { onSuccess: onDone }),
      }}
      cancel={{ label: inDoubt ? common.close : common.cancel, onPress: onCancel }}
    >
      {error && (
        <Notice
          tone="danger"
          title={inDoubt ? words.maybeRegenerated : undefined}
          message={failureMessage(error)}
        />
      )}
    </ConfirmDialog>
  );
}
