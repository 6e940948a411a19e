import { ConfirmDialog, Notice } from '@school-transport/ui';
import type { ReactElement } from 'react';
import type { TripResult } from '../../../services/trip-queue';
import { tripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import { useTripCommand } from '../use-trip-command';

interface DialogProps {
  onClose: () => void;
}

interface TripDialogProps extends DialogProps {
  words: { title: string; message: string; confirm: string; keep: string };
  danger?: boolean;
  command: () => Promise<TripResult>;
}

function TripDialog({ words, danger, command, onClose }: TripDialogProps): ReactElement {
  const { failure, run } = useTripCommand(onClose);
  return (
    <ConfirmDialog
      visible
      danger={danger}
      title={words.title}
      message={words.message}
      confirm={{ label: words.confirm, onPress: () => run(command()) }}
      cancel={{ label: words.keep, onPress: onClose }}
    >
      {failure && <Notice tone="danger" message={failure} />}
    </ConfirmDialog>
  );
}

export function CancelTripDialog({ onClose }: DialogProps): ReactElement {
  const words = strings.driver.cancel;
  return <TripDialog danger words={words} command={() => tripQueue.cancel()} onClose={onClose} />;
}

export function ResumeTripDialog({ onClose }: DialogProps): ReactElement {
  const words = strings.driver.resume;
  return <TripDialog words={words} command={() => tripQueue.resume()} onClose={onClose} />;
}
