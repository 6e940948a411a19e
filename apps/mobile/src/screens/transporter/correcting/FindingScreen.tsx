import type { Finding } from '@school-transport/types';
import { CheckRow, Screen, space } from '@school-transport/ui';
import type { ReactElement, ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DiscardGuard } from '../../../forms/DiscardGuard';
import { FormTextField } from '../../../forms/FormTextField';
import { SubmitFooter } from '../../../forms/SubmitFooter';
import { useBack } from '../../../hooks/use-back';
import { strings } from '../../../strings';
import { Heading } from '../shared/Heading';
import { useLeaveOnceSaved, type FindingForm } from './use-finding-form';

const { correcting: words, flags } = strings.transporter;

interface FindingScreenProps {
  title: string;
  subtitle: string;
  form: FindingForm;
  /** With none, there is nothing left to save. */
  findings: Finding[];
  /** The one among them that stands for taking a resolution back. */
  reopening?: Finding;
  saved: boolean;
  offline: boolean;
  pinned: ReactNode;
  /** What the finding is about. */
  children: ReactNode;
}

/** The form that both resolves a flag and corrects a record. */
export function FindingScreen({
  form,
  findings,
  reopening,
  saved,
  offline,
  children,
  ...screen
}: FindingScreenProps): ReactElement {
  const { control, formState } = form;
  const { field } = useController({ control, name: 'finding' });
  const typed = useWatch({ control, name: 'note' }).trim() !== '';
  const open = findings.length > 0;
  // A choice that is missing may be off the screen, so it is named above the button.
  const missing = formState.errors.childIds ?? formState.errors.finding;
  const submission = { ...form, refusal: missing?.message ?? form.refusal };
  useLeaveOnceSaved(saved);

  return (
    <Screen
      {...screen}
      back={useBack()}
      footer={open && <SubmitFooter form={submission} label={words.save} offline={offline} />}
    >
      {children}
      {open && (
        <View role="radiogroup" aria-label={words.what} style={styles.choices}>
          <Heading>{words.what}</Heading>
          {findings.map((finding) => (
            <CheckRow
              key={finding}
              radio
              label={finding === reopening ? words.reopenChoice : flags.findings[finding]}
              checked={finding === field.value}
              onChange={() => field.onChange(finding)}
            />
          ))}
        </View>
      )}
      {(open || typed) && (
        <FormTextField
          control={control}
          name="note"
          label={words.note}
          hint={words.noteHelp}
          multiline
        />
      )}
      <DiscardGuard
        unsent={typed && !saved}
        title={words.discardTitle}
        message={form.busy || form.inDoubt ? words.perhapsSaved : words.unsaved}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
