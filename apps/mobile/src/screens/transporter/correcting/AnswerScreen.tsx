import { useNavigation } from '@react-navigation/native';
import { Announced, CheckRow, Screen, space, Text, useToast } from '@school-transport/ui';
import { Fragment, useEffect, type ReactElement, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DiscardGuard } from '../../../forms/DiscardGuard';
import { FormTextField } from '../../../forms/FormTextField';
import { SubmitFooter } from '../../../forms/SubmitFooter';
import { useBack } from '../../../hooks/use-back';
import { strings } from '../../../strings/english';
import { Heading } from '../shared/Heading';
import { useTwoColumns } from '../shared/SplitList';
import type { AnswerForm } from './answer-form';
import type { Choice } from './choices';

const words = strings.transporter.correcting;

interface AnswerScreenProps {
  title: string;
  subtitle?: string;
  form: AnswerForm;
  /** With none, there is nothing left to save. */
  choices: Choice[];
  /** More questions about the choice that has been made. */
  followUp?: ReactNode;
  saved: boolean;
  offline: boolean;
  pinned: ReactNode;
  /** What is being answered. */
  children: ReactNode;
}

/** The form that both answers a flag and corrects a record. */
export function AnswerScreen({
  form,
  choices,
  followUp,
  saved,
  offline,
  children,
  ...screen
}: AnswerScreenProps): ReactElement {
  const { control, formState } = form;
  const { field } = useController({ control, name: 'finding' });
  const typed = useWatch({ control, name: 'note' }).trim() !== '';
  const open = choices.length > 0;
  const beside = useTwoColumns();
  const chosen = choices.find(({ finding }) => finding === field.value);
  // A choice that is missing may be off the screen, so it is named above the button.
  const submission = { ...form, refusal: formState.errors.finding?.message ?? form.refusal };
  useLeaveOnceSaved(saved);

  return (
    <Screen
      {...screen}
      wide
      back={useBack()}
      footer={
        open && (
          <>
            {chosen?.result && (
              <Announced role="status" message={chosen.result}>
                <Text variant="compact">{chosen.result}</Text>
              </Announced>
            )}
            <SubmitFooter form={submission} label={words.save} offline={offline} />
          </>
        )
      }
    >
      <View style={[styles.parts, beside && styles.beside]}>
        <View style={[styles.stack, beside && styles.half]}>{children}</View>
        <View style={[styles.parts, beside && styles.half]}>
          {open && (
            <View role="radiogroup" aria-label={words.what} style={styles.stack}>
              <Heading>{words.what}</Heading>
              {choices.map((choice) => (
                <Fragment key={choice.finding}>
                  <CheckRow
                    radio
                    label={choice.label}
                    checked={choice === chosen}
                    onChange={() => field.onChange(choice.finding)}
                  />
                  {choice === chosen && followUp}
                </Fragment>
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
        </View>
      </View>
      <DiscardGuard
        unsent={typed && !saved}
        title={words.discardTitle}
        message={form.busy || form.inDoubt ? words.perhapsSaved : words.unsaved}
      />
    </Screen>
  );
}

/** In an effect, so that `DiscardGuard` has been switched off by the time the screen is left. */
function useLeaveOnceSaved(saved: boolean): void {
  const navigation = useNavigation();
  const toast = useToast();
  useEffect(() => {
    if (!saved) return;
    toast(words.saved);
    navigation.goBack();
  }, [saved, navigation, toast]);
}

const styles = StyleSheet.create({
  parts: { gap: space.lg },
  stack: { gap: space.sm },
  beside: { flexDirection: 'row' },
  half: { flex: 1 },
});
