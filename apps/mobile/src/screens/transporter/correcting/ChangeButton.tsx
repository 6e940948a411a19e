import { Button, useToast } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { inPair } from '../shared/ButtonPair';
import { unsavedMessage } from './requests';
import { useChange, type SendChange } from './use-change';

interface ChangeButtonProps {
  label: string;
  send: SendChange;
  /** Said once it is made. */
  done?: string;
  variant?: 'primary' | 'secondary';
  disabled: boolean;
}

/** Makes a change with one tap. The outcome is a toast, since the button may be gone by then. */
export function ChangeButton({ send, done, ...button }: ChangeButtonProps): ReactElement {
  const { make, busy } = useChange(send);
  const toast = useToast();
  function press(): void {
    make().then(
      () => done && toast(done),
      (error) => toast(unsavedMessage(error)),
    );
  }
  return <Button {...button} small busy={busy} onPress={press} style={inPair} />;
}
