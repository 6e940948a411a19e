import type { Trip } from '@school-transport/types';
import { ConfirmDialog, Notice, Sheet } from '@school-transport/ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { TripResult } from '../../../services/trip-queue';
import { tripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import { rememberStep } from '../habits.store';
import { useBoard } from '../use-board';
import { useTripCommand } from '../use-trip-command';
import { OtherPhones } from './EndCaveats';

interface DialogProps {
  onClose: () => void;
}

interface TripDialogProps extends DialogProps {
  words: { title: string; message: string; confirm: string; keep: string };
  danger?: boolean;
  command: () => Promise<TripResult>;
  children?: ReactNode;
}

function TripDialog({ words, danger, command, onClose, children }: TripDialogProps): ReactElement {
  const { failure, follow } = useTripCommand(onClose);
  return (
    <ConfirmDialog
      danger={danger}
      title={words.title}
      message={words.message}
      confirm={{ label: words.confirm, onPress: () => follow(command()) }}
      cancel={{ label: words.keep, onPress: onClose }}
    >
      {children}
      {failure && <Notice tone="danger" message={failure} />}
    </ConfirmDialog>
  );
}

export function CancelTripDialog({ onClose }: DialogProps): ReactElement {
  const words = strings.driver.cancel;
  useEffect(() => tripQueue.sync(), []);
  return (
    <TripDialog danger words={words} command={() => tripQueue.cancel()} onClose={onClose}>
      <OtherPhones />
    </TripDialog>
  );
}

export function WrongWayDialog({ trip, onClose }: DialogProps & { trip: Trip }): ReactElement {
  const { wrongWay } = strings.driver;
  const refusal = useBoard(({ view }) => view.switchRefusal);
  useEffect(() => tripQueue.sync(), []);
  if (refusal) {
    return (
      <Sheet title={wrongWay.title} onClose={onClose}>
        <Notice tone="warning" message={strings.refusal(refusal)} />
      </Sheet>
    );
  }

  function change(): Promise<TripResult> {
    rememberStep(null);
    return tripQueue.switchDirection();
  }

  const confirm = wrongWay.confirm[trip.direction === 'to_school' ? 'from_school' : 'to_school'];
  return (
    <TripDialog words={{ ...wrongWay, confirm }} command={change} onClose={onClose}>
      <OtherPhones />
    </TripDialog>
  );
}

export function ResumeTripDialog({ onClose }: DialogProps): ReactElement {
  const words = strings.driver.resume;
  return <TripDialog words={words} command={() => tripQueue.resume()} onClose={onClose} />;
}
