import type { Trip } from '@school-transport/types';
import { ConfirmDialog, Notice } from '@school-transport/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { tripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import { closingFailure } from './closing';

const words = strings.driver.cancel;

interface CancelTripDialogProps {
  trip: Trip;
  onClose: () => void;
}

export function CancelTripDialog({ onClose }: CancelTripDialogProps): ReactElement {
  const cancel = useMutation({ mutationFn: () => tripQueue.cancel() });
  return (
    <ConfirmDialog
      visible
      danger
      title={words.title}
      message={words.message}
      confirm={{ label: words.cancel, busy: cancel.isPending, onPress: () => cancel.mutate() }}
      cancel={{ label: words.keep, onPress: onClose }}
    >
      {cancel.error && <Notice tone="danger" message={closingFailure(cancel.error)} />}
    </ConfirmDialog>
  );
}
