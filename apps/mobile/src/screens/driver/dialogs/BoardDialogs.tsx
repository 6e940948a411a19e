import type { Trip } from '@school-transport/types';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { tripQueue } from '../../../store/trip-queue.store';
import { AlertsSheet } from '../alerts/AlertsSheet';
import { BoardMenu } from './BoardMenu';
import { CancelTripDialog } from './CancelTripDialog';
import { DialogContext, type Dialog } from './dialog-context';
import { EndTripSheet } from './EndTripSheet';
import { ExitDialog } from './ExitDialog';

/** Taps from before the scan are offered as the board opens. No other dialog opens by itself. */
function openingDialog(): Dialog | null {
  return tripQueue.state.getState().view?.beforeScan ? 'alerts' : null;
}

interface BoardDialogsProps {
  trip: Trip | null;
  children: ReactNode;
}

export function BoardDialogs({ trip, children }: BoardDialogsProps): ReactElement {
  const [dialog, show] = useState(openingDialog);
  const close = useCallback(() => show(null), []);
  const openTrip = trip?.state === 'in_progress' ? trip : null;

  // A question about one trip must not stay up for the next, whichever phone closed it.
  const [tripId, setTripId] = useState(openTrip?.id);
  if (tripId !== openTrip?.id) {
    setTripId(openTrip?.id);
    if (dialog === 'end' || dialog === 'cancel') show(null);
  }

  return (
    <DialogContext value={show}>
      {children}
      {dialog === 'menu' && <BoardMenu onClose={close} />}
      {dialog === 'alerts' && <AlertsSheet onClose={close} />}
      {dialog === 'exit' && <ExitDialog onClose={close} />}
      {dialog === 'end' && openTrip && <EndTripSheet trip={openTrip} onClose={close} />}
      {dialog === 'cancel' && openTrip && <CancelTripDialog trip={openTrip} onClose={close} />}
    </DialogContext>
  );
}
