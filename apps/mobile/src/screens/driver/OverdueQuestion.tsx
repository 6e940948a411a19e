import { mayStillDrive, MINUTE_MS } from '@school-transport/rules';
import type { Trip } from '@school-transport/types';
import { Button, Card, Notice, space } from '@school-transport/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { startAlarm } from '../../services/alarm/alarm';
import { dayAndTime, timeOfDay } from '../../services/school-time';
import { tripQueue } from '../../store/trip-queue.store';
import { strings } from '../../strings';
import { useShowDialog } from './dialogs/dialog-context';
import { Dock } from './Dock';
import { HeroFrame, HeroTitle } from './hero/HeroFrame';
import { StatusStrip } from './StatusStrip';
import { TripSummary } from './TripSummary';
import { useBoard } from './use-board';
import { useTripCommand } from './use-trip-command';

const words = strings.driver.overdue;

/** Time to check the bus and end the trip, after which the phone rings again. */
const QUIET_MS = 5 * MINUTE_MS;

interface OverdueQuestionProps {
  trip: Trip;
  now: number;
  otherDay: boolean;
}

/**
 * Asks whether an overdue trip is still running. It replaces the board, so that an old trip's rows
 * are not taken for today's. It rings until answered, since a child may be asleep on a parked bus.
 */
export function OverdueQuestion({ trip, now, otherDay }: OverdueQuestionProps): ReactElement {
  const show = useShowDialog();
  const stillDriving = useTripCommand();
  const offset = useBoard(({ board }) => board.school.utcOffsetMinutes);
  const mayBeRunning = mayStillDrive(trip, now);
  const [quietUntil, setQuietUntil] = useState(0);
  const ringing = now >= quietUntil;
  useEffect(() => (ringing ? startAlarm() : undefined), [ringing]);

  function end(): void {
    setQuietUntil(now + QUIET_MS);
    show({ name: 'end' });
  }

  const started = otherDay
    ? words.startedOn(dayAndTime(trip.startedAt, offset))
    : words.started(timeOfDay(trip.startedAt, offset));
  return (
    <>
      <HeroFrame>
        <HeroTitle subject={strings.common.direction[trip.direction]} />
      </HeroFrame>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Notice
          tone="danger"
          icon="clock"
          title={mayBeRunning ? words.title : words.titleWhenOld}
          message={`${started}\n${words.checkBus}`}
        />
        <Card>
          <TripSummary direction={trip.direction} editable={false} />
        </Card>
      </ScrollView>
      <Dock>
        <StatusStrip />
        {stillDriving.failure && <Notice tone="danger" message={stillDriving.failure} />}
        <Button icon="end" label={words.end} onPress={end} />
        {mayBeRunning && (
          <Button
            variant="secondary"
            label={words.stillDriving}
            onPress={() => stillDriving.follow(tripQueue.stillDriving())}
          />
        )}
      </Dock>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, padding: space.sm, paddingTop: space.xs },
});
