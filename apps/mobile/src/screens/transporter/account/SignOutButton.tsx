import { useAccount } from '@school-transport/api-client';
import { Button, ConfirmDialog } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { signOut } from '../../../store/session.store';
import { strings } from '../../../strings/english';

const words = strings.account.signOut;

/** Asks first unless this session is known to have a password behind it. */
export function SignOutButton({ quiet }: { quiet?: boolean }): ReactElement {
  const { data: account } = useAccount();
  const [asking, setAsking] = useState(false);
  const knowsPassword = account?.canSetPassword === false;
  return (
    <>
      <Button
        variant={quiet ? 'quiet' : 'secondary'}
        icon="exit"
        label={strings.common.signOut}
        onPress={() => (knowsPassword ? void signOut() : setAsking(true))}
      />
      {asking && (
        <ConfirmDialog
          danger
          {...(account?.needsPassword ? words.noPassword : words.unsure)}
          confirm={{ label: words.confirm, onPress: () => void signOut() }}
          cancel={{ label: words.cancel, onPress: () => setAsking(false) }}
        />
      )}
    </>
  );
}
