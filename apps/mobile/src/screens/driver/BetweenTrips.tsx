import { gaps } from '@school-transport/rules';
import { directionSchema, type Direction, type Trip } from '@school-transport/types';
import { Button, Notice, Segments } from '@school-transport/ui';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { failureMessage } from '../../services/failure-message';
import { tripQueue } from '../../store/trip-queue.store';
import { strings } from '../../strings';
import type { Status } from './alerts/alerts';
import { StatusStrip } from './alerts/StatusStrip';
import { Dock } from './Dock';
import { ChildList } from './list/ChildList';
import { timeOfDay } from '../../services/school-time';
import type { Today } from './today';
import { TripHero } from './TripHero';
import { useBoard, type OpenBoard } from './use-board';

const directions = strings.common.direction;
const { hints, start: words } = strings.driver;

const DIRECTIONS = [
  { value: 'to_school', label: directions.to_school, icon: 'school' },
  { value: 'from_school', label: directions.from_school, icon: 'dropOff' },
] as const;

function idleStatus(trip: Trip | null, { board, view }: OpenBoard): Status {
  if (!trip) return { tone: 'neutral', icon: 'info', title: hints.start };
  const notDropped = gaps(trip.direction, board.students, view.children).stillOnBus.length;
  if (notDropped > 0) return { tone: 'danger', icon: 'error', title: hints.notDropped(notDropped) };
  if (!trip.busCheckedAt) return { tone: 'warning', icon: 'warning', title: hints.busNotChecked };
  const time = timeOfDay(trip.busCheckedAt, board.school.utcOffsetMinutes);
  return { tone: 'done', icon: 'done', title: hints.busChecked(time) };
}

/** The bus's list, or the record of today's last trip, above the way to start the next. */
export function BetweenTrips({ today }: { today: Today }): ReactElement {
  const { trip } = today;
  const stage = trip ? 'ended' : 'no_trip';
  const idle = useBoard((state) => idleStatus(trip, state));
  return (
    <>
      <TripHero trip={trip} stage={stage} />
      <ChildList stage={stage} direction={trip?.direction ?? today.usualDirection} />
      <Dock>
        <StatusStrip idle={idle} />
        <StartTrip {...today} />
      </Dock>
    </>
  );
}

function StartTrip({ directionsRun, usualDirection }: Today): ReactElement {
  const [chosen, setChosen] = useState<Direction>();
  const start = useMutation({ mutationFn: (wanted: Direction) => tripQueue.start(wanted) });
  const direction = chosen ?? usualDirection;
  const run = directionsRun.includes(direction);
  if (directionSchema.options.every((option) => directionsRun.includes(option))) {
    return <Notice tone="neutral" icon="end" message={words.bothRun} />;
  }
  return (
    <>
      {start.error && <Notice tone="danger" message={failureMessage(start.error)} />}
      <Segments
        label={words.direction}
        options={DIRECTIONS}
        value={direction}
        onChange={setChosen}
      />
      <Button
        icon={run ? 'check' : 'start'}
        label={run ? words.alreadyRun(direction) : words.start}
        disabled={run}
        busy={start.isPending}
        onPress={() => start.mutate(direction)}
      />
    </>
  );
}
