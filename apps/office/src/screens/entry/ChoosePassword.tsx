import { useKeepPassword } from '@school-transport/api-client';
import type { Account } from '@school-transport/types';
import { Button, Notice, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { messageOf } from '../../services/api';
import { entry } from '../../strings/entry';
import { EntryCard } from './EntryCard';
import { PasswordForm } from './PasswordForm';

export function ChoosePassword({ account }: { account: Account }): ReactElement {
  const keep = useKeepPassword();
  return (
    <EntryCard title={entry.choosePassword}>
      <Text>{entry.signInAs(account.email)}</Text>
      <PasswordForm invited />
      {keep.error && <Notice tone="danger" message={messageOf(keep.error)} />}
      {!account.needsPassword && (
        <Button
          small
          variant="quiet"
          label={entry.keepPassword}
          busy={keep.isPending}
          onPress={() => keep.mutate()}
        />
      )}
    </EntryCard>
  );
}
