import { Button, Notice, type IconName } from '@school-transport/ui';
import type { ReactElement } from 'react';
import type { Submission } from './use-server-form';

interface SubmitFooterProps {
  form: Submission;
  label: string;
  icon?: IconName;
}

/** A form's button. A refusal shows right above it, where the user has just tapped. */
export function SubmitFooter({ form, label, icon }: SubmitFooterProps): ReactElement {
  return (
    <>
      {form.refusal ? <Notice tone="danger" message={form.refusal} /> : null}
      <Button label={label} icon={icon} busy={form.busy} onPress={form.submit} />
    </>
  );
}
