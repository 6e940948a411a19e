import { Sheet } from '@school-transport/ui';
import type { ReactElement } from 'react';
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
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
