import { Button } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { strings } from '../../../strings';
import { MatchDialog, type Guest } from './MatchDialog';

export function UnmatchButton({
  guest,
  disabled,
}: {
  guest: Guest;
  disabled: boolean;
}): ReactElement {
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <>
      <Button
        small
        variant="secondary"
        label={strings.transporter.correcting.unmatch}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      {asking && <MatchDialog guest={guest} child={null} onDone={close} onCancel={close} />}
    </>
  );
}
