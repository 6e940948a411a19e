import { queryKeys, useCheckMail, useSetCheckMail } from '@school-transport/api-client';
import { ToggleRow, useToast } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { failureMessage } from '../../../services/failure-message';
import { strings } from '../../../strings/english';
import { useLive } from '../live/use-live';
import { shownData } from '../shared/query-state';
import { Section } from './Section';

const words = strings.account.mail;

export function MailSettings(): ReactElement | null {
  const query = useCheckMail();
  useLive(queryKeys.checkMail);
  const { mutate, isPending, variables } = useSetCheckMail();
  const toast = useToast();
  const choice = isPending ? variables : shownData(query);
  if (!choice) return null;
  return (
    <Section title={words.title}>
      <ToggleRow
        icon="mail"
        title={words.check}
        subtitle={words.actNow}
        value={choice.on}
        disabled={isPending || query.isError}
        onChange={(on) => mutate({ on }, { onError: (error) => toast(failureMessage(error)) })}
      />
    </Section>
  );
}
