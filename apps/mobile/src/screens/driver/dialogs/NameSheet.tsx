import { Sheet } from '@school-transport/ui';
import { useEffect, type ReactElement } from 'react';
import { FormTextField } from '../../../forms/FormTextField';
import { SubmitFooter } from '../../../forms/SubmitFooter';
import type { ServerForm } from '../../../forms/use-server-form';
import { strings } from '../../../strings';

interface NameSheetProps {
  form: ServerForm<{ name: string }>;
  words: { title: string; label: string; submit: string };
  hint: string;
  onClose: () => void;
}

/** Asks for one name, with its button above the keyboard. */
export function NameSheet({ form, words, hint, onClose }: NameSheetProps): ReactElement {
  const { setFocus } = form;
  // Later than `autoFocus`, which loses to the closing sheet as it hands the focus back.
  useEffect(() => {
    const timer = setTimeout(() => setFocus('name'));
    return () => clearTimeout(timer);
  }, [setFocus]);
  return (
    <Sheet
      visible
      title={words.title}
      closeLabel={strings.common.close}
      onClose={onClose}
      footer={<SubmitFooter form={form} label={words.submit} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={words.label}
        hint={hint}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
