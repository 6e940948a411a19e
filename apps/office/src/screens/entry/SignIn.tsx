import { staffQr } from '@school-transport/rules';
import {
  challengeAnswerSchema,
  credentialsSchema,
  type SignInReply,
} from '@school-transport/types';
import { Button, Text } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { v4 as newId } from 'uuid';
import { Field, PasswordField } from '../../components/fields';
import { Form } from '../../components/Form';
import { api, signOut } from '../../services/api';
import { useSession } from '../../store/session.store';
import { entry } from '../../strings/entry';
import { EntryCard } from './EntryCard';

/** Takes the invitation's code out of the address and the tab's history. */
function leaveInvitation(): void {
  location.replace('#start');
}

/** With `invitation`, a link's code stands in for the password. */
export function SignIn({ invitation }: { invitation?: string }): ReactElement {
  // The id lets a code whose reply was lost be sent again.
  const [waiting, setWaiting] = useState<{ challenge: string; id: string }>();

  function proceed(reply: SignInReply): void {
    if ('challenge' in reply) return setWaiting({ challenge: reply.challenge, id: newId() });
    signOut();
    useSession.setState({ tokens: reply });
    if (invitation !== undefined) leaveInvitation();
  }

  if (waiting) {
    const answer = ({ code }: { code: string }): Promise<void> =>
      api.auth.answerChallenge(challengeAnswerSchema.parse({ ...waiting, code })).then(proceed);
    return (
      <EntryCard title={entry.twoFactor}>
        <Form key="code" defaults={{ code: '' }} send={answer} submitLabel={entry.signIn}>
          <Field
            name="code"
            label={entry.code}
            hint={entry.codeHint}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
        </Form>
        <Button
          small
          variant="quiet"
          label={entry.startAgain}
          onPress={() => setWaiting(undefined)}
        />
      </EntryCard>
    );
  }
  if (invitation !== undefined) {
    // It waits for a click, because mail scanners open links and this one works only once.
    const accept = (): Promise<void> => api.auth.enrol({ qr: staffQr(invitation) }).then(proceed);
    return (
      <EntryCard title={entry.title}>
        <Form defaults={{}} send={accept} submitLabel={entry.accept}>
          <Text>{entry.invited}</Text>
        </Form>
        <Button small variant="quiet" label={entry.withPassword} onPress={leaveInvitation} />
      </EntryCard>
    );
  }
  return (
    <EntryCard title={entry.title}>
      <Form
        defaults={{ email: '', password: '' }}
        send={(values) => api.auth.signIn(credentialsSchema.parse(values)).then(proceed)}
        submitLabel={entry.signIn}
      >
        <Field
          name="email"
          label={entry.email}
          inputMode="email"
          autoComplete="username"
          autoFocus
        />
        <PasswordField name="password" label={entry.password} />
      </Form>
      <Text variant="caption" ink="quiet">
        {entry.forgotten}
      </Text>
    </EntryCard>
  );
}
