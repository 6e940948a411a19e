import type { Trip } from '@school-transport/types';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { tripQueue } from '../../../store/trip-queue.store';
import { AlertsSheet } from '../alerts/AlertsSheet';
import { runOf } from '../step';
import { BoardMenu } from './BoardMenu';
import { ChildChoices } from './ChildChoices';
import { DialogContext, type Dialog } from './dialog-context';
import { DriverNameSheet } from './DriverNameSheet';
import { EndTripSheet } from './EndTripSheet';
import { ExitDialog } from './ExitDialog';
import { GuestSheet } from './GuestSheet';
import { CancelTripDialog, ResumeTripDialog } from './TripDialogs';

/** Taps from before the scan are offered as the board opens. No other dialog opens by itself. */
function openingDialog(): Dialog | null {
  const { view, otherBuses: expired } = tripQueue.state.getState();
  return view?.beforeScan || expired.length > 0 ? { name: 'alerts' } : null;
}

const running = (trip: Trip): boolean => trip.state === 'in_progress';

/** The dialogs that are about a trip, and for how long each makes sense. */
const FITS: Partial<Record<Dialog['name'], (trip: Trip) => boolean>> = {
  // Another phone's End without the empty-bus check leaves this phone's check still to be made.
  end: (trip) => running(trip) || !trip.busCheckedAt,
  cancel: running,
  guest: running,
  resume: (trip) => !running(trip),
};

interface BoardDialogsProps {
  trip: Trip | null;
  /** The trip may have been forgotten, so nothing is to be recorded on it but its end. */
  inDoubt: boolean;
  children: ReactNode;
}

export function BoardDialogs({ trip, inDoubt, children }: BoardDialogsProps): ReactElement {
  const [dialog, show] = useState(openingDialog);
  const close = useCallback(() => show(null), []);
  const marking = trip !== null && running(trip) && !inDoubt;

  // A question about one trip must not stay up for the next, whichever phone closed it.
  const run = trip && runOf(trip);
  const [askedOn, setAskedOn] = useState(run);
  if (askedOn !== run) setAskedOn(run);
  const fits = dialog && FITS[dialog.name];
  if (fits && !(trip && askedOn === run && fits(trip))) show(null);

  const name = dialog?.name;
  return (
    <DialogContext value={show}>
      {children}
      {name === 'menu' && <BoardMenu marking={marking} onClose={close} />}
      {name === 'alerts' && <AlertsSheet onClose={close} />}
      {name === 'exit' && <ExitDialog onClose={close} />}
      {name === 'driverName' && <DriverNameSheet onClose={close} />}
      {name === 'cancel' && <CancelTripDialog onClose={close} />}
      {name === 'resume' && <ResumeTripDialog onClose={close} />}
      {name === 'end' && trip && <EndTripSheet trip={trip} editable={marking} onClose={close} />}
      {dialog?.name === 'guest' && marking && <GuestSheet typed={dialog.typed} onClose={close} />}
      {marking && <ChildChoices direction={trip.direction} />}
    </DialogContext>
  );
}
