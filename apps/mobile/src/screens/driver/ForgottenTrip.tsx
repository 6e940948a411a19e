import type { Trip } from '@school-transport/types';
import { Button, Card, Notice, space } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { strings } from '../../strings';
import { useShowDialog } from './dialogs/dialog-context';
import { Dock } from './Dock';
import { dayAndTime } from '../../services/school-time';
import { HeroFrame } from './TripHero';
import { TripSummary } from './TripSummary';
import { useBoard } from './use-board';

const words = strings.driver.forgotten;

interface ForgottenTripProps {
  trip: Trip;
  onStillRunning: () => void;
}

/** Takes the board's place, so that an old trip's count and rows cannot pass for the current ones. */
export function ForgottenTrip({ trip, onStillRunning }: ForgottenTripProps): ReactElement {
  const show = useShowDialog();
  const started = useBoard(({ board }) =>
    dayAndTime(trip.startedAt, board.school.utcOffsetMinutes),
  );
  return (
    <>
      <HeroFrame subject={strings.driver.hero.earlierTrip} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Notice
          tone="warning"
          icon="clock"
          title={words.title}
          message={words.started(trip.direction, started)}
        />
        <Card>
          <TripSummary direction={trip.direction} />
        </Card>
      </ScrollView>
      <Dock>
        <Button icon="end" label={words.end} onPress={() => show('end')} />
        <Button variant="secondary" label={words.stillRunning} onPress={onStillRunning} />
      </Dock>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: space.sm, padding: space.sm, paddingTop: 0 } });
