import { gapCounts } from '@school-transport/rules';
import { directionSchema, type Direction, type Trip } from '@school-transport/types';
import { Button, Notice, Segments, space } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { timeOfDay } from '../../services/school-time';
import { tripQueue } from '../../store/trip-queue.store';
import { strings } from '../../strings';
import { useShowDialog } from './dialogs/dialog-context';
import { Dock } from './Dock';
import { rememberStep } from './habits.store';
import { TripHero } from './hero/TripHero';
import { ChildList } from './list/ChildList';
import { StatusStrip } from './StatusStrip';
import type { Message } from './taps/feedback.store';
import { useBoard, type OpenBoard } from './use-board';
import { useTripCommand } from './use-trip-command';

const directions = strings.common.direction;
const { hints, start: words } = strings.driver;

const DIRECTIONS = [
  { value: 'to_school', label: directions.to_school, icon: 'school' },
  { value: 'from_school', label: directions.from_school, icon: 'dropOff' },
] as const;

function idleMessage(trip: Trip | null, { board, view }: OpenBoard): Message {
  if (!trip) return { tone: 'neutral', icon: 'info', title: hints.start };
  const notDropped = gapCounts(trip.direction, view.counts).stillOnBus;
  if (notDropped > 0) return { tone: 'danger', icon: 'error', title: hints.notDropped(notDropped) };
  if (!trip.busCheckedAt) return { tone: 'warning', icon: 'warning', title: hints.busNotChecked };
  const time = timeOfDay(trip.busCheckedAt, board.school.utcOffsetMinutes);
  return { tone: 'done', icon: 'done', title: hints.busChecked(time) };
}

interface BetweenTripsProps {
  /** Today's latest, if there has been one. */
  trip: Trip | null;
  /** The direction for this time of day. */
  usual: Direction;
  now: number;
}

/** The bus's list, or the record of today's last trip, above the way to start the next. */
export function BetweenTrips({ trip, usual, now }: BetweenTripsProps): ReactElement {
  const step = trip ? 'ended' : 'no_trip';
  const idle = useBoard((state) => idleMessage(trip, state));
  return (
    <>
      <TripHero trip={trip} step={step} />
      <ChildList step={step} direction={trip?.direction ?? usual} />
      <Dock>
        <StatusStrip idle={idle} />
        {trip && <SecondThoughts trip={trip} now={now} />}
        <StartTrip usual={usual} />
      </Dock>
    </>
  );
}

/** What can still be put right once a trip has ended. */
function SecondThoughts({ trip, now }: { trip: Trip; now: number }): ReactElement | null {
  const show = useShowDialog();
  const resumable = useBoard(({ view }) => now <= (view.resumeUntil ?? 0));
  if (trip.busCheckedAt && !resumable) return null;
  const look = { small: true, variant: 'secondary', style: styles.half } as const;
  return (
    <View style={styles.pair}>
      {!trip.busCheckedAt && (
        <Button {...look} label={words.checkBus} onPress={() => show({ name: 'end' })} />
      )}
      {resumable && (
        <Button {...look} label={words.resume} onPress={() => show({ name: 'resume' })} />
      )}
    </View>
  );
}

function StartTrip({ usual }: { usual: Direction }): ReactElement {
  const [chosen, setChosen] = useState<Direction>();
  const directionsRun = useBoard(({ board }) => board.directionsRun);
  const start = useTripCommand(() => rememberStep(null));
  const direction = chosen ?? usual;
  const run = directionsRun.includes(direction);
  if (directionSchema.options.every((option) => directionsRun.includes(option))) {
    return <Notice tone="neutral" icon="end" message={words.bothRun} />;
  }
  return (
    <>
      {start.failure && <Notice tone="danger" message={start.failure} />}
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
        onPress={() => start.run(tripQueue.start(direction))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs, paddingVertical: space.xs },
});
