import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useAccount } from '@school-transport/api-client';
import { IconButton, Screen } from '@school-transport/ui';
import { useLayoutEffect, type ReactElement } from 'react';
import { useFlagLink } from '../../../store/flag-link.store';
import { openSchool, useSession } from '../../../store/session.store';
import { strings } from '../../../strings';
import { SignOutButton } from '../../transporter/account/SignOutButton';
import { LinkedSchools } from './LinkedSchools';

/** Goes straight on if the chosen school is the account's, and asks if not. */
export function OwnSchoolStep(): ReactElement {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { data: account } = useAccount();
  const linkedId = useFlagLink(({ link }) => link?.school);
  const chosenId = useSession((session) => linkedId ?? session.school?.id);

  useLayoutEffect(() => {
    const school = account?.schools.find(({ id }) => id === chosenId);
    if (focused && account && school) openSchool(account.id, school);
  }, [account, chosenId, focused]);

  return (
    <Screen
      title={strings.entry.school.linked}
      subtitle={account?.email}
      actions={
        <IconButton
          icon="feedback"
          label={strings.feedback.title}
          onPress={() => navigation.navigate('Feedback')}
        />
      }
      footer={<SignOutButton />}
    >
      <LinkedSchools />
    </Screen>
  );
}
