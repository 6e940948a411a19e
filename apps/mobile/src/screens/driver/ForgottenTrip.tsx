import { HOUR_MS } from '@school-transport/rules';
import type { Trip } from '@school-transport/types';
import { Button, Card, Notice, space } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { dayAndTime } from '../../services/school-time';
import { strings } from '../../strings';
import { useShowDialog } from './dialogs/dialog-context';
import { Dock } from './Dock';
import { HeroFrame, HeroTitle } from './hero/HeroFrame';
import { TripSummary } from './TripSummary';
import { countUnsent, useBoard } from './use-board';

const words = strings.driver.forgotten;

/** No trip runs this long, so after it the only answer is to end it. */
const LONGEST_TRIP_MS = 12 * HOUR_MS;

interface ForgottenTripProps {
  trip: Trip;
  now: number;
  onStillRunning: () => void;
}

/** Takes the board's place, so that an old trip's count and rows cannot pass for the current ones. */
export function ForgottenTrip({ trip, now, onStillRunning }: ForgottenTripProps): ReactElement {
  const show = useShowDialog();
  const unsent = useBoard(countUnsent);
  const started = useBoard(({ board }) =>
    dayAndTime(trip.startedAt, board.school.utcOffsetMinutes),
  );
  const mayBeRunning = now - Date.parse(trip.startedAt) <= LONGEST_TRIP_MS;
  return (
    <>
      <HeroFrame>
        <HeroTitle subject={strings.driver.hero.earlierTrip} />
      </HeroFrame>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Notice
          tone="warning"
          icon="clock"
          title={mayBeRunning ? words.title : words.titleWhenOld}
          message={words.started(trip.direction, started)}
        />
        {unsent > 0 && <Notice tone="warning" icon="pending" message={words.unsent(unsent)} />}
        <Card>
          <TripSummary direction={trip.direction} editable={false} />
        </Card>
      </ScrollView>
      <Dock>
        <Button icon="end" label={words.end} onPress={() => show({ name: 'end' })} />
        {mayBeRunning && (
          <Button variant="secondary" label={words.stillRunning} onPress={onStillRunning} />
        )}
      </Dock>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, padding: space.sm, paddingTop: space.xs },
});
