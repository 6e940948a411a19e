import { Button, Notice, type IconName } from '@school-transport/ui';
import type { ReactElement } from 'react';
import type { Submission } from './use-server-form';

interface SubmitFooterProps {
  form: Submission;
  label: string;
  icon?: IconName;
  /** The server is out of reach, so what the form was filled in against may be out of date. */
  offline?: boolean;
}

/** A form's button. A refusal shows right above it, where the user has just tapped. */
export function SubmitFooter({ form, label, icon, offline }: SubmitFooterProps): ReactElement {
  return (
    <>
      {form.refusal ? <Notice tone="danger" message={form.refusal} /> : null}
      <Button label={label} icon={icon} busy={form.busy} disabled={offline} onPress={form.submit} />
    </>
  );
}
