import { isForgotten, toInstant } from '@school-transport/rules';
import { Screen } from '@school-transport/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { useNow } from '../../hooks/use-now';
import { keepInSync } from '../../services/keep-in-sync';
import { tripQueue, useTripQueue } from '../../store/trip-queue.store';
import { useSession } from '../../store/session.store';
import { useTapFeedback } from './alerts/use-tap-feedback';
import { BetweenTrips } from './BetweenTrips';
import { BoardDialogs } from './dialogs/BoardDialogs';
import { ForgottenTrip } from './ForgottenTrip';
import { RunningTrip } from './RunningTrip';
import { todayOn } from './today';
import { isOpen, useBoard } from './use-board';

export function TripBoardScreen(): ReactElement {
  const driverToken = useSession((session) => session.driverToken);
  const open = useTripQueue(isOpen);
  useEffect(() => (driverToken ? keepInSync(tripQueue, driverToken) : undefined), [driverToken]);
  return (
    <Screen scroll={false} testID="trip-board">
      {open && <TripBoard />}
    </Screen>
  );
}

function TripBoard(): ReactElement {
  const now = useNow(tripQueue);
  const today = useBoard(({ board }) => todayOn(board, now));
  const [stillRunningAt, setStillRunningAt] = useState<string>();
  useTapFeedback(today.trip?.id);

  function content(): ReactElement {
    const { trip } = today;
    if (trip?.state !== 'in_progress') return <BetweenTrips key={trip?.id} today={today} />;
    // "Still running" holds for as long as a new trip would, and is then asked again.
    const vouchedFor = stillRunningAt && !isForgotten({ ...trip, startedAt: stillRunningAt }, now);
    if (vouchedFor || !isForgotten(trip, now)) return <RunningTrip key={trip.id} trip={trip} />;
    const vouch = (): void => setStillRunningAt(toInstant(tripQueue.now()));
    return <ForgottenTrip trip={trip} onStillRunning={vouch} />;
  }

  return <BoardDialogs trip={today.trip}>{content()}</BoardDialogs>;
}
