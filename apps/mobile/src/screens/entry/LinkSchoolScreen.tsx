import { useAccount } from '@school-transport/api-client';
import { useState, type ReactElement } from 'react';
import { OwnSchoolStep } from './school/OwnSchoolStep';
import { PasswordStep } from './sign-in/PasswordStep';

/** Between sign-in and the Bus List: a password after a school QR, then one of the account's schools. */
export function LinkSchoolScreen(): ReactElement {
  const { data: account } = useAccount();
  // Decided once, so that the step is still there to say that its password was saved.
  const [settingPassword, setSettingPassword] = useState<boolean>();
  if (account && settingPassword === undefined) setSettingPassword(account.canSetPassword);

  if (!account || !settingPassword) return <OwnSchoolStep />;
  return <PasswordStep account={account} onDone={() => setSettingPassword(false)} />;
}
