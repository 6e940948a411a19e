import { hasCode, useSendFeedback } from '@school-transport/api-client';
import { FEEDBACK_LENGTH, feedbackSchema } from '@school-transport/types';
import { Screen, Text, useToast } from '@school-transport/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { DiscardGuard } from '../../forms/DiscardGuard';
import { FormTextField } from '../../forms/FormTextField';
import { SubmitFooter } from '../../forms/SubmitFooter';
import { useServerForm } from '../../forms/use-server-form';
import { useBack } from '../../hooks/use-back';
import type { ScreenProps } from '../../routes';
import { newId } from '../../services/ids';
import { useSession } from '../../store/session.store';
import { tripQueue } from '../../store/trip-queue.store';
import { strings } from '../../strings';
import { CategoryChips } from './CategoryChips';

const words = strings.feedback;

/** For both roles. A driver's school and bus are known to the server from the session. */
export function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>): ReactElement {
  const driverToken = useSession((session) => session.driverToken) ?? undefined;
  const schoolId = useSession((session) => (driverToken ? undefined : session.school?.id));
  const { mutateAsync, isSuccess: sent, error } = useSendFeedback(driverToken);
  const toast = useToast();
  const [id] = useState(() => newId());
  const form = useServerForm({
    schema: feedbackSchema,
    defaultValues: { text: '', category: null },
    send: (message) => mutateAsync({ ...message, id, schoolId }).then(() => toast(words.sent)),
    doubt: words.maybeSent,
  });
  const typed = useWatch({ control: form.control, name: 'text' }).trim().length;

  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (sent) navigation.goBack();
  }, [sent, navigation]);
  // It is the queue that ends a driver's session, once it is refused too.
  useEffect(() => {
    if (hasCode(error, 'access_revoked')) tripQueue.sync();
  }, [error]);

  return (
    <Screen
      title={words.title}
      back={useBack()}
      footer={<SubmitFooter form={form} label={words.send} icon="send" />}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={words.message}
        hint={words.length(typed, FEEDBACK_LENGTH.min, FEEDBACK_LENGTH.max)}
        multiline
      />
      <Controller
        control={form.control}
        name="category"
        render={({ field }) => <CategoryChips value={field.value} onChange={field.onChange} />}
      />
      <Text variant="caption" ink="quiet">
        {words.notForEmergencies}
      </Text>
      <DiscardGuard
        unsent={typed > 0 && !sent}
        title={words.discard.title}
        message={form.busy || form.inDoubt ? words.discard.maybeSent : words.discard.unsent}
      />
    </Screen>
  );
}
