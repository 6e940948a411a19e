import { queryKeys, useAccount } from '@school-transport/api-client';
import { Card, ListRow, Screen } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { useBack } from '../../../hooks/use-back';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings/english';
import { useLive } from '../live/use-live';
import { Freshness } from '../shared/Freshness';
import { NotLoaded } from '../shared/NotLoaded';
import { isOutOfReach, shownData } from '../shared/query-state';
import { MailSettings } from './MailSettings';
import { SchoolsSection } from './SchoolsSection';
import { SecuritySettings } from './SecuritySettings';
import { SignOutButton } from './SignOutButton';

const words = strings.account;

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const query = useAccount();
  useLive(queryKeys.account);
  const account = shownData(query);
  return (
    <Screen
      title={words.title}
      back={useBack()}
      pinned={<Freshness query={query} />}
      footer={<SignOutButton />}
    >
      {account ? (
        <>
          <Card flush>
            <ListRow icon="account" title={account.email} subtitle={words.role} />
          </Card>
          <SchoolsSection schools={account.schools} />
          <SecuritySettings account={account} readOnly={isOutOfReach(query)} />
          <MailSettings />
        </>
      ) : (
        <NotLoaded error={query.error} onRetry={query.refetch} />
      )}
      <Card flush>
        <ListRow
          icon="feedback"
          title={strings.feedback.title}
          onPress={() => navigation.navigate('Feedback')}
        />
      </Card>
    </Screen>
  );
}
