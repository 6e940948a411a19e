import { defaultDirection, schoolDay } from '@school-transport/rules';
import { Screen } from '@school-transport/ui';
// Modules load on first use. This import loads it now, so that the first tap does not wait for it.
import 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { useNow } from '../../hooks/use-now';
import { keepInSync } from '../../services/keep-in-sync';
import { prepareRinger } from '../../services/alarm/alarm';
import { useSession } from '../../store/session.store';
import { tripQueue, useTripQueue } from '../../store/trip-queue.store';
import { BetweenTrips } from './BetweenTrips';
import { BoardDialogs } from './dialogs/BoardDialogs';
import { loadHabits, useHabits } from './habits.store';
import { OverdueQuestion } from './OverdueQuestion';
import { RunningTrip } from './RunningTrip';
import { runKey } from './step';
import { useTapFeedback } from './taps/use-tap-feedback';
import { useFingers } from './touch/TouchArea';
import { isOpen, useBoard } from './use-board';

export function TripBoardScreen(): ReactElement {
  const driverToken = useSession((session) => session.driverToken);
  const open = useTripQueue(isOpen);
  // Rows drawn before the step is known could take a tap for the wrong one.
  const loaded = useHabits((habits) => habits.loaded);
  useFingers();
  useEffect(() => prepareRinger(), []);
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
  const askAt = useBoard(({ view }) => view.askAt);
  const run = trip ? runKey(trip) : undefined;
  const running = trip?.state === 'in_progress';
  const inDoubt = running && askAt !== null && now >= askAt;
  const otherDay = trip !== null && trip.date !== schoolDay(now, offset);
  useTapFeedback(run, `${running}/${inDoubt}`);

  function content(): ReactElement {
    if (!running) {
      const usual = defaultDirection(now, offset);
      return <BetweenTrips key={run} {...{ trip, usual, now, otherDay }} />;
    }
    if (inDoubt) return <OverdueQuestion {...{ trip, now, otherDay }} />;
    return <RunningTrip key={run} trip={trip} otherDay={otherDay} />;
  }

  return (
    <BoardDialogs trip={trip} inDoubt={inDoubt}>
      {content()}
    </BoardDialogs>
  );
}
