import { Button, Notice, Text, type IconName } from '@school-transport/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { messageOf } from '../services/api';
import { closeDialog, openDialog } from '../store/dialog.store';
import { common } from '../strings/common';
import { Form } from './Form';
import { Row } from './layout';

/** A dialog that only has to be read. */
export function inform(title: string, content: ReactNode): void {
  openDialog(
    title,
    <>
      {content}
      <Row>
        <Button small label={common.close} onPress={closeDialog} />
      </Row>
    </>,
  );
}

/** Shows the warnings that came with a saved change, if there are any. */
export function showWarnings({ warnings }: { warnings: string[] }): void {
  if (warnings.length === 0) return;
  inform(
    common.saved,
    warnings.map((warning) => <Notice key={warning} tone="warning" message={warning} />),
  );
}

interface Confirmation {
  title: string;
  message: string;
  label: string;
  onConfirm: () => Promise<unknown>;
}

export function askFirst({ title, message, label, onConfirm }: Confirmation): void {
  openDialog(
    title,
    <Form danger defaults={{}} send={onConfirm} submitLabel={label}>
      <Text>{message}</Text>
    </Form>,
  );
}

interface ActionProps {
  label: string;
  icon?: IconName;
  variant?: 'primary' | 'secondary' | 'quiet';
  onPress: () => unknown;
}

/** A small button. It is busy until `onPress` has finished, and shows the error if it fails. */
export function Action({ onPress, variant = 'secondary', ...button }: ActionProps): ReactElement {
  const { mutate, isPending } = useMutation({
    mutationFn: async () => onPress(),
    onError: (error) => inform(button.label, <Notice tone="danger" message={messageOf(error)} />),
  });
  return <Button small variant={variant} busy={isPending} onPress={() => mutate()} {...button} />;
}
