import type { MarkKind, Trip } from '@school-transport/types';
import { useKeepAwake } from 'expo-keep-awake';
import { memo, useState, type ReactElement } from 'react';
import { tripQueue } from '../../store/trip-queue.store';
import { strings } from '../../strings';
import { StatusStrip } from './alerts/StatusStrip';
import { Dock } from './Dock';
import { ChildList } from './list/ChildList';
import { StepSwitch } from './StepSwitch';
import { TripHero } from './TripHero';
import { TripTools } from './TripTools';

const { hints } = strings.driver;

/** Only the driver changes it from then on: a drop on another phone must not change what a tap does. */
function openingStep(): MarkKind {
  return tripQueue.state.getState().view?.counts.dropped ? 'dropped' : 'boarded';
}

export const RunningTrip = memo(function RunningTrip({ trip }: { trip: Trip }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const [step, setStep] = useState(openingStep);
  const [search, setSearch] = useState<string | null>(null);
  const [remainingOnly, setRemainingOnly] = useState(false);
  const searching = search !== null;
  return (
    <>
      <TripHero trip={trip} stage={step} slim={searching} />
      {trip.direction === 'from_school' && !searching && (
        <StepSwitch step={step} onChange={setStep} />
      )}
      <ChildList
        stage={step}
        direction={trip.direction}
        search={search ?? ''}
        remainingOnly={remainingOnly && !searching}
      />
      <Dock>
        <StatusStrip
          idle={{ tone: 'neutral', icon: 'info', title: hints[step], detail: hints.undo }}
        />
        <TripTools
          search={search}
          onSearch={setSearch}
          remainingOnly={remainingOnly}
          onRemainingOnly={setRemainingOnly}
        />
      </Dock>
    </>
  );
});
