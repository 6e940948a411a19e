import { useNavigation } from '@react-navigation/native';
import type { Account } from '@school-transport/types';
import { ListRow, ToggleRow, useLargeText } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { strings } from '../../../strings/english';
import { Section } from './Section';

const words = strings.account;
const { password, twoFactor } = words;

interface SecuritySettingsProps {
  account: Account;
  readOnly: boolean;
}

export function SecuritySettings({ account, readOnly }: SecuritySettingsProps): ReactElement {
  const navigation = useNavigation();
  const largeText = useLargeText();
  const { twoFactorEnabled, needsPassword } = account;
  const state = twoFactorEnabled ? twoFactor.on : twoFactor.off;
  return (
    <Section title={words.security}>
      <ToggleRow
        icon="shield"
        title={largeText ? twoFactor.briefTitle : twoFactor.title}
        subtitle={needsPassword ? twoFactor.needsPassword : state}
        value={twoFactorEnabled}
        disabled={readOnly || needsPassword}
        onChange={(on) => navigation.navigate(on ? 'TwoFactorOn' : 'TwoFactorOff')}
      />
      <ListRow
        divided
        icon="key"
        title={account.canSetPassword ? password.set : password.change}
        subtitle={readOnly ? words.needsConnection : undefined}
        onPress={readOnly ? undefined : () => navigation.navigate('Password')}
      />
    </Section>
  );
}
