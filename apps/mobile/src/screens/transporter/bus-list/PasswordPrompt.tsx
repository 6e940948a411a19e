import { useNavigation } from '@react-navigation/native';
import { useAccount } from '@school-transport/api-client';
import { Notice } from '@school-transport/ui';
import { memo, useState, type ReactElement } from 'react';
import { strings } from '../../../strings';

const words = strings.account.password;

/** After enrolment by QR, a password is the only way to sign in again. */
export const PasswordPrompt = memo(function PasswordPrompt(): ReactElement | null {
  const navigation = useNavigation();
  const { data: account } = useAccount();
  const [dismissed, setDismissed] = useState(false);
  if (!account?.canSetPassword || dismissed) return null;
  return (
    <Notice
      icon="key"
      message={words.prompt}
      action={{ label: words.set, onPress: () => navigation.navigate('Password') }}
      dismiss={{ label: strings.common.dismiss, onPress: () => setDismissed(true) }}
    />
  );
});
