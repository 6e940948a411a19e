import { useAccount } from '@school-transport/api-client';
import { Button, Screen } from '@school-transport/ui';
import { useLayoutEffect, type ReactElement } from 'react';
import { openSchool, signOut, useSession } from '../../../store/session.store';
import { strings } from '../../../strings';
import { LinkedSchools } from './LinkedSchools';

/** Just after sign-in: goes straight on if the chosen school is the account's, and asks if not. */
export function LinkSchoolScreen(): ReactElement {
  const { data: account } = useAccount();
  const chosenId = useSession((session) => session.school?.id);

  useLayoutEffect(() => {
    const school = account?.schools.find(({ id }) => id === chosenId);
    if (account && school) openSchool(account.id, school);
  }, [account, chosenId]);

  return (
    <Screen
      title={strings.entry.school.linked}
      subtitle={account?.email}
      footer={
        <Button variant="secondary" icon="exit" label={strings.common.signOut} onPress={signOut} />
      }
    >
      <LinkedSchools />
    </Screen>
  );
}
