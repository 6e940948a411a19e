import { busChecksOf, gapCounts, toInstant } from '@school-transport/rules';
import { directionSchema, type Direction, type Trip } from '@school-transport/types';
import { Button, ConfirmDialog, Notice, Segments, space } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayName, timeOfDay } from '../../services/school-time';
import { tripQueue } from '../../store/trip-queue.store';
import { strings } from '../../strings';
import { OfflineReadiness } from '../app/OfflineReadiness';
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
const { hints, start: words, oddStart, day } = strings.driver;

function idleMessage(trip: Trip | null, { board, view }: OpenBoard): Message {
  if (!trip) return { tone: 'neutral', icon: 'info', title: hints.start };
  const onTrip = new Set(board.students.map(({ id }) => id));
  const movedHere = board.lists[trip.direction].filter(
    ({ id, plan }) => plan?.moved && plan.fromBus !== undefined && !onTrip.has(id),
  ).length;
  const notDropped = gapCounts(trip.direction, view.counts).stillOnBus;
  if (notDropped > 0) return { tone: 'danger', icon: 'error', title: hints.notDropped(notDropped) };
  if (movedHere > 0) {
    return {
      tone: 'warning',
      icon: 'bus',
      title: hints.movedHere(movedHere),
      detail: hints.resumeForThem,
    };
  }
  const checkedAt = view.busCheckDue ? undefined : busChecksOf(trip).at(-1);
  if (!checkedAt) return { tone: 'warning', icon: 'warning', title: hints.busNotChecked };
  const time = timeOfDay(checkedAt, board.school.utcOffsetMinutes);
  return { tone: 'done', icon: 'done', title: hints.busChecked(time) };
}

interface BetweenTripsProps {
  /** The one that has just ended, or today's latest. */
  trip: Trip | null;
  /** The direction for this time of day. */
  usual: Direction;
  now: number;
  otherDay: boolean;
}

/** The bus's list, or the record of the last trip, above the way to start the next. */
export function BetweenTrips({ trip, usual, now, otherDay }: BetweenTripsProps): ReactElement {
  const step = trip ? 'ended' : 'no_trip';
  const idle = useBoard((state) => idleMessage(trip, state));
  return (
    <>
      <TripHero trip={trip} step={step} otherDay={otherDay} />
      <ChildList step={step} direction={trip?.direction ?? usual} />
      <Dock>
        <StatusStrip idle={idle} />
        {trip && <AfterEnd now={now} />}
        <WrongDayButton />
        <StartTrip usual={usual} now={now} />
        <OfflineReadiness />
      </Dock>
    </>
  );
}

/** "Check bus" and "Resume", for a trip that has ended. */
function AfterEnd({ now }: { now: number }): ReactElement | null {
  const show = useShowDialog();
  const resumable = useBoard(({ view }) => view.resumeUntil !== null && now <= view.resumeUntil);
  const checkDue = useBoard(({ view }) => view.busCheckDue);
  if (!checkDue && !resumable) return null;
  const look = { small: true, variant: 'secondary', style: styles.half } as const;
  return (
    <View style={styles.pair}>
      {checkDue && (
        <Button {...look} label={words.checkBus} onPress={() => show({ name: 'end' })} />
      )}
      {resumable && (
        <Button {...look} label={words.resume} onPress={() => show({ name: 'resume' })} />
      )}
    </View>
  );
}

/** With no signal nothing can check the phone's clock, and a wrong one would misdate the trip. */
function WrongDayButton(): ReactElement | null {
  const show = useShowDialog();
  const today = useBoard(
    ({ board, clockUnchecked, offline }) => clockUnchecked && offline && board.school.today,
  );
  if (!today) return null;
  const label = day.notToday(dayName(today));
  return <Button small variant="quiet" label={label} onPress={() => show({ name: 'today' })} />;
}

function StartTrip({ usual, now }: { usual: Direction; now: number }): ReactElement {
  const [chosen, setChosen] = useState<Direction>();
  const [asking, setAsking] = useState(false);
  const time = useBoard(({ board }) => timeOfDay(toInstant(now), board.school.utcOffsetMinutes));
  const directionsRun = useBoard(({ board }) => board.directionsRun);
  const start = useTripCommand(() => rememberStep(null));
  const direction = chosen ?? usual;
  const isDone = directionsRun.includes(direction);

  function go(): void {
    setAsking(false);
    start.follow(tripQueue.start(direction));
  }

  if (directionSchema.options.every((option) => directionsRun.includes(option))) {
    return <Notice tone="neutral" icon="end" message={words.bothRun} />;
  }
  return (
    <>
      {start.failure && <Notice tone="danger" message={start.failure} />}
      <Segments
        label={words.direction}
        options={[
          { value: 'to_school', label: directions.to_school, icon: 'school' },
          { value: 'from_school', label: directions.from_school, icon: 'dropOff' },
        ]}
        value={direction}
        onChange={setChosen}
      />
      <Button
        icon={isDone ? 'check' : 'start'}
        label={isDone ? words.alreadyRun[direction] : words.start}
        disabled={isDone}
        onPress={direction === usual ? go : () => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={oddStart.title[direction]}
          message={oddStart.message(time)}
          confirm={{ label: oddStart.confirm[direction], onPress: go }}
          cancel={{ label: oddStart.keep, onPress: () => setAsking(false) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs, paddingVertical: space.xs },
});
