import { useNavigation } from '@react-navigation/native';
import { hasCode, useSendFeedback } from '@school-transport/api-client';
import { FEEDBACK_LENGTH, feedbackSchema, type School } from '@school-transport/types';
import { Caption, Chips, Screen, useToast } from '@school-transport/ui';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { DiscardGuard } from '../../forms/DiscardGuard';
import { FormTextField } from '../../forms/FormTextField';
import { SubmitFooter } from '../../forms/SubmitFooter';
import { useServerForm } from '../../forms/use-server-form';
import { useBack } from '../../hooks/use-back';
import { newId } from '../../services/ids';
import { useFeedbackDraft, type FeedbackDraft } from '../../store/feedback-draft.store';
import { useSession } from '../../store/session.store';
import { tripQueue } from '../../store/trip-queue.store';
import { strings } from '../../strings';

const words = strings.feedback;

interface FeedbackFormProps {
  author: FeedbackDraft['author'];
  driverToken?: string;
  /** The schools that a transporter's message may be about. */
  schools?: School[];
}

function firstDraft(author: FeedbackDraft['author']): FeedbackDraft {
  const { draft } = useFeedbackDraft.getState();
  return author && draft?.author === author
    ? draft
    : { author, id: newId(), text: '', category: null };
}

/** In the driver's language: the schema's own messages are only in English. */
function faultOf(typed: number): string {
  const { min, max } = FEEDBACK_LENGTH;
  if (typed < min) return words.tooShort(min);
  return typed > max ? words.tooLong(max) : words.notStorable;
}

export function FeedbackForm({
  author,
  driverToken,
  schools = [],
}: FeedbackFormProps): ReactElement {
  const navigation = useNavigation();
  const { mutateAsync, isSuccess: sent, error } = useSendFeedback(driverToken);
  const toast = useToast();
  const [{ id, text, category }] = useState(() => firstDraft(author));
  const [chosenSchool, chooseSchool] = useState<string>();
  const schoolId = chosenSchool ?? schools[0]?.id;
  const form = useServerForm({
    schema: feedbackSchema,
    defaultValues: { text, category },
    send: (message) => mutateAsync({ ...message, id, schoolId }).then(() => toast(words.sent)),
    doubt: words.maybeSent,
  });
  // In code points, as the schema counts them.
  const typed = [...useWatch({ control: form.control, name: 'text' }).trim()].length;
  const unsent = typed > 0 && !sent;

  // The end of a session closes this screen with no Discard question, so the draft is kept.
  const keepDraft = useEffectEvent(() => {
    if (unsent) useFeedbackDraft.setState({ draft: { ...form.getValues(), id, author } });
  });
  useEffect(() => {
    useFeedbackDraft.setState({ draft: null });
    return useSession.subscribe(({ notice }) => notice && keepDraft());
  }, []);
  // In an effect, so that `DiscardGuard` has been switched off by the time the screen is left.
  useEffect(() => {
    if (sent) navigation.goBack();
  }, [sent, navigation]);
  // Only the queue ends a driver's session. A sync makes it meet the same refusal.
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
        error={form.formState.errors.text && faultOf(typed)}
        multiline
      />
      {schools.length > 1 && (
        <Chips
          label={words.school}
          chips={schools.map((school) => ({
            label: school.name,
            selected: school.id === schoolId,
            onChange: () => chooseSchool(school.id),
          }))}
        />
      )}
      <Controller
        control={form.control}
        name="category"
        render={({ field }) => (
          <Chips
            label={words.category}
            chips={Object.entries(words.categories).map(([value, label]) => ({
              label,
              selected: value === field.value,
              onChange: (on) => field.onChange(on ? value : null),
            }))}
          />
        )}
      />
      <Caption>{words.notForEmergencies}</Caption>
      <DiscardGuard
        unsent={unsent}
        title={words.discard.title}
        message={form.busy || form.inDoubt ? words.discard.maybeSent : words.discard.unsent}
      />
    </Screen>
  );
}
