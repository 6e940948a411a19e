import { Button, Notice, Sheet } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { strings } from '../../../strings/english';

const words = strings.plans.warning;

/** What the server has to say of a change that it has saved. It stays until it is read. */
export function WarningSheet({
  warnings,
  onClose,
}: {
  warnings: string[];
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet
      title={words.title}
      onClose={onClose}
      footer={<Button label={words.done} onPress={onClose} />}
    >
      <Notice tone="warning" message={warnings.join('\n')} />
    </Sheet>
  );
}
