import { defaultDirection, isForgotten, schoolDay, toInstant } from '@school-transport/rules';
import { Screen } from '@school-transport/ui';
// A module is run when it is first used, which for this one would be within the first tap.
import 'expo-haptics';
import { useEffect, useState, type ReactElement } from 'react';
import { useNow } from '../../hooks/use-now';
import { keepInSync } from '../../services/keep-in-sync';
import { useSession } from '../../store/session.store';
import { tripQueue, useTripQueue } from '../../store/trip-queue.store';
import { BetweenTrips } from './BetweenTrips';
import { BoardDialogs } from './dialogs/BoardDialogs';
import { ForgottenTrip } from './ForgottenTrip';
import { loadHabits, useHabits } from './habits.store';
import { RunningTrip } from './RunningTrip';
import { runOf } from './step';
import { useTapFeedback } from './taps/use-tap-feedback';
import { isOpen, useBoard } from './use-board';

export function TripBoardScreen(): ReactElement {
  const driverToken = useSession((session) => session.driverToken);
  const open = useTripQueue(isOpen);
  // Rows drawn before the step is known could take a tap for the wrong one.
  const loaded = useHabits((habits) => habits.loaded);
  useEffect(() => void loadHabits(), []);
  useEffect(() => (driverToken ? keepInSync(tripQueue, driverToken) : undefined), [driverToken]);
  return (
    <Screen scroll={false} testID="trip-board">
      {open && loaded && <TripBoard />}
    </Screen>
  );
}

function TripBoard(): ReactElement {
  const now = useNow(tripQueue);
  const trip = useBoard(({ board }) => board.trip);
  const offset = useBoard(({ board }) => board.school.utcOffsetMinutes);
  const [vouched, setVouched] = useState<{ run: string; at: string }>();
  const run = trip ? runOf(trip) : undefined;
  useTapFeedback(run);

  // "Still running" holds for as long as a new trip would, and is then asked again.
  const inDoubt =
    trip !== null &&
    isForgotten(vouched?.run === run && vouched ? { ...trip, startedAt: vouched.at } : trip, now);

  function content(): ReactElement {
    if (trip?.state !== 'in_progress') {
      return <BetweenTrips key={run} trip={trip} usual={defaultDirection(now, offset)} now={now} />;
    }
    if (inDoubt) {
      const vouch = (): void => setVouched({ run: runOf(trip), at: toInstant(tripQueue.now()) });
      return <ForgottenTrip trip={trip} now={now} onStillRunning={vouch} />;
    }
    return <RunningTrip key={run} trip={trip} otherDay={trip.date !== schoolDay(now, offset)} />;
  }

  return (
    <BoardDialogs trip={trip} inDoubt={inDoubt}>
      {content()}
    </BoardDialogs>
  );
}
